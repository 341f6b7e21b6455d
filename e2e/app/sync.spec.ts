import type { Page } from '@playwright/test';
import {
    addBook,
    expect,
    launchApp,
    navigateTo,
    operateControl,
    readDisplay,
    relaunchApp,
    test,
} from '../support/app';

const CHAPTERS = ['Harbour', 'Crossing', 'Landfall'];
const BOOK = {
    name: 'The Salt Road.md',
    bytes: Buffer.from(
        CHAPTERS.map(
            (title) => `# ${title}\n\n${`The tide turned at the ${title}. `.repeat(200)}`,
        ).join('\n\n'),
    ),
};

async function enableSync(page: Page): Promise<void> {
    await navigateTo(page, 'Sync');
    await page.getByRole('switch', { name: 'Cloud sync' }).click();
}

function expectHeading(page: Page, name: string): Promise<void> {
    return expect(page.getByRole('heading', { name })).toBeVisible();
}

async function saveFirstPosition(page: Page, bookId: string): Promise<void> {
    await page.evaluate(
        (id) =>
            window.inkleafPreview!.runtime.core.libraryDatabase.run(
                `INSERT INTO reading_positions (bookId, locator, progressPct, modifiedAt) VALUES (?, '0:0', 25, ?)`,
                [id, Date.now()],
            ),
        bookId,
    );
}

test('without a cloud account the toggle is disabled, with an explanation', async ({ page }) => {
    await launchApp(page, { cloudAccount: 'none' });

    await navigateTo(page, 'Settings');

    await expect(page.getByRole('switch', { name: 'Cloud sync' })).toBeDisabled();
    await expect(page.getByText('Sign in to iCloud')).toBeVisible();
});

test('a refusal pauses sync and keeps the queue across a restart', async ({ page }) => {
    await launchApp(page, { cloudMode: 'quotaExceeded' });
    await addBook(page, BOOK);
    await enableSync(page);
    await expectHeading(page, 'Sync paused');
    await expect(page.getByText('Your iCloud storage is full')).toBeVisible();

    await operateControl(page, 'cloudMode', 'online');
    await relaunchApp(page);

    await expect.poll(() => readDisplay(page, 'cloudContents')).toMatch(/^1 records/);
});

test('a different account gets the library only after a question', async ({ page }) => {
    await launchApp(page);
    await addBook(page, BOOK);
    await enableSync(page);
    await expectHeading(page, 'Up to date');

    await operateControl(page, 'cloudAccount', 'second');
    await page.getByRole('button', { name: 'Sync now' }).click();
    const question = page.getByRole('dialog', { name: 'Sync with a different account?' });
    await expect(question).toBeVisible();
    expect(await readDisplay(page, 'cloudContents')).toMatch(/^0 records/);
    await question.getByRole('button', { name: 'Upload and merge' }).click();

    await expect.poll(() => readDisplay(page, 'cloudContents')).toMatch(/^1 records/);
});

test('a new device lists the book without its file, and importing attaches it', async ({
    page,
}) => {
    await launchApp(page);
    await saveFirstPosition(page, await addBook(page, BOOK));
    await enableSync(page);
    await expectHeading(page, 'Up to date');

    await launchApp(page);
    await enableSync(page);
    await expectHeading(page, 'Up to date');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Import file to read')).toBeVisible();
    await addBook(page, BOOK);

    await expect(page.getByText('Import file to read')).toBeHidden();
    await expect(page.getByText('25%').first()).toBeVisible();
});

test('the open book offers the position of a device that has read on', async ({ page }) => {
    await launchApp(page);
    const bookId = await addBook(page, BOOK);
    await saveFirstPosition(page, bookId);
    await enableSync(page);
    await expectHeading(page, 'Up to date');
    await navigateTo(page, 'Reader', { bookId });
    const bookPage = page.frameLocator('iframe:visible').last();
    await expect(bookPage.getByRole('heading', { name: 'Harbour' })).toBeInViewport();

    await operateControl(page, 'readOnOtherDevice');
    await page.evaluate(() => window.inkleafPreview!.runtime.syncController.syncNow());
    await page.getByRole('button', { name: 'Go there' }).click();

    await expect(bookPage.getByRole('heading', { name: 'Crossing' })).toBeInViewport();
});
