import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, type Browser, type BrowserContext } from '@playwright/test';
import { PAGES_DIRECTORY } from '@webview/build/paths';
import { openCore, type Core } from '@/core/core';
import { createConverter, type HostedConverter } from '@/features/conversion/createConverter';
import type { ConverterPage } from '@/features/conversion/pageSession';
import { createPreviewArchiveServices } from '../standIns/archives';
import { getChromiumLaunchOptions } from './chromium';
import {
    createObservedTabOpener,
    createUnobservedTabOpener,
    type OpenTab,
    type Tab,
} from './converterTabs';
import { createNodeStorageServices } from './nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory';

/** The real converter on empty storage, with its page in Chromium. */
export interface NodeConverter {
    readonly core: Core;
    readonly converter: HostedConverter;
    /** Holds the converter page if `isObserved` was set, for watching its requests and errors. */
    readonly browserContext: BrowserContext;
    close(): Promise<void>;
}

export const CONVERTER_PAGE_URL = pathToFileURL(path.join(PAGES_DIRECTORY, 'converter.html')).href;

const BINDING_NAME = 'postMessageToApp';

/** The flag matches the web view setting that lets the converter page read the app's files. */
export function launchConverterBrowser(): Promise<Browser> {
    return chromium.launch(getChromiumLaunchOptions(['--allow-file-access-from-files']));
}

/** Passes messages as the phone's web view does: one native binding in, evaluated scripts out. */
async function connectPage(openTab: OpenTab, page: ConverterPage): Promise<Tab> {
    const tab = await openTab(CONVERTER_PAGE_URL, {
        onBindingCall: page.handleMessage,
        onCrash: page.handleCrash,
    });
    const evaluate = (expression: string) => tab.sendCommand('Runtime.evaluate', { expression });
    await tab.sendCommand('Runtime.addBinding', { name: BINDING_NAME });
    await evaluate(
        `void (window.ReactNativeWebView = { postMessage: (data) => ${BINDING_NAME}(data) })`,
    );
    page.handleLoad({
        postMessage(message) {
            const event = `new MessageEvent('message', { data: ${JSON.stringify(message)} })`;
            evaluate(`window.dispatchEvent(${event})`).catch(page.handleCrash);
        },
    });
    return tab;
}

/** Does what `ConverterHost` does in the app: opens and closes the page as `converter` asks. */
function hostConverterPage({ host }: HostedConverter, openTab: OpenTab): void {
    let connectingTab: Promise<Tab> | null = null;
    host.subscribe(() => {
        connectingTab?.then((tab) => tab.close()).catch(() => undefined);
        const page = host.getPage();
        connectingTab = page && connectPage(openTab, page);
        connectingTab?.catch(() => page?.handleCrash());
    });
}

/** `browser` must come from `launchConverterBrowser`. */
export async function openNodeConverter(
    browser: Browser,
    { isObserved = false } = {},
): Promise<NodeConverter> {
    const rootDirectory = createTemporaryDirectory();
    const [core, browserContext] = await Promise.all([
        openCore(createNodeStorageServices(rootDirectory)),
        browser.newContext(),
    ]);
    const converter = createConverter(core, createPreviewArchiveServices(core.files));
    hostConverterPage(
        converter,
        isObserved ? createObservedTabOpener(browserContext) : createUnobservedTabOpener(browser),
    );
    return {
        core,
        converter,
        browserContext,
        async close() {
            converter.host.unmountPage();
            await browserContext.close();
            removeDirectory(rootDirectory);
        },
    };
}
