import type { Browser, BrowserContext } from '@playwright/test';

/** One Chromium tab, driven by the DevTools protocol. */
export interface Tab {
    sendCommand(
        method: 'Runtime.addBinding' | 'Runtime.evaluate',
        parameters: object,
    ): Promise<unknown>;
    close(): Promise<unknown>;
}

export interface TabListeners {
    onBindingCall(payload: string): void;
    onCrash(): void;
}

/** Resolves when the page at `url` has loaded. */
export type OpenTab = (url: string, listeners: TabListeners) => Promise<Tab>;

/** Opens tabs whose requests and console can be observed through `context`. */
export function createObservedTabOpener(context: BrowserContext): OpenTab {
    return async (url, { onBindingCall, onCrash }) => {
        const page = await context.newPage();
        page.on('crash', onCrash);
        page.on('close', onCrash);
        const [session] = await Promise.all([context.newCDPSession(page), page.goto(url)]);
        session.on('Runtime.bindingCalled', ({ payload }) => onBindingCall(payload));
        return {
            sendCommand: (method, parameters) => session.send(method, parameters as never),
            close: () => page.close(),
        };
    };
}

/**
 * Opens tabs that Playwright does not instrument, for measurements. Its network inspector keeps up
 * to 200 MB of response bodies in the page's process, which no web view does.
 */
export function createUnobservedTabOpener(browser: Browser): OpenTab {
    return async (url, { onBindingCall, onCrash }) => {
        const session = await browser.newBrowserCDPSession();
        const { targetId } = await session.send('Target.createTarget', { url: 'about:blank' });
        const { sessionId } = await session.send('Target.attachToTarget', { targetId });
        let commandCount = 0;
        const sendCommand = (method: string, params: object): Promise<unknown> =>
            session.send('Target.sendMessageToTarget', {
                sessionId,
                message: JSON.stringify({ id: ++commandCount, method, params }),
            });

        const loaded = new Promise<void>((resolve) =>
            session.on('Target.receivedMessageFromTarget', ({ message }) => {
                const { method, params } = JSON.parse(message) as {
                    method?: string;
                    params: { payload: string };
                };
                if (method === 'Runtime.bindingCalled') onBindingCall(params.payload);
                if (method === 'Inspector.targetCrashed') onCrash();
                if (method === 'Page.loadEventFired') resolve();
            }),
        );
        await sendCommand('Page.enable', {});
        await sendCommand('Page.navigate', { url });
        await loaded;
        return { sendCommand, close: () => session.send('Target.closeTarget', { targetId }) };
    };
}
