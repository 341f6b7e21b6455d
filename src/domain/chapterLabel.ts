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

/** Prefixes a label that several entries share, such as "IV", with the labels of its parents. */
function qualifyLabel(toc: readonly TocEntry[], entry: TocEntry): string {
    const isUnique = !toc.some((other) => other !== entry && other.label === entry.label);
    if (isUnique) return entry.label;
    const parent = toc
        .slice(0, toc.indexOf(entry))
        .reverse()
        .find(({ depth }) => depth < entry.depth);
    return parent ? `${qualifyLabel(toc, parent)} · ${entry.label}` : entry.label;
}

/** Returns the name of the section at `locator`, or null if the book gives it none. */
export function findChapterLabel(
    content: Pick<BookContent, 'toc' | 'chapters'>,
    locator: Locator,
): string | null {
    const entry = findTocEntry(content.toc, locator);
    if (entry?.label) return qualifyLabel(content.toc, entry);
    return content.chapters[locator.chapterIndex]?.label || null;
}
