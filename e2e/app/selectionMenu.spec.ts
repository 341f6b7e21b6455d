import type { Page } from '@playwright/test';
import { expect, launchApp, readDisplay, test } from '../support/app';
import { addAndOpenBook, readPaintedTexts, selectText } from '../support/reader';

async function pressMoreAction(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
    await launchApp(page, { voices: 'manual' });
    await addAndOpenBook(page);
    await selectText(page, 'Mark1x2');
});

test('Copy puts the selection on the clipboard', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    await page.getByRole('button', { name: 'Copy' }).click();

    await expect(page.getByText('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Mark1x2');
});

test('Share hands the selection to the share sheet', async ({ page }) => {
    await pressMoreAction(page, 'Share');

    await expect.poll(() => readDisplay(page, 'systemOutput')).toBe('Mark1x2');
});

test('Search lists the matches of the selection', async ({ page }) => {
    await pressMoreAction(page, 'Search');

    await expect(page.getByRole('searchbox')).toHaveValue('Mark1x2');
    await expect(page.getByText('2 matches')).toBeVisible();
});

test('Listen starts at the selected sentence', async ({ page }) => {
    await pressMoreAction(page, 'Listen from here');

    await expect
        .poll(() => readPaintedTexts(page, 'spoken'))
        .toEqual([expect.stringMatching(/^Mark1x2 /)]);
});
