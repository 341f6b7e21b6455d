import type { SqlExecutor } from './database';
import { IN_JSON_ARRAY } from './sql';

/** The queries of a table that links books to groups, which are collections or tags. */
export interface BookLinkRepository {
    /** Revives a link that is a tombstone, and skips deleted books. */
    addLinks(
        executor: SqlExecutor,
        groupId: string,
        bookIds: readonly string[],
        modifiedAt: number,
    ): Promise<void>;
    /** Leaves tombstones. */
    removeLinks(
        executor: SqlExecutor,
        groupId: string,
        bookIds: readonly string[],
        modifiedAt: number,
    ): Promise<void>;
    /** Returns, by group id, how many of `bookIds` the group has. */
    countLinks(executor: SqlExecutor, bookIds: readonly string[]): Promise<Record<string, number>>;
}

export function createBookLinkRepository(table: string, groupColumn: string): BookLinkRepository {
    return {
        addLinks: (executor, groupId, bookIds, modifiedAt) =>
            executor.run(
                `INSERT INTO ${table} (bookId, ${groupColumn}, modifiedAt)
                 SELECT id, ?, ? FROM books WHERE id ${IN_JSON_ARRAY} AND deletedAt IS NULL
                 ON CONFLICT DO UPDATE SET deletedAt = NULL, modifiedAt = excluded.modifiedAt
                 WHERE ${table}.deletedAt IS NOT NULL`,
                [groupId, modifiedAt, JSON.stringify(bookIds)],
            ),
        removeLinks: (executor, groupId, bookIds, modifiedAt) =>
            executor.run(
                `UPDATE ${table} SET deletedAt = ?, modifiedAt = ?
                 WHERE ${groupColumn} = ? AND bookId ${IN_JSON_ARRAY} AND deletedAt IS NULL`,
                [modifiedAt, modifiedAt, groupId, JSON.stringify(bookIds)],
            ),
        async countLinks(executor, bookIds) {
            const rows = await executor.selectAll<{ groupId: string; linkCount: number }>(
                `SELECT ${groupColumn} AS groupId, count(*) AS linkCount FROM ${table}
                 WHERE bookId ${IN_JSON_ARRAY} AND deletedAt IS NULL GROUP BY groupId`,
                [JSON.stringify(bookIds)],
            );
            return Object.fromEntries(rows.map((row) => [row.groupId, row.linkCount]));
        },
    };
}
