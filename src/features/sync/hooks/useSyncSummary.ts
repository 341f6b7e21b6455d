import { useTranslation } from 'react-i18next';
import { countPendingChanges, readSyncState } from '@/database/sync/stateRepository';
import { SYNCED_TABLE_NAMES } from '@/database/sync/syncedTables';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isPausedPhase, isOffPhase } from '../syncStatus';
import { useSyncStatus } from './useSyncStatus';

const TABLES = [...SYNCED_TABLE_NAMES, 'sync_state', 'sync_records'];

/** The status with its counters and its words. */
export function useSyncSummary() {
    const { t } = useTranslation('sync');
    const { phase, provider } = useSyncStatus();
    const { data } = useDatabaseQuery({
        key: ['syncSummary'],
        tables: TABLES,
        load: async ({ libraryDatabase }) => ({
            lastSyncedAt: (await readSyncState(libraryDatabase)).lastSyncedAt,
            pendingCount: await countPendingChanges(libraryDatabase),
        }),
        isEnabled: !isOffPhase(phase),
    });
    const wording = phase === 'idle' && data?.pendingCount ? 'waiting' : phase;
    return {
        phase,
        hasWaitingChanges: wording === 'waiting',
        counters: data,
        label: t(`phases.${wording !== 'waiting' && isPausedPhase(wording) ? 'paused' : wording}`),
        explanation: t(`explanations.${wording}`, { provider }),
    };
}
