import {
    getBookRecordId,
    getRecordId,
    serializeRecord,
    type LibraryRecord,
} from '@/domain/sync/libraryRecord';
import type { RecordKind } from '@/domain/sync/recordData';
import type { SqlExecutor, SqlParameter } from '../database';
import { IN_JSON_ARRAY, insertRows } from '../sql';

/** `blocked`: the cloud's copy is unreadable to this version of the app and is not overwritten. */
export type PendingAction = 'push' | 'delete' | 'blocked' | null;

export interface StoredRecord {
    readonly id: string;
    readonly record: LibraryRecord;
    readonly payload: string;
    readonly syncChangeTag: string | null;
    readonly pendingAction: PendingAction;
}

/** `clauses` is the SQL from WHERE onwards. */
export async function selectRecords(
    executor: SqlExecutor,
    clauses: string,
    parameters: readonly SqlParameter[] = [],
): Promise<StoredRecord[]> {
    const rows = await executor.selectAll<Omit<StoredRecord, 'record'>>(
        `SELECT id, payload, syncChangeTag, pendingAction FROM sync_records ${clauses}`,
        parameters,
    );
    return rows.map((row) => ({ ...row, record: JSON.parse(row.payload) as LibraryRecord }));
}

export async function findRecords(
    executor: SqlExecutor,
    ids: readonly string[],
): Promise<Map<string, StoredRecord>> {
    const records = await selectRecords(executor, `WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(ids),
    ]);
    return new Map(records.map((stored) => [stored.id, stored]));
}

/** Returns the records of the books, by `bookKey`. */
export async function findBookRecords(
    executor: SqlExecutor,
    bookKeys: readonly string[],
): Promise<Map<string, LibraryRecord>> {
    const records = await findRecords(executor, [...new Set(bookKeys)].map(getBookRecordId));
    return new Map([...records.values()].map(({ record }) => [record.bookKey, record]));
}

/** Returns the position of each installation, by `bookKey`. */
export async function findPositionRecords(
    executor: SqlExecutor,
    bookKeys: readonly string[],
): Promise<Map<string, LibraryRecord[]>> {
    const positions = new Map(bookKeys.map((bookKey) => [bookKey, [] as LibraryRecord[]]));
    const records = await selectRecords(
        executor,
        `WHERE bookKey ${IN_JSON_ARRAY} AND kind = 'position'`,
        [JSON.stringify(bookKeys)],
    );
    for (const { record } of records) positions.get(record.bookKey)?.push(record);
    return positions;
}

export function listUnprojectedRecords(
    executor: SqlExecutor,
    kind: RecordKind,
    limit: number,
): Promise<StoredRecord[]> {
    return selectRecords(executor, 'WHERE needsProjection AND kind = ? LIMIT ?', [kind, limit]);
}

export function listUnanchoredRecords(
    executor: SqlExecutor,
    bookKey: string,
): Promise<StoredRecord[]> {
    return selectRecords(executor, 'WHERE bookKey = ? AND needsAnchor', [bookKey]);
}

function toKeyColumns(record: LibraryRecord) {
    const { kind, bookKey, itemKey } = record;
    return { id: getRecordId(record), kind, bookKey, itemKey, payload: serializeRecord(record) };
}

/** Stores local edits and queues them for upload. */
export function saveEditedRecords(
    executor: SqlExecutor,
    records: readonly LibraryRecord[],
): Promise<void> {
    return insertRows(
        executor,
        'sync_records',
        records.map((record) => ({ ...toKeyColumns(record), pendingAction: 'push' })),
        `ON CONFLICT (id) DO UPDATE SET payload = excluded.payload, pendingAction = 'push'`,
    );
}

export interface MergedRecord extends Omit<StoredRecord, 'id' | 'payload'> {
    readonly needsProjection: boolean;
}

export function saveMergedRecords(
    executor: SqlExecutor,
    records: readonly MergedRecord[],
): Promise<void> {
    return insertRows(
        executor,
        'sync_records',
        records.map(({ record, ...state }) => ({ ...toKeyColumns(record), ...state })),
        `ON CONFLICT (id) DO UPDATE SET payload = excluded.payload, syncChangeTag = excluded.syncChangeTag,
         pendingAction = excluded.pendingAction, needsProjection = needsProjection OR excluded.needsProjection`,
    );
}

interface RecordFlags {
    readonly pendingAction?: PendingAction;
    readonly syncChangeTag?: null;
    readonly needsProjection?: boolean;
    readonly needsAnchor?: boolean;
}

export async function updateRecordFlags(
    executor: SqlExecutor,
    ids: readonly string[],
    flags: RecordFlags,
): Promise<void> {
    if (ids.length === 0) return;
    const assignments = Object.keys(flags).map((column) => `${column} = ?`);
    await executor.run(
        `UPDATE sync_records SET ${assignments.join(', ')} WHERE id ${IN_JSON_ARRAY}`,
        [...(Object.values(flags) as SqlParameter[]), JSON.stringify(ids)],
    );
}

/** Flags for projection the records that show or hide with the given books, tags or collections. */
export async function invalidateDependents(
    executor: SqlExecutor,
    parents: readonly LibraryRecord[],
): Promise<void> {
    const listKeys = (kinds: readonly RecordKind[]): string[] =>
        parents
            .filter(({ kind }) => kinds.includes(kind))
            .map(({ bookKey, itemKey }) => bookKey || itemKey);
    const conditions = [
        [`bookKey ${IN_JSON_ARRAY} AND kind != 'book'`, listKeys(['book'])],
        [
            `itemKey ${IN_JSON_ARRAY} AND kind IN ('bookCollection', 'bookTag')`,
            listKeys(['collection', 'tag']),
        ],
    ] as const;
    for (const [condition, keys] of conditions) {
        if (keys.length === 0) continue;
        await executor.run(`UPDATE sync_records SET needsProjection = 1 WHERE ${condition}`, [
            JSON.stringify(keys),
        ]);
    }
}

export async function listUnprojectedKinds(executor: SqlExecutor): Promise<Set<RecordKind>> {
    const rows = await executor.selectAll<{ kind: RecordKind }>(
        'SELECT DISTINCT kind FROM sync_records WHERE needsProjection',
    );
    return new Set(rows.map(({ kind }) => kind));
}

/** Returns the books with a file that have received a position or mark for another version of it. */
export function listUnanchoredBooks(
    executor: SqlExecutor,
): Promise<{ bookKey: string; contentId: string }[]> {
    return executor.selectAll(
        `SELECT bookKey, contentId FROM sync_book_links JOIN books ON books.id = bookId
         WHERE bookKey IN (SELECT bookKey FROM sync_records WHERE needsAnchor) AND contentId IS NOT NULL`,
    );
}
