import { AppError } from '@/domain/errors';
import type { ArchiveFormat } from '@/domain/formats';
import { concatenateBytes, type Bytes } from '../files/loadBytes';
import { writeFile } from '../files/writeFile';
import type { SourceArchive, SourceArchiveEntry } from '../sourceBook';
import { assertEntryFitsMemory, assertWithinArchiveLimits } from './archiveLimits';

export type Container = ArchiveFormat | 'chm';

export interface EntryExport {
    readonly entryPath: string;
    readonly outputPath: string;
}

/** Called with the fraction of one entry that has been written since the last call. */
export type ExportListener = (entryFraction: number) => void;

export interface Archive extends SourceArchive {
    readonly container: Container;
    /** Writes entries of any size to the app's files. */
    exportEntries(exports: readonly EntryExport[], onProgress?: ExportListener): Promise<void>;
    close(): Promise<void>;
}

export interface EntryChunk {
    readonly path: string;
    readonly bytes: Bytes;
    readonly isLast: boolean;
}

/** What differs between jszip, the native ZIP library and 7-Zip. */
export interface ArchiveReader {
    /** Each has a distinct path. */
    readonly entries: readonly SourceArchiveEntry[];
    /** Yields at least one chunk for each of `paths`, one entry after another. */
    streamEntries(paths: readonly string[]): AsyncIterable<EntryChunk>;
    /** Where the reader can write files without passing their bytes through the page. */
    exportEntries?: Archive['exportEntries'];
    close?(): Promise<void>;
}

export function normalizeEntryPath(path: string): string {
    return path.replaceAll('\\', '/').replace(/^(\.?\/)+/, '');
}

export function createArchive(
    reader: ArchiveReader,
    container: Container,
    fileSize: number,
): Archive {
    assertWithinArchiveLimits(reader.entries, fileSize);
    const sizes = new Map(reader.entries.map(({ path, size }) => [path, size]));

    function getEntrySize(path: string): number {
        const size = sizes.get(path);
        if (size === undefined)
            throw new AppError('fileDamaged', `the archive has no entry "${path}"`);
        return size;
    }

    async function* readEntries(
        paths: readonly string[],
    ): AsyncGenerator<{ path: string; bytes: Bytes }> {
        if (paths.length === 0) return;
        for (const path of paths) assertEntryFitsMemory(path, getEntrySize(path));
        const chunks: Bytes[] = [];
        for await (const { path, bytes, isLast } of reader.streamEntries([...new Set(paths)])) {
            chunks.push(bytes);
            if (isLast) yield { path, bytes: concatenateBytes(chunks.splice(0)) };
        }
    }

    async function exportEntries(
        exports: readonly EntryExport[],
        onProgress?: ExportListener,
    ): Promise<void> {
        if (exports.length === 0) return;
        const paths = [...new Set(exports.map((entry) => entry.entryPath))];
        paths.forEach(getEntrySize);
        if (reader.exportEntries) return reader.exportEntries(exports, onProgress);

        let append = false;
        for await (const { path, bytes, isLast } of reader.streamEntries(paths)) {
            for (const { entryPath, outputPath } of exports)
                if (entryPath === path) await writeFile(outputPath, bytes, append);
            append = !isLast;
            onProgress?.(bytes.length > 0 ? bytes.length / getEntrySize(path) : 1);
        }
    }

    return {
        container,
        entries: reader.entries,
        readEntries,
        async readEntry(path) {
            // Reads to the end, since a checksum error follows the last chunk.
            const results: Bytes[] = [];
            for await (const { bytes } of readEntries([path])) results.push(bytes);
            return concatenateBytes(results);
        },
        exportEntries,
        close: async () => reader.close?.(),
    };
}
