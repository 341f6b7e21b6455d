import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { deleteContent } from '@/database/contentRepository';
import { getBookFilePath, getPageCacheDirectory } from '@/domain/storagePaths';
import { clearCache, measureStorage } from './storageUsage';

test('clearing the cache removes rendered pages and keeps book files', async () => {
    const core = await createTestCore();
    await core.files.write(getBookFilePath('comic', 'cbz'), new Uint8Array(3000));
    await core.files.write(`${getPageCacheDirectory('comic')}/0`, new Uint8Array(500));

    await clearCache(core);

    expect(await measureStorage(core)).toMatchObject({ books: 3000, cache: 0 });
});

test('clearing the cache releases the database pages of deleted text', async () => {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['The tide came in. '.repeat(3000)]);
    await deleteContent(core.contentDatabase, contentId);
    expect((await measureStorage(core)).cache).toBeGreaterThan(40_000);

    await clearCache(core);

    expect((await measureStorage(core)).cache).toBe(0);
});
