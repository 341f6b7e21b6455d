import type { Locator } from './locator';

export const FINISHED_PROGRESS_PCT = 98;

function sumLengths(lengths: readonly number[]): number {
    return lengths.reduce((total, length) => total + length, 0);
}

/** Returns progress from 0 to 100. A locator past the end counts as the end. */
export function calculateProgressPct(locator: Locator, chapterLengths: readonly number[]): number {
    const totalLength = sumLengths(chapterLengths);
    if (totalLength === 0) return 0;
    const precedingLength = sumLengths(chapterLengths.slice(0, locator.chapterIndex));
    const offset = Math.min(locator.offset, chapterLengths[locator.chapterIndex] ?? 0);
    return ((precedingLength + offset) / totalLength) * 100;
}

/** Returns progress from 0 to 100 in a book of pages, where the last page is 100. */
export function calculatePageProgressPct(pageIndex: number, pageCount: number): number {
    return pageCount === 0 ? 0 : Math.min(100, ((pageIndex + 1) / pageCount) * 100);
}

/** The inverse of `calculateProgressPct`. 100 gives the last character. */
export function findLocatorAtProgress(
    progressPct: number,
    chapterLengths: readonly number[],
): Locator {
    const totalLength = sumLengths(chapterLengths);
    let offset = Math.max(
        0,
        Math.min(totalLength - 1, Math.round((progressPct / 100) * totalLength)),
    );
    for (const [chapterIndex, length] of chapterLengths.entries()) {
        if (offset < length) return { chapterIndex, offset };
        offset -= length;
    }
    return { chapterIndex: 0, offset: 0 };
}
