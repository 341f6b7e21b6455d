import type { Book } from '@/domain/book';
import { MAX_ATTEMPT_COUNT } from './conversionJobRepository';
import type { SqlExecutor } from './database';

// These queries take the library database. The index itself is in searchIndexRepository.ts.

/** The tables that `listCatalogEntries` reads. */
export const CATALOG_TABLES = ['books', 'conversion_jobs'];

/** The few fields of a book that the Search tab needs, so that thousands load quickly. */
export interface CatalogEntry extends Pick<
    Book,
    'id' | 'title' | 'author' | 'format' | 'coverPath' | 'contentId'
> {
    readonly textState: 'indexed' | 'indexing' | 'notSearchable';
}

/** A waiting conversion counts as indexing, unless it is suspended and so may never run. */
export function listCatalogEntries(executor: SqlExecutor): Promise<CatalogEntry[]> {
    return executor.selectAll(
        `SELECT id, title, author, format, coverPath, contentId,
                CASE WHEN status = 'missing' OR attemptCount >= ? THEN 'notSearchable'
                     WHEN attemptCount IS NOT NULL THEN 'indexing'
                     WHEN searchable = 0 THEN 'notSearchable'
                     WHEN isIndexed THEN 'indexed'
                     ELSE 'indexing' END AS textState
         FROM books LEFT JOIN conversion_jobs USING (contentId)
         WHERE status IN ('ready', 'missing') AND deletedAt IS NULL ORDER BY addedAt DESC`,
        [MAX_ATTEMPT_COUNT],
    );
}

/** Returns the newest books first. */
export async function listUnindexedContentIds(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.selectAll<{ contentId: string }>(
        `SELECT contentId FROM books
         WHERE NOT isIndexed AND searchable AND status = 'ready' AND deletedAt IS NULL ORDER BY addedAt DESC`,
    );
    return rows.map((row) => row.contentId);
}

export function markContentIndexed(executor: SqlExecutor, contentId: string): Promise<void> {
    return executor.run('UPDATE books SET isIndexed = 1 WHERE contentId = ?', [contentId]);
}

export function markAllUnindexed(executor: SqlExecutor): Promise<void> {
    return executor.run('UPDATE books SET isIndexed = 0 WHERE isIndexed');
}
