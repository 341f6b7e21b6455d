import type { SqlExecutor } from './database';
import { insertRows } from './sql';
import type { TableRow } from './sync/outboxRepository';
import { selectRecords, type StoredRecord } from './sync/recordRepository';

/** Returns up to `limit` records whose id follows `afterId`, without the children of deleted books. */
export function listBackupRecords(
    executor: SqlExecutor,
    afterId: string,
    limit: number,
): Promise<StoredRecord[]> {
    return selectRecords(
        executor,
        `WHERE id > ? AND pendingAction IS NOT 'delete' ORDER BY id LIMIT ?`,
        [afterId, limit],
    );
}

/** Returns up to `limit` reading sessions whose id follows `afterId`, in the order of their ids. */
export function listSessionRows(
    executor: SqlExecutor,
    afterId: string,
    limit: number,
): Promise<TableRow[]> {
    return executor.selectAll('SELECT * FROM reading_sessions WHERE id > ? ORDER BY id LIMIT ?', [
        afterId,
        limit,
    ]);
}

/** Returns the books that the statistics show, deleted ones included. `bookKey` is null in those. */
export function listStatisticsBookRows(
    executor: SqlExecutor,
    afterId: string,
    limit: number,
): Promise<TableRow[]> {
    return executor.selectAll(
        `SELECT books.*, bookKey FROM books LEFT JOIN sync_book_links AS link ON link.bookId = id
         WHERE id > ? AND (finishedAt IS NOT NULL OR EXISTS (SELECT 1 FROM reading_sessions WHERE reading_sessions.bookId = books.id))
         ORDER BY id LIMIT ?`,
        [afterId, limit],
    );
}

/** Leaves any row with the same id as it is. */
export function insertAbsentRows(
    executor: SqlExecutor,
    table: 'books' | 'reading_sessions',
    rows: readonly TableRow[],
): Promise<void> {
    return insertRows(executor, table, rows, 'ON CONFLICT (id) DO NOTHING');
}

export type LibraryCounts = Readonly<
    Record<'bookCount' | 'markCount' | 'collectionCount' | 'sessionCount', number>
>;

export async function countLibraryItems(executor: SqlExecutor): Promise<LibraryCounts> {
    const counts = await executor.selectOne<LibraryCounts>(
        `SELECT (SELECT count(*) FROM books WHERE deletedAt IS NULL AND status IN ('ready', 'missing')) AS bookCount,
                (SELECT count(*) FROM highlights WHERE deletedAt IS NULL)
                    + (SELECT count(*) FROM bookmarks WHERE deletedAt IS NULL) AS markCount,
                (SELECT count(*) FROM collections WHERE deletedAt IS NULL) AS collectionCount,
                (SELECT count(*) FROM reading_sessions) AS sessionCount`,
    );
    if (!counts) throw new Error('the count query returned no row');
    return counts;
}
