import type { SqlExecutor } from '@/database/database';
import { findPosition } from '@/database/positionRepository';
import { findLinkedBooks } from '@/database/sync/bookKeyRepository';
import { findPositionRecords } from '@/database/sync/recordRepository';
import { readSyncState } from '@/database/sync/stateRepository';
import type { ReadingPosition } from '@/domain/book';
import { parseLocator } from '@/domain/locator';
import type { RecordOfKind } from '@/domain/sync/libraryRecord';

export type RemotePosition = Omit<ReadingPosition, 'bookId' | 'quote'>;

/**
 * Returns the latest position that another device saved in the book, even if a later page turn on
 * this device beat it. Returns null if there is none, or if this device's file lacks its words.
 */
export async function findRemotePosition(
    executor: SqlExecutor,
    bookId: string,
): Promise<RemotePosition | null> {
    const book = (await findLinkedBooks(executor, 'bookId', [bookId])).get(bookId);
    if (!book) return null;
    const { installationId } = await readSyncState(executor);
    const positions = (await findPositionRecords(executor, [book.bookKey])).get(book.bookKey);
    const [latest] = ((positions ?? []) as RecordOfKind<'position'>[])
        .filter(({ itemKey }) => itemKey !== installationId)
        .sort((first, second) => second.modifiedAt - first.modifiedAt);
    if (!latest?.data) return null;

    const { data, modifiedAt } = latest;
    if (data.fileHash === book.fileHash) {
        const { progressPct, chapterLabel } = data;
        return { locator: parseLocator(data.locator), progressPct, chapterLabel, modifiedAt };
    }
    const anchoredPosition = await findPosition(executor, bookId);
    return anchoredPosition?.modifiedAt === modifiedAt ? anchoredPosition : null;
}
