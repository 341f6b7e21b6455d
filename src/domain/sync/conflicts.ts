import type { LibraryRecord, RecordOfKind } from './libraryRecord';

/** Positions saved within this interval of the latest one compete by progress, not by time. */
const POSITION_CONFLICT_WINDOW_MS = 60_000;

export function uniteIds(first: readonly string[], second: readonly string[]): string[] {
    return [...new Set([...first, ...second])].sort();
}

/** A total order. At equal `modifiedAt` a tombstone wins, and then the greater JSON. */
function isNewerRecord(first: LibraryRecord, second: LibraryRecord): boolean {
    if (first.modifiedAt !== second.modifiedAt) return first.modifiedAt > second.modifiedAt;
    if (first.data === null || second.data === null) return first.data === null;
    return JSON.stringify(first.data) > JSON.stringify(second.data);
}

/** Merges two versions of one record. It is commutative, associative and idempotent. */
export function mergeRecords(first: LibraryRecord, second: LibraryRecord): LibraryRecord {
    return {
        ...(isNewerRecord(first, second) ? first : second),
        importIds: uniteIds(first.importIds, second.importIds),
        deletedImportIds: uniteIds(first.deletedImportIds, second.deletedImportIds),
    };
}

/** Returns a `modifiedAt` for an edit that beats `previous` even if the clock is slow. */
export function getNextModifiedAt(editedAt: number, previous: LibraryRecord | undefined): number {
    return Math.max(Math.floor(editedAt), (previous?.modifiedAt ?? -1) + 1);
}

/** Returns the imports of `record` that were not deleted. `record` may be `book` itself. */
export function listLiveImportIds(record: LibraryRecord, book: LibraryRecord): string[] {
    return record.importIds.filter((importId) => !book.deletedImportIds.includes(importId));
}

/** True if every import that `record` belongs to was deleted. `record` may be `book` itself. */
export function isDeletedWithBook(record: LibraryRecord, book: LibraryRecord): boolean {
    return listLiveImportIds(record, book).length === 0;
}

/**
 * Chooses among the positions of one book, one for each installation: the furthest of those within
 * a minute of the latest, apart from any that the latest one's writer had already received.
 */
export function resolvePosition(
    positions: readonly RecordOfKind<'position'>[],
): RecordOfKind<'position'> | null {
    const newestFirst = [...positions].sort(
        (first, second) =>
            second.modifiedAt - first.modifiedAt || (first.itemKey < second.itemKey ? -1 : 1),
    );
    const [latest] = newestFirst;
    if (!latest?.data) return null;
    const { replaces } = latest.data;
    const getProgress = ({ data }: RecordOfKind<'position'>): number => data?.progressPct ?? -1;
    return newestFirst
        .filter(
            ({ itemKey, modifiedAt }) =>
                latest.modifiedAt - modifiedAt <= POSITION_CONFLICT_WINDOW_MS &&
                modifiedAt > (replaces[itemKey] ?? -1),
        )
        .reduce(
            (furthest, position) =>
                getProgress(position) > getProgress(furthest) ? position : furthest,
            latest,
        );
}
