import type { Page } from '@playwright/test';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { addBook, expect, launchApp, test } from '../support/app';
import { getBook, getButton } from '../support/library';
import { buildNovel, expectVisibleText, readPaintedTexts } from '../support/reader';

const COVER =
    '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600"><rect width="400" height="600" fill="teal"/></svg>';

async function searchLibrary(page: Page, query: string) {
    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill(query);
}

test('acceptance 2: an EPUB imported through Files has its cover and title, and Search finds it', async ({
    page,
}) => {
    const bytes = buildEpub({
        title: 'Night Ferry',
        cover: { fileName: 'cover.svg', data: COVER },
        chapters: [{ title: 'Departure', body: '<p>We sailed by moonlight.</p>' }],
    });
    await launchApp(page);
    await getButton(page, 'Add books').click();
    const fileChooser = page.waitForEvent('filechooser');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Files/ })
        .click();

    await (
        await fileChooser
    ).setFiles({
        name: 'download.epub',
        mimeType: 'application/epub+zip',
        buffer: Buffer.from(bytes),
    });
    await page.getByRole('dialog').getByRole('button', { name: /^Open/ }).waitFor();
    await page.keyboard.press('Escape');

    await expect(getBook(page, 'Night Ferry').locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
    );
    await searchLibrary(page, 'moonlight');
    await expect(getButton(page, 'We sailed by moonlight.')).toContainText('Departure');
});

test('lands on the exact words of a result', async ({ page }) => {
    await launchApp(page);
    await addBook(page, buildNovel());
    await searchLibrary(page, 'mark3x15 stood');

    await page.getByRole('button', { name: /Mark3x15 stood/ }).click();

    await expectVisibleText(page, 'Mark3x15 stood');
    await expect.poll(() => readPaintedTexts(page, 'match')).toEqual(['Mark3x15 stood']);
});

test('opens in-book search from "More in this book"', async ({ page }) => {
    await launchApp(page);
    await addBook(page, buildNovel());
    await searchLibrary(page, 'marsh');

    await getButton(page, 'More in this book').click();

    await expect(page.getByRole('dialog').getByRole('searchbox')).toHaveValue('marsh');
});

test('says "No matches" for words that no book has', async ({ page }) => {
    await launchApp(page);
    await addBook(page, buildNovel());

    await searchLibrary(page, 'zeppelin "AND');

    await expect(page.getByRole('heading', { name: 'No matches' })).toBeVisible();
});
