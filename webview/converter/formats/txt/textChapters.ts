import { findChapterHeadings } from '../reflowable/chapterHeadings';
import { escapeHtml } from '../../text/escapeHtml';
import { MAX_CHAPTER_LENGTH } from '../reflowable/limits';
import {
    getAozoraHeadingLevel,
    isAozoraText,
    removeAozoraLegend,
    renderAozoraNotation,
} from './aozora';
import { isLineBlock, parseParagraphs } from './paragraphs';
import type { SourceChapter } from '../../sourceBook';
import type { HeadingLevel } from '../reflowable/chapterHeadings';
import type { Paragraph } from './paragraphs';

const SCENE_BREAK = /^(?:[-*_=~#•]\s*){3,}$/;
const MAX_SUBTITLE_LENGTH = 70;

interface Block {
    readonly lines: string[];
    readonly headingLevel?: HeadingLevel;
}

function findAozoraHeadings(lines: readonly string[]): Map<number, HeadingLevel> {
    const levels = new Map<number, HeadingLevel>();
    lines.forEach((line, index) => {
        const level = getAozoraHeadingLevel(line);
        if (level) levels.set(index, level);
    });
    return levels.size > 0 ? levels : findChapterHeadings(lines);
}

/** Whether the paragraph at `index` is a title directly under a heading, with a blank line below. */
function isSubtitle(paragraphs: readonly Paragraph[], index: number): boolean {
    const [paragraph, next] = paragraphs.slice(index, index + 2);
    if (!paragraph || !next || next.blockIndex === paragraph.blockIndex) return false;
    return paragraph.text.length <= MAX_SUBTITLE_LENGTH && !/[.。"”」]$/.test(paragraph.text);
}

function groupChapters(
    paragraphs: readonly Paragraph[],
    levels: Map<number, HeadingLevel>,
): Block[][] {
    let blocks: Block[] = [];
    const chapters = [blocks];
    let bodyLength = 0;
    paragraphs.forEach(({ text, blockIndex }, index) => {
        const headingLevel = levels.get(index);
        if (bodyLength > (headingLevel ? 0 : MAX_CHAPTER_LENGTH)) {
            blocks = [];
            chapters.push(blocks);
            bodyLength = 0;
        }
        const block = blocks.at(-1);
        const isSameBlock =
            block && !headingLevel && paragraphs[index - 1]?.blockIndex === blockIndex;
        if (isSameBlock && (!block.headingLevel || isSubtitle(paragraphs, index))) {
            block.lines.push(text);
        } else {
            blocks.push({ lines: [text], headingLevel });
        }
        if (!blocks.at(-1)?.headingLevel) bodyLength += text.length;
    });
    return chapters;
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
export function createTextChapters(text: string): SourceChapter[] {
    const isAozora = isAozoraText(text);
    const paragraphs = parseParagraphs(isAozora ? removeAozoraLegend(text) : text);
    const lines = paragraphs.map((paragraph) => paragraph.text);
    const levels = isAozora ? findAozoraHeadings(lines) : findChapterHeadings(lines);
    const renderLine = (line: string) =>
        isAozora ? renderAozoraNotation(escapeHtml(line)) : escapeHtml(line);

    return groupChapters(paragraphs, levels).map((blocks, index) => ({
        path: `chapter-${index}.html`,
        isEscapedText: true,
        loadHtml: async () => blocks.map((block) => renderBlock(block, renderLine)).join(''),
    }));
}
