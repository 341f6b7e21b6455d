import type { Anchor, ChapterSummary } from '@/domain/content';
import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';
import { insertRows } from './sql';

export interface NewChapter extends ChapterSummary {
    readonly chapterIndex: number;
    /** By element id. */
    readonly anchors: Readonly<Record<string, Anchor>>;
}

/** A chapter's row makes it readable, so insert it with or after its segments and text. */
export function insertChapters(
    executor: SqlExecutor,
    bookNumber: number,
    chapters: readonly NewChapter[],
): Promise<void> {
    const rows = chapters.map((chapter) => ({
        bookNumber,
        chapterIndex: chapter.chapterIndex,
        label: chapter.label,
        textLength: chapter.textLength,
        segmentOffsets: JSON.stringify(chapter.segmentOffsets),
        anchors: JSON.stringify(chapter.anchors),
    }));
    return insertRows(executor, 'chapters', rows);
}

export async function listChapterSummaries(
    executor: SqlExecutor,
    contentId: string,
): Promise<ChapterSummary[]> {
    const rows = await executor.selectAll<{
        label: string;
        textLength: number;
        segmentOffsets: string;
    }>(
        `SELECT label, textLength, segmentOffsets FROM chapters WHERE bookNumber = ${BOOK_NUMBER_SQL} ORDER BY chapterIndex`,
        [contentId],
    );
    return rows.map((row) => ({
        ...row,
        segmentOffsets: JSON.parse(row.segmentOffsets) as number[],
    }));
}

export async function findAnchor(
    executor: SqlExecutor,
    contentId: string,
    chapterIndex: number,
    anchorId: string,
): Promise<Anchor | null> {
    const row = await executor.selectOne<{ anchor: string }>(
        `SELECT entry.value AS anchor FROM chapters, json_each(anchors) AS entry
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND chapterIndex = ? AND entry.key = ?`,
        [contentId, chapterIndex, anchorId],
    );
    return row && (JSON.parse(row.anchor) as Anchor);
}
