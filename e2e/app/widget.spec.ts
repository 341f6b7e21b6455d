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
import {
    addAndOpenBook,
    buildNovel,
    expectPageNumber,
    pressBarButton,
    readStoredPosition,
    turnPages,
} from '../support/reader';

function tapWidget(page: Page): Promise<void> {
    return page.evaluate(() => {
        const control = window.inkleafPreview!.controls.find(({ id }) => id === 'widget');
        if (control?.kind !== 'display') throw new Error('control "widget" is not a display');
        control.element.querySelector('button')!.click();
    });
}

test('acceptance 4: after a relaunch the widget shows the book, and a tap opens page 40', async ({
    page,
}) => {
    await launchApp(page);
    await expect.poll(() => readDisplay(page, 'widget')).toContain('Open a book');
    const bookId = await addAndOpenBook(page, buildNovel({ chapterCount: 6, paragraphCount: 60 }));
    await turnPages(page, 39);
    await readStoredPosition(page, bookId);

    await relaunchApp(page);
    await expect.poll(() => readDisplay(page, 'widget')).toMatch(/The Salt Road.*[1-9]\d% read/);
    await tapWidget(page);

    await expectPageNumber(page, 40);
});

test('a link opens its book from a cold start, above the Library', async ({ page }) => {
    await launchApp(page);
    const bookId = await addBook(page, buildNovel());

    await relaunchApp(page, `inkleaf://book/${bookId}`);

    await expectPageNumber(page, 1);
    await pressBarButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a link replaces the book that is open', async ({ page }) => {
    await launchApp(page);
    const linkedBookId = await addBook(page, buildNovel({ title: 'Brine' }));
    await addAndOpenBook(page);
    await turnPages(page, 1);

    await operateControl(page, 'openLink', `inkleaf://book/${linkedBookId}`);

    await expect.poll(() => readDisplay(page, 'widget')).toContain('Brine');
    await expectPageNumber(page, 1);
    await pressBarButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a link to a deleted book lands in the Library with a message', async ({ page }) => {
    await launchApp(page);
    await navigateTo(page, 'Settings');

    await operateControl(page, 'openLink', 'inkleaf://book/deleted');

    await expect(page.getByText('That book is no longer in your library')).toBeVisible();
    await expect(page.getByText('Your library is empty')).toBeVisible();
});
