import type { BookContent } from '@/domain/content';
import type { BookWithContent } from './bookProgress';
import type { ReaderLocation } from './bookView';

/**
 * The text view counts to the end of a converted chapter, which may hold many entries of the table
 * of contents. This scales that count by the share of the text that precedes the next entry.
 */
function countPagesToNextEntry(
    { toc, chapters }: BookContent,
    { visibleRange: { start, end }, pagesLeftInChapter }: ReaderLocation,
): number | null {
    const chapter = chapters[start.chapterIndex];
    if (!pagesLeftInChapter || !chapter) return pagesLeftInChapter;
    const entryOffset = toc
        .map(({ locator }) => locator)
        .filter(
            ({ chapterIndex, offset }) =>
                chapterIndex === start.chapterIndex && offset > start.offset,
        )
        .reduce((nearestOffset, { offset }) => Math.min(nearestOffset, offset), Infinity);
    if (entryOffset >= chapter.textLength) return pagesLeftInChapter;
    if (entryOffset <= end.offset) return 0;
    const fraction = (entryOffset - end.offset) / (chapter.textLength - end.offset);
    return Math.ceil(pagesLeftInChapter * fraction);
}

/** Replaces the page figures of a text view's `location` with those that the user knows the book by. */
export function correctPageFigures(
    { book, content }: BookWithContent,
    location: ReaderLocation,
): ReaderLocation {
    if (book.format === 'pdf') {
        return {
            ...location,
            pageNumber: location.locator.chapterIndex + 1,
            pageCount: content.chapterCount,
            pagesLeftInChapter: null,
        };
    }
    // Each fixed-layout page is a converted chapter of its own.
    const isFixed = content.presentation.layout === 'fixed';
    return {
        ...location,
        pagesLeftInChapter: isFixed ? null : countPagesToNextEntry(content, location),
    };
}
