import type { Core } from '@/core/core';
import { deleteBookmark, insertBookmark } from '@/database/bookmarkRepository';
import { readChapterTexts } from '@/database/chapterTextRepository';
import {
    deleteHighlight,
    findHighlight,
    findHighlightByRange,
    insertHighlight,
    updateHighlight,
} from '@/database/highlightRepository';
import { readQuote } from '@/database/textChunkRepository';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { BookContent } from '@/domain/content';
import { AppError } from '@/domain/errors';
import {
    compareLocators,
    isLocatorInRange,
    type Locator,
    type LocatorRange,
    type TextQuote,
} from '@/domain/locator';
import {
    MAX_NOTE_LENGTH,
    type Bookmark,
    type Highlight,
    type HighlightColor,
} from '@/domain/marks';
import { readPointQuote } from '@/features/reader/savePosition';
import { isHighlight, type Mark } from './marks';

interface HighlightRequest {
    readonly bookId: string;
    readonly content: BookContent;
    readonly range: LocatorRange;
    /** Without it, an existing highlight keeps its colour and a new one is yellow. */
    readonly color?: HighlightColor;
}

function createMarkFields(core: Core, bookId: string, content: BookContent, locator: Locator) {
    const now = core.clock.now();
    return {
        id: core.createId(),
        bookId,
        chapterLabel: findChapterLabel(content, locator),
        isDetached: false,
        createdAt: now,
        modifiedAt: now,
    };
}

/** Returns the text of `range`, which may cross chapters, with its context. */
export async function readRangeQuote(
    { contentDatabase }: Core,
    { contentId, chapters }: BookContent,
    { start, end }: LocatorRange,
): Promise<TextQuote> {
    if (start.chapterIndex === end.chapterIndex)
        return readQuote(contentDatabase, contentId, start, end.offset);
    const [first, middleTexts, last] = await Promise.all([
        readQuote(contentDatabase, contentId, start, chapters[start.chapterIndex]?.textLength ?? 0),
        readChapterTexts(contentDatabase, contentId, start.chapterIndex + 1, end.chapterIndex),
        readQuote(contentDatabase, contentId, { ...end, offset: 0 }, end.offset),
    ]);
    return {
        prefix: first.prefix,
        exact: first.exact + middleTexts.join('') + last.exact,
        suffix: last.suffix,
    };
}

/** Creates a highlight, or recolours the one that covers exactly `range`. */
export async function highlightRange(
    core: Core,
    { bookId, content, range, color }: HighlightRequest,
): Promise<Highlight> {
    const quote = await readRangeQuote(core, content, range);
    const fields = createMarkFields(core, bookId, content, range.start);
    const updatedAt = fields.modifiedAt;
    return core.libraryDatabase.runTransaction(async (transaction) => {
        const existing = await findHighlightByRange(transaction, bookId, range);
        if (existing) {
            const changes = { color: color ?? existing.color, updatedAt };
            await updateHighlight(transaction, existing.id, changes, updatedAt);
            return { ...existing, ...changes, modifiedAt: updatedAt };
        }
        const highlight = {
            ...fields,
            range,
            quote,
            color: color ?? 'yellow',
            note: null,
            updatedAt,
        };
        await insertHighlight(transaction, highlight);
        return highlight;
    });
}

/** Blank `text` removes the note. Throws AppError `noteTooLong` past `MAX_NOTE_LENGTH`. */
export async function saveNote(
    { libraryDatabase, clock }: Core,
    highlightId: string,
    text: string,
): Promise<void> {
    const note = text.trim() || null;
    if (note && note.length > MAX_NOTE_LENGTH) {
        throw new AppError('noteTooLong', `note length ${note.length} exceeds ${MAX_NOTE_LENGTH}`);
    }
    const highlight = await findHighlight(libraryDatabase, highlightId);
    if (!highlight) throw new Error(`highlightId ${highlightId} is unknown or deleted`);
    if (note === highlight.note) return;
    const updatedAt = clock.now();
    await updateHighlight(libraryDatabase, highlightId, { note, updatedAt }, updatedAt);
}

export async function addBookmark(
    core: Core,
    bookId: string,
    content: BookContent,
    locator: Locator,
): Promise<void> {
    const quote = await readPointQuote(core, content.contentId, locator);
    const fields = createMarkFields(core, bookId, content, locator);
    await insertBookmark(core.libraryDatabase, { ...fields, locator, quote, label: null });
}

/** A page without text has an empty `range`, which still holds a bookmark at its start. */
export function listBookmarksInRange(
    bookmarks: readonly Bookmark[],
    range: LocatorRange,
): Bookmark[] {
    return bookmarks.filter(
        ({ locator, isDetached }) =>
            !isDetached &&
            (isLocatorInRange(locator, range) || compareLocators(locator, range.start) === 0),
    );
}

export function deleteMarks(
    { libraryDatabase, clock }: Core,
    marks: readonly Mark[],
): Promise<void> {
    return libraryDatabase.runTransaction(async (transaction) => {
        for (const mark of marks) {
            const deleteRow = isHighlight(mark) ? deleteHighlight : deleteBookmark;
            await deleteRow(transaction, mark.id, clock.now());
        }
    });
}

/** Inserts the deleted `mark` under a new id, since its tombstone may have synced already. */
export function restoreMark(core: Core, mark: Mark): Promise<void> {
    const copy = { ...mark, id: core.createId(), modifiedAt: core.clock.now() };
    return isHighlight(copy)
        ? insertHighlight(core.libraryDatabase, copy)
        : insertBookmark(core.libraryDatabase, copy);
}
