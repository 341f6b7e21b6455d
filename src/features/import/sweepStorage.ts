import type { Core } from '@/core/core';
import { deleteContent } from '@/database/contentRepository';
import {
    deleteOrphanConversionJobs,
    insertConversionJobs,
} from '@/database/conversionJobRepository';
import {
    listContentIds,
    listCurrentContentIds,
    listStoredFiles,
    type StoredFile,
} from '@/database/importRepository';
import { CONVERTER_VERSION } from '@/features/conversion/converterVersion';
import { getBookFilePath, getTemporaryPath, STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import { verifyBookFile } from './missingFiles';

const { books, covers, resources, pageCache } = STORAGE_DIRECTORIES;

/** What an earlier run left, and what this run owns. */
export interface SweepScope {
    /** The children of the temporary directory at launch. */
    readonly temporaryNames: readonly string[];
    /** Every `contentId` that this run has created so far. The sweep never touches them. */
    readonly newContentIds: ReadonlySet<string>;
}

async function listPaths({ files }: Core, directory: string): Promise<string[]> {
    return (await files.listDirectory(directory)).map((name) => `${directory}/${name}`);
}

function parseContentId(path: string): string {
    return path.slice(path.indexOf('/') + 1).split('.')[0] ?? '';
}

async function queueRebuilds(core: Core, storedFiles: readonly StoredFile[]): Promise<void> {
    const currentIds = new Set(
        await listCurrentContentIds(core.contentDatabase, CONVERTER_VERSION),
    );
    const outdatedIds = storedFiles
        .filter((file) => file.status === 'ready' && !file.hasConversionJob)
        .map((file) => file.contentId)
        .filter((contentId) => !currentIds.has(contentId));
    await insertConversionJobs(core.libraryDatabase, outdatedIds, { shouldReanchor: true });
}

/**
 * Removes files and output that no book refers to, marks books without a file as missing, and
 * queues output that is absent or outdated. Imports can run meanwhile.
 */
export async function sweepStorage(
    core: Core,
    { temporaryNames, newContentIds }: SweepScope,
): Promise<void> {
    const { files, libraryDatabase, contentDatabase } = core;
    for (const name of temporaryNames) await files.remove(getTemporaryPath(name));

    const directories = [books, covers, resources, pageCache];
    const paths = (await Promise.all(directories.map((name) => listPaths(core, name)))).flat();
    const storedFiles = await listStoredFiles(libraryDatabase);
    const referencedIds = new Set(storedFiles.map((file) => file.contentId));
    const isOrphan = (contentId: string): boolean =>
        !referencedIds.has(contentId) && !newContentIds.has(contentId);

    // Files go first: on a full disk, the database writes below need the space.
    for (const path of paths) {
        if (isOrphan(parseContentId(path))) await files.remove(path);
    }
    for (const contentId of await listContentIds(contentDatabase)) {
        if (isOrphan(contentId)) await deleteContent(contentDatabase, contentId);
    }
    const existingPaths = new Set(paths);
    for (const file of storedFiles) {
        const isListed = existingPaths.has(getBookFilePath(file.contentId, file.format));
        if (!isListed) await verifyBookFile(core, file);
    }
    await deleteOrphanConversionJobs(libraryDatabase);
    await queueRebuilds(core, await listStoredFiles(libraryDatabase));
}
