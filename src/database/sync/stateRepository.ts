import type { SqlExecutor } from '../database';

export interface SyncState {
    /** Names this device's record among the positions of a book. */
    readonly installationId: string;
    /** The cloud account that `changeTag` and the records' tags belong to. */
    readonly accountId: string | null;
    readonly changeTag: string | null;
    readonly lastSyncedAt: number | null;
    /** The app settings as the engine last read or wrote them. A different value is an edit. */
    readonly appSettingsJson: string | null;
}

export async function readSyncState(executor: SqlExecutor): Promise<SyncState> {
    const state = await executor.selectOne<SyncState>('SELECT * FROM sync_state');
    if (!state) throw new Error('table sync_state has no row');
    return state;
}

export function updateSyncState(executor: SqlExecutor, changes: Partial<SyncState>): Promise<void> {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    return executor.run(`UPDATE sync_state SET ${assignments.join(', ')}`, Object.values(changes));
}

/** Returns the number of edits that the cloud does not have yet. */
export async function countPendingChanges(executor: SqlExecutor): Promise<number> {
    const row = await executor.selectOne<{ changeCount: number }>(
        `SELECT (SELECT count(*) FROM sync_outbox)
              + (SELECT count(*) FROM sync_records WHERE pendingAction = 'push') AS changeCount`,
    );
    return row?.changeCount ?? 0;
}

/** False until the first sync, backup or restore. */
export async function hasRecords(executor: SqlExecutor): Promise<boolean> {
    return (await executor.selectOne('SELECT 1 FROM sync_records LIMIT 1')) !== null;
}
