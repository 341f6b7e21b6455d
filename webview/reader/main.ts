import type { AppMessage } from '../protocol/readerCommands';
import { subscribeToApp } from '../shared/bridge';
import { reportError, sendToApp } from './appConnection';
import { openReaderSession, type ReaderSession } from './readerSession';
import { loadCommonFaces } from './styles/fonts';

let session: ReaderSession | null = null;

function receiveMessage(message: AppMessage): void {
    if (message.type === 'open') session ??= openReaderSession(message);
    else session?.handleMessage(message);
}

function waitForEvent(type: keyof WindowEventMap): Promise<Event> {
    return new Promise((resolve) => window.addEventListener(type, resolve, { once: true }));
}

/** Resolves once the body is parsed and the web view, which can start at 0 by 0, has a size. */
async function waitForViewport(): Promise<void> {
    await waitForEvent('DOMContentLoaded');
    while (window.innerHeight === 0) await waitForEvent('resize');
}

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));

// This script is in the head, so that the book and the default font load while the page does.
const viewportReady = waitForViewport();
subscribeToApp((message) => void viewportReady.then(() => receiveMessage(message as AppMessage)));
sendToApp({ type: 'ready' });
void loadCommonFaces('literata');
