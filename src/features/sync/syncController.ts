import { APP_SETTINGS, SYNC_ENABLED } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { countPendingChanges, hasRecords, readSyncState } from '@/database/sync/stateRepository';
import { SYNCED_TABLE_NAMES } from '@/database/sync/syncedTables';
import { resetCloudState } from '@/database/sync/uploadRepository';
import type { Services } from '@/platform/services';
import { SyncError } from '@/platform/sync';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';
import { runMergeTransaction } from './engine/mergeTransaction';
import { runSync } from './engine/runSync';
import { guardSyncCalls } from './guardSyncCalls';
import { getFailurePhase, type SyncPhase, type SyncStatus } from './syncStatus';

/** The edits made within this interval of the first one travel together. */
export const EDIT_BATCH_DELAY_MS = 5_000;
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncControllerServices = Pick<
    Services,
    'syncStore' | 'cloudAccount' | 'appLifecycle' | 'network'
>;

export interface SyncController {
    start(): void;
    getStatus(): SyncStatus;
    subscribe(listener: () => void): Unsubscribe;
    /** Switching on may ask the user for an account. Sync stays off if they decline. */
    setEnabled(isEnabled: boolean): Promise<void>;
    /** Never rejects: the status tells the outcome. */
    syncNow(): Promise<void>;
    /** Answers the `accountChanged` phase by merging this library with the present account's. */
    acceptAccountChange(): Promise<void>;
}

export function createSyncController(core: Core, services: SyncControllerServices): SyncController {
    const { libraryDatabase, preferences, clock } = core;
    const { cloudAccount, appLifecycle, network } = services;
    const isEnabled = (): boolean => preferences.get(SYNC_ENABLED);
    const cloud = guardSyncCalls(services, clock, isEnabled);
    const statusChanges = createEmitter();
    const enqueue = createSerialQueue();

    let status: SyncStatus = { phase: isEnabled() ? 'syncing' : 'off', isAccountAvailable: true };
    let queuedSync: Promise<void> | null = null;
    let cancelTimer: (() => void) | null = null;
    let failureCount = 0;

    function updateStatus(changes: Partial<SyncStatus>): void {
        status = { ...status, ...changes };
        statusChanges.emit();
    }

    function clearTimer(): void {
        cancelTimer?.();
        cancelTimer = null;
    }

    function setTimer(callback: () => Promise<void>, delayMs: number): void {
        clearTimer();
        cancelTimer = clock.schedule(() => {
            cancelTimer = null;
            callback().catch(console.warn);
        }, delayMs);
    }

    function forgetCloudState(accountId: string | null): Promise<void> {
        return libraryDatabase.runTransaction((transaction) =>
            resetCloudState(transaction, accountId),
        );
    }

    async function attemptSync(): Promise<SyncPhase> {
        if (!(await network.isOnline())) return 'offline';
        const accountId = await cloud.getAccountId();
        const state = await readSyncState(libraryDatabase);
        if (state.accountId === null) await forgetCloudState(accountId);
        else if (state.accountId !== accountId) return 'accountChanged';
        await runSync(core, cloud);
        failureCount = 0;
        return 'idle';
    }

    function scheduleRetry(error: unknown): void {
        const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
        failureCount += 1;
        setTimer(syncNow, Math.max(backoffMs, error instanceof SyncError ? error.retryAfterMs : 0));
    }

    async function runAttempt(): Promise<void> {
        queuedSync = null;
        if (!isEnabled()) return;
        clearTimer();
        // A paused status stays on screen while its retries fail.
        if (failureCount === 0) updateStatus({ phase: 'syncing' });
        try {
            const phase = await attemptSync();
            if (isEnabled()) updateStatus({ phase });
        } catch (error) {
            if (!isEnabled()) return;
            const phase = getFailurePhase(error);
            if (phase === 'dataDeleted') {
                await forgetCloudState(null);
                await preferences.set(SYNC_ENABLED, false);
            } else {
                scheduleRetry(error);
            }
            updateStatus({ phase });
        }
    }

    /** Calls made during a sync share one further sync. */
    function syncNow(): Promise<void> {
        queuedSync ??= enqueue(runAttempt).catch(console.warn);
        return queuedSync;
    }

    function restartSync(): Promise<void> {
        failureCount = 0;
        return syncNow();
    }

    /** A write that left nothing to upload, such as the engine's own, starts no sync. */
    async function handleEdits(): Promise<void> {
        // With sync off, the records from a backup or an earlier sync must still lose deleted text.
        if (isEnabled() || (await hasRecords(libraryDatabase))) await runMergeTransaction(core);
        if (isEnabled() && (await countPendingChanges(libraryDatabase)) > 0) await syncNow();
    }

    /** A pending timer, whether for a batch or a retry, also covers this edit. */
    function scheduleEditHandling(): void {
        if (!cancelTimer) setTimer(handleEdits, EDIT_BATCH_DELAY_MS);
    }

    function handleActivation(): void {
        cloudAccount
            .isAvailable()
            .then((isAccountAvailable) => updateStatus({ isAccountAvailable }), console.warn);
        void restartSync();
    }

    return {
        start() {
            libraryDatabase.subscribe((tables) => {
                if (SYNCED_TABLE_NAMES.some((table) => tables.has(table))) scheduleEditHandling();
            });
            preferences.subscribe((key) => {
                if (key === APP_SETTINGS.key) scheduleEditHandling();
                if (key !== SYNC_ENABLED.key) return;
                clearTimer();
                if (isEnabled()) void restartSync();
                else updateStatus({ phase: 'off' });
            });
            appLifecycle.subscribe((state) => {
                if (state === 'active') handleActivation();
                if (state === 'background') handleEdits().catch(console.warn);
            });
            network.subscribe(() => void restartSync());
            handleActivation();
        },
        getStatus: () => status,
        subscribe: statusChanges.subscribe,
        async setEnabled(shouldEnable) {
            if (shouldEnable && !(await cloudAccount.requestAccess())) return;
            await preferences.set(SYNC_ENABLED, shouldEnable);
        },
        syncNow: restartSync,
        async acceptAccountChange() {
            await enqueue(() => forgetCloudState(null));
            await restartSync();
        },
    };
}
