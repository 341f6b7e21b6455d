import { READER_PAGE_URL, type ReaderDriver } from '../pages/reader/readerDriver';
import type { WebKitSession } from './webDriver';

const EXCHANGE_SCRIPT = `
    const [messages, resolve] = arguments;
    window.outbox ??= [];
    window.ReactNativeWebView = { postMessage: (message) => outbox.push(message) };
    for (const data of messages) dispatchEvent(new MessageEvent('message', { data }));
    setTimeout(() => resolve(outbox.splice(0)), 5);`;

/**
 * Loads the reader page from `file://` and waits for its first page of text. WebDriver has no
 * events, so messages are polled until the returned function is called.
 */
export async function connectWebKitReader(
    session: WebKitSession,
    driver: ReaderDriver,
): Promise<() => Promise<void>> {
    await session.post('/url', { url: READER_PAGE_URL });
    const pendingMessages: string[] = [];
    let isConnected = true;

    async function exchangeMessages(): Promise<void> {
        while (isConnected) {
            const body = { script: EXCHANGE_SCRIPT, args: [pendingMessages.splice(0)] };
            const messages = await session.post<string[]>('/execute/async', body);
            messages.forEach(driver.host.receiveMessage);
        }
    }

    const exchange = exchangeMessages().catch((error: unknown) => void driver.errors.push(error));
    await driver.waitForLocation('layout', () =>
        driver.host.connect((message) => pendingMessages.push(message)),
    );
    return () => {
        isConnected = false;
        return exchange;
    };
}
