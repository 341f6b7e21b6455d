import { addTestBook, addTestBookWithText, addTestContent } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Core } from '@/core/core';
import { removeConvertedOutput } from '@/core/removeContent';
import { findBook, updateBookDetails } from '@/database/bookRepository';
import { markBookOpened, watchBook, type BookSnapshot } from './watchBook';

async function startWatching(core: Core, bookId: string) {
    let resolveSnapshot: (snapshot: BookSnapshot) => void;
    const waitForSnapshot = () =>
        new Promise<BookSnapshot>((resolve) => (resolveSnapshot = resolve));
    watchBook(core, bookId, (snapshot) => resolveSnapshot(snapshot), console.error);
    return { first: await waitForSnapshot(), waitForSnapshot };
}

test('reports the content once it has converted', async () => {
    const core = await createTestCore();
    const book = await addTestBook(core);
    const { first, waitForSnapshot } = await startWatching(core, book.id);

    const [next] = await Promise.all([
        waitForSnapshot(),
        addTestContent(core, book.contentId, ['One.']),
    ]);

    expect([first.content?.chapters.length, next.content?.chapters.length]).toEqual([0, 1]);
});

test('reports no content for a comic until its pages are counted', async () => {
    const core = await createTestCore();
    const book = await addTestBook(core, { format: 'cbz' });

    const { first } = await startWatching(core, book.id);

    expect(first.content).toBeNull();
});

test('counts a restart when converted chapters are discarded', async () => {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, ['One.']);
    const { waitForSnapshot } = await startWatching(core, book.id);

    const [next] = await Promise.all([
        waitForSnapshot(),
        removeConvertedOutput(core, book.contentId),
    ]);

    expect(next.restartCount).toBe(1);
});

test('keeps the same content object when only the book changes', async () => {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, ['One.']);
    const { first, waitForSnapshot } = await startWatching(core, book.id);

    const [next] = await Promise.all([waitForSnapshot(), markBookOpened(core, book.id)]);

    expect(next.content).toBe(first.content);
});

test('reports a book that is deleted while open', async () => {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, ['One.']);
    const { waitForSnapshot } = await startWatching(core, book.id);

    const [next] = await Promise.all([
        waitForSnapshot(),
        updateBookDetails(core.libraryDatabase, book.id, { deletedAt: 1 }, 1),
    ]);

    expect(next.book).toBeNull();
});

test('opening a book clears its new chapters and writes no position', async () => {
    const core = await createTestCore();
    const book = await addTestBook(core, { newChapterCount: 2 });

    await markBookOpened(core, book.id);

    expect(await findBook(core.libraryDatabase, book.id)).toMatchObject({
        lastOpenedAt: core.clock.now(),
        newChapterCount: 0,
        locator: null,
    });
});
