import type { SqlExecutor } from '@/database/database';
import { parseJsonColumn } from '@/database/sql';
import {
    deleteBookLink,
    findLinkedBooks,
    saveBookLinks,
    type BookLink,
} from '@/database/sync/bookKeyRepository';
import {
    discardPositionEntry,
    type OutboxEntry,
    type TableRow,
} from '@/database/sync/outboxRepository';
import {
    findBookRecords,
    invalidateDependents,
    saveEditedRecords,
    updateRecordFlags,
} from '@/database/sync/recordRepository';
import { getNextModifiedAt, uniteIds } from '@/domain/sync/conflicts';
import {
    deriveBookKey,
    getRecordId,
    type LibraryRecord,
    type RecordFields,
} from '@/domain/sync/libraryRecord';
import { BOOK_FILE_FIELDS, listDataFields, type RecordData } from '@/domain/sync/recordData';
import type { WorkDetails } from '@/domain/work';
import { resolveBookPositions } from './projectItems';
import { hasEqualFields, pickFields } from './recordFields';

interface BookEntry extends OutboxEntry {
    readonly row: TableRow;
}

function readBookData(row: TableRow): RecordData<'book'> {
    return pickFields(row, listDataFields('book')) as RecordData<'book'>;
}

/** The row's id becomes the id of the import, which outlives every earlier deletion of the book. */
function buildImportRecord(
    { bookId, editedAt, row }: BookEntry,
    bookKey: string,
    previous: LibraryRecord | undefined,
): LibraryRecord {
    return {
        kind: 'book',
        bookKey,
        itemKey: '',
        modifiedAt: getNextModifiedAt(editedAt, previous),
        importIds: uniteIds(previous?.importIds ?? [], [bookId]),
        deletedImportIds: previous?.deletedImportIds ?? [],
        data: readBookData(row),
    };
}

/** Returns `previous` itself if the edit changed nothing that syncs. */
function buildEditRecord(
    { editedAt, row }: BookEntry,
    link: BookLink,
    previous: LibraryRecord,
): LibraryRecord {
    if (row.deletedAt !== null) return { ...previous, deletedImportIds: previous.importIds };
    // A device that still has an older file must not present that file as the current one.
    const keepsFileFields =
        row.fileHash === link.fileHash && row.fileHash !== previous.data?.fileHash;
    const data = {
        ...readBookData(row),
        ...(keepsFileFields && pickFields(previous.data ?? row, BOOK_FILE_FIELDS)),
    };
    if (hasEqualFields(data, previous.data)) return previous;
    return { ...previous, modifiedAt: getNextModifiedAt(editedAt, previous), data };
}

function readChapterCount(fields: RecordFields | null): number | null {
    const json = typeof fields?.work === 'string' ? fields.work : null;
    return parseJsonColumn<WorkDetails>(json)?.chapterCount ?? null;
}

/** True if the work in `row` has no chapter that the one in `previous` lacks. */
function isKnownVersion(row: TableRow, previous: LibraryRecord): boolean {
    return (readChapterCount(row) ?? Infinity) <= (readChapterCount(previous.data) ?? 0);
}

/**
 * An update moves a finished book to its first new chapter and clears `finishedAt`. If another device
 * has already read in a newer file, that would set it back, so both changes are undone.
 */
async function undoOutdatedResume(
    transaction: SqlExecutor,
    entry: BookEntry,
    link: BookLink,
    previous: LibraryRecord,
): Promise<BookEntry> {
    const position = (await resolveBookPositions(transaction, [previous])).get(link.bookKey);
    if (!position?.data || position.data.fileHash === link.fileHash) return entry;
    await discardPositionEntry(transaction, link.bookId, entry.editedAt);
    if (entry.row.finishedAt !== null || !isKnownVersion(entry.row, previous)) return entry;
    await updateRecordFlags(transaction, [getRecordId(previous)], { needsProjection: true });
    const { finishedAt } = previous.data as RecordData<'book'>;
    return { ...entry, row: { ...entry.row, finishedAt } };
}

async function captureLinkedBook(
    transaction: SqlExecutor,
    entry: BookEntry,
    link: BookLink,
): Promise<void> {
    const { bookKey, bookId } = link;
    const previous = (await findBookRecords(transaction, [bookKey])).get(bookKey);
    if (!previous) throw new Error(`linked bookKey ${bookKey} has no record`);
    const fileHash = String(entry.row.fileHash);
    const isDeleted = entry.row.deletedAt !== null;
    const hasNewFile = !isDeleted && fileHash !== link.fileHash;

    const edit = hasNewFile ? await undoOutdatedResume(transaction, entry, link, previous) : entry;
    const record = buildEditRecord(edit, link, previous);
    if (record !== previous) await saveEditedRecords(transaction, [record]);
    if (isDeleted) await deleteBookLink(transaction, bookKey);
    if (hasNewFile) await saveBookLinks(transaction, [{ bookKey, bookId, fileHash }]);
    if (isDeleted || hasNewFile) await invalidateDependents(transaction, [record]);
}

async function captureImports(
    transaction: SqlExecutor,
    entries: readonly BookEntry[],
): Promise<void> {
    const deriveKey = ({ bookId, row }: BookEntry): string =>
        deriveBookKey(bookId, readBookData(row));
    const bookKeys = entries.map(deriveKey);
    const linkedBooks = await findLinkedBooks(transaction, 'bookKey', bookKeys);
    const takenKeys = new Set<string>();
    for (const link of linkedBooks.values()) {
        const { bookKey, bookId, deletedAt } = link;
        // The deletion that preceded this import can be in a later batch of the outbox.
        const deletion = { bookId, itemKey: '', editedAt: 0, row: { deletedAt } };
        if (deletedAt === null) takenKeys.add(bookKey);
        else await captureLinkedBook(transaction, deletion, link);
    }

    const previousRecords = await findBookRecords(transaction, bookKeys);
    const links: BookLink[] = [];
    const records: LibraryRecord[] = [];
    for (const entry of entries) {
        // Two rows of one book cannot share records, so the second one syncs as a copy.
        const bookKey = takenKeys.has(deriveKey(entry))
            ? deriveBookKey(entry.bookId, { ...readBookData(entry.row), isCopy: 1 })
            : deriveKey(entry);
        takenKeys.add(bookKey);
        links.push({ bookKey, bookId: entry.bookId, fileHash: String(entry.row.fileHash) });
        records.push(buildImportRecord(entry, bookKey, previousRecords.get(bookKey)));
    }
    await saveBookLinks(transaction, links);
    await saveEditedRecords(transaction, records);
    await invalidateDependents(transaction, records);
}

function isUsableImport({ deletedAt, status, lastOpenedAt }: TableRow): boolean {
    return deletedAt === null && (status !== 'failed' || lastOpenedAt !== null);
}

export async function captureBooks(
    transaction: SqlExecutor,
    entries: readonly OutboxEntry[],
): Promise<void> {
    const bookEntries = entries.filter((entry): entry is BookEntry => entry.row !== null);
    const bookIds = bookEntries.map(({ bookId }) => bookId);
    const links = await findLinkedBooks(transaction, 'bookId', bookIds);
    const imports: BookEntry[] = [];
    for (const entry of bookEntries) {
        const link = links.get(entry.bookId);
        if (link) await captureLinkedBook(transaction, entry, link);
        else if (isUsableImport(entry.row)) imports.push(entry);
    }
    if (imports.length > 0) await captureImports(transaction, imports);
}
