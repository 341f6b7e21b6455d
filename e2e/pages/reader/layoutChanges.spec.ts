import { expect } from '@playwright/test';
import { BOOK, holdFrames, LOCATOR, readMeasurements, releaseFrames } from './excerptSupport';
import { createSelectionScript, READ_VISIBLE_TEXT, removeWhiteSpace } from './pageScripts';
import { test } from './readerFixture';
import { createParagraphs, createProseBook, getRangeText, storeTestBook } from './testContent';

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

test('no frame shows another page while a face for earlier text loads', async ({
    page,
    openReader,
}) => {
    const book = { chapters: [[`<p><b><i>Salt</i></b></p>\n${createParagraphs('c', 40)}`]] };
    const reader = await openReader(book, { initialLocator: LOCATOR });
    const { visibleRange } = await reader.turnPage();
    const pageText = removeWhiteSpace(getRangeText(book, visibleRange));
    await page.evaluate(`window.pageStarts = new Set();
        (function recordFrame() {
            pageStarts.add(${READ_VISIBLE_TEXT}.slice(0, 20));
            requestAnimationFrame(recordFrame);
        })()`);

    for (const fontFamily of ['inter', 'atkinson', 'sourceSerif'] as const) {
        await reader.changeAppearance({ fontFamily });
        await reader.waitForPageCount();
    }

    expect(await page.evaluate('[...pageStarts].filter(Boolean)')).toEqual([pageText.slice(0, 20)]);
});

test('a selection made just after a change of font lasts', async ({ page, openReader }) => {
    const book = createProseBook([2], 30);
    const reader = await openReader(book, { initialLocator: LOCATOR });
    await reader.turnPage();
    await reader.waitForPageCount();
    await page.clock.install();
    const { visibleRange } = await reader.changeAppearance({ fontSize: 16 });
    const [word] = /c0s0p\d+/.exec(getRangeText(book, visibleRange))!;
    await expect(page.locator('[data-deferred]')).toHaveCount(0);
    await page.evaluate(createSelectionScript(word, word));

    await page.clock.runFor(5000);

    expect(await page.evaluate(() => String(getSelection()))).toBe(word);
});

test('turning back while pages are counted gives the page counts of a fresh layout', async ({
    core,
    openReader,
}) => {
    const book = createProseBook([10]);
    const expectedContent = await storeTestBook(core, book);
    await (await openReader(expectedContent, { appearance: { fontSize: 23 } })).waitForPageCount();
    const content = await storeTestBook(core, book);
    const reader = await openReader(content);
    await reader.waitForPageCount();
    await reader.turnPage();
    const { receiveMessage } = reader.host;
    const heldRequests: string[] = [];
    reader.host.receiveMessage = (message) =>
        message.includes('segmentRequest') ? heldRequests.push(message) : receiveMessage(message);
    await reader.changeAppearance({ fontSize: 23 });
    // The first five segments are in memory. The counter asks for the tenth as it waits for the sixth.
    await reader.waitUntil(() => heldRequests.length === 5);

    await reader.turnPage('previous');
    reader.host.receiveMessage = receiveMessage;
    heldRequests.forEach(receiveMessage);
    await reader.waitForPageCount();

    const readEnds = async (stored: typeof content) =>
        (JSON.parse(await readMeasurements(core, stored)) as unknown[][]).map((end) =>
            end.slice(0, 3),
        );
    await expect.poll(() => readEnds(content)).toEqual(await readEnds(expectedContent));
});

test('a change of font keeps a quotation at the top of the page', async ({ openReader }) => {
    const quotation = '<blockquote><p>Salt on the road</p></blockquote>\n';
    const book = {
        chapters: [[createParagraphs('a', 1) + quotation + createParagraphs('b', 9)]],
        css: 'body > p:first-child { padding-bottom: 33em }',
    };
    const reader = await openReader(book);
    await reader.turnPage();

    await reader.changeAppearance({ fontSize: 14 });

    const { visibleRange } = await reader.waitForPageCount();
    expect(getRangeText(book, visibleRange)).toMatch(/^Salt on the road/);
});
