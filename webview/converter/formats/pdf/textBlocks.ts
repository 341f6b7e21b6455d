import type { TextLine } from './textLines';

export interface TextBlock {
    readonly tagName: 'h1' | 'h2' | 'p';
    /** A line feed is a line break that the author made, as in verse. */
    readonly text: string;
}

interface PageMetrics {
    readonly bodyFontSize: number;
    /** The usual distance between baselines, in multiples of the font size. */
    readonly lineSpacing: number;
    readonly lineWidth: number;
}

const SENTENCE_END_PATTERN = /[.!?:…。！？]["'”’»)\]」』]*$/u;
const LIST_MARKER_PATTERN = /^([•◦▪●■‣]|[-–*] |\(?(\d{1,2}|[a-z]|[ivx]{1,4})\) |\d{1,2}\. )/u;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}。、，！？]/u;
const MAX_HEADING_LENGTH = 160;

function getQuantile(values: readonly number[], fraction: number): number | undefined {
    return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)];
}

/** Returns the font size that the most characters have. */
export function findBodyFontSize(lines: readonly TextLine[]): number {
    const characterCounts = new Map<number, number>();
    for (const { fontSize, text } of lines) {
        const size = Math.round(fontSize * 2) / 2;
        characterCounts.set(size, (characterCounts.get(size) ?? 0) + text.length);
    }
    return [...characterCounts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

function measurePage(lines: readonly TextLine[]): PageMetrics {
    const spacings = lines
        .slice(1)
        .map((line, index) => (line.baseline - lines[index]!.baseline) / line.fontSize)
        .filter((spacing) => spacing > 0.9 && spacing < 2.5);
    const widths = lines.map((line) => line.right - line.left);
    return {
        bodyFontSize: findBodyFontSize(lines),
        lineSpacing: getQuantile(spacings, 0.3) ?? 1.2,
        lineWidth: getQuantile(widths, 0.75) ?? 0,
    };
}

/** True if the first word of the next line would have fitted on `lines[index]`. */
function endsEarly(lines: readonly TextLine[], index: number, metrics: PageMetrics): boolean {
    const line = lines[index]!;
    const next = lines[index + 1]!;
    if (line.right - line.left < 0.6 * metrics.lineWidth) return true;
    const columnRights = lines
        .slice(Math.max(0, index - 4), index + 5)
        .filter((other) => Math.abs(other.left - line.left) < 3 * line.fontSize)
        .map((other) => other.right);
    const characterWidth = (next.right - next.left) / next.text.length;
    const wordLength = UNSPACED_SCRIPT_PATTERN.test(next.text)
        ? 1
        : next.text.split(' ')[0]!.length;
    return line.right + (wordLength + 3) * characterWidth < (getQuantile(columnRights, 0.75) ?? 0);
}

/** Decides what separates `lines[index]` from the next line. */
function classifyBreak(
    lines: readonly TextLine[],
    index: number,
    metrics: PageMetrics,
): 'paragraph' | 'line' | 'wrap' {
    const line = lines[index]!;
    const next = lines[index + 1]!;
    const spacing = (next.baseline - line.baseline) / next.fontSize;
    const endsSentence = SENTENCE_END_PATTERN.test(line.text);
    if (Math.abs(next.fontSize / line.fontSize - 1) > 0.12) return 'paragraph';
    if (spacing > metrics.lineSpacing * 1.25) return 'paragraph';
    if (line.fontSize > metrics.bodyFontSize * 1.15) return spacing > 0 ? 'wrap' : 'paragraph';
    if (line.isTableRow || next.isTableRow) return 'line';

    const isShort = endsEarly(lines, index, metrics);
    const endsClause = endsSentence || /[,;]$/.test(line.text);
    if (LIST_MARKER_PATTERN.test(next.text) && (endsClause || isShort)) return 'paragraph';
    // Beside a picture every line is short, so a sentence continues unless the next line is far longer.
    const isFarShorter = line.right - line.left < 0.6 * (next.right - next.left);
    if (!endsSentence && !isFarShorter && /^\p{Ll}/u.test(next.text)) return 'wrap';
    // A negative spacing is the step from the foot of one column to the head of the next.
    if (spacing < 0) return endsSentence || isShort ? 'paragraph' : 'wrap';
    const indent = next.isRightToLeft ? line.right - next.right : next.left - line.left;
    if (endsSentence && (isShort || indent > 0.7 * next.fontSize)) return 'paragraph';
    return isShort ? 'line' : 'wrap';
}

function joinWrappedLine(text: string, nextText: string): string {
    const ending = text.slice(-2);
    if (/\p{L}[-‐\u00AD]/u.test(ending) && /^\p{Ll}/u.test(nextText)) {
        return text.slice(0, -1) + nextText;
    }
    const needsNoSpace = /\S[-‐—]/.test(ending) || UNSPACED_SCRIPT_PATTERN.test(text.slice(-1));
    return needsNoSpace ? text + nextText : `${text} ${nextText}`;
}

function chooseTagName(text: string, relativeFontSize: number): TextBlock['tagName'] {
    if (text.length > MAX_HEADING_LENGTH || !/\p{L}{2}/u.test(text)) return 'p';
    if (relativeFontSize > 1.6) return 'h1';
    return relativeFontSize > 1.15 ? 'h2' : 'p';
}

/** Joins the lines of one page into paragraphs and headings. */
export function buildTextBlocks(lines: readonly TextLine[]): TextBlock[] {
    const metrics = measurePage(lines);
    const blocks: { text: string; fontSize: number }[] = [];
    lines.forEach(({ text, fontSize }, index) => {
        const block = blocks.at(-1);
        const breakKind = block && classifyBreak(lines, index - 1, metrics);
        if (!block || breakKind === 'paragraph') blocks.push({ text, fontSize });
        else if (breakKind === 'line') block.text += `\n${text}`;
        else block.text = joinWrappedLine(block.text, text);
    });
    return blocks.map(({ text, fontSize }) => ({
        tagName: chooseTagName(text, fontSize / metrics.bodyFontSize),
        text,
    }));
}
