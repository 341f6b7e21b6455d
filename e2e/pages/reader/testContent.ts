import type { Core } from '@/core/core';
import { insertChapters } from '@/database/chapterRepository';
import { completeContent, findContent, insertContent } from '@/database/contentRepository';
import { insertSegments } from '@/database/segmentRepository';
import { insertStylesheets } from '@/database/stylesheetRepository';
import {
    IMAGE_CHARACTER,
    RESOURCE_URL_PREFIX,
    type BookContent,
    type Presentation,
    type Segment,
} from '@/domain/content';
import type { LocatorRange } from '@/domain/locator';
import { getResourceDirectory } from '@/domain/storagePaths';

export interface TestBook {
    /** The HTML of each segment of each chapter, without character references. */
    readonly chapters: readonly (readonly string[])[];
    readonly css?: string;
    readonly presentation?: Partial<Presentation>;
    readonly viewport?: Segment['viewport'];
    readonly resources?: Readonly<Record<string, string>>;
}

const WORDS =
    'the tide had left a line of salt along her road and nobody remembered lanterns'.split(' ');

/** Returns paragraphs of uneven length, each starting with a word that occurs once in the book. */
export function createParagraphs(label: string, paragraphCount: number): string {
    return Array.from({ length: paragraphCount }, (_, paragraphIndex) => {
        const words = Array.from(
            { length: 20 + ((paragraphIndex * 37) % 53) },
            (_word, wordIndex) => WORDS[(paragraphIndex + wordIndex * wordIndex) % WORDS.length],
        );
        return `<p>${label}p${paragraphIndex} ${words.join(' ')}.</p>\n`;
    }).join('');
}

/** Returns a book whose chapters have `segmentCounts` segments of about three phone pages each. */
export function createProseBook(segmentCounts: readonly number[], paragraphCount = 10): TestBook {
    return {
        chapters: segmentCounts.map((segmentCount, chapterIndex) =>
            Array.from({ length: segmentCount }, (_, segmentIndex) =>
                createParagraphs(`c${chapterIndex}s${segmentIndex}`, paragraphCount),
            ),
        ),
    };
}

export function toPlainText(html: string): string {
    return html
        .replace(/<rt>.*?<\/rt>/g, '')
        .replace(/<img[^>]*>/g, IMAGE_CHARACTER)
        .replace(/<[^>]*>/g, '');
}

export function getChapterText(book: TestBook, chapterIndex: number): string {
    return toPlainText(book.chapters[chapterIndex]!.join(''));
}

/** Stores `book` as the converter would. */
export async function storeTestBook(core: Core, book: TestBook): Promise<BookContent> {
    const { contentDatabase: database } = core;
    const contentId = core.createId();
    const bookNumber = await insertContent(database, {
        contentId,
        converterVersion: 1,
        chapterCount: book.chapters.length,
        presentation: {
            layout: 'reflowable',
            direction: 'ltr',
            writingMode: 'horizontal',
            ...book.presentation,
        },
    });
    if (book.css)
        await insertStylesheets(database, bookNumber, [{ stylesheetIndex: 0, css: book.css }]);
    for (const [name, data] of Object.entries(book.resources ?? {})) {
        await core.files.write(`${getResourceDirectory(contentId)}/${name}`, data);
    }
    for (const [chapterIndex, htmlSegments] of book.chapters.entries()) {
        const segments = htmlSegments.map((html, index) => ({
            chapterIndex,
            startOffset: toPlainText(htmlSegments.slice(0, index).join('')).length,
            html,
            htmlAttributes: {},
            bodyAttributes: {},
            stylesheetIndexes: book.css ? [0] : [],
            viewport: book.viewport ?? null,
        }));
        await insertSegments(database, bookNumber, segments);
        await insertChapters(database, bookNumber, [
            {
                chapterIndex,
                label: `Chapter ${chapterIndex + 1}`,
                textLength: getChapterText(book, chapterIndex).length,
                segmentOffsets: segments.map((segment) => segment.startOffset),
                anchors: {},
            },
        ]);
    }
    await completeContent(database, contentId, []);
    return (await findContent(database, contentId))!;
}

/** Returns the range of the first occurrence of `text` in a chapter. */
export function findTextRange(book: TestBook, chapterIndex: number, text: string): LocatorRange {
    const offset = getChapterText(book, chapterIndex).indexOf(text);
    return { start: { chapterIndex, offset }, end: { chapterIndex, offset: offset + text.length } };
}

export function getRangeText(book: TestBook, { start, end }: LocatorRange): string {
    return getChapterText(book, start.chapterIndex).slice(start.offset, end.offset);
}

export const TEST_IMAGE = {
    html: `<img src="${RESOURCE_URL_PREFIX}0.svg" width="900" height="2400" alt="">`,
    resources: {
        '0.svg':
            '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="2400"><path d="M0 0 900 2400" stroke="black"/></svg>',
    },
};
