import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { SyncStatus } from '../syncStatus';

interface NamedSyncStatus extends SyncStatus {
    /** The name of the cloud, as the user knows it. */
    readonly provider: string;
}

export function useSyncStatus(): NamedSyncStatus {
    const { t } = useTranslation('sync');
    const { syncController, services } = useRuntime();
    const status = useSyncExternalStore(syncController.subscribe, syncController.getStatus);
    return { ...status, provider: t(`providers.${services.cloudAccount.provider}`) };
}
