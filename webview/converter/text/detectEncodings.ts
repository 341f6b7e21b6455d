import { analyse } from 'chardet';

// Detection takes about a millisecond for each kilobyte, and ASCII tells it nothing.
const SAMPLE_SIZE = 32 * 1024;
const SAMPLE_LEAD_SIZE = 1024;

/** Returns chardet's candidates, the most likely first. */
export function detectEncodings(bytes: Uint8Array): string[] {
    const firstNonAsciiOffset = bytes.findIndex((byte) => byte > 0x7f);
    // An even offset keeps UTF-16 aligned.
    const offset = Math.max(0, firstNonAsciiOffset - SAMPLE_LEAD_SIZE) & ~1;
    return analyse(bytes.subarray(offset, offset + SAMPLE_SIZE)).map((match) => match.name);
}
