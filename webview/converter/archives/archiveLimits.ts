import { AppError } from '@/domain/errors';
import type { SourceArchiveEntry } from '../sourceBook';

const MEBIBYTE = 1024 ** 2;

const MAX_ENTRY_COUNT = 50_000;
const MAX_EXPANDED_SIZE = 8192 * MEBIBYTE;
export const MAX_DICTIONARY_SIZE = 128 * MEBIBYTE;
export const MAX_IN_MEMORY_ENTRY_SIZE = 128 * MEBIBYTE;

/** Text compresses about 5 to 1 and a spreadsheet 30 to 1. Only a bomb exceeds both of these. */
const MAX_COMPRESSION_RATIO = 200;
const MIN_BOMB_SIZE = 256 * MEBIBYTE;

export function assertWithinLimit(name: string, value: number, limit: number): void {
    if (value > limit)
        throw new AppError('archiveLimitExceeded', `${name} ${value} exceeds ${limit}`);
}

export function assertWithinArchiveLimits(
    entries: readonly SourceArchiveEntry[],
    fileSize: number,
): void {
    const expandedSize = entries.reduce((total, entry) => total + entry.size, 0);
    const plausibleSize = Math.max(MIN_BOMB_SIZE, fileSize * MAX_COMPRESSION_RATIO);
    assertWithinLimit('entryCount', entries.length, MAX_ENTRY_COUNT);
    assertWithinLimit('expandedSize', expandedSize, Math.min(plausibleSize, MAX_EXPANDED_SIZE));
}

export function assertEntryFitsMemory(path: string, size: number): void {
    assertWithinLimit(`the size of "${path}"`, size, MAX_IN_MEMORY_ENTRY_SIZE);
}

export function createProtectedArchiveError(): AppError {
    return new AppError('archiveProtected', 'the archive is encrypted');
}
