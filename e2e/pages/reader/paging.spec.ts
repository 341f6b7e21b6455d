import { expect } from '@playwright/test';
import type { ReaderLocation } from '@/features/reader/bookView';
import { removeWhiteSpace } from './pageScripts';
import type { ReaderDriver } from './readerDriver';
import { test } from './readerFixture';
import { createProseBook, getChapterText, storeTestBook } from './testContent';

async function listPages(reader: ReaderDriver): Promise<ReaderLocation[]> {
    const pages = [await reader.waitForPageCount()];
    while (!pages.at(-1)!.isAtEnd) pages.push(await reader.turnPage());
    return pages;
}

test('pages break as they would if the chapter were one segment', async ({ openReader }) => {
    const book = { ...createProseBook([4]), css: 'p { margin: 0.7em 0 }' };
    const unsplitBook = { ...book, chapters: [[book.chapters[0]!.join('')]] };
    const expectedPages = await listPages(await openReader(unsplitBook));

    const pages = await listPages(await openReader(book));

    expect(pages).toEqual(expectedPages);
});

test('turning back shows the same pages as turning forward', async ({ openReader }) => {
    const reader = await openReader(createProseBook([3, 1, 2]));
    const expectedPages = (await listPages(reader)).slice(0, -1).reverse();

    for (const { visibleRange, pageNumber } of expectedPages) {
        expect(await reader.turnPage('previous')).toMatchObject({ visibleRange, pageNumber });
    }
});

test('page numbers count the screens of the layout', async ({ openReader }) => {
    const pages = await listPages(await openReader(createProseBook([2, 1])));

    expect(pages.map((page) => page.pageNumber)).toEqual(pages.map((_, index) => index + 1));
    expect(pages.at(-1)).toMatchObject({ pageCount: pages.length, pagesLeftInChapter: 0 });
});

test('a reopened book has its page and page number at once', async ({ core, openReader }) => {
    const content = await storeTestBook(core, createProseBook([1, 8]));
    const firstReader = await openReader(content);
    await firstReader.waitForPageCount();
    const { locator, visibleRange, pageNumber } = await firstReader.goTo({
        chapterIndex: 1,
        offset: 15_000,
    });

    const reader = await openReader(content, { initialLocator: locator });

    expect(reader.locations[0]).toMatchObject({ locator, visibleRange, pageNumber });
});

test('an estimated page deep in a long chapter becomes the exact one', async ({ openReader }) => {
    const book = createProseBook([8]);
    const initialLocator = { chapterIndex: 0, offset: 15_000 };
    const countedReader = await openReader(book);
    await countedReader.waitForPageCount();
    const { visibleRange, pageNumber } = await countedReader.goTo(initialLocator);

    const reader = await openReader(book, { initialLocator });

    expect(await reader.waitForPageCount()).toMatchObject({
        locator: initialLocator,
        visibleRange,
        pageNumber,
    });
});

test('ten rotations and font changes, there and back, leave the locator identical', async ({
    page,
    openReader,
}) => {
    const reader = await openReader(createProseBook([3]));
    const { locator, visibleRange } = await reader.goTo({ chapterIndex: 0, offset: 4321 });
    const previousCount = reader.locations.length;

    for (let round = 0; round < 5; round++) {
        await reader.waitForLocation('layout', () =>
            page.setViewportSize({ width: 844, height: 390 }),
        );
        await reader.changeAppearance({ fontSize: 24 + round, fontFamily: 'inter' });
        await reader.waitForLocation('layout', () =>
            page.setViewportSize({ width: 390, height: 844 }),
        );
        await reader.changeAppearance({ fontSize: 18, fontFamily: 'literata' });
    }

    for (const location of reader.locations.slice(previousCount)) {
        expect(location).toMatchObject({ cause: 'layout', locator });
    }
    await expect.poll(() => reader.location.visibleRange).toEqual(visibleRange);
});

test("locking and unlocking on a chapter's first page shows that same page", async ({
    page,
    openReader,
    readVisibleText,
}) => {
    const reader = await openReader(createProseBook([1, 1]), {
        initialLocator: { chapterIndex: 0, offset: 99_999 },
    });
    const { locator } = await reader.turnPage();
    const expectedText = await readVisibleText();

    // The system resizes a locked app's view, for its snapshots and as the bars come and go.
    await reader.waitForLocation('layout', () => page.setViewportSize({ width: 390, height: 500 }));
    await reader.waitForLocation('layout', () => page.setViewportSize({ width: 390, height: 844 }));

    expect(locator).toEqual({ chapterIndex: 1, offset: 0 });
    expect(reader.location.locator).toEqual(locator);
    await expect.poll(readVisibleText).toBe(expectedText);
});

test('a jump to a chapter that is still converting waits for it', async ({
    core,
    openReader,
    readVisibleText,
}) => {
    const book = createProseBook([1, 1]);
    const content = await storeTestBook(core, book);
    const reader = await openReader({
        ...content,
        isComplete: false,
        chapters: content.chapters.slice(0, 1),
    });
    reader.host.goTo({ chapterIndex: 1, offset: 0 });

    await reader.waitForLocation('jump', () => reader.update({ content }));

    expect(await readVisibleText()).toContain(
        removeWhiteSpace(getChapterText(book, 1)).slice(0, 50),
    );
});

test('a wide screen pairs fixed-layout pages after the cover', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    await page.setViewportSize({ width: 1180, height: 820 });
    const reader = await openReader({
        chapters: ['cover', 'one', 'two', 'three'].map((word) => [`<p>${word}</p>`]),
        presentation: { layout: 'fixed' },
        viewport: { width: 1200, height: 1600 },
    });
    expect(await readVisibleText()).toBe('cover');

    await reader.turnPage();

    expect(await readVisibleText()).toBe('onetwo');
    expect(await reader.waitForPageCount()).toMatchObject({ pageNumber: 2, pageCount: 3 });
});
