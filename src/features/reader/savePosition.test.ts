import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { findBook, updateBookDeviceState } from '@/database/bookRepository';
import { findContent } from '@/database/contentRepository';
import { findPosition } from '@/database/positionRepository';
import { correctEstimatedPosition, saveReadingPosition, type PositionUpdate } from './savePosition';

const CHAPTER_TEXTS = ['a'.repeat(100), 'b'.repeat(100), 'c'.repeat(800)];

async function createTestContext(chapterTexts = CHAPTER_TEXTS, format: 'epub' | 'pdf' = 'epub') {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, chapterTexts, { format });
    const content = (await findContent(core.contentDatabase, book.contentId))!;
    return {
        core,
        book,
        content,
        save: (chapterIndex: number, offset: number, update: Partial<PositionUpdate> = {}) =>
            saveReadingPosition(core, {
                book,
                content,
                locator: { chapterIndex, offset },
                canFinish: true,
                ...update,
            }),
        readPosition: () => findPosition(core.libraryDatabase, book.id),
        readFinishedAt: async () => (await findBook(core.libraryDatabase, book.id))?.finishedAt,
    };
}

test('stores the locator with its quote, progress and chapter', async () => {
    const { core, book, save, readPosition } = await createTestContext([
        'Low tide. ',
        'High tide.',
    ]);

    await save(1, 5);

    expect(await readPosition()).toEqual({
        bookId: book.id,
        locator: { chapterIndex: 1, offset: 5 },
        quote: { prefix: 'High ', exact: 'tide.', suffix: '' },
        progressPct: 75,
        chapterLabel: 'Chapter 2',
        modifiedAt: core.clock.now(),
    });
});

test('never ends a quote inside an emoji', async () => {
    const { save, readPosition } = await createTestContext([`a${'🌊'.repeat(100)}`]);

    await save(0, 0);

    expect((await readPosition())?.quote?.exact).toMatch(/^a(🌊)+$/u);
});

test('counts pages, not characters, in a PDF', async () => {
    const { save, readPosition } = await createTestContext([...CHAPTER_TEXTS, ''], 'pdf');

    await save(1, 0);

    expect((await readPosition())?.progressPct).toBe(50);
});

test('counts the last page as 100%', async () => {
    const { save, readPosition } = await createTestContext();

    await save(2, 0, { isAtEnd: true });

    expect((await readPosition())?.progressPct).toBe(100);
});

test.each([
    ['finishes a book read to 98%', 780, true, true],
    ['does not finish a book read to 97.9%', 779, true, false],
    ['does not finish a book by a jump', 799, false, false],
])('%s', async (_title, offset, canFinish, isFinished) => {
    const { core, save, readFinishedAt } = await createTestContext();

    await save(2, offset, { canFinish });

    expect(await readFinishedAt()).toBe(isFinished ? core.clock.now() : null);
});

test('does not finish a book at the end of the part that has converted', async () => {
    const { content, save, readFinishedAt } = await createTestContext();

    await save(2, 799, { content: { ...content, isComplete: false } });

    expect(await readFinishedAt()).toBeNull();
});

test('corrects the progress that was estimated during conversion', async () => {
    const { core, book, content, save, readPosition } = await createTestContext();
    const partialContent = {
        ...content,
        isComplete: false,
        chapters: content.chapters.slice(0, 2),
    };
    await save(1, 50, { content: partialContent });
    const estimatedPosition = await readPosition();

    await correctEstimatedPosition(core, book, book.contentId);

    expect(estimatedPosition?.progressPct).toBe(50);
    expect(await readPosition()).toEqual({ ...estimatedPosition, progressPct: 15 });
});

test('drops a position in a file that has been replaced', async () => {
    const { core, book, save, readPosition } = await createTestContext();
    await updateBookDeviceState(core.libraryDatabase, book.id, { contentId: core.createId() });

    await save(1, 0);

    expect(await readPosition()).toBeNull();
});
