import type { Page } from '@playwright/test';
import { READER_PAGE_URL, type ReaderDriver } from './readerDriver';

const driversByPage = new WeakMap<Page, ReaderDriver>();

/** Loads the reader page from `file://`, connects `driver` and waits for the first page of text. */
export async function connectReader(page: Page, driver: ReaderDriver): Promise<void> {
    if (!driversByPage.has(page)) {
        await page.exposeFunction('postToHost', (message: string) =>
            driversByPage.get(page)!.host.receiveMessage(message),
        );
        await page.addInitScript(
            'window.ReactNativeWebView = { postMessage: (message) => void postToHost(message) }',
        );
    }
    await page.goto(READER_PAGE_URL);
    driversByPage.set(page, driver);
    await driver.waitForLocation('layout', () =>
        driver.host.connect((message) => {
            const dispatch = (data: string) => dispatchEvent(new MessageEvent('message', { data }));
            // Rejects if the test has ended or reloaded the page.
            page.evaluate(dispatch, message).catch(() => undefined);
        }),
    );
}
