import {
    getDocument,
    PasswordResponses,
    PDFDataRangeTransport,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Registers the parser in this thread: a page on file:// cannot start a module worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { AppError } from '@/domain/errors';
import type { SourceFile } from '../../sourceBook';
import { createPdfOptions } from './pdfOptions';

const RANGE_CHUNK_SIZE = 16 * 1024;
/** pdf.js keeps every range that it reads, so the document is reopened after this many bytes. */
const REOPEN_BYTE_COUNT = 32 * 1024 ** 2;
/** To rebuild a damaged cross-reference table, pdf.js requests the whole file as one range. */
const MAX_RANGE_LENGTH = 256 * 1024 ** 2;

type ReadRange = (begin: number, end: number) => Promise<Uint8Array>;

class FileTransport extends PDFDataRangeTransport {
    /** Rejects at the first failed read. pdf.js has no error path for one, and would wait forever. */
    readonly failure: Promise<never>;
    private reportFailure: (error: unknown) => void = () => {};
    private lastRead = Promise.resolve();

    constructor(
        size: number,
        private readonly readRange: ReadRange,
    ) {
        super(size, null);
        this.failure = new Promise((_resolve, reject) => (this.reportFailure = reject));
    }

    /** Reads one range at a time: pdf.js requests the dictionaries of all pages at once. */
    override requestDataRange(begin: number, end: number): void {
        this.lastRead = this.lastRead
            .then(async () => this.onDataRange(begin, await this.readRange(begin, end)))
            .catch(this.reportFailure);
    }
}

function convertOpenError(error: unknown): unknown {
    if (!(error instanceof Error) || error.name === 'AppError') return error;
    if (error.name !== 'PasswordException') {
        return new AppError('fileDamaged', `pdf.js cannot open the file: ${error.message}`);
    }
    const isIncorrect = 'code' in error && error.code === PasswordResponses.INCORRECT_PASSWORD;
    return new AppError(isIncorrect ? 'passwordIncorrect' : 'passwordRequired', error.message);
}

export interface PdfSession {
    /** `task` must not keep the document, which a later call may replace. */
    runTask<Result>(task: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result>;
    close(): Promise<void>;
}

/** Opens `file` in bounded memory. Rejects with `passwordRequired`, `passwordIncorrect` or `fileDamaged`. */
export async function openPdfSession(file: SourceFile, password?: string): Promise<PdfSession> {
    // Opening reads small ranges all over the file. They are kept, so that reopening reads nothing.
    const structureRanges = new Map<string, Uint8Array>();
    let isOpening = true;
    let readByteCount = 0;
    let activeTaskCount = 0;

    async function readRange(begin: number, end: number): Promise<Uint8Array> {
        if (end - begin > MAX_RANGE_LENGTH) {
            const message = `range length ${end - begin} exceeds ${MAX_RANGE_LENGTH}`;
            throw new AppError('formatLimitExceeded', message);
        }
        const key = `${begin}-${end}`;
        const bytes = structureRanges.get(key) ?? (await file.readRange(begin, end - begin));
        if (!isOpening) readByteCount += bytes.length;
        else if (bytes.length <= 2 * RANGE_CHUNK_SIZE) structureRanges.set(key, bytes.slice());
        return bytes.slice();
    }

    async function openDocument() {
        isOpening = true;
        readByteCount = 0;
        const transport = new FileTransport(file.size, readRange);
        const loadingTask = getDocument({
            ...createPdfOptions(document.baseURI),
            range: transport,
            rangeChunkSize: RANGE_CHUNK_SIZE,
            disableAutoFetch: true,
            disableStream: true,
            password,
        });
        try {
            return { pdf: await Promise.race([loadingTask.promise, transport.failure]), transport };
        } catch (error) {
            void loadingTask.destroy();
            throw convertOpenError(error);
        } finally {
            isOpening = false;
        }
    }

    let opened = openDocument();
    await opened;

    async function close(): Promise<void> {
        await (await opened).pdf.destroy();
    }

    async function runTask<Result>(task: (pdf: PDFDocumentProxy) => Promise<Result>) {
        if (readByteCount >= REOPEN_BYTE_COUNT && activeTaskCount === 0) {
            opened = close().then(openDocument);
        }
        activeTaskCount += 1;
        try {
            const { pdf, transport } = await opened;
            return await Promise.race([task(pdf), transport.failure]);
        } finally {
            activeTaskCount -= 1;
        }
    }

    return { runTask, close };
}
