import type { Book, BookDetails, BookDeviceState, BookRecord } from '@/domain/book';
import { parseLocator } from '@/domain/locator';
import type { WorkDetails } from '@/domain/work';
import type { SqlExecutor, SqlParameter } from './database';
import { insertRows, parseJsonColumn, serializeJsonColumn, updateRowById } from './sql';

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
    syncChangeTag: string | null;
}

function toBook({ syncChangeTag, ...row }: BookRow): Book {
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

/** Returns null for an unknown or deleted book. */
export async function findBook(executor: SqlExecutor, bookId: string): Promise<Book | null> {
    const [book] = await selectBooks(executor, 'WHERE id = ? AND deletedAt IS NULL', [bookId]);
    return book ?? null;
}

/** Returns the book that the Continue card and the widget show. */
export async function findLastOpenedBook(executor: SqlExecutor): Promise<Book | null> {
    const [book] = await selectBooks(
        executor,
        `WHERE lastOpenedAt IS NOT NULL AND deletedAt IS NULL AND status = 'ready' ORDER BY lastOpenedAt DESC LIMIT 1`,
    );
    return book ?? null;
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

/** Leaves `modifiedAt` unchanged, since these fields never sync. */
export function updateBookDeviceState(
    executor: SqlExecutor,
    bookId: string,
    changes: Partial<BookDeviceState>,
): Promise<void> {
    return updateRowById(executor, 'books', bookId, toColumns(changes));
}
