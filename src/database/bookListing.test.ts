import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Core } from '@/core/core';
import { ALL_BOOKS, bookSortSchema } from '@/domain/bookListing';
import { countBooks, listBooks, type BookListQuery } from './bookListing';
import { updateBookDetails } from './bookRepository';
import { savePosition } from './positionRepository';

async function listTitles(core: Core, query: Partial<BookListQuery>): Promise<string[]> {
    const books = await listBooks(core.libraryDatabase, {
        filter: ALL_BOOKS,
        sort: 'title',
        limit: 10,
        ...query,
    });
    return books.map((book) => book.title);
}

async function createSampleLibrary(): Promise<Core> {
    const core = await createTestCore();
    await addTestBook(core, { title: 'Dunes', author: 'Zoe Abbot', addedAt: 3, favorite: true });
    await addTestBook(core, { title: 'The Bay', addedAt: 2, finishedAt: 5 });
    const { id } = await addTestBook(core, {
        title: 'Cliffs',
        author: 'Ann Young',
        addedAt: 1,
        lastOpenedAt: 9,
    });
    await addTestBook(core, { title: 'Deleted', addedAt: 4, favorite: true, deletedAt: 8 });
    await savePosition(core.libraryDatabase, {
        bookId: id,
        locator: { chapterIndex: 1, offset: 0 },
        quote: null,
        progressPct: 40,
        chapterLabel: null,
        modifiedAt: 9,
    });
    return core;
}

test.each([
    ['recent', ['Cliffs', 'Dunes', 'The Bay']],
    ['added', ['Dunes', 'The Bay', 'Cliffs']],
    ['title', ['The Bay', 'Cliffs', 'Dunes']],
    ['author', ['Dunes', 'Cliffs', 'The Bay']],
] as const)('sorts by %s', async (sort, expectedTitles) => {
    expect(await listTitles(await createSampleLibrary(), { sort })).toEqual(expectedTitles);
});

test.each([
    ['favorites', 'Dunes'],
    ['unread', 'Dunes'],
    ['reading', 'Cliffs'],
    ['finished', 'The Bay'],
] as const)('filters %s books', async (kind, expectedTitle) => {
    expect(await listTitles(await createSampleLibrary(), { filter: { kind } })).toEqual([
        expectedTitle,
    ]);
});

test.each(bookSortSchema.options)(
    'a limit keeps the leading books of the %s order',
    async (sort) => {
        const core = await createSampleLibrary();
        const allTitles = await listTitles(core, { sort });

        expect(await listTitles(core, { sort, limit: 2 })).toEqual(allTitles.slice(0, 2));
    },
);

test('does not count deleted books', async () => {
    const { libraryDatabase } = await createSampleLibrary();

    expect(await countBooks(libraryDatabase, ALL_BOOKS)).toBe(3);
});

test('sorts a renamed book by its new title', async () => {
    const core = await createTestCore();
    const { id } = await addTestBook(core, { title: 'Alder' });
    await addTestBook(core, { title: 'Birch' });
    await listTitles(core, {});

    await updateBookDetails(core.libraryDatabase, id, { title: 'Cedar' }, 1);

    expect(await listTitles(core, {})).toEqual(['Birch', 'Cedar']);
});
