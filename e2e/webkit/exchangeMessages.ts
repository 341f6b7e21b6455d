import type { WebKitSession } from './webDriver';

const EXCHANGE_SCRIPT = `
    const [messages, resolve] = arguments;
    window.outbox ??= [];
    window.ReactNativeWebView = { postMessage: (message) => outbox.push(message) };
    for (const data of messages) dispatchEvent(new MessageEvent('message', { data }));
    setTimeout(() => resolve(outbox.splice(0)), 5);`;

/** Delivers `messages` to the page and returns those it has posted. WebDriver has no events. */
export function exchangeMessages(
    session: WebKitSession,
    messages: readonly string[],
): Promise<string[]> {
    return session.post('/execute/async', { script: EXCHANGE_SCRIPT, args: [messages] });
}
