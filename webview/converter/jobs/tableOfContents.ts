import type { Anchor, TocEntry } from '@/domain/content';
import type { Heading } from '../html/tokenizeBody';
import type { LinkContext } from '../html/rewriteLinks';
import type { SourceTocEntry } from '../sourceBook';
import { cleanLabel } from '../text/cleanText';

/** An entry whose offset is unknown until its chapter converts. */
export interface TocTarget {
    readonly label: string;
    readonly depth: number;
    readonly chapterIndex: number;
    readonly anchorId: string;
}

export interface ChapterOutline {
    /** The label that the format gave the chapter, or an empty string. */
    readonly label: string;
    readonly textLength: number;
    readonly anchors: ReadonlyMap<string, Anchor>;
    readonly headings: readonly Heading[];
}

const MAX_HEADING_DEPTH = 2;

/** An entry that leads nowhere takes the target of its first child, or is left out. */
export function flattenToc(
    entries: readonly SourceTocEntry[],
    findChapterIndex: LinkContext['findChapterIndex'],
    depth = 0,
): TocTarget[] {
    return entries.flatMap(({ href, children = [], ...entry }) => {
        const label = cleanLabel(entry.label);
        const descendants = flattenToc(children, findChapterIndex, label ? depth + 1 : depth);
        const [, path = '', anchorId = ''] =
            findChapterIndex(href) === undefined
                ? (/^(.[^#]*)#(.*)$/s.exec(href) ?? [])
                : ['', href];
        const chapterIndex = findChapterIndex(path);
        const target = chapterIndex === undefined ? descendants[0] : { chapterIndex, anchorId };
        return label && target ? [{ ...target, label, depth }, ...descendants] : descendants;
    });
}

export function resolveToc(
    targets: readonly TocTarget[],
    chapters: readonly ChapterOutline[],
): TocEntry[] {
    return targets.map(({ label, depth, chapterIndex, anchorId }) => {
        const chapter = chapters[chapterIndex];
        const lastOffset = Math.max(0, (chapter?.textLength ?? 0) - 1);
        const offset = Math.min(chapter?.anchors.get(anchorId)?.offset ?? 0, lastOffset);
        return { label, depth, locator: { chapterIndex, offset } };
    });
}

/** Lists each labelled chapter, and the top three levels of headings in the others. */
export function buildTocFromHeadings(chapters: readonly ChapterOutline[]): TocEntry[] {
    const entries: TocEntry[] = [];
    let openLevels: number[] = [];
    for (const [chapterIndex, { label, headings }] of chapters.entries()) {
        if (label && headings.length <= 1) {
            entries.push({ label, depth: 0, locator: { chapterIndex, offset: 0 } });
            openLevels = [];
            continue;
        }
        for (const { level, label: headingLabel, offset } of headings) {
            openLevels = [...openLevels.filter((openLevel) => openLevel < level), level];
            const depth = openLevels.length - 1;
            if (depth <= MAX_HEADING_DEPTH)
                entries.push({ label: headingLabel, depth, locator: { chapterIndex, offset } });
        }
    }
    return entries;
}
