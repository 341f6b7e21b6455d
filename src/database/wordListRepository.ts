import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';

/** Does nothing if `contentId` was deleted. */
export async function saveWordList(
    executor: SqlExecutor,
    contentId: string,
    wordList: string,
): Promise<void> {
    await executor.run(
        `INSERT OR REPLACE INTO word_lists (bookNumber, wordList)
         SELECT bookNumber, ? FROM contents WHERE contentId = ?`,
        [wordList, contentId],
    );
}

export async function findWordList(
    executor: SqlExecutor,
    contentId: string,
): Promise<string | null> {
    const row = await executor.selectOne<{ wordList: string }>(
        `SELECT wordList FROM word_lists WHERE bookNumber = ${BOOK_NUMBER_SQL}`,
        [contentId],
    );
    return row?.wordList ?? null;
}
