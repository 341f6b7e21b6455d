import type { AppLifecycleState, Brightness, SystemServices } from '@/platform/system';
import { sanitizeFileName } from '@/utils/fileName';
import { version } from '../../package.json';
import { addAction, addDisplay } from '../preview/controls';
import type { PreviewEnvironment } from '../preview/previewEnvironment';
import { IframePageView, pageCrashes } from './IframePageView';

const SYSTEM_BRIGHTNESS = 70;

/** Dims the page, and shows an overridden level as `data-brightness` on the root element. */
function createPreviewBrightness(): Brightness {
    const { style, dataset } = document.documentElement;
    return {
        getLevel: async () => Number(dataset.brightness ?? SYSTEM_BRIGHTNESS),
        async setLevel(level) {
            dataset.brightness = String(level);
            style.filter = `brightness(${Math.min(1, 0.5 + (0.5 * level) / SYSTEM_BRIGHTNESS)})`;
        },
        async restoreLevel() {
            delete dataset.brightness;
            style.filter = '';
        },
    };
}

function createEscapeKeySubscriber(): SystemServices['subscribeToBackButton'] {
    const listeners: (() => void)[] = [];
    window.addEventListener('keydown', ({ key }) => key === 'Escape' && listeners.at(-1)?.(), true);
    return (listener) => {
        listeners.push(listener);
        return () => void listeners.splice(listeners.indexOf(listener), 1);
    };
}

export function createPreviewSystemServices(
    { files, isOffline, isLocked, incomingLinks }: PreviewEnvironment,
    initialLink: string | null,
): SystemServices {
    addAction('crashWebViews', 'Kill the web views', () => pageCrashes.emit());
    const outputDisplay = addDisplay('systemOutput', 'Sent to another app');
    outputDisplay.textContent = 'Nothing yet';
    const showOutput = async (text: string): Promise<void> =>
        void (outputDisplay.textContent = text);
    const getState = (): AppLifecycleState => (isLocked.get() ? 'background' : 'active');

    return {
        LocalPageView: IframePageView,
        appVersion: version,
        appLifecycle: {
            getState,
            subscribe: (listener) => isLocked.subscribe(() => listener(getState())),
        },
        network: {
            isOnline: async () => !isOffline.get(),
            subscribe: (listener) => isOffline.subscribe((value) => listener(!value)),
        },
        brightness: createPreviewBrightness(),
        links: {
            getInitialUrl: async () => initialLink,
            subscribe: incomingLinks.subscribe,
            openExternalUrl: showOutput,
        },
        subscribeToBackButton: createEscapeKeySubscriber(),
        keepScreenAwake: () => () => undefined,
        playHaptic: () => undefined,
        copyText: (text) => navigator.clipboard.writeText(text),
        shareText: showOutput,
        async shareFile({ path, fileName }) {
            const link = document.createElement('a');
            const bytes = await (await fetch(files.getUri(path))).arrayBuffer();
            link.href = URL.createObjectURL(new Blob([bytes]));
            link.download = sanitizeFileName(fileName);
            link.click();
        },
        hideSplashScreen: () => undefined,
    };
}
