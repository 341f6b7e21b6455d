declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(message: string): void };
    }
}

export function postToApp(message: unknown): void {
    window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Calls `listener` with each message from the app, parsed from JSON and not yet validated. */
export function subscribeToApp(listener: (message: unknown) => void): void {
    // The web view dispatches on `document` on Android and on `window` on iOS. A capturing listener
    // on `window` receives both.
    window.addEventListener('message', (event) => listener(JSON.parse(event.data as string)), true);
}
