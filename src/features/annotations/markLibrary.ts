import type { Core } from '@/core/core';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listMarkedBooks } from '@/database/bookRepository';
import { listHighlights } from '@/database/highlightRepository';
import type { Book } from '@/domain/book';
import type { HighlightColor } from '@/domain/marks';
import { createSearchPattern } from '@/features/reader/search/searchPattern';
import { isHighlight, type Mark } from './marks';

export interface LibraryMark {
    readonly book: Book;
    readonly mark: Mark;
}

export const MARK_KINDS = ['all', 'highlights', 'notes', 'bookmarks'] as const;

export interface MarkFilter {
    readonly query: string;
    readonly kind: (typeof MARK_KINDS)[number];
    readonly color: HighlightColor | null;
    readonly bookId: string | null;
}

/** Returns the marks of every book, newest first. */
export async function listLibraryMarks({ libraryDatabase }: Core): Promise<LibraryMark[]> {
    const [books, highlights, bookmarks] = await Promise.all([
        listMarkedBooks(libraryDatabase),
        listHighlights(libraryDatabase),
        listBookmarks(libraryDatabase),
    ]);
    const booksById = new Map(books.map((book) => [book.id, book]));
    return [...highlights, ...bookmarks]
        .sort((first, second) => second.createdAt - first.createdAt)
        .flatMap((mark) => {
            const book = booksById.get(mark.bookId);
            return book ? [{ book, mark }] : [];
        });
}

function isOfKind(mark: Mark, kind: MarkFilter['kind']): boolean {
    if (kind === 'all') return true;
    if (!isHighlight(mark)) return kind === 'bookmarks';
    return kind === 'highlights' || (kind === 'notes' && mark.note !== null);
}

/** `query` is found in a mark's text, note or chapter, or in its book's title or author. */
export function filterMarks(
    items: readonly LibraryMark[],
    { query, kind, color, bookId }: MarkFilter,
): LibraryMark[] {
    const pattern = createSearchPattern(query);
    return items.filter(({ book, mark }) => {
        const highlight = isHighlight(mark) ? mark : null;
        if (!isOfKind(mark, kind)) return false;
        if (bookId !== null && book.id !== bookId) return false;
        if (color !== null && highlight?.color !== color) return false;
        const texts = [
            mark.quote?.exact,
            highlight?.note,
            mark.chapterLabel,
            book.title,
            book.author,
        ];
        return !pattern || texts.some((text) => text && text.search(pattern) >= 0);
    });
}
