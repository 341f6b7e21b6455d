export const MOCK_ARCHIVE_PORT_OFFSET = 1;

/** Selects the version of the unfinished work that the archive shows. Cookies are shared across ports. */
export const REVISION_COOKIE = 'mock_revision';
export const REVISIONS = ['first', 'longer', 'shorter'] as const;
export type Revision = (typeof REVISIONS)[number];

/** What a mock page tells the browser stand-in, which cannot see into a frame of another origin. */
export type BridgeEvent =
    | { readonly type: 'loaded'; readonly url: string; readonly status: number }
    | { readonly type: 'navigate'; readonly url: string }
    | { readonly type: 'message'; readonly data: string };

export const BRIDGE_SCRIPT = `
const postEvent = (event) => parent.postMessage(event, '*');
window.ReactNativeWebView = { postMessage: (data) => postEvent({ type: 'message', data }) };
addEventListener('message', (event) => event.source === parent && window.eval(event.data));
addEventListener('click', (event) => {
    const link = event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    postEvent({ type: 'navigate', url: link.href });
});
postEvent({ type: 'loaded', url: location.href, status: performance.getEntriesByType('navigation')[0].responseStatus });
`;
