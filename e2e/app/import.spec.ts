import type { Page } from '@playwright/test';
import { buildComic } from '@dev/fixtures/comicFile';
import { buildEpub, buildZip } from '@dev/fixtures/epubBuilder';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { buildWorkEpub } from '@dev/fixtures/workEpub';
import { SAMPLE_FILE_NAMES } from '@dev/samples/sampleFileNames';
import {
    addBook,
    expect,
    launchApp,
    operateControl,
    relaunchApp,
    test,
    type TestFile,
} from '../support/app';
import { importThroughSheet, shareFile } from '../support/importing';

const PROGRAM = { name: 'setup.exe', bytes: Uint8Array.of(0x4d, 0x5a, 0x90, 0, 3, 0, 0, 0) };

function buildBook(title: string): TestFile {
    const chapters = [{ title: 'One', body: `<p>The text of ${title}.</p>` }];
    return { name: `${title}.epub`, bytes: buildEpub({ title, chapters }) };
}

function buildArchive(name: string, files: readonly TestFile[]): TestFile {
    return {
        name,
        bytes: buildZip(Object.fromEntries(files.map((file) => [file.name, file.bytes]))),
    };
}

function buildWork(chapterCount: number): TestFile {
    const chapters = Array.from({ length: chapterCount }, (_, index) => ({
        title: `Chapter ${index + 1}`,
        paragraphs: [`This is what happened on day ${index + 1}.`],
    }));
    const bytes = buildWorkEpub({ workId: '7', title: 'Winter', author: 'lantern', chapters });
    return { name: 'Winter.epub', bytes };
}

function listReadyTitles(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const rows = await window.inkleafPreview!.runtime.core.libraryDatabase.selectAll<{
            title: string;
        }>(`SELECT title FROM books WHERE status = 'ready' ORDER BY title`);
        return rows.map((row) => row.title);
    });
}

test('acceptance 3: a ZIP lists 2 supported entries and 1 unsupported, and adds 2 books', async ({
    page,
}) => {
    await launchApp(page);
    const archive = buildArchive('books.zip', [buildBook('Alder'), buildBook('Birch'), PROGRAM]);
    await importThroughSheet(page, [archive]);

    await expect(page.getByText('2 supported · 1 unsupported')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(2);
    await expect(page.getByText('setup.exe')).toBeVisible();
    await page.getByRole('button', { name: 'Select all' }).click();
    await page.getByRole('button', { name: 'Import 2 books' }).click();

    await expect(page.getByText('Added 2 of 2')).toBeVisible();
    expect(await listReadyTitles(page)).toEqual(['Alder', 'Birch']);
});

test('acceptance 12: a CBZ shared from another app is in the library at launch', async ({
    page,
}) => {
    await launchApp(page);
    await operateControl(page, 'locked', true);
    await shareFile(page, { name: 'Captain Science.cbz', bytes: buildComic(3) });
    expect(await listReadyTitles(page)).toEqual([]);

    await relaunchApp(page);
    await operateControl(page, 'locked', false);

    await expect(page.getByText('Added to your library')).toBeVisible();
    await expect(page.getByRole('button', { name: /Captain Science/ }).first()).toBeVisible();
});

test('does not list a shared file again after its toast', async ({ page }) => {
    await launchApp(page);
    await shareFile(page, buildBook('Alder'));
    await expect(page.getByText('Added to your library')).toBeVisible();

    await importThroughSheet(page, [buildBook('Birch')]);

    await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([/Birch.*Open$/]);
});

test('offers the archives of one batch one after another', async ({ page }) => {
    await launchApp(page);
    await importThroughSheet(page, [
        buildArchive('first.zip', [buildBook('Alder'), buildBook('Birch')]),
        buildArchive('second.zip', [buildBook('Cedar'), buildBook('Elm')]),
    ]);

    await page.getByRole('checkbox', { name: 'Alder.epub' }).click();
    await page.getByRole('button', { name: 'Import 1 book' }).click();
    await expect(page.getByText('first.zip')).toBeHidden();
    await page.getByRole('button', { name: 'Select all' }).click();
    await page.getByRole('button', { name: 'Import 2 books' }).click();

    await expect.poll(() => listReadyTitles(page)).toEqual(['Alder', 'Cedar', 'Elm']);
});

test('names the cause for each bad file and imports the rest of the batch', async ({ page }) => {
    await launchApp(page);
    await importThroughSheet(page, [
        PROGRAM,
        { name: 'empty.txt', bytes: new Uint8Array() },
        { name: 'cut.epub', bytes: buildBook('Cut').bytes.slice(0, 300) },
        buildBook('Alder'),
    ]);

    await expect(page.getByText('Added 1 of 4')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
        /setup.exe.*Format not supported$/,
        /empty.txt.*This file is empty$/,
        /cut.epub.*damaged.*Retry$/,
        /Alder.*Open$/,
    ]);
});

test('lists the failure of a long batch first', async ({ page }) => {
    await launchApp(page);
    const books = ['Alder', 'Birch', 'Cedar', 'Elm', 'Fir', 'Hazel'].map(buildBook);

    await importThroughSheet(page, [...books, PROGRAM]);

    await expect(page.getByText('Added 6 of 7')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('listitem').first()).toContainText('setup.exe');
});

test('keeps a copy of a duplicate when asked to', async ({ page }) => {
    await launchApp(page);
    await addBook(page, buildBook('Alder'));
    await importThroughSheet(page, [buildBook('Alder')]);

    await page.getByRole('button', { name: 'Keep a copy' }).click();

    await expect.poll(() => listReadyTitles(page)).toEqual(['Alder', 'Alder']);
});

test('asks for the password of a PDF until it is correct', async ({ page }) => {
    await launchApp(page);
    const bytes = buildPdf({ title: 'Ledger', password: 'salt', pages: [{ heading: 'One' }] });
    await importThroughSheet(page, [{ name: 'ledger.pdf', bytes }]);
    const passwordField = page.getByLabel('Password', { exact: true });

    await passwordField.fill('pepper');
    await passwordField.press('Enter');
    await expect(page.getByText('That password didn’t work')).toBeVisible();
    await passwordField.fill('salt');
    await passwordField.press('Enter');

    await expect(page.getByRole('button', { name: 'Open Ledger' })).toBeVisible();
});

test('updates a work in place from a longer download', async ({ page }) => {
    await launchApp(page);
    await addBook(page, buildWork(10));

    await importThroughSheet(page, [buildWork(12)]);

    await expect(page.getByText('Updated with 2 new chapters')).toBeVisible();
    expect(await listReadyTitles(page)).toEqual(['Winter']);
});

test('imports every sample book on the first launch of the preview', async ({ page }) => {
    await page.goto('/?frame=none');
    await page.waitForFunction(() => window.inkleafPreview !== undefined);

    await expect.poll(() => listReadyTitles(page)).toHaveLength(SAMPLE_FILE_NAMES.length);
});
