import { expect, type Page } from '@playwright/test';
import { test } from './readerFixture';
import { createProseBook, TEST_IMAGE } from './testContent';

async function dragMouse(page: Page, fromX: number, toX: number, y = 400): Promise<void> {
    await page.mouse.move(fromX, y);
    await page.mouse.down();
    await page.mouse.move(toX, y, { steps: 4 });
}

test('edge taps and keys turn pages both ways', async ({ page, openReader }) => {
    const reader = await openReader(createProseBook([2]));
    await reader.waitForPageCount();
    const actions = [
        () => page.mouse.click(370, 400),
        () => page.keyboard.press('ArrowRight'),
        () => page.keyboard.press('Space'),
        () => page.keyboard.press('ArrowLeft'),
        () => page.mouse.click(20, 400),
    ];

    const pageNumbers = [];
    for (const action of actions)
        pageNumbers.push((await reader.waitForLocation('turn', action)).pageNumber);

    expect(pageNumbers).toEqual([2, 3, 4, 3, 2]);
});

test('the left edge turns forward in a right-to-left book', async ({ page, openReader }) => {
    const reader = await openReader({
        ...createProseBook([1]),
        presentation: { direction: 'rtl' },
    });
    const { end } = reader.location.visibleRange;

    const location = await reader.waitForLocation('turn', () => page.mouse.click(20, 400));

    expect(location.locator).toEqual(end);
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('an edge tap ignores a link that is sliding past', async ({ page, openReader }) => {
        const link = `<a data-target="0">${'Contents '.repeat(1500)}</a>`;
        const reader = await openReader({ chapters: [[`<p>${link}</p>`]] });
        const session = await page.context().newCDPSession(page);
        await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
        await reader.turnPage();
        await page.evaluate(() => (document.getAnimations()[0]!.currentTime = 30));

        await page.touchscreen.tap(385, 390);

        await expect.poll(() => reader.location.pageNumber).toBe(3);
        expect(reader.links).toEqual([]);
    });
});

test('a centre tap is reported', async ({ page, openReader }) => {
    const reader = await openReader(createProseBook([1]));

    await page.mouse.click(195, 400);

    await expect.poll(() => reader.centerTapCount).toBe(1);
});

test('the page follows a mouse drag', async ({ page, openReader }) => {
    await openReader(createProseBook([1]));
    const restX = (await page.locator('p').first().boundingBox())!.x;

    await dragMouse(page, 300, 180);

    expect((await page.locator('p').first().boundingBox())!.x).toBe(restX - 120);
});

test('a touch swipe turns the page', async ({ page, openReader }) => {
    const reader = await openReader(createProseBook([1]));
    const { end } = reader.location.visibleRange;
    const session = await page.context().newCDPSession(page);

    const location = await reader.waitForLocation('turn', async () => {
        for (const [type, x] of [
            ['touchStart', 300],
            ['touchMove', 220],
            ['touchMove', 140],
        ] as const) {
            await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
        }
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    });

    expect(location.locator).toEqual(end);
});

test('a turn is not animated under Reduce Motion', async ({ page, openReader }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const reader = await openReader(createProseBook([1]));

    await reader.turnPage();

    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('a drag pans a wide table to its last column', async ({ page, openReader }) => {
    const cells = Array.from({ length: 7 }, (_, index) => `<td>Column${index}</td>`).join('');
    await openReader({ chapters: [[`<table><tr>${cells}</tr></table>`]] });
    await expect(page.getByText('Column6')).not.toBeInViewport();

    await dragMouse(page, 350, 30, 110);

    await expect(page.getByText('Column6')).toBeInViewport({ ratio: 0.95 });
});

test('a tap on a link reports its target', async ({ page, openReader }) => {
    const html =
        '<p><a data-target="3#n1" data-note>note</a> and <a data-url="https://books.invalid/">site</a></p>';
    const reader = await openReader({ chapters: [[html]] });

    await page.getByRole('link', { name: 'note' }).click();
    await page.getByRole('link', { name: 'site' }).click();

    await expect
        .poll(() => reader.links)
        .toEqual([
            { kind: 'internal', chapterIndex: 3, anchorId: 'n1', isNote: true },
            { kind: 'external', url: 'https://books.invalid/' },
        ]);
});

test('a tap on an image reports its file', async ({ page, openReader }) => {
    const reader = await openReader({
        chapters: [[`${TEST_IMAGE.html}<p>Plate 1</p>`]],
        resources: TEST_IMAGE.resources,
    });

    await page.mouse.click(195, 400);

    await expect.poll(() => reader.imageUris).toEqual([expect.stringMatching(/^file:.*\/0\.svg$/)]);
});

test('a tap on the cover is a centre tap', async ({ page, openReader }) => {
    const reader = await openReader({
        chapters: [[TEST_IMAGE.html]],
        resources: TEST_IMAGE.resources,
    });

    await page.mouse.click(195, 400);

    await expect.poll(() => reader.centerTapCount).toBe(1);
});
