import type { Bytes } from '../../files/loadBytes';

const SPACE = 0x20;

/** Decodes one record of PalmDOC's LZ77 variant. foliate-js does not export its decoder. */
export function decompressPalmDoc(record: Bytes): Bytes {
    const output: number[] = [];
    for (let offset = 0; offset < record.length;) {
        const code = record[offset++] ?? 0;
        if (code >= 0xc0) {
            output.push(SPACE, code ^ 0x80);
        } else if (code >= 0x80) {
            // 11 bits of distance, then 3 bits of length.
            const reference = ((code & 0x3f) << 8) | (record[offset++] ?? 0);
            for (let count = (reference & 7) + 3; count > 0; count--)
                output.push(output[output.length - (reference >> 3)] ?? SPACE);
        } else if (code >= 1 && code <= 8) {
            output.push(...record.subarray(offset, offset + code));
            offset += code;
        } else {
            output.push(code);
        }
    }
    return Uint8Array.from(output);
}
