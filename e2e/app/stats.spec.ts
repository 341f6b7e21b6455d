import { expect, launchApp, test } from '../support/app';
import { addAndOpenBook, pressBarButton, turnPages } from '../support/reader';

test('adds the minutes and pages of a reading session to the statistics', async ({ page }) => {
    await page.clock.install({ time: new Date(2027, 0, 10, 12) });
    await launchApp(page);
    await addAndOpenBook(page);
    await page.clock.fastForward('03:00');
    await turnPages(page, 2);
    await pressBarButton(page, 'Back');

    await page.getByRole('tab', { name: 'Stats' }).click();

    await expect(page.getByRole('group', { name: 'Time read: 3 min' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Pages read: 2' })).toBeVisible();
});
