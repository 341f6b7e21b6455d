import { requireNativeModule } from 'expo';

export interface DeliveredFile {
    readonly uri: string;
    /** Untrusted: never used as a path. */
    readonly fileName: string;
    /** 0 if the sender does not state it. */
    readonly size: number;
}

/** A share that has no file, such as a link or selected text, has no `uri`. */
export type Delivery = DeliveredFile | { readonly uri?: undefined };

/** Implemented in modules/incoming-files. */
interface IncomingFilesModule {
    /** Returns what share and view intents have delivered since the previous call. */
    takeDeliveries(): Promise<Delivery[]>;
    /** Streams a `content:` URI to a plain path whose directory exists. */
    copyContent(uri: string, destinationPath: string): Promise<void>;
}

/** The module exists on Android only. */
export function getIncomingFilesModule(): IncomingFilesModule {
    return requireNativeModule<IncomingFilesModule>('IncomingFiles');
}
