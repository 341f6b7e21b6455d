import type { Browser } from '@playwright/test';
import { resolveProjectPath } from '@webview/build/paths';
import { test } from '../../support/app';
import { pressBarButton } from '../../support/reader';
import { launchSampleLibrary } from '../support/sampleLibrary';
import { openHighlightedBook } from '../support/sampleMarks';
import { waitUntilIdle } from '../support/waitUntilIdle';

const STYLES = `
    body { display: flex; gap: 28px; width: 1720px; margin: 0; padding: 40px; background: #e4dccb }
    img { flex: 1; min-width: 0; border-radius: 32px; outline: 1px solid rgb(28 25 23 / 14%) }`;

async function writeReadmeImage(browser: Browser, screens: readonly Buffer[]): Promise<void> {
    const page = await browser.newPage({ deviceScaleFactor: 1 });
    const images = screens.map(
        (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
    );
    await page.setViewportSize({ width: 1800, height: 900 });
    await page.setContent(`<!doctype html><style>${STYLES}</style>${images.join('')}`);
    await page.locator('body').screenshot({ path: resolveProjectPath('docs/images/screens.png') });
    await page.close();
}

test.use({ deviceScaleFactor: 2 });

test('README image', async ({ page, browser }) => {
    const takeScreenshot = (): Promise<Buffer> => waitUntilIdle(page).then(() => page.screenshot());
    await launchSampleLibrary(page);
    const library = await takeScreenshot();

    await page.getByRole('tab', { name: 'Stats' }).click();
    const stats = await takeScreenshot();

    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('searchbox').fill('moonlight');
    await page.getByText(/^Found in/).waitFor();
    await page.getByRole('searchbox').blur();
    const search = await takeScreenshot();

    await openHighlightedBook(page);
    const reader = await takeScreenshot();

    await pressBarButton(page, 'Appearance');
    await waitUntilIdle(page);
    await page.getByRole('radio', { name: 'Dark' }).click();
    const appearance = await takeScreenshot();

    await writeReadmeImage(browser, [library, reader, appearance, search, stats]);
});
