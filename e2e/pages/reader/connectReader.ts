import type { CDPSession, Page } from '@playwright/test';
import { READER_PAGE_URL, type ReaderDriver } from './readerDriver';

interface Connection {
    readonly session: CDPSession;
    driver: ReaderDriver | null;
    /** Takes over once the next page starts, so that it gets no message of the previous one. */
    nextDriver: ReaderDriver | null;
}

const connections = new WeakMap<Page, Connection>();

async function openConnection(page: Page): Promise<Connection> {
    const session = await page.context().newCDPSession(page);
    const connection: Connection = { session, driver: null, nextDriver: null };
    session.on('Runtime.bindingCalled', ({ payload }) => {
        if (payload === '{"type":"ready"}') connection.driver = connection.nextDriver;
        connection.driver?.host.receiveMessage(payload);
    });
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'postToHost' });
    await page.addInitScript(
        'window.ReactNativeWebView ??= { postMessage: (data) => postToHost(data) }',
    );
    connections.set(page, connection);
    return connection;
}

/**
 * Loads the reader page from `file://` and waits for its first page of text. Messages pass as in
 * the phone's web view: one native binding out of the page, and evaluated scripts into it.
 */
export async function connectReader(page: Page, driver: ReaderDriver): Promise<void> {
    const connection = connections.get(page) ?? (await openConnection(page));
    connection.driver = null;
    connection.nextDriver = driver;
    driver.host.connect((message) => {
        const expression = `dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} }))`;
        // Rejects if the test has ended.
        connection.session.send('Runtime.evaluate', { expression }).catch(() => undefined);
    });
    await driver.waitForLocation('layout', () => page.goto(READER_PAGE_URL));
}
