import type { Core } from '@/core/core';
import { removeConvertedOutput } from '@/core/removeContent';
import { updateBookDeviceState } from '@/database/bookRepository';
import {
    addConversionAttempts,
    deleteConversionJob,
    deleteOrphanConversionJobs,
    suspendConversionJob,
    type ConversionJob,
} from '@/database/conversionJobRepository';
import { isContentReferenced } from '@/database/importRepository';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { getBookFilePath } from '@/domain/storagePaths';
import type { ConversionRequest, Converter } from '@/features/conversion/converter';
import { pdfPasswords } from '@/features/reader/pdfView/pdfPasswords';
import { isPasswordError } from './inspectFile';
import { verifyBookFile } from './missingFiles';
import { readBookText, reanchorMarks } from './reanchorMarks';
import { removeUnreferencedContent } from './storeBook';

/** These say nothing against the file, so its book stays ready and its job stays queued. */
const TRANSIENT_CODES: readonly ErrorCode[] = [
    'cancelled',
    'storageFull',
    'passwordRequired',
    'passwordIncorrect',
    'fileMissing',
];

interface JobOptions extends Pick<ConversionRequest, 'signal' | 'onProgress' | 'afterChapters'> {
    writeCover(contentId: string): Promise<void>;
}

export function isTransientError(errorCode: ErrorCode): boolean {
    return TRANSIENT_CODES.includes(errorCode);
}

async function convertBook(
    core: Core,
    converter: Converter,
    job: ConversionJob,
    { writeCover, ...options }: JobOptions,
): Promise<void> {
    const { contentId, bookId, format, fileName } = job;
    if (!(await verifyBookFile(core, job))) {
        throw new AppError('fileMissing', `book ${bookId} has no file`);
    }
    const { searchable } = await converter.convertBook({
        ...options,
        path: getBookFilePath(contentId, format),
        password: pdfPasswords.get(contentId),
        fileName,
        format,
        contentId,
    });
    // Before the job is deleted, so that a kill cannot lose a deferred cover.
    if (format === 'epub') {
        await writeCover(contentId).catch((error: unknown) => {
            if (isTransientError(getErrorCode(error))) throw error;
        });
    }
    const text = job.shouldReanchor && searchable ? await readBookText(core, contentId) : null;
    await core.libraryDatabase.runTransaction(async (transaction) => {
        if (!(await isContentReferenced(transaction, contentId))) {
            throw new AppError('cancelled', `book ${bookId} no longer has contentId ${contentId}`);
        }
        if (text) await reanchorMarks(transaction, { id: bookId, format }, text);
        await updateBookDeviceState(transaction, bookId, { isIndexed: false, searchable });
        await deleteConversionJob(transaction, contentId);
    });
}

async function failBook(core: Core, job: ConversionJob, errorCode: ErrorCode): Promise<void> {
    await core.libraryDatabase.runTransaction(async (transaction) => {
        await deleteConversionJob(transaction, job.contentId);
        if (!(await isContentReferenced(transaction, job.contentId))) return;
        await updateBookDeviceState(transaction, job.bookId, { status: 'failed', errorCode });
    });
    await removeConvertedOutput(core, job.contentId);
}

/** Converts the book and records the result. Rejects with the conversion's error. */
export async function runConversionJob(
    core: Core,
    converter: Converter,
    job: ConversionJob,
    options: JobOptions,
): Promise<void> {
    const { contentId, bookId, format } = job;
    await core.libraryDatabase.runTransaction(async (transaction) => {
        await addConversionAttempts(transaction, contentId, 1);
        await updateBookDeviceState(transaction, bookId, { isIndexed: false, searchable: null });
    });
    try {
        await convertBook(core, converter, job, options);
    } catch (error) {
        await removeUnreferencedContent(core, contentId, format);
        const errorCode = options.signal?.aborted ? 'cancelled' : getErrorCode(error);
        if (isPasswordError(error)) {
            await suspendConversionJob(core.libraryDatabase, contentId);
        } else if (isTransientError(errorCode)) {
            await addConversionAttempts(core.libraryDatabase, contentId, -1);
            await deleteOrphanConversionJobs(core.libraryDatabase);
        } else {
            await failBook(core, job, errorCode);
        }
        throw error;
    }
}
