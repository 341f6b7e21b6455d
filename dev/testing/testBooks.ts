import type { Core } from '@/core/core';
import { insertBook, selectBooks } from '@/database/bookRepository';
import { insertChapters } from '@/database/chapterRepository';
import { completeContent, insertContent } from '@/database/contentRepository';
import { insertTextChunks } from '@/database/textChunkRepository';
import { type Book, type BookRecord } from '@/domain/book';
import { TARGET_CHUNK_LENGTH, type TextChunk } from '@/domain/content';
import { getBookFilePath } from '@/domain/storagePaths';

export type TestBook = BookRecord & { readonly contentId: string };

/** Inserts a ready book without a file or converted output. */
export async function addTestBook(
    core: Core,
    overrides: Partial<BookRecord> = {},
): Promise<TestBook> {
    const contentId = core.createId();
    const book = {
        id: core.createId(),
        title: 'The Salt Road',
        author: null,
        description: null,
        subjects: [],
        series: null,
        seriesIndex: null,
        language: 'en',
        format: 'epub',
        fileName: 'the-salt-road.epub',
        fileSize: 1000,
        fileHash: contentId.replaceAll('-', '').repeat(2),
        pageCount: null,
        sourceUrl: null,
        sourceArchivePath: null,
        workId: null,
        work: null,
        isCopy: false,
        favorite: false,
        addedAt: core.clock.now(),
        finishedAt: null,
        deletedAt: null,
        status: 'ready',
        errorCode: null,
        contentId,
        filePath: getBookFilePath(contentId, overrides.format ?? 'epub'),
        coverPath: null,
        isIndexed: false,
        searchable: true,
        lastOpenedAt: null,
        newChapterCount: 0,
        modifiedAt: core.clock.now(),
        ...overrides,
    } satisfies BookRecord;
    await insertBook(core.libraryDatabase, book);
    return book as TestBook;
}

export function listLiveBooks(core: Core): Promise<Book[]> {
    return selectBooks(core.libraryDatabase, 'WHERE deletedAt IS NULL ORDER BY title, isCopy');
}

function splitIntoChunks(chapterTexts: readonly string[]): TextChunk[] {
    const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
    const chunks: (TextChunk & { text: string; sentenceOffsets: number[] })[] = [];
    for (const [chapterIndex, chapterText] of chapterTexts.entries()) {
        for (const { segment, index } of segmenter.segment(chapterText)) {
            const chunk = chunks.at(-1);
            if (chunk && index > 0 && chunk.text.length < TARGET_CHUNK_LENGTH) {
                chunk.sentenceOffsets.push(chunk.text.length);
                chunk.text += segment;
            } else {
                chunks.push({
                    chunkNo: chunks.length,
                    chapterIndex,
                    startOffset: index,
                    text: segment,
                    sentenceOffsets: [0],
                });
            }
        }
    }
    return chunks;
}

/** Stores `chapterTexts` as the plain text of `contentId`, with chapters named "Chapter 1" onwards. */
export async function addTestContent(
    core: Core,
    contentId: string,
    chapterTexts: readonly string[],
): Promise<void> {
    const chapters = chapterTexts.map((text, chapterIndex) => ({
        chapterIndex,
        label: `Chapter ${chapterIndex + 1}`,
        textLength: text.length,
        segmentOffsets: [0],
        anchors: {},
    }));
    const toc = chapters.map(({ label, chapterIndex }) => ({
        label,
        depth: 0,
        locator: { chapterIndex, offset: 0 },
    }));
    await core.contentDatabase.runTransaction(async (transaction) => {
        const bookNumber = await insertContent(transaction, {
            contentId,
            converterVersion: 1,
            chapterCount: chapters.length,
            presentation: { layout: 'reflowable', direction: 'ltr', writingMode: 'horizontal' },
        });
        await insertTextChunks(transaction, bookNumber, splitIntoChunks(chapterTexts));
        await insertChapters(transaction, bookNumber, chapters);
        await completeContent(transaction, contentId, toc);
    });
}

/** Inserts a ready book with converted text. */
export async function addTestBookWithText(
    core: Core,
    chapterTexts: readonly string[],
    overrides: Partial<BookRecord> = {},
): Promise<TestBook> {
    const book = await addTestBook(core, overrides);
    await addTestContent(core, book.contentId, chapterTexts);
    return book;
}
