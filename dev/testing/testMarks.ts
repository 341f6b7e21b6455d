import type { Core } from '@/core/core';
import { findContent } from '@/database/contentRepository';
import type { BookRecord } from '@/domain/book';
import type { HighlightColor } from '@/domain/marks';
import { addBookmark, highlightRange } from '@/features/annotations/markEditing';
import { addTestBookWithText } from './testBooks';

/** Inserts a book with text, and returns functions that mark its first occurrence of some words. */
export async function addMarkableBook(
    core: Core,
    chapterTexts: readonly string[],
    overrides: Partial<BookRecord> = {},
) {
    const book = await addTestBookWithText(core, chapterTexts, overrides);
    const content = (await findContent(core.contentDatabase, book.contentId))!;

    function findLocator(words: string) {
        const chapterIndex = chapterTexts.findIndex((text) => text.includes(words));
        return { chapterIndex, offset: chapterTexts[chapterIndex]!.indexOf(words) };
    }

    return {
        book,
        content,
        bookmarkWords: (words: string) => addBookmark(core, book.id, content, findLocator(words)),
        highlightWords(words: string, color?: HighlightColor) {
            const start = findLocator(words);
            const range = { start, end: { ...start, offset: start.offset + words.length } };
            return highlightRange(core, { bookId: book.id, content, range, color });
        },
    };
}
