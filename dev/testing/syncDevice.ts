import { openCore, type Core } from '@/core/core';
import { insertHighlight } from '@/database/highlightRepository';
import { savePosition } from '@/database/positionRepository';
import type { Highlight } from '@/domain/marks';
import { APP_SETTINGS } from '@/core/appSettings';
import type { StorageServices } from '@/platform/storage';

export const SHARED_FILE_HASH = 'a'.repeat(64);

export async function addTestHighlight(
    core: Core,
    bookId: string,
    overrides: Partial<Highlight> = {},
): Promise<string> {
    const now = core.clock.now();
    const highlight: Highlight = {
        id: core.createId(),
        bookId,
        range: { start: { chapterIndex: 0, offset: 4 }, end: { chapterIndex: 0, offset: 8 } },
        quote: { prefix: 'The ', exact: 'tide', suffix: ' turned' },
        color: 'yellow',
        note: null,
        chapterLabel: null,
        isDetached: false,
        createdAt: now,
        updatedAt: now,
        modifiedAt: now,
        ...overrides,
    };
    await insertHighlight(core.libraryDatabase, highlight);
    return highlight.id;
}

/** Saves a position in the chapter whose index is `progressPct`. */
export function readToPercent(core: Core, bookId: string, progressPct: number): Promise<void> {
    return savePosition(core.libraryDatabase, {
        bookId,
        locator: { chapterIndex: progressPct, offset: 0 },
        quote: { prefix: '', exact: `Page ${progressPct}`, suffix: '' },
        progressPct,
        chapterLabel: null,
        modifiedAt: core.clock.now(),
    });
}

const BOOK_NAME = `coalesce(workId, fileHash) || iif(isCopy, ' copy ' || addedAt, '')`;
const JOIN_BOOK = 'JOIN books ON books.id = bookId WHERE books.deletedAt IS NULL';

const SNAPSHOT_QUERIES = {
    books: `SELECT ${BOOK_NAME} AS book, title, author, subjects, favorite, finishedAt FROM books WHERE deletedAt IS NULL`,
    positions: `SELECT ${BOOK_NAME} AS book, locator, progressPct FROM reading_positions ${JOIN_BOOK}`,
    bookSettings: `SELECT ${BOOK_NAME} AS book, fontSize, theme FROM book_settings ${JOIN_BOOK}`,
    highlights: `SELECT item.id, ${BOOK_NAME} AS book, text, color, note FROM highlights AS item ${JOIN_BOOK} AND item.deletedAt IS NULL`,
    bookmarks: `SELECT item.id, ${BOOK_NAME} AS book, label FROM bookmarks AS item ${JOIN_BOOK} AND item.deletedAt IS NULL`,
    collections: 'SELECT id, name, sortOrder FROM collections WHERE deletedAt IS NULL',
    tags: 'SELECT nameKey, name FROM tags WHERE deletedAt IS NULL',
    bookCollections: `SELECT ${BOOK_NAME} AS book, collectionId FROM book_collections AS item JOIN collections ON collections.id = collectionId ${JOIN_BOOK} AND item.deletedAt IS NULL AND collections.deletedAt IS NULL`,
    bookTags: `SELECT ${BOOK_NAME} AS book, nameKey FROM book_tags AS item JOIN tags ON tags.id = tagId ${JOIN_BOOK} AND item.deletedAt IS NULL AND tags.deletedAt IS NULL`,
    queueItems: 'SELECT workId, title FROM queue_items WHERE deletedAt IS NULL',
};

type Rows = Record<string, unknown>[];

export type LibrarySnapshot = Record<keyof typeof SNAPSHOT_QUERIES | 'appSettings', Rows>;

/** Returns what the user sees, without local ids, so that it is equal on devices that are in sync. */
export async function readLibrarySnapshot(core: Core): Promise<LibrarySnapshot> {
    const { modifiedAt, ...appSettings } = core.preferences.get(APP_SETTINGS);
    const snapshot: Record<string, Rows> = { appSettings: [appSettings] };
    for (const [name, sql] of Object.entries(SNAPSHOT_QUERIES)) {
        snapshot[name] = await core.libraryDatabase.selectAll(`${sql} ORDER BY 1, 2`);
    }
    return snapshot as LibrarySnapshot;
}

export interface FaultyCore extends Core {
    /** Makes every statement after the next `statementCount` throw `error`, apart from ROLLBACK. */
    failAfter(statementCount: number, error: Error): void;
    stopFailing(): void;
}

/** Opens a core on `services` whose library database can be made to fail, as in a kill. */
export async function openFaultyCore(services: StorageServices): Promise<FaultyCore> {
    let fault: { remainingCount: number; error: Error } | null = null;
    function checkFault(sql: string): void {
        if (fault && sql !== 'ROLLBACK' && fault.remainingCount-- <= 0) throw fault.error;
    }
    const core = await openCore({
        ...services,
        async openDatabase(fileName) {
            const connection = await services.openDatabase(fileName);
            return {
                async executeScript(sql) {
                    checkFault(sql);
                    return connection.executeScript(sql);
                },
                async execute(sql, parameters) {
                    checkFault(sql);
                    return connection.execute(sql, parameters);
                },
            };
        },
    });
    return {
        ...core,
        failAfter: (remainingCount, error) => void (fault = { remainingCount, error }),
        stopFailing: () => void (fault = null),
    };
}
