import { listChapterLengths, readChapterTexts } from '@/database/chapterTextRepository';
import type { SqlExecutor } from '@/database/database';
import { listChunkTexts } from '@/database/textChunkRepository';
import { findWordList } from '@/database/wordListRepository';
import { findCandidateChunkNos } from '@/features/search/wordList';

/** Characters read and scanned between two chances for the screen to respond. */
const BATCH_LENGTH = 400_000;
/** About one batch. More candidate chunks than this are read as whole chapters. */
const MAX_CANDIDATE_CHUNK_COUNT = 200;
/** A match and its snippet can run through a shorter chunk, into the one beyond it. */
const MIN_NEIGHBOR_LENGTH = 400;

/** Consecutive text of one chapter. */
export interface Passage {
    readonly chapterIndex: number;
    readonly startOffset: number;
    readonly text: string;
}

/** Returns the text around each possible match of `query`, or null if all of the book must be read. */
export async function readCandidatePassages(
    executor: SqlExecutor,
    contentId: string,
    query: string,
): Promise<Passage[] | null> {
    const wordList = await findWordList(executor, contentId);
    const chunkNos = wordList && findCandidateChunkNos(wordList, query);
    if (!chunkNos || chunkNos.size > MAX_CANDIDATE_CHUNK_COUNT) return null;
    // A match and its snippet can run into the chunks on either side.
    const withNeighbors = [...chunkNos].flatMap((chunkNo) => [chunkNo - 1, chunkNo, chunkNo + 1]);
    const chunks = await listChunkTexts(executor, contentId, withNeighbors, MIN_NEIGHBOR_LENGTH);
    const passages: Passage[] = [];
    for (const chunk of chunks) {
        const last = passages.at(-1);
        const continuesLast =
            last?.chapterIndex === chunk.chapterIndex &&
            last.startOffset + last.text.length === chunk.startOffset;
        if (continuesLast)
            passages[passages.length - 1] = { ...last, text: last.text + chunk.text };
        else passages.push(chunk);
    }
    return passages;
}

function findBatchEnd(chapterLengths: readonly number[], startIndex: number): number {
    let endIndex = startIndex;
    for (let length = 0; endIndex < chapterLengths.length && length < BATCH_LENGTH; endIndex += 1) {
        length += chapterLengths[endIndex] ?? 0;
    }
    return endIndex;
}

/** Yields every converted chapter, in batches. Reads those that `textCache` lacks, and adds them to it. */
export async function* readChapterBatches(
    executor: SqlExecutor,
    contentId: string,
    textCache: string[],
): AsyncGenerator<Passage[]> {
    const chapterLengths = await listChapterLengths(executor, contentId);
    for (let startIndex = 0; startIndex < chapterLengths.length;) {
        const endIndex = findBatchEnd(chapterLengths, startIndex);
        // Also awaited for a cached batch, which reads no rows, to let the screen respond.
        const firstUnreadIndex = Math.min(textCache.length, endIndex);
        const texts = await readChapterTexts(executor, contentId, firstUnreadIndex, endIndex);
        texts.forEach((text, index) => (textCache[firstUnreadIndex + index] = text));
        yield textCache
            .slice(startIndex, endIndex)
            .map((text, index) => ({ chapterIndex: startIndex + index, startOffset: 0, text }));
        startIndex = endIndex;
    }
}
