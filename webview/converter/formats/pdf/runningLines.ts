import { findBodyFontSize } from './textBlocks';
import type { TextLine } from './textLines';

const PAGE_NUMBER_PATTERN = /^[-–— ]*(\d{1,4}|[ivx]{1,6})[-–— ]*$/;
/** Left and right pages have different headers. */
const COMPARED_PAGE_COUNT = 2;
/** In multiples of the font size. */
const MIN_MARGIN_GAP = 1.8;

/** Returns the top and bottom lines, where they stand apart and are too small to be a heading. */
function findMarginLines(lines: readonly TextLine[]): TextLine[] {
    if (lines.length < 3) return [];
    const maxFontSize = findBodyFontSize(lines) * 1.1;
    const sortedLines = [...lines].sort((a, b) => a.baseline - b.baseline);
    return [sortedLines.slice(0, 2), sortedLines.slice(-2).reverse()].flatMap(([outer, inner]) => {
        const gap = Math.abs(outer!.baseline - inner!.baseline) / outer!.fontSize;
        return gap > MIN_MARGIN_GAP && outer!.fontSize <= maxFontSize ? [outer!] : [];
    });
}

function createLineKey(line: TextLine): string {
    return `${Math.round(line.baseline)} ${line.text.replace(/\d+/g, '')}`;
}

/**
 * Returns a function that removes page numbers, and headers and footers that repeat from the
 * preceding pages. Call it with each page in order.
 */
export function createRunningLineFilter(): (lines: readonly TextLine[]) => TextLine[] {
    let recentPageKeys: string[][] = [];
    return (lines) => {
        const marginLines = findMarginLines(lines);
        const runningLines = marginLines.filter(
            (line) =>
                PAGE_NUMBER_PATTERN.test(line.text) ||
                recentPageKeys.flat().includes(createLineKey(line)),
        );
        recentPageKeys = [...recentPageKeys, marginLines.map(createLineKey)].slice(
            -COMPARED_PAGE_COUNT,
        );
        return lines.filter((line) => !runningLines.includes(line));
    };
}
