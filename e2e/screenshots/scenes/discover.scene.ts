import { operateControl, test } from '../../support/app';
import { enableDiscovery, insertQueueItem, openWork } from '../../support/discover';
import { getButton } from '../../support/library';
import { captureScreen } from '../support/capture';
import { launchEmptyLibrary } from '../support/sampleLibrary';

test('discover', async ({ page }) => {
    await launchEmptyLibrary(page);
    await enableDiscovery(page);
    await captureScreen(page, 'discover');

    await openWork(page, 'The Keeper of Small Lights');
    await getButton(page, 'Add to queue').click();
    await captureScreen(page, 'discover-browser');
    await getButton(page, 'Close browser').click();

    const card = await insertQueueItem(page, '104', 'Members Only');
    await card.getByRole('button', { name: 'Import' }).click();
    await card.getByRole('alert').waitFor();
    await captureScreen(page, 'discover-queue', {
        scrollTarget: page.getByText(/^Archive content belongs/),
    });

    await operateControl(page, 'offline', true);
    await captureScreen(page, 'discover-offline', {
        scrollTarget: page.getByText(/^The archive needs the internet/),
    });

    await getButton(page, 'Open in browser').click();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, 'discover-browser-offline');
});
