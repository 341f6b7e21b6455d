import type { Page } from '@playwright/test';
import { buildComic } from '@dev/fixtures/comicFile';
import { readDjvuFixture } from '@dev/fixtures/djvu/djvuFiles';
import { buildPdf } from '@dev/fixtures/pdfFile';
import {
    addBook,
    expect,
    launchApp,
    navigateTo,
    relaunchApp,
    test,
    type TestFile,
} from '../support/app';

const COMIC = { name: 'Moth.cbz', bytes: buildComic(12) };
const MANGA_INFO = '<ComicInfo><Manga>YesAndRightToLeft</Manga></ComicInfo>';
const PDF_PAGES = [
    { heading: 'Rivers', linkUrl: 'https://example.org/rivers' },
    { heading: 'Mills' },
];
const [LEFT, CENTER, RIGHT, MIDDLE] = [30, 195, 360, 422];

function getPageImage(page: Page, pageNumber: number) {
    return page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}

async function expectCurrentPage(page: Page, pageNumber: number): Promise<void> {
    await expect(page.getByText(`Page ${pageNumber} of `).first()).toBeAttached();
    await expect(getPageImage(page, pageNumber)).toBeInViewport();
}

async function openFile(page: Page, file: TestFile): Promise<string> {
    await launchApp(page);
    const bookId = await addBook(page, file);
    await navigateTo(page, 'Reader', { bookId });
    await expectCurrentPage(page, 1);
    return bookId;
}

async function swipe(page: Page, fromX: number, toX: number): Promise<void> {
    await page.mouse.move(fromX, MIDDLE);
    await page.mouse.down();
    await page.mouse.move(toX, MIDDLE, { steps: 8 });
    await page.mouse.up();
}

test('turns comic pages by swipe and edge tap, and resumes after a relaunch', async ({ page }) => {
    const bookId = await openFile(page, COMIC);

    await swipe(page, RIGHT, CENTER);
    await expectCurrentPage(page, 2);
    await page.mouse.click(RIGHT, MIDDLE);
    await expectCurrentPage(page, 3);
    await relaunchApp(page);
    await navigateTo(page, 'Reader', { bookId });

    await expectCurrentPage(page, 3);
});

test('turns a manga from right to left', async ({ page }) => {
    await openFile(page, {
        name: 'Manga.cbz',
        bytes: buildComic(4, { 'ComicInfo.xml': MANGA_INFO }),
    });

    await page.mouse.click(LEFT, MIDDLE);
    await expectCurrentPage(page, 2);
    await swipe(page, LEFT, CENTER);

    await expectCurrentPage(page, 3);
});

test('zooms on a double tap', async ({ page }) => {
    await openFile(page, COMIC);

    await page.mouse.dblclick(CENTER, MIDDLE);

    await expect
        .poll(async () => (await getPageImage(page, 1).boundingBox())?.width)
        .toBeGreaterThan(900);
});

test('shows a spread in landscape and keeps the page on turning back', async ({ page }) => {
    await openFile(page, COMIC);
    await page.mouse.click(RIGHT, MIDDLE);
    await expectCurrentPage(page, 2);
    await page.mouse.click(RIGHT, MIDDLE);
    await expectCurrentPage(page, 3);

    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getPageImage(page, 2)).toBeInViewport();
    await page.setViewportSize({ width: 390, height: 844 });

    await expect(getPageImage(page, 2)).toBeHidden();
    await expectCurrentPage(page, 3);
});

test('scrolls a DjVu file to its last page', async ({ page }) => {
    await openFile(page, { name: 'Book.djvu', bytes: readDjvuFixture('book.djvu') });
    await page.mouse.click(CENTER, MIDDLE);
    await page.getByRole('button', { name: 'Appearance' }).click();
    await page.getByText('Scroll', { exact: true }).click();
    await page.keyboard.press('Escape');
    await getPageImage(page, 1).hover();

    await page.mouse.wheel(0, 10_000);

    await expectCurrentPage(page, 7);
});

test('shows an error for a damaged page, and reads on past it', async ({ page }) => {
    await openFile(page, { name: 'Torn.cbz', bytes: buildComic(3, { '2.bmp': 'not an image' }) });

    await page.mouse.click(RIGHT, MIDDLE);
    await expect(page.getByRole('heading', { name: 'Page 2 didn’t load' })).toBeInViewport();
    await page.mouse.click(RIGHT, MIDDLE);

    await expectCurrentPage(page, 3);
});

test('asks before opening a link in a PDF', async ({ page }) => {
    await openFile(page, { name: 'Notes.pdf', bytes: buildPdf({ pages: PDF_PAGES }) });

    await page.getByRole('button', { name: 'https://example.org/rivers' }).click();

    await expect(
        page.getByRole('heading', { name: 'Open this link outside Inkleaf?' }),
    ).toBeVisible();
});

test('asks for the password of a PDF again after a relaunch', async ({ page }) => {
    const passwordField = page.getByRole('textbox', { name: 'Password' });
    async function submitPassword(password: string): Promise<void> {
        await passwordField.fill(password);
        await passwordField.press('Enter');
    }
    await launchApp(page);
    const bytes = buildPdf({ pages: PDF_PAGES, password: 'open sesame' });
    const [bookId] = await Promise.all([
        addBook(page, { name: 'Locked.pdf', bytes }),
        submitPassword('open sesame'),
    ]);
    await relaunchApp(page);
    await navigateTo(page, 'Reader', { bookId });

    await submitPassword('guess');
    await expect(page.getByText('That password didn’t work')).toBeVisible();
    await submitPassword('open sesame');

    await expect(passwordField).toBeHidden();
    await expectCurrentPage(page, 1);
});
