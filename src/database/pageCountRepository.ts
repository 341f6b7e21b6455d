import type { PageCounts } from '@webview/protocol/readerEvents';
import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';

const MAX_LAYOUTS_PER_BOOK = 4;

/** Keeps the newest `MAX_LAYOUTS_PER_BOOK` layouts. Does nothing if `contentId` was deleted. */
export async function savePageCounts(
    executor: SqlExecutor,
    contentId: string,
    { layoutKey, measurements }: PageCounts,
): Promise<void> {
    await executor.run(
        `INSERT OR REPLACE INTO page_counts (bookNumber, layoutKey, measurements)
         SELECT bookNumber, ?, ? FROM contents WHERE contentId = ?`,
        [layoutKey, measurements, contentId],
    );
    await executor.run(
        `DELETE FROM page_counts WHERE id IN (
             SELECT id FROM page_counts WHERE bookNumber = ${BOOK_NUMBER_SQL}
             ORDER BY id DESC LIMIT -1 OFFSET ?)`,
        [contentId, MAX_LAYOUTS_PER_BOOK],
    );
}

export function listPageCounts(executor: SqlExecutor, contentId: string): Promise<PageCounts[]> {
    return executor.selectAll<PageCounts>(
        `SELECT layoutKey, measurements FROM page_counts WHERE bookNumber = ${BOOK_NUMBER_SQL} ORDER BY id`,
        [contentId],
    );
}
