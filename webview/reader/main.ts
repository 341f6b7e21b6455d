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

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));

// This script is in the head, so that the book and the default font load while the page does.
const parsing = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
subscribeToApp((message) => void parsing.then(() => receiveMessage(message as AppMessage)));
sendToApp({ type: 'ready' });
void loadCommonFaces('literata');
