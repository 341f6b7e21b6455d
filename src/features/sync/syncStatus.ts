import { getErrorCode } from '@/domain/errors';
import { SyncError } from '@/platform/sync';

const PAUSED_PHASES = [
    'quotaExceeded',
    'permissionDenied',
    'noAccount',
    'accountChanged',
    'storageFull',
] as const;

/** A phase in which changes wait until the user acts. */
export type PausedPhase = (typeof PAUSED_PHASES)[number];

export type SyncPhase =
    | 'off'
    /** Off, because the user removed the app's data from the cloud. */
    | 'dataDeleted'
    | 'syncing'
    | 'idle'
    | 'offline'
    | 'retrying'
    | PausedPhase;

export interface SyncStatus {
    readonly phase: SyncPhase;
    /** Whether the device has a cloud account. True until the system says otherwise. */
    readonly isAccountAvailable: boolean;
}

export function isPausedPhase(phase: SyncPhase): phase is PausedPhase {
    return PAUSED_PHASES.some((pausedPhase) => pausedPhase === phase);
}

export function getFailurePhase(error: unknown): SyncPhase {
    if (!(error instanceof SyncError)) {
        return getErrorCode(error) === 'storageFull' ? 'storageFull' : 'retrying';
    }
    const { reason } = error;
    return reason === 'unreachable' || reason === 'changeTagExpired' ? 'retrying' : reason;
}

export function isOffPhase(phase: SyncPhase): boolean {
    return phase === 'off' || phase === 'dataDeleted';
}
