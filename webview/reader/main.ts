import type { AppMessage } from '../protocol/readerCommands';
import { subscribeToApp } from '../shared/bridge';
import { reportError } from './appConnection';
import { openReaderSession, type ReaderSession } from './readerSession';

let session: ReaderSession | null = null;

function receiveMessage(message: AppMessage): void {
    if (message.type === 'open') session ??= openReaderSession(message);
    else session?.handleMessage(message);
}

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));
subscribeToApp((message) => receiveMessage(message as AppMessage));
