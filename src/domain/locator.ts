/**
 * A position in a book. In PDF, DjVu and comics each page is one chapter, so `chapterIndex` is the
 * zero-based page number and `offset` is 0 unless it addresses the text of a PDF page.
 */
export interface Locator {
    readonly chapterIndex: number;
    /** UTF-16 offset into the chapter's plain text. */
    readonly offset: number;
}

/** `start` is inclusive and `end` is exclusive. */
export interface LocatorRange {
    readonly start: Locator;
    readonly end: Locator;
}

/** The text at a position with its context, used to find it again after the text changes. */
export interface TextQuote {
    readonly prefix: string;
    readonly exact: string;
    readonly suffix: string;
}

export const START_LOCATOR: Locator = { chapterIndex: 0, offset: 0 };

export const LOCATOR_PATTERN = /^(\d{1,9}):(\d{1,10})$/;

export function serializeLocator({ chapterIndex, offset }: Locator): string {
    return `${chapterIndex}:${offset}`;
}

/** Throws RangeError unless `value` has the form `chapterIndex:offset`. */
export function parseLocator(value: string): Locator {
    const match = LOCATOR_PATTERN.exec(value);
    if (!match) throw new RangeError(`locator "${value}" is not of the form chapterIndex:offset`);
    return { chapterIndex: Number(match[1]), offset: Number(match[2]) };
}

/** Orders locators by reading order, for `Array.prototype.sort`. */
export function compareLocators(first: Locator, second: Locator): number {
    return first.chapterIndex - second.chapterIndex || first.offset - second.offset;
}

export function isLocatorInRange(locator: Locator, { start, end }: LocatorRange): boolean {
    return compareLocators(start, locator) <= 0 && compareLocators(locator, end) < 0;
}
