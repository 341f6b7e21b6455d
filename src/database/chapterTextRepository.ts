import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';

/** Returns the plain text of the chapters from `startIndex` up to `endIndex`, which is excluded. */
export async function readChapterTexts(
    executor: SqlExecutor,
    contentId: string,
    startIndex: number,
    endIndex: number,
): Promise<string[]> {
    const rows = await executor.selectAll<{ chapterIndex: number; text: string }>(
        `SELECT chapterIndex, text FROM text_chunks
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND chapterIndex >= ? AND chapterIndex < ?
         ORDER BY chapterIndex, startOffset`,
        [contentId, startIndex, endIndex],
    );
    const chunkTexts = Array.from({ length: endIndex - startIndex }, (): string[] => []);
    for (const row of rows) chunkTexts[row.chapterIndex - startIndex]?.push(row.text);
    return chunkTexts.map((texts) => texts.join(''));
}
