import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';

/** Returns the text length of each converted chapter, in reading order. */
export async function listChapterLengths(
    executor: SqlExecutor,
    contentId: string,
): Promise<number[]> {
    const row = await executor.selectOne<{ lengths: string }>(
        `SELECT json_group_array(textLength ORDER BY chapterIndex) AS lengths
         FROM chapters WHERE bookNumber = ${BOOK_NUMBER_SQL}`,
        [contentId],
    );
    return JSON.parse(row!.lengths) as number[];
}

/** Returns the plain text of the chapters from `startIndex` up to `endIndex`, which is excluded. */
export async function readChapterTexts(
    executor: SqlExecutor,
    contentId: string,
    startIndex: number,
    endIndex: number,
): Promise<string[]> {
    // One row for each chapter, since every row has a cost to cross from SQLite to JavaScript.
    // The index gives the chunks in order. An ORDER BY in the aggregate would copy them all again.
    const rows = await executor.selectAll<{ chapterIndex: number; text: string }>(
        `SELECT chapterIndex, group_concat(text, '') AS text
         FROM text_chunks INDEXED BY text_chunks_by_position
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND chapterIndex >= ? AND chapterIndex < ?
         GROUP BY chapterIndex`,
        [contentId, startIndex, endIndex],
    );
    const texts = Array<string>(endIndex - startIndex).fill('');
    for (const row of rows) texts[row.chapterIndex - startIndex] = row.text;
    return texts;
}
