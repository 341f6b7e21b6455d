import type { Clock } from '@/platform/storage';
import { SyncError, type SyncServices, type SyncStore } from '@/platform/sync';

export const SYNC_CALL_TIMEOUT_MS = 15_000;

export interface GuardedCloud extends SyncStore {
    getAccountId(): Promise<string>;
}

/** Gives each call to the cloud a timeout, and starts none unless `isEnabled` returns true. */
export function guardSyncCalls(
    { syncStore, cloudAccount }: SyncServices,
    clock: Clock,
    isEnabled: () => boolean,
): GuardedCloud {
    function guardCall<Result>(name: string, call: () => Promise<Result>): Promise<Result> {
        return new Promise((resolve, reject) => {
            if (!isEnabled()) throw new Error(`${name} was skipped because sync is off`);
            const cancelTimeout = clock.schedule(
                () =>
                    reject(
                        new SyncError('unreachable', `${name} exceeded ${SYNC_CALL_TIMEOUT_MS} ms`),
                    ),
                SYNC_CALL_TIMEOUT_MS,
            );
            call().then(resolve, reject).finally(cancelTimeout);
        });
    }

    return {
        getAccountId: () => guardCall('getAccountId', () => cloudAccount.getAccountId()),
        pull: (sinceChangeTag) => guardCall('pull', () => syncStore.pull(sinceChangeTag)),
        push: (records) => guardCall('push', () => syncStore.push(records)),
        delete: (ids) => guardCall('delete', () => syncStore.delete(ids)),
    };
}
