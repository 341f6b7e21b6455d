import { updateBookDetails, updateBookDeviceState } from '@/database/bookRepository';
import type { SqlExecutor } from '@/database/database';
import { findPosition, savePosition } from '@/database/positionRepository';
import type { Book } from '@/domain/book';
import { AppError } from '@/domain/errors';
import { FINISHED_PROGRESS_PCT } from '@/domain/progress';
import type { ChapterText } from '@/domain/reanchor';
import {
    findFirstNewChapter,
    hasReadUpToChapter,
    isSameText,
    sumTextLengths,
} from '@/domain/reanchorUpdate';
import { getFileDetails } from './bookFields';
import type { ImportContext } from './importContext';
import type { ImportOutcome } from './importer';
import type { BookInspection } from './inspectFile';
import { prepareBook } from './prepareBook';
import { describeLocator, readBookText, reanchorMarks } from './reanchorMarks';
import { convertStagedFile, removeUnusedOutput } from './stagedConversion';
import type { StagedFile } from './stageFile';
import { replaceBookFile } from './storeBook';

type UpdateOutcome = Extract<ImportOutcome, { bookId: string }>;
type FileDetails = ReturnType<typeof getFileDetails>;

const QUOTE_LENGTH = 64;

interface Version {
    readonly details: FileDetails;
    readonly chapters: readonly ChapterText[];
    /** Null if the book has no readable file on this device. */
    readonly previousChapters: readonly ChapterText[] | null;
}

async function readPreviousText({ core, conversionQueue }: ImportContext, book: Book) {
    const isPrepared = await prepareBook(core, conversionQueue, book.id).then(
        () => true,
        () => false,
    );
    return isPrepared && book.contentId ? readBookText(core, book.contentId) : null;
}

/** Returns what the book's present file declares, or null if it cannot be read. */
async function readDeclaredDetails(
    { converter }: ImportContext,
    book: Book,
): Promise<FileDetails | null> {
    if (book.filePath === null) return null;
    const inspection = await converter
        .inspectFile({ path: book.filePath, fileName: book.fileName })
        .catch(() => null);
    return inspection?.kind === 'book' ? getFileDetails(book, inspection) : null;
}

function isShorter(book: Book, { details, chapters, previousChapters }: Version): boolean {
    if (previousChapters) return sumTextLengths(chapters) < sumTextLengths(previousChapters);
    return (details.work?.wordCount ?? Infinity) < (book.work?.wordCount ?? 0);
}

function countNewChapters(book: Book, { details, chapters, previousChapters }: Version): number {
    const previousCount = book.work?.chapterCount;
    const count = details.work?.chapterCount;
    if (previousCount && count) return Math.max(0, count - previousCount);
    return previousChapters ? Math.max(0, chapters.length - previousChapters.length) : 0;
}

async function resumeAtNewChapter(
    transaction: SqlExecutor,
    bookId: string,
    { chapters, previousChapters }: Version,
    newChapterCount: number,
    now: number,
): Promise<void> {
    // Without the previous text, the new chapters are taken to be those before the afterword.
    const chapterIndex =
        (previousChapters && findFirstNewChapter(previousChapters, chapters)) ??
        Math.max(0, chapters.length - 1 - newChapterCount);
    const position = await findPosition(transaction, bookId);
    if (position && !hasReadUpToChapter(chapters, position.locator, chapterIndex)) return;
    const characters = [...(chapters[chapterIndex]?.text.slice(0, 2 * QUOTE_LENGTH) ?? '')];
    await savePosition(transaction, {
        bookId,
        ...describeLocator(chapters, { chapterIndex, offset: 0 }),
        quote: { prefix: '', exact: characters.slice(0, QUOTE_LENGTH).join(''), suffix: '' },
        modifiedAt: now,
    });
}

/**
 * Replaces the file of `book` with another version of the same work, keeping all that the user made.
 * Returns null, having changed nothing, if the text is the same.
 */
export async function updateWork(
    context: ImportContext,
    book: Book,
    file: StagedFile,
    inspection: BookInspection,
): Promise<UpdateOutcome | null> {
    const { core } = context;
    const { contentId } = file;
    const { format } = inspection;
    try {
        const previousChapters = await readPreviousText(context, book);
        const { searchable } = await convertStagedFile(context, file, format);
        const chapters = await readBookText(core, contentId);
        if (previousChapters && isSameText(previousChapters, chapters)) return null;

        const details = getFileDetails(file, inspection);
        const version = { details, chapters, previousChapters };
        if (isShorter(book, version)) {
            const answer = await context.askUser({ kind: 'shorterVersion', title: book.title });
            if (!answer.isAccepted) throw new AppError('cancelled', `book ${book.id} is kept`);
        }
        const hasSameNames = details.title === book.title && details.author === book.author;
        // A title or author that differs from the declared one is the user's edit.
        const declared = hasSameNames ? details : await readDeclaredDetails(context, book);
        const newChapterCount = countNewChapters(book, version);

        await replaceBookFile(core, book.id, file, inspection, async (transaction, previous) => {
            const now = core.clock.now();
            const changes = {
                ...details,
                title: previous.title === declared?.title ? details.title : previous.title,
                author: previous.author === declared?.author ? details.author : previous.author,
                sourceUrl: file.sourceUrl ?? previous.sourceUrl,
                finishedAt: newChapterCount > 0 ? null : previous.finishedAt,
            };
            await updateBookDetails(transaction, book.id, changes, now);
            await updateBookDeviceState(transaction, book.id, {
                searchable,
                newChapterCount: previous.newChapterCount + newChapterCount,
            });
            await reanchorMarks(transaction, { id: book.id, format }, chapters, {
                isNewVersion: true,
            });
            const wasFullyRead =
                previous.finishedAt !== null || previous.progressPct >= FINISHED_PROGRESS_PCT;
            if (wasFullyRead && newChapterCount > 0) {
                await resumeAtNewChapter(transaction, book.id, version, newChapterCount, now);
            }
        });
        return previousChapters === null
            ? { kind: 'attached', bookId: book.id }
            : { kind: 'updated', bookId: book.id, newChapterCount };
    } finally {
        await removeUnusedOutput(core, contentId).catch(console.warn);
    }
}
