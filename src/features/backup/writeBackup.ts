import type { Core } from '@/core/core';
import {
    listBackupRecords,
    listSessionRows,
    listStatisticsBookRows,
} from '@/database/backupRepository';
import type { SqlExecutor } from '@/database/database';
import type { StoredRecord } from '@/database/sync/recordRepository';
import { isDeletedWithBook } from '@/domain/sync/conflicts';
import { parseRecord, type LibraryRecord } from '@/domain/sync/libraryRecord';
import { runMergeTransaction } from '@/features/sync/engine/mergeTransaction';
import {
    BACKUP_BATCH_SIZE,
    BACKUP_FORMAT_NAME,
    BACKUP_VERSION,
    joinLines,
    sessionSchema,
    statisticsBookSchema,
} from './backupFormat';

type AppendLines = (lines: readonly string[]) => Promise<void>;

/** Appends the lines of every row, reading the rows in batches in the order of their ids. */
async function appendRows<Row extends { readonly id?: unknown }>(
    appendLines: AppendLines,
    listRows: (afterId: string) => Promise<Row[]>,
    toLines: (row: Row) => string[],
): Promise<void> {
    for (
        let rows = await listRows('');
        rows.length > 0;
        rows = await listRows(String(rows.at(-1)?.id))
    ) {
        await appendLines(rows.flatMap(toLines));
    }
}

function isTombstone(record: LibraryRecord): boolean {
    return record.kind === 'book' ? isDeletedWithBook(record, record) : record.data === null;
}

/** Throws for a record that a restore would refuse, so that no unusable backup is handed out. */
function toRecordLines({ id, record, payload }: StoredRecord): string[] {
    // Without tombstones, restoring a backup deletes nothing.
    if (isTombstone(record)) return [];
    if (!parseRecord(payload)) throw new Error(`record ${id} does not satisfy its schema`);
    return [payload];
}

/** Holds no transaction, so that the app's queries run between the batches. */
async function appendLibrary(executor: SqlExecutor, appendLines: AppendLines): Promise<void> {
    await appendRows(
        appendLines,
        (afterId) => listBackupRecords(executor, afterId, BACKUP_BATCH_SIZE),
        toRecordLines,
    );
    await appendRows(
        appendLines,
        (afterId) => listSessionRows(executor, afterId, BACKUP_BATCH_SIZE),
        (row) => [JSON.stringify({ session: sessionSchema.parse(row) })],
    );
    // After the sessions, so that a session saved meanwhile cannot lack its book.
    await appendRows(
        appendLines,
        (afterId) => listStatisticsBookRows(executor, afterId, BACKUP_BATCH_SIZE),
        (row) => [JSON.stringify({ statisticsBook: statisticsBookSchema.parse(row) })],
    );
}

/** Writes all library data and statistics to `path`. */
export async function writeBackup(core: Core, path: string): Promise<void> {
    const { files, libraryDatabase, clock } = core;
    const appendLines: AppendLines = (lines) =>
        files.write(path, joinLines(lines), { append: true });
    const header = { format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, createdAt: clock.now() };
    await runMergeTransaction(core);
    await files.write(path, joinLines([JSON.stringify(header)]));
    await appendLibrary(libraryDatabase, appendLines);
    await appendLines([JSON.stringify({ sha256: await files.hashFile(path) })]);
}
