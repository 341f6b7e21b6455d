import { requireNativeModule } from 'expo';
import { throwAsSyncError } from '../nativeSyncError';
import type { PushResult, SyncPage, SyncRecord, SyncServices } from '../sync';

/** Implemented in modules/cloud-kit-sync. */
interface CloudKitSyncModule {
    hasAccount(): Promise<boolean>;
    getAccountId(): Promise<string>;
    pull(sinceChangeTag: string | null): Promise<SyncPage>;
    push(records: readonly SyncRecord[]): Promise<PushResult>;
    deleteRecords(ids: readonly string[]): Promise<void>;
}

export function createCloudKitSyncServices(): SyncServices {
    const cloudKit = requireNativeModule<CloudKitSyncModule>('CloudKitSync');
    return {
        syncStore: {
            pull: (sinceChangeTag) => cloudKit.pull(sinceChangeTag).catch(throwAsSyncError),
            push: (records) => cloudKit.push(records).catch(throwAsSyncError),
            delete: (ids) => cloudKit.deleteRecords(ids).catch(throwAsSyncError),
        },
        cloudAccount: {
            provider: 'icloud',
            isAvailable: () => cloudKit.hasAccount(),
            requestAccess: () => cloudKit.hasAccount(),
            getAccountId: () => cloudKit.getAccountId().catch(throwAsSyncError),
        },
    };
}
