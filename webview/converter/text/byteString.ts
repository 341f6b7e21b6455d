const CHUNK_SIZE = 8192;

/** Returns a string with one character, U+0000 to U+00FF, for each byte. */
export function toByteString(bytes: Uint8Array): string {
    const chunks: string[] = [];
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
        chunks.push(
            Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_SIZE)),
        );
    }
    return chunks.join('');
}

export function fromByteString(text: string): Uint8Array<ArrayBuffer> {
    return new Uint8Array(text.length).map((_byte, index) => text.charCodeAt(index));
}
