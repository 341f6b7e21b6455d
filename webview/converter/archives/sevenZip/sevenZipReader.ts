import { AppError } from '@/domain/errors';
import type { StoredFile } from '../../files/storedFile';
import { fromByteString, toByteString } from '../../text/byteString';
import { normalizeEntryPath, type ArchiveReader } from '../archive';
import {
    assertWithinLimit,
    createProtectedArchiveError,
    MAX_DICTIONARY_SIZE,
} from '../archiveLimits';
import { chooseNameDecoder } from '../entryNames';
import { ARCHIVE_PATH, LIST_FILE_PATH } from './messages';
import { parseListing, type ListedItem } from './parseListing';
import { createSevenZipProcess, type SevenZipProcess } from './sevenZipProcess';
import { splitOutput } from './splitOutput';

/** Holds the most entries allowed, each with a long name. */
const MAX_LISTING_SIZE = 48 * 1024 ** 2;
// -so writes to standard output, so no entry name becomes a path. -spd turns off wildcards.
const EXTRACT_ARGUMENTS = [
    'x',
    '-so',
    '-spd',
    '-ssc',
    '-scsWIN',
    '-bsp0',
    '-bso0',
    `-i@${LIST_FILE_PATH}`,
    ARCHIVE_PATH,
];

async function listItems(process: SevenZipProcess): Promise<ListedItem[]> {
    let output = '';
    try {
        for await (const bytes of process.runCommand(['l', '-slt', ARCHIVE_PATH])) {
            output += toByteString(bytes);
            assertWithinLimit('listingSize', output.length, MAX_LISTING_SIZE);
        }
    } catch (error) {
        if (output.includes('\nEnter password')) throw createProtectedArchiveError();
        if (/\n(Missing volume|Multivolume = \+)/.test(output))
            throw new AppError('formatUnsupported', 'the archive is one of several volumes');
        throw error;
    }

    const items = parseListing(output).filter((item) => !item.isDirectory);
    for (const item of items) {
        if (item.isEncrypted) throw createProtectedArchiveError();
        assertWithinLimit('dictionarySize', item.dictionarySize, MAX_DICTIONARY_SIZE);
    }
    return items;
}

/** Reads RAR, 7z and CHM, and each ZIP that the other readers cannot. */
export async function openSevenZipReader(file: StoredFile): Promise<ArchiveReader> {
    const process = createSevenZipProcess(file);
    const listedItems = await listItems(process).catch(async (error: unknown) => {
        await process.close();
        throw error;
    });
    const decodeName = await chooseNameDecoder(
        fromByteString(listedItems.map((item) => item.rawPath).join(' ')),
    );
    const items = listedItems.map((item) => ({
        ...item,
        path: normalizeEntryPath(decodeName(fromByteString(item.rawPath))),
    }));
    // Of several items with one path, the last is the entry.
    const itemsByPath = new Map(items.map((item) => [item.path, item]));

    return {
        entries: Array.from(itemsByPath.values(), ({ path, size }) => ({ path, size })),
        async *streamEntries(paths) {
            const rawPaths = new Set(paths.map((path) => itemsByPath.get(path)?.rawPath));
            const listFile = fromByteString(
                Array.from(rawPaths, (rawPath) => `"${rawPath}"\n`).join(''),
            );
            const output = process.runCommand(EXTRACT_ARGUMENTS, listFile);
            const selectedItems = items.filter((item) => rawPaths.has(item.rawPath));
            for await (const { entry, bytes, isLast } of splitOutput(output, selectedItems))
                if (itemsByPath.get(entry.path) === entry)
                    yield { path: entry.path, bytes, isLast };
        },
        close: process.close,
    };
}
