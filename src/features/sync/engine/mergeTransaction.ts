import type { Core } from '@/core/core';
import { removeContent } from '@/core/removeContent';
import type { SqlExecutor } from '@/database/database';
import type { LinkedBook } from '@/database/sync/bookKeyRepository';
import { clearOutbox } from '@/database/sync/outboxRepository';
import {
    listUnprojectedKinds,
    listUnprojectedRecords,
    updateRecordFlags,
} from '@/database/sync/recordRepository';
import { BOOK_CHILD_KINDS, RECORD_KINDS } from '@/domain/sync/recordData';
import { SYNC_BATCH_SIZE } from '@/platform/sync';
import { captureAppSettings } from './appSettingsRecord';
import { captureNextBatch } from './captureEdits';
import { projectBooks } from './projectBooks';
import { projectBookChildren, projectLibraryItems } from './projectItems';

/** Writes every changed record to the library's tables. Returns the books that this deleted. */
async function projectChangedRecords(core: Core, transaction: SqlExecutor): Promise<LinkedBook[]> {
    const changedKinds = await listUnprojectedKinds(transaction);
    const deletedBooks: LinkedBook[] = [];
    for (const kind of RECORD_KINDS.filter((candidate) => changedKinds.has(candidate))) {
        let batchLength: number;
        do {
            const batch = await listUnprojectedRecords(transaction, kind, SYNC_BATCH_SIZE);
            batchLength = batch.length;
            const ids = batch.map(({ id }) => id);
            await updateRecordFlags(transaction, ids, { needsProjection: false });
            const records = batch.map(({ record }) => record);
            if (kind === 'appSettings') continue;
            if (kind === 'book') {
                deletedBooks.push(...(await projectBooks(core, transaction, records)));
            } else if (BOOK_CHILD_KINDS.includes(kind)) {
                await projectBookChildren(transaction, kind, records);
            } else {
                await projectLibraryItems(core, transaction, kind, records);
            }
        } while (batchLength === SYNC_BATCH_SIZE);
    }
    return deletedBooks;
}

/**
 * Runs `task` in a transaction in which every local edit is already a record, and writes the
 * records that it changed to the library. None of these writes counts as a local edit. A long outbox
 * is first emptied in transactions of its own, so that the app's queries run in between.
 */
export async function runMergeTransaction(
    core: Core,
    task?: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
    let deletedBooks: LinkedBook[] | null = null;
    while (deletedBooks === null) {
        deletedBooks = await core.libraryDatabase.runTransaction(async (transaction) => {
            // Only a call that returns false proves that the outbox is empty.
            if ((await captureNextBatch(transaction)) && (await captureNextBatch(transaction))) {
                return null;
            }
            await captureAppSettings(core, transaction);
            await task?.(transaction);
            const books = await projectChangedRecords(core, transaction);
            await clearOutbox(transaction);
            return books;
        });
    }
    for (const { contentId, format } of deletedBooks) {
        if (contentId) await removeContent(core, contentId, format);
    }
}
