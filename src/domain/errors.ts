export const ERROR_CODES = [
    'unknown',
    'storageFull',
    'databaseUnavailable',
    'databaseTooNew',
    'fileEmpty',
    'fileDamaged',
    'fileMissing',
    'fileUnreadable',
    'fileTooLarge',
    'formatUnsupported',
    'formatLimitExceeded',
    'drmProtected',
    'passwordProtected',
    'passwordRequired',
    'passwordIncorrect',
    'archiveProtected',
    'archiveLimitExceeded',
    'conversionFailed',
    'cancelled',
    'nameInvalid',
    'tagExists',
    'noteTooLong',
    'offline',
    'downloadFailed',
    'backupDamaged',
    'backupTooNew',
    'speechFailed',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `message` is technical. The words that the user sees for `code` are in i18n/en/errors.ts. */
export class AppError extends Error {
    readonly code: ErrorCode;

    constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.name = 'AppError';
        this.code = code;
    }
}

// SQLite, POSIX, Foundation and the browser each report a full disk only in the message.
const STORAGE_FULL_PATTERN =
    /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

/** Matches by `name`, since each format bundle in the converter has its own copy of the class. */
function isAppError(error: unknown): error is AppError {
    return (
        typeof error === 'object' && error !== null && 'name' in error && error.name === 'AppError'
    );
}

/** Returns the code of any thrown value, or `fallbackCode` if the value names no known cause. */
export function getErrorCode(error: unknown, fallbackCode: ErrorCode = 'unknown'): ErrorCode {
    if (isAppError(error)) return error.code;
    return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : fallbackCode;
}
