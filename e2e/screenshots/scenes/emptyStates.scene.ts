import { navigateTo, test } from '../../support/app';
import { getButton } from '../../support/library';
import { captureScreen } from '../support/capture';
import { launchEmptyLibrary } from '../support/sampleLibrary';

test('empty states', async ({ page }) => {
    await launchEmptyLibrary(page);
    await captureScreen(page, 'library-empty');

    for (const tabName of ['Search', 'Collections', 'Stats']) {
        await page.getByRole('tab', { name: tabName }).click();
        await captureScreen(page, `${tabName.toLowerCase()}-empty`);
    }

    await navigateTo(page, 'Settings');
    await page.getByRole('switch', { name: 'Reading statistics' }).click();
    await getButton(page, 'Back').click();
    await captureScreen(page, 'stats-off');

    await navigateTo(page, 'AllNotes');
    await captureScreen(page, 'notes-empty');
});

test('start-up error', async ({ context }) => {
    // The `page` fixture would fail the scene on the injected error.
    const page = await context.newPage();
    await page.addInitScript(() => {
        navigator.serviceWorker.register = () => Promise.reject(new Error('storage is blocked'));
    });
    await page.goto('/?frame=none');
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, 'start-error');
});
