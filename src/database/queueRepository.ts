import type { SqlExecutor } from './database';
import { insertRows, updateRowById } from './sql';

export interface NewQueueItem {
    readonly id: string;
    readonly workId: string;
    readonly workUrl: string;
    readonly title: string;
    readonly author: string | null;
    readonly addedAt: number;
}

export interface QueueItem extends NewQueueItem {
    /** The library's readable copy of the work, by whichever route it was imported. */
    readonly bookId: string | null;
}

/** Adding a work that is queued changes nothing. Adding one that was removed queues it anew. */
export function addQueueItem(executor: SqlExecutor, item: NewQueueItem): Promise<void> {
    return insertRows(
        executor,
        'queue_items',
        [{ ...item, modifiedAt: item.addedAt }],
        `ON CONFLICT (workId) DO UPDATE SET title = excluded.title, author = excluded.author, addedAt = excluded.addedAt,
             modifiedAt = excluded.modifiedAt, deletedAt = NULL WHERE deletedAt IS NOT NULL`,
    );
}

export function setQueueItemRemoved(
    executor: SqlExecutor,
    itemId: string,
    isRemoved: boolean,
    modifiedAt: number,
): Promise<void> {
    return updateRowById(executor, 'queue_items', itemId, {
        deletedAt: isRemoved ? modifiedAt : null,
        modifiedAt,
    });
}

export function setImportedBook(
    executor: SqlExecutor,
    workId: string,
    bookId: string,
): Promise<void> {
    return executor.run('UPDATE queue_items SET importedBookId = ? WHERE workId = ?', [
        bookId,
        workId,
    ]);
}

/** Newest first. */
export function listQueueItems(executor: SqlExecutor): Promise<QueueItem[]> {
    return executor.selectAll<QueueItem>(
        `SELECT id, workId, workUrl, title, author, addedAt,
                (SELECT id FROM books WHERE (id = item.importedBookId OR workId = item.workId) AND status = 'ready' AND deletedAt IS NULL ORDER BY isCopy) AS bookId
         FROM queue_items AS item WHERE deletedAt IS NULL ORDER BY addedAt DESC`,
    );
}

export async function findWorkStatus(
    executor: SqlExecutor,
    workId: string,
): Promise<{ isQueued: boolean; bookId: string | null }> {
    const item = await executor.selectOne(
        'SELECT 1 FROM queue_items WHERE workId = ? AND deletedAt IS NULL',
        [workId],
    );
    const book = await executor.selectOne<{ id: string }>(
        `SELECT id FROM books WHERE workId = ? AND status = 'ready' AND deletedAt IS NULL ORDER BY isCopy`,
        [workId],
    );
    return { isQueued: item !== null, bookId: book?.id ?? null };
}
