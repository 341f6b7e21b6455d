import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { listChunksWithContext, listTextChunks, readQuote, readText } from './textChunkRepository';

const CHAPTER_TEXT = Array.from(
    { length: 400 },
    (_, index) => `Sentence ${index} ends here. `,
).join('');

test('reads text across chunk boundaries', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['Preface.', CHAPTER_TEXT]);

    const text = await readText(
        core.contentDatabase,
        contentId,
        { chapterIndex: 1, offset: 1990 },
        6100,
    );

    expect(text).toBe(CHAPTER_TEXT.slice(1990, 6100));
});

test('reads a quote whose context stops at the chapter edges', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['Before.', 'One two three', 'After.']);

    const quote = await readQuote(
        core.contentDatabase,
        contentId,
        { chapterIndex: 1, offset: 4 },
        7,
    );

    expect(quote).toEqual({ prefix: 'One ', exact: 'two', suffix: ' three' });
});

test('lists the chunks of one book only', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['First.', 'Second.']);
    await addTestBookWithText(core, ['Another book.']);

    const chunks = await listTextChunks(core.contentDatabase, contentId, 1, 10);

    expect(chunks.map((chunk) => chunk.text)).toEqual(['Second.']);
});

test('gives a chunk the adjoining text as its context', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, [CHAPTER_TEXT]);

    const [chunk] = await listChunksWithContext(core.contentDatabase, contentId, [1], 30);

    const { startOffset, before, text, after } = chunk!;
    expect(before + text + after).toBe(
        CHAPTER_TEXT.slice(startOffset - 30, startOffset + text.length + 30),
    );
});

test('takes no context from another chapter', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['Before.', 'One two.', 'After.']);

    const chunks = await listChunksWithContext(core.contentDatabase, contentId, [1], 2);

    expect(chunks).toEqual([
        { chapterIndex: 1, startOffset: 0, before: '', text: 'One two.', after: '' },
    ]);
});
