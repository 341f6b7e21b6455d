import type { Page } from '@playwright/test';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { addBook, expect, launchApp, navigateTo, relaunchApp, test } from '../support/app';
import {
    chooseBookAction,
    getBook,
    getButton,
    insertBookRows,
    queryLibrary,
    submitName,
} from '../support/library';

const BOOKS = [{ title: 'Dunes' }, { title: 'The Bay' }, { title: 'Cliffs' }];

const SALT_ROAD = {
    name: 'salt-road.epub',
    bytes: buildEpub({
        title: 'Salt Road',
        chapters: [{ title: 'One', body: '<p>The tide came in.</p>' }],
    }),
};

function confirmDeletion(page: Page): Promise<void> {
    return page
        .getByRole('dialog', { name: /^Delete/ })
        .getByRole('button', { name: 'Delete' })
        .click();
}

test('acceptance 1: a fresh install shows the empty library and uses no network', async ({
    page,
    context,
    baseURL,
}) => {
    const origins = new Set<string>();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

    await launchApp(page);

    await expect(page.getByRole('heading', { name: 'Your library is empty' })).toBeVisible();
    await expect(getButton(page, 'Import from Files')).toBeVisible();
    await page.waitForLoadState('networkidle');
    // A data: URL has the origin "null" and is no request.
    expect([...origins].filter((origin) => origin !== 'null')).toEqual([baseURL]);
});

test('acceptance 11: deleting a book removes its file and highlights and keeps its statistics', async ({
    page,
}) => {
    await launchApp(page);
    const bookId = await addBook(page, SALT_ROAD);
    await queryLibrary(
        page,
        `INSERT INTO highlights (id, bookId, startLocator, endLocator, text, prefix, suffix, color, createdAt, updatedAt, modifiedAt)
         SELECT value, ?, '0:0', '0:3', 'The', '', '', value, 1, 1, 1 FROM json_each('["yellow", "green", "blue"]')`,
        [bookId],
    );
    await queryLibrary(
        page,
        `INSERT INTO reading_sessions (id, bookId, startedAt, endedAt, pagesTurned, seconds) VALUES ('session', ?, 0, 600000, 12, 600)`,
        [bookId],
    );
    const listBookFiles = () =>
        page.evaluate(() => window.inkleafPreview!.runtime.core.files.listDirectory('books'));
    expect(await listBookFiles()).toHaveLength(1);

    await chooseBookAction(page, 'Salt Road', 'Delete');
    await confirmDeletion(page);

    await expect(page.getByText('Your library is empty')).toBeVisible();
    await expect.poll(listBookFiles).toEqual([]);
    expect(await queryLibrary(page, 'SELECT id FROM highlights')).toEqual([]);
    expect(
        await queryLibrary(
            page,
            'SELECT title, seconds FROM reading_sessions JOIN books ON books.id = bookId',
        ),
    ).toEqual([{ title: 'Salt Road', seconds: 600 }]);
});

test('remembers the filter, order and layout across a relaunch', async ({ page }) => {
    await launchApp(page);
    await insertBookRows(page, BOOKS);
    await page.getByRole('radio', { name: 'Unread' }).click();
    await getButton(page, 'Sort by: Recent').click();
    await page.getByRole('radio', { name: 'Title' }).click();
    await getButton(page, 'Show as list').click();

    await relaunchApp(page);

    await expect(page.getByRole('radio', { name: 'Unread' })).toBeChecked();
    await expect(getButton(page, 'Show as grid')).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Dunes|The Bay|Cliffs),/ })).toContainText([
        'The Bay',
        'Cliffs',
        'Dunes',
    ]);
});

test('a favorite appears under Favorites', async ({ page }) => {
    await launchApp(page);
    await insertBookRows(page, BOOKS);

    await chooseBookAction(page, 'Cliffs', 'Add to favorites');
    await page.getByRole('radio', { name: 'Favorites' }).click();

    await expect(page.getByText('1 book', { exact: true })).toBeVisible();
    await expect(getBook(page, 'Cliffs')).toHaveAccessibleName('Cliffs, Unread, Favorite');
});

test('tags several selected books at once', async ({ page }) => {
    await launchApp(page);
    await insertBookRows(page, BOOKS);
    await chooseBookAction(page, 'Dunes', 'Select');
    await page.getByRole('checkbox', { name: /^Cliffs/ }).click();

    await page.getByRole('toolbar').getByRole('button', { name: 'Tags' }).click();
    await getButton(page, 'New tag').click();
    await submitName(page, 'coast');
    await expect(page.getByRole('checkbox', { name: '#coast' })).toBeChecked();
    await page.getByRole('dialog', { name: 'Tags' }).getByRole('button', { name: 'Done' }).click();
    await page.getByRole('radio', { name: '#coast' }).click();

    await expect(page.getByText('2 books', { exact: true })).toBeVisible();
});

test('loads more books while scrolling, down to the last', async ({ page }) => {
    await launchApp(page);
    await insertBookRows(
        page,
        Array.from({ length: 120 }, (_, index) => ({ title: `Volume ${index + 1}` })),
    );
    await getBook(page, 'Volume 1').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        await expect(getBook(page, 'Volume 120')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
});

test('shows a title edited on the details screen after going back', async ({ page }) => {
    await launchApp(page);
    await insertBookRows(page, BOOKS);
    await chooseBookAction(page, 'Dunes', 'Details');

    await getButton(page, 'Edit title and author').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Sand Hills');
    await page.getByRole('textbox', { name: 'Author' }).fill('Ada Marsh');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await expect(getBook(page, 'Sand Hills')).toHaveAccessibleName('Sand Hills, Ada Marsh, Unread');
});

test('shares the file under its original name', async ({ page }) => {
    await launchApp(page);
    await navigateTo(page, 'BookDetails', { bookId: await addBook(page, SALT_ROAD) });
    const download = page.waitForEvent('download');

    await getButton(page, 'Share file').click();

    expect((await download).suggestedFilename()).toBe(SALT_ROAD.name);
});
