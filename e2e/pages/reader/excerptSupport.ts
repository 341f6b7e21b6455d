import { expect, type Page } from '@playwright/test';
import type { Core } from '@/core/core';
import { listPageCounts } from '@/database/pageCountRepository';
import type { BookContent } from '@/domain/content';
import type { ReaderDriver } from './readerDriver';
import { createProseBook, type TestBook } from './testContent';

export const BOOK: TestBook = {
    ...createProseBook([2], 30),
    css: 'p { margin: 0.7em 0 } p + p { text-indent: 2em } p::first-letter { font-size: 2em }',
};
export const LOCATOR = { chapterIndex: 0, offset: 4000 };

/** Withholds animation frames from the next page, so that it stays at its first layout. */
export async function holdFrames(page: Page): Promise<void> {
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

export async function releaseFrames(page: Page): Promise<void> {
    await page.evaluate(() => dispatchEvent(new Event('releaseFrames')));
    await expect(page.locator('[data-deferred]')).toHaveCount(0);
}

/** Releases the held frames, and checks that the complete layout looks as the first one did. */
export async function expectFirstFrameToBeFinal(page: Page): Promise<void> {
    const firstScreenshot = await page.screenshot();
    await releaseFrames(page);
    expect(firstScreenshot.equals(await page.screenshot())).toBe(true);
}

export async function readMeasurements(core: Core, { contentId }: BookContent): Promise<string> {
    return (await listPageCounts(core.contentDatabase, contentId)).at(-1)?.measurements ?? '';
}

export async function waitForPageStarts(core: Core, content: BookContent, reader: ReaderDriver) {
    await reader.waitForPageCount();
    await expect.poll(() => readMeasurements(core, content)).toContain('starts');
}
