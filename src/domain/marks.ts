import type { Locator, LocatorRange, TextQuote } from './locator';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const MAX_NOTE_LENGTH = 2000;

interface Mark {
    readonly id: string;
    readonly bookId: string;
    readonly chapterLabel: string | null;
    /** True if the book's text changed and no longer contains the quote. It is listed, not painted. */
    readonly isDetached: boolean;
    readonly createdAt: number;
    readonly modifiedAt: number;
}

export interface Bookmark extends Mark {
    readonly locator: Locator;
    readonly label: string | null;
    /** Null in books without text. */
    readonly quote: TextQuote | null;
}

export interface Highlight extends Mark {
    readonly range: LocatorRange;
    /** `exact` is the highlighted text. */
    readonly quote: TextQuote;
    readonly color: HighlightColor;
    readonly note: string | null;
    /** When the user last edited the colour or the note. */
    readonly updatedAt: number;
}
