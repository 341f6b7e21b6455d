import { expect, type Page } from '@playwright/test';
import type { PaintedHighlight } from '@/features/reader/bookView';
import { createHighlightScript, createSelectionScript } from './pageScripts';
import { test } from './readerFixture';
import { createProseBook, findTextRange, getRangeText } from './testContent';

const SHORT_BOOK = {
    chapters: [['<p>The tide had left a line of <b>salt</b> along the road.</p>']],
};

function createHighlight(
    text: string,
    overrides: Partial<PaintedHighlight> = {},
): PaintedHighlight {
    return {
        id: text,
        range: findTextRange(SHORT_BOOK, 0, text),
        color: 'yellow',
        hasNote: false,
        ...overrides,
    };
}

function readPaintedTexts(page: Page, name: string): Promise<string[]> {
    return page.evaluate<string[]>(createHighlightScript(name));
}

test('overlapping highlights each paint their own words', async ({ page, openReader }) => {
    const highlights = [
        createHighlight('a line of salt'),
        createHighlight('salt along', { color: 'blue' }),
    ];

    await openReader(SHORT_BOOK, { highlights });

    expect(await readPaintedTexts(page, 'yellow')).toEqual(['a line of salt']);
    expect(await readPaintedTexts(page, 'blue')).toEqual(['salt along']);
});

for (const layout of ['paged', 'scroll'] as const) {
    test(`a highlight covers its words across paragraphs and segments in the ${layout} layout`, async ({
        page,
        openReader,
    }) => {
        const book = {
            chapters: [['<p>One tide.</p>\n<p>Two <i>roads</i></p>\n', '<p>Three lanterns.</p>\n']],
            css: 'p { margin: 2em 0 }',
        };
        const range = {
            start: findTextRange(book, 0, 'tide').start,
            end: findTextRange(book, 0, 'Three').end,
        };

        await openReader(book, {
            appearance: { layout },
            highlights: [createHighlight('salt', { range })],
        });

        await expect
            .poll(() => readPaintedTexts(page, 'yellow'))
            .toEqual(['tide.\nTwo roads', 'Three']);
    });
}

test('a highlight follows its words through a change of font', async ({ page, openReader }) => {
    const reader = await openReader(SHORT_BOOK, { highlights: [createHighlight('salt along')] });

    await reader.changeAppearance({ fontSize: 30, fontFamily: 'inter' });

    expect(await readPaintedTexts(page, 'yellow')).toEqual(['salt along']);
});

test('a highlight in a table that pans is painted with its text', async ({ page, openReader }) => {
    const book = {
        chapters: [[`<table><tr>${'<td>lanterns</td>'.repeat(20)}<td>salt</td></tr></table>`]],
    };
    const range = findTextRange(book, 0, 'salt');

    await openReader(book, { highlights: [createHighlight('salt', { range })] });

    expect(await page.evaluate(() => [...CSS.highlights.get('yellow')!].map(String))).toEqual([
        'salt',
    ]);
});

test('a deleted highlight is no longer painted', async ({ page, openReader }) => {
    const reader = await openReader(SHORT_BOOK, { highlights: [createHighlight('salt')] });

    reader.update({ highlights: [] });

    await expect.poll(() => readPaintedTexts(page, 'yellow')).toEqual([]);
});

test('a tap on nested highlights reports the inner one', async ({ page, openReader }) => {
    const highlights = [createHighlight('of salt along'), createHighlight('salt')];
    const reader = await openReader(SHORT_BOOK, { highlights });

    await page.locator('b').click();

    await expect.poll(() => reader.pressedHighlightIds).toEqual(['salt']);
});

test('only a highlight with a note has an indicator', async ({ page, openReader }) => {
    const highlights = [createHighlight('tide'), createHighlight('salt', { hasNote: true })];

    await openReader(SHORT_BOOK, { highlights });

    await expect(page.locator('ink-note')).toBeInViewport();
});

test('a selection crosses paragraphs and segments', async ({ page, openReader }) => {
    const book = createProseBook([2], 2);
    const reader = await openReader(book, { appearance: { fontSize: 14 } });

    await page.evaluate(createSelectionScript('c0s0p0', 'c0s1p1'));

    await reader.waitUntil(() => reader.selection);
    expect(getRangeText(book, reader.selection!.range)).toMatch(/^c0s0p0 .* *\nc0s1p1$/s);
});

test('a sentence split by a page break can become one highlight', async ({ page, openReader }) => {
    const words = Array.from({ length: 180 }, (_, index) => `w${index}x`);
    const book = { chapters: [[`<p>${words.join(' ')}. Another sentence.</p>`]] };
    const reader = await openReader(book);
    const pageWords = getRangeText(book, reader.location.visibleRange).trim().split(' ');
    await page.evaluate(createSelectionScript('w0x', 'w1x'));
    await reader.waitUntil(() => reader.selection);

    await reader.waitForLocation('turn', () =>
        page.evaluate(createSelectionScript('w0x', pageWords.at(-1)!)),
    );

    await expect
        .poll(() => getRangeText(book, reader.selection!.range))
        .toBe(`${words.join(' ')}.`);
});

test('clearing the selection reports that it ended', async ({ page, openReader }) => {
    const reader = await openReader(SHORT_BOOK);
    await page.evaluate(createSelectionScript('tide', 'salt'));
    await reader.waitUntil(() => reader.selection);

    reader.host.clearSelection();

    await expect.poll(() => reader.selection).toBeNull();
});

test('the page follows the spoken sentence into another chapter', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    const book = createProseBook([1, 2]);
    const reader = await openReader(book);

    reader.update({ spokenRange: findTextRange(book, 1, 'c1s1p7') });

    await expect.poll(readVisibleText).toContain('c1s1p7');
    expect(await readPaintedTexts(page, 'spoken')).toEqual(['c1s1p7']);
    expect(reader.locations.filter(({ cause }) => cause !== 'layout')).toEqual([]);
});

test('a highlight many pages on is painted when its page is shown', async ({
    page,
    openReader,
}) => {
    const book = createProseBook([1], 40);
    const range = findTextRange(book, 0, 'c0s0p35');
    const reader = await openReader(book, {
        highlights: [{ id: 'a', range, color: 'pink', hasNote: false }],
    });

    await reader.goTo(range.start);

    expect(await readPaintedTexts(page, 'pink')).toEqual(['c0s0p35']);
});
