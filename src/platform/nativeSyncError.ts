import { SYNC_ERROR_REASONS, SyncError } from './sync';

/** A native module rejects with a `SyncErrorReason` as the code. Any other failure is retried. */
export function throwAsSyncError(error: unknown): never {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    const reason = SYNC_ERROR_REASONS.find((candidate) => candidate === code) ?? 'unreachable';
    const message = String(error);
    const retryAfterSeconds = Number(/retryAfterSeconds=(\d+)/.exec(message)?.[1] ?? 0);
    throw new SyncError(reason, message, retryAfterSeconds * 1000);
}
