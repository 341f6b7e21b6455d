import { subscribeToApp } from '../shared/bridge';
import { reportError, sendToApp } from './appConnection';
import { receiveMessage } from './messageReceiver';
import { loadFontFaces } from './styles/fonts';

window.addEventListener('error', (event) => reportError(event.message));
window.addEventListener('unhandledrejection', (event) => reportError(event.reason));

sendToApp({ type: 'ready' });
void loadFontFaces('literata');
const parsed = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
subscribeToApp((data) => void parsed.then(() => receiveMessage(data)));
