import type { Page } from '@playwright/test';
import {
    addBook,
    expect,
    launchApp,
    navigateTo,
    operateControl,
    relaunchApp,
    test,
} from '../support/app';
import {
    addAndOpenBook,
    buildNovel,
    closeBook,
    closeOverlay,
    getReaderFrame,
    openBook,
    pressBarButton,
    setSlider,
} from '../support/reader';

const LIGHT_TEXT = { color: 'rgb(28, 25, 23)', fontSize: '18px' };
const DARK_TEXT = { color: 'rgb(221, 214, 203)', fontSize: '22px' };

async function expectTextStyle(page: Page, { color, fontSize }: typeof LIGHT_TEXT): Promise<void> {
    const paragraph = (await getReaderFrame(page)).locator('ink-stage p').first();
    await expect(paragraph).toHaveCSS('color', color);
    await expect(paragraph).toHaveCSS('font-size', fontSize);
}

async function chooseDarkAt22(page: Page): Promise<void> {
    await page.getByRole('radio', { name: 'Dark' }).click();
    await setSlider(page, 'Text size', 0.5);
    await expect(page.getByText('22 pt')).toBeVisible();
}

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 5: each book keeps its own appearance', async ({ page }) => {
    const secondBookId = await addBook(page, buildNovel({ title: 'Book B' }));
    const firstBookId = await addAndOpenBook(page, buildNovel({ title: 'Book A' }));
    await pressBarButton(page, 'Appearance');
    await chooseDarkAt22(page);
    await closeOverlay(page);
    await closeBook(page);

    await openBook(page, secondBookId);
    await expectTextStyle(page, LIGHT_TEXT);

    await relaunchApp(page);
    await openBook(page, firstBookId);
    await expectTextStyle(page, DARK_TEXT);
});

test('a new default applies to unopened books only', async ({ page }) => {
    const openedBookId = await addAndOpenBook(page, buildNovel({ title: 'Opened' }));
    await closeBook(page);
    await navigateTo(page, 'DefaultAppearance');
    await chooseDarkAt22(page);

    await addAndOpenBook(page, buildNovel({ title: 'Unopened' }));
    await expectTextStyle(page, DARK_TEXT);
    await closeBook(page);

    await openBook(page, openedBookId);
    await expectTextStyle(page, LIGHT_TEXT);
});

test('the book’s brightness holds only while it is on screen', async ({ page }) => {
    const root = page.locator('html');
    await addAndOpenBook(page);
    await pressBarButton(page, 'Appearance');
    await setSlider(page, 'Brightness', 1);
    await closeOverlay(page);
    await expect(root).toHaveAttribute('data-brightness', '100');

    await operateControl(page, 'locked', true);
    await expect(root).not.toHaveAttribute('data-brightness');
    await operateControl(page, 'locked', false);
    await expect(root).toHaveAttribute('data-brightness', '100');

    await closeBook(page);
    await expect(root).not.toHaveAttribute('data-brightness');
});
