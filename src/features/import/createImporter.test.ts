import { listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import {
    createRequest,
    getBook,
    importBook,
    listOrphans,
    markWords,
    startImporter,
    waitForQuestion,
} from '@dev/testing/testImporter';
import { updateBookDetails } from '@/database/bookRepository';
import { listHighlights } from '@/database/highlightRepository';
import { AppError } from '@/domain/errors';
import { MAX_FILE_SIZE } from '@/domain/formats';
import { COVER_DELAY_MS } from './deferredCover';

const BOOK = { metadata: { title: 'Salt', author: 'Quill' }, chapters: ['The sea had left.'] };
const SOURCE_URL = 'https://example.org/works/1';

async function createTestContext() {
    const core = await createTestCore();
    return { core, importer: await startImporter(core) };
}

test('stores a ready book with its metadata, cover and text', async () => {
    const { core, importer } = await createTestContext();

    const bookId = await importBook(core, importer, BOOK);
    await importer.waitUntilIdle();

    expect(await getBook(core, bookId)).toMatchObject({
        ...BOOK.metadata,
        status: 'ready',
        searchable: true,
        coverPath: expect.any(String),
    });
});

test('gives an EPUB its cover without waiting for its conversion', async () => {
    const core = await createTestCore();
    const importer = await startImporter(core, () => new Promise(() => undefined));
    const bookId = await importBook(core, importer, BOOK);
    const coverCommit = new Promise<void>((resolve) =>
        core.libraryDatabase.subscribe(async () => {
            if ((await getBook(core, bookId)).coverPath) resolve();
        }),
    );

    await core.clock.advance(COVER_DELAY_MS);

    await coverCommit;
    expect(await core.files.readText((await getBook(core, bookId)).coverPath!)).toBe('cover');
});

test('takes the title from the file name if the file declares none', async () => {
    const { core, importer } = await createTestContext();

    await importer.importFile(await createRequest(core, {}, 'Field notes.epub'));

    expect(await listLiveBooks(core)).toMatchObject([{ title: 'Field notes' }]);
});

test('refuses a file over 2 GB', async () => {
    const { core, importer } = await createTestContext();
    const request = { ...(await createRequest(core, BOOK)), size: MAX_FILE_SIZE + 1 };

    expect(await importer.importFile(request)).toEqual({
        kind: 'failed',
        errorCode: 'fileTooLarge',
    });
});

test('refuses a file that would fill the disk', async () => {
    const core = await createTestCore();
    const importer = await startImporter({
        ...core,
        files: { ...core.files, getFreeSpace: async () => 1000 },
    });

    const outcome = await importer.importFile(await createRequest(core, BOOK));

    expect(outcome).toEqual({ kind: 'failed', errorCode: 'storageFull' });
});

test.each(['formatUnsupported', 'drmProtected', 'archiveProtected'] as const)(
    'leaves nothing of a file refused with %s',
    async (errorCode) => {
        const { core, importer } = await createTestContext();

        const outcome = await importer.importFile(
            await createRequest(core, { inspectionError: errorCode }),
        );

        expect(outcome).toEqual({ kind: 'failed', errorCode });
        expect([...(await listLiveBooks(core)), ...(await listOrphans(core))]).toEqual([]);
    },
);

test('keeps a corrupt file as one failed book, however often it is imported', async () => {
    const { core, importer } = await createTestContext();
    const request = await createRequest(core, { inspectionError: 'fileDamaged' });

    await importer.importFile(request);
    await importer.importFile(request);

    expect(await listLiveBooks(core)).toMatchObject([
        { status: 'failed', errorCode: 'fileDamaged' },
    ]);
});

test.each(['inspectionError', 'conversionError'])(
    'leaves nothing of a download that fails with %s',
    async (errorKey) => {
        const { core, importer } = await createTestContext();
        const request = await createRequest(core, { [errorKey]: 'fileDamaged' });

        const outcome = await importer.importFile({ ...request, sourceUrl: SOURCE_URL });
        await importer.waitUntilIdle();

        expect(outcome).toEqual({ kind: 'failed', errorCode: 'fileDamaged' });
        expect([...(await listLiveBooks(core)), ...(await listOrphans(core))]).toEqual([]);
    },
);

test('converts a download only once', async () => {
    const core = await createTestCore();
    const afterConversion = jest.fn(async () => undefined);
    const importer = await startImporter(core, afterConversion);

    await importer.importFile({ ...(await createRequest(core, BOOK)), sourceUrl: SOURCE_URL });
    await importer.waitUntilIdle();

    expect(await listLiveBooks(core)).toMatchObject([{ status: 'ready', searchable: true }]);
    expect(afterConversion).toHaveBeenCalledTimes(1);
});

test('retries a book whose conversion failed', async () => {
    const core = await createTestCore();
    const afterConversion = jest.fn(async () => undefined);
    afterConversion.mockRejectedValueOnce(new AppError('conversionFailed', 'the page crashed'));
    const importer = await startImporter(core, afterConversion);
    const bookId = await importBook(core, importer, BOOK);
    await importer.waitUntilIdle();
    expect(importer.getState().tasks).toMatchObject([{ canRetry: true }]);

    await importer.retryImport(bookId);
    await importer.waitUntilIdle();

    expect(await listLiveBooks(core)).toMatchObject([
        { id: bookId, status: 'ready', searchable: true },
    ]);
    expect(await listOrphans(core)).toEqual([]);
});

test.each([
    { isAccepted: false, expectedBooks: [{ isCopy: false }] },
    { isAccepted: true, expectedBooks: [{ isCopy: false }, { isCopy: true }] },
])(
    'asks about a file that is twice in a batch (accepted: $isAccepted)',
    async ({ isAccepted, expectedBooks }) => {
        const { core, importer } = await createTestContext();
        const request = await createRequest(core, BOOK);

        const batch = Promise.all([importer.importFile(request), importer.importFile(request)]);
        (await waitForQuestion(importer)).answer({ isAccepted });
        await batch;

        expect(await listLiveBooks(core)).toMatchObject(expectedBooks);
    },
);

test('imports other files while a question is open', async () => {
    const { core, importer } = await createTestContext();
    await importBook(core, importer, BOOK);
    void importer.importFile(await createRequest(core, BOOK));
    await waitForQuestion(importer);

    await importBook(core, importer, { metadata: { title: 'Tide' } });

    expect(await listLiveBooks(core)).toHaveLength(2);
});

test('marks a book as missing at launch if its file is gone', async () => {
    const { core, importer } = await createTestContext();
    const bookId = await importBook(core, importer, BOOK);
    await importer.waitUntilIdle();
    await core.files.remove('books');

    await (await startImporter(core)).waitUntilIdle();

    expect(await getBook(core, bookId)).toMatchObject({ status: 'missing', filePath: null });
});

test('attaches a file to its missing book, keeping the title and marks', async () => {
    const { core, importer } = await createTestContext();
    const bookId = await importBook(core, importer, BOOK);
    await importer.waitUntilIdle();
    await markWords(core, bookId, 'sea');
    await updateBookDetails(core.libraryDatabase, bookId, { title: 'Renamed' }, 1);
    const highlights = await listHighlights(core.libraryDatabase);
    await core.files.remove('books');

    const outcome = await importer.importFile(await createRequest(core, BOOK));
    await importer.waitUntilIdle();

    expect(outcome).toEqual({ kind: 'attached', bookId });
    expect(await getBook(core, bookId)).toMatchObject({
        status: 'ready',
        title: 'Renamed',
        modifiedAt: 1,
    });
    expect(await listHighlights(core.libraryDatabase)).toEqual(highlights);
});

test('imports the sound entries of an archive that has a damaged one', async () => {
    const { core, importer } = await createTestContext();
    const entries = { 'bad.epub': null, 'sea/salt.epub': BOOK };
    await importer.importFile(await createRequest(core, { entries }, 'all.zip'));
    const importId = importer.getState().archives[0]!.importId;

    const outcomes = await importer.importArchiveEntries(importId, Object.keys(entries));

    expect(outcomes).toMatchObject([{ errorCode: 'fileDamaged' }, { kind: 'imported' }]);
    expect(await listLiveBooks(core)).toMatchObject([
        { sourceArchivePath: 'all.zip/sea/salt.epub' },
    ]);
    expect(await listOrphans(core)).toEqual([]);
});
