import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addBook, expect, launchApp, navigateTo, test } from '../support/app';

async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
    await navigateTo(page, 'Backup');
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Restore from a backup' }).click();
    await (await fileChooser).setFiles({ name: 'backup.inkleaf', mimeType: 'text/plain', buffer });
}

test('a backup made without a cloud account restores on a new device', async ({ page }) => {
    await launchApp(page, { cloudAccount: 'none' });
    await addBook(page, { name: 'The Salt Road.txt', bytes: Buffer.from('The tide turned.') });
    await navigateTo(page, 'Backup');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Create backup' }).click();
    const backup = await readFile(await (await download).path());

    await launchApp(page);
    await pickBackup(page, backup);
    await expect(page.getByRole('dialog')).toContainText('Book files are not included');
    await page.getByRole('button', { name: 'Restore', exact: true }).click();
    await expect(page.getByText('Backup restored')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByText('Import file to read')).toBeVisible();
});

test('a damaged backup is refused with a message', async ({ page }) => {
    await launchApp(page);

    await pickBackup(page, Buffer.from('not a backup'));

    await expect(page.getByText('This isn’t a complete Inkleaf backup')).toBeVisible();
});
