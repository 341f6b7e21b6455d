import type { SqlExecutor } from '../database';
import { IN_JSON_ARRAY, insertRows } from '../sql';
import type { TableRow } from './outboxRepository';
import { SYNCED_TABLES, type TableKind } from './syncedTables';

function getConflictTarget(kind: TableKind): string {
    const { bookColumn, itemColumn } = SYNCED_TABLES[kind];
    if (kind === 'tag') return '(nameKey) WHERE deletedAt IS NULL';
    if (itemColumn === 'id') return '(id)';
    return `(${[bookColumn, itemColumn].filter(Boolean).join(', ')})`;
}

/**
 * Inserts `rows`. A row that exists takes every given column except `id`, and except `keptColumns`
 * unless it is a tombstone, whose text was erased.
 */
export function upsertProjectedRows(
    executor: SqlExecutor,
    kind: TableKind,
    rows: readonly TableRow[],
    keptColumns: readonly string[] = [],
): Promise<void> {
    const assignments = Object.keys(rows[0] ?? {})
        .filter((column) => column !== 'id')
        .map((column) =>
            keptColumns.includes(column)
                ? `${column} = iif(deletedAt IS NULL, ${column}, excluded.${column})`
                : `${column} = excluded.${column}`,
        );
    return insertRows(
        executor,
        SYNCED_TABLES[kind].name,
        rows,
        `ON CONFLICT ${getConflictTarget(kind)} DO UPDATE SET ${assignments.join(', ')}`,
    );
}

export interface RowKey {
    readonly bookId?: string;
    readonly itemKey: string;
}

/** Leaves a tombstone in the tables that have them and if `deletedAt` is given. */
export function removeProjectedRow(
    executor: SqlExecutor,
    kind: TableKind,
    { bookId = '', itemKey }: RowKey,
    deletedAt: number | null,
): Promise<void> {
    const { name, bookColumn, itemColumn, hasTombstones } = SYNCED_TABLES[kind];
    const itemCondition =
        kind === 'bookTag'
            ? 'tagId IN (SELECT id FROM tags WHERE nameKey = ?)'
            : `${itemColumn} = ?`;
    const condition = [bookColumn && `${bookColumn} = ?`, itemColumn && itemCondition]
        .filter(Boolean)
        .join(' AND ');
    const keys = [...(bookColumn ? [bookId] : []), ...(itemColumn ? [itemKey] : [])];
    return hasTombstones && deletedAt !== null
        ? executor.run(
              `UPDATE ${name} SET deletedAt = ?, modifiedAt = ? WHERE ${condition} AND deletedAt IS NULL`,
              [deletedAt, deletedAt, ...keys],
          )
        : executor.run(`DELETE FROM ${name} WHERE ${condition}`, keys);
}

/** Returns the local ids of the collections or tags that exist, by `itemKey`. */
export async function findLinkTargetIds(
    executor: SqlExecutor,
    kind: 'collection' | 'tag',
    itemKeys: readonly string[],
): Promise<Map<string, string>> {
    const { name, itemColumn } = SYNCED_TABLES[kind];
    const rows = await executor.selectAll<{ id: string; itemKey: string }>(
        `SELECT id, ${itemColumn} AS itemKey FROM ${name} WHERE ${itemColumn} ${IN_JSON_ARRAY} AND deletedAt IS NULL`,
        [JSON.stringify(itemKeys)],
    );
    return new Map(rows.map(({ id, itemKey }) => [itemKey, id]));
}
