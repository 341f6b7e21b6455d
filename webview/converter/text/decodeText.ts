import { loadModule } from '../loadModule';

export async function listLikelyEncodings(bytes: Uint8Array): Promise<string[]> {
    const chardet = await loadModule<typeof import('./detectEncodings')>('chardet');
    return chardet.detectEncodings(bytes);
}

function isSupportedEncoding(encoding: string): boolean {
    try {
        return Boolean(new TextDecoder(encoding));
    } catch {
        return false;
    }
}

export async function decodeText(bytes: Uint8Array, declaredEncoding?: string): Promise<string> {
    const encoding =
        declaredEncoding && isSupportedEncoding(declaredEncoding)
            ? declaredEncoding
            : (await listLikelyEncodings(bytes)).find(isSupportedEncoding);
    return new TextDecoder(encoding).decode(bytes);
}
