import type { Page } from '@playwright/test';
import { expect, launchApp, navigateTo, operateControl, readDisplay, test } from '../support/app';
import { enableDiscovery, getArchiveFrame, insertQueueItem, openWork } from '../support/discover';
import { getButton, queryLibrary } from '../support/library';

const UNFINISHED_WORK = 'The Keeper of Small Lights';

async function launchDiscover(page: Page) {
    await launchApp(page);
    await enableDiscovery(page);
}

async function importUnfinishedWork(page: Page) {
    await openWork(page, UNFINISHED_WORK);
    await getButton(page, 'Import EPUB').click();
    await expect(getButton(page, 'In your library')).toBeVisible();
}

test('acceptance 9: the Discover tab is hidden until it is enabled in Settings', async ({
    page,
}) => {
    await launchApp(page);
    await expect(page.getByRole('tab')).toHaveText(['Library', 'Search', 'Collections', 'Stats']);

    await enableDiscovery(page);

    await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('acceptance 10: offline, the queue is listed and Import shows "No connection"', async ({
    page,
}) => {
    await launchDiscover(page);
    await openWork(page, UNFINISHED_WORK);
    await getButton(page, 'Add to queue').click();
    await getButton(page, 'Close browser').click();
    await operateControl(page, 'offline', true);
    const card = page.getByRole('group', { name: UNFINISHED_WORK });

    await card.getByRole('button', { name: 'Import' }).click();

    await expect(card.getByRole('alert')).toHaveText('No connection');
});

test('opens the archive on the results for the chosen filters', async ({ page }) => {
    await launchDiscover(page);
    await page.getByRole('searchbox').fill('tram');
    await page.getByRole('radio', { name: 'General' }).click();
    await page.getByRole('checkbox', { name: 'Complete only' }).click();

    await getButton(page, 'Search the archive').click();

    await expect(getArchiveFrame(page).getByRole('heading', { level: 4 })).toHaveText([
        'Tea at the End of the Line',
    ]);
});

test('imports a work from its page and records its source', async ({ page }) => {
    await launchDiscover(page);

    await importUnfinishedWork(page);

    expect(await queryLibrary(page, 'SELECT title, sourceUrl FROM books')).toEqual([
        { title: UNFINISHED_WORK, sourceUrl: expect.stringMatching(/\/works\/101$/) },
    ]);
});

test('updates a work in place with "Get latest version"', async ({ page }) => {
    await launchDiscover(page);
    await importUnfinishedWork(page);
    await getButton(page, 'Close browser').click();
    const [book] = await queryLibrary<{ id: string }>(page, 'SELECT id FROM books');
    await operateControl(page, 'archiveRevision', 'longer');
    await navigateTo(page, 'BookDetails', { bookId: book!.id });

    await getButton(page, 'Get latest version').click();

    await expect(page.getByText('5/?')).toBeVisible();
    expect(await queryLibrary(page, 'SELECT id, newChapterCount FROM books')).toEqual([
        { id: book!.id, newChapterCount: 2 },
    ]);
});

for (const [situation, workId, expectedReason] of [
    ['an adult notice', '103', 'adult content notice'],
    ['a restricted work', '104', 'logged in'],
    ['status 429', '105', 'wait a few minutes'],
    ['HTML with status 200', '106', 'Download failed, try again'],
] as const) {
    test(`keeps the queue item and saves no book after ${situation}`, async ({ page }) => {
        await launchDiscover(page);
        const card = await insertQueueItem(page, workId, 'Queued work');

        await card.getByRole('button', { name: 'Import' }).click();

        await expect(card.getByRole('alert')).toHaveText('Download failed, try again');
        await expect(card).toContainText(expectedReason);
        expect(await queryLibrary(page, 'SELECT id FROM books')).toEqual([]);
    });
}

test('restores a removed queue item with Undo', async ({ page }) => {
    await launchDiscover(page);
    const card = await insertQueueItem(page, '102', 'Queued work');
    await getButton(page, 'Remove from queue').click();
    await expect(card).toBeHidden();

    await getButton(page, 'Undo').click();

    await expect(card).toBeVisible();
});

test('opens a link to another host in the system browser', async ({ page }) => {
    await launchDiscover(page);
    await getButton(page, 'Search the archive').click();

    await getArchiveFrame(page).getByRole('link', { name: 'Terms of service' }).click();

    await expect.poll(() => readDisplay(page, 'systemOutput')).toBe('https://terms.example/');
});
