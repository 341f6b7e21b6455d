import type { Core } from '@/core/core';
import { listBookmarks, updateBookmark } from '@/database/bookmarkRepository';
import { listChapterSummaries } from '@/database/chapterRepository';
import { readChapterTexts } from '@/database/chapterTextRepository';
import type { SqlExecutor } from '@/database/database';
import { listHighlights, updateHighlight } from '@/database/highlightRepository';
import { findPosition, savePosition } from '@/database/positionRepository';
import type { Book } from '@/domain/book';
import { isPageFormat } from '@/domain/formats';
import { compareLocators, type Locator } from '@/domain/locator';
import { calculateProgressPct } from '@/domain/progress';
import { createTextAnchorer, type ChapterText, type TextAnchorer } from '@/domain/reanchor';

export async function readBookText(
    { contentDatabase }: Core,
    contentId: string,
): Promise<ChapterText[]> {
    const summaries = await listChapterSummaries(contentDatabase, contentId);
    const texts = await readChapterTexts(contentDatabase, contentId, 0, summaries.length);
    return summaries.map(({ label }, index) => ({ label, text: texts[index] ?? '' }));
}

function findNewLabel(chapters: readonly ChapterText[], locator?: Locator | null): string | null {
    return (locator && chapters[locator.chapterIndex]?.label) || null;
}

export function describeLocator(chapters: readonly ChapterText[], locator: Locator) {
    const chapterLengths = chapters.map((chapter) => chapter.text.length);
    return {
        locator,
        chapterLabel: findNewLabel(chapters, locator),
        progressPct: calculateProgressPct(locator, chapterLengths),
    };
}

/**
 * Re-anchoring is not the user's edit. The smallest step makes the row sync, and still lets a later
 * edit or deletion on another device win.
 */
function advanceModifiedAt({ modifiedAt }: { readonly modifiedAt: number }): number {
    return modifiedAt + 1;
}

interface Reanchoring {
    readonly transaction: SqlExecutor;
    readonly bookId: string;
    readonly chapters: readonly ChapterText[];
    readonly anchorer: TextAnchorer;
    readonly isNewVersion: boolean;
}

async function reanchorHighlights(reanchoring: Reanchoring): Promise<void> {
    const { transaction, bookId, chapters, anchorer, isNewVersion } = reanchoring;
    for (const highlight of await listHighlights(transaction, bookId)) {
        const { start } = highlight.range;
        const range = anchorer.findRange({ ...highlight, locator: start });
        const isDetached = range === null;
        const hasMoved = range !== null && compareLocators(range.start, start) !== 0;
        if (!isNewVersion && !hasMoved && isDetached === highlight.isDetached) continue;
        const chapterLabel = findNewLabel(chapters, range?.start) ?? highlight.chapterLabel;
        const changes = { ...(range && { range }), chapterLabel, isDetached };
        await updateHighlight(transaction, highlight.id, changes, advanceModifiedAt(highlight));
    }
}

async function reanchorBookmarks(reanchoring: Reanchoring): Promise<void> {
    const { transaction, bookId, chapters, anchorer, isNewVersion } = reanchoring;
    for (const bookmark of await listBookmarks(transaction, bookId)) {
        const hasQuote = Boolean(bookmark.quote?.exact);
        const locator = hasQuote
            ? anchorer.findPassage(bookmark)
            : anchorer.estimateLocator(bookmark);
        const isDetached = locator === null;
        const hasMoved = locator !== null && compareLocators(locator, bookmark.locator) !== 0;
        if (!isNewVersion && !hasMoved && isDetached === bookmark.isDetached) continue;
        const chapterLabel = findNewLabel(chapters, locator) ?? bookmark.chapterLabel;
        const changes = { ...(locator && { locator }), chapterLabel, isDetached };
        await updateBookmark(transaction, bookmark.id, changes, advanceModifiedAt(bookmark));
    }
}

async function reanchorPosition(reanchoring: Reanchoring): Promise<void> {
    const { transaction, bookId, chapters, anchorer, isNewVersion } = reanchoring;
    const position = await findPosition(transaction, bookId);
    if (!position) return;
    const locator = anchorer.findPassage(position) ?? anchorer.estimateLocator(position);
    if (!isNewVersion && compareLocators(locator, position.locator) === 0) return;
    await savePosition(transaction, {
        ...position,
        ...describeLocator(chapters, locator),
        modifiedAt: advanceModifiedAt(position),
    });
}

/**
 * Moves the book's position and marks to their quotes in `chapters`, and detaches the marks whose
 * text is gone. A row that is still right is written only if `isNewVersion`, so that its progress is
 * recalculated and its record names the new file.
 */
export async function reanchorMarks(
    transaction: SqlExecutor,
    { id: bookId, format }: Pick<Book, 'id' | 'format'>,
    chapters: readonly ChapterText[],
    { isNewVersion = false } = {},
): Promise<void> {
    const anchorer = createTextAnchorer(chapters);
    const reanchoring = { transaction, bookId, chapters, anchorer, isNewVersion };
    await reanchorHighlights(reanchoring);
    // A page keeps its number whatever text is extracted from it.
    if (isPageFormat(format)) return;
    await reanchorBookmarks(reanchoring);
    await reanchorPosition(reanchoring);
}
