import type { Presentation } from '@/domain/content';
import type { BookMetadata } from '@/domain/metadata';

/** The file being converted. It is read in ranges, so a large file is never in memory whole. */
export interface SourceFile {
    readonly name: string;
    readonly size: number;
    readRange(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
    /** Rejects with `formatLimitExceeded`, before reading, if `size` exceeds `maxSize`. */
    readAll(maxSize: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SourceArchiveEntry {
    /** Decoded, with `/` separators. Untrusted: never used as a file path. */
    readonly path: string;
    readonly size: number;
}

/** A ZIP, RAR, 7z or CHM container. `entries` lists files only. */
export interface SourceArchive {
    readonly entries: readonly SourceArchiveEntry[];
    readEntry(path: string): Promise<Uint8Array<ArrayBuffer>>;
    /** Reads several entries in one pass, which matters in a solid archive. The order is the archive's. */
    readEntries(
        paths: readonly string[],
    ): AsyncIterable<{ path: string; bytes: Uint8Array<ArrayBuffer> }>;
}

export interface SourceChapter {
    /** Unique in the book. Links and resource references in the chapter resolve against it. */
    readonly path: string;
    /** Used where the contents has no entry for the chapter. */
    readonly label?: string;
    readonly viewport?: { readonly width: number; readonly height: number };
    /** The HTML is the module's own tags around escaped text, so it skips the slow sanitizer. */
    readonly isEscapedText?: boolean;
    /** Returns untrusted HTML, as a document or its source. `data:` URLs are accepted for images. */
    loadHtml(): Promise<Document | string>;
}

export interface SourceTocEntry {
    readonly label: string;
    /** A chapter's `path`, optionally with `#elementId`. */
    readonly href: string;
    readonly children?: readonly SourceTocEntry[];
}

/** Bytes are faster, since the engine keeps a blob in another process. */
export type SourceData = Blob | Uint8Array<ArrayBuffer>;

/** What the converter sanitizes, splits and stores. */
export interface SourceContent {
    readonly presentation?: Partial<Presentation>;
    /** One per page in PDF, DjVu and comics. The HTML of an image page is never loaded. */
    readonly chapters: readonly SourceChapter[];
    /** Where this gives no entries, the converter builds the contents from the headings. */
    loadToc?(): Promise<readonly SourceTocEntry[]>;
    /** Returns the image, stylesheet or font at a resolved path, or null if it is absent. */
    loadResource?(path: string): Promise<SourceData | null>;
}

/** What every format module returns. The library lists a book by its metadata and cover alone. */
export interface SourceBook {
    readonly metadata: BookMetadata;
    /** Returns the full-size cover. The converter makes the thumbnail. */
    loadCover?(): Promise<SourceData | null>;
    /** Does the parsing that only a conversion needs. */
    loadContent(): Promise<SourceContent>;
    /** Comics and DjVu: yields each requested page as an image file, in any order. */
    renderPages?(pageIndexes: readonly number[]): AsyncIterable<{ pageIndex: number; image: Blob }>;
    close?(): Promise<void> | void;
}

/** What the converter gives a format module, so that no module bundles its own copy. */
export interface FormatContext {
    readonly file: SourceFile;
    readonly password?: string;
    /** Opens `file` as a container. Rejects with `archiveProtected` or `fileDamaged`. */
    openArchive(): Promise<SourceArchive>;
    /** Decodes text, using `declaredEncoding` where the format names one and detection otherwise. */
    decodeText(bytes: Uint8Array, declaredEncoding?: string): Promise<string>;
}

/** The export `openBook` of `formats/<name>/index.ts`. Rejects with an `AppError`. */
export type OpenBook = (context: FormatContext) => Promise<SourceBook>;
