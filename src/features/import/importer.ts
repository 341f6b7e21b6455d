import type { ErrorCode } from '@/domain/errors';

export interface ImportRequest {
    /** The name that the user knows the file by. Untrusted: never used as a path. */
    readonly fileName: string;
    /** Null where the source does not say. */
    readonly size: number | null;
    /** A `uri` is copied. A `path` in the file store is moved, so the importer then owns it. */
    readonly source: { readonly uri: string } | { readonly path: string };
    readonly sourceUrl?: string;
}

export type ImportOutcome =
    | { readonly kind: 'imported' | 'attached' | 'duplicate'; readonly bookId: string }
    | { readonly kind: 'updated'; readonly bookId: string; readonly newChapterCount: number }
    | { readonly kind: 'archive' }
    | { readonly kind: 'failed'; readonly errorCode: ErrorCode };

export interface Importer {
    /** Finishes or undoes what a killed run left, then resumes conversions. Call once at launch. */
    start(): Promise<void>;
    /** Never rejects. Resolves when the book is ready or refused, after any question to the user. */
    importFile(request: ImportRequest): Promise<ImportOutcome>;
    /** Imports a failed book again from its stored file. */
    retryImport(bookId: string): Promise<ImportOutcome>;
    /**
     * Moves the book's conversion to the front, starting one if its output is absent or outdated.
     * Resolves when the output is complete, and rejects with the conversion's `AppError`.
     */
    prepareBook(bookId: string): Promise<void>;
}
