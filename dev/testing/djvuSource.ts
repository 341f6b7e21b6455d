import type { DjvuSource } from '@webview/converter/formats/djvu/djvuDocument';

export function createDjvuSource(bytes: Uint8Array): DjvuSource {
    return {
        size: bytes.length,
        readRange: async (offset, length) =>
            new Uint8Array(bytes.subarray(offset, offset + length)),
    };
}
