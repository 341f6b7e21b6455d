import type { TextChunk } from '@/domain/content';
import type { Locator, TextQuote } from '@/domain/locator';
import { BOOK_NUMBER_SQL } from './bookNumberSql';
import type { SqlExecutor } from './database';
import { insertRows } from './sql';

/** A chunk's id is `bookNumber * CHUNK_ID_STRIDE + chunkNo`. */
export const CHUNK_ID_STRIDE = 2 ** 20;

const QUOTE_CONTEXT_LENGTH = 32;
/** In UTF-8, for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const CHUNK_COLUMNS = `id % ${CHUNK_ID_STRIDE} AS chunkNo, chapterIndex, startOffset, sentenceOffsets, text`;

interface ChunkRow extends Omit<TextChunk, 'sentenceOffsets'> {
    sentenceOffsets: string;
}

function toTextChunk(row: ChunkRow): TextChunk {
    return { ...row, sentenceOffsets: JSON.parse(row.sentenceOffsets) as number[] };
}

export function insertTextChunks(
    executor: SqlExecutor,
    bookNumber: number,
    chunks: readonly TextChunk[],
): Promise<void> {
    const rows = chunks.map((chunk) => ({
        id: bookNumber * CHUNK_ID_STRIDE + chunk.chunkNo,
        bookNumber,
        chapterIndex: chunk.chapterIndex,
        startOffset: chunk.startOffset,
        sentenceOffsets: JSON.stringify(chunk.sentenceOffsets),
        text: chunk.text,
    }));
    return insertRows(executor, 'text_chunks', rows);
}

/** Returns up to `limit` chunks in reading order, from `firstChunkNo`. */
export async function listTextChunks(
    executor: SqlExecutor,
    contentId: string,
    firstChunkNo: number,
    limit: number,
): Promise<TextChunk[]> {
    const rows = await executor.selectAll<ChunkRow>(
        `SELECT ${CHUNK_COLUMNS} FROM text_chunks
         WHERE id >= ${BOOK_NUMBER_SQL} * ${CHUNK_ID_STRIDE} + CAST(? AS INTEGER) AND id < (${BOOK_NUMBER_SQL} + 1) * ${CHUNK_ID_STRIDE}
         ORDER BY id LIMIT ?`,
        [contentId, firstChunkNo, contentId, limit],
    );
    return rows.map(toTextChunk);
}

export interface ChunkWithContext extends Pick<TextChunk, 'chapterIndex' | 'startOffset' | 'text'> {
    /** The adjoining text of the previous and the next chunk in the chapter. */
    readonly before: string;
    readonly after: string;
}

/**
 * Returns the chunks of `chunkNos` in reading order, with `contextLength` characters on each side.
 * A neighbour that may be too short to give that many is returned too, with its own context.
 */
export function listChunksWithContext(
    executor: SqlExecutor,
    contentId: string,
    chunkNos: readonly number[],
    contextLength: number,
): Promise<ChunkWithContext[]> {
    // `octet_length`, unlike `length`, does not read the text.
    return executor.selectAll(
        `WITH requested AS (SELECT ${BOOK_NUMBER_SQL} * ${CHUNK_ID_STRIDE} + value AS id FROM json_each(?)),
              short AS (SELECT id FROM text_chunks
                        WHERE id IN (SELECT id - 1 FROM requested UNION ALL SELECT id + 1 FROM requested)
                          AND octet_length(text) < ?)
         SELECT chunk.chapterIndex, chunk.startOffset, chunk.text,
                ifnull(substr(previous.text, -?), '') AS before, ifnull(substr(next.text, 1, ?), '') AS after
         FROM text_chunks AS chunk
         LEFT JOIN text_chunks AS previous ON previous.id = chunk.id - 1 AND previous.chapterIndex = chunk.chapterIndex
         LEFT JOIN text_chunks AS next ON next.id = chunk.id + 1 AND next.chapterIndex = chunk.chapterIndex
         WHERE chunk.id IN (SELECT id FROM requested UNION ALL SELECT id FROM short)
         ORDER BY chunk.id`,
        [
            contentId,
            JSON.stringify(chunkNos),
            contextLength * MAX_BYTES_PER_CODE_UNIT,
            contextLength,
            contextLength,
        ],
    );
}

/** Returns the last chunk that starts at or before `locator`, which can be in an earlier chapter. */
export async function findTextChunk(
    executor: SqlExecutor,
    contentId: string,
    locator: Locator,
): Promise<TextChunk | null> {
    const row = await executor.selectOne<ChunkRow>(
        `SELECT ${CHUNK_COLUMNS} FROM text_chunks
         WHERE bookNumber = ${BOOK_NUMBER_SQL} AND (chapterIndex, startOffset) <= (?, ?)
         ORDER BY chapterIndex DESC, startOffset DESC LIMIT 1`,
        [contentId, locator.chapterIndex, locator.offset],
    );
    return row && toTextChunk(row);
}

/** Returns the chapter's text from `start` to `endOffset`, or to the chapter's end if that is first. */
export async function readText(
    executor: SqlExecutor,
    contentId: string,
    start: Locator,
    endOffset: number,
): Promise<string> {
    const chapterCondition = `bookNumber = ${BOOK_NUMBER_SQL} AND chapterIndex = ?`;
    const rows = await executor.selectAll<{ startOffset: number; text: string }>(
        `SELECT startOffset, text FROM text_chunks
         WHERE ${chapterCondition} AND startOffset < ?
           AND startOffset >= (SELECT max(startOffset) FROM text_chunks WHERE ${chapterCondition} AND startOffset <= ?)
         ORDER BY startOffset`,
        [contentId, start.chapterIndex, endOffset, contentId, start.chapterIndex, start.offset],
    );
    const firstOffset = rows[0]?.startOffset ?? 0;
    return rows
        .map((row) => row.text)
        .join('')
        .slice(start.offset - firstOffset, endOffset - firstOffset);
}

/** Returns the text from `start` to `endOffset` with its context in the same chapter. */
export async function readQuote(
    executor: SqlExecutor,
    contentId: string,
    start: Locator,
    endOffset: number,
): Promise<TextQuote> {
    const contextOffset = Math.max(0, start.offset - QUOTE_CONTEXT_LENGTH);
    const text = await readText(
        executor,
        contentId,
        { ...start, offset: contextOffset },
        endOffset + QUOTE_CONTEXT_LENGTH,
    );
    // A cut at the outer edge of the context can split a surrogate pair, which SQLite cannot store.
    return {
        prefix: text.slice(0, start.offset - contextOffset).replace(/^[\uDC00-\uDFFF]/, ''),
        exact: text.slice(start.offset - contextOffset, endOffset - contextOffset),
        suffix: text.slice(endOffset - contextOffset).replace(/[\uD800-\uDBFF]$/, ''),
    };
}
