import type { FakeFile } from '@dev/testing/fakeConverter';
import { listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import {
    createRequest,
    getBook,
    importBook,
    listOrphans,
    markWords,
    readTextAt,
    startImporter,
    waitForQuestion,
} from '@dev/testing/testImporter';
import { updateBookDetails } from '@/database/bookRepository';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listHighlights } from '@/database/highlightRepository';
import { createGroup } from '@/features/collections/groups';

const WORDS = 'the captain lost 5 horses';

function writeChapter(day: number): string {
    return `On day ${day} it rained, and the captain lost ${day} horses in ${day * 7} miles of swamp. So ended day ${day}.`;
}

function writeChapters(count: number): string[] {
    return Array.from({ length: count }, (_, index) => writeChapter(index + 1));
}

function buildWork(chapters: readonly string[], title = 'Winter'): FakeFile {
    const work = {
        fandoms: [],
        rating: null,
        tags: [],
        wordCount: null,
        chapterCount: chapters.length,
        plannedChapterCount: null,
    };
    return {
        metadata: { title, workId: '7', work },
        chapters: [`Chapters: ${chapters.length}/?`, ...chapters, 'Thank you for reading.'],
    };
}

/** The library has the 10-chapter version, with the position and marks on `markedWords`. */
async function createTestContext(markedWords = WORDS) {
    const core = await createTestCore();
    const importer = await startImporter(core);
    const bookId = await importBook(core, importer, buildWork(writeChapters(10)));
    await importer.waitUntilIdle();
    await markWords(core, bookId, markedWords);
    const importVersion = async (file: FakeFile) =>
        importer.importFile(await createRequest(core, file));
    return { core, importer, bookId, importVersion };
}

test('leaves one book with its position, marks, tags and statistics after 10 chapters become 12', async () => {
    const { core, bookId, importVersion } = await createTestContext();
    const database = core.libraryDatabase;
    await createGroup(core, 'tag', 'swamp', [bookId]);
    await database.run(`INSERT INTO reading_sessions VALUES ('session', ?, 0, 60000, 3, 60, 5)`, [
        bookId,
    ]);
    const { locator } = await getBook(core, bookId);

    const outcome = await importVersion(buildWork(writeChapters(12)));

    expect(outcome).toEqual({ kind: 'updated', bookId, newChapterCount: 2 });
    expect(await listLiveBooks(core)).toMatchObject([{ id: bookId, locator, newChapterCount: 2 }]);
    expect(await listHighlights(database, bookId)).toMatchObject([
        { range: { start: locator }, isDetached: false },
    ]);
    expect(
        await database.selectAll(
            'SELECT bookId FROM book_tags UNION ALL SELECT bookId FROM reading_sessions',
        ),
    ).toEqual([{ bookId }, { bookId }]);
    expect(await listOrphans(core)).toEqual([]);
});

test('keeps the position and marks on their words when a chapter is inserted before them', async () => {
    const { core, bookId, importVersion } = await createTestContext();

    await importVersion(buildWork(['A prologue, added later.', ...writeChapters(10)]));

    const { locator } = await getBook(core, bookId);
    expect(await readTextAt(core, bookId, locator!, WORDS.length)).toBe(WORDS);
    expect(await listBookmarks(core.libraryDatabase)).toMatchObject([{ locator }]);
    expect(await listHighlights(core.libraryDatabase)).toMatchObject([
        { range: { start: locator }, chapterLabel: 'Chapter 7' },
    ]);
});

test('lists a highlight as not found when its words are edited, and keeps the position there', async () => {
    const { core, bookId, importVersion } = await createTestContext();
    const chapters = writeChapters(10).map((text) =>
        text.replace('lost 5 horses', 'mislaid 5 horses'),
    );

    await importVersion(buildWork(['A prologue, added later.', ...chapters]));

    expect(await listHighlights(core.libraryDatabase)).toMatchObject([
        { isDetached: true, note: 'A note', quote: { exact: WORDS } },
    ]);
    const { locator } = await getBook(core, bookId);
    expect(await readTextAt(core, bookId, locator!, 21)).toBe('the captain mislaid 5');
});

test.each(['So ended day 10.', 'for reading'])(
    'resumes a work finished at "%s" at its new chapter',
    async (markedWords) => {
        const { core, bookId, importVersion } = await createTestContext(markedWords);
        await updateBookDetails(core.libraryDatabase, bookId, { finishedAt: 1 }, 1);

        await importVersion(buildWork(writeChapters(12)));

        expect(await getBook(core, bookId)).toMatchObject({
            locator: { chapterIndex: 11, offset: 0 },
            finishedAt: null,
        });
    },
);

test.each([
    { isAccepted: false, chapterCount: 10 },
    { isAccepted: true, chapterCount: 3 },
])(
    'asks before a shorter version replaces the work (accepted: $isAccepted)',
    async ({ isAccepted, chapterCount }) => {
        const { core, importer, importVersion } = await createTestContext();

        const outcome = importVersion(buildWork(writeChapters(3)));
        const question = await waitForQuestion(importer);
        question.answer({ isAccepted });
        await outcome;

        expect(question.kind).toBe('shorterVersion');
        expect(await listLiveBooks(core)).toMatchObject([{ work: { chapterCount } }]);
        expect(await listOrphans(core)).toEqual([]);
    },
);

test('treats another download of the same text as a duplicate', async () => {
    const { importer, bookId, importVersion } = await createTestContext();

    const outcome = importVersion({ ...buildWork(writeChapters(10)), nonce: 1 });
    (await waitForQuestion(importer)).answer({ isAccepted: false });

    expect(await outcome).toEqual({ kind: 'duplicate', bookId });
});

test('keeps the old version if the new one fails to convert', async () => {
    const { core, bookId, importVersion } = await createTestContext();
    const book = await getBook(core, bookId);

    await importVersion({ ...buildWork(writeChapters(12)), conversionError: 'fileDamaged' });

    expect(await listLiveBooks(core)).toEqual([book]);
    expect(await listOrphans(core)).toEqual([]);
});

test.each([
    { storedTitle: 'Winter', expectedTitle: 'Spring' },
    { storedTitle: 'My title', expectedTitle: 'My title' },
])(
    'gives "$storedTitle" the title "$expectedTitle" when the author renames the work',
    async ({ storedTitle, expectedTitle }) => {
        const { core, bookId, importVersion } = await createTestContext();
        await updateBookDetails(core.libraryDatabase, bookId, { title: storedTitle }, 1);

        await importVersion(buildWork(writeChapters(11), 'Spring'));

        expect(await getBook(core, bookId)).toMatchObject({ title: expectedTitle });
    },
);

test('keeps an author that the user edited', async () => {
    const { core, bookId, importVersion } = await createTestContext();
    await updateBookDetails(core.libraryDatabase, bookId, { author: 'My author' }, 1);

    await importVersion(buildWork(writeChapters(11)));

    expect(await getBook(core, bookId)).toMatchObject({ author: 'My author' });
});

test('attaches another version of the work to its missing book', async () => {
    const { core, bookId, importVersion } = await createTestContext();
    await core.files.remove('books');

    const outcome = await importVersion(buildWork(['A prologue.', ...writeChapters(10)]));

    expect(outcome).toEqual({ kind: 'attached', bookId });
    const { locator } = await getBook(core, bookId);
    expect(await readTextAt(core, bookId, locator!, WORDS.length)).toBe(WORDS);
});
