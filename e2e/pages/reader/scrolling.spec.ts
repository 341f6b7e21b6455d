import { expect } from '@playwright/test';
import { removeWhiteSpace } from './pageScripts';
import { test } from './readerFixture';
import { createProseBook, findTextRange, getRangeText } from './testContent';

const SCROLL = { appearance: { layout: 'scroll' } } as const;

test('scrolling reports the text on screen once it settles', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    const book = createProseBook([3]);
    const reader = await openReader(book, SCROLL);
    await page.mouse.move(195, 400);

    const { locator, visibleRange } = await reader.waitForLocation('turn', () =>
        page.mouse.wheel(0, 1200),
    );

    expect(locator.offset).toBeGreaterThan(0);
    expect(await readVisibleText()).toBe(removeWhiteSpace(getRangeText(book, visibleRange)));
});

test('loading earlier segments does not move the text on screen', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    const book = createProseBook([2, 2, 2]);
    const reader = await openReader(book, {
        ...SCROLL,
        initialLocator: findTextRange(book, 2, 'c2s0p3').start,
    });

    await expect(page.getByText('c1s0p0')).toBeAttached();

    expect(await readVisibleText()).toMatch(/^c2s0p3/);
    expect(reader.locations.filter(({ cause }) => cause !== 'layout')).toEqual([]);
});

for (const writingMode of ['horizontal', 'vertical'] as const) {
    test(`${writingMode} scrolling runs through every chapter in bounded memory`, async ({
        page,
        openReader,
    }) => {
        const book = { ...createProseBook([5, 5, 5, 5]), presentation: { writingMode } };
        const reader = await openReader(book, { appearance: { layout: 'scroll', fontSize: 14 } });

        while (!reader.location.isAtEnd) await reader.turnPage();

        await expect(page.getByText('c3s4p9')).toBeInViewport();
        await expect(page.getByText('c0s0p0')).not.toBeAttached();
    });
}

test('a fixed-layout page opens at its top edge', async ({ page, openReader }) => {
    const book = {
        chapters: Array<string[]>(3).fill(['<p style="margin: 200px">Salt</p>']),
        viewport: { width: 800, height: 1100 },
        presentation: { layout: 'fixed' },
    } as const;

    await openReader(book, { appearance: { layout: 'scroll' } });

    await expect(page.locator('ink-scroller ink-flow').first()).toBeInViewport({ ratio: 0.99 });
});
