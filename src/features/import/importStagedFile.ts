import { updateBookDeviceState } from '@/database/bookRepository';
import { findUpdatableBook, listBooksByFileHash } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { findFormatByFileName, isArchiveFormat } from '@/domain/formats';
import type { FileInspection } from '@/features/conversion/converter';
import { isCoverDeferred } from './deferredCover';
import type { ImportContext } from './importContext';
import type { ImportOutcome } from './importer';
import { inspectFile, type BookInspection } from './inspectFile';
import { verifyBookFile } from './missingFiles';
import { convertStagedFile, removeUnusedOutput } from './stagedConversion';
import type { StagedFile } from './stageFile';
import { addBook, attachFile } from './storeBook';
import { updateWork } from './updateWork';

type BookOutcome = Exclude<ImportOutcome, { kind: 'archive' }>;
type ArchiveInspection = Extract<FileInspection, { kind: 'archive' }>;

/** A file that fails with one of these stays in the library, where it can be retried. */
const CORRUPTION_CODES: readonly ErrorCode[] = ['fileDamaged', 'conversionFailed'];

async function confirmCopy(context: ImportContext, file: StagedFile, book: Book): Promise<boolean> {
    if (file.sourceUrl !== null) return false;
    const answer = await context.askUser({ kind: 'duplicate', bookId: book.id, title: book.title });
    return answer.isAccepted;
}

/** Converts a download before it is listed, since damage in the text shows only then. */
async function addFirstCopy(
    context: ImportContext,
    file: StagedFile,
    inspection: BookInspection,
): Promise<BookOutcome> {
    const { core } = context;
    if (file.sourceUrl === null) {
        return { kind: 'imported', bookId: await addBook(core, file, inspection) };
    }
    try {
        const conversion = await convertStagedFile(context, file, inspection.format);
        return { kind: 'imported', bookId: await addBook(core, file, inspection, { conversion }) };
    } finally {
        await removeUnusedOutput(core, file.contentId).catch(console.warn);
    }
}

async function importUnknownBook(
    context: ImportContext,
    file: StagedFile,
    inspection: BookInspection,
): Promise<BookOutcome> {
    const { core, runExclusively } = context;
    const { workId } = inspection.metadata;
    if (!workId) return addFirstCopy(context, file, inspection);

    return runExclusively(`work:${workId}`, async () => {
        const book = await findUpdatableBook(core.libraryDatabase, workId);
        if (!book) return addFirstCopy(context, file, inspection);
        const outcome = await updateWork(context, book, file, inspection);
        if (outcome) return outcome;
        if (!(await confirmCopy(context, file, book)))
            return { kind: 'duplicate', bookId: book.id };
        const bookId = await addBook(core, file, inspection, { isCopy: true });
        return { kind: 'imported', bookId };
    });
}

async function keepCorruptFile(
    { core }: ImportContext,
    file: StagedFile,
    errorCode: ErrorCode,
): Promise<string | undefined> {
    const format = findFormatByFileName(file.fileName);
    const isBook = format !== null && !isArchiveFormat(format);
    if (!isBook || file.sourceUrl !== null || !CORRUPTION_CODES.includes(errorCode)) return;
    const inspection = { kind: 'book', format, metadata: {}, hasCover: false } as const;
    return addBook(core, file, inspection, { errorCode });
}

async function inspectNewFile(context: ImportContext, file: StagedFile): Promise<FileInspection> {
    const skipsCover = isCoverDeferred(file);
    const inspection = await inspectFile(context, file, { skipsCover });
    // A work can update a book in place, with no conversion job to write the cover after a kill.
    const isWork = inspection.kind === 'book' && inspection.metadata.workId !== undefined;
    return skipsCover && isWork ? inspectFile(context, file) : inspection;
}

async function importNewFile(
    context: ImportContext,
    file: StagedFile,
): Promise<BookOutcome | ArchiveInspection> {
    let inspection: FileInspection;
    try {
        inspection = await inspectNewFile(context, file);
    } catch (error) {
        const errorCode = getErrorCode(error);
        const failedBookId = await keepCorruptFile(context, file, errorCode);
        return { kind: 'failed', errorCode, failedBookId };
    }
    if (inspection.kind === 'archive') return inspection;

    // Sync or a restore can add the book, without its file, during the inspection.
    const [book] = await listBooksByFileHash(context.core.libraryDatabase, file.fileHash);
    if (book?.status !== 'missing') return importUnknownBook(context, file, inspection);
    await attachFile(context.core, book.id, file, inspection);
    return { kind: 'attached', bookId: book.id };
}

async function inspectBook(context: ImportContext, file: StagedFile): Promise<BookInspection> {
    const inspection = await inspectFile(context, file);
    if (inspection.kind === 'book') return inspection;
    throw new AppError('formatUnsupported', `file ${file.path} is an archive, not a book`);
}

/** Imports the file as the file of a book that is missing or failed. */
export async function restoreBook(
    context: ImportContext,
    book: Book,
    file: StagedFile,
): Promise<BookOutcome> {
    const { core } = context;
    const hasFailed = book.status === 'failed';
    try {
        await attachFile(core, book.id, file, await inspectBook(context, file));
        return { kind: hasFailed ? 'imported' : 'attached', bookId: book.id };
    } catch (error) {
        if (!hasFailed) throw error;
        const errorCode = getErrorCode(error);
        await updateBookDeviceState(core.libraryDatabase, book.id, { status: 'failed', errorCode });
        return { kind: 'failed', errorCode, failedBookId: book.id };
    }
}

/** Decides what the file is to the library, and stores it. An archive is returned unopened. */
export async function importStagedFile(
    context: ImportContext,
    file: StagedFile,
): Promise<BookOutcome | ArchiveInspection> {
    const { core } = context;
    const books = await listBooksByFileHash(core.libraryDatabase, file.fileHash);
    for (const book of books) {
        const hasFile = await verifyBookFile(core, book);
        if (!hasFile) return restoreBook(context, { ...book, status: 'missing' }, file);
        if (book.status === 'failed') return restoreBook(context, book, file);
    }

    const [original] = books;
    if (!original) {
        const outcome = await importNewFile(context, file);
        if (isCoverDeferred(file)) context.conversionQueue.scheduleCover(file.contentId);
        return outcome;
    }
    if (!(await confirmCopy(context, file, original))) {
        return { kind: 'duplicate', bookId: original.id };
    }
    const bookId = await addBook(core, file, await inspectBook(context, file), { isCopy: true });
    return { kind: 'imported', bookId };
}
