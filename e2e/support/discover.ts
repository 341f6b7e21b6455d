import type { FrameLocator, Locator, Page } from '@playwright/test';
import { navigateTo } from './app';
import { getButton } from './library';

export async function enableDiscovery(page: Page): Promise<void> {
    await navigateTo(page, 'Settings');
    await page.getByRole('switch', { name: 'Discover fan fiction' }).click();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Discover' }).click();
}

export function getArchiveFrame(page: Page): FrameLocator {
    return page.frameLocator('iframe[title=Archive]');
}

/** Goes from the Discover tab to the page of the mock archive's work called `title`. */
export async function openWork(page: Page, title: string): Promise<void> {
    await getButton(page, 'Search the archive').click();
    await getArchiveFrame(page).getByRole('link', { name: title }).click();
}

/** Queues a work without visiting its page, and returns its card. */
export async function insertQueueItem(page: Page, workId: string, title: string): Promise<Locator> {
    await page.evaluate(
        (item) => {
            const { core, services } = window.inkleafPreview!.runtime;
            return core.libraryDatabase.run(
                'INSERT INTO queue_items (id, workId, workUrl, title, author, addedAt, modifiedAt) VALUES (?, ?, ?, ?, ?, ?, 1)',
                [
                    core.createId(),
                    item.workId,
                    `${services.archiveSite.origin}/works/${item.workId}`,
                    item.title,
                    'Anonymous',
                    core.clock.now(),
                ],
            );
        },
        { workId, title },
    );
    return page.getByRole('group', { name: title });
}
