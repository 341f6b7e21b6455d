import type { Core } from '@/core/core';
import { findBook } from '@/database/bookRepository';
import { insertBookmark } from '@/database/bookmarkRepository';
import { insertHighlight } from '@/database/highlightRepository';
import { listContentIds } from '@/database/importRepository';
import { savePosition } from '@/database/positionRepository';
import { readQuote, readText } from '@/database/textChunkRepository';
import type { Book } from '@/domain/book';
import type { Locator } from '@/domain/locator';
import { STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import { createImporter } from '@/features/import/createImporter';
import type { Importer, ImportQuestion, ImportRequest } from '@/features/import/importer';
import { describeLocator, readBookText } from '@/features/import/reanchorMarks';
import { createFakeConverter, type ConversionHook, type FakeFile } from './fakeConverter';
import { listLiveBooks } from './testBooks';

/** Launches an importer on `core`. A second call on the same core is a restart of the app. */
export async function startImporter(
    core: Core,
    afterConversion?: ConversionHook,
): Promise<Importer> {
    const importer = createImporter(core, createFakeConverter(core, afterConversion));
    await importer.start();
    return importer;
}

/** Writes `file` outside the app's directories, as a picked file. */
export async function createRequest(
    core: Core,
    file: FakeFile,
    fileName = 'book.epub',
): Promise<ImportRequest> {
    const path = `external/${core.createId()}`;
    const json = JSON.stringify(file);
    await core.files.write(path, json);
    return { fileName, size: json.length, source: { uri: core.files.getUri(path) } };
}

export async function getBook(core: Core, bookId: string): Promise<Book & { contentId: string }> {
    const book = await findBook(core.libraryDatabase, bookId);
    if (!book) throw new Error(`book ${bookId} does not exist`);
    return { ...book, contentId: book.contentId ?? '' };
}

/** Returns the id of the book, without waiting for its conversion. */
export async function importBook(core: Core, importer: Importer, file: FakeFile): Promise<string> {
    const outcome = await importer.importFile(await createRequest(core, file));
    if (!('bookId' in outcome)) throw new Error(`import gave ${JSON.stringify(outcome)}`);
    return outcome.bookId;
}

export function waitForQuestion(importer: Importer): Promise<ImportQuestion> {
    const seenQuestions = importer.getState().questions;
    return new Promise((resolve) => {
        const unsubscribe = importer.subscribe(() => {
            const question = importer.getState().questions.at(-1);
            if (!question || seenQuestions.includes(question)) return;
            unsubscribe();
            resolve(question);
        });
    });
}

/** Returns the files and converted output that no book refers to. */
export async function listOrphans(core: Core): Promise<string[]> {
    const contentIds = (await listLiveBooks(core)).flatMap((book) => book.contentId ?? []);
    const names = await listContentIds(core.contentDatabase);
    for (const directory of Object.values(STORAGE_DIRECTORIES)) {
        const children = await core.files.listDirectory(directory);
        names.push(...children.map((name) => `${directory}/${name}`));
    }
    return names.filter(
        (name) =>
            name.startsWith(STORAGE_DIRECTORIES.temporary) ||
            !contentIds.some((contentId) => name.includes(contentId)),
    );
}

/** Puts the position, a bookmark and a highlight on the first occurrence of `words`. */
export async function markWords(core: Core, bookId: string, words: string): Promise<void> {
    const { contentId } = await getBook(core, bookId);
    const chapters = await readBookText(core, contentId);
    const chapterIndex = chapters.findIndex(({ text }) => text.includes(words));
    const start = { chapterIndex, offset: chapters[chapterIndex]?.text.indexOf(words) ?? 0 };
    const end = { chapterIndex, offset: start.offset + words.length };
    const quote = await readQuote(core.contentDatabase, contentId, start, end.offset);
    const { chapterLabel, progressPct } = describeLocator(chapters, start);
    const now = core.clock.now();
    const anchor = { bookId, quote, chapterLabel, modifiedAt: now };
    const mark = { ...anchor, id: core.createId(), isDetached: false, createdAt: now };
    const database = core.libraryDatabase;
    await savePosition(database, { ...anchor, locator: start, progressPct });
    await insertBookmark(database, { ...mark, locator: start, label: null });
    await insertHighlight(database, {
        ...mark,
        range: { start, end },
        color: 'green',
        note: 'A note',
        updatedAt: now,
    });
}

export async function readTextAt(
    core: Core,
    bookId: string,
    start: Locator,
    length: number,
): Promise<string> {
    const { contentId } = await getBook(core, bookId);
    return readText(core.contentDatabase, contentId, start, start.offset + length);
}
