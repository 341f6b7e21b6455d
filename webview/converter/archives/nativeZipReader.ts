import { zipListingSchema } from '@webview/protocol/converterCommands';
import { getErrorCode } from '@/domain/errors';
import { callApp } from '../appClient';
import { loadBytes } from '../files/loadBytes';
import { allocateScratchFile, removeScratchFile } from '../files/scratchFiles';
import type { StoredFile } from '../files/storedFile';
import { createArchive, type Archive, type ArchiveReader, type EntryExport } from './archive';
import { createProtectedArchiveError } from './archiveLimits';
import { openSevenZipReader } from './sevenZip/sevenZipReader';

/** Reads a large ZIP through the app's native library. Returns null if that cannot list it. */
export async function openNativeZipReader(file: StoredFile): Promise<ArchiveReader | null> {
    const { path } = file;
    const listing = zipListingSchema.parse(await callApp({ name: 'listZip', path }));
    if (!listing) return null;
    if (listing.some((entry) => entry.isEncrypted)) throw createProtectedArchiveError();
    let sevenZipArchive: Promise<Archive> | undefined;

    async function exportEntry(entry: EntryExport): Promise<void> {
        try {
            await callApp({ name: 'extractZip', path, ...entry });
        } catch (error) {
            // The native library lists a Deflate64 entry, and fails only when extracting it.
            if (getErrorCode(error) !== 'fileDamaged') throw error;
            sevenZipArchive ??= openSevenZipReader(file).then((reader) =>
                createArchive(reader, 'zip', file.size),
            );
            await (await sevenZipArchive).exportEntries([entry]);
        }
    }

    return {
        entries: listing.map((entry) => ({ path: entry.path, size: entry.size })),
        async *streamEntries(entryPaths) {
            for (const entryPath of entryPaths) {
                const copy = allocateScratchFile();
                await exportEntry({ entryPath, outputPath: copy.path });
                const bytes = await loadBytes(copy.uri).finally(() => removeScratchFile(copy));
                yield { path: entryPath, bytes, isLast: true };
            }
        },
        async exportEntries(exports, onProgress) {
            for (const entry of exports) {
                await exportEntry(entry);
                onProgress?.(1);
            }
        },
        close: async () => (await sevenZipArchive?.catch(() => undefined))?.close(),
    };
}
