import { createTestCore } from '@dev/testing/testCore';
import { addMarkableBook } from '@dev/testing/testMarks';
import { updateBookDetails } from '@/database/bookRepository';
import { saveNote } from './markEditing';
import { filterMarks, listLibraryMarks, type MarkFilter } from './markLibrary';

async function createTestContext() {
    const core = await createTestCore();
    const north = await addMarkableBook(core, ['The café shut.'], { title: 'North' });
    const south = await addMarkableBook(core, ['A heron stood.'], { title: 'South' });
    await north.highlightWords('café', 'green');
    core.clock.advance(1000);
    await saveNote(core, (await south.highlightWords('heron')).id, 'Grey, I think');
    core.clock.advance(1000);
    await south.bookmarkWords('stood');

    async function findQuotes(filter: Partial<MarkFilter>) {
        const items = await listLibraryMarks(core);
        return filterMarks(items, {
            query: '',
            kind: 'all',
            color: null,
            bookId: null,
            ...filter,
        }).map(({ mark }) => mark.quote?.exact);
    }
    return { core, north, south, findQuotes };
}

test.each<[Partial<MarkFilter>, string[]]>([
    [{}, ['stood.', 'heron', 'café']],
    [{ kind: 'highlights' }, ['heron', 'café']],
    [{ kind: 'notes' }, ['heron']],
    [{ kind: 'bookmarks' }, ['stood.']],
    [{ color: 'green' }, ['café']],
    [{ query: 'cafe' }, ['café']],
    [{ query: 'grey' }, ['heron']],
    [{ query: 'south' }, ['stood.', 'heron']],
])('the filter %j gives %j', async (filter, expectedQuotes) => {
    const { findQuotes } = await createTestContext();

    expect(await findQuotes(filter)).toEqual(expectedQuotes);
});

test('filters by book', async () => {
    const { north, findQuotes } = await createTestContext();

    expect(await findQuotes({ bookId: north.book.id })).toEqual(['café']);
});

test('omits the marks of a deleted book', async () => {
    const { core, south, findQuotes } = await createTestContext();

    await updateBookDetails(core.libraryDatabase, south.book.id, { deletedAt: 1 }, 1);

    expect(await findQuotes({})).toEqual(['café']);
});
