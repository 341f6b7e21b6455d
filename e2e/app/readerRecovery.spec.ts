import type { Page } from '@playwright/test';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { addBook, expect, launchApp, navigateTo, relaunchApp, test } from '../support/app';
import {
    addAndOpenBook,
    buildNovel,
    closeBook,
    closeOverlay,
    expectPageNumber,
    getReaderFrame,
    turnPages,
} from '../support/reader';

async function submitPassword(page: Page, password: string): Promise<void> {
    const field = page.getByRole('textbox', { name: 'Password' });
    await field.fill(password);
    await field.press('Enter');
}

test.beforeEach(({ page }) => launchApp(page));

test('Retry reopens the same page after the reader page fails', async ({ page }) => {
    await addAndOpenBook(page);
    await turnPages(page, 1);
    const frame = await getReaderFrame(page);
    await frame.evaluate(() => dispatchEvent(new ErrorEvent('error', { message: 'test failure' })));

    await page.getByRole('button', { name: 'Retry' }).click();

    await expectPageNumber(page, 2);
});

test('Choose file restores a book whose file is gone, at its position', async ({ page }) => {
    const file = buildNovel();
    const bookId = await addAndOpenBook(page, file);
    await turnPages(page, 1);
    await closeBook(page);
    await page.evaluate(() => window.inkleafPreview!.runtime.core.files.remove('books'));
    await navigateTo(page, 'Reader', { bookId });

    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose file' }).click();
    await (
        await chooser
    ).setFiles({ name: file.name, mimeType: '', buffer: Buffer.from(file.bytes) });

    await expect(page.getByText('Ready to read, with your place and notes')).toBeVisible();
    await closeOverlay(page);
    await expectPageNumber(page, 2);
});

test('asks for the password of a PDF that has to convert again', async ({ page }) => {
    const bytes = buildPdf({ pages: [{ lines: ['The sealed ledger.'] }], password: 'salt' });
    const [bookId] = await Promise.all([
        addBook(page, { name: 'ledger.pdf', bytes }),
        submitPassword(page, 'salt'),
    ]);
    await page.evaluate(() =>
        window.inkleafPreview!.runtime.core.contentDatabase.run('DELETE FROM contents'),
    );
    await relaunchApp(page);
    await navigateTo(page, 'Reader', { bookId });

    await submitPassword(page, 'guess');
    await expect(page.getByText('That password didn’t work')).toBeVisible();
    await submitPassword(page, 'salt');

    await expectPageNumber(page, 1);
});
