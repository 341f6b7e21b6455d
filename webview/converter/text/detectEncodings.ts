import { chardet } from 'jschardet';

const SAMPLE_SIZE = 64 * 1024;
const SAMPLE_LEAD_SIZE = 1024;

/** The TextDecoder label of each candidate, by its name in jschardet. */
const ENCODING_LABELS: Record<string, string> = {
    ...Object.fromEntries(
        [1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257, 1258, 874].map((codePage) => [
            `cp${codePage}`,
            `windows-${codePage}`,
        ]),
    ),
    ...Object.fromEntries(
        [2, 5, 6, 7, 8, 13].map((part) => [`iso8859-${part}`, `iso-8859-${part}`]),
    ),
    ascii: 'windows-1252',
    'utf-8': 'utf-8',
    'utf-8-sig': 'utf-8',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    gb18030: 'gb18030',
    big5hkscs: 'big5',
    cp932: 'shift_jis',
    euc_jis_2004: 'euc-jp',
    iso2022_jp_2: 'iso-2022-jp',
    iso2022_jp_2004: 'iso-2022-jp',
    iso2022_jp_ext: 'iso-2022-jp',
    cp949: 'euc-kr',
    'koi8-r': 'koi8-r',
    'koi8-u': 'koi8-u',
    cp866: 'ibm866',
    'mac-cyrillic': 'x-mac-cyrillic',
    'mac-roman': 'macintosh',
};

/** Returns -1 if there is none. On megabytes of ASCII, `findIndex` is ten times slower. */
function findNonAsciiOffset(bytes: Uint8Array): number {
    for (let offset = 0; offset < bytes.length; offset++) if (bytes[offset]! > 0x7f) return offset;
    return -1;
}

/** Returns TextDecoder labels, the most likely first. */
export function detectEncodings(bytes: Uint8Array): string[] {
    // ASCII tells nothing, so the sample starts near the first other byte, at an even offset.
    const firstNonAsciiOffset = findNonAsciiOffset(bytes);
    const offset = Math.max(0, firstNonAsciiOffset - (firstNonAsciiOffset % 2) - SAMPLE_LEAD_SIZE);
    // Zeros that pad the end of a file would make it count as binary.
    const endOffset = bytes.findLastIndex((byte) => byte !== 0) + 2;
    return chardet
        .detectAll(bytes.subarray(offset, endOffset), {
            maxBytes: SAMPLE_SIZE,
            includeEncodings: Object.keys(ENCODING_LABELS),
            compatNames: false,
            ignoreThreshold: true,
        })
        .flatMap(({ encoding }) => ENCODING_LABELS[encoding ?? ''] ?? []);
}
