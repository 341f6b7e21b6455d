declare module 'foliate-js/mobi.js' {
    export interface MobiTocItem {
        readonly label: string;
        readonly href: string;
        readonly subitems?: readonly MobiTocItem[];
    }

    export interface MobiBook {
        readonly metadata: {
            readonly title: string;
            readonly author?: string[];
            readonly description?: string;
            readonly subject?: string[];
            readonly language?: string | string[];
        };
        readonly sections: readonly { size: number; createDocument(): Promise<Document> }[];
        readonly toc?: readonly MobiTocItem[];
        /** KF8 only. */
        readonly dir?: string;
        /** Returns the index of the target's section, or -1, and for MOBI 6 its element id. */
        splitTOCHref(href: string): [number, unknown];
        getCover(): Promise<Blob | undefined>;
    }

    export interface Kf8Book extends MobiBook {
        parser: Pick<DOMParser, 'parseFromString'>;
        loadFlow(index: number): Promise<Uint8Array>;
        resolveHref(
            href: string,
        ): Promise<{ index: number; anchor(document: Document): Element | null } | undefined>;
    }

    /** The part of Blob that the parser uses. */
    export interface RecordSource {
        slice(start: number, end?: number): Pick<Blob, 'arrayBuffer'>;
    }

    export class MOBI {
        constructor(options: { unzlib(bytes: Uint8Array): Uint8Array });
        readonly headers: { readonly kf8: { readonly skel: number } | null };
        loadRecord(index: number): Promise<ArrayBuffer>;
        loadText(index: number): Promise<Uint8Array>;
        open(file: RecordSource): Promise<MobiBook | Kf8Book>;
        decode(bytes: Uint8Array): string;
        loadResource(index: number): Promise<ArrayBuffer | Uint8Array<ArrayBuffer>>;
    }
}
