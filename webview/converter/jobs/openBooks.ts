import type { InputFile } from '@webview/protocol/converterCommands';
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
    return { source, format, book: await formatModule.openBook(context) };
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

function isSameFile(file: StoredFile, input: InputFile): boolean {
    if (file.size !== input.size || file.password !== input.password) return false;
    if (file.path === input.path) return true;
    // An import moves the file between inspecting and converting it. A large file is read by path.
    return (
        file.bytes !== null && file.contentId !== undefined && file.contentId === input.contentId
    );
}

async function acquireBook(input: InputFile, format: BookFormat): Promise<OpenedBook> {
    const index = keptBooks.findIndex(
        (keptBook) => keptBook.format === format && isSameFile(keptBook.source.file, input),
    );
    const [keptBook] = index < 0 ? [] : keptBooks.splice(index, 1);
    if (keptBook) {
        // A later job can name the file by its new path alone.
        const file = { ...keptBook.source.file, ...input };
        return { ...keptBook, source: { ...keptBook.source, file } };
    }

    const source = createOpenFile(await openStoredFile(input));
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
