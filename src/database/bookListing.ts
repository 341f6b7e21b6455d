import type { Book } from '@/domain/book';
import type { BookFilter, BookSort } from '@/domain/bookListing';
import { createAuthorSortKey, createTitleSortKey } from '@/domain/sortKey';
import { selectBooks } from './bookRepository';
import type { Database, SqlExecutor } from './database';
import { insertRows } from './sql';

/** The tables that a listing reads. */
export const LISTING_TABLES = ['books', 'reading_positions', 'book_collections', 'book_tags'];

const STARTED_BOOK_IDS = 'SELECT bookId FROM reading_positions WHERE progressPct > 0';

const FILTER_CONDITIONS: Record<BookFilter['kind'], string> = {
    all: 'TRUE',
    favorites: 'favorite = 1',
    unread: `finishedAt IS NULL AND id NOT IN (${STARTED_BOOK_IDS})`,
    reading: `finishedAt IS NULL AND id IN (${STARTED_BOOK_IDS})`,
    finished: 'finishedAt IS NOT NULL',
    collection:
        'id IN (SELECT bookId FROM book_collections WHERE collectionId = ? AND deletedAt IS NULL)',
    tag: 'id IN (SELECT bookId FROM book_tags WHERE tagId = ? AND deletedAt IS NULL)',
};

// INDEXED BY and CROSS JOIN make SQLite read in index order and stop at the limit, without sorting.
const SORTED_BY_KEY = 'book_sort_keys CROSS JOIN books ON books.id = book_sort_keys.bookId';
const SORT_QUERIES: Record<BookSort, { source: string; order: string }> = {
    recent: {
        source: 'books INDEXED BY books_by_recency',
        order: 'coalesce(lastOpenedAt, addedAt) DESC, books.rowid DESC',
    },
    added: {
        source: 'books INDEXED BY books_by_added_time',
        order: 'addedAt DESC, books.rowid DESC',
    },
    title: { source: SORTED_BY_KEY, order: 'titleKey, book_sort_keys.bookId' },
    author: { source: SORTED_BY_KEY, order: 'authorKey, book_sort_keys.bookId' },
};

function buildWhereClause(filter: BookFilter): { sql: string; parameters: string[] } {
    return {
        sql: `WHERE deletedAt IS NULL AND ${FILTER_CONDITIONS[filter.kind]}`,
        parameters: 'id' in filter ? [filter.id] : [],
    };
}

async function updateOutdatedSortKeys(transaction: SqlExecutor): Promise<void> {
    const books = await transaction.selectAll<Pick<Book, 'id' | 'title' | 'author'>>(
        `SELECT id, title, author FROM ${SORTED_BY_KEY} WHERE titleKey IS NULL`,
    );
    await insertRows(
        transaction,
        'book_sort_keys',
        books.map(({ id, title, author }) => ({
            bookId: id,
            titleKey: createTitleSortKey(title),
            authorKey: createAuthorSortKey(author, title),
        })),
        'ON CONFLICT (bookId) DO UPDATE SET titleKey = excluded.titleKey, authorKey = excluded.authorKey',
    );
}

export interface BookListQuery {
    readonly filter: BookFilter;
    readonly sort: BookSort;
    readonly limit: number;
}

/** Returns the first `limit` books. The time depends on `limit`, not on the size of the library. */
export async function listBooks(
    database: Database,
    { filter, sort, limit }: BookListQuery,
): Promise<Book[]> {
    const { source, order } = SORT_QUERIES[sort];
    const where = buildWhereClause(filter);
    if (source === SORTED_BY_KEY) await database.runTransaction(updateOutdatedSortKeys);
    return selectBooks(
        database,
        `JOIN book_sort_keys ON book_sort_keys.bookId = books.id
         WHERE id IN (SELECT id FROM ${source} ${where.sql} ORDER BY ${order} LIMIT ?)
         ORDER BY ${order}`,
        [...where.parameters, limit],
    );
}

export async function countBooks(executor: SqlExecutor, filter: BookFilter): Promise<number> {
    const where = buildWhereClause(filter);
    const row = await executor.selectOne<{ bookCount: number }>(
        `SELECT count(*) AS bookCount FROM books ${where.sql}`,
        where.parameters,
    );
    return row?.bookCount ?? 0;
}

export async function listBookIds(executor: SqlExecutor, filter: BookFilter): Promise<string[]> {
    const where = buildWhereClause(filter);
    const rows = await executor.selectAll<{ id: string }>(
        `SELECT id FROM books ${where.sql}`,
        where.parameters,
    );
    return rows.map((row) => row.id);
}

/** Returns the title and author of every book, for a picker that filters them as the user types. */
export function listBookSummaries(executor: SqlExecutor): Promise<BookSummary[]> {
    return executor.selectAll(
        `SELECT id, title, author, format, coverPath FROM books WHERE deletedAt IS NULL
         ORDER BY ${SORT_QUERIES.recent.order}`,
    );
}

export type BookSummary = Pick<Book, 'id' | 'title' | 'author' | 'format' | 'coverPath'>;
