import type { FakeFile } from '@dev/testing/fakeConverter';
import { createDevicePair } from '@dev/testing/syncPair';
import { listLiveBooks } from '@dev/testing/testBooks';
import {
    createRequest,
    getBook,
    importBook,
    markWords,
    readTextAt,
    startImporter,
    waitForQuestion,
} from '@dev/testing/testImporter';
import { listBookmarks } from '@/database/bookmarkRepository';
import { listHighlights, updateHighlight } from '@/database/highlightRepository';
import { readBackup } from '@/features/backup/readBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { writeBackup } from '@/features/backup/writeBackup';
import { setFinished } from '@/features/library/editBooks';

const CHAPTERS = [
    'A heron stood in the shallows until the light went.',
    'Cormorants came later, low and fast over the weir.',
    'By morning only gulls were left to argue about it.',
];

function buildWork(chapterCount: number): FakeFile {
    const work = {
        fandoms: [],
        rating: null,
        tags: [],
        wordCount: null,
        chapterCount,
        plannedChapterCount: null,
    };
    return {
        metadata: { workId: '7', work },
        chapters: ['Preface.', ...CHAPTERS.slice(0, chapterCount)],
    };
}

async function createTestContext() {
    const pair = await createDevicePair();
    const importers = new Map([
        [pair.phone, await startImporter(pair.phone)],
        [pair.tablet, await startImporter(pair.tablet)],
    ]);
    async function importOn(core: typeof pair.phone, file: FakeFile): Promise<string> {
        const importer = importers.get(core)!;
        const bookId = await importBook(core, importer, file);
        await importer.waitUntilIdle();
        pair.advanceClocks(600_000);
        return bookId;
    }
    return { ...pair, importers, importOn };
}

test('a file imported for a synced book opens at the position, with the marks', async () => {
    const { phone, tablet, importOn, syncBoth } = await createTestContext();
    await markWords(phone, await importOn(phone, { chapters: CHAPTERS }), 'only gulls');
    await syncBoth();

    const bookId = await importOn(tablet, { chapters: CHAPTERS });

    const { locator } = await getBook(tablet, bookId);
    expect(await readTextAt(tablet, bookId, locator!, 10)).toBe('only gulls');
    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([
        { bookId, range: { start: locator }, isDetached: false },
    ]);
});

test('a book that arrives while its file is being inspected stays one book', async () => {
    const { phone, tablet, importers, syncBoth } = await createTestContext();
    async function startImport(core: typeof phone) {
        const importer = importers.get(core)!;
        const outcome = importer.importFile(await createRequest(core, { password: 'salt' }));
        const question = await waitForQuestion(importer);
        return function finishImport() {
            question.answer({ isAccepted: true, password: 'salt' });
            return outcome;
        };
    }
    const finishPhoneImport = await startImport(phone);
    const finishTabletImport = await startImport(tablet);
    await finishPhoneImport();
    await syncBoth();

    await finishTabletImport();

    await Promise.all([...importers.values()].map((importer) => importer.waitUntilIdle()));
    expect(await listLiveBooks(tablet)).toMatchObject([{ status: 'ready' }]);
});

test.each([
    { chapterCount: 2, isFinished: true },
    { chapterCount: 3, isFinished: false },
])(
    'after one device finishes 2 chapters, an update to $chapterCount on the other leaves isFinished $isFinished',
    async ({ chapterCount, isFinished }) => {
        const { phone, tablet, importOn, syncBoth } = await createTestContext();
        await importOn(phone, buildWork(1));
        await importOn(tablet, buildWork(1));
        await syncBoth();
        const bookId = await importOn(phone, buildWork(2));
        await markWords(phone, bookId, 'over the weir');
        await setFinished(phone, bookId, true);
        await syncBoth();

        await importOn(tablet, { ...buildWork(chapterCount), nonce: 1 });
        await syncBoth();

        const books = [...(await listLiveBooks(phone)), ...(await listLiveBooks(tablet))];
        expect(books.map((book) => book.finishedAt !== null)).toEqual([isFinished, isFinished]);
    },
);

test('a device without the file lists the marks of an updated work as found', async () => {
    const { phone, tablet, importOn, syncBoth } = await createTestContext();
    await markWords(phone, await importOn(phone, buildWork(1)), 'the shallows');
    await syncBoth();
    await importOn(phone, buildWork(2));

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([{ isDetached: false }]);
    expect(await listBookmarks(tablet.libraryDatabase)).toMatchObject([{ isDetached: false }]);
});

test('a highlight that arrives as not found is painted where this file has its words', async () => {
    const { phone, tablet, importOn, syncBoth } = await createTestContext();
    await markWords(phone, await importOn(phone, buildWork(1)), 'the shallows');
    await syncBoth();
    const [highlight] = await listHighlights(tablet.libraryDatabase);
    const changes = { note: 'Low water', isDetached: true };
    await updateHighlight(tablet.libraryDatabase, highlight!.id, changes, tablet.clock.now());

    await syncBoth();

    expect(await listHighlights(phone.libraryDatabase)).toMatchObject([
        { note: 'Low water', isDetached: false },
    ]);
});

test('a backup made after an update in place restores the marks onto the new version', async () => {
    const { phone, tablet, importOn } = await createTestContext();
    await markWords(phone, await importOn(phone, buildWork(1)), 'the shallows');
    await writeBackup(phone, 'first');
    await importOn(phone, buildWork(2));
    await writeBackup(phone, 'second');
    await restoreBackup(tablet, await readBackup(phone, 'second'));

    const bookId = await importOn(tablet, buildWork(2));

    const { locator } = await getBook(tablet, bookId);
    expect(await readTextAt(tablet, bookId, locator!, 12)).toBe('the shallows');
    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([
        { range: { start: locator }, isDetached: false },
    ]);
});
