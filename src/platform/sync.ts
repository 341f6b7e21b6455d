export interface SyncRecord {
    /** ASCII, at most 255 characters. */
    readonly id: string;
    readonly kind: string;
    /** JSON that the store never interprets. */
    readonly payload: string;
    readonly modifiedAt: number;
    /**
     * The store's version of the record. Null if the store has never returned one, and always null
     * in a store that keeps each device's writes apart and so has no conflicts.
     */
    readonly syncChangeTag: string | null;
}

export interface SyncPage {
    readonly records: readonly SyncRecord[];
    readonly deletedIds: readonly string[];
    /** Pass it to the next `pull`. */
    readonly changeTag: string;
    readonly hasMore: boolean;
}

export interface PushResult {
    readonly saved: readonly Pick<SyncRecord, 'id' | 'syncChangeTag'>[];
    /** The store's copy of each record that was not saved because its `syncChangeTag` was stale. */
    readonly conflicts: readonly SyncRecord[];
}

/** The most records or ids that one call to `push` or `delete` receives. */
export const SYNC_BATCH_SIZE = 200;

/** The user's private cloud container. Every method rejects with a `SyncError`. */
export interface SyncStore {
    /** Returns the next changes after `sinceChangeTag`, or the first of all records for null. */
    pull(sinceChangeTag: string | null): Promise<SyncPage>;
    push(records: readonly SyncRecord[]): Promise<PushResult>;
    /** An unknown id is not an error. */
    delete(ids: readonly string[]): Promise<void>;
}

export const SYNC_ERROR_REASONS = [
    'unreachable',
    'quotaExceeded',
    'permissionDenied',
    'noAccount',
    'changeTagExpired',
    /** The user removed the app's data from their cloud account. */
    'dataDeleted',
] as const;

export type SyncErrorReason = (typeof SYNC_ERROR_REASONS)[number];

export class SyncError extends Error {
    readonly reason: SyncErrorReason;
    /** The delay that the store asked for before the next attempt, or 0. */
    readonly retryAfterMs: number;

    constructor(reason: SyncErrorReason, message: string, retryAfterMs = 0) {
        super(message);
        this.name = 'SyncError';
        this.reason = reason;
        this.retryAfterMs = retryAfterMs;
    }
}

export interface CloudAccount {
    readonly provider: 'icloud' | 'googleDrive';
    /** Reads the system's state and sends no request. */
    isAvailable(): Promise<boolean>;
    /** Asks the user for an account and for access, where the system requires it. False if declined. */
    requestAccess(): Promise<boolean>;
    /** Returns an opaque id of the current account. Rejects with a `SyncError`. */
    getAccountId(): Promise<string>;
}

export interface SyncServices {
    readonly syncStore: SyncStore;
    readonly cloudAccount: CloudAccount;
}
