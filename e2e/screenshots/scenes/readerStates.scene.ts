import { buildComic } from '@dev/fixtures/comicFile';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { addBook, navigateTo, operateControl, test } from '../../support/app';
import { getButton } from '../../support/library';
import {
    addAndOpenBook,
    buildNovel,
    closeOverlay,
    getReaderFrame,
    openBook,
    pressBarButton,
    turnPages,
} from '../../support/reader';
import { captureScreen } from '../support/capture';
import { launchEmptyLibrary } from '../support/sampleLibrary';

const LINKED_CHAPTERS = [
    {
        title: 'The Weighing House',
        body: '<p>The salt<a epub:type="noteref" href="chapter2.xhtml#n1">[1]</a> went north by the road on <a href="https://example.org/salt">this map</a>.</p>',
    },
    {
        title: 'Notes',
        body: '<aside epub:type="footnote" id="n1"><p>Taxed by the barrel until the sea left, and by the cartload after that.</p></aside>',
    },
];
const PDF_LINK_URL = 'https://example.org/ledger';
const PDF_PAGES = [
    {
        heading: 'Harbour ledger',
        lines: ['Forty barrels of grey salt, weighed and sealed.'],
        linkUrl: PDF_LINK_URL,
    },
    { heading: 'Second quarter' },
];

for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(colorScheme, () => {
        test.beforeEach(({ page }) => launchEmptyLibrary(page, colorScheme));

        test('links and empty panels', async ({ page }) => {
            await addAndOpenBook(page, buildNovel({ chapters: LINKED_CHAPTERS }));
            const frame = await getReaderFrame(page);
            await frame.getByText('[1]').first().click();
            await captureScreen(page, 'reader-footnote', { colorScheme });
            await closeOverlay(page);

            await frame.getByText('this map').first().click();
            await captureScreen(page, 'reader-external-link', { colorScheme });
            await closeOverlay(page);

            await pressBarButton(page, 'Marks');
            await captureScreen(page, 'reader-marks-empty', { colorScheme });
            await closeOverlay(page);

            await pressBarButton(page, 'Search in book');
            await page.getByRole('searchbox').fill('zeppelin');
            await page.getByText('No matches').waitFor();
            await captureScreen(page, 'reader-search-no-matches', { colorScheme });
        });

        test('position from another device', async ({ page }) => {
            const bookId = await addBook(page, buildNovel());
            await navigateTo(page, 'Sync');
            await page.getByRole('switch', { name: 'Cloud sync' }).click();
            await openBook(page, bookId);
            await turnPages(page, 1);
            await page.evaluate(() => window.inkleafPreview!.runtime.syncController.syncNow());
            await operateControl(page, 'readOnOtherDevice');
            await page.evaluate(() => window.inkleafPreview!.runtime.syncController.syncNow());
            await getButton(page, 'Go there').waitFor();
            await captureScreen(page, 'reader-remote-position', { colorScheme });
        });

        test('PDF and damaged page', async ({ page }) => {
            await addAndOpenBook(page, {
                name: 'Harbour ledger.pdf',
                bytes: buildPdf({ pages: PDF_PAGES }),
            });

            await pressBarButton(page, 'Appearance');
            await captureScreen(page, 'reader-pdf-appearance', {
                colorScheme,
                // A resize draws the page again, and its links appear once it is drawn.
                prepare: () => page.getByLabel(PDF_LINK_URL).waitFor(),
            });
            await closeOverlay(page);
            await pressBarButton(page, 'Back');

            await addAndOpenBook(page, {
                name: 'Captain Science.cbz',
                bytes: buildComic(3, { '2.bmp': 'not an image' }),
            });
            await turnPages(page, 1);
            await captureScreen(page, 'reader-page-damaged', { colorScheme });
        });
    });
}
