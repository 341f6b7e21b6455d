import {
    getDocument,
    PasswordResponses,
    PDFDataRangeTransport,
    PDFWorker,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { AppError } from '@/domain/errors';
import { loadBytes } from '../../files/loadBytes';
import { createPdfOptions, PDF_WORKER_NAME } from './pdfOptions';

export const RANGE_CHUNK_SIZE = 16 * 1024;

type ReadRange = (begin: number, end: number) => Promise<Uint8Array>;

export interface OpenedPdf {
    readonly pdf: PDFDocumentProxy;
    /** Rejects if a read or the worker fails. pdf.js notices neither, and would wait forever. */
    readonly failure: Promise<never>;
    /** Ends the worker, which frees at once all that it has read. */
    close(): void;
}

class FileTransport extends PDFDataRangeTransport {
    private lastRead = Promise.resolve();

    constructor(
        size: number,
        private readonly readRange: ReadRange,
        private readonly reportFailure: (error: unknown) => void,
    ) {
        super(size, null);
    }

    /** Reads one range at a time: pdf.js requests the dictionaries of all pages at once. */
    override requestDataRange(begin: number, end: number): void {
        this.lastRead = this.lastRead
            .then(async () => this.onDataRange(begin, await this.readRange(begin, end)))
            .catch(this.reportFailure);
    }
}

let workerUrl: string | undefined;

/** A page on `file://` can start a worker only from a blob. */
async function startWorker(): Promise<Worker> {
    workerUrl ??= URL.createObjectURL(
        new Blob([await loadBytes(`${PDF_WORKER_NAME}.js`)], { type: 'text/javascript' }),
    );
    return new Worker(workerUrl);
}

function convertOpenError(error: unknown): unknown {
    if (!(error instanceof Error) || error.name === 'AppError') return error;
    if (error.name !== 'PasswordException') {
        return new AppError('fileDamaged', `pdf.js cannot open the file: ${error.message}`);
    }
    const isIncorrect = 'code' in error && error.code === PasswordResponses.INCORRECT_PASSWORD;
    return new AppError(isIncorrect ? 'passwordIncorrect' : 'passwordRequired', error.message);
}

/** Rejects with `passwordRequired`, `passwordIncorrect` or `fileDamaged`. */
export async function openPdfDocument(
    size: number,
    readRange: ReadRange,
    password?: string,
): Promise<OpenedPdf> {
    const worker = await startWorker();
    let reportFailure: (error: unknown) => void = () => {};
    const failure = new Promise<never>((_resolve, reject) => (reportFailure = reject));
    worker.onerror = ({ message }) =>
        reportFailure(new AppError('conversionFailed', `pdf.js worker: ${message}`));

    const loadingTask = getDocument({
        ...createPdfOptions(document.baseURI),
        worker: PDFWorker.create({ port: worker, verbosity: 0 }),
        range: new FileTransport(size, readRange, reportFailure),
        rangeChunkSize: RANGE_CHUNK_SIZE,
        disableAutoFetch: true,
        disableStream: true,
        password,
    });
    try {
        const pdf = await Promise.race([failure, loadingTask.promise]);
        return { pdf, failure, close: () => worker.terminate() };
    } catch (error) {
        worker.terminate();
        throw convertOpenError(error);
    }
}
