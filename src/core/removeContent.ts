import { deleteContent } from '@/database/contentRepository';
import type { BookFormat } from '@/domain/formats';
import {
    getBookFilePath,
    getCoverPath,
    getPageCacheDirectory,
    getResourceDirectory,
} from '@/domain/storagePaths';
import type { Core } from './core';

/** Removes what the converter made from one file, including its search index entries. */
export async function removeConvertedOutput(
    { contentDatabase, files }: Core,
    contentId: string,
): Promise<void> {
    await deleteContent(contentDatabase, contentId);
    await files.remove(getResourceDirectory(contentId));
    await files.remove(getPageCacheDirectory(contentId));
}

/**
 * Removes a book file with its cover and converted output. Call it after the commit that stops
 * referring to `contentId`: if the app is killed in between, the sweep at launch finishes the work.
 */
export async function removeContent(
    core: Core,
    contentId: string,
    format: BookFormat,
): Promise<void> {
    await core.files.remove(getBookFilePath(contentId, format));
    await core.files.remove(getCoverPath(contentId));
    await removeConvertedOutput(core, contentId);
}
