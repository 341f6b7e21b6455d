import { expect } from '@playwright/test';
import fc from 'fast-check';
import { IMAGE_CHARACTER } from '@/domain/content';
import { compareLocators } from '@/domain/locator';
import {
    createHighlightScript,
    createOffsetSelectionScript,
    removeWhiteSpace,
} from './pageScripts';
import { test } from './readerFixture';
import { getChapterText, getRangeText, TEST_IMAGE, type TestBook } from './testContent';

const SEED = 20_270_110;

const word = fc.constantFrom(
    'a',
    'river',
    'extraordinarily',
    'café,',
    'свет',
    '😀',
    '𠮷野',
    '吾輩は猫である。',
    '<ruby>漢<rt>kan</rt></ruby>',
);
const phrase = fc
    .array(word, { minLength: 1, maxLength: 14, size: 'max' })
    .map((words) => words.join(' '));
const inline = fc.oneof(
    phrase,
    phrase.map((text) => `<i>${text}</i>`),
    fc
        .tuple(phrase, phrase)
        .map(([outer, inner]) => `<b>${outer} <span><i>${inner}</i></span></b><br>`),
);
const line = fc.array(inline, { minLength: 1, maxLength: 6 }).map((parts) => parts.join(' '));
const block = fc.oneof(
    { weight: 8, arbitrary: line.map((html) => `<p>${html}</p>\n`) },
    { weight: 2, arbitrary: line.map((html) => `<blockquote><p>${html}</p>\n</blockquote>`) },
    { weight: 2, arbitrary: line.map((html) => `<ul><li>${html}</li>\n</ul>`) },
    { weight: 2, arbitrary: phrase.map((html) => `<h2>${html}</h2>\n`) },
    { weight: 1, arbitrary: fc.constant(`<div>${TEST_IMAGE.html}</div>\n`) },
);
const segment = fc.array(block, { minLength: 1, maxLength: 8 }).map((blocks) => blocks.join(''));
const chapter = fc.array(segment, { minLength: 3, maxLength: 5 });

function toCharacters(text: string): string {
    return removeWhiteSpace(text).replaceAll(IMAGE_CHARACTER, '');
}

const LAYOUTS = [
    { name: 'one column', width: 390, presentation: {} },
    { name: 'two columns', width: 1000, presentation: {} },
    { name: 'right-to-left columns', width: 1000, presentation: { direction: 'rtl' } },
    {
        name: 'vertical text',
        width: 390,
        presentation: { direction: 'rtl', writingMode: 'vertical' },
    },
] as const;

for (const [layoutIndex, { name, width, presentation }] of LAYOUTS.entries()) {
    test(`paging through ${name} shows each character once`, async ({
        page,
        openReader,
        readVisibleText,
    }) => {
        await page.setViewportSize({ width, height: 700 });
        const property = fc.asyncProperty(
            fc.tuple(chapter, chapter),
            fc.integer({ min: 12, max: 24 }),
            async (chapters, fontSize) => {
                const book: TestBook = { chapters, presentation, resources: TEST_IMAGE.resources };
                const reader = await openReader(book, {
                    appearance: { fontSize, alignment: 'justify' },
                });

                let shownText = '';
                for (let location = reader.location; ; location = await reader.turnPage()) {
                    const pageText = await readVisibleText();
                    expect(pageText).toBe(toCharacters(getRangeText(book, location.visibleRange)));
                    shownText += pageText;
                    if (location.isAtEnd) break;
                }

                expect(shownText).toBe(
                    toCharacters(getChapterText(book, 0) + getChapterText(book, 1)),
                );
            },
        );
        await fc.assert(property, { seed: SEED + layoutIndex, numRuns: 2, endOnFailure: true });
    });
}

const action = fc.oneof(
    fc.constantFrom('next' as const, 'previous' as const).map((direction) => ({ direction })),
    fc.record({ fontStep: fc.integer({ min: 1, max: 11 }) }),
    fc.record({ chapterIndex: fc.nat(1), offset: fc.nat(6000) }),
);

test('turns skip no text between jumps and changes of font', async ({
    page,
    openReader,
    readVisibleText,
}) => {
    await page.setViewportSize({ width: 390, height: 700 });
    const actions = fc.array(action, { minLength: 30, maxLength: 30 });
    const property = fc.asyncProperty(
        fc.tuple(chapter, chapter),
        actions,
        async (chapters, steps) => {
            const book: TestBook = { chapters, resources: TEST_IMAGE.resources };
            const reader = await openReader(book);
            let fontSize = 18;

            for (const step of steps) {
                const { visibleRange: previous, isAtEnd } = reader.location;
                const isAtStart = previous.start.chapterIndex === 0 && previous.start.offset === 0;
                if ('fontStep' in step) {
                    fontSize = 12 + ((fontSize + step.fontStep) % 12);
                    await reader.changeAppearance({ fontSize });
                } else if ('offset' in step) {
                    await reader.goTo(step);
                } else if (step.direction === 'next' && !isAtEnd) {
                    const { start } = (await reader.turnPage()).visibleRange;
                    const expectedStart =
                        start.chapterIndex > previous.end.chapterIndex
                            ? { ...start, offset: 0 }
                            : previous.end;
                    expect(start).toEqual(expectedStart);
                } else if (step.direction === 'previous' && !isAtStart) {
                    const { start, end } = (await reader.turnPage('previous')).visibleRange;
                    expect(compareLocators(start, previous.start)).toBeLessThan(0);
                    expect(end.offset).toBeGreaterThanOrEqual(previous.start.offset);
                }
                await expect(async () => {
                    const expectedText = getRangeText(book, reader.location.visibleRange);
                    expect(await readVisibleText()).toBe(toCharacters(expectedText));
                }).toPass({ intervals: [10], timeout: 2000 });
            }
        },
    );
    await fc.assert(property, {
        seed: SEED,
        numRuns: 3,
        endOnFailure: true,
    });
});

test('a locator range maps to a DOM range and back exactly', async ({ page, openReader }) => {
    const book = {
        chapters: fc.sample(chapter, { seed: SEED, numRuns: 1 }),
        resources: TEST_IMAGE.resources,
    };
    const text = getChapterText(book, 0);
    const boundaries = [...text.matchAll(/./gsu)].map(({ index }) => index).concat(text.length);
    // The whole chapter fits on screen, where every selection is reported.
    await page.setViewportSize({ width: 800, height: 20_000 });
    const reader = await openReader(book);
    const readMatchText = async () =>
        removeWhiteSpace((await page.evaluate<string[]>(createHighlightScript('match'))).join(''));
    const offsetPair = fc.uniqueArray(fc.constantFrom(...boundaries), {
        minLength: 2,
        maxLength: 2,
    });

    const property = fc.asyncProperty(offsetPair, async (offsets) => {
        const range = {
            start: { chapterIndex: 0, offset: Math.min(...offsets) },
            end: { chapterIndex: 0, offset: Math.max(...offsets) },
        };
        const expectedText = toCharacters(getRangeText(book, range));
        fc.pre(expectedText !== '');

        reader.update({ searchMatch: range });
        await page.evaluate(createOffsetSelectionScript(range.start.offset, range.end.offset));

        await expect.poll(readMatchText, { intervals: [5] }).toBe(expectedText);
        await expect.poll(() => reader.selection?.range, { intervals: [5] }).toEqual(range);
    });
    await fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });
});
