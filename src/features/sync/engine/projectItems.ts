import type { Core } from '@/core/core';
import type { SqlExecutor } from '@/database/database';
import { findLinkedBooks, type LinkedBook } from '@/database/sync/bookKeyRepository';
import type { TableRow } from '@/database/sync/outboxRepository';
import {
    findLinkTargetIds,
    removeProjectedRow,
    upsertProjectedRows,
} from '@/database/sync/projectionRepository';
import {
    findBookRecords,
    findPositionRecords,
    updateRecordFlags,
} from '@/database/sync/recordRepository';
import { listDataColumns, SYNCED_TABLES, type TableKind } from '@/database/sync/syncedTables';
import { queueDeletion } from '@/database/sync/uploadRepository';
import { isDeletedWithBook, resolvePosition } from '@/domain/sync/conflicts';
import { getRecordId, type LibraryRecord, type RecordOfKind } from '@/domain/sync/libraryRecord';
import { MARK_ANCHOR_FIELDS } from '@/domain/sync/recordData';
import { pickFields } from './recordFields';

function buildRow(kind: TableKind, record: LibraryRecord, book?: LinkedBook): TableRow {
    const { itemColumn } = SYNCED_TABLES[kind];
    return {
        ...pickFields(record.data ?? {}, listDataColumns(kind)),
        ...(book && { bookId: book.bookId }),
        ...(itemColumn && { [itemColumn]: record.itemKey, deletedAt: null }),
        modifiedAt: record.modifiedAt,
    };
}

/** Writes collections, tags or queue items. */
export async function projectLibraryItems(
    core: Core,
    transaction: SqlExecutor,
    kind: TableKind,
    records: readonly LibraryRecord[],
): Promise<void> {
    const rows: TableRow[] = [];
    for (const record of records) {
        if (record.data) rows.push({ id: core.createId(), ...buildRow(kind, record) });
        else await removeProjectedRow(transaction, kind, record, record.modifiedAt);
    }
    await upsertProjectedRows(transaction, kind, rows);
}

interface BookChild {
    readonly record: LibraryRecord;
    readonly book: LinkedBook;
}

function addressesOtherFile({ record, book }: BookChild): boolean {
    return record.data?.fileHash !== book.fileHash;
}

/** A device without the file detaches a mark that it cannot check, so a detached mark is checked too. */
async function flagUnanchored(
    transaction: SqlExecutor,
    children: readonly BookChild[],
): Promise<void> {
    const ids = children
        .filter((child) => addressesOtherFile(child) || child.record.data?.isDetached === 1)
        .map(({ record }) => getRecordId(record));
    await updateRecordFlags(transaction, ids, { needsAnchor: true });
}

/** A mark from another version of the file is detached, unless this device has its own anchor for it. */
async function writeMarks(
    transaction: SqlExecutor,
    kind: TableKind,
    marks: readonly BookChild[],
): Promise<void> {
    const rows: TableRow[] = [];
    const rowsWithLocalAnchor: TableRow[] = [];
    for (const mark of marks) {
        const row = buildRow(kind, mark.record, mark.book);
        if (!addressesOtherFile(mark)) rows.push(row);
        else (mark.book.contentId ? rowsWithLocalAnchor : rows).push({ ...row, isDetached: 1 });
    }
    await upsertProjectedRows(transaction, kind, rows);
    await upsertProjectedRows(transaction, kind, rowsWithLocalAnchor, MARK_ANCHOR_FIELDS);
    await flagUnanchored(transaction, marks);
}

/** A link shows only while its collection or tag exists. */
async function writeLinks(
    transaction: SqlExecutor,
    kind: 'bookCollection' | 'bookTag',
    links: readonly BookChild[],
): Promise<void> {
    const targetIds = await findLinkTargetIds(
        transaction,
        kind === 'bookTag' ? 'tag' : 'collection',
        links.map(({ record }) => record.itemKey),
    );
    const rows: TableRow[] = [];
    for (const { record, book } of links) {
        const targetId = targetIds.get(record.itemKey);
        if (targetId) rows.push(buildRow(kind, { ...record, itemKey: targetId }, book));
        else await removeProjectedRow(transaction, kind, { ...book, ...record }, null);
    }
    await upsertProjectedRows(transaction, kind, rows);
}

/** Returns the winning position of each book that has one, by `bookKey`. */
export async function resolveBookPositions(
    executor: SqlExecutor,
    bookRecords: readonly LibraryRecord[],
): Promise<Map<string, RecordOfKind<'position'>>> {
    const bookKeys = bookRecords.map(({ bookKey }) => bookKey);
    const positions = await findPositionRecords(executor, bookKeys);
    const winners = bookRecords.flatMap((book) => {
        const livePositions = positions
            .get(book.bookKey)
            ?.filter((position) => !isDeletedWithBook(position, book));
        return resolvePosition((livePositions ?? []) as RecordOfKind<'position'>[]) ?? [];
    });
    return new Map(winners.map((position) => [position.bookKey, position]));
}

/** A position in another version of the file is written only once its words are found in this one. */
async function writePositions(
    transaction: SqlExecutor,
    books: Iterable<LinkedBook>,
    bookRecords: readonly LibraryRecord[],
): Promise<void> {
    const winners = await resolveBookPositions(transaction, bookRecords);
    const positions: BookChild[] = [];
    for (const book of books) {
        const record = winners.get(book.bookKey);
        if (record) positions.push({ record, book });
        else await removeProjectedRow(transaction, 'position', { ...book, itemKey: '' }, null);
    }
    const rows = positions
        .filter((position) => !addressesOtherFile(position) || position.book.contentId === null)
        .map(({ record, book }) => buildRow('position', record, book));
    await upsertProjectedRows(transaction, 'position', rows);
    await flagUnanchored(transaction, positions);
}

/** Writes positions, settings, marks or links. A record whose book has not arrived waits for it. */
export async function projectBookChildren(
    transaction: SqlExecutor,
    kind: TableKind,
    records: readonly LibraryRecord[],
): Promise<void> {
    const bookKeys = records.map(({ bookKey }) => bookKey);
    const bookRecords = await findBookRecords(transaction, bookKeys);
    const books = await findLinkedBooks(transaction, 'bookKey', bookKeys);
    const orphanIds: string[] = [];
    const children: BookChild[] = [];
    for (const record of records) {
        const bookRecord = bookRecords.get(record.bookKey);
        const book = books.get(record.bookKey);
        const isOrphan = bookRecord !== undefined && isDeletedWithBook(record, bookRecord);
        if (isOrphan) orphanIds.push(getRecordId(record));
        if (!book || kind === 'position') continue;
        if (record.data && !isOrphan) {
            children.push({ record, book });
        } else {
            const deletedAt = isOrphan ? null : record.modifiedAt;
            await removeProjectedRow(transaction, kind, { ...book, ...record }, deletedAt);
        }
    }
    await queueDeletion(transaction, orphanIds);

    switch (kind) {
        case 'position':
            return writePositions(transaction, books.values(), [...bookRecords.values()]);
        case 'bookmark':
        case 'highlight':
            return writeMarks(transaction, kind, children);
        case 'bookCollection':
        case 'bookTag':
            return writeLinks(transaction, kind, children);
        default:
            return upsertProjectedRows(
                transaction,
                kind,
                children.map(({ record, book }) => buildRow(kind, record, book)),
            );
    }
}
