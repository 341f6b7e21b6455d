import { navigateTo, operateControl, test } from '../../support/app';
import { getButton } from '../../support/library';
import { captureScreen } from '../support/capture';
import { executeStatements, launchSampleLibrary } from '../support/sampleLibrary';

const SIMPLE_SCREENS = [
    ['DefaultAppearance', 'settings-default-appearance'],
    ['Storage', 'settings-storage'],
    ['Backup', 'settings-backup'],
    ['About', 'settings-about'],
    ['Licenses', 'settings-licenses'],
] as const;

test('settings, sync and backup', async ({ page }) => {
    await launchSampleLibrary(page);
    for (const [screenName, name] of SIMPLE_SCREENS) {
        await navigateTo(page, screenName);
        await captureScreen(page, name);
        await getButton(page, 'Back').click();
    }

    await navigateTo(page, 'Sync');
    await captureScreen(page, 'sync-off');
    await page.getByRole('switch', { name: 'Cloud sync' }).click();
    await page.getByRole('heading', { name: 'Up to date' }).waitFor();
    await captureScreen(page, 'sync-on');
    await operateControl(page, 'cloudMode', 'quotaExceeded');
    await executeStatements(page, ['UPDATE books SET favorite = 1, modifiedAt = modifiedAt + 1']);
    await getButton(page, 'Sync now').click();
    await page.getByRole('heading', { name: 'Sync paused' }).waitFor();
    await captureScreen(page, 'sync-paused');
    await getButton(page, 'Back').click();

    await getButton(page, 'Settings').click();
    await captureScreen(page, 'settings');
    await captureScreen(page, 'settings-end', { scrollTarget: getButton(page, 'About') });
});
