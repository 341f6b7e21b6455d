import type { Page } from '@playwright/test';
import { expect, launchApp, test } from '../support/app';
import { getBook, getButton, insertBookRows, submitName } from '../support/library';

async function createGroup(page: Page, kind: 'collection' | 'tag', name: string): Promise<void> {
    await getButton(page, `New ${kind}`).click();
    await submitName(page, name);
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await page.getByRole('tab', { name: 'Collections' }).click();
});

test('deleting a filled collection keeps its book in the library', async ({ page }) => {
    await insertBookRows(page, [{ title: 'Dunes' }]);
    await createGroup(page, 'collection', 'Coast');
    await getButton(page, 'Coast, 0 books').click();
    await getButton(page, 'Choose books').click();
    await page.getByRole('checkbox', { name: 'Dunes' }).click();
    await getButton(page, 'Done').click();
    await expect(getBook(page, 'Dunes')).toBeVisible();

    await getButton(page, 'Options for Coast').click();
    await getButton(page, 'Delete collection').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByText('No collections yet')).toBeVisible();
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect(getBook(page, 'Dunes')).toBeVisible();
});

test('Back in the book picker returns to the collection', async ({ page }) => {
    await insertBookRows(page, [{ title: 'Dunes' }]);
    await createGroup(page, 'collection', 'Coast');
    await getButton(page, 'Coast, 0 books').click();
    await getButton(page, 'Choose books').click();

    await getButton(page, 'Back').click();

    await expect(page.getByText('This collection is empty')).toBeVisible();
});

test('reorders collections', async ({ page }) => {
    await createGroup(page, 'collection', 'Coast');
    await createGroup(page, 'collection', 'Hills');

    await getButton(page, 'Reorder').click();
    await getButton(page, 'Move Hills up').click();

    await expect(getButton(page, 'Move Hills up')).toBeDisabled();
    await expect(getButton(page, 'Move Coast down')).toBeDisabled();
});

test('refuses a tag that differs only in case, and keeps the typed text', async ({ page }) => {
    await createGroup(page, 'tag', 'Роман');

    await getButton(page, 'New tag').click();
    await submitName(page, 'РОМАН');

    await expect(page.getByText('You already have a tag with this name')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('РОМАН');
});
