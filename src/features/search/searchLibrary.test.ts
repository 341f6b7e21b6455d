import { addTestBook, addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import fc from 'fast-check';
import type { Core } from '@/core/core';
import { parseLibraryQuery } from './libraryQuery';
import { findNameMatches, loadSearchCatalog } from './searchCatalog';
import { createSearchIndexer } from './searchIndexer';
import { searchLibrary } from './searchLibrary';

async function createIndexedLibrary(...bookTexts: string[]) {
    const core = await createTestCore();
    const books = [];
    for (const text of bookTexts) books.push(await addTestBookWithText(core, [text]));
    await createSearchIndexer(core).indexPendingBooks();
    return { core, books };
}

async function listAllResults(core: Core, input: string) {
    const query = parseLibraryQuery(input);
    if (!query) return [];
    let page = await searchLibrary(core, query);
    const results = [...page.results];
    while (page.loadNextPage) {
        page = await page.loadNextPage();
        results.push(...page.results);
    }
    return results;
}

async function listMatchedText(text: string, input: string) {
    const { core } = await createIndexedLibrary(text);
    const [result] = await listAllResults(core, input);
    return (result?.matches ?? []).map(({ range }) =>
        text.slice(range.start.offset, range.end.offset),
    );
}

test.each([
    ['a phrase', 'Salt, and the Long Road home.', 'long road', 'Long Road'],
    ['a phrase across punctuation', 'Wait, she said.', 'wait she', 'Wait, she'],
    ['a prefix', 'Under the moonlight.', 'moonl', 'moonlight'],
    ['a word without its accent', 'At the café now.', 'cafe', 'café'],
    ['a decomposed accent', 'At the cafe\u0301 now.', 'café ', 'cafe\u0301'],
    ['a curly apostrophe', 'She didn’t go.', "didn't", 'didn’t'],
    ['a soft hyphen', 'The light\u00ADhouse stood.', 'lighthouse', 'light\u00ADhouse'],
    ['a ligature', 'The ﬁnal Straße.', 'final strasse', 'ﬁnal Straße'],
    ['a Chinese word', '那座山正当顶上有一块仙石。', '仙石', '仙石'],
    ['a Japanese word', '山路を登りながら、こう考えた。', 'ながら', 'ながら'],
    ['a Latin word between Han characters', '这是iPhone手机', 'iphone', 'iPhone'],
    ['a Russian word', 'Ёлка стояла в углу.', 'елка', 'Ёлка'],
    ['an FTS5 keyword', 'Salt AND pepper.', 'AND', 'AND'],
])('finds %s at its exact offsets', async (_name, text, input, expectedText) => {
    expect(await listMatchedText(text, input)).toEqual([expectedText]);
});

test('matches only whole words after a closing quote', async () => {
    expect(await listMatchedText('Under the moonlight.', '"moon"')).toEqual([]);
});

test('finds a phrase that crosses a chunk boundary once', async () => {
    const text = `${'Filler words here. '.repeat(105)}The boat sank. Nobody came. ${'Filler words here. '.repeat(50)}`;

    expect(await listMatchedText(text, 'sank nobody came')).toEqual(['sank. Nobody came']);
});

test('gives at most 3 snippets for a book', async () => {
    expect(await listMatchedText('The tide turned. '.repeat(900), 'tide')).toHaveLength(3);
});

test('lists each book once across pages, whole words before prefixes', async () => {
    const { core, books } = await createIndexedLibrary(
        'Only moonlight.',
        ...Array<string>(8).fill('The moon and moonlight.'),
    );

    const results = await listAllResults(core, 'moon');

    const expectedBooks = [...books.slice(1), books[0]];
    expect(results.map((result) => result.contentId)).toEqual(
        expectedBooks.map((book) => book?.contentId),
    );
});

test('gives each book its own matches, whether it has none, one or several', async () => {
    const passageWithMatch = `A heron stood. ${'Filler words here. '.repeat(150)}`;
    const { core } = await createIndexedLibrary(
        ...[1, 0, 1, 2, 0, 1, 8, 1].map((count) => `Start. ${passageWithMatch.repeat(count)}`),
    );

    const results = await listAllResults(core, '"heron"');

    expect(results.map((result) => result.matches.length)).toEqual([1, 1, 2, 1, 3, 1]);
});

test('accepts any input without a syntax error', async () => {
    const { core } = await createIndexedLibrary('Some text.');
    const operators = fc
        .array(
            fc.constantFrom('"', '*', '(', ')', ':', '^', '-', '\\', '[', ' ', 'NEAR', 'OR', 'a'),
        )
        .map((parts) => parts.join(''));

    await fc.assert(
        fc.asyncProperty(fc.oneof(operators, fc.string({ unit: 'binary' })), async (input) => {
            await expect(listAllResults(core, input)).resolves.toBeInstanceOf(Array);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('matches a title and an author by word starts in any order', async () => {
    const core = await createTestCore();
    const book = await addTestBook(core, { title: 'Winter Harbour', author: 'Zoë Marsh' });
    await addTestBook(core, { title: 'Midwinter', author: 'Zoë Marsh' });

    const matches = findNameMatches(await loadSearchCatalog(core), parseLibraryQuery('zoe wint')!);

    expect(matches.map((entry) => entry.id)).toEqual([book.id]);
});
