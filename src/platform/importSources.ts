import type { Unsubscribe } from '@/utils/emitter';

export interface IncomingFile {
    /** Untrusted: never used as a path. */
    readonly fileName: string;
    readonly size: number | null;
    /** A `uri` stays the sender's. A `path` is a copy in the file store's temporary directory. */
    readonly source: { readonly uri: string } | { readonly path: string };
}

export interface InboxItem {
    /** The same across launches. */
    readonly id: string;
    readonly files: readonly IncomingFile[];
    remove(): Promise<void>;
}

export interface InboxListing {
    readonly items: readonly InboxItem[];
    /** Why each newly shared file that could not be copied into the inbox failed. */
    readonly errors: readonly unknown[];
}

/** Holds the files that other apps have shared or opened with this app, until they are removed. */
export interface ShareInbox {
    /** Takes in what the system has just delivered, then lists the inbox. Never call it concurrently. */
    collectItems(): Promise<InboxListing>;
    /** Reports a delivery to the running app. */
    subscribe(listener: () => void): Unsubscribe;
}

export interface ImportSourceServices {
    /** Opens the system picker, which also lists the cloud drives. Returns none if it is cancelled. */
    pickFiles(): Promise<IncomingFile[]>;
    readonly shareInbox: ShareInbox;
}
