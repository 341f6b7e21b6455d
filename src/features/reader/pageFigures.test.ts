import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { findContent } from '@/database/contentRepository';
import { correctPageFigures } from './pageFigures';

const PAGE_LENGTH = 100;
const PAGE_COUNT = 20;

/** Returns the pages left on page `pageIndex` of one chapter with contents entries at `entryOffsets`. */
async function countPagesLeft(pageIndex: number, entryOffsets: number[]): Promise<number | null> {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, ['a'.repeat(PAGE_COUNT * PAGE_LENGTH)]);
    const content = (await findContent(core.contentDatabase, book.contentId))!;
    const toLocator = (offset: number) => ({ chapterIndex: 0, offset });
    const toc = entryOffsets.map((offset) => ({
        label: 'Part',
        depth: 0,
        locator: toLocator(offset),
    }));
    const start = toLocator(pageIndex * PAGE_LENGTH);
    return correctPageFigures(
        { book, content: { ...content, toc } },
        {
            cause: 'turn',
            locator: start,
            visibleRange: { start, end: toLocator(start.offset + PAGE_LENGTH) },
            pageNumber: pageIndex + 1,
            pageCount: PAGE_COUNT,
            pagesLeftInChapter: PAGE_COUNT - pageIndex - 1,
            isAtEnd: false,
        },
    ).pagesLeftInChapter;
}

test('counts the pages up to the next contents entry of the same file', async () => {
    expect(await countPagesLeft(1, [0, 450, 1200])).toBe(3);
});

test('counts no page when the next entry starts the next page', async () => {
    expect(await countPagesLeft(4, [0, 500])).toBe(0);
});

test('counts to the end of the file after its last entry', async () => {
    expect(await countPagesLeft(12, [0, 500, 1200])).toBe(7);
});
