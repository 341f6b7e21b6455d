import type { SqlValue } from '@/platform/storage';
import type { SqlExecutor } from '../database';
import { SYNCED_TABLES, type TableKind } from './syncedTables';

export type TableRow = Readonly<Record<string, SqlValue>>;

/** An edited row, named by its natural key. */
export interface OutboxEntry {
    /** The local id of the book, or empty. */
    readonly bookId: string;
    readonly itemKey: string;
    /** 0 for a book that was imported and not edited since. */
    readonly editedAt: number;
    /** Null if the row was deleted. The row of a book is present even then. */
    readonly row: TableRow | null;
}

function buildRowJoin(kind: TableKind): string {
    if (kind === 'bookTag') {
        return `CROSS JOIN tags ON tags.nameKey = entry.itemKey AND tags.deletedAt IS NULL
                CROSS JOIN book_tags AS item ON item.bookId = entry.bookId AND item.tagId = tags.id AND item.deletedAt IS NULL`;
    }
    const { name, bookColumn, itemColumn, hasTombstones } = SYNCED_TABLES[kind];
    const conditions = [
        bookColumn && `item.${bookColumn} = entry.bookId`,
        itemColumn && `item.${itemColumn} = entry.itemKey`,
        hasTombstones && 'item.deletedAt IS NULL',
    ];
    return `CROSS JOIN ${name} AS item ON ${conditions.filter(Boolean).join(' AND ')}`;
}

export async function listOutboxKinds(executor: SqlExecutor): Promise<TableKind[]> {
    const rows = await executor.selectAll<{ kind: TableKind }>(
        'SELECT value AS kind FROM json_each(?) WHERE EXISTS (SELECT 1 FROM sync_outbox WHERE kind = value) ORDER BY key',
        [JSON.stringify(Object.keys(SYNCED_TABLES))],
    );
    return rows.map(({ kind }) => kind);
}

/** Removes up to `limit` entries of `kind` and returns them with their current rows. */
export async function takeOutboxEntries(
    transaction: SqlExecutor,
    kind: TableKind,
    limit: number,
): Promise<OutboxEntry[]> {
    const batch =
        'SELECT kind, bookId, itemKey FROM sync_outbox WHERE kind = ?1 ORDER BY bookId, itemKey LIMIT ?2';
    const rows = await transaction.selectAll<TableRow>(
        `SELECT item.*, entry.bookId || ':' || entry.itemKey AS entryKey FROM (${batch}) AS entry ${buildRowJoin(kind)}`,
        [kind, limit],
    );
    const entries = await transaction.selectAll<Omit<OutboxEntry, 'row'>>(
        `DELETE FROM sync_outbox WHERE (kind, bookId, itemKey) IN (${batch}) RETURNING bookId, itemKey, editedAt`,
        [kind, limit],
    );
    const rowsByKey = new Map(rows.map((row) => [row.entryKey, row]));
    return entries.map((entry) => ({
        ...entry,
        row: rowsByKey.get(`${entry.bookId}:${entry.itemKey}`) ?? null,
    }));
}

export function clearOutbox(transaction: SqlExecutor): Promise<void> {
    return transaction.run('DELETE FROM sync_outbox');
}

/** Removes the entry of the book's position unless it was edited after `editedAt`. */
export function discardPositionEntry(
    transaction: SqlExecutor,
    bookId: string,
    editedAt: number,
): Promise<void> {
    return transaction.run(
        `DELETE FROM sync_outbox WHERE kind = 'position' AND bookId = ? AND editedAt <= ?`,
        [bookId, editedAt],
    );
}
