import { listChapterLengths, readChapterTexts } from '@/database/chapterTextRepository';
import type { SqlExecutor } from '@/database/database';
import { listChunksWithContext } from '@/database/textChunkRepository';
import { findWordList } from '@/database/wordListRepository';
import { findCandidateChunkNos } from '@/features/search/wordList';

/** Characters read and scanned between two chances for the screen to respond. */
const BATCH_LENGTH = 400_000;
/** About one batch. More candidate chunks than this are read as whole chapters. */
const MAX_CANDIDATE_CHUNK_COUNT = 200;
/** How far a match and its snippet can run into the text on either side of a candidate chunk. */
const CONTEXT_LENGTH = 400;

/** Consecutive text of one chapter. */
export interface Passage {
    readonly chapterIndex: number;
    readonly startOffset: number;
    readonly text: string;
}

/** Returns one passage with the text of both, or null if `second` starts after `first` ends. */
function mergePassages(first: Passage | undefined, second: Passage): Passage | null {
    if (first?.chapterIndex !== second.chapterIndex) return null;
    const overlapLength = first.startOffset + first.text.length - second.startOffset;
    if (overlapLength < 0) return null;
    return { ...first, text: first.text + second.text.slice(overlapLength) };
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
    const chunks = await listChunksWithContext(executor, contentId, [...chunkNos], CONTEXT_LENGTH);
    const passages: Passage[] = [];
    for (const { chapterIndex, startOffset, before, text, after } of chunks) {
        const passage = {
            chapterIndex,
            startOffset: startOffset - before.length,
            text: before + text + after,
        };
        const merged = mergePassages(passages.at(-1), passage);
        if (merged) passages[passages.length - 1] = merged;
        else passages.push(passage);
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
