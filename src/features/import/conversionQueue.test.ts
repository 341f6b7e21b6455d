import { createFakeConverter, type ConversionHook } from '@dev/testing/fakeConverter';
import { addTestBook, listLiveBooks } from '@dev/testing/testBooks';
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
import { updateBookDeviceState } from '@/database/bookRepository';
import { insertConversionJobs } from '@/database/conversionJobRepository';
import { listHighlights } from '@/database/highlightRepository';
import { AppError } from '@/domain/errors';
import { deleteBooks } from '@/features/library/deleteBooks';
import { pdfPasswords } from '@/features/reader/pdfView/pdfPasswords';
import {
    createConversionQueue,
    PREEMPTION_DELAY_MS,
    READER_START_PAUSE_MS,
} from './conversionQueue';

/** The first conversion runs until it is aborted. `started` resolves when it is running. */
function createEndlessConversion() {
    const afterConversion = jest.fn<Promise<void>, Parameters<ConversionHook>>();
    const started = new Promise<void>((resolve) => {
        afterConversion.mockImplementationOnce(({ signal }) => {
            resolve();
            return new Promise((_resolve, reject) =>
                signal?.addEventListener('abort', () =>
                    reject(new AppError('cancelled', 'aborted')),
                ),
            );
        });
    });
    return { afterConversion, started };
}

/** Stores one job, whose conversion commits chapters twice. The clock records and skips delays. */
async function createQueueWithJob() {
    const core = await createTestCore();
    const book = await addTestBook(core);
    const contentId = book.contentId!;
    await core.files.write(book.filePath!, '{}');
    await insertConversionJobs(core.libraryDatabase, [contentId], { shouldReanchor: false });
    const delaysMs: number[] = [];
    const schedule = (callback: () => void, delayMs: number) => {
        delaysMs.push(delayMs);
        callback();
        return () => undefined;
    };
    const converter = createFakeConverter(core, async ({ afterChapters }) => {
        await afterChapters?.();
        await afterChapters?.();
    });
    const queue = createConversionQueue({ ...core, clock: { ...core.clock, schedule } }, converter);
    return { queue, contentId, delaysMs };
}

test('pauses the conversion of an opened book once', async () => {
    const { queue, contentId, delaysMs } = await createQueueWithJob();

    await queue.runJobFirst(contentId);

    expect(delaysMs).toEqual([READER_START_PAUSE_MS]);
});

test('does not pause the conversion of a book that nobody has opened', async () => {
    const { queue, delaysMs } = await createQueueWithJob();

    queue.resume();
    await queue.waitUntilIdle();

    expect(delaysMs).toEqual([]);
});

test('converts an opened book first, then repeats the conversion that it interrupted', async () => {
    const core = await createTestCore();
    const { afterConversion, started } = createEndlessConversion();
    const clock = {
        ...core.clock,
        schedule: jest.fn((callback: () => void) => (callback(), () => undefined)),
    };
    const importer = await startImporter({ ...core, clock }, afterConversion);
    for (const title of ['A', 'B', 'C']) await importBook(core, importer, { metadata: { title } });
    const [first, second, opened] = await listLiveBooks(core);
    await started;

    await importer.prepareBook(opened!.id);
    await importer.waitUntilIdle();

    expect(clock.schedule).toHaveBeenCalledWith(expect.any(Function), PREEMPTION_DELAY_MS);
    expect(afterConversion.mock.calls.map(([request]) => request.contentId)).toEqual(
        [first, opened, first, second].map((book) => book?.contentId),
    );
});

test('leaves nothing of a book that is deleted while it converts', async () => {
    const core = await createTestCore();
    const { afterConversion, started } = createEndlessConversion();
    const importer = await startImporter(core, afterConversion);
    const bookId = await importBook(core, importer, {});
    await started;

    await deleteBooks(core, [bookId]);
    await importer.waitUntilIdle();

    expect(await listOrphans(core)).toEqual([]);
    expect(await core.libraryDatabase.selectAll('SELECT * FROM conversion_jobs')).toEqual([]);
});

test('resumes a conversion that ran out of space once another book is deleted', async () => {
    const core = await createTestCore();
    const afterConversion = jest.fn<Promise<void>, Parameters<ConversionHook>>();
    const importer = await startImporter(core, afterConversion);
    const otherBookId = await importBook(core, importer, { nonce: 1 });
    await importer.waitUntilIdle();
    afterConversion.mockRejectedValueOnce(new AppError('storageFull', 'the disk is full'));
    const bookId = await importBook(core, importer, { nonce: 2 });
    await importer.waitUntilIdle();

    await deleteBooks(core, [otherBookId]);
    await importer.waitUntilIdle();

    expect(await getBook(core, bookId)).toMatchObject({ searchable: true });
});

test('stops resuming a conversion that the app has not survived three times', async () => {
    const core = await createTestCore();
    for (let launchCount = 0; launchCount < 3; launchCount++) {
        const { afterConversion, started } = createEndlessConversion();
        const importer = await startImporter(core, afterConversion);
        if (launchCount === 0) await importBook(core, importer, {});
        await started;
    }
    const afterConversion = jest.fn();

    await (await startImporter(core, afterConversion)).waitUntilIdle();

    expect(afterConversion).not.toHaveBeenCalled();
});

test('rejects prepareBook with the error of the conversion', async () => {
    const core = await createTestCore();
    const importer = await startImporter(core);
    const bookId = await importBook(core, importer, { conversionError: 'fileDamaged' });

    await expect(importer.prepareBook(bookId)).rejects.toMatchObject({ code: 'fileDamaged' });
});

test('rebuilds outdated output at launch and re-anchors the marks', async () => {
    const core = await createTestCore();
    const importer = await startImporter(core);
    const bookId = await importBook(core, importer, { chapters: ['The sea had left the quay.'] });
    await importer.waitUntilIdle();
    await markWords(core, bookId, 'had left');
    await core.libraryDatabase.run(`UPDATE highlights SET startLocator = '0:2'`);
    await updateBookDeviceState(core.libraryDatabase, bookId, { isIndexed: true });
    await core.contentDatabase.run('UPDATE contents SET converterVersion = 0');

    await (await startImporter(core)).waitUntilIdle();

    expect(await getBook(core, bookId)).toMatchObject({ isIndexed: false, searchable: true });
    expect(await listHighlights(core.libraryDatabase)).toMatchObject([
        { range: { start: { offset: 8 } } },
    ]);
});

test('converts a protected PDF after a restart once the reader has its password', async () => {
    const core = await createTestCore();
    const firstImporter = await startImporter(core);
    const outcome = firstImporter.importFile(await createRequest(core, { password: 'salt' }));
    (await waitForQuestion(firstImporter)).answer({ isAccepted: true, password: 'salt' });
    await outcome;
    await firstImporter.waitUntilIdle();
    await core.contentDatabase.run('DELETE FROM contents');
    pdfPasswords.clear();
    const importer = await startImporter(core);
    await importer.waitUntilIdle();
    const book = (await listLiveBooks(core))[0]!;
    expect(book).toMatchObject({ status: 'ready', searchable: null });

    pdfPasswords.set(book.contentId!, 'salt');
    await importer.prepareBook(book.id);

    expect(await getBook(core, book.id)).toMatchObject({ searchable: true });
});
