import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { AppError } from '@/domain/errors';
import type { SourceFile } from '../../sourceBook';
import { openPdfDocument, RANGE_CHUNK_SIZE } from './pdfDocument';

/** pdf.js keeps every range that it reads, so the document is reopened after this many bytes. */
const REOPEN_BYTE_COUNT = 32 * 1024 ** 2;
/** To rebuild a damaged cross-reference table, pdf.js requests the whole file as one range. */
const MAX_RANGE_LENGTH = 256 * 1024 ** 2;

export interface PdfSession {
    /** `task` must not keep the document, which a later call may replace. */
    runTask<Result>(task: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
}

/** Keeps `file` open in pdf.js with memory that does not follow its size. */
export async function openPdfSession(file: SourceFile, password?: string): Promise<PdfSession> {
    // Opening reads small ranges all over the file. They are kept, so that reopening reads nothing.
    const structureRanges = new Map<string, Uint8Array>();
    let isOpening = true;
    let readByteCount = 0;
    let activeTaskCount = 0;

    async function readRange(begin: number, end: number): Promise<Uint8Array> {
        const length = end - begin;
        if (length > MAX_RANGE_LENGTH) {
            throw new AppError(
                'formatLimitExceeded',
                `range length ${length} exceeds ${MAX_RANGE_LENGTH}`,
            );
        }
        if (!isOpening || length > 2 * RANGE_CHUNK_SIZE) {
            readByteCount += length;
            return file.readRange(begin, length);
        }
        const key = `${begin}-${end}`;
        const bytes = structureRanges.get(key) ?? (await file.readRange(begin, length));
        structureRanges.set(key, bytes);
        // pdf.js transfers the buffer to its worker.
        return bytes.slice();
    }

    async function openDocument() {
        isOpening = true;
        const openedPdf = await openPdfDocument(file.size, readRange, password);
        isOpening = false;
        readByteCount = 0;
        return openedPdf;
    }

    let opening = openDocument();
    await opening;

    async function close(): Promise<void> {
        (await opening).close();
    }

    async function runTask<Result>(task: (pdf: PDFDocumentProxy) => Promise<Result>) {
        if (readByteCount >= REOPEN_BYTE_COUNT && activeTaskCount === 0) {
            opening = close().then(openDocument);
        }
        activeTaskCount += 1;
        try {
            const { pdf, failure } = await opening;
            return await Promise.race([failure, task(pdf)]);
        } finally {
            activeTaskCount -= 1;
        }
    }

    return { runTask, close };
}
