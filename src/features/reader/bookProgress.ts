import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { isPageFormat } from '@/domain/formats';
import type { Locator } from '@/domain/locator';
import {
    calculatePageProgressPct,
    calculateProgressPct,
    findLocatorAtProgress,
    FINISHED_PROGRESS_PCT,
} from '@/domain/progress';

export interface BookWithContent {
    readonly book: Pick<Book, 'format'>;
    readonly content: BookContent;
}

/** Whether each chapter is one page, so that progress counts pages and not characters. */
export function hasFixedPages({ book, content }: BookWithContent): boolean {
    return isPageFormat(book.format) || content.presentation.layout === 'fixed';
}

/** False while the lengths of some chapters are unknown. */
export function isProgressExact(source: BookWithContent): boolean {
    return source.content.isComplete || hasFixedPages(source);
}

/** A chapter that has not converted yet counts as the mean of those that have. */
function listChapterLengths({ chapters, chapterCount, isComplete }: BookContent): number[] {
    const lengths = chapters.map((chapter) => chapter.textLength);
    if (isComplete) return lengths;
    const meanLength = lengths.reduce((total, length) => total + length, 0) / (lengths.length || 1);
    return Array.from({ length: chapterCount }, (_, index) => lengths[index] ?? meanLength);
}

/** Returns progress from 0 to 100. An estimate never reaches `FINISHED_PROGRESS_PCT`. */
export function calculateBookProgressPct(
    source: BookWithContent,
    locator: Locator,
    isAtEnd = false,
): number {
    if (isAtEnd) return 100;
    const { content } = source;
    if (hasFixedPages(source)) {
        return calculatePageProgressPct(locator.chapterIndex, content.chapterCount);
    }
    const progressPct = calculateProgressPct(locator, listChapterLengths(content));
    return content.isComplete ? progressPct : Math.min(progressPct, FINISHED_PROGRESS_PCT - 1);
}

/** The inverse of `calculateBookProgressPct`. */
export function findBookLocator(source: BookWithContent, progressPct: number): Locator {
    const { content } = source;
    if (!hasFixedPages(source)) {
        return findLocatorAtProgress(progressPct, listChapterLengths(content));
    }
    const pageNumber = Math.round((progressPct / 100) * content.chapterCount);
    return { chapterIndex: Math.max(0, pageNumber - 1), offset: 0 };
}
