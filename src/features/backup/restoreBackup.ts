import type { Core } from '@/core/core';
import { insertAbsentRows } from '@/database/backupRepository';
import type { SqlExecutor } from '@/database/database';
import { findLinkedBooks } from '@/database/sync/bookKeyRepository';
import { RECORD_KINDS } from '@/domain/sync/recordData';
import { anchorReceivedRecords } from '@/features/sync/engine/anchorReceivedRecords';
import { applyAppSettings } from '@/features/sync/engine/appSettingsRecord';
import { mergeBackupRecords } from '@/features/sync/engine/mergeIncoming';
import { runMergeTransaction } from '@/features/sync/engine/mergeTransaction';
import { BACKUP_BATCH_SIZE } from './backupFormat';
import type { Backup } from './readBackup';

/** A session's book that is not in the library is kept as a deleted book, for its title. */
async function restoreStatistics(
    transaction: SqlExecutor,
    { createdAt, statisticsBooks, sessions }: Backup,
): Promise<void> {
    const bookKeys = statisticsBooks.flatMap(({ bookKey }) => bookKey ?? []);
    const linkedBooks = await findLinkedBooks(transaction, 'bookKey', bookKeys);
    const localBookIds = new Map(
        statisticsBooks.map(({ id, bookKey }) => [id, linkedBooks.get(bookKey ?? '')?.bookId]),
    );
    const deletedBookRows = statisticsBooks
        .filter(({ id }) => !localBookIds.get(id))
        .map(({ bookKey, ...book }) => ({
            ...book,
            fileName: '',
            fileSize: 0,
            fileHash: '',
            status: 'missing',
            deletedAt: createdAt,
            modifiedAt: createdAt,
        }));
    await insertAbsentRows(transaction, 'books', deletedBookRows);
    await insertAbsentRows(
        transaction,
        'reading_sessions',
        sessions.map((session) => ({
            ...session,
            bookId: localBookIds.get(session.bookId) ?? session.bookId,
        })),
    );
}

/**
 * Merges `backup` into the library by the rules of sync. It commits in batches, so that the app's
 * queries run in between. Restoring the same backup again completes an interrupted restore.
 */
export async function restoreBackup(core: Core, backup: Backup): Promise<void> {
    // Books, collections and tags go first, so that no record waits for the one that it refers to.
    const records = RECORD_KINDS.flatMap((kind) =>
        backup.records.filter((record) => record.kind === kind),
    );
    for (let start = 0; start < records.length; start += BACKUP_BATCH_SIZE) {
        const batch = records.slice(start, start + BACKUP_BATCH_SIZE);
        await runMergeTransaction(core, (transaction) => mergeBackupRecords(transaction, batch));
    }
    await runMergeTransaction(core, (transaction) => restoreStatistics(transaction, backup));
    await applyAppSettings(core);
    await anchorReceivedRecords(core);
}
