import { test } from '../../support/app';
import { getButton, submitName } from '../../support/library';
import { closeOverlay } from '../../support/reader';
import { captureScreen } from '../support/capture';
import { executeStatements, launchSampleLibrary } from '../support/sampleLibrary';

test.beforeEach(({ page }) => launchSampleLibrary(page));

test('search and statistics', async ({ page }) => {
    await page.getByRole('tab', { name: 'Search' }).click();
    await captureScreen(page, 'search-start');

    const field = page.getByRole('searchbox');
    await field.fill('night');
    await field.press('Enter');
    await page.getByText(/^Found in/).waitFor();
    await captureScreen(page, 'search-results');

    await field.fill('zeppelin');
    await page.getByText('No matches').waitFor();
    await captureScreen(page, 'search-no-matches');

    await field.fill('');
    await captureScreen(page, 'search-recent');

    // A book whose content has no converted text yet stays in the indexing state.
    await executeStatements(page, [
        `UPDATE books SET isIndexed = 0, contentId = id || '-pending' WHERE favorite`,
    ]);
    await field.fill('salt');
    await page.getByText(/^Found in/).waitFor();
    await captureScreen(page, 'search-indexing');

    await page.getByRole('tab', { name: 'Stats' }).click();
    await captureScreen(page, 'stats');
    await page.getByRole('tab', { name: '30 days' }).click();
    await captureScreen(page, 'stats-month', { scrollTarget: page.getByText('Most read') });
});

test('collections', async ({ page }) => {
    await page.getByRole('tab', { name: 'Collections' }).click();
    await captureScreen(page, 'collections');

    await getButton(page, 'Reorder').click();
    await captureScreen(page, 'collections-reorder');
    await getButton(page, 'Done').click();

    await getButton(page, 'Options for Journeys').click();
    await captureScreen(page, 'collections-menu');
    await closeOverlay(page);

    await getButton(page, 'New tag').click();
    await submitName(page, 'Cozy');
    await captureScreen(page, 'collections-name-error');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Journeys, 3 books').click();
    await captureScreen(page, 'collection');
    await getButton(page, 'Back').click();

    await getButton(page, 'To lend, 0 books').click();
    await captureScreen(page, 'collection-empty');
    await getButton(page, 'Choose books').click();
    await page.getByRole('checkbox', { name: 'Night Ferry' }).click();
    await captureScreen(page, 'collection-book-picker');
});
