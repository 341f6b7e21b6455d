const WIDE_CHARACTERS = /[\u2e80-\ud7af\uff00-\uff60]/g;
const UNSPACED_SCRIPT = /[\u2e80-\u9fff\uff00-\uffef]/;
const SENTENCE_END = /[.!?…:;"”’»)。！？」』：]$/;
const LIST_ITEM_OR_DIALOGUE = /^(?:[-*+•·—–]\s|\(?(?:\d{1,3}|[a-z])[.)]\s|[「『])/;
const LINE_BREAK = /\r*\n|[\r\f\u0085\u2028\u2029]/g;
const SAMPLE_LINE_COUNT = 5000;
const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 135;
const MAX_VERSE_WIDTH = 72;

/** A range of the text. Strings for all paragraphs would take several times the file's size. */
export interface Paragraph {
    readonly startOffset: number;
    readonly endOffset: number;
    /** Paragraphs with no blank line between them have the same `blockIndex`. */
    readonly blockIndex: number;
}

/** In columns of a fixed-width font, where a CJK character takes two. */
function measureWidth(line: string): number {
    return line.length + (line.match(WIDE_CHARACTERS)?.length ?? 0);
}

function measureIndent(line: string): number {
    return line.length - line.trimStart().length;
}

/** Calls `visit` with each line, less its trailing white space, without holding them all. */
function forEachLine(text: string, visit: (line: string, startOffset: number) => void): void {
    let startOffset = 0;
    for (const { index, 0: lineBreak } of text.matchAll(LINE_BREAK)) {
        visit(text.slice(startOffset, index).trimEnd(), startOffset);
        startOffset = index + lineBreak.length;
    }
    visit(text.slice(startOffset).trimEnd(), startOffset);
}

/** Returns lines that are not blank, from all over `text`. */
function sampleLines(text: string): string[] {
    let lineCount = 0;
    forEachLine(text, () => lineCount++);
    const step = Math.ceil(lineCount / SAMPLE_LINE_COUNT) | 1;
    const sample: string[] = [];
    let lineIndex = 0;
    forEachLine(text, (line) => {
        if (lineIndex++ % step === 0 && line !== '') sample.push(line);
    });
    return sample;
}

/** Returns the column at which the text was hard-wrapped, or null if it was not. */
function detectWrapWidth(sample: readonly string[]): number | null {
    const widths = sample
        .map(measureWidth)
        .filter((width) => width >= MIN_WRAP_WIDTH)
        .sort((first, second) => first - second);
    // The upper quartile is not moved by a few overlong lines.
    const wrapWidth = widths[Math.floor((widths.length - 1) * 0.75)];
    if (!wrapWidth || wrapWidth > MAX_WRAP_WIDTH) return null;

    const fullLines = sample.filter(
        (line) => Math.abs(measureWidth(line) - wrapWidth) <= wrapWidth * 0.15,
    );
    const midSentenceCount = fullLines.filter((line) => !SENTENCE_END.test(line)).length;
    // In verse, even a line that continues a sentence starts with a capital.
    const isVerse = sample.filter((line) => /^\s*\p{Lu}/u.test(line)).length > sample.length * 0.9;
    const isWrapped =
        fullLines.length >= sample.length * 0.25 && midSentenceCount >= fullLines.length * 0.5;
    return isWrapped && !isVerse ? wrapWidth : null;
}

function isContinuation(previousLine: string, line: string, wrapWidth: number): boolean {
    const text = line.trimStart();
    const previousWidth = measureWidth(previousLine);
    const isAfterListItem = LIST_ITEM_OR_DIALOGUE.test(previousLine.trimStart());
    if (
        LIST_ITEM_OR_DIALOGUE.test(text) &&
        (isAfterListItem || SENTENCE_END.test(previousLine) || /^[-*+•]/.test(text))
    ) {
        return false;
    }
    if (/^\p{Ll}/u.test(text)) return previousWidth > wrapWidth * 0.6;
    if (measureIndent(line) > measureIndent(previousLine) && !isAfterListItem) return false;
    // A line was wrapped only if the next word would not have fitted on it.
    const firstWordLength = UNSPACED_SCRIPT.test(text.charAt(0)) ? 2 : text.search(/\s|$/);
    return previousWidth + 1 + firstWordLength > wrapWidth * 0.88;
}

function getJoinSeparator(previousLine: string, text: string): string {
    const boundary = previousLine.slice(-1) + text.charAt(0);
    const isUnspaced = UNSPACED_SCRIPT.test(boundary) && !/[a-z]/i.test(boundary);
    return isUnspaced || /\p{L}-$/u.test(previousLine.slice(-2)) ? '' : ' ';
}

/** Splits `text` into paragraphs. Hard-wrapped lines are joined; any other line is a paragraph. */
export function parseParagraphs(text: string): Paragraph[] {
    const wrapWidth = detectWrapWidth(sampleLines(text));
    const paragraphs: { startOffset: number; endOffset: number; blockIndex: number }[] = [];
    let blockIndex = 0;
    let previousLine = '';
    forEachLine(text, (line, startOffset) => {
        const paragraph = paragraphs.at(-1);
        const endOffset = startOffset + line.length;
        if (line === '') {
            blockIndex += 1;
        } else if (
            paragraph &&
            previousLine &&
            wrapWidth &&
            isContinuation(previousLine, line, wrapWidth)
        ) {
            paragraph.endOffset = endOffset;
        } else {
            paragraphs.push({ startOffset, endOffset, blockIndex });
        }
        previousLine = line;
    });
    return paragraphs;
}

/** Returns a paragraph of `text` as one line. */
export function readParagraph(text: string, { startOffset, endOffset }: Paragraph): string {
    let paragraphText = '';
    let previousLine = '';
    for (const sourceLine of text.slice(startOffset, endOffset).split(LINE_BREAK)) {
        const line = sourceLine.trim();
        paragraphText += previousLine ? getJoinSeparator(previousLine, line) + line : line;
        previousLine = line;
    }
    return paragraphText;
}

/** Whether the lines of one block are short enough to be a stanza, an address or a list. */
export function isLineBlock(lines: readonly string[]): boolean {
    return lines.every((line) => measureWidth(line) <= MAX_VERSE_WIDTH);
}
