import type { ConversionResult } from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import { removeContent } from '@/core/removeContent';
import {
    findBook,
    insertBook,
    updateBookDetails,
    updateBookDeviceState,
} from '@/database/bookRepository';
import { deleteConversionJob, insertConversionJobs } from '@/database/conversionJobRepository';
import type { SqlExecutor } from '@/database/database';
import { isContentReferenced } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { AppError, type ErrorCode } from '@/domain/errors';
import { deriveTitleFromFileName, type BookFormat } from '@/domain/formats';
import { getBookFilePath } from '@/domain/storagePaths';
import { getFileDetails, getReadyState } from './bookFields';
import type { BookInspection } from './inspectFile';
import type { StagedFile } from './stageFile';

/** Never rejects: the sweep at the next launch removes whatever remains. */
export async function removeUnreferencedContent(
    core: Core,
    contentId: string,
    format: BookFormat,
): Promise<void> {
    try {
        if (await isContentReferenced(core.libraryDatabase, contentId)) return;
        await removeContent(core, contentId, format);
    } catch (error) {
        console.warn(`removal of contentId ${contentId} failed`, error);
    }
}

/** Throws `cancelled` if the user has deleted the book. */
export async function getLiveBook(executor: SqlExecutor, bookId: string): Promise<Book> {
    const book = await findBook(executor, bookId);
    if (!book) throw new AppError('cancelled', `book ${bookId} is deleted`);
    return book;
}

/** Moves the file into the library before `commit` refers to it, so no row ever lacks its file. */
async function commitFile<Result>(
    core: Core,
    { contentId, path }: StagedFile,
    format: BookFormat,
    commit: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
    try {
        await core.files.moveFile(path, getBookFilePath(contentId, format));
        return await core.libraryDatabase.runTransaction(commit);
    } catch (error) {
        await removeUnreferencedContent(core, contentId, format);
        throw error;
    }
}

interface AddBookOptions {
    readonly isCopy?: boolean;
    readonly errorCode?: ErrorCode;
    /** The result of converting the staged file. Without it, a conversion job is added. */
    readonly conversion?: ConversionResult;
}

/** Returns the id of the new book, which is `failed` if `errorCode` is given. */
export async function addBook(
    core: Core,
    file: StagedFile,
    inspection: BookInspection,
    { isCopy = false, errorCode, conversion }: AddBookOptions = {},
): Promise<string> {
    const bookId = core.createId();
    const now = core.clock.now();
    await commitFile(core, file, inspection.format, async (transaction) => {
        await insertBook(transaction, {
            ...getFileDetails(file, inspection),
            ...getReadyState(file.contentId, inspection),
            ...conversion,
            ...(errorCode && { status: 'failed', errorCode }),
            id: bookId,
            sourceUrl: file.sourceUrl,
            sourceArchivePath: file.sourceArchivePath,
            isCopy,
            favorite: false,
            addedAt: now,
            finishedAt: null,
            deletedAt: null,
            lastOpenedAt: null,
            newChapterCount: 0,
            modifiedAt: now,
        });
        if (errorCode || conversion) return;
        await insertConversionJobs(transaction, [file.contentId], { shouldReanchor: false });
    });
    return bookId;
}

/**
 * Gives an existing book the file, in one transaction with `updateRows`, which receives the book as
 * it was. The previous file is removed only after the commit.
 */
export async function replaceBookFile(
    core: Core,
    bookId: string,
    file: StagedFile,
    inspection: BookInspection,
    updateRows: (transaction: SqlExecutor, previousBook: Book) => Promise<void>,
): Promise<void> {
    const previousBook = await commitFile(core, file, inspection.format, async (transaction) => {
        const book = await getLiveBook(transaction, bookId);
        if (book.contentId) await deleteConversionJob(transaction, book.contentId);
        await updateBookDeviceState(transaction, bookId, getReadyState(file.contentId, inspection));
        await updateRows(transaction, book);
        return book;
    });
    if (previousBook.contentId) {
        await removeUnreferencedContent(core, previousBook.contentId, previousBook.format);
    }
}

/** Makes a missing or failed book ready with a file of the same hash. */
export function attachFile(
    core: Core,
    bookId: string,
    file: StagedFile,
    inspection: BookInspection,
): Promise<void> {
    return replaceBookFile(core, bookId, file, inspection, async (transaction, book) => {
        // A book that failed its inspection has no metadata yet.
        if (book.status !== 'missing' || book.format !== inspection.format) {
            const details = getFileDetails(file, inspection);
            const isRenamed = book.title !== deriveTitleFromFileName(book.fileName);
            const title = isRenamed ? book.title : details.title;
            const author = book.author ?? details.author;
            const changes = { ...details, title, author };
            await updateBookDetails(transaction, bookId, changes, core.clock.now());
        }
        await insertConversionJobs(transaction, [file.contentId], { shouldReanchor: true });
    });
}
