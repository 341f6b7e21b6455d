import type { BookContent, TocEntry } from './content';
import { compareLocators, type Locator } from './locator';

/** Returns the entry that starts nearest before `locator`, or the last of several that tie. */
export function findTocEntry(toc: readonly TocEntry[], locator: Locator): TocEntry | null {
    let nearestEntry: TocEntry | null = null;
    for (const entry of toc) {
        if (compareLocators(entry.locator, locator) > 0) continue;
        if (!nearestEntry || compareLocators(entry.locator, nearestEntry.locator) >= 0)
            nearestEntry = entry;
    }
    return nearestEntry;
}

/** Returns the name of the section at `locator`, or null if the book gives it none. */
export function findChapterLabel(
    content: Pick<BookContent, 'toc' | 'chapters'>,
    locator: Locator,
): string | null {
    return (
        findTocEntry(content.toc, locator)?.label ||
        content.chapters[locator.chapterIndex]?.label ||
        null
    );
}
