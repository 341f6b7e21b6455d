import { buildComic } from '@dev/fixtures/comicFile';
import { buildZip } from '@dev/fixtures/epubBuilder';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { navigateTo, test } from '../../support/app';
import { importThroughSheet, pickFiles, shareFile } from '../../support/importing';
import { getButton, insertBookRows } from '../../support/library';
import { buildNovel, closeOverlay } from '../../support/reader';
import { captureScreen, captureVariant } from '../support/capture';
import { findBookId, launchEmptyLibrary } from '../support/sampleLibrary';

const PROGRAM = { name: 'setup.exe', bytes: Uint8Array.of(0x4d, 0x5a, 0x90, 0, 3, 0, 0, 0) };
const NOVEL = buildNovel();
const TRUNCATED_NOVEL = { name: 'Night Ferry.epub', bytes: NOVEL.bytes.slice(0, 300) };
const PROTECTED_PDF = {
    name: 'Harbour ledger.pdf',
    bytes: buildPdf({ password: 'salt', pages: [{ heading: 'One' }] }),
};

test.beforeEach(({ page }) => launchEmptyLibrary(page));

test('import sheet and unreadable books', async ({ page }) => {
    await getButton(page, 'Add books').click();
    await captureScreen(page, 'import');

    await pickFiles(page, [NOVEL, PROGRAM, TRUNCATED_NOVEL, PROTECTED_PDF]);
    await page.getByLabel('Password', { exact: true }).waitFor();
    await captureScreen(page, 'import-password');
    await getButton(page, 'Cancel').click();
    await page.getByText('Added 1 of 4').waitFor();
    await captureScreen(page, 'import-outcomes');

    await pickFiles(page, [NOVEL]);
    await getButton(page, 'Keep a copy').waitFor();
    await captureScreen(page, 'import-duplicate');
    await getButton(page, 'Skip').click();

    await pickFiles(page, [buildNovel({ title: 'The Long Count', chapterCount: 150 })]);
    await page.getByRole('dialog').getByRole('progressbar', { name: 'Preparing' }).waitFor();
    await captureVariant(page, 'import-progress');
    await page.evaluate(() => window.inkleafPreview!.runtime.importer.waitUntilIdle());
    await closeOverlay(page);

    await insertBookRows(page, [
        { title: 'The Tide Tables', author: 'Ada Marsh', status: 'missing', addedAt: Date.now() },
    ]);
    await captureScreen(page, 'library-grid-unreadable');
    await getButton(page, 'Show as list').click();
    await captureScreen(page, 'library-list-unreadable');
    await page.getByRole('radio', { name: 'Favorites' }).click();
    await captureScreen(page, 'library-filter-empty');
    await getButton(page, 'Show all books').click();

    for (const [title, status] of [
        ['The Tide Tables', 'missing'],
        ['Night Ferry', 'failed'],
    ] as const) {
        const bookId = await findBookId(page, title);
        await navigateTo(page, 'BookDetails', { bookId });
        await captureScreen(page, `details-${status}`);
        await getButton(page, 'Back').click();
        await navigateTo(page, 'Reader', { bookId });
        await captureScreen(page, `reader-${status}`);
        await getButton(page, 'Back').click();
    }

    await shareFile(page, { name: 'Captain Science.cbz', bytes: buildComic(3) });
    await page.getByText('Added to your library').waitFor();
    await captureVariant(page, 'import-toast');
    await captureScreen(page, 'import-toast-error', {
        async prepare() {
            await shareFile(page, PROGRAM);
            await page.getByText('Format not supported').waitFor();
        },
    });
});

test('archive contents', async ({ page }) => {
    const bytes = buildZip({
        'Novels/The Salt Road.epub': NOVEL.bytes,
        'Novels/Night Ferry.epub': buildNovel({ title: 'Night Ferry' }).bytes,
        'Papers/A survey of the tidal flats north of Marrow Quay, second edition.pdf':
            PROTECTED_PDF.bytes,
        [PROGRAM.name]: PROGRAM.bytes,
    });
    await importThroughSheet(page, [{ name: 'Holiday reading.zip', bytes }]);
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, 'archive');
    await getButton(page, 'Back').click();

    await importThroughSheet(page, [
        { name: 'Programs.zip', bytes: buildZip({ [PROGRAM.name]: PROGRAM.bytes }) },
    ]);
    await page.getByText(/^Inkleaf can’t read any/).waitFor();
    await captureScreen(page, 'archive-unsupported');
});
