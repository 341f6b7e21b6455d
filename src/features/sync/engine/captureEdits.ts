import type { SqlExecutor } from '@/database/database';
import { findLinkedBooks, type LinkedBook } from '@/database/sync/bookKeyRepository';
import {
    listOutboxKinds,
    takeOutboxEntries,
    type OutboxEntry,
} from '@/database/sync/outboxRepository';
import {
    findBookRecords,
    findPositionRecords,
    findRecords,
    invalidateDependents,
    saveEditedRecords,
} from '@/database/sync/recordRepository';
import { readSyncState } from '@/database/sync/stateRepository';
import { SYNCED_TABLES, type TableKind } from '@/database/sync/syncedTables';
import {
    getNextModifiedAt,
    isDeletedWithBook,
    listLiveImportIds,
    uniteIds,
} from '@/domain/sync/conflicts';
import { getRecordId, type LibraryRecord } from '@/domain/sync/libraryRecord';
import { listDataFields, MARK_ANCHOR_FIELDS } from '@/domain/sync/recordData';
import { SYNC_BATCH_SIZE } from '@/platform/sync';
import { captureBooks } from './captureBooks';
import { hasEqualFields, pickFields } from './recordFields';

/** Builds a record from the entry alone, with the time that the device's clock gave the edit. */
function buildDraft(
    kind: TableKind,
    { itemKey, editedAt, row }: OutboxEntry,
    book: LinkedBook | undefined,
): LibraryRecord {
    return {
        kind,
        bookKey: book?.bookKey ?? '',
        itemKey,
        modifiedAt: editedAt,
        importIds: [],
        deletedImportIds: [],
        data: row && pickFields({ ...row, fileHash: book?.fileHash }, listDataFields(kind)),
    };
}

/** Makes each position this installation's, and newer than every position that it has received. */
async function completePositionDrafts(
    transaction: SqlExecutor,
    drafts: readonly LibraryRecord[],
): Promise<LibraryRecord[]> {
    const { installationId } = await readSyncState(transaction);
    const bookKeys = drafts.map(({ bookKey }) => bookKey);
    const positions = await findPositionRecords(transaction, bookKeys);
    return drafts.map((draft) => {
        const received = (positions.get(draft.bookKey) ?? []).filter(
            ({ itemKey }) => itemKey !== installationId,
        );
        const replaces = Object.fromEntries(
            received.map(({ itemKey, modifiedAt }) => [itemKey, modifiedAt]),
        );
        return {
            ...draft,
            itemKey: installationId,
            modifiedAt: received.reduce(getNextModifiedAt, draft.modifiedAt),
            data: draft.data && { ...draft.data, replaces },
        };
    });
}

/** True if a mark was only moved to a new version of the file, which must not beat a user's edit. */
function isAnchorChange({ kind, data }: LibraryRecord, previous: LibraryRecord): boolean {
    return (
        (kind === 'bookmark' || kind === 'highlight') &&
        data?.fileHash !== previous.data?.fileHash &&
        hasEqualFields(data, previous.data, MARK_ANCHOR_FIELDS)
    );
}

/** Returns null if the edit left the record as it was. */
function buildRecord(
    draft: LibraryRecord,
    previous: LibraryRecord | undefined,
    book: LibraryRecord | undefined,
): LibraryRecord | null {
    const current = previous && !(book && isDeletedWithBook(previous, book)) ? previous : undefined;
    if (draft.kind !== 'position' && hasEqualFields(draft.data, current?.data ?? null)) return null;
    const editedAt = current && isAnchorChange(draft, current) ? 0 : draft.modifiedAt;
    return {
        ...draft,
        modifiedAt: getNextModifiedAt(editedAt, previous),
        importIds: uniteIds(previous?.importIds ?? [], book ? listLiveImportIds(book, book) : []),
    };
}

/** True if the change from `previous` shows, hides or moves the records that depend on `record`. */
export function affectsDependents(
    record: LibraryRecord,
    previous: LibraryRecord | undefined,
): boolean {
    const describe = ({ importIds, deletedImportIds, data }: LibraryRecord): string =>
        JSON.stringify([importIds, deletedImportIds, data === null, data?.fileHash]);
    return !previous || describe(record) !== describe(previous);
}

async function captureItems(
    transaction: SqlExecutor,
    kind: TableKind,
    entries: readonly OutboxEntry[],
): Promise<void> {
    const bookIds = entries.map(({ bookId }) => bookId);
    const links = await findLinkedBooks(transaction, 'bookId', bookIds);
    // A deleted book has no link, and its own record deletes its children on other devices.
    const rowDrafts = entries
        .filter(({ bookId }) => SYNCED_TABLES[kind].bookColumn === null || links.has(bookId))
        .map((entry) => buildDraft(kind, entry, links.get(entry.bookId)));
    const drafts =
        kind === 'position' ? await completePositionDrafts(transaction, rowDrafts) : rowDrafts;

    const bookKeys = drafts.map(({ bookKey }) => bookKey);
    const books = await findBookRecords(transaction, bookKeys);
    const stored = await findRecords(transaction, drafts.map(getRecordId));
    const findPrevious = (record: LibraryRecord) => stored.get(getRecordId(record))?.record;
    const records = drafts.flatMap(
        (draft) => buildRecord(draft, findPrevious(draft), books.get(draft.bookKey)) ?? [],
    );
    await saveEditedRecords(transaction, records);
    await invalidateDependents(
        transaction,
        records.filter((record) => affectsDependents(record, findPrevious(record))),
    );
}

/** Turns one batch of the outbox into records, books first. Returns false if it was empty. */
export async function captureNextBatch(transaction: SqlExecutor): Promise<boolean> {
    const [kind] = await listOutboxKinds(transaction);
    if (!kind) return false;
    const entries = await takeOutboxEntries(transaction, kind, SYNC_BATCH_SIZE);
    if (kind === 'book') await captureBooks(transaction, entries);
    else await captureItems(transaction, kind, entries);
    return true;
}
