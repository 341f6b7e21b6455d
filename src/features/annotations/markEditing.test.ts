import { createTestCore } from '@dev/testing/testCore';
import { addMarkableBook } from '@dev/testing/testMarks';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listHighlights } from '@/database/highlightRepository';
import { MAX_NOTE_LENGTH } from '@/domain/marks';
import {
    deleteMarks,
    listBookmarksInRange,
    readRangeQuote,
    restoreMark,
    saveNote,
} from './markEditing';

async function createTestContext() {
    const core = await createTestCore();
    const markable = await addMarkableBook(core, [
        'The grey heron stood.\n',
        'It fished.\n',
        'Then it flew.',
    ]);
    return {
        ...markable,
        core,
        readHighlights: () => listHighlights(core.libraryDatabase, markable.book.id),
    };
}

test('stores a highlight with its words, context and chapter', async () => {
    const { highlightWords, readHighlights } = await createTestContext();

    await highlightWords('heron', 'green');

    expect(await readHighlights()).toMatchObject([
        {
            color: 'green',
            chapterLabel: 'Chapter 1',
            quote: { prefix: 'The grey ', exact: 'heron', suffix: ' stood.\n' },
        },
    ]);
});

test('recolours the highlight of the same range and keeps its note', async () => {
    const { core, highlightWords, readHighlights } = await createTestContext();
    await saveNote(core, (await highlightWords('heron')).id, 'A bird');

    await highlightWords('heron', 'pink');

    expect(await readHighlights()).toMatchObject([{ color: 'pink', note: 'A bird' }]);
});

test('lists overlapping highlights in reading order', async () => {
    const { highlightWords, readHighlights } = await createTestContext();

    await highlightWords('heron stood');
    await highlightWords('grey heron');

    expect((await readHighlights()).map(({ quote }) => quote.exact)).toEqual([
        'grey heron',
        'heron stood',
    ]);
});

test('quotes a range that crosses chapters', async () => {
    const { core, content } = await createTestContext();
    const range = { start: { chapterIndex: 0, offset: 15 }, end: { chapterIndex: 2, offset: 4 } };

    expect((await readRangeQuote(core, content, range)).exact).toBe('stood.\nIt fished.\nThen');
});

test('removes a note that is saved blank', async () => {
    const { core, highlightWords, readHighlights } = await createTestContext();
    const { id } = await highlightWords('heron');
    await saveNote(core, id, 'A bird');

    await saveNote(core, id, ' \n');

    expect(await readHighlights()).toMatchObject([{ note: null }]);
});

test('refuses a note past the limit and keeps the previous one', async () => {
    const { core, highlightWords, readHighlights } = await createTestContext();
    const { id } = await highlightWords('heron');
    const longestNote = 'n'.repeat(MAX_NOTE_LENGTH);
    await saveNote(core, id, longestNote);

    await expect(saveNote(core, id, `${longestNote}n`)).rejects.toMatchObject({
        code: 'noteTooLong',
    });

    expect(await readHighlights()).toMatchObject([{ note: longestNote }]);
});

test('leaves a tombstone for a deleted highlight', async () => {
    const { core, highlightWords } = await createTestContext();
    const highlight = await highlightWords('heron');
    core.clock.advance(5000);

    await deleteMarks(core, [highlight]);

    expect(
        await core.libraryDatabase.selectAll('SELECT deletedAt, modifiedAt FROM highlights'),
    ).toEqual([{ deletedAt: core.clock.now(), modifiedAt: core.clock.now() }]);
});

test('restores a deleted highlight under a new id', async () => {
    const { core, highlightWords, readHighlights } = await createTestContext();
    const highlight = await highlightWords('heron', 'blue');
    await deleteMarks(core, [highlight]);

    await restoreMark(core, highlight);

    expect(await readHighlights()).toEqual([
        { ...highlight, id: expect.not.stringMatching(highlight.id) },
    ]);
});

test.each([
    [0, 10, 1],
    [9, 9, 1],
    [0, 9, 0],
    [10, 20, 0],
])(
    'a page from offset %i to %i has %i bookmarks at offset 9',
    async (startOffset, endOffset, expectedCount) => {
        const { core, bookmarkWords } = await createTestContext();
        await bookmarkWords('heron');
        const range = {
            start: { chapterIndex: 0, offset: startOffset },
            end: { chapterIndex: 0, offset: endOffset },
        };

        expect(listBookmarksInRange(await listBookmarks(core.libraryDatabase), range)).toHaveLength(
            expectedCount,
        );
    },
);
