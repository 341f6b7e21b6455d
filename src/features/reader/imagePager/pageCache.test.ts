import { AppError } from '@/domain/errors';
import type { BookFormat } from '@/domain/formats';
import { getPageCacheDirectory } from '@/domain/storagePaths';
import type { PageRenderRequest } from '@/features/conversion/converter';
import { createTestCore } from '@dev/testing/testCore';
import { createPageCache, MAX_CACHED_PAGE_COUNT, MAX_TOTAL_CACHE_SIZE } from './pageCache';

const DIRECTORY = getPageCacheDirectory('comic');

async function createContext(format: BookFormat = 'cbz') {
    const { files } = await createTestCore();
    const batches: number[][] = [];
    const damagedPages = new Set<number>();

    async function renderPages({ pages }: PageRenderRequest): Promise<void> {
        batches.push(pages.map((page) => page.pageIndex));
        for (const { pageIndex, outputPath } of pages) {
            await files.write(outputPath, `page ${pageIndex}`);
            if (damagedPages.has(pageIndex)) throw new AppError('fileDamaged', 'CRC mismatch');
        }
    }

    const source = { contentId: 'comic', format, fileName: 'Comic', pageCount: 200 };
    const openCache = (store = files) => createPageCache(store, { renderPages }, source);
    return { files, batches, damagedPages, openCache, cache: openCache() };
}

test('renders the current page first and then its neighbours', async () => {
    const { cache, batches } = await createContext();

    await cache.loadAround(20);

    expect(batches.slice(0, 3)).toEqual([[20], [21], [19]]);
});

test('renders no page outside the book', async () => {
    const { cache, batches } = await createContext();

    await cache.loadAround(199);

    expect(batches.flat()).toEqual([199, 198, 197]);
});

test('skips the pages that the reader has scrubbed past', async () => {
    const { cache, batches } = await createContext();

    await Promise.all([10, 60, 120].map(cache.loadAround));

    expect(Math.min(...batches.flat())).toBe(118);
});

test('reads 30 pages of a CBR in 4 passes over the archive', async () => {
    const { cache, batches } = await createContext('cbr');

    for (let pageIndex = 0; pageIndex < 30; pageIndex++) await cache.loadAround(pageIndex);

    expect(batches).toHaveLength(4);
});

test('keeps a bounded number of files', async () => {
    const { cache, files } = await createContext();

    for (let pageIndex = 0; pageIndex < 100; pageIndex += 5) await cache.loadAround(pageIndex);

    expect(await files.listDirectory(DIRECTORY)).toHaveLength(MAX_CACHED_PAGE_COUNT);
});

test('renders nothing when a book is reopened at the same page', async () => {
    const { cache, openCache, batches } = await createContext();
    await cache.loadAround(20);
    const batchCount = batches.length;

    const reopenedCache = openCache();
    await reopenedCache.loadAround(20);

    expect(batches).toHaveLength(batchCount);
    expect(reopenedCache.store.getState()[20]?.status).toBe('ready');
});

test('fails only the damaged page of a batch', async () => {
    const { cache, damagedPages } = await createContext('cbr');
    damagedPages.add(1);

    await cache.loadAround(0);

    const statuses = [0, 1, 2].map((pageIndex) => cache.store.getState()[pageIndex]?.status);
    expect(statuses).toEqual(['ready', 'failed', 'ready']);
});

test('never shows the partial file of a failed render', async () => {
    const { cache, openCache, damagedPages } = await createContext();
    damagedPages.add(0);
    await cache.loadAround(0);

    const reopenedCache = openCache();
    await reopenedCache.loadAround(0);

    expect(reopenedCache.store.getState()[0]?.status).toBe('failed');
});

test('renders a failed page again on retry', async () => {
    const { cache, damagedPages } = await createContext();
    damagedPages.add(0);
    await cache.loadAround(0);
    damagedPages.clear();

    await cache.retryPage(0);

    expect(cache.store.getState()[0]?.status).toBe('ready');
});

test('removes the pages of other books once the total size is over the limit', async () => {
    const { files, openCache } = await createContext();
    const otherPagePath = `${getPageCacheDirectory('other')}/0`;
    await files.write(otherPagePath, 'page 0');

    await openCache({
        ...files,
        getDirectorySize: async () => MAX_TOTAL_CACHE_SIZE + 1,
    }).loadAround(0);

    expect(await files.getFileSize(otherPagePath)).toBeNull();
});
