// Control characters, lone surrogates and the image placeholder cannot be stored as text.
const UNSTORABLE_PATTERN = /[\0-\x08\x0b\x0e-\x1f\uFFFC\uFFFE\uFFFF\p{Surrogate}]/gu;

export function removeUnstorableCharacters(text: string): string {
    return text.replace(UNSTORABLE_PATTERN, '');
}

/** Returns `text` on one line, without outer whitespace. */
export function cleanLabel(text: string | null | undefined): string {
    return removeUnstorableCharacters(text ?? '')
        .replace(/[ \t\n\r\f]+/g, ' ')
        .trim();
}

/** Returns an offset up to `maxOffset` that follows a space or, failing that, a whole character. */
export function findCutOffset(text: string, minOffset: number, maxOffset: number): number {
    const spaceOffset = text.slice(minOffset, maxOffset).lastIndexOf(' ');
    if (spaceOffset >= 0) return minOffset + spaceOffset + 1;
    return /[\uDC00-\uDFFF]/.test(text.charAt(maxOffset)) ? maxOffset - 1 : maxOffset;
}
