import type { Book, BookStatus } from '@/domain/book';
import type { BookFormat } from '@/domain/formats';
import { selectBook, selectBooks } from './bookRepository';
import type { SqlExecutor } from './database';

/** A book that refers to a file on this device. */
export interface StoredFile {
    readonly contentId: string;
    readonly format: BookFormat;
    readonly status: BookStatus;
    readonly hasConversionJob: 0 | 1;
}

/** Returns originals before copies. */
export function listBooksByFileHash(executor: SqlExecutor, fileHash: string): Promise<Book[]> {
    return selectBooks(
        executor,
        'WHERE fileHash = ? AND deletedAt IS NULL ORDER BY isCopy, addedAt',
        [fileHash],
    );
}

/** Returns the book that a new version of the work replaces, which is never a kept copy. */
export function findUpdatableBook(executor: SqlExecutor, workId: string): Promise<Book | null> {
    return selectBook(
        executor,
        'WHERE workId = ? AND deletedAt IS NULL AND NOT isCopy ORDER BY addedAt LIMIT 1',
        [workId],
    );
}

export async function isContentReferenced(
    executor: SqlExecutor,
    contentId: string,
): Promise<boolean> {
    const row = await executor.selectOne(
        'SELECT 1 FROM books WHERE contentId = ? AND deletedAt IS NULL',
        [contentId],
    );
    return row !== null;
}

export function findBookWithoutCover(
    executor: SqlExecutor,
    contentId: string,
): Promise<Book | null> {
    return selectBook(
        executor,
        "WHERE contentId = ? AND coverPath IS NULL AND status = 'ready' AND deletedAt IS NULL",
        [contentId],
    );
}

export function setCoverPath(
    executor: SqlExecutor,
    contentId: string,
    coverPath: string,
): Promise<void> {
    return executor.run('UPDATE books SET coverPath = ? WHERE contentId = ?', [
        coverPath,
        contentId,
    ]);
}

/** Returns the most recently opened books first. */
export function listStoredFiles(executor: SqlExecutor): Promise<StoredFile[]> {
    return executor.selectAll(
        `SELECT contentId, format, status, conversion_jobs.rowid IS NOT NULL AS hasConversionJob
         FROM books LEFT JOIN conversion_jobs USING (contentId)
         WHERE contentId IS NOT NULL AND deletedAt IS NULL ORDER BY lastOpenedAt DESC`,
    );
}

export function markFileMissing(executor: SqlExecutor, contentId: string): Promise<void> {
    return executor.run(
        `UPDATE books SET status = 'missing', errorCode = NULL, contentId = NULL, filePath = NULL,
         coverPath = NULL, isIndexed = 0, searchable = NULL WHERE contentId = ?`,
        [contentId],
    );
}

/** Only a retry sets the status `importing`, so a book that a kill left in it is still failed. */
export function failInterruptedImports(executor: SqlExecutor): Promise<void> {
    return executor.run(
        `UPDATE books SET status = 'failed', errorCode = coalesce(errorCode, 'unknown') WHERE status = 'importing'`,
    );
}

/** Takes the content database. Includes incomplete and outdated output. */
export async function listContentIds(executor: SqlExecutor): Promise<string[]> {
    const rows = await executor.selectAll<{ contentId: string }>('SELECT contentId FROM contents');
    return rows.map((row) => row.contentId);
}

const CURRENT_OUTPUT_SQL =
    'SELECT contentId FROM contents WHERE isComplete AND converterVersion >= ?';

/** Takes the content database. Returns the ids whose output is complete and not outdated. */
export async function listCurrentContentIds(
    executor: SqlExecutor,
    converterVersion: number,
): Promise<string[]> {
    const rows = await executor.selectAll<{ contentId: string }>(CURRENT_OUTPUT_SQL, [
        converterVersion,
    ]);
    return rows.map((row) => row.contentId);
}

/** Takes the content database. */
export async function isContentCurrent(
    executor: SqlExecutor,
    contentId: string,
    converterVersion: number,
): Promise<boolean> {
    const row = await executor.selectOne(`${CURRENT_OUTPUT_SQL} AND contentId = ?`, [
        converterVersion,
        contentId,
    ]);
    return row !== null;
}
