import type { SqlExecutor } from '../database';
import { IN_JSON_ARRAY } from '../sql';
import { selectRecords, updateRecordFlags, type StoredRecord } from './recordRepository';
import { readSyncState, updateSyncState } from './stateRepository';

export function listPendingRecords(
    executor: SqlExecutor,
    action: 'push' | 'delete',
    limit: number,
): Promise<StoredRecord[]> {
    return selectRecords(executor, 'WHERE pendingAction = ? LIMIT ?', [action, limit]);
}

/** A record that changed since `payload` was read takes the new tag and stays pending. */
export function acknowledgePush(
    executor: SqlExecutor,
    records: readonly Pick<StoredRecord, 'id' | 'payload' | 'syncChangeTag'>[],
): Promise<void> {
    return executor.run(
        `UPDATE sync_records SET syncChangeTag = saved.value ->> 2,
            pendingAction = iif(pendingAction = 'push' AND payload = saved.value ->> 1, NULL, pendingAction)
         FROM json_each(?) AS saved WHERE sync_records.id = saved.value ->> 0`,
        [
            JSON.stringify(
                records.map(({ id, payload, syncChangeTag }) => [id, payload, syncChangeTag]),
            ),
        ],
    );
}

/**
 * Queues `ids` for deletion from the cloud. Before the first pull they are dropped at once, since
 * that pull returns any of them that the cloud holds.
 */
export async function queueDeletion(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await updateRecordFlags(executor, ids, { pendingAction: 'delete' });
    if ((await readSyncState(executor)).changeTag === null)
        await acknowledgeDeletion(executor, ids);
}

/** Handles `ids` leaving the cloud: drops the records of deleted books and requeues any other. */
export async function acknowledgeDeletion(
    executor: SqlExecutor,
    ids: readonly string[],
): Promise<void> {
    if (ids.length === 0) return;
    await executor.run(
        `DELETE FROM sync_records WHERE id ${IN_JSON_ARRAY} AND +pendingAction = 'delete'`,
        [JSON.stringify(ids)],
    );
    await updateRecordFlags(executor, ids, { pendingAction: 'push', syncChangeTag: null });
}

/** Forgets what the cloud holds, so that the next sync downloads and uploads everything. */
export async function resetCloudState(
    transaction: SqlExecutor,
    accountId: string | null,
): Promise<void> {
    await transaction.run(
        `UPDATE sync_records SET syncChangeTag = NULL, pendingAction = iif(pendingAction = 'delete', 'delete', 'push')
         WHERE syncChangeTag IS NOT NULL OR pendingAction IS NOT 'push'`,
    );
    await updateSyncState(transaction, { accountId, changeTag: null, lastSyncedAt: null });
}
