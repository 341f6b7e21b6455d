import type { SqlExecutor } from './database';
import { IN_JSON_ARRAY, insertRows, upsertRow } from './sql';
import { CHUNK_ID_STRIDE } from './textChunkRepository';

/** Enough merging to keep up with one batch of entries. */
const MERGE_PAGE_COUNT = 36;

export interface IndexProgress {
    readonly bookNumber: number;
    readonly indexedChunkCount: number;
}

/** The first matching chunks of one book. */
export interface BookHits {
    readonly bookNumber: number;
    readonly chunkIds: readonly number[];
}

export interface HitChunk {
    readonly contentId: string;
    readonly chapterIndex: number;
    readonly startOffset: number;
    readonly text: string;
    /** The text of the next chunk of the chapter, into which a phrase can run. */
    readonly followingText: string;
}

/** Returns null unless the conversion of `contentId` is complete. */
export function findIndexProgress(
    executor: SqlExecutor,
    contentId: string,
): Promise<IndexProgress | null> {
    return executor.selectOne<IndexProgress>(
        `SELECT bookNumber, coalesce(indexedChunkCount, 0) AS indexedChunkCount
         FROM contents LEFT JOIN search_progress USING (bookNumber) WHERE contentId = ? AND isComplete`,
        [contentId],
    );
}

/** Indexes `bodies` as the chunks that follow `progress`, and advances it. */
export async function appendIndexEntries(
    executor: SqlExecutor,
    { bookNumber, indexedChunkCount }: IndexProgress,
    bodies: readonly string[],
): Promise<void> {
    const firstChunkId = bookNumber * CHUNK_ID_STRIDE + indexedChunkCount;
    await insertRows(
        executor,
        'search_index',
        bodies.map((body, index) => ({ rowid: firstChunkId + index, body })),
    );
    await executor.run(
        `INSERT INTO search_index (search_index, rank) VALUES ('merge', ${MERGE_PAGE_COUNT})`,
    );
    await upsertRow(executor, 'search_progress', ['bookNumber'], {
        bookNumber,
        indexedChunkCount: indexedChunkCount + bodies.length,
    });
}

export async function clearSearchIndex(executor: SqlExecutor): Promise<void> {
    await executor.run(`INSERT INTO search_index (search_index) VALUES ('delete-all')`);
    await executor.run('DELETE FROM search_progress');
    await executor.run('DELETE FROM word_lists');
}

/** FTS5 applies `maxChunkId` only after it has found a hit beyond it, which can be many books away. */
async function listHitChunkIds(
    executor: SqlExecutor,
    expression: string,
    minChunkId: number,
    maxChunkId: number,
    limit: number,
): Promise<number[]> {
    const rows = await executor.selectAll<{ chunkId: number }>(
        `SELECT rowid AS chunkId FROM search_index
         WHERE search_index MATCH ? AND rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER) ORDER BY rowid LIMIT ?`,
        [expression, minChunkId, maxChunkId, limit],
    );
    return rows.map((row) => row.chunkId);
}

/**
 * Yields the hits of each book in turn. It seeks in the index, so its cost does not grow with the
 * number of hits. A prefix query has no such seek: use `scanBookHits`.
 */
export async function* seekBookHits(
    executor: SqlExecutor,
    expression: string,
    chunkLimit: number,
): AsyncGenerator<BookHits> {
    for (let minChunkId = 0; ;) {
        // A rare phrase has its second hit in a later book, and the next seek then starts there.
        const [firstChunkId, secondChunkId] = await listHitChunkIds(
            executor,
            expression,
            minChunkId,
            Number.MAX_SAFE_INTEGER,
            2,
        );
        if (firstChunkId === undefined) return;
        const bookNumber = Math.floor(firstChunkId / CHUNK_ID_STRIDE);
        const lastChunkId = (bookNumber + 1) * CHUNK_ID_STRIDE - 1;
        const chunkIds =
            secondChunkId !== undefined && secondChunkId <= lastChunkId
                ? await listHitChunkIds(executor, expression, firstChunkId, lastChunkId, chunkLimit)
                : [firstChunkId];
        yield { bookNumber, chunkIds };
        if (secondChunkId === undefined) return;
        minChunkId = Math.max(secondChunkId, lastChunkId + 1);
    }
}

/** Returns the hits of every book from one pass over the index. */
export async function scanBookHits(
    executor: SqlExecutor,
    expression: string,
    chunkLimit: number,
): Promise<BookHits[]> {
    const rows = await executor.selectAll<{ bookNumber: number; chunkIds: string }>(
        `SELECT bookNumber, (SELECT json_group_array(value) FROM (SELECT value FROM json_each(allChunkIds) LIMIT ?)) AS chunkIds
         FROM (SELECT rowid / ${CHUNK_ID_STRIDE} AS bookNumber, json_group_array(rowid) AS allChunkIds
               FROM search_index WHERE search_index MATCH ? GROUP BY bookNumber)
         ORDER BY bookNumber`,
        [chunkLimit, expression],
    );
    return rows.map((row) => ({ ...row, chunkIds: JSON.parse(row.chunkIds) as number[] }));
}

export function listHitChunks(
    executor: SqlExecutor,
    chunkIds: readonly number[],
): Promise<HitChunk[]> {
    return executor.selectAll<HitChunk>(
        `SELECT contentId, chunk.chapterIndex, chunk.startOffset, chunk.text, coalesce(following.text, '') AS followingText
         FROM text_chunks AS chunk JOIN contents USING (bookNumber)
         LEFT JOIN text_chunks AS following ON following.id = chunk.id + 1 AND following.chapterIndex = chunk.chapterIndex
         WHERE chunk.id ${IN_JSON_ARRAY} ORDER BY chunk.id`,
        [JSON.stringify(chunkIds)],
    );
}
