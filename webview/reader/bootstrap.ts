// Runs before the rest of the page is parsed, so that the book and the default font arrive meanwhile.
import { sendToApp } from './appConnection';
import { loadTextFaces } from './styles/fonts';

function waitForEvent(type: keyof WindowEventMap): Promise<Event> {
    return new Promise((resolve) => window.addEventListener(type, resolve, { once: true }));
}

/** Resolves once the page is parsed and the web view, which can start at 0 by 0, has a size. */
async function waitForViewport(): Promise<void> {
    await waitForEvent('DOMContentLoaded');
    while (window.innerHeight === 0) await waitForEvent('resize');
}

/** Keeps the app's messages from other listeners until `promise` resolves, then dispatches them. */
async function deferMessagesUntil(promise: Promise<void>): Promise<void> {
    const messages: string[] = [];
    function deferMessage(event: MessageEvent<string>): void {
        event.stopImmediatePropagation();
        messages.push(event.data);
    }
    window.addEventListener('message', deferMessage, true);
    await promise;
    window.removeEventListener('message', deferMessage, true);
    for (const data of messages) window.dispatchEvent(new MessageEvent('message', { data }));
}

void deferMessagesUntil(waitForViewport());
sendToApp({ type: 'ready' });
void loadTextFaces('literata');
