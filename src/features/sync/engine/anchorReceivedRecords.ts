import type { Core } from '@/core/core';
import { updateBookmark } from '@/database/bookmarkRepository';
import { findContent } from '@/database/contentRepository';
import type { SqlExecutor } from '@/database/database';
import { updateHighlight } from '@/database/highlightRepository';
import { savePosition } from '@/database/positionRepository';
import { parseJsonColumn } from '@/database/sql';
import { findLinkedBooks } from '@/database/sync/bookKeyRepository';
import {
    findBookRecords,
    listUnanchoredBooks,
    listUnanchoredRecords,
    updateRecordFlags,
} from '@/database/sync/recordRepository';
import { parseLocator, type TextQuote } from '@/domain/locator';
import {
    createTextAnchorer,
    type ChapterText,
    type StoredAnchor,
    type TextAnchorer,
} from '@/domain/reanchor';
import type { LibraryRecord } from '@/domain/sync/libraryRecord';
import type { RecordData } from '@/domain/sync/recordData';
import { describeLocator, readBookText } from '@/features/import/reanchorMarks';
import { runMergeTransaction } from './mergeTransaction';
import { resolveBookPositions } from './projectItems';

function toStoredAnchor(data: RecordData<'bookmark' | 'position'>): StoredAnchor {
    return {
        locator: parseLocator(data.locator),
        quote: parseJsonColumn<TextQuote>(data.quote),
        chapterLabel: data.chapterLabel,
    };
}

async function anchorMark(
    transaction: SqlExecutor,
    anchorer: TextAnchorer,
    { kind, itemKey, modifiedAt, data }: LibraryRecord,
): Promise<void> {
    if (data && kind === 'highlight') {
        const { startLocator, prefix, text, suffix, chapterLabel } =
            data as RecordData<'highlight'>;
        const quote = { prefix, exact: text, suffix };
        const range = anchorer.findRange({
            locator: parseLocator(startLocator),
            quote,
            chapterLabel,
        });
        if (!range) return;
        await updateHighlight(transaction, itemKey, { range, isDetached: false }, modifiedAt);
    } else if (data && kind === 'bookmark') {
        const locator = anchorer.findPassage(toStoredAnchor(data as RecordData<'bookmark'>));
        if (!locator) return;
        await updateBookmark(transaction, itemKey, { locator, isDetached: false }, modifiedAt);
    }
}

async function anchorBook(
    transaction: SqlExecutor,
    { bookKey, contentId }: { bookKey: string; contentId: string },
    chapters: readonly ChapterText[],
): Promise<void> {
    const book = (await findLinkedBooks(transaction, 'bookKey', [bookKey])).get(bookKey);
    if (book?.contentId !== contentId) return;
    const anchorer = createTextAnchorer(chapters);
    const stored = await listUnanchoredRecords(transaction, bookKey);
    for (const { record } of stored) await anchorMark(transaction, anchorer, record);

    const bookRecords = [...(await findBookRecords(transaction, [bookKey])).values()];
    const position = (await resolveBookPositions(transaction, bookRecords)).get(bookKey);
    if (position?.data && position.data.fileHash !== book.fileHash) {
        const anchor = toStoredAnchor(position.data);
        const locator = anchorer.findPassage(anchor);
        if (locator) {
            await savePosition(transaction, {
                bookId: book.bookId,
                ...describeLocator(chapters, locator),
                quote: anchor.quote,
                modifiedAt: position.modifiedAt,
            });
        }
    }
    const ids = stored.map(({ id }) => id);
    await updateRecordFlags(transaction, ids, { needsAnchor: false });
}

/**
 * Finds the words of each position and mark that another device made in its own download of a work.
 * The result stays on this device. A book whose conversion has not ended waits for the next call.
 */
export async function anchorReceivedRecords(core: Core): Promise<void> {
    for (const book of await listUnanchoredBooks(core.libraryDatabase)) {
        const content = await findContent(core.contentDatabase, book.contentId);
        if (!content?.isComplete) continue;
        const chapters = await readBookText(core, book.contentId);
        await runMergeTransaction(core, (transaction) => anchorBook(transaction, book, chapters));
    }
}
