import type { FileChooser, Page } from '@playwright/test';
import { operateControl, type TestFile } from './app';

/** Presses Files in the open Import sheet and picks `files`. */
export async function openFileChooser(page: Page): Promise<FileChooser> {
    const chooser = page.waitForEvent('filechooser');
    await page
        .getByRole('dialog', { name: 'Add books' })
        .getByRole('button', { name: 'Files', exact: true })
        .click();
    return chooser;
}

export async function pickFiles(page: Page, files: readonly TestFile[]): Promise<void> {
    const chooser = await openFileChooser(page);
    await chooser.setFiles(
        files.map(({ name, bytes }) => ({ name, mimeType: '', buffer: Buffer.from(bytes) })),
    );
}

/** Imports `files` as a user does, from the Library's add button. */
export async function importThroughSheet(page: Page, files: readonly TestFile[]): Promise<void> {
    await page.getByRole('button', { name: 'Add books' }).first().click();
    await pickFiles(page, files);
}

/** Shares a file from another app. While the screen is locked, it only reaches the inbox. */
export function shareFile(page: Page, { name, bytes }: TestFile): Promise<void> {
    const uri = `data:;base64,${Buffer.from(bytes).toString('base64')}`;
    return operateControl(page, 'shareFile', JSON.stringify({ fileName: name, uri }));
}
