import type { ErrorCode } from '@/domain/errors';
import type { ArchiveEntry } from '@/features/conversion/converter';
import type { Unsubscribe } from '@/utils/emitter';

export interface ImportRequest {
    /** The name that the user knows the file by. Untrusted: never used as a path. */
    readonly fileName: string;
    /** Null where the source does not say. */
    readonly size: number | null;
    /** A `uri` is copied. A `path` in the file store is moved, so the importer then owns it. */
    readonly source: { readonly uri: string } | { readonly path: string };
    /** The file at `uri` is removed after the import, so a failed task cannot be repeated. */
    readonly isSourceTemporary?: boolean;
    /** Marks a download: a duplicate asks no question, and a damaged file leaves no failed book. */
    readonly sourceUrl?: string;
    readonly sourceArchivePath?: string;
    /** Lists no task, declines every question and discards an archive. */
    readonly isSilent?: boolean;
}

export type ImportOutcome =
    | { readonly kind: 'imported' | 'attached' | 'duplicate'; readonly bookId: string }
    | { readonly kind: 'updated'; readonly bookId: string; readonly newChapterCount: number }
    | { readonly kind: 'archive'; readonly importId: string }
    | {
          readonly kind: 'failed';
          readonly errorCode: ErrorCode;
          /** The book that the library keeps with the status `failed`, if any. */
          readonly failedBookId?: string;
      };

/** Excludes an import that the user cancelled. */
export function isFailure(outcome: ImportOutcome): boolean {
    return outcome.kind === 'failed' && outcome.errorCode !== 'cancelled';
}

export function hasChangedLibrary(outcome: ImportOutcome): boolean {
    return 'bookId' in outcome && outcome.kind !== 'duplicate';
}

/** One file's import, as the Import sheet lists it. */
export interface ImportTask {
    readonly id: string;
    readonly fileName: string;
    /** The book's title, once it is in the library. */
    readonly title: string | null;
    readonly step: 'queued' | 'extracting' | 'copying' | 'inspecting' | 'asking' | 'converting';
    /** The completed fraction of the running extraction or conversion, from 0 to 1. */
    readonly progress: number | null;
    /** Null while the import runs. */
    readonly outcome: ImportOutcome | null;
    readonly canRetry: boolean;
}

export type QuestionDetails =
    | { readonly kind: 'duplicate'; readonly bookId: string; readonly title: string }
    | { readonly kind: 'shorterVersion'; readonly title: string }
    | { readonly kind: 'password'; readonly title: string; readonly wasIncorrect: boolean };

/** Accepting keeps the copy, replaces the work or submits `password`. */
export interface ImportAnswer {
    readonly isAccepted: boolean;
    readonly password?: string;
}

export type ImportQuestion = QuestionDetails & {
    readonly id: string;
    answer(answer: ImportAnswer): void;
};

/** An archive whose entries the user has yet to choose from. */
export interface OpenArchive {
    readonly importId: string;
    readonly fileName: string;
    readonly entries: readonly ArchiveEntry[];
}

/** Each list is in order of arrival. */
export interface ImportState {
    readonly tasks: readonly ImportTask[];
    readonly questions: readonly ImportQuestion[];
    readonly archives: readonly OpenArchive[];
}

export interface Importer {
    /** Finishes or undoes what a killed run left, then resumes conversions. Call once at launch. */
    start(): Promise<void>;
    /** Never rejects. Resolves when the book is ready or refused, after any question to the user. */
    importFile(request: ImportRequest): Promise<ImportOutcome>;
    /** Imports a failed book again from its stored file. Never rejects. */
    retryImport(bookId: string): Promise<ImportOutcome>;
    /**
     * Moves the book's conversion to the front, starting one if its output is absent or outdated.
     * Resolves when the output is complete, and rejects with the conversion's `AppError`.
     */
    prepareBook(bookId: string): Promise<void>;
    /** Imports the entries and closes the archive. Never rejects. */
    importArchiveEntries(importId: string, entryPaths: readonly string[]): Promise<ImportOutcome[]>;
    discardArchive(importId: string): void;
    /** Resolves with the outcomes of the entries that the user chose, or none if it is discarded. */
    waitForArchive(importId: string): Promise<ImportOutcome[]>;
    /** Repeats a task whose `canRetry` is true. */
    retryTask(taskId: string): void;
    clearFinishedTasks(): void;
    /** Returns the same object until the next change. */
    getState(): ImportState;
    subscribe(listener: () => void): Unsubscribe;
    /** Runs the launch sweep if it has yet to run, and resolves when no conversion is left. */
    waitUntilIdle(): Promise<void>;
}
