import { addBook, expect, launchApp, navigateTo, relaunchApp, test } from '../support/app';
import { getButton } from '../support/library';

test.beforeEach(({ page }) => launchApp(page));

test('keeps changed settings across a relaunch', async ({ page }) => {
    await getButton(page, 'Settings').click();
    await page.getByRole('tab', { name: 'Dark' }).click();
    await page.getByRole('switch', { name: 'Reading statistics' }).click();
    await page.getByRole('switch', { name: 'Hide book titles' }).click();

    await relaunchApp(page);
    await getButton(page, 'Settings').click();

    await expect(page.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Reading statistics' })).not.toBeChecked();
    await expect(page.getByRole('switch', { name: 'Hide book titles' })).toBeChecked();
});

test('Clear cache frees the space of rendered pages', async ({ page }) => {
    await page.evaluate(() =>
        window.inkleafPreview!.runtime.core.files.write(
            'page-cache/comic/0',
            new Uint8Array(3 * 1024 ** 2),
        ),
    );
    await navigateTo(page, 'Storage');
    const cacheRow = page.getByText('Cache', { exact: true }).locator('..');
    await expect(cacheRow).toContainText('3.0 MB');

    await getButton(page, 'Clear cache').click();

    await expect(cacheRow).toContainText('0 B');
});

test('Settings rebuilds the search index', async ({ page }) => {
    await addBook(page, { name: 'The Salt Road.txt', bytes: Buffer.from('The tide turned.') });
    await getButton(page, 'Settings').click();

    await page.getByRole('button', { name: /^Rebuild search index/ }).click();

    await expect(page.getByText('Search index rebuilt')).toBeVisible();
    await expect(page.getByText('1 book indexed')).toBeVisible();
});

test('About has the unaffiliated notice and leads to the 7-Zip terms', async ({ page }) => {
    await navigateTo(page, 'About');
    await expect(page.getByText(/not affiliated with the fan-fiction archive/)).toBeVisible();

    await getButton(page, 'Open-source licenses').click();
    await page.getByRole('button', { name: /^7-Zip/ }).click();

    await expect(page.getByRole('dialog')).toContainText('GNU Lesser General Public License');
});
