import { navigateTo, test } from '../../support/app';
import { chooseBookAction, getButton } from '../../support/library';
import { closeOverlay } from '../../support/reader';
import { captureScreen } from '../support/capture';
import { findBookId, launchSampleLibrary } from '../support/sampleLibrary';

test('library', async ({ page }) => {
    await launchSampleLibrary(page);
    await captureScreen(page, 'library-grid');

    await getButton(page, 'Sort by: Recent').click();
    await captureScreen(page, 'library-sort');
    await closeOverlay(page);

    await chooseBookAction(page, 'Night Ferry', 'Select');
    await captureScreen(page, 'library-grid-selection');
    await page.keyboard.press('Escape');

    await getButton(page, 'Show as list').click();
    await captureScreen(page, 'library-list');

    await getButton(page, 'Options for Night Ferry').click();
    await captureScreen(page, 'library-actions');
    await getButton(page, 'Select').click();
    await captureScreen(page, 'library-list-selection');

    await page.getByRole('toolbar').getByRole('button', { name: 'Collections' }).click();
    await captureScreen(page, 'library-collection-picker');
    await closeOverlay(page);

    await page.getByRole('toolbar').getByRole('button', { name: 'Delete' }).click();
    await captureScreen(page, 'library-delete');
});

test('book details', async ({ page }) => {
    await launchSampleLibrary(page);
    await navigateTo(page, 'BookDetails', { bookId: await findBookId(page, 'The Salt Road') });
    await captureScreen(page, 'details');
    await captureScreen(page, 'details-end', { scrollTarget: getButton(page, 'Delete book') });

    await getButton(page, 'Edit title and author').click();
    await captureScreen(page, 'details-rename');
    await closeOverlay(page);
    await getButton(page, 'Back').click();

    const bookId = await findBookId(page, 'The Long Way to Winter');
    await navigateTo(page, 'BookDetails', { bookId });
    await captureScreen(page, 'details-work');
});
