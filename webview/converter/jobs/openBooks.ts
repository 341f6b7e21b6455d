import type { InputFile } from '@webview/protocol/converterCommands';
import { AppError } from '@/domain/errors';
import type { BookFormat } from '@/domain/formats';
import type { Archive } from '../archives/archive';
import { openArchive } from '../archives/openArchive';
import { openStoredFile, type StoredFile } from '../files/storedFile';
import { loadModule } from '../loadModule';
import type { OpenBook, SourceBook } from '../sourceBook';
import { decodeText } from '../text/decodeText';

/** A file with its container, which is opened at most once. */
export interface OpenFile {
    readonly file: StoredFile;
    getArchive(): Promise<Archive>;
    close(): Promise<void>;
}

export interface OpenedBook {
    readonly source: OpenFile;
    readonly format: BookFormat;
    readonly book: SourceBook;
}

/** One for the comic being read and one for the file being imported. */
const MAX_KEPT_BOOK_COUNT = 2;

const keptBooks: OpenedBook[] = [];

export function createOpenFile(file: StoredFile): OpenFile {
    let archive: Promise<Archive> | undefined;
    return {
        file,
        getArchive: () => (archive ??= openArchive(file)),
        close: async () => (await archive?.catch(() => undefined))?.close(),
    };
}

export async function openBook(source: OpenFile, format: BookFormat): Promise<OpenedBook> {
    const { file, getArchive } = source;
    const moduleName = format === 'cbz' || format === 'cbr' ? 'comic' : format;
    const formatModule = await loadModule<{ openBook: OpenBook }>(moduleName);
    const context = { file, password: file.password, openArchive: getArchive, decodeText };
    const book = await formatModule.openBook(context);
    if (book.chapters.length > 0) return { source, format, book };
    await book.close?.();
    throw new AppError('fileDamaged', `${file.name} has no chapters`);
}

async function closeBook({ book, source }: OpenedBook): Promise<void> {
    await book.close?.();
    await source.close();
}

/** Keeps a book open for a later job on the same file. */
export async function keepBookOpen(openedBook: OpenedBook): Promise<void> {
    keptBooks.unshift(openedBook);
    for (const evictedBook of keptBooks.splice(MAX_KEPT_BOOK_COUNT)) await closeBook(evictedBook);
}

function takeKeptBook(isMatch: (keptBook: OpenedBook) => boolean): OpenedBook | undefined {
    const index = keptBooks.findIndex(isMatch);
    return index < 0 ? undefined : keptBooks.splice(index, 1)[0];
}

function hasSameBytes({ bytes: first }: StoredFile, { bytes: second }: StoredFile): boolean {
    if (!first || first.length !== second?.length) return false;
    for (let index = 0; index < first.length; index++)
        if (first[index] !== second[index]) return false;
    return true;
}

async function acquireBook(input: InputFile, format: BookFormat): Promise<OpenedBook> {
    const isSameRequest = ({ source: { file }, format: keptFormat }: OpenedBook): boolean =>
        keptFormat === format && file.size === input.size && file.password === input.password;
    const bookAtPath = takeKeptBook(
        (kept) => isSameRequest(kept) && kept.source.file.path === input.path,
    );
    if (bookAtPath) return bookAtPath;

    // An import moves the file between inspecting and converting it.
    const file = await openStoredFile(input);
    const movedBook = takeKeptBook(
        (kept) => isSameRequest(kept) && hasSameBytes(kept.source.file, file),
    );
    if (movedBook) return { ...movedBook, source: { ...movedBook.source, file } };

    const source = createOpenFile(file);
    return openBook(source, format).catch(async (error: unknown) => {
        await source.close();
        throw error;
    });
}

/** Runs `task` on the book, which is opened unless an earlier job kept it open. */
export async function withOpenBook<Result>(
    input: InputFile,
    format: BookFormat,
    keepsOpen: boolean,
    task: (book: SourceBook) => Promise<Result>,
): Promise<Result> {
    const openedBook = await acquireBook(input, format);
    try {
        return await task(openedBook.book);
    } finally {
        await (keepsOpen ? keepBookOpen(openedBook) : closeBook(openedBook));
    }
}
