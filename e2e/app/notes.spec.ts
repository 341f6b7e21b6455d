import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, launchApp, navigateTo, test } from '../support/app';
import {
    addAndOpenBook,
    buildNovel,
    closeBook,
    expectVisibleText,
    readPaintedTexts,
    selectText,
} from '../support/reader';

async function addHighlightedBook(page: Page, title: string, word: string): Promise<void> {
    await addAndOpenBook(page, buildNovel({ title }));
    await (await selectText(page, word)).getByRole('button', { name: 'Highlight blue' }).click();
    await expect.poll(() => readPaintedTexts(page, 'blue')).toEqual([word]);
    await closeBook(page);
}

test.beforeEach(({ page }) => launchApp(page));

test('All notes finds a highlight among books and opens it', async ({ page }) => {
    await addHighlightedBook(page, 'North', 'Mark1x2');
    await addHighlightedBook(page, 'South', 'marsh');
    await navigateTo(page, 'AllNotes');
    const cards = page.getByRole('button', { name: /^Blue highlight/ });
    await expect(cards).toHaveCount(2);

    await page.getByRole('searchbox', { name: 'Search notes and highlights' }).fill('mark1');
    await expect(cards).toHaveCount(1);
    await cards.click();

    await expectVisibleText(page, 'Mark1x2 stood');
    await expect.poll(() => readPaintedTexts(page, 'blue')).toEqual(['Mark1x2']);
});

test('an empty All notes leads to the Library', async ({ page }) => {
    await page.getByRole('tab', { name: 'Collections' }).click();
    await page.getByRole('button', { name: 'All notes' }).click();

    await page.getByRole('button', { name: 'Go to Library' }).click();

    await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible();
});

test('shares the marks of a book as Markdown', async ({ page }) => {
    await addHighlightedBook(page, 'North', 'marsh');
    await navigateTo(page, 'AllNotes');

    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export as Markdown' }).click();
    const download = await downloadPromise;

    expect(download.suggestedFilename()).toBe('North notes.md');
    expect(await readFile(await download.path(), 'utf8')).toContain('> marsh');
});
