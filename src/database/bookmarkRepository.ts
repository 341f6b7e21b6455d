import { compareLocators, parseLocator, serializeLocator, type TextQuote } from '@/domain/locator';
import type { Bookmark } from '@/domain/marks';
import type { SqlExecutor, SqlParameter } from './database';
import { insertRows, parseJsonColumn, serializeJsonColumn, updateRowById } from './sql';

interface BookmarkRow extends Omit<Bookmark, 'locator' | 'quote' | 'isDetached'> {
    locator: string;
    quote: string | null;
    isDetached: number;
}

export type BookmarkChanges = Partial<Omit<Bookmark, 'id' | 'bookId' | 'createdAt' | 'modifiedAt'>>;

function toColumns({ locator, quote, ...fields }: Partial<Bookmark>): Record<string, SqlParameter> {
    return {
        ...fields,
        ...(locator && { locator: serializeLocator(locator) }),
        ...(quote !== undefined && { quote: serializeJsonColumn(quote) }),
    };
}

/** Returns the bookmarks of `bookId` in reading order, or those of every book if it is omitted. */
export async function listBookmarks(executor: SqlExecutor, bookId?: string): Promise<Bookmark[]> {
    const rows = await executor.selectAll<BookmarkRow>(
        `SELECT id, bookId, locator, label, quote, chapterLabel, isDetached, createdAt, modifiedAt
         FROM bookmarks WHERE deletedAt IS NULL ${bookId === undefined ? '' : 'AND bookId = ?'}`,
        bookId === undefined ? [] : [bookId],
    );
    return rows
        .map((row) => ({
            ...row,
            locator: parseLocator(row.locator),
            quote: parseJsonColumn<TextQuote>(row.quote),
            isDetached: row.isDetached === 1,
        }))
        .sort((first, second) => compareLocators(first.locator, second.locator));
}

export function insertBookmark(executor: SqlExecutor, bookmark: Bookmark): Promise<void> {
    return insertRows(executor, 'bookmarks', [toColumns(bookmark)]);
}

export function updateBookmark(
    executor: SqlExecutor,
    bookmarkId: string,
    changes: BookmarkChanges,
    modifiedAt: number,
): Promise<void> {
    return updateRowById(executor, 'bookmarks', bookmarkId, toColumns({ ...changes, modifiedAt }));
}

export function deleteBookmark(
    executor: SqlExecutor,
    bookmarkId: string,
    deletedAt: number,
): Promise<void> {
    return updateRowById(executor, 'bookmarks', bookmarkId, { deletedAt, modifiedAt: deletedAt });
}
