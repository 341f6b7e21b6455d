export const LIBRARY_LINK = 'inkleaf://library';

const BOOK_LINK_PATTERN = /^inkleaf:\/\/book\/([\w-]+)\/?$/;

/** The link holds no position: the reader looks it up on arrival, so it is never out of date. */
export function createBookLink(bookId: string): string {
    return `inkleaf://book/${bookId}`;
}

/** Returns the book id of a book link, or null for any other URL. */
export function parseBookLink(url: string): string | null {
    return BOOK_LINK_PATTERN.exec(url)?.[1] ?? null;
}
