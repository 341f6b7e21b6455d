import type { ErrorCode } from './errors';
import type { BookFormat } from './formats';
import type { Locator, TextQuote } from './locator';
import type { WorkDetails } from './work';

export type BookStatus = 'importing' | 'ready' | 'failed' | 'missing';

/** What a book says about itself and its origin. Every field syncs. Times are epoch milliseconds. */
export interface BookDetails {
    readonly title: string;
    /** Several authors are joined by " & ". */
    readonly author: string | null;
    readonly description: string | null;
    readonly subjects: readonly string[];
    readonly series: string | null;
    readonly seriesIndex: number | null;
    /** BCP 47 tag. */
    readonly language: string | null;
    readonly format: BookFormat;
    readonly fileName: string;
    readonly fileSize: number;
    /** Lower-case hexadecimal SHA-256. */
    readonly fileHash: string;
    readonly pageCount: number | null;
    readonly sourceUrl: string | null;
    readonly sourceArchivePath: string | null;
    /** The fan-fiction archive's id of the work, which stays the same across downloads. */
    readonly workId: string | null;
    readonly work: WorkDetails | null;
    /** True for a duplicate that the user chose to keep: it never merges with the original. */
    readonly isCopy: boolean;
    readonly favorite: boolean;
    readonly addedAt: number;
    readonly finishedAt: number | null;
    readonly deletedAt: number | null;
}

/** What holds on this device only. No field syncs. Paths are relative to the file store. */
export interface BookDeviceState {
    readonly status: BookStatus;
    /** Why the status is `failed`. */
    readonly errorCode: ErrorCode | null;
    /** Names one version of the file with its cover and converted output. Null without a file. */
    readonly contentId: string | null;
    readonly filePath: string | null;
    readonly coverPath: string | null;
    readonly isIndexed: boolean;
    /** Whether the book has text. Null until its conversion ends. */
    readonly searchable: boolean | null;
    readonly lastOpenedAt: number | null;
    /** Chapters gained by the last update in place that the user has not opened yet. */
    readonly newChapterCount: number;
}

export interface BookRecord extends BookDetails, BookDeviceState {
    readonly id: string;
    /** When a field of `BookDetails` last changed. */
    readonly modifiedAt: number;
}

/** A book joined with its reading position. */
export interface Book extends BookRecord {
    readonly progressPct: number;
    readonly locator: Locator | null;
    readonly chapterLabel: string | null;
}

/** Written only by the user's navigation or listening, never by opening or by a layout change. */
export interface ReadingPosition {
    readonly bookId: string;
    readonly locator: Locator;
    readonly quote: TextQuote | null;
    readonly progressPct: number;
    readonly chapterLabel: string | null;
    readonly modifiedAt: number;
}
