import fc from 'fast-check';
import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { findIndexProgress } from '@/database/searchIndexRepository';
import { insertTextChunks, listTextChunks } from '@/database/textChunkRepository';
import { indexBook } from '@/features/search/searchIndexer';
import { createMatchSnippet, searchBook } from './searchBook';

async function searchChapters(chapterTexts: string[], query: string, maxMatchCount?: number) {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, chapterTexts);
    return searchBook(core, contentId, query, { maxMatchCount });
}

async function findMatchedTexts(text: string, query: string): Promise<string[]> {
    const matches = await searchChapters([text], query);
    return matches.map(({ range }) => text.slice(range.start.offset, range.end.offset));
}

test.each([
    ['a curly apostrophe', 'She didn’t go.', "didn't", ['didn’t']],
    ['a straight apostrophe', "She didn't go.", 'didn’t', ["didn't"]],
    ['an accent', 'At the café, the CAFÉ.', 'cafe', ['café', 'CAFÉ']],
    ['a combining accent', 'The cafe\u0301 shut.', 'café', ['cafe\u0301']],
    ['soft hyphens', 'An ex\u00ADtra\u00ADor\u00ADdinary day', 'traord', ['tra\u00ADor\u00ADd']],
    ['part of a word', 'Unbelievable', 'liev', ['liev']],
    ['other spacing', 'Mr.\u00A0Darcy\nbowed', 'mr. darcy  bowed', ['Mr.\u00A0Darcy\nbowed']],
    ['CJK text', '吾輩は猫である。', '猫で', ['猫で']],
    ['Cyrillic case', 'Ёлка и ЕЛКА', 'ёлка', ['Ёлка', 'ЕЛКА']],
    ['Hebrew vowel signs', 'שָׁלוֹם', 'שלום', ['שָׁלוֹם']],
    ['ligatures', 'Straße, Cæsar', 'strasse, caesar', ['Straße, Cæsar']],
    ['text after emoji', '🌊🌊 tide 🌙 out', 'tide 🌙', ['tide 🌙']],
    ['pattern syntax as text', 'f(x) [^a-z] \\d .*', '[^a-z] \\d .*', ['[^a-z] \\d .*']],
])('finds the exact words despite %s', async (_case, text, query, expectedTexts) => {
    expect(await findMatchedTexts(text, query)).toEqual(expectedTexts);
});

test.each([
    ['мой', 'Мой дом, мои книги', 'Мой'],
    ['мои', 'Мой дом, мои книги', 'мои'],
    ['かぎ', 'かき、かぎ', 'かぎ'],
    ['かき', 'かき、かぎ', 'かき'],
    ['사랑', '사라, 사랑', '사랑'],
    ['사라', '사라, 사랑', '사라'],
])('finds %s, and no other letter, in decomposed text', async (query, text, expectedText) => {
    expect(await findMatchedTexts(text.normalize('NFD'), query)).toEqual([
        expectedText.normalize('NFD'),
    ]);
});

test.each(['a', ' a ', '\u00AD\u00AD'])('finds nothing for the short query %j', async (query) => {
    expect(await findMatchedTexts('a banana', query)).toEqual([]);
});

test('finds a phrase that crosses a chunk boundary', async () => {
    const text = 'The tide went out. '.repeat(300);

    expect(await findMatchedTexts(text, 'out. The')).toHaveLength(299);
});

test('locates matches in reading order across batches and empty chapters', async () => {
    const longText = 'salt and wind '.repeat(30_000);

    const matches = await searchChapters([`${longText}A heron.`, '', 'One heron.'], 'heron');

    expect(matches.map(({ range }) => range.start)).toEqual([
        { chapterIndex: 0, offset: longText.length + 2 },
        { chapterIndex: 2, offset: 4 },
    ]);
});

test('reads only the chapters that textCache lacks', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['No bird.', 'One heron.']);
    const textCache = ['A cached heron.'];

    const matches = await searchBook(core, contentId, 'heron', { textCache });

    expect(matches.map(({ passage }) => passage.text)).toEqual(['A cached heron.', 'One heron.']);
    expect(textCache).toHaveLength(2);
});

test('stops at maxMatchCount', async () => {
    expect(await searchChapters(['no no no', 'no no'], 'no', 4)).toHaveLength(4);
});

test('gives a match its surrounding words as a snippet', async () => {
    const matches = await searchChapters(['The grey heron stood still.'], 'heron');

    expect(matches.map(createMatchSnippet)).toEqual([
        { before: 'The grey ', match: 'heron', after: ' stood still.' },
    ]);
});

describe('with a word list', () => {
    const FILLER = 'The tide went out over the salt flats. '.repeat(25);
    const RARE_WORDS = [
        'Héron',
        'be\u00ADloved🥰',
        'LOVED',
        'didn’t',
        'Straße',
        '1,914',
        'ΟΔΟΣ',
        '吾輩は猫',
        'ﬁne',
        'cafe\u0301',
        'İzmir',
        '한글',
    ];
    const sentences = fc.array(fc.constantFrom(...RARE_WORDS), { minLength: 1, maxLength: 3 });
    const chapterTexts = [1, 2].map((seed) =>
        fc
            .sample(sentences, { seed, numRuns: 12 })
            .map((words) => `${FILLER.repeat(20)}${words.join(' ')}. `)
            .join(''),
    );

    async function createBooks() {
        const core = await createTestCore();
        const plainBook = await addTestBookWithText(core, chapterTexts);
        const indexedBook = await addTestBookWithText(core, chapterTexts);
        await indexBook(core, indexedBook.contentId);
        return { core, plainId: plainBook.contentId, indexedId: indexedBook.contentId };
    }

    test('finds the same matches and snippets as without', async () => {
        const { core, plainId, indexedId } = await createBooks();
        async function listResults(contentId: string, query: string) {
            const matches = await searchBook(core, contentId, query, { maxMatchCount: 50 });
            return matches.map((match) => [match.range, createMatchSnippet(match)]);
        }
        const query = fc
            .tuple(sentences, fc.nat(12), fc.integer({ min: 2, max: 20 }))
            .map(([words, start, length]) =>
                [...`flats. ${words.join(' ')}. The`].slice(start, start + length).join(''),
            );

        const property = fc.asyncProperty(query, async (text) => {
            expect(await listResults(indexedId, text)).toEqual(await listResults(plainId, text));
        });

        await fc.assert(property, { seed: 1, numRuns: 300 });
    });

    test('finds a match that runs through a short chunk into the next', async () => {
        const core = await createTestCore();
        const { contentId } = await addTestBookWithText(core, [FILLER.repeat(300), '']);
        const chunkCount = (await listTextChunks(core.contentDatabase, contentId, 0, 1000)).length;
        const { bookNumber } = (await findIndexProgress(core.contentDatabase, contentId))!;
        const chunks = ['A heron. ', 'No! ', 'The tide. '].map((text, index, texts) => ({
            chunkNo: chunkCount + index,
            chapterIndex: 1,
            startOffset: texts.slice(0, index).join('').length,
            text,
            sentenceOffsets: [0],
        }));
        await insertTextChunks(core.contentDatabase, bookNumber, chunks);
        await indexBook(core, contentId);

        expect(await searchBook(core, contentId, 'heron. No! The')).toHaveLength(1);
    });

    test('reads no whole chapter for a rare word', async () => {
        const { core, indexedId } = await createBooks();
        const textCache: string[] = [];

        const matches = await searchBook(core, indexedId, 'eron', { textCache });

        expect(matches).not.toEqual([]);
        expect(textCache).toEqual([]);
    });
});
