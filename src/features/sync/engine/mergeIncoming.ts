import type { SqlExecutor } from '@/database/database';
import {
    findRecords,
    invalidateDependents,
    saveMergedRecords,
    updateRecordFlags,
    type MergedRecord,
    type PendingAction,
    type StoredRecord,
} from '@/database/sync/recordRepository';
import { mergeRecords } from '@/domain/sync/conflicts';
import {
    getRecordId,
    parseRecord,
    serializeRecord,
    type LibraryRecord,
} from '@/domain/sync/libraryRecord';
import type { SyncRecord } from '@/platform/sync';
import { affectsDependents } from './captureEdits';

interface IncomingRecord {
    readonly record: LibraryRecord;
    /** Absent in a record from a backup. */
    readonly syncChangeTag?: string | null;
}

function choosePendingAction(
    { record, syncChangeTag }: IncomingRecord,
    mergedPayload: string,
    local: StoredRecord | undefined,
): PendingAction {
    const isChanged = mergedPayload !== local?.payload;
    if (!isChanged && local.pendingAction === 'delete') return 'delete';
    if (syncChangeTag === undefined) return isChanged ? 'push' : local.pendingAction;
    if (mergedPayload === serializeRecord(record)) return null;
    // A store without tags also returns outdated versions, and still holds the current one.
    return isChanged || syncChangeTag !== null ? 'push' : local.pendingAction;
}

async function mergeIncoming(
    transaction: SqlExecutor,
    incomingRecords: readonly IncomingRecord[],
): Promise<void> {
    if (incomingRecords.length === 0) return;
    const ids = incomingRecords.map(({ record }) => getRecordId(record));
    const stored = await findRecords(transaction, ids);
    const updates: MergedRecord[] = [];
    const changedParents: LibraryRecord[] = [];
    for (const incoming of incomingRecords) {
        const id = getRecordId(incoming.record);
        const local = stored.get(id);
        const record = mergeRecords(incoming.record, local?.record ?? incoming.record);
        const payload = serializeRecord(record);
        const { syncChangeTag = local?.syncChangeTag ?? null } = incoming;
        const pendingAction = choosePendingAction(incoming, payload, local);
        const needsProjection = payload !== local?.payload;
        const isUnchanged =
            !needsProjection &&
            syncChangeTag === local.syncChangeTag &&
            pendingAction === local.pendingAction;
        if (isUnchanged) continue;
        updates.push({ record, syncChangeTag, pendingAction, needsProjection });
        stored.set(id, { id, record, payload, syncChangeTag, pendingAction });
        if (affectsDependents(record, local?.record)) changedParents.push(record);
    }
    await saveMergedRecords(transaction, updates);
    await invalidateDependents(transaction, changedParents);
}

/** An unreadable record is skipped, and stops this device from overwriting or deleting it. */
export async function mergeCloudRecords(
    transaction: SqlExecutor,
    cloudRecords: readonly SyncRecord[],
): Promise<void> {
    const incomingRecords: IncomingRecord[] = [];
    const unreadableIds: string[] = [];
    for (const { id, payload, syncChangeTag } of cloudRecords) {
        const record = parseRecord(payload);
        if (record && getRecordId(record) === id) incomingRecords.push({ record, syncChangeTag });
        else if (syncChangeTag !== null) unreadableIds.push(id);
    }
    await mergeIncoming(transaction, incomingRecords);
    await updateRecordFlags(transaction, unreadableIds, { pendingAction: 'blocked' });
}

export function mergeBackupRecords(
    transaction: SqlExecutor,
    records: readonly LibraryRecord[],
): Promise<void> {
    return mergeIncoming(
        transaction,
        records.map((record) => ({ record })),
    );
}
