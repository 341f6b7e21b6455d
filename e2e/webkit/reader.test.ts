import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { createNodeStorageServices } from '@dev/node/nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from '@dev/node/temporaryDirectory';
import { openCore, type Core } from '@/core/core';
import type { BookContent } from '@/domain/content';
import {
    createHighlightScript,
    createSelectionScript,
    READ_VISIBLE_TEXT,
    removeWhiteSpace,
} from '../pages/reader/pageScripts';
import { ReaderDriver, type ReaderOptions } from '../pages/reader/readerDriver';
import {
    createProseBook,
    findTextRange,
    getChapterText,
    getRangeText,
    storeTestBook,
    TEST_IMAGE,
    type TestBook,
} from '../pages/reader/testContent';
import { connectWebKitReader } from './connectWebKitReader';
import { startWebKit, type WebKitSession } from './webDriver';

const directory = createTemporaryDirectory();
let core: Core;
let session: WebKitSession;
let disconnect: (() => Promise<void>) | undefined;

before(async () => {
    core = await openCore(createNodeStorageServices(directory));
    session = await startWebKit();
    await session.post('/window/rect', { width: 450, height: 844 });
});

afterEach(() => disconnect?.());

after(async () => {
    await session.close();
    removeDirectory(directory);
});

async function openReader(
    book: TestBook | BookContent,
    options?: ReaderOptions,
): Promise<ReaderDriver> {
    const content = 'contentId' in book ? book : await storeTestBook(core, book);
    const driver = new ReaderDriver(core, content, options);
    disconnect = await connectWebKitReader(session, driver);
    return driver;
}

const readVisibleText = () => session.evaluate<string>(READ_VISIBLE_TEXT);

for (const layout of ['paged', 'scroll'] as const) {
    test(`opens at a saved position in the ${layout} layout`, async () => {
        const book = createProseBook([1, 3]);

        await openReader(book, {
            initialLocator: findTextRange(book, 1, 'c1s2p4').start,
            appearance: { layout },
        });

        assert.match(await readVisibleText(), /c1s2p4/);
    });
}

for (const presentation of [{}, { direction: 'rtl' }, { writingMode: 'vertical' }] as const) {
    test(`turning shows each character once with ${JSON.stringify(presentation)}`, async () => {
        const book = { ...createProseBook([3, 1]), presentation };
        const reader = await openReader(book);

        let shownText = '';
        for (let location = reader.location; ; location = await reader.turnPage()) {
            const pageText = await readVisibleText();
            assert.equal(pageText, removeWhiteSpace(getRangeText(book, location.visibleRange)));
            shownText += pageText;
            if (location.isAtEnd) break;
        }

        assert.equal(
            shownText,
            removeWhiteSpace(getChapterText(book, 0) + getChapterText(book, 1)),
        );
    });
}

async function changeFontMidChapter() {
    const book = createProseBook([2], 30);
    const content = await storeTestBook(core, book);
    const reader = await openReader(content, { initialLocator: { chapterIndex: 0, offset: 4000 } });
    const { locator } = await reader.turnPage();
    const { visibleRange } = await reader.changeAppearance({ fontSize: 23 });
    await reader.waitForPageCount();
    const expectedText = removeWhiteSpace(getRangeText(book, visibleRange));
    return { content, locator, visibleRange, expectedText };
}

test('keeps the top of the page through a change of font', async () => {
    const { locator, visibleRange, expectedText } = await changeFontMidChapter();

    assert.deepEqual(visibleRange.start, locator);
    assert.equal(await readVisibleText(), expectedText);
});

test('reopens at the page that a change of font gave', async () => {
    const { content, locator, expectedText } = await changeFontMidChapter();
    await disconnect?.();

    await openReader(content, { initialLocator: locator, appearance: { fontSize: 23 } });

    assert.equal(await readVisibleText(), expectedText);
});

test('reports a selection as locators', async () => {
    const book = createProseBook([1]);
    const reader = await openReader(book);

    await session.evaluate(createSelectionScript('c0s0p0', 'c0s0p1'));

    await reader.waitUntil(() => reader.selection);
    assert.match(getRangeText(book, reader.selection!.range), /^c0s0p0 .*\nc0s0p1$/);
});

test('paints a highlight', async () => {
    const book = createProseBook([1]);
    const range = findTextRange(book, 0, 'c0s0p1');

    await openReader(book, { highlights: [{ id: 'a', range, color: 'green', hasNote: false }] });

    assert.deepEqual(await session.evaluate(createHighlightScript('green')), ['c0s0p1']);
});

async function expectMatchToPaint(book: TestBook, options?: ReaderOptions): Promise<void> {
    const reader = await openReader(book, options);
    const unmarkedScreenshot = await session.takeScreenshot();

    reader.update({ searchMatch: findTextRange(book, 0, 'salt') });

    await reader.waitUntil(async () => (await session.takeScreenshot()) !== unmarkedScreenshot);
    assert.deepEqual(await session.evaluate(createHighlightScript('match')), ['salt']);
}

test('paints a match in vertical text that scrolls', () =>
    expectMatchToPaint(
        { ...createProseBook([1]), presentation: { writingMode: 'vertical' } },
        { appearance: { layout: 'scroll' } },
    ));

for (const presentation of [{}, { direction: 'rtl' }, { writingMode: 'vertical' }] as const) {
    test(`paints a match on a later page with ${JSON.stringify(presentation)}`, () => {
        const book = { chapters: [[`<p>${'tide '.repeat(1000)}salt</p>`]], presentation };
        return expectMatchToPaint(book, { initialLocator: findTextRange(book, 0, 'salt').start });
    });
}

test('paints a match in text beside a block', () =>
    expectMatchToPaint({ chapters: [['<div><p>The tide</p>\nleft salt.</div>']] }));

test('loads the regular and italic faces from files', async () => {
    await openReader({ chapters: [['<p>Salt <i>road</i></p>']] });

    const loadedStyles = await session.evaluate(
        "[...document.fonts].filter((face) => face.status === 'loaded').map((face) => face.style)",
    );

    assert.deepEqual(new Set(loadedStyles as string[]), new Set(['normal', 'italic']));
});

test('loads an image from a file and fits it to the page', async () => {
    const reader = await openReader({
        chapters: [[TEST_IMAGE.html]],
        resources: TEST_IMAGE.resources,
    });

    await reader.waitUntil(() => session.evaluate('document.images[0].naturalWidth > 0'));

    assert.ok(
        await session.evaluate('document.images[0].getBoundingClientRect().bottom <= innerHeight'),
    );
});
