import { expect } from '@playwright/test';
import { listPageCounts, savePageCounts } from '@/database/pageCountRepository';
import {
    BOOK,
    expectFirstFrameToBeFinal,
    holdFrames,
    LOCATOR,
    waitForPageStarts,
} from './excerptSupport';
import { test } from './readerFixture';
import { createParagraphs, storeTestBook, TEST_IMAGE, type TestBook } from './testContent';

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

            await expectFirstFrameToBeFinal(page);
            expect(reader.locations).toMatchObject([{ visibleRange, pageNumber }]);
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

function repeatLines(lineCount: number, createLine: (index: number) => string): string {
    return Array.from({ length: lineCount }, (_, index) => createLine(index)).join('');
}

const UNUSUAL_BOOKS: Record<string, TestBook> = {
    'indented code': {
        chapters: [[`<pre>${repeatLines(90, (index) => `    <b>line${index}</b>\n`)}</pre>`]],
    },
    'indented verse': {
        chapters: [[`<p>${repeatLines(90, (index) => `\u2003<i>line${index}</i>\n<br>`)}</p>`]],
    },
    'blank lines': {
        chapters: [[`<div>${repeatLines(30, (index) => `line${index}\n<br><br><br>`)}</div>`]],
    },
    'flex rows': {
        chapters: [[`<div><b>Note</b><p>${repeatLines(300, (index) => `w${index} `)}</p></div>`]],
        css: 'div { display: flex }',
    },
    'a floating image': {
        chapters: [[`<p>Salt road.</p><p>Tide ${TEST_IMAGE.html}</p>${createParagraphs('c', 12)}`]],
        css: 'img { float: left; width: 40%; height: 700px }',
        resources: TEST_IMAGE.resources,
    },
};

for (const [name, book] of Object.entries(UNUSUAL_BOOKS)) {
    test(`a reopened page of ${name} does not shift after its first frame`, async ({
        page,
        core,
        openReader,
    }) => {
        const content = await storeTestBook(core, book);
        const firstReader = await openReader(content);
        await waitForPageStarts(core, content, firstReader);
        const { locator } = await firstReader.turnPage();
        await holdFrames(page);

        await openReader(content, { initialLocator: locator });
        await page.waitForFunction(
            () => [...document.images].every((image) => image.complete),
            null,
            { polling: 5 },
        );

        await expectFirstFrameToBeFinal(page);
    });
}

test('page counts without page starts, as release 1.0.0 stored them, number the first page', async ({
    core,
    openReader,
}) => {
    const content = await storeTestBook(core, BOOK);
    const firstReader = await openReader(content, { initialLocator: LOCATOR });
    await waitForPageStarts(core, content, firstReader);
    const { layoutKey, measurements } = (
        await listPageCounts(core.contentDatabase, content.contentId)
    )[0]!;
    const ends = (JSON.parse(measurements) as unknown[][]).map((stored) => stored.slice(0, 3));
    await savePageCounts(core.contentDatabase, content.contentId, {
        layoutKey,
        measurements: JSON.stringify(ends),
    });

    const reader = await openReader(content, { initialLocator: LOCATOR });

    expect(reader.locations[0]).toEqual(firstReader.location);
});

test('a web view that starts without a size shows its first page once it has one', async ({
    page,
    core,
    openReader,
}) => {
    const content = await storeTestBook(core, BOOK);
    const { visibleRange } = (await openReader(content, { initialLocator: LOCATOR })).location;
    await page.addInitScript(() => {
        const descriptor = Object.getOwnPropertyDescriptor(window, 'innerHeight')!;
        Object.defineProperty(window, 'innerHeight', { value: 0 });
        // The web view gets its size only after the book arrives.
        window.addEventListener('message', async () => {
            await document.fonts.ready;
            requestIdleCallback(() => {
                Object.defineProperty(window, 'innerHeight', descriptor);
                dispatchEvent(new Event('resize'));
            });
        });
    });

    const reader = await openReader(content, { initialLocator: LOCATOR });

    expect(reader.locations[0]).toMatchObject({ visibleRange });
});
