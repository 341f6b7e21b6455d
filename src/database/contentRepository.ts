import type { BookContent, Presentation, TocEntry } from '@/domain/content';
import { listChapterSummaries } from './chapterRepository';
import type { SqlExecutor } from './database';

interface ContentRow {
    converterVersion: number;
    isComplete: number;
    chapterCount: number;
    presentation: string;
    toc: string;
}

export type NewContent = Pick<
    BookContent,
    'contentId' | 'converterVersion' | 'chapterCount' | 'presentation'
>;

/** Starts the converted output of a book. Returns its `bookNumber`, the key of its other rows. */
export async function insertContent(executor: SqlExecutor, content: NewContent): Promise<number> {
    const row = await executor.selectOne<{ bookNumber: number }>(
        `INSERT INTO contents (contentId, converterVersion, chapterCount, presentation) VALUES (?, ?, ?, ?) RETURNING bookNumber`,
        [
            content.contentId,
            content.converterVersion,
            content.chapterCount,
            JSON.stringify(content.presentation),
        ],
    );
    if (!row) throw new Error(`insert of contentId ${content.contentId} returned no row`);
    return row.bookNumber;
}

export function completeContent(
    executor: SqlExecutor,
    contentId: string,
    toc: readonly TocEntry[],
): Promise<void> {
    return executor.run('UPDATE contents SET isComplete = 1, toc = ? WHERE contentId = ?', [
        JSON.stringify(toc),
        contentId,
    ]);
}

export async function findContent(
    executor: SqlExecutor,
    contentId: string,
): Promise<BookContent | null> {
    const row = await executor.selectOne<ContentRow>(
        'SELECT converterVersion, isComplete, chapterCount, presentation, toc FROM contents WHERE contentId = ?',
        [contentId],
    );
    if (!row) return null;
    return {
        contentId,
        converterVersion: row.converterVersion,
        isComplete: row.isComplete === 1,
        chapterCount: row.chapterCount,
        presentation: JSON.parse(row.presentation) as Presentation,
        toc: JSON.parse(row.toc) as TocEntry[],
        chapters: await listChapterSummaries(executor, contentId),
    };
}

/** Also deletes the chapters, segments, stylesheets, text and search index entries. */
export function deleteContent(executor: SqlExecutor, contentId: string): Promise<void> {
    return executor.run('DELETE FROM contents WHERE contentId = ?', [contentId]);
}
