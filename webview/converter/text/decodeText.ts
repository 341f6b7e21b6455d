import { loadModule } from '../loadModule';
import { isMostlyValidUtf8 } from './isMostlyValidUtf8';

export async function listLikelyEncodings(bytes: Uint8Array): Promise<string[]> {
    const detector = await loadModule<typeof import('./detectEncodings')>('encodings');
    return detector.detectEncodings(bytes);
}

/** A byte order mark outranks a declaration, which an editor leaves when it changes the encoding. */
function findMarkedEncoding([first, second, third]: Uint8Array): string | undefined {
    if (first === 0xff && second === 0xfe) return 'utf-16le';
    if (first === 0xfe && second === 0xff) return 'utf-16be';
    return first === 0xef && second === 0xbb && third === 0xbf ? 'utf-8' : undefined;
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
        findMarkedEncoding(bytes) ??
        (declaredEncoding && isSupportedEncoding(declaredEncoding) ? declaredEncoding : null) ??
        // The detector rules UTF-8 out for one damaged byte, and is slow to load.
        (isMostlyValidUtf8(bytes) ? 'utf-8' : (await listLikelyEncodings(bytes))[0]);
    return new TextDecoder(encoding).decode(bytes);
}
