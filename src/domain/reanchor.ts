import searchApproximately from 'approx-string-match';
import type { Locator, LocatorRange, TextQuote } from './locator';

/** A quote with this much matching context is at its own passage, and not at equal words elsewhere. */
const MIN_CONTEXT_LENGTH = 12;
/** A quote this long that occurs once is at its own passage, whatever its context. */
const MIN_DISTINCTIVE_LENGTH = 24;
const MAX_ERROR_RATE = 0.25;
/** The text on each side of the expected offset that the first and the approximate search cover. */
const NEARBY_RADIUS = 100_000;

export interface ChapterText {
    readonly label: string;
    readonly text: string;
}

/** Where a mark was in the previous text. */
export interface StoredAnchor {
    readonly locator: Locator;
    readonly quote: TextQuote | null;
    readonly chapterLabel: string | null;
}

export interface TextAnchorer {
    /** Returns the range that holds the quote's words, or null. It never returns other words. */
    findRange(anchor: StoredAnchor): LocatorRange | null;
    /** Returns the start of the quote's passage, even if the passage was edited, or null. */
    findPassage(anchor: StoredAnchor): Locator | null;
    /** Returns the stored offset in the chapter with the stored label, or else the stored index. */
    estimateLocator(anchor: StoredAnchor): Locator;
}

/** Keeps the length, so that offsets stay valid. */
function normalizeTypography(text: string): string {
    return text
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[\n\u00A0]/g, ' ');
}

function normalizeQuote({ prefix, exact, suffix }: TextQuote): TextQuote {
    return {
        prefix: normalizeTypography(prefix),
        exact: normalizeTypography(exact),
        suffix: normalizeTypography(suffix),
    };
}

function measureMatchingContext(text: string, start: number, quote: TextQuote): number {
    const { prefix, exact, suffix } = quote;
    let before = 0;
    while (before < prefix.length && text[start - before - 1] === prefix.at(-before - 1)) before++;
    let after = 0;
    while (after < suffix.length && text[start + exact.length + after] === suffix[after]) after++;
    return before + after;
}

function sliceNearbyText(text: string, offset: number) {
    const windowStart = Math.max(0, offset - NEARBY_RADIUS);
    return { windowStart, windowText: text.slice(windowStart, offset + NEARBY_RADIUS) };
}

/** Returns the offset of a quote that has not moved far and has its whole context. */
function findNearbyOffset(
    text: string,
    { prefix, exact, suffix }: TextQuote,
    expectedOffset: number,
): number | null {
    const pattern = prefix + exact + suffix;
    const { windowStart, windowText } = sliceNearbyText(text, expectedOffset);
    const index = windowText.indexOf(pattern);
    const isUnique = index >= 0 && !windowText.includes(pattern, index + 1);
    return isUnique ? windowStart + index + prefix.length : null;
}

function findExactOffset(text: string, quote: TextQuote, expectedOffset: number): number | null {
    if (quote.exact === '') return null;
    const nearbyOffset = findNearbyOffset(text, quote, expectedOffset);
    if (nearbyOffset !== null) return nearbyOffset;

    let best: { offset: number; contextLength: number; distance: number } | null = null;
    let occurrenceCount = 0;
    let offset = text.indexOf(quote.exact);
    for (; offset >= 0; offset = text.indexOf(quote.exact, offset + 1)) {
        const contextLength = measureMatchingContext(text, offset, quote);
        const distance = Math.abs(offset - expectedOffset);
        const isBetter =
            !best ||
            contextLength > best.contextLength ||
            (contextLength === best.contextLength && distance < best.distance);
        if (isBetter) best = { offset, contextLength, distance };
        occurrenceCount += 1;
    }
    if (!best) return null;
    const storedContextLength = quote.prefix.length + quote.suffix.length;
    const hasContext = best.contextLength >= Math.min(MIN_CONTEXT_LENGTH, storedContextLength);
    const isDistinctive = occurrenceCount === 1 && quote.exact.length >= MIN_DISTINCTIVE_LENGTH;
    return hasContext || isDistinctive ? best.offset : null;
}

/** Returns the offset after the quote's prefix, if that text is distinctive and unchanged. */
function findOffsetAfterPrefix(text: string, { prefix }: TextQuote): number | null {
    const offset = prefix.length >= MIN_DISTINCTIVE_LENGTH ? text.indexOf(prefix) : -1;
    return offset >= 0 && offset === text.lastIndexOf(prefix) ? offset + prefix.length : null;
}

function findApproximateOffset(
    text: string,
    { prefix, exact, suffix }: TextQuote,
    expectedOffset: number,
): number | null {
    const pattern = prefix + exact + suffix;
    const { windowStart, windowText } = sliceNearbyText(text, expectedOffset);
    const [offset] = searchApproximately(windowText, pattern, pattern.length * MAX_ERROR_RATE)
        .map((match) => windowStart + Math.min(match.start + prefix.length, match.end))
        .sort(
            (first, second) => Math.abs(first - expectedOffset) - Math.abs(second - expectedOffset),
        );
    return offset ?? null;
}

/** Finds stored marks in `chapters`, the new text of their book. */
export function createTextAnchorer(chapters: readonly ChapterText[]): TextAnchorer {
    const text = normalizeTypography(chapters.map((chapter) => chapter.text).join(''));
    let textLength = 0;
    const chapterStarts = chapters.map((chapter) => {
        textLength += chapter.text.length;
        return textLength - chapter.text.length;
    });

    function toLocator(offset: number): Locator {
        const nextIndex = chapterStarts.findIndex((chapterStart) => chapterStart > offset);
        const chapterIndex = Math.max(0, (nextIndex < 0 ? chapters.length : nextIndex) - 1);
        return { chapterIndex, offset: offset - (chapterStarts[chapterIndex] ?? 0) };
    }

    function estimateLocator({ locator, chapterLabel }: StoredAnchor): Locator {
        const labelIndex = chapters.findIndex((chapter) => chapter.label === chapterLabel);
        const hasMoved = labelIndex >= 0 && chapters[locator.chapterIndex]?.label !== chapterLabel;
        const chapterIndex = hasMoved
            ? labelIndex
            : Math.max(0, Math.min(locator.chapterIndex, chapters.length - 1));
        const lastOffset = Math.max(0, (chapters[chapterIndex]?.text.length ?? 0) - 1);
        return { chapterIndex, offset: Math.min(locator.offset, lastOffset) };
    }

    function toOffset({ chapterIndex, offset }: Locator): number {
        return (chapterStarts[chapterIndex] ?? textLength) + offset;
    }

    /** A quote that is still at its locator is expected there, whatever the chapter labels say. */
    function estimateOffset(anchor: StoredAnchor, { prefix, exact, suffix }: TextQuote): number {
        const storedOffset = toOffset(anchor.locator);
        const isUnmoved = text.startsWith(prefix + exact + suffix, storedOffset - prefix.length);
        return isUnmoved ? storedOffset : toOffset(estimateLocator(anchor));
    }

    return {
        estimateLocator,
        findRange(anchor) {
            if (!anchor.quote) return null;
            const quote = normalizeQuote(anchor.quote);
            const offset = findExactOffset(text, quote, estimateOffset(anchor, quote));
            if (offset === null) return null;
            const last = toLocator(offset + quote.exact.length - 1);
            return { start: toLocator(offset), end: { ...last, offset: last.offset + 1 } };
        },
        findPassage(anchor) {
            if (!anchor.quote) return null;
            const quote = normalizeQuote(anchor.quote);
            const expectedOffset = estimateOffset(anchor, quote);
            const offset =
                findExactOffset(text, quote, expectedOffset) ??
                findOffsetAfterPrefix(text, quote) ??
                findApproximateOffset(text, quote, expectedOffset);
            return offset === null ? null : toLocator(offset);
        },
    };
}
