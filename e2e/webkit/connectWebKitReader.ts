import { READER_PAGE_URL, type ReaderDriver } from '../pages/reader/readerDriver';
import { exchangeMessages } from './exchangeMessages';
import type { WebKitSession } from './webDriver';

/**
 * Loads the reader page from `file://` and waits for its first page of text. Messages are
 * polled until the returned function is called.
 */
export async function connectWebKitReader(
    session: WebKitSession,
    driver: ReaderDriver,
): Promise<() => Promise<void>> {
    await session.post('/url', { url: READER_PAGE_URL });
    const pendingMessages: string[] = [];
    let isConnected = true;

    async function pollMessages(): Promise<void> {
        while (isConnected) {
            const messages = await exchangeMessages(session, pendingMessages.splice(0));
            messages.forEach(driver.host.receiveMessage);
        }
    }

    const exchange = pollMessages().catch((error: unknown) => void driver.errors.push(error));
    driver.host.connect((message) => pendingMessages.push(message));
    await driver.waitForLocation('layout', driver.host.handleLoad);
    return () => {
        isConnected = false;
        return exchange;
    };
}
