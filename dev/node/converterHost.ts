import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, type Browser, type BrowserContext, type Page } from '@playwright/test';
import { PAGES_DIRECTORY } from '@webview/build/paths';
import { openCore, type Core } from '@/core/core';
import { createConverter, type HostedConverter } from '@/features/conversion/createConverter';
import type { ConverterPage } from '@/features/conversion/pageSession';
import { createPreviewArchiveServices } from '../standIns/archives';
import { getChromiumLaunchOptions } from './chromium';
import { createNodeStorageServices } from './nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from './temporaryDirectory';

/** The real converter on empty storage, with its page in Chromium. */
export interface NodeConverter {
    readonly core: Core;
    readonly converter: HostedConverter;
    /** Holds the converter page, for observing its requests and errors. */
    readonly browserContext: BrowserContext;
    close(): Promise<void>;
}

const BINDING_NAME = 'postMessageToApp';

/** The flag matches the web view setting that lets the converter page read the app's files. */
export function launchConverterBrowser(): Promise<Browser> {
    return chromium.launch(getChromiumLaunchOptions(['--allow-file-access-from-files']));
}

/** Passes messages as the phone's web view does: one native binding in, evaluated scripts out. */
async function connectPage(page: Page, converterPage: ConverterPage): Promise<void> {
    page.on('crash', converterPage.handleCrash);
    page.on('close', converterPage.handleCrash);
    const [session] = await Promise.all([
        page.context().newCDPSession(page),
        page.goto(pathToFileURL(path.join(PAGES_DIRECTORY, 'converter.html')).href),
    ]);
    session.on('Runtime.bindingCalled', ({ payload }) => converterPage.handleMessage(payload));
    await session.send('Runtime.addBinding', { name: BINDING_NAME });
    await session.send('Runtime.evaluate', {
        expression: `void (window.ReactNativeWebView = { postMessage: (data) => ${BINDING_NAME}(data) })`,
    });
    converterPage.handleLoad({
        postMessage(message) {
            const expression = `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} }))`;
            session.send('Runtime.evaluate', { expression }).catch(converterPage.handleCrash);
        },
    });
}

/** Does what `ConverterHost` does in the app: opens and closes the page as `converter` asks. */
export function hostConverterPage({ host }: HostedConverter, context: BrowserContext): void {
    let openingPage: Promise<Page> | null = null;
    host.subscribe(() => {
        openingPage?.then((page) => page.close()).catch(() => undefined);
        const converterPage = host.getPage();
        openingPage = converterPage && context.newPage();
        if (converterPage)
            openingPage
                ?.then((page) => connectPage(page, converterPage))
                .catch(converterPage.handleCrash);
    });
}

/** `browser` must come from `launchConverterBrowser`. */
export async function openNodeConverter(browser: Browser): Promise<NodeConverter> {
    const rootDirectory = createTemporaryDirectory();
    const [core, browserContext] = await Promise.all([
        openCore(createNodeStorageServices(rootDirectory)),
        browser.newContext(),
    ]);
    const converter = createConverter(core, createPreviewArchiveServices(core.files));
    hostConverterPage(converter, browserContext);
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
