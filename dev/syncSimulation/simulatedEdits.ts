import { updateAppSettings } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { bookCollectionRepository } from '@/database/bookCollectionRepository';
import { updateBookDetails } from '@/database/bookRepository';
import { saveBookSettings } from '@/database/bookSettingsRepository';
import { bookTagRepository } from '@/database/bookTagRepository';
import { insertCollection, tombstoneCollection } from '@/database/collectionRepository';
import { deleteHighlight, updateHighlight } from '@/database/highlightRepository';
import { upsertRow } from '@/database/sql';
import { findTagByName, insertTag, tombstoneTag, updateTag } from '@/database/tagRepository';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { createInitialAppearance } from '@/domain/appearance';
import { addTestHighlight, readToPercent } from '../testing/syncDevice';
import { addTestBook } from '../testing/testBooks';

const FILE_HASHES = ['a', 'b'].map((digit) => digit.repeat(64));
const TAG_NAMES = ['Sea', 'sea', 'Moor'];

/** What the user did, which the simulation checks the final state against. */
export interface History {
    /** By highlight id, the `fileHash` of its book. */
    readonly createdHighlights: Map<string, string>;
    readonly deletedHighlightIds: Set<string>;
    /** By highlight id, the devices that edited or revived it. */
    readonly highlightEditors: Map<string, Set<Core>>;
    /** By highlight id, the devices that deleted it. */
    readonly highlightDeleters: Map<string, Set<Core>>;
    /** By `fileHash`, the imports and deletions in order. */
    readonly bookEvents: Map<string, ('import' | 'delete')[]>;
}

interface EditContext {
    readonly core: Core;
    readonly history: History;
    /** From 0 to 99. It selects the rows and the values of the edit. */
    readonly choice: number;
    readonly now: number;
}

type Row = { id: string; fileHash: string };

async function pickRow({ core, choice }: EditContext, table: string, isDeleted = false) {
    const rows = await core.libraryDatabase.selectAll<Row>(
        `SELECT * FROM ${table} WHERE deletedAt IS ${isDeleted ? 'NOT' : ''} NULL ORDER BY id`,
    );
    return rows[choice % rows.length];
}

function editRow(
    table: string,
    edit: (context: EditContext, row: Row) => Promise<unknown>,
    isDeleted = false,
) {
    return async (context: EditContext): Promise<void> => {
        const row = await pickRow(context, table, isDeleted);
        if (row) await edit(context, row);
    };
}

function noteDevice(devices: Map<string, Set<Core>>, id: string, core: Core): void {
    devices.set(id, (devices.get(id) ?? new Set<Core>()).add(core));
}

function noteBookEvent(
    { bookEvents }: History,
    fileHash: string,
    event: 'import' | 'delete',
): void {
    bookEvents.set(fileHash, [...(bookEvents.get(fileHash) ?? []), event]);
}

function toggleLink(table: string, repository: typeof bookTagRepository) {
    return editRow('books', async (context, book) => {
        const group = await pickRow(context, table);
        const change = context.choice < 75 ? repository.addLinks : repository.removeLinks;
        if (group) await change(context.core.libraryDatabase, group.id, [book.id], context.now);
    });
}

/** Each edit goes through the repositories that the screens use. */
export const SIMULATED_EDITS = {
    async importBook({ core, history, choice }: EditContext) {
        const fileHash = FILE_HASHES[choice % FILE_HASHES.length]!;
        const duplicate = await core.libraryDatabase.selectOne(
            'SELECT 1 FROM books WHERE fileHash = ? AND deletedAt IS NULL',
            [fileHash],
        );
        if (duplicate) return;
        await addTestBook(core, { fileHash });
        noteBookEvent(history, fileHash, 'import');
    },
    renameBook: editRow('books', ({ core, choice, now }, { id }) =>
        updateBookDetails(core.libraryDatabase, id, { title: `Title ${choice}` }, now),
    ),
    deleteBook: editRow('books', async ({ core, history, now }, { id, fileHash }) => {
        const highlights = await core.libraryDatabase.selectAll<Row>(
            'SELECT id FROM highlights WHERE bookId = ?',
            [id],
        );
        for (const highlight of highlights)
            noteDevice(history.highlightDeleters, highlight.id, core);
        await core.libraryDatabase.runTransaction((transaction) =>
            tombstoneBooks(transaction, [id], now),
        );
        noteBookEvent(history, fileHash, 'delete');
    }),
    read: editRow('books', ({ core, choice }, { id }) => readToPercent(core, id, choice)),
    changeFont: editRow('books', ({ core, choice, now }, { id }) => {
        const appearance = { ...createInitialAppearance('light'), fontSize: 12 + (choice % 20) };
        return saveBookSettings(core.libraryDatabase, id, appearance, now);
    }),
    addHighlight: editRow('books', async ({ core, history }, { id, fileHash }) =>
        history.createdHighlights.set(await addTestHighlight(core, id), fileHash),
    ),
    editNote: editRow('highlights', ({ core, history, choice, now }, { id }) => {
        noteDevice(history.highlightEditors, id, core);
        return updateHighlight(core.libraryDatabase, id, { note: `Note ${choice}` }, now);
    }),
    deleteHighlight: editRow('highlights', ({ core, history, now }, { id }) => {
        history.deletedHighlightIds.add(id);
        noteDevice(history.highlightDeleters, id, core);
        return deleteHighlight(core.libraryDatabase, id, now);
    }),
    undoDeletion: editRow(
        'highlights',
        ({ core, history, now }, { id }) => {
            history.deletedHighlightIds.delete(id);
            noteDevice(history.highlightEditors, id, core);
            return core.libraryDatabase.run(
                'UPDATE highlights SET deletedAt = NULL, modifiedAt = ? WHERE id = ?',
                [now, id],
            );
        },
        true,
    ),
    addCollection: ({ core, choice, now }: EditContext) =>
        insertCollection(
            core.libraryDatabase,
            { id: core.createId(), name: `Shelf ${choice}` },
            now,
        ),
    deleteCollection: editRow('collections', ({ core, now }, { id }) =>
        tombstoneCollection(core.libraryDatabase, id, now),
    ),
    toggleCollectionLink: toggleLink('collections', bookCollectionRepository),
    async addTag({ core, choice, now }: EditContext) {
        const name = TAG_NAMES[choice % TAG_NAMES.length]!;
        if (await findTagByName(core.libraryDatabase, name)) return;
        await insertTag(core.libraryDatabase, { id: core.createId(), name }, now);
    },
    renameTag: editRow('tags', async ({ core, choice, now }, { id }) => {
        const name = TAG_NAMES[choice % TAG_NAMES.length]!;
        const owner = await findTagByName(core.libraryDatabase, name);
        if (!owner || owner.id === id) await updateTag(core.libraryDatabase, { id, name }, now);
    }),
    deleteTag: editRow('tags', ({ core, now }, { id }) =>
        tombstoneTag(core.libraryDatabase, id, now),
    ),
    toggleTagLink: toggleLink('tags', bookTagRepository),
    toggleQueueItem: ({ core, choice, now }: EditContext) =>
        upsertRow(core.libraryDatabase, 'queue_items', ['workId'], {
            id: core.createId(),
            workId: String(choice % 2),
            workUrl: `https://archive.example/works/${choice % 2}`,
            title: `Work ${choice}`,
            addedAt: now,
            deletedAt: choice < 70 ? null : now,
            modifiedAt: now,
        }),
    changeSettings: ({ core, choice }: EditContext) =>
        updateAppSettings(core, { statsEnabled: choice % 2 === 0, discoveryEnabled: choice < 50 }),
};

export type EditName = keyof typeof SIMULATED_EDITS;
