import type { InputFile, JobOfKind } from '@webview/protocol/converterCommands';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { findFormatByFileName, isArchiveFormat, MAX_FILE_SIZE } from '@/domain/formats';
import { sendEvent } from '../appClient';
import type { Archive, EntryExport } from '../archives/archive';
import { openArchive } from '../archives/openArchive';
import { classifyArchive, isSystemFile } from '../detection/classifyArchive';
import { allocateScratchFile, removeScratchFile } from '../files/scratchFiles';
import { openStoredFile } from '../files/storedFile';
import { getFileName } from '../paths';
import type { SourceArchiveEntry } from '../sourceBook';

interface ListedEntry extends SourceArchiveEntry {
    readonly supported: boolean;
}

/** An inner archive that fails in one of these ways is listed as unsupported. */
const ENTRY_ERROR_CODES: readonly ErrorCode[] = [
    'fileDamaged',
    'archiveProtected',
    'archiveLimitExceeded',
];

function isInnerArchive({ path, size }: SourceArchiveEntry): boolean {
    const format = findFormatByFileName(path);
    return (
        format !== null && isArchiveFormat(format) && size <= MAX_FILE_SIZE && !isSystemFile(path)
    );
}

function describeEntry({ path, size }: SourceArchiveEntry, prefix = ''): ListedEntry {
    const format = findFormatByFileName(path);
    const supported = format !== null && !isArchiveFormat(format) && size <= MAX_FILE_SIZE;
    return { path: prefix + path, size, supported };
}

function listUserFiles(archive: Archive): SourceArchiveEntry[] {
    return archive.entries.filter((entry) => !isSystemFile(entry.path));
}

/** Copies `entries` out in one pass, and gives `task` a function that opens each in turn. */
async function visitInnerArchives(
    archive: Archive,
    entries: readonly SourceArchiveEntry[],
    task: (entry: SourceArchiveEntry, openInner: () => Promise<Archive>) => Promise<void>,
): Promise<void> {
    const copies = entries.map((entry) => ({ entry, location: allocateScratchFile() }));
    try {
        await archive.exportEntries(
            copies.map(({ entry, location }) => ({
                entryPath: entry.path,
                outputPath: location.path,
            })),
        );
        for (const { entry, location } of copies) {
            const input = { ...location, name: getFileName(entry.path), size: entry.size };
            let inner: Archive | undefined;
            await task(
                entry,
                async () => (inner = await openArchive(await openStoredFile(input))),
            ).finally(() => inner?.close());
        }
    } finally {
        for (const { location } of copies) await removeScratchFile(location);
    }
}

/** Lists two levels. An inner archive that is itself a book, such as a comic, is one entry. */
export async function listArchiveEntries(archive: Archive): Promise<ListedEntry[]> {
    const innerListings = new Map<string, ListedEntry[]>();
    await visitInnerArchives(
        archive,
        archive.entries.filter(isInnerArchive),
        async (entry, openInner) => {
            try {
                const inner = await openInner();
                const listing = classifyArchive(inner, entry.path)
                    ? [{ ...entry, supported: true }]
                    : listUserFiles(inner).map((innerEntry) =>
                          describeEntry(innerEntry, `${entry.path}/`),
                      );
                if (listing.length > 0) innerListings.set(entry.path, listing);
            } catch (error) {
                if (!ENTRY_ERROR_CODES.includes(getErrorCode(error, 'fileDamaged'))) throw error;
            }
        },
    );
    return listUserFiles(archive).flatMap(
        (entry) => innerListings.get(entry.path) ?? describeEntry(entry),
    );
}

export async function extractEntries(
    input: InputFile,
    { entries }: JobOfKind<'extract'>,
): Promise<void> {
    const archive = await openArchive(await openStoredFile(input));
    let extractedCount = 0;
    const reportProgress = (entryFraction: number): void => {
        extractedCount += entryFraction;
        sendEvent({ type: 'progress', fraction: Math.min(1, extractedCount / entries.length) });
    };

    try {
        const outerPaths = new Set(archive.entries.map((entry) => entry.path));
        const innerArchives = archive.entries.filter(isInnerArchive);
        const outerExports: EntryExport[] = [];
        const innerExports = new Map<SourceArchiveEntry, EntryExport[]>();
        for (const { entryPath, outputPath } of entries) {
            const parent = innerArchives.find(({ path }) => entryPath.startsWith(`${path}/`));
            if (outerPaths.has(entryPath)) outerExports.push({ entryPath, outputPath });
            else if (parent)
                innerExports.set(parent, [
                    ...(innerExports.get(parent) ?? []),
                    { entryPath: entryPath.slice(parent.path.length + 1), outputPath },
                ]);
            else throw new AppError('fileDamaged', `the archive has no entry "${entryPath}"`);
        }

        await archive.exportEntries(outerExports, reportProgress);
        await visitInnerArchives(archive, [...innerExports.keys()], async (entry, openInner) =>
            (await openInner()).exportEntries(innerExports.get(entry) ?? [], reportProgress),
        );
    } finally {
        await archive.close();
    }
}
