import { zipListingSchema } from '@webview/protocol/converterCommands';
import { callApp } from '../appClient';
import { loadBytes } from '../files/loadBytes';
import { allocateScratchFile, removeScratchFile } from '../files/scratchFiles';
import type { StoredFile } from '../files/storedFile';
import type { ArchiveReader } from './archive';
import { createProtectedArchiveError } from './archiveLimits';

/** Reads a large ZIP through the app's native library. Returns null if that cannot list it. */
export async function openNativeZipReader({ path }: StoredFile): Promise<ArchiveReader | null> {
    const listing = zipListingSchema.parse(await callApp({ name: 'listZip', path }));
    if (!listing) return null;
    if (listing.some((entry) => entry.isEncrypted)) throw createProtectedArchiveError();

    return {
        entries: listing.map((entry) => ({ path: entry.path, size: entry.size })),
        async *streamEntries(entryPaths) {
            for (const entryPath of entryPaths) {
                const copy = allocateScratchFile();
                await callApp({
                    name: 'extractZip',
                    path,
                    entries: [{ entryPath, outputPath: copy.path }],
                });
                const bytes = await loadBytes(copy.uri).finally(() => removeScratchFile(copy));
                yield { path: entryPath, bytes, isLast: true };
            }
        },
        async exportEntries(exports, onProgress) {
            for (const entry of exports) {
                await callApp({ name: 'extractZip', path, entries: [entry] });
                onProgress?.(1);
            }
        },
    };
}
