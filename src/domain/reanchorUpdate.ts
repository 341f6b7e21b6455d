import type { Locator } from './locator';
import type { ChapterText } from './reanchor';

const PROBE_LENGTH = 80;
const PROBE_FRACTIONS = [0.25, 0.5, 0.75];
/** About two pages of a tablet: a reader with less than this left has read to the end. */
const MAX_UNREAD_LENGTH = 5000;

export function sumTextLengths(chapters: readonly ChapterText[]): number {
    return chapters.reduce((total, chapter) => total + chapter.text.length, 0);
}

export function isSameText(first: readonly ChapterText[], second: readonly ChapterText[]): boolean {
    return (
        first.length === second.length &&
        first.every((chapter, index) => chapter.text === second[index]?.text)
    );
}

/** Returns the index of the first chapter of `chapters` that `previousChapters` lacks, if any. */
export function findFirstNewChapter(
    previousChapters: readonly ChapterText[],
    chapters: readonly ChapterText[],
): number | null {
    const previousTexts = new Set(previousChapters.map((chapter) => chapter.text));
    const previousLabels = new Set(previousChapters.map((chapter) => chapter.label));
    const previousText = [...previousTexts].join('');
    const hasNewLabel = ({ label }: ChapterText): boolean => !previousLabels.has(label);
    // An edited or renumbered chapter still shares most of its passages with the previous text.
    const hasNewText = ({ text }: ChapterText): boolean =>
        !previousTexts.has(text) &&
        !PROBE_FRACTIONS.some((fraction) => {
            const start = Math.floor(text.length * fraction);
            return previousText.includes(text.slice(start, start + PROBE_LENGTH));
        });

    // Chapter 0 is the preface, whose statistics change with every version.
    const candidates = chapters.slice(1);
    const unknownChapters = candidates.filter(hasNewText);
    // With more unknown chapters than added ones, some were rewritten, and those keep their labels.
    const hasRewrites = unknownChapters.length > chapters.length - previousChapters.length;
    const chapter =
        (hasRewrites ? unknownChapters.find(hasNewLabel) : undefined) ??
        unknownChapters[0] ??
        candidates.find(hasNewLabel);
    return chapter ? chapters.indexOf(chapter) : null;
}

/** Returns whether no more than the last pages lie between `locator` and that chapter's start. */
export function hasReadUpToChapter(
    chapters: readonly ChapterText[],
    locator: Locator,
    chapterIndex: number,
): boolean {
    const unreadLength =
        sumTextLengths(chapters.slice(locator.chapterIndex, chapterIndex)) - locator.offset;
    return unreadLength <= MAX_UNREAD_LENGTH;
}
