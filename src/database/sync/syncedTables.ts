import { listDataFields, type RecordKind } from '@/domain/sync/recordData';

export type TableKind = Exclude<RecordKind, 'appSettings'>;

interface SyncedTable {
    readonly name: string;
    /** The column that holds the record's `itemKey`, or the id of the tag that it names. */
    readonly itemColumn: string | null;
    /** The column that holds the local id of the record's book. */
    readonly bookColumn: string | null;
    readonly hasTombstones: boolean;
}

function defineTable(
    name: string,
    bookColumn: string | null,
    itemColumn: string | null,
): SyncedTable {
    return { name, bookColumn, itemColumn, hasTombstones: itemColumn !== null };
}

export const SYNCED_TABLES: Record<TableKind, SyncedTable> = {
    book: defineTable('books', 'id', null),
    collection: defineTable('collections', null, 'id'),
    tag: defineTable('tags', null, 'nameKey'),
    queueItem: defineTable('queue_items', null, 'workId'),
    position: defineTable('reading_positions', 'bookId', null),
    bookSettings: defineTable('book_settings', 'bookId', null),
    bookmark: defineTable('bookmarks', 'bookId', 'id'),
    highlight: defineTable('highlights', 'bookId', 'id'),
    bookCollection: defineTable('book_collections', 'bookId', 'collectionId'),
    bookTag: defineTable('book_tags', 'bookId', 'tagId'),
};

export const SYNCED_TABLE_NAMES = Object.values(SYNCED_TABLES).map(({ name }) => name);

/** Returns the fields of the kind's `data` that are columns of its table. */
export function listDataColumns(kind: TableKind): string[] {
    return listDataFields(kind).filter(
        (field) => kind === 'book' || (field !== 'fileHash' && field !== 'replaces'),
    );
}
