import { setImmediate } from 'node:timers/promises';
import { FakeSyncStore } from '@dev/FakeSyncStore';
import { listTablesContaining } from '@dev/testing/storedText';
import { addTestHighlight } from '@dev/testing/syncDevice';
import { addTestBook, listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { SYNC_ENABLED, updateAppSettings } from '@/core/appSettings';
import { deleteHighlight } from '@/database/highlightRepository';
import { countPendingChanges } from '@/database/sync/stateRepository';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { writeBackup } from '@/features/backup/writeBackup';
import type { AppLifecycleState } from '@/platform/system';
import { createEmitter } from '@/utils/emitter';
import { SYNC_CALL_TIMEOUT_MS } from './guardSyncCalls';
import { createSyncController, EDIT_BATCH_DELAY_MS, FIRST_RETRY_DELAY_MS } from './syncController';

async function startController({ isEnabled = true, hasAccount = true } = {}) {
    const core = await createTestCore();
    await core.preferences.set(SYNC_ENABLED, isEnabled);
    const store = new FakeSyncStore(core.clock);
    const device = { accountId: 'first', isOnline: true };
    const lifecycle = createEmitter<AppLifecycleState>();
    const connectivity = createEmitter<boolean>();
    const controller = createSyncController(core, {
        syncStore: store,
        cloudAccount: {
            provider: 'icloud',
            isAvailable: async () => hasAccount,
            requestAccess: async () => hasAccount,
            getAccountId: async () => device.accountId,
        },
        appLifecycle: { getState: () => 'active', subscribe: lifecycle.subscribe },
        network: { isOnline: async () => device.isOnline, subscribe: connectivity.subscribe },
    });

    /** The database and the store resolve in microtasks, which all run before an immediate. */
    async function advanceClock(durationMs: number): Promise<void> {
        await setImmediate();
        core.clock.advance(durationMs);
        await setImmediate();
    }

    controller.start();
    await advanceClock(0);
    const getPhase = () => controller.getStatus().phase;
    return { core, store, device, lifecycle, connectivity, controller, advanceClock, getPhase };
}

test('with sync off, the store is never called', async () => {
    const { core, store, lifecycle, connectivity, controller, advanceClock } =
        await startController({ isEnabled: false });

    await addTestBook(core);
    lifecycle.emit('background');
    lifecycle.emit('active');
    connectivity.emit(true);
    await controller.syncNow();
    await advanceClock(3_600_000);

    expect(store.callCount).toBe(0);
});

describe('with sync off, after a backup', () => {
    async function createTestContext() {
        const { core, advanceClock } = await startController({ isEnabled: false });
        const { id: bookId } = await addTestBook(core);
        const highlightId = await addTestHighlight(core, bookId, { note: 'Low water' });
        await writeBackup(core, 'backup');
        return { core, advanceClock, bookId, highlightId };
    }

    test('the note of a deleted highlight is erased', async () => {
        const { core, advanceClock, highlightId } = await createTestContext();

        await deleteHighlight(core.libraryDatabase, highlightId, core.clock.now());
        await advanceClock(EDIT_BATCH_DELAY_MS);

        expect(await listTablesContaining(core, 'Low water')).toEqual([]);
    });

    test('the notes of a deleted book are erased', async () => {
        const { core, advanceClock, bookId } = await createTestContext();

        await tombstoneBooks(core.libraryDatabase, [bookId], core.clock.now());
        await advanceClock(EDIT_BATCH_DELAY_MS);

        expect(await listTablesContaining(core, 'Low water')).toEqual([]);
    });
});

test('switching off during a sync stops it after the call in flight', async () => {
    const { core, store, controller, advanceClock, getPhase } = await startController();
    await addTestBook(core);
    store.latencyMs = 1000;
    void controller.syncNow();
    await advanceClock(0);

    await controller.setEnabled(false);
    await advanceClock(1000);
    await advanceClock(1000);

    expect([getPhase(), store.listRecords()]).toEqual(['off', []]);
});

test('sync stays off without a cloud account', async () => {
    const { controller } = await startController({ isEnabled: false, hasAccount: false });

    await controller.setEnabled(true);

    expect(controller.getStatus()).toEqual({ phase: 'off', isAccountAvailable: false });
});

test('syncs on start and on each return to the foreground', async () => {
    const { store, lifecycle, advanceClock } = await startController();

    lifecycle.emit('active');
    await advanceClock(0);

    expect(store.callCount).toBe(2);
});

test('several edits travel in one pull and one push, and no further sync follows', async () => {
    const { core, store, advanceClock } = await startController();
    store.callCount = 0;
    await addTestBook(core);
    await addTestBook(core);
    await updateAppSettings(core, { statsEnabled: false });

    await advanceClock(EDIT_BATCH_DELAY_MS);
    await advanceClock(3_600_000);

    expect([store.callCount, store.listRecords().length]).toEqual([2, 3]);
});

test('going to the background uploads waiting edits at once', async () => {
    const { core, store, lifecycle, advanceClock } = await startController();
    await addTestBook(core);

    lifecycle.emit('background');
    await advanceClock(0);

    expect(store.listRecords()).toHaveLength(1);
});

test('a call times out after 15 seconds', async () => {
    const { store, controller, advanceClock, getPhase } = await startController();
    store.latencyMs = 20_000;
    void controller.syncNow();

    await advanceClock(SYNC_CALL_TIMEOUT_MS - 1);
    expect(getPhase()).toBe('syncing');
    await advanceClock(1);
    expect(getPhase()).toBe('retrying');
});

test('the delay doubles with each failed attempt', async () => {
    const { store, controller, advanceClock } = await startController();
    store.mode = 'unreachable';
    await controller.syncNow();
    store.callCount = 0;

    const callCounts: number[] = [];
    for (let step = 0; step < 7; step += 1) {
        await advanceClock(FIRST_RETRY_DELAY_MS);
        callCounts.push(store.callCount);
    }

    expect(callCounts).toEqual([1, 1, 2, 2, 2, 2, 3]);
});

test.each(['quotaExceeded', 'permissionDenied'] as const)(
    '%s pauses sync and keeps the queue',
    async (mode) => {
        const { core, store, controller, getPhase } = await startController();
        store.mode = mode;
        await addTestBook(core);

        await controller.syncNow();

        expect([getPhase(), await countPendingChanges(core.libraryDatabase)]).toEqual([mode, 1]);
    },
);

test('edits made offline upload when the connection returns', async () => {
    const { core, store, device, connectivity, advanceClock, getPhase } = await startController();
    device.isOnline = false;
    await addTestBook(core);
    await advanceClock(EDIT_BATCH_DELAY_MS);
    expect(getPhase()).toBe('offline');

    device.isOnline = true;
    connectivity.emit(true);
    await advanceClock(0);

    expect(store.listRecords()).toHaveLength(1);
});

test('a different account receives the library only after the user agrees', async () => {
    const { core, store, device, controller, getPhase } = await startController();
    await addTestBook(core);
    await controller.syncNow();
    device.accountId = 'second';
    store.loadEntries([]);

    await controller.syncNow();
    expect([getPhase(), store.listRecords()]).toEqual(['accountChanged', []]);
    await controller.acceptAccountChange();
    expect(store.listRecords()).toHaveLength(1);
});

test('deleting the app’s cloud data switches sync off and keeps the library', async () => {
    const { core, store, controller, getPhase } = await startController();
    await addTestBook(core);
    store.mode = 'dataDeleted';

    await controller.syncNow();

    expect([getPhase(), core.preferences.get(SYNC_ENABLED)]).toEqual(['dataDeleted', false]);
    expect(await listLiveBooks(core)).toHaveLength(1);
});

test('an expired change tag leads to a full exchange', async () => {
    const { core, store, controller } = await startController();
    await addTestBook(core);
    await controller.syncNow();
    await controller.syncNow();
    store.loadEntries([]);

    await controller.syncNow();

    expect(store.listRecords()).toHaveLength(1);
});
