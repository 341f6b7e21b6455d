import { navigateTo, operateControl, test } from '../../support/app';
import { getButton } from '../../support/library';
import { closeOverlay, getFooter, pressBarButton, selectText } from '../../support/reader';
import { captureScreen } from '../support/capture';
import { findBookId, launchSampleLibrary } from '../support/sampleLibrary';
import { openHighlightedBook } from '../support/sampleMarks';

for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(colorScheme, () => {
        test.beforeEach(({ page }) => launchSampleLibrary(page, colorScheme));

        test('reader and marks', async ({ page }) => {
            await openHighlightedBook(page);
            await captureScreen(page, 'reader', { colorScheme });

            await captureScreen(page, 'reader-selection', {
                colorScheme,
                prepare: () => selectText(page, 'Marrow', 'Quay'),
            });
            await (
                await selectText(page, 'harbour', 'spring.')
            )
                .getByRole('button', { name: 'Note' })
                .click();
            await page
                .getByRole('textbox', { name: 'Your note' })
                .fill('They keep up appearances.');
            await captureScreen(page, 'reader-note', { colorScheme });
            await getButton(page, 'Save').click();

            await pressBarButton(page, 'Add bookmark');
            await captureScreen(page, 'reader-bars', { colorScheme });

            await getButton(page, 'Appearance').click();
            await captureScreen(page, 'reader-appearance', { colorScheme });
            await getButton(page, 'Margins and alignment').click();
            await captureScreen(page, 'reader-appearance-end', {
                colorScheme,
                // Centring the row would also scroll the overlay, which a finger cannot do.
                prepare: () =>
                    page
                        .getByRole('tablist', { name: 'Alignment' })
                        .evaluate((element) => element.scrollIntoView({ block: 'nearest' })),
            });
            await closeOverlay(page);

            await pressBarButton(page, 'Contents');
            await captureScreen(page, 'reader-contents', { colorScheme });
            await page.getByRole('tab', { name: 'Highlights' }).click();
            await captureScreen(page, 'reader-marks', { colorScheme });
            await closeOverlay(page);

            await pressBarButton(page, 'Search in book');
            await page.getByRole('searchbox').fill('salt');
            await captureScreen(page, 'reader-search', { colorScheme });
            await page.getByRole('button', { name: /^The Ninth Post:/ }).click();
            await captureScreen(page, 'reader-search-match', { colorScheme });

            await navigateTo(page, 'AllNotes');
            await captureScreen(page, 'notes', { colorScheme });
        });

        test('listening', async ({ page }) => {
            await operateControl(page, 'voices', 'manual');
            await openHighlightedBook(page);
            await pressBarButton(page, 'Listen');
            await getButton(page, 'Pause').waitFor();
            await captureScreen(page, 'reader-listening', { colorScheme });

            await getButton(page, 'Sleep timer').click();
            await captureScreen(page, 'reader-sleep-timer', { colorScheme });
            await closeOverlay(page);

            await getButton(page, 'Speed, 1.0×').click();
            await captureScreen(page, 'reader-speed', { colorScheme });
            await closeOverlay(page);

            await getButton(page, 'Voice').click();
            await captureScreen(page, 'reader-voice', { colorScheme });
        });

        test('comic', async ({ page }) => {
            await navigateTo(page, 'Reader', {
                bookId: await findBookId(page, 'The Evening Tide'),
            });
            await page.getByRole('img', { name: 'Page 1', exact: true }).waitFor();
            await captureScreen(page, 'reader-comic', { colorScheme });

            await getFooter(page).click();
            await captureScreen(page, 'reader-comic-bars', { colorScheme });
        });
    });
}
