import type { PageMessage } from '../protocol/readerEvents';
import { postToApp } from '../shared/bridge';

export function sendToApp(message: PageMessage): void {
    postToApp(message);
}

export function reportError(error: unknown): void {
    sendToApp({ type: 'error', message: String(error) });
}
