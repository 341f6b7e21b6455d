import { analyse } from 'chardet';

// chardet takes about a millisecond for each kilobyte.
const CHARDET_SAMPLE_SIZE = 32 * 1024;
const UTF8_SAMPLE_SIZE = 1024 ** 2;
const SAMPLE_LEAD_SIZE = 1024;

/** chardet takes mostly English UTF-8 for Latin-1 if it is short or has one damaged byte. */
function isMostlyValidUtf8(bytes: Uint8Array): boolean {
    const nonAsciiText = new TextDecoder().decode(bytes).replace(/[\0-\x7f]+/g, '');
    return nonAsciiText.replaceAll('\uFFFD', '').length > nonAsciiText.length / 2;
}

/** Returns the candidate encodings, the most likely first. */
export function detectEncodings(bytes: Uint8Array): string[] {
    // ASCII tells nothing, so the sample starts near the first other byte.
    const firstNonAsciiOffset = bytes.findIndex((byte) => byte > 0x7f);
    const sample = bytes.subarray(Math.max(0, firstNonAsciiOffset - SAMPLE_LEAD_SIZE));
    if (isMostlyValidUtf8(sample.subarray(0, UTF8_SAMPLE_SIZE))) return ['UTF-8'];
    return analyse(sample.subarray(0, CHARDET_SAMPLE_SIZE)).map((match) => match.name);
}
