import { AppError } from '@/domain/errors';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Uses XMLHttpRequest, since Android's web view refuses `fetch` on `file://`. */
export function loadBytes(uri: string): Promise<Bytes> {
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('GET', uri);
        request.responseType = 'arraybuffer';
        request.onloadend = () => {
            if (request.response && request.status < 400)
                resolve(new Uint8Array(request.response as ArrayBuffer));
            else reject(new AppError('fileUnreadable', `${uri} gave status ${request.status}`));
        };
        request.send();
    });
}

export function concatenateBytes(chunks: readonly Bytes[]): Bytes {
    if (chunks.length === 1 && chunks[0]) return chunks[0];
    const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
