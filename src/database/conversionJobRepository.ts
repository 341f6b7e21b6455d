import type { BookFormat } from '@/domain/formats';
import type { SqlExecutor } from './database';
import { IN_JSON_ARRAY, insertRows } from './sql';

/** A job with this many attempts is suspended: it runs again only when its book is opened. */
export const MAX_ATTEMPT_COUNT = 3;

export interface ConversionJob {
    readonly contentId: string;
    readonly bookId: string;
    readonly format: BookFormat;
    readonly fileName: string;
    /** True if the book's marks can refer to the text of an earlier conversion. */
    readonly shouldReanchor: boolean;
}

/** Returns the first job of a ready book that satisfies `condition`. */
async function selectJob(
    executor: SqlExecutor,
    condition: string,
    parameters: readonly (string | number)[],
): Promise<ConversionJob | null> {
    // CROSS JOIN keeps conversion_jobs as the outer table, so the scan ends at the first match.
    const row = await executor.selectOne<
        Omit<ConversionJob, 'shouldReanchor'> & { shouldReanchor: number }
    >(
        `SELECT contentId, books.id AS bookId, format, fileName, shouldReanchor
         FROM conversion_jobs CROSS JOIN books USING (contentId)
         WHERE deletedAt IS NULL AND status = 'ready' AND ${condition}
         ORDER BY conversion_jobs.rowid LIMIT 1`,
        parameters,
    );
    return row && { ...row, shouldReanchor: row.shouldReanchor === 1 };
}

export function findConversionJob(
    executor: SqlExecutor,
    contentId: string,
): Promise<ConversionJob | null> {
    return selectJob(executor, 'contentId = ?', [contentId]);
}

export function findNextConversionJob(
    executor: SqlExecutor,
    excludedContentIds: readonly string[],
): Promise<ConversionJob | null> {
    return selectJob(executor, `attemptCount < ? AND contentId NOT ${IN_JSON_ARRAY}`, [
        MAX_ATTEMPT_COUNT,
        JSON.stringify(excludedContentIds),
    ]);
}

/** Leaves an existing job unchanged. */
export function insertConversionJobs(
    executor: SqlExecutor,
    contentIds: readonly string[],
    { shouldReanchor }: Pick<ConversionJob, 'shouldReanchor'>,
): Promise<void> {
    const rows = contentIds.map((contentId) => ({ contentId, shouldReanchor }));
    return insertRows(executor, 'conversion_jobs', rows, 'ON CONFLICT DO NOTHING');
}

export function addConversionAttempts(
    executor: SqlExecutor,
    contentId: string,
    count: number,
): Promise<void> {
    return executor.run(
        'UPDATE conversion_jobs SET attemptCount = attemptCount + ? WHERE contentId = ?',
        [count, contentId],
    );
}

export function suspendConversionJob(executor: SqlExecutor, contentId: string): Promise<void> {
    return executor.run('UPDATE conversion_jobs SET attemptCount = ? WHERE contentId = ?', [
        MAX_ATTEMPT_COUNT,
        contentId,
    ]);
}

export function deleteConversionJob(executor: SqlExecutor, contentId: string): Promise<void> {
    return executor.run('DELETE FROM conversion_jobs WHERE contentId = ?', [contentId]);
}

export function deleteOrphanConversionJobs(executor: SqlExecutor): Promise<void> {
    return executor.run(
        `DELETE FROM conversion_jobs WHERE NOT EXISTS
         (SELECT 1 FROM books WHERE books.contentId = conversion_jobs.contentId AND deletedAt IS NULL)`,
    );
}
