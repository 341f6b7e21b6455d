import { createFakeLifecycle } from '@dev/testing/fakeLifecycle';
import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { TITLES_HIDDEN } from '@/core/appSettings';
import { savePosition } from '@/database/positionRepository';
import { START_LOCATOR } from '@/domain/locator';
import { deleteBooks } from '@/features/library/deleteBooks';
import { renameBook } from '@/features/library/editBooks';
import type { WidgetSnapshot } from '@/platform/widget';
import { createWidgetPublisher, READING_IDLE_DELAY_MS } from './widgetPublisher';

async function createContext() {
    const core = await createTestCore();
    const book = await addTestBook(core, {
        author: 'Mara Voss',
        coverPath: 'covers/salt.jpg',
        lastOpenedAt: 1,
    });
    const appLifecycle = createFakeLifecycle();
    const updateWidget = jest.fn<Promise<void>, [WidgetSnapshot]>(async () => undefined);
    const publisher = createWidgetPublisher(core, { appLifecycle, updateWidget });
    publisher.start();
    await publisher.waitUntilIdle();

    return {
        core,
        book,
        appLifecycle,
        updateWidget,
        async getSnapshot() {
            await publisher.waitUntilIdle();
            return updateWidget.mock.lastCall?.[0];
        },
        saveProgress: (progressPct: number) =>
            savePosition(core.libraryDatabase, {
                bookId: book.id,
                locator: START_LOCATOR,
                quote: null,
                progressPct,
                chapterLabel: null,
                modifiedAt: core.clock.now(),
            }),
    };
}

test('shows the last opened book at start', async () => {
    const { book, getSnapshot } = await createContext();

    expect(await getSnapshot()).toMatchObject({
        url: `inkleaf://book/${book.id}`,
        title: 'The Salt Road',
        coverPath: 'covers/salt.jpg',
    });
});

test('updates once after reading stops, and not for each page', async () => {
    const { core, updateWidget, getSnapshot, saveProgress } = await createContext();
    for (const progressPct of [10, 20, 30]) {
        await saveProgress(progressPct);
        core.clock.advance(READING_IDLE_DELAY_MS / 2);
    }
    core.clock.advance(READING_IDLE_DELAY_MS);

    expect((await getSnapshot())?.progress).toEqual({ percent: 30, text: '30% read' });
    expect(updateWidget).toHaveBeenCalledTimes(2);
});

test('updates when the app leaves the screen', async () => {
    const { appLifecycle, getSnapshot, saveProgress } = await createContext();
    await saveProgress(42.9);
    appLifecycle.setState('background');

    expect((await getSnapshot())?.progress?.percent).toBe(42);
});

test('follows listening in the background once for each whole percent', async () => {
    const { appLifecycle, updateWidget, getSnapshot, saveProgress } = await createContext();
    appLifecycle.setState('background');
    for (const progressPct of [0.5, 1.1, 1.2, 1.3]) {
        await saveProgress(progressPct);
        await getSnapshot();
    }

    expect(updateWidget.mock.calls.map(([{ progress }]) => progress?.percent)).toEqual([0, 1]);
});

test('follows a rename', async () => {
    const { core, book, getSnapshot } = await createContext();
    await renameBook(core, book.id, { title: 'Brine', author: '' });

    expect(await getSnapshot()).toMatchObject({ title: 'Brine', subtitle: '' });
});

test('invites to open a book after the only one is deleted', async () => {
    const { core, book, getSnapshot } = await createContext();
    await deleteBooks(core, [book.id]);

    expect(await getSnapshot()).toMatchObject({
        title: 'Open a book',
        progress: null,
        coverPath: null,
    });
});

test('sends no title, author or cover while titles are hidden', async () => {
    const { core, getSnapshot } = await createContext();
    await core.preferences.set(TITLES_HIDDEN, true);

    expect(await getSnapshot()).toMatchObject({
        title: 'Continue reading',
        subtitle: '',
        coverPath: null,
        plainCover: { initial: '❦' },
    });
});

test('repeats a failed update at the next request', async () => {
    const { core, book, appLifecycle, updateWidget, getSnapshot } = await createContext();
    updateWidget.mockRejectedValueOnce(new Error('disk is full'));
    await renameBook(core, book.id, { title: 'Brine', author: '' });
    await getSnapshot();
    appLifecycle.setState('background');
    await getSnapshot();

    expect(updateWidget).toHaveBeenCalledTimes(3);
});
