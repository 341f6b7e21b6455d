import { buildWorkEpub } from '@dev/fixtures/workEpub';
import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore, type TestCore } from '@dev/testing/testCore';
import { addQueueItem, listQueueItems, setQueueItemRemoved } from '@/database/queueRepository';
import type { WorkPage } from './archivePage';
import { createWorkDownloader, DOWNLOAD_TIMEOUT_MS, PAGE_TIMEOUT_MS } from './workDownloader';

const ORIGIN = 'https://archive.example';
const PAGE: WorkPage = {
    kind: 'work',
    url: `${ORIGIN}/works/42`,
    workId: '42',
    title: 'Tides',
    author: null,
    epubUrl: `${ORIGIN}/downloads/42/Tides.epub`,
};
const EPUB = buildWorkEpub({ workId: '42', title: 'Tides', author: 'Anonymous', chapters: [] });

type Download = (core: TestCore, path: string, signal: AbortSignal) => Promise<void>;

function queueWork(core: TestCore) {
    return addQueueItem(core.libraryDatabase, {
        id: core.createId(),
        workId: '42',
        workUrl: PAGE.url,
        title: 'Tides',
        author: null,
        addedAt: core.clock.now(),
    });
}

async function createContext(download: Download = (core, path) => core.files.write(path, EPUB)) {
    const core = await createTestCore();
    await queueWork(core);
    const importFile = jest.fn(async () => ({
        kind: 'imported' as const,
        bookId: (await addTestBook(core)).id,
    }));
    const downloader = createWorkDownloader(
        core,
        { importFile },
        {
            archiveSite: { origin: ORIGIN, origins: [ORIGIN] },
            network: { isOnline: async () => true, subscribe: () => () => undefined },
            downloadFile: (_url, path, signal) => download(core, path, signal),
        },
    );
    return { core, downloader, importFile };
}

test('records the work’s address as the source of the book', async () => {
    const { downloader, importFile } = await createContext();

    await downloader.importWork('42', PAGE);

    expect(importFile).toHaveBeenCalledWith(
        expect.objectContaining({ sourceUrl: `${ORIGIN}/works/42` }),
    );
});

test('links the queue item to the imported book', async () => {
    const { core, downloader } = await createContext();

    await downloader.importWork('42', PAGE);

    expect(await listQueueItems(core.libraryDatabase)).toMatchObject([
        { bookId: expect.any(String) },
    ]);
});

test('never saves an HTML page as a book, and keeps the queue item', async () => {
    const { core, downloader, importFile } = await createContext((core, path) =>
        core.files.write(path, '<html>Try again</html>'),
    );

    await downloader.importWork('42', PAGE);

    expect(importFile).not.toHaveBeenCalled();
    expect(await core.files.listDirectory('temporary')).toEqual([]);
    expect(await listQueueItems(core.libraryDatabase)).toHaveLength(1);
});

test('fails a download that times out', async () => {
    const { downloader } = await createContext(
        (core, _path, signal) =>
            new Promise((_resolve, reject) => {
                signal.addEventListener('abort', () => reject(new Error('aborted')));
                core.clock.advance(DOWNLOAD_TIMEOUT_MS);
            }),
    );

    expect(await downloader.importWork('42', PAGE)).toEqual({ kind: 'failed', failure: 'failed' });
});

test('fails when the work page does not load in time', async () => {
    const { core, downloader } = await createContext();
    downloader.state.subscribe(
        ({ pageRequest }) => pageRequest && core.clock.advance(PAGE_TIMEOUT_MS),
    );

    expect(await downloader.importWork('42')).toEqual({ kind: 'failed', failure: 'failed' });
});

test('downloads one work at a time', async () => {
    const { downloader } = await createContext();

    const results = await Promise.all([
        downloader.importWork('42', PAGE),
        downloader.importWork('42', PAGE),
    ]);

    expect(results.map((result) => result.kind)).toEqual(['imported', 'cancelled']);
});

test('keeps one queue item per work', async () => {
    const { core } = await createContext();

    await queueWork(core);

    expect(await listQueueItems(core.libraryDatabase)).toHaveLength(1);
});

test('queues a removed work again', async () => {
    const { core } = await createContext();
    const [item] = await listQueueItems(core.libraryDatabase);
    await setQueueItemRemoved(core.libraryDatabase, item!.id, true, core.clock.now());

    await queueWork(core);

    expect(await listQueueItems(core.libraryDatabase)).toHaveLength(1);
});
