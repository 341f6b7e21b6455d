import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { claimActiveTab } from './preview/claimActiveTab';
import { DeviceFrame } from './preview/DeviceFrame';
import { PreviewTools } from './preview/PreviewTools';
import { createPreviewServices } from './standIns/createPreviewServices';

const MIN_FRAMED_WIDTH = 1000;
const HAS_LAUNCHED_KEY = 'preview-has-launched';

const launchUrl = new URL(location.href);

/** Removes the parameters that apply to one launch, so that a reload keeps the library. */
function clearLaunchParameters(): void {
    const url = new URL(launchUrl);
    url.searchParams.delete('library');
    url.searchParams.delete('link');
    history.replaceState(null, '', url);
}

function showDeviceFrame(rootElement: HTMLElement): void {
    const appUrl = new URL(launchUrl);
    appUrl.searchParams.set('frame', 'none');
    createRoot(rootElement).render(createElement(DeviceFrame, { appUrl: appUrl.href }));
}

function showApp(): void {
    claimActiveTab();
    const isFreshInstall = launchUrl.searchParams.get('library') === 'empty';
    const shouldImportSamples = !isFreshInstall && localStorage.getItem(HAS_LAUNCHED_KEY) === null;
    localStorage.setItem(HAS_LAUNCHED_KEY, 'true');
    const services = createPreviewServices({
        isFreshInstall,
        initialLink: launchUrl.searchParams.get('link'),
    });
    registerRootComponent(() =>
        createElement(App, { services }, createElement(PreviewTools, { shouldImportSamples })),
    );
}

const rootElement = document.getElementById('root');
const isFramed = innerWidth >= MIN_FRAMED_WIDTH && launchUrl.searchParams.get('frame') !== 'none';

clearLaunchParameters();
if (isFramed && rootElement) showDeviceFrame(rootElement);
else showApp();
