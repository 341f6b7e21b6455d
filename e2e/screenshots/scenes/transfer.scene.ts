import { resolveProjectPath } from '@webview/build/paths';
import { navigateTo, operateControl, test } from '../../support/app';
import { getButton } from '../../support/library';
import { buildNovel } from '../../support/reader';
import { captureScreen } from '../support/capture';
import { launchEmptyLibrary } from '../support/sampleLibrary';

test('Wi-Fi transfer', async ({ page, context }) => {
    await launchEmptyLibrary(page);
    await navigateTo(page, 'WifiTransfer');
    const url = await page.getByText(/^http:\/\//).innerText();
    const pin = await page.getByText(/^\d{3} \d{3}$/).innerText();
    await captureScreen(page, 'transfer');

    const computer = await context.newPage();
    await computer.setViewportSize({ width: 1100, height: 700 });
    await computer.goto(url);
    await computer.screenshot({ path: resolveProjectPath('screenshots/computer/upload-pin.png') });
    await computer.getByLabel('PIN').fill(pin);
    await getButton(computer, 'Connect').click();
    await computer.getByText('Drop files here').waitFor();
    await computer.locator('input[type=file]').setInputFiles([
        { name: 'The Salt Road.epub', mimeType: '', buffer: Buffer.from(buildNovel().bytes) },
        { name: 'setup.exe', mimeType: '', buffer: Buffer.of(0x4d, 0x5a, 0x90, 0, 3, 0, 0, 0) },
    ]);
    await computer.getByText('Format not supported').waitFor();
    await computer.screenshot({ path: resolveProjectPath('screenshots/computer/upload.png') });
    await computer.close();
    await captureScreen(page, 'transfer-received', {
        scrollTarget: page.getByText('The Salt Road.epub'),
    });

    await getButton(page, 'Stop').click();
    await captureScreen(page, 'transfer-stopped');

    await operateControl(page, 'offline', true);
    await captureScreen(page, 'transfer-offline');
});
