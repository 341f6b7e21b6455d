import type { Core } from '@/core/core';
import { findBook, updateBookDetails } from '@/database/bookRepository';
import { findContent } from '@/database/contentRepository';
import { findPosition, savePosition } from '@/database/positionRepository';
import { readQuote } from '@/database/textChunkRepository';
import type { Book } from '@/domain/book';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { BookContent } from '@/domain/content';
import type { Locator, TextQuote } from '@/domain/locator';
import { FINISHED_PROGRESS_PCT } from '@/domain/progress';
import { calculateBookProgressPct } from './bookProgress';

const POINT_QUOTE_LENGTH = 96;

export interface PositionUpdate {
    readonly book: Pick<Book, 'id' | 'format'>;
    readonly content: BookContent;
    readonly locator: Locator;
    /** True on the last page, which counts as 100%. */
    readonly isAtEnd?: boolean;
    /** True if the user got here by reading or listening. A jump never finishes a book. */
    readonly canFinish: boolean;
}

/** Returns the text that starts at `locator`, or null where the chapter has none. */
export async function readPointQuote(
    { contentDatabase }: Core,
    contentId: string,
    locator: Locator,
): Promise<TextQuote | null> {
    const endOffset = locator.offset + POINT_QUOTE_LENGTH;
    const { prefix, exact, suffix } = await readQuote(
        contentDatabase,
        contentId,
        locator,
        endOffset,
    );
    if (exact === '') return null;
    // The fixed length can end inside a surrogate pair.
    const carriedLength = /[\uD800-\uDBFF]$/.test(exact) ? 1 : 0;
    return {
        prefix,
        exact: exact + suffix.slice(0, carriedLength),
        suffix: suffix.slice(carriedLength),
    };
}

/** Stores the reading position, unless the book was deleted or its file replaced meanwhile. */
export async function saveReadingPosition(core: Core, update: PositionUpdate): Promise<void> {
    const { book, content, locator, isAtEnd, canFinish } = update;
    const modifiedAt = core.clock.now();
    const progressPct = calculateBookProgressPct(update, locator, isAtEnd);
    const quote = await readPointQuote(core, content.contentId, locator);
    await core.libraryDatabase.runTransaction(async (transaction) => {
        const storedBook = await findBook(transaction, book.id);
        if (storedBook?.contentId !== content.contentId) return;
        await savePosition(transaction, {
            bookId: book.id,
            locator,
            quote,
            progressPct,
            chapterLabel: findChapterLabel(content, locator),
            modifiedAt,
        });
        if (canFinish && progressPct >= FINISHED_PROGRESS_PCT && storedBook.finishedAt === null) {
            await updateBookDetails(transaction, book.id, { finishedAt: modifiedAt }, modifiedAt);
        }
    });
}

/** Replaces the estimated progress and chapter label of a position saved during conversion. */
export async function correctEstimatedPosition(
    core: Core,
    book: PositionUpdate['book'],
    contentId: string,
): Promise<void> {
    const content = await findContent(core.contentDatabase, contentId);
    if (!content?.isComplete) return;
    await core.libraryDatabase.runTransaction(async (transaction) => {
        const position = await findPosition(transaction, book.id);
        if (!position || position.progressPct === 100) return;
        await savePosition(transaction, {
            ...position,
            progressPct: calculateBookProgressPct({ book, content }, position.locator),
            chapterLabel: findChapterLabel(content, position.locator),
        });
    });
}
