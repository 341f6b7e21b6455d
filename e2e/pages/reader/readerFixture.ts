import { test as baseTest, expect } from '@playwright/test';
import { createNodeStorageServices } from '@dev/node/nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from '@dev/node/temporaryDirectory';
import { openCore, type Core } from '@/core/core';
import type { BookContent } from '@/domain/content';
import { connectReader } from './connectReader';
import { READ_VISIBLE_TEXT } from './pageScripts';
import { ReaderDriver, type ReaderOptions } from './readerDriver';
import { storeTestBook, type TestBook } from './testContent';

interface ReaderFixtures {
    core: Core;
    /** Opens a book, which is stored first unless it is already content. */
    openReader(book: TestBook | BookContent, options?: ReaderOptions): Promise<ReaderDriver>;
    readVisibleText(): Promise<string>;
}

export const test = baseTest.extend<ReaderFixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    core: async ({}, provide) => {
        const directory = createTemporaryDirectory();
        await provide(await openCore(createNodeStorageServices(directory)));
        removeDirectory(directory);
    },
    openReader: async ({ page, core }, provide) => {
        const drivers: ReaderDriver[] = [];
        await provide(async (book, options) => {
            const content = 'contentId' in book ? book : await storeTestBook(core, book);
            const driver = new ReaderDriver(core, content, options);
            drivers.push(driver);
            await connectReader(page, driver);
            return driver;
        });
        expect(drivers.flatMap((driver) => driver.errors)).toEqual([]);
    },
    readVisibleText: ({ page }, provide) => provide(() => page.evaluate<string>(READ_VISIBLE_TEXT)),
});
