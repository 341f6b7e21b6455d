import type { BookStatus } from '@/domain/book';
import type { BookFormat } from '@/domain/formats';
import type { SqlExecutor } from '../database';
import { IN_JSON_ARRAY, insertRows } from '../sql';

/** Joins a local book to its records. A deleted book has no link. */
export type BookLink = {
    readonly bookKey: string;
    readonly bookId: string;
    /** The book's `fileHash` when the engine last read or wrote the row. */
    readonly fileHash: string;
};

export interface LinkedBook extends BookLink {
    readonly status: BookStatus;
    readonly contentId: string | null;
    readonly format: BookFormat;
    readonly deletedAt: number | null;
}

/** Returns the linked books whose `column` is among `values`, keyed by that column. */
export async function findLinkedBooks(
    executor: SqlExecutor,
    column: 'bookKey' | 'bookId',
    values: readonly string[],
): Promise<Map<string, LinkedBook>> {
    const books = await executor.selectAll<LinkedBook>(
        `SELECT link.*, status, contentId, format, deletedAt FROM sync_book_links AS link JOIN books ON books.id = link.bookId
         WHERE link.${column} ${IN_JSON_ARRAY}`,
        [JSON.stringify(values)],
    );
    return new Map(books.map((book) => [book[column], book]));
}

export function saveBookLinks(executor: SqlExecutor, links: readonly BookLink[]): Promise<void> {
    return insertRows(
        executor,
        'sync_book_links',
        links,
        'ON CONFLICT (bookKey) DO UPDATE SET bookId = excluded.bookId, fileHash = excluded.fileHash',
    );
}

export function deleteBookLink(executor: SqlExecutor, bookKey: string): Promise<void> {
    return executor.run('DELETE FROM sync_book_links WHERE bookKey = ?', [bookKey]);
}
