import { FILES_URL_PREFIX, getFile } from './opfs';

interface WorkerEvent extends Event {
    readonly request: Request;
    waitUntil(promise: Promise<unknown>): void;
    respondWith(response: Promise<Response>): void;
}

declare const self: {
    readonly clients: { claim(): Promise<void> };
    skipWaiting(): Promise<void>;
    addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

/** Gives each stored file a URL, as `file://` does on the phone. */
async function serveFile(path: string): Promise<Response> {
    try {
        return new Response(await getFile(path));
    } catch {
        return new Response(null, { status: 404 });
    }
}

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin !== location.origin || !pathname.startsWith(FILES_URL_PREFIX)) return;
    event.respondWith(serveFile(decodeURIComponent(pathname.slice(FILES_URL_PREFIX.length))));
});
