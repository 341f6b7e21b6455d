import type { Core } from '@/core/core';
import { findConversionJob, insertConversionJobs } from '@/database/conversionJobRepository';
import { isContentCurrent } from '@/database/importRepository';
import { CONVERTER_VERSION } from '@/features/conversion/converterVersion';
import { AppError } from '@/domain/errors';
import type { ConversionQueue } from './conversionQueue';
import { verifyBookFile } from './missingFiles';
import { getLiveBook } from './storeBook';

/** Resolves when the book's converted output is complete and current. */
export async function prepareBook(
    core: Core,
    conversionQueue: ConversionQueue,
    bookId: string,
): Promise<void> {
    const { libraryDatabase, contentDatabase } = core;
    // Repeats because the book can be deleted or given a new file while its job waits.
    for (let runCount = 0; ; runCount += 1) {
        const book = await getLiveBook(libraryDatabase, bookId);
        const { contentId } = book;
        if (contentId === null || !(await verifyBookFile(core, book))) {
            throw new AppError('fileMissing', `book ${bookId} has no file`);
        }
        if (book.status !== 'ready') {
            throw new AppError(book.errorCode ?? 'unknown', `book ${bookId} is ${book.status}`);
        }
        if (!(await findConversionJob(libraryDatabase, contentId))) {
            if (await isContentCurrent(contentDatabase, contentId, CONVERTER_VERSION)) return;
            if (runCount > 0) {
                throw new AppError('conversionFailed', `contentId ${contentId} has no output`);
            }
            await insertConversionJobs(libraryDatabase, [contentId], { shouldReanchor: true });
        }
        await conversionQueue.runJobFirst(contentId);
    }
}
