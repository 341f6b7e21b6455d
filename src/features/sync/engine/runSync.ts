import type { Core } from '@/core/core';
import { readSyncState, updateSyncState } from '@/database/sync/stateRepository';
import {
    acknowledgeDeletion,
    acknowledgePush,
    listPendingRecords,
    resetCloudState,
} from '@/database/sync/uploadRepository';
import { SYNC_BATCH_SIZE, SyncError, type SyncPage, type SyncStore } from '@/platform/sync';
import { anchorReceivedRecords } from './anchorReceivedRecords';
import { applyAppSettings } from './appSettingsRecord';
import { mergeCloudRecords } from './mergeIncoming';
import { runMergeTransaction } from './mergeTransaction';

/** Other devices that keep winning the race for a record end the attempt, which is then retried. */
const MAX_STALLED_PUSH_COUNT = 5;

async function pullPage(core: Core, store: SyncStore): Promise<SyncPage> {
    const { changeTag, accountId } = await readSyncState(core.libraryDatabase);
    try {
        return await store.pull(changeTag);
    } catch (error) {
        if (!(error instanceof SyncError && error.reason === 'changeTagExpired')) throw error;
        await core.libraryDatabase.runTransaction((transaction) =>
            resetCloudState(transaction, accountId),
        );
        return store.pull(null);
    }
}

async function pullChanges(core: Core, store: SyncStore): Promise<void> {
    for (let hasMore = true; hasMore;) {
        const page = await pullPage(core, store);
        await runMergeTransaction(core, async (transaction) => {
            await acknowledgeDeletion(transaction, page.deletedIds);
            await mergeCloudRecords(transaction, page.records);
            await updateSyncState(transaction, { changeTag: page.changeTag });
        });
        hasMore = page.hasMore;
    }
}

async function pushChanges(core: Core, store: SyncStore): Promise<void> {
    for (let stalledCount = 0; stalledCount < MAX_STALLED_PUSH_COUNT;) {
        const batch = await listPendingRecords(core.libraryDatabase, 'push', SYNC_BATCH_SIZE);
        if (batch.length === 0) return;
        const { saved, conflicts } = await store.push(
            batch.map(({ id, record: { kind, modifiedAt }, payload, syncChangeTag }) => ({
                id,
                kind,
                payload,
                modifiedAt,
                syncChangeTag,
            })),
        );
        const payloads = new Map(batch.map(({ id, payload }) => [id, payload]));
        await acknowledgePush(
            core.libraryDatabase,
            saved.map((result) => ({ ...result, payload: payloads.get(result.id) ?? '' })),
        );
        if (conflicts.length > 0) {
            await runMergeTransaction(core, (transaction) =>
                mergeCloudRecords(transaction, conflicts),
            );
        }
        stalledCount = saved.length > 0 ? 0 : stalledCount + 1;
    }
    throw new SyncError('unreachable', `${MAX_STALLED_PUSH_COUNT} pushes in a row saved no record`);
}

/** Removes the children of deleted books from the cloud. The books' own records stay. */
async function deleteOrphans(core: Core, store: SyncStore): Promise<void> {
    for (;;) {
        const batch = await listPendingRecords(core.libraryDatabase, 'delete', SYNC_BATCH_SIZE);
        if (batch.length === 0) return;
        const ids = batch.map(({ id }) => id);
        await store.delete(ids);
        await core.libraryDatabase.runTransaction((transaction) =>
            acknowledgeDeletion(transaction, ids),
        );
    }
}

/** Exchanges all changes with `store`. It can be interrupted at any step and run again. */
export async function runSync(core: Core, store: SyncStore): Promise<void> {
    await pullChanges(core, store);
    await applyAppSettings(core);
    await anchorReceivedRecords(core);
    await pushChanges(core, store);
    await deleteOrphans(core, store);
    await updateSyncState(core.libraryDatabase, { lastSyncedAt: core.clock.now() });
}
