import { expect, type Page } from '@playwright/test';
import { test } from './readerFixture';
import type { TestBook } from './testContent';

const FIXED_BOOK: TestBook = {
    chapters: ['one', 'two'].map((word) => [`<p style="height: 1500px">${word}</p>`]),
    presentation: { layout: 'fixed' },
    viewport: { width: 1200, height: 1600 },
};

/** Touches the screen, moves through `frames` of one x for each finger, and lets go. */
async function moveFingers(page: Page, frames: readonly number[][]): Promise<void> {
    const session = await page.context().newCDPSession(page);
    for (const [frameIndex, frame] of frames.entries()) {
        await session.send('Input.dispatchTouchEvent', {
            type: frameIndex === 0 ? 'touchStart' : 'touchMove',
            touchPoints: frame.map((x, id) => ({ x, y: 400, id })),
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function pinchToDoubleSize(page: Page): Promise<void> {
    return moveFingers(page, [
        [145, 245],
        [95, 295],
    ]);
}

async function measureParagraph(page: Page, text: string): Promise<{ x: number; width: number }> {
    const { x, width } = (await page.getByText(text).first().boundingBox())!;
    return { x: Math.round(x), width: Math.round(width) };
}

test('a pinch zooms a fixed-layout page around its centre', async ({ page, openReader }) => {
    await openReader(FIXED_BOOK);
    const { x, width } = await measureParagraph(page, 'one');

    await pinchToDoubleSize(page);

    const zoomed = await measureParagraph(page, 'one');
    expect(zoomed.width / width).toBeCloseTo(2, 1);
    expect(zoomed.x).toBeCloseTo(2 * x - 195, -1);
});

test('a drag pans a zoomed page and does not turn it', async ({ page, openReader }) => {
    const reader = await openReader(FIXED_BOOK);
    await pinchToDoubleSize(page);
    const { x } = await measureParagraph(page, 'one');

    await moveFingers(page, [[300], [240], [180]]);

    expect((await measureParagraph(page, 'one')).x).toBe(x - 120);
    expect(reader.location.locator.chapterIndex).toBe(0);
});

test('a turn shows the next page without the zoom', async ({ page, openReader }) => {
    const reader = await openReader(FIXED_BOOK);
    const { width } = await measureParagraph(page, 'one');
    await pinchToDoubleSize(page);

    await reader.turnPage();

    expect((await measureParagraph(page, 'two')).width).toBe(width);
});
