import { LARGE_FILE_SIZE } from '@webview/protocol/converterLimits';
import type { Core } from '@/core/core';
import { findBookWithoutCover, setCoverPath } from '@/database/importRepository';
import { findFormatByFileName } from '@/domain/formats';
import { getBookFilePath, getCoverPath } from '@/domain/storagePaths';
import type { Converter } from '@/features/conversion/converter';
import { pdfPasswords } from '@/features/reader/pdfView/pdfPasswords';
import { createKeyedQueue } from '@/utils/keyedQueue';
import type { StagedFile } from './stageFile';
import { removeUnreferencedContent } from './storeBook';

/** Long enough for a book that is opened at once to show its first page. */
export const COVER_DELAY_MS = 100;

/** A thumbnail is half the time of listing an EPUB, and a small EPUB is quick to open again. */
export function isCoverDeferred({ fileName, fileSize, sourceUrl }: StagedFile): boolean {
    const isSmallEpub = findFormatByFileName(fileName) === 'epub' && fileSize <= LARGE_FILE_SIZE;
    return isSmallEpub && sourceUrl === null;
}

/** Returns a function that gives the book of `contentId` its cover, if it has none yet. */
export function createCoverWriter(
    core: Core,
    converter: Converter,
): (contentId: string) => Promise<void> {
    const runExclusively = createKeyedQueue();

    async function writeCover(contentId: string): Promise<void> {
        const book = await findBookWithoutCover(core.libraryDatabase, contentId);
        if (!book) return;
        const path = getBookFilePath(contentId, book.format);
        const coverPath = getCoverPath(contentId);
        try {
            const inspection = await converter.inspectFile({
                path,
                fileName: book.fileName,
                password: pdfPasswords.get(contentId),
                coverPath,
            });
            if (inspection.kind === 'book' && inspection.hasCover)
                await setCoverPath(core.libraryDatabase, contentId, coverPath);
        } finally {
            await removeUnreferencedContent(core, contentId, book.format);
        }
    }

    return (contentId) => runExclusively(contentId, () => writeCover(contentId));
}
