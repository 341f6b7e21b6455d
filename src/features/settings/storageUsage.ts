import type { Core } from '@/core/core';
import { measureDatabase, releaseFreePages } from '@/database/databaseSize';
import { STORAGE_DIRECTORIES } from '@/domain/storagePaths';

export const STORAGE_KINDS = ['books', 'converted', 'library', 'cache'] as const;

export type StorageKind = (typeof STORAGE_KINDS)[number];

/** In bytes. */
export type StorageUsage = Record<StorageKind | 'total', number>;

export async function measureStorage({
    files,
    libraryDatabase,
    contentDatabase,
}: Core): Promise<StorageUsage> {
    const [books, covers, resources, pageCache, libraryData, contentData] = await Promise.all([
        files.getDirectorySize(STORAGE_DIRECTORIES.books),
        files.getDirectorySize(STORAGE_DIRECTORIES.covers),
        files.getDirectorySize(STORAGE_DIRECTORIES.resources),
        files.getDirectorySize(STORAGE_DIRECTORIES.pageCache),
        measureDatabase(libraryDatabase),
        measureDatabase(contentDatabase),
    ]);
    const converted = resources + contentData.usedSize;
    const library = covers + libraryData.usedSize;
    const cache = pageCache + contentData.freeSize + libraryData.freeSize;
    return { books, converted, library, cache, total: books + converted + library + cache };
}

/** Leaves the temporary directory, which running imports use and each launch empties. */
export async function clearCache({ files, libraryDatabase, contentDatabase }: Core): Promise<void> {
    await files.remove(STORAGE_DIRECTORIES.pageCache);
    await releaseFreePages(contentDatabase);
    await releaseFreePages(libraryDatabase);
}
