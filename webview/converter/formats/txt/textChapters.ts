import { findChapterHeadings, MAX_HEADING_LENGTH } from '../reflowable/chapterHeadings';
import { escapeHtml } from '../../text/escapeHtml';
import { MAX_CHAPTER_LENGTH } from '../reflowable/limits';
import {
    getAozoraHeadingLevel,
    isAozoraText,
    removeAozoraLegend,
    renderAozoraNotation,
} from './aozora';
import { isLineBlock, parseParagraphs, readParagraph } from './paragraphs';
import type { SourceChapter } from '../../sourceBook';
import type { HeadingLevel } from '../reflowable/chapterHeadings';
import type { Paragraph } from './paragraphs';

const SCENE_BREAK = /^(?:[-*_=~#•]\s*){3,}$/;
const MAX_SUBTITLE_LENGTH = 70;

interface Block {
    readonly lines: string[];
    readonly headingLevel?: HeadingLevel;
}

interface TextDocument {
    readonly text: string;
    readonly paragraphs: readonly Paragraph[];
    /** By the index of the paragraph. */
    readonly headingLevels: ReadonlyMap<number, HeadingLevel>;
}

function findHeadings(text: string, paragraphs: readonly Paragraph[]): Map<number, HeadingLevel> {
    return findChapterHeadings(
        paragraphs.map((paragraph) => {
            const line = readParagraph(text, paragraph);
            // A long paragraph is no heading, so it is not kept in memory.
            return line.length > MAX_HEADING_LENGTH ? '' : line;
        }),
    );
}

function findAozoraHeadings(
    text: string,
    paragraphs: readonly Paragraph[],
): Map<number, HeadingLevel> {
    const levels = new Map<number, HeadingLevel>();
    paragraphs.forEach((paragraph, index) => {
        const level = getAozoraHeadingLevel(readParagraph(text, paragraph));
        if (level) levels.set(index, level);
    });
    return levels.size > 0 ? levels : findHeadings(text, paragraphs);
}

/** Whether `line`, which is directly under a heading, reads as its title. */
function isSubtitle(line: string): boolean {
    return line.length <= MAX_SUBTITLE_LENGTH && !/[.。"”」]$/.test(line);
}

/** Reads the chapter that starts at paragraph `startIndex`. The next one starts at `endIndex`. */
function readChapter(
    { text, paragraphs, headingLevels }: TextDocument,
    startIndex: number,
): { blocks: Block[]; endIndex: number } {
    const blocks: Block[] = [];
    let bodyLength = 0;
    for (let index = startIndex; ; index += 1) {
        const paragraph = paragraphs[index];
        const headingLevel = headingLevels.get(index);
        if (!paragraph || bodyLength > (headingLevel ? 0 : MAX_CHAPTER_LENGTH))
            return { blocks, endIndex: index };

        const { blockIndex } = paragraph;
        const line = readParagraph(text, paragraph);
        const block = blocks.at(-1);
        const isSameBlock =
            block && !headingLevel && paragraphs[index - 1]?.blockIndex === blockIndex;
        const precedesBlankLine = (paragraphs[index + 1]?.blockIndex ?? blockIndex) !== blockIndex;
        if (isSameBlock && (!block.headingLevel || (precedesBlankLine && isSubtitle(line)))) {
            block.lines.push(line);
        } else {
            blocks.push({ lines: [line], headingLevel });
        }
        if (!blocks.at(-1)?.headingLevel) bodyLength += line.length;
    }
}

/** Returns the index of each chapter's first paragraph. A blank text is one empty chapter. */
function findChapterStarts(document: TextDocument): number[] {
    const startIndexes: number[] = [];
    let index = 0;
    do {
        startIndexes.push(index);
        index = readChapter(document, index).endIndex;
    } while (index < document.paragraphs.length);
    return startIndexes;
}

function renderBlock({ lines, headingLevel }: Block, renderLine: (line: string) => string): string {
    if (headingLevel) {
        return `<h${headingLevel} dir="auto">${lines.map(renderLine).join(' ')}</h${headingLevel}>`;
    }
    const paragraphs = isLineBlock(lines)
        ? [lines.map(renderLine).join('<br>')]
        : lines.map(renderLine);
    return paragraphs
        .map((html) => (SCENE_BREAK.test(html) ? '<hr>' : `<p dir="auto">${html}</p>`))
        .join('');
}

/** Splits plain text into chapters at its headings. Each chapter's HTML is built when it loads. */
export function createTextChapters(source: string): SourceChapter[] {
    const isAozora = isAozoraText(source);
    const text = isAozora ? removeAozoraLegend(source) : source;
    const paragraphs = parseParagraphs(text);
    const headingLevels = (isAozora ? findAozoraHeadings : findHeadings)(text, paragraphs);
    const document = { text, paragraphs, headingLevels };
    const renderLine = (line: string) =>
        isAozora ? renderAozoraNotation(escapeHtml(line)) : escapeHtml(line);

    return findChapterStarts(document).map((startIndex, chapterIndex) => ({
        path: `chapter-${chapterIndex}.html`,
        isEscapedText: true,
        async loadHtml() {
            const { blocks } = readChapter(document, startIndex);
            return blocks.map((block) => renderBlock(block, renderLine)).join('');
        },
    }));
}
