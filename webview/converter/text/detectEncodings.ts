import { analyse } from 'chardet';

// Detection takes about a millisecond for each kilobyte, and ASCII tells it nothing.
const SAMPLE_SIZE = 32 * 1024;
const SAMPLE_LEAD_SIZE = 1024;
/**
 * chardet's score for multi-byte sequences that are nearly all valid. It decides by itself, since
 * mostly English text scores higher as Latin-1 whatever its encoding.
 */
const MIN_UTF8_CONFIDENCE = 25;

/** Returns chardet's candidates, the most likely first. */
export function detectEncodings(bytes: Uint8Array): string[] {
    const firstNonAsciiOffset = bytes.findIndex((byte) => byte > 0x7f);
    // An even offset keeps UTF-16 aligned.
    const offset = Math.max(0, firstNonAsciiOffset - SAMPLE_LEAD_SIZE) & ~1;
    const matches = analyse(bytes.subarray(offset, offset + SAMPLE_SIZE));
    const isUtf8 = matches.some(
        ({ name, confidence }) => name === 'UTF-8' && confidence >= MIN_UTF8_CONFIDENCE,
    );
    return isUtf8 ? ['UTF-8'] : matches.map((match) => match.name);
}
