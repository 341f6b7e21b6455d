import type { ArchiveFormat, BookFormat } from '@/domain/formats';
import type { BookMetadata } from '@/domain/metadata';

export interface ConverterInput {
    /** Relative to the file store. */
    readonly path: string;
    /** The name that the user knows the file by. */
    readonly fileName: string;
    /** Lets a conversion reuse what the inspection parsed, although the file has moved since. */
    readonly contentId?: string;
    readonly password?: string;
    readonly signal?: AbortSignal;
}

export interface ArchiveEntry {
    /** The path inside the archive. An entry of a nested archive is `inner.zip/book.epub`. */
    readonly path: string;
    readonly size: number;
    readonly supported: boolean;
}

export type FileInspection =
    | {
          readonly kind: 'book';
          readonly format: BookFormat;
          readonly metadata: BookMetadata;
          readonly hasCover: boolean;
          /** The file declares a cover that is not a readable image, so `hasCover` is false. */
          readonly isCoverDamaged?: boolean;
      }
    | {
          readonly kind: 'archive';
          readonly format: ArchiveFormat;
          readonly entries: readonly ArchiveEntry[];
      };

export interface ConversionRequest extends ConverterInput {
    readonly format: BookFormat;
    readonly contentId: string;
    /** `fraction` is from 0 to 1. */
    onProgress?(fraction: number): void;
    /** Called after each commit of chapters but the last. The conversion pauses until it resolves. */
    afterChapters?(): Promise<void>;
}

export interface ExtractionRequest extends ConverterInput {
    readonly entries: readonly { readonly entryPath: string; readonly outputPath: string }[];
    onProgress?(fraction: number): void;
}

export interface PageRenderRequest extends ConverterInput {
    readonly format: BookFormat;
    readonly pages: readonly { readonly pageIndex: number; readonly outputPath: string }[];
}

/** The app's side of the converter page. Every method rejects with an `AppError`. */
export interface Converter {
    /** Detects the format, reads the metadata and writes any cover thumbnail to `coverPath`, if given. */
    inspectFile(request: ConverterInput & { readonly coverPath?: string }): Promise<FileInspection>;
    /** Replaces the converted output of `contentId`, committing chapters as they convert. */
    convertBook(request: ConversionRequest): Promise<{ readonly searchable: boolean }>;
    extractArchiveEntries(request: ExtractionRequest): Promise<void>;
    /** Writes page images of a comic or DjVu file. */
    renderPages(request: PageRenderRequest): Promise<void>;
}
