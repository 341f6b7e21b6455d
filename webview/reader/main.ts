import { subscribeToApp } from '../shared/bridge';
import { reportError } from './appConnection';
import { loadFontFaces } from './styles/fonts';

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));

// The app sends its first message after `load`. Starting up then overlaps with that round trip.
const receiver = new Promise((resolve) => {
    window.addEventListener('load', () => setTimeout(resolve));
}).then(() => {
    // Most books are read in the default font.
    void loadFontFaces('literata');
    return import('./messageReceiver');
});

subscribeToApp((data) => void receiver.then(({ receiveMessage }) => receiveMessage(data)));
