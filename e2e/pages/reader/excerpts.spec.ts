import { expect, type Page } from '@playwright/test';
import type { Core } from '@/core/core';
import { listPageCounts, savePageCounts } from '@/database/pageCountRepository';
import type { BookContent } from '@/domain/content';
import { removeWhiteSpace } from './pageScripts';
import type { ReaderDriver } from './readerDriver';
import { test } from './readerFixture';
import { createProseBook, getRangeText, storeTestBook, type TestBook } from './testContent';

const BOOK: TestBook = {
    ...createProseBook([2], 30),
    css: 'p { margin: 0.7em 0 } p + p { text-indent: 2em } p::first-letter { font-size: 2em }',
};
const LOCATOR = { chapterIndex: 0, offset: 4000 };

/** Withholds animation frames from the next page, so that it stays at its first layout. */
async function holdFrames(page: Page): Promise<void> {
    await page.addInitScript(() => {
        const callbacks: FrameRequestCallback[] = [];
        const { requestAnimationFrame } = window;
        window.requestAnimationFrame = (callback) => callbacks.push(callback);
        window.addEventListener('releaseFrames', () => {
            window.requestAnimationFrame = requestAnimationFrame;
            callbacks.forEach((callback) => window.requestAnimationFrame(callback));
        });
    });
}

async function releaseFrames(page: Page): Promise<void> {
    await page.evaluate(() => dispatchEvent(new Event('releaseFrames')));
    await expect(page.locator('[data-deferred]')).toHaveCount(0);
}

async function readMeasurements(core: Core, { contentId }: BookContent): Promise<string> {
    return (await listPageCounts(core.contentDatabase, contentId)).at(-1)?.measurements ?? '';
}

async function waitForPageStarts(core: Core, content: BookContent, reader: ReaderDriver) {
    await reader.waitForPageCount();
    await expect.poll(() => readMeasurements(core, content)).toContain('starts');
}

for (const [name, width] of [
    ['one column', 390],
    ['two columns', 900],
] as const) {
    test(`a page of ${name} that reopens alone looks as it does in its chapter`, async ({
        page,
        core,
        openReader,
    }) => {
        await page.setViewportSize({ width, height: 600 });
        const content = await storeTestBook(core, BOOK);
        const firstReader = await openReader(content, { initialLocator: LOCATOR });
        await waitForPageStarts(core, content, firstReader);
        const pages = [firstReader.location, await firstReader.turnPage()];
        await holdFrames(page);

        for (const { locator, visibleRange, pageNumber } of pages) {
            const reader = await openReader(content, { initialLocator: locator });
            await expect(page.getByText('c0s0p0 ')).toBeHidden();
            const firstScreenshot = await page.screenshot();
            await releaseFrames(page);

            expect(reader.locations).toMatchObject([{ visibleRange, pageNumber }]);
            expect(firstScreenshot.equals(await page.screenshot())).toBe(true);
        }
    });
}

test('outdated page starts give way to the real page', async ({ core, openReader }) => {
    const content = await storeTestBook(core, BOOK);
    const firstReader = await openReader(content, { initialLocator: LOCATOR });
    await waitForPageStarts(core, content, firstReader);
    const { visibleRange } = firstReader.location;
    const { layoutKey, measurements } = (
        await listPageCounts(core.contentDatabase, content.contentId)
    )[0]!;
    await savePageCounts(core.contentDatabase, content.contentId, {
        layoutKey,
        measurements: measurements.replace(/(?<="offset":)\d+/g, (offset) =>
            String(Number(offset) + 10),
        ),
    });

    const reader = await openReader(content, { initialLocator: LOCATOR });

    await expect.poll(() => reader.location.visibleRange).toEqual(visibleRange);
});

test('a change of font keeps the first word of the page at the top', async ({
    openReader,
    readVisibleText,
}) => {
    const reader = await openReader(BOOK, { initialLocator: LOCATOR });
    const { visibleRange: previousRange } = await reader.turnPage();

    const { visibleRange } = await reader.changeAppearance({ fontSize: 23 });

    expect(visibleRange.start).toEqual(previousRange.start);
    expect(await readVisibleText()).toBe(removeWhiteSpace(getRangeText(BOOK, visibleRange)));
});

test('the page after a change of font stays as it is when the pages are counted', async ({
    page,
    openReader,
}) => {
    await holdFrames(page);
    const reader = await openReader(BOOK, { initialLocator: LOCATOR });
    await reader.turnPage();
    await reader.changeAppearance({ fontSize: 23 });
    const firstScreenshot = await page.screenshot({ animations: 'disabled' });

    await releaseFrames(page);
    await reader.waitForPageCount();

    expect(firstScreenshot.equals(await page.screenshot())).toBe(true);
});

test('turning on after a change of font starts where the page ends', async ({ openReader }) => {
    const reader = await openReader(BOOK, { initialLocator: LOCATOR });
    await reader.turnPage();
    const { visibleRange } = await reader.changeAppearance({ fontSize: 23 });

    const nextPage = await reader.turnPage();

    expect(nextPage.visibleRange.start).toEqual(visibleRange.end);
});

test('turning back after a change of font shows a full page that skips nothing', async ({
    openReader,
}) => {
    const reader = await openReader(BOOK, { initialLocator: LOCATOR });
    const { locator } = await reader.turnPage();
    await reader.changeAppearance({ fontSize: 23 });

    const { visibleRange } = await reader.turnPage('previous');

    const initialLocator = { ...locator, offset: locator.offset - 2 };
    const plainReader = await openReader(BOOK, { initialLocator, appearance: { fontSize: 23 } });
    expect(visibleRange).toEqual(plainReader.location.visibleRange);
});

test('a book reopens at the page and page number that a change of font gave', async ({
    core,
    openReader,
}) => {
    const content = await storeTestBook(core, BOOK);
    const firstReader = await openReader(content, { initialLocator: LOCATOR });
    await firstReader.turnPage();
    await firstReader.changeAppearance({ fontSize: 23 });
    const { locator, visibleRange, pageNumber } = await firstReader.waitForPageCount();

    const reader = await openReader(content, {
        initialLocator: locator,
        appearance: { fontSize: 23 },
    });

    expect(reader.locations[0]).toMatchObject({ visibleRange, pageNumber });
});

test('every page shows its own text alone after a change of font', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    const book = createProseBook([3]);
    const reader = await openReader(book);

    for (let turnCount = 1; !reader.location.isAtEnd; turnCount++) {
        await reader.turnPage();
        const { visibleRange } = await reader.changeAppearance({ fontSize: 18 + (turnCount % 2) });
        await reader.waitUntil(
            async () => (await page.locator('ink-pages ink-section').count()) > 1,
        );

        expect(await readVisibleText()).toBe(removeWhiteSpace(getRangeText(book, visibleRange)));
    }
});
