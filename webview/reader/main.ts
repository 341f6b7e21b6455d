import { appMessageSchema } from '../protocol/readerProtocol';
import { subscribeToApp } from '../shared/bridge';
import { reportError } from './appConnection';
import { openReaderSession, type ReaderSession } from './readerSession';
import { loadFontFaces } from './styles/fonts';

let session: ReaderSession | null = null;

// Most books use the default font, so it loads while the app prepares its first message.
void loadFontFaces('literata');

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));

subscribeToApp((data) => {
    const message = appMessageSchema.parse(data);
    if (message.type === 'open') session ??= openReaderSession(message);
    else session?.handleMessage(message);
});
