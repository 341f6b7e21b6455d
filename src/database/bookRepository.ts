import type { Book, BookDetails, BookDeviceState, BookRecord } from '@/domain/book';
import { parseLocator } from '@/domain/locator';
import type { WorkDetails } from '@/domain/work';
import type { SqlExecutor, SqlParameter } from './database';
import {
    IN_JSON_ARRAY,
    insertRows,
    parseJsonColumn,
    serializeJsonColumn,
    updateRowById,
} from './sql';

type EncodedField =
    'subjects' | 'work' | 'locator' | 'isCopy' | 'favorite' | 'isIndexed' | 'searchable';

interface BookRow extends Omit<Book, EncodedField> {
    subjects: string;
    work: string | null;
    locator: string | null;
    isCopy: number;
    favorite: number;
    isIndexed: number;
    searchable: number | null;
}

function toBook(row: BookRow): Book {
    return {
        ...row,
        subjects: JSON.parse(row.subjects) as string[],
        work: parseJsonColumn<WorkDetails>(row.work),
        locator: row.locator === null ? null : parseLocator(row.locator),
        isCopy: row.isCopy === 1,
        favorite: row.favorite === 1,
        isIndexed: row.isIndexed === 1,
        searchable: row.searchable === null ? null : row.searchable === 1,
    };
}

function toColumns({
    subjects,
    work,
    ...scalarFields
}: Partial<BookRecord>): Record<string, SqlParameter> {
    return {
        ...scalarFields,
        ...(subjects !== undefined && { subjects: JSON.stringify(subjects) }),
        ...(work !== undefined && { work: serializeJsonColumn(work) }),
    };
}

/** Selects books joined with `reading_positions`. `clauses` is the SQL from WHERE onwards. */
export async function selectBooks(
    executor: SqlExecutor,
    clauses: string,
    parameters: readonly SqlParameter[] = [],
): Promise<Book[]> {
    const rows = await executor.selectAll<BookRow>(
        `SELECT books.*, coalesce(progressPct, 0) AS progressPct, locator, chapterLabel
         FROM books LEFT JOIN reading_positions ON reading_positions.bookId = books.id ${clauses}`,
        parameters,
    );
    return rows.map(toBook);
}

/** Like `selectBooks`, for the first book. Returns null if there is none. */
export async function selectBook(
    executor: SqlExecutor,
    clauses: string,
    parameters?: readonly SqlParameter[],
): Promise<Book | null> {
    return (await selectBooks(executor, clauses, parameters))[0] ?? null;
}

/** Returns null for an unknown or deleted book. */
export function findBook(executor: SqlExecutor, bookId: string): Promise<Book | null> {
    return selectBook(executor, 'WHERE id = ? AND deletedAt IS NULL', [bookId]);
}

/** Returns the book that the Continue card and the widget show. */
export function findLastOpenedBook(executor: SqlExecutor): Promise<Book | null> {
    return selectBook(
        executor,
        `WHERE lastOpenedAt IS NOT NULL AND deletedAt IS NULL AND status = 'ready' ORDER BY lastOpenedAt DESC LIMIT 1`,
    );
}

/** Returns the books that have, or once had, a highlight or a bookmark. */
export function listMarkedBooks(executor: SqlExecutor): Promise<Book[]> {
    return selectBooks(
        executor,
        'WHERE deletedAt IS NULL AND id IN (SELECT bookId FROM highlights UNION SELECT bookId FROM bookmarks)',
    );
}

/** Includes deleted books. */
export function listBooksByIds(executor: SqlExecutor, bookIds: readonly string[]): Promise<Book[]> {
    return selectBooks(executor, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(bookIds)]);
}

/** Counts the books finished from `startTime` up to `endTime`, deleted ones included. */
export async function countFinishedBooks(
    executor: SqlExecutor,
    startTime: number,
    endTime: number,
): Promise<number> {
    const row = await executor.selectOne<{ bookCount: number }>(
        'SELECT count(*) AS bookCount FROM books WHERE finishedAt >= ? AND finishedAt < ?',
        [startTime, endTime],
    );
    return row?.bookCount ?? 0;
}

export function insertBook(executor: SqlExecutor, book: BookRecord): Promise<void> {
    return insertRows(executor, 'books', [toColumns(book)]);
}

export function updateBookDetails(
    executor: SqlExecutor,
    bookId: string,
    changes: Partial<BookDetails>,
    modifiedAt: number,
): Promise<void> {
    return updateRowById(executor, 'books', bookId, toColumns({ ...changes, modifiedAt }));
}

/** Leaves `modifiedAt` unchanged in a book that already has the value. */
export function updateFavorites(
    executor: SqlExecutor,
    bookIds: readonly string[],
    favorite: boolean,
    modifiedAt: number,
): Promise<void> {
    return executor.run(
        `UPDATE books SET favorite = ?, modifiedAt = ?
         WHERE id ${IN_JSON_ARRAY} AND favorite != ? AND deletedAt IS NULL`,
        [favorite, modifiedAt, JSON.stringify(bookIds), favorite],
    );
}

/** Leaves `modifiedAt` unchanged, since these fields never sync. */
export function updateBookDeviceState(
    executor: SqlExecutor,
    bookId: string,
    changes: Partial<BookDeviceState>,
): Promise<void> {
    return updateRowById(executor, 'books', bookId, toColumns(changes));
}
