import type { Locator } from './locator';

/** Stands for one image in a chapter's plain text, so that a locator can address it. */
export const IMAGE_CHARACTER = '\uFFFC';

export const MAX_SEGMENT_LENGTH = 20_000;
export const TARGET_CHUNK_LENGTH = 2_000;

/** Prefixes the file name of an image or font in converted HTML and CSS. */
export const RESOURCE_URL_PREFIX = 'inkleaf-resource:';

export interface Presentation {
    /** `fixed` chapters are pre-paginated pages with a `viewport`. */
    readonly layout: 'reflowable' | 'fixed';
    readonly direction: 'ltr' | 'rtl';
    readonly writingMode: 'horizontal' | 'vertical';
}

export interface TocEntry {
    readonly label: string;
    /** 0 for the top level. */
    readonly depth: number;
    readonly locator: Locator;
}

export interface ChapterSummary {
    readonly label: string;
    /** UTF-16 length of the plain text. */
    readonly textLength: number;
    /** Where each segment starts. The first is 0. Empty for a page of an image format. */
    readonly segmentOffsets: readonly number[];
}

/** The converted form of a book, the same for every format. */
export interface BookContent {
    readonly contentId: string;
    readonly converterVersion: number;
    /** While false, `chapters` holds only the leading chapters that have converted. */
    readonly isComplete: boolean;
    readonly presentation: Presentation;
    /** Known before the chapters convert. */
    readonly chapterCount: number;
    readonly chapters: readonly ChapterSummary[];
    /** In document order. Empty until `isComplete`. */
    readonly toc: readonly TocEntry[];
}

/** A part of a chapter that the reader page lays out at once. */
export interface Segment {
    readonly chapterIndex: number;
    readonly startOffset: number;
    /**
     * Sanitized children of the body. Its text, as webview/shared/textModel.ts reads it, equals the
     * stored plain text. Images have `width` and `height`. A link has no `href`: it has either
     * `data-target` (`chapterIndex#anchorId`, plus `data-note` for a footnote) or `data-url`. An
     * element that continues from the previous segment has `data-continued`.
     */
    readonly html: string;
    /** The `class`, `id`, `lang` and `dir` attributes of the source's html and body elements. */
    readonly htmlAttributes: Readonly<Record<string, string>>;
    readonly bodyAttributes: Readonly<Record<string, string>>;
    readonly stylesheetIndexes: readonly number[];
    /** The page size of a fixed-layout chapter, in CSS pixels. */
    readonly viewport: { readonly width: number; readonly height: number } | null;
}

/** About `TARGET_CHUNK_LENGTH` characters of plain text. A chapter's chunks concatenate to its text. */
export interface TextChunk {
    /** Counts from 0 through the whole book, in reading order. */
    readonly chunkNo: number;
    readonly chapterIndex: number;
    readonly startOffset: number;
    /** Blocks end with a line feed. */
    readonly text: string;
    /** Where each sentence starts, relative to `text`. A chunk ends at the end of a sentence. */
    readonly sentenceOffsets: readonly number[];
}

/** The element that a link points to. */
export interface Anchor {
    readonly offset: number;
    /** The end of the enclosing block, which bounds the text of a footnote. */
    readonly endOffset: number;
}
