import type { ComponentType, Ref } from 'react';

export interface ArchiveSite {
    /** Where searches and works are opened. */
    readonly origin: string;
    /** Every origin that belongs to the archive, `origin` included. */
    readonly origins: readonly string[];
}

export interface BrowserHandle {
    goBack(): void;
    goForward(): void;
    reload(): void;
}

export interface BrowserNavigation {
    readonly url: string;
    readonly canGoBack: boolean;
    readonly canGoForward: boolean;
}

export interface BrowserViewProps {
    readonly ref?: Ref<BrowserHandle>;
    readonly initialUrl: string;
    /** Runs in each page once it has loaded. */
    readonly pageScript: string;
    /** Asked before the page navigates. */
    shouldLoad(url: string): boolean;
    onNavigate?(navigation: BrowserNavigation): void;
    /** `fraction` is from 0 to 1. */
    onProgress?(fraction: number): void;
    /** `message` is untrusted. `pageUrl` is from the web view, not from the page. */
    onMessage(message: string, pageUrl: string): void;
    /** `status` is the HTTP status of an error page, or null if nothing loaded. */
    onError(status: number | null): void;
}

export interface DiscoverServices {
    readonly archiveSite: ArchiveSite;
    readonly BrowserView: ComponentType<BrowserViewProps>;
    /** Downloads to `path` in the file store. The message of a rejection has any HTTP status. */
    downloadFile(url: string, path: string, signal: AbortSignal): Promise<void>;
}
