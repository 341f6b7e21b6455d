import type { FakeFile } from '@dev/testing/fakeConverter';
import { createFaultyStorage, type FaultKind } from '@dev/testing/faultyStorage';
import { listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import {
    createRequest,
    importBook,
    listOrphans,
    markWords,
    readTextAt,
    startImporter,
} from '@dev/testing/testImporter';
import { openCore, type Core } from '@/core/core';
import { listBookmarks } from '@/database/bookmarkRepository';
import { findContent } from '@/database/contentRepository';
import { listHighlights } from '@/database/highlightRepository';
import { markFileMissing } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { deleteBooks } from '@/features/library/deleteBooks';
import type { Importer, ImportRequest } from './importer';

const WORDS = 'a grey mule called Bishop';
const CHAPTERS = ['Preface.', `She went down the slipway with ${WORDS}, at dusk.`];
const WORK: FakeFile = { metadata: { title: 'Salt', workId: '1' }, chapters: CHAPTERS };
const LONGER_WORK: FakeFile = {
    ...WORK,
    chapters: ['Preface.', 'A prologue.', ...CHAPTERS.slice(1)],
};

interface Scenario {
    /** The file that `run` receives. */
    readonly file: FakeFile;
    setUp?(core: Core, book: Book): Promise<unknown>;
    run(context: {
        core: Core;
        importer: Importer;
        request: ImportRequest;
        book: Book;
    }): Promise<unknown>;
    readonly canDeleteBook?: boolean;
}

const runImport: Scenario['run'] = ({ importer, request }) => importer.importFile(request);

const SCENARIOS: Record<string, Scenario> = {
    'an import and its conversion': { file: { metadata: { title: 'Tide' } }, run: runImport },
    'an update in place': { file: LONGER_WORK, run: runImport },
    'an import from an archive': {
        file: { entries: { 'tide.epub': { metadata: { title: 'Tide' } } } },
        async run({ importer, request }) {
            const outcome = await importer.importFile(request);
            if (outcome.kind !== 'archive') return;
            await importer.importArchiveEntries(outcome.importId, ['tide.epub']);
        },
    },
    'the attachment of a file': {
        file: WORK,
        setUp: (core, book) => markFileMissing(core.libraryDatabase, book.contentId ?? ''),
        run: runImport,
    },
    'a rebuild': {
        file: WORK,
        setUp: (core) => core.contentDatabase.run('UPDATE contents SET converterVersion = 0'),
        run: ({ importer, book }) => importer.prepareBook(book.id),
    },
    'a deletion': {
        file: WORK,
        canDeleteBook: true,
        run: ({ core, book }) => deleteBooks(core, [book.id]),
    },
};

async function expectCompleteBook(core: Core, book: Book): Promise<void> {
    expect(book).toMatchObject({ status: 'ready', searchable: true });
    expect(await core.files.hashFile(book.filePath ?? '')).toBe(book.fileHash);
    expect(await core.files.readText(book.coverPath ?? '')).toBe('cover');
    expect(await findContent(core.contentDatabase, book.contentId ?? '')).toMatchObject({
        isComplete: true,
        converterVersion: 1,
    });
}

async function expectMarksOnWords(core: Core, book: Book): Promise<void> {
    const [highlight] = await listHighlights(core.libraryDatabase, book.id);
    const [bookmark] = await listBookmarks(core.libraryDatabase, book.id);
    expect([highlight?.range.start, bookmark?.locator]).toEqual([book.locator, book.locator]);
    if (book.status === 'missing') expect(book.locator?.chapterIndex).toBe(1);
    else expect(await readTextAt(core, book.id, book.locator!, WORDS.length)).toBe(WORDS);
}

/** Returns false if the scenario ended before the write with `writeIndex`. */
async function runWithFault(scenario: Scenario, kind: FaultKind, writeIndex: number) {
    const core = await createTestCore();
    const firstImporter = await startImporter(core);
    const bookId = await importBook(core, firstImporter, WORK);
    await firstImporter.waitUntilIdle();
    await markWords(core, bookId, WORDS);
    const book = (await listLiveBooks(core))[0]!;
    await scenario.setUp?.(core, book);
    const request = await createRequest(core, scenario.file);

    const storage = createFaultyStorage(core.storageServices);
    const faultyCore = await openCore(storage.services);
    storage.armFault(kind, writeIndex);
    const runApp = async () => {
        const importer = await startImporter(faultyCore);
        await Promise.allSettled([scenario.run({ core: faultyCore, importer, request, book })]);
        await importer.waitUntilIdle();
    };
    await Promise.race([runApp(), storage.killed]);
    await storage.terminate();

    await (await startImporter(core)).waitUntilIdle();
    const books = await listLiveBooks(core);
    expect(await listOrphans(core)).toEqual([]);
    for (const storedBook of books.filter(({ status }) => status !== 'missing')) {
        await expectCompleteBook(core, storedBook);
    }
    const markedBook = books.find(({ id }) => id === bookId);
    if (markedBook) await expectMarksOnWords(core, markedBook);
    else expect(scenario.canDeleteBook).toBe(true);
    return storage.hasFaulted();
}

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

describe.each([
    ['a kill', 'kill'],
    ['a full disk', 'fullDisk'],
] as const)('after %s at each write', (_label, kind) => {
    test.each(Object.entries(SCENARIOS))(
        'of %s, the library is consistent',
        async (_name, scenario) => {
            let writeIndex = 0;
            while (await runWithFault(scenario, kind, writeIndex)) writeIndex += 1;

            expect(writeIndex).toBeGreaterThan(3);
        },
    );
});
