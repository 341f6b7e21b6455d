import type { SqlExecutor } from '@/database/database';
import { findTextChunk, listTextChunks } from '@/database/textChunkRepository';
import { IMAGE_CHARACTER, type TextChunk } from '@/domain/content';
import { compareLocators, type Locator, type LocatorRange } from '@/domain/locator';

/** Resuming repeats the current utterance and the page follows its start, so it stays short. */
export const MAX_UTTERANCE_LENGTH = 300;

const CHUNK_BATCH_SIZE = 4;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;
/** Match up to the last break of their kind. In order of preference. */
const BREAK_PATTERNS = [/^[^]*(?:[,;:]\s|[—，、；：])/, /^[^]*\s/];

export interface Sentence {
    readonly range: LocatorRange;
    readonly text: string;
}

/** Returns the length of the first utterance of `text`. */
function findUtteranceLength(text: string): number {
    if (text.length <= MAX_UTTERANCE_LENGTH) return text.length;
    const candidate = text.slice(0, MAX_UTTERANCE_LENGTH);
    for (const pattern of BREAK_PATTERNS) {
        const length = pattern.exec(candidate)?.[0].length ?? 0;
        if (length >= MAX_UTTERANCE_LENGTH / 3) return length;
    }
    const splitsSurrogatePair = /[\uD800-\uDBFF]$/.test(candidate);
    return candidate.length - (splitsSurrogatePair ? 1 : 0);
}

/** Returns the parts of `chunk` that can be spoken: no images, blank lines or rows of symbols. */
export function splitIntoSentences(chunk: TextChunk): Sentence[] {
    const { chapterIndex, startOffset, sentenceOffsets } = chunk;
    const chunkText = chunk.text.replaceAll(IMAGE_CHARACTER, ' ');
    const sentences: Sentence[] = [];
    for (const [index, sentenceOffset] of sentenceOffsets.entries()) {
        const endOffset = sentenceOffsets[index + 1] ?? chunkText.length;
        let offset = sentenceOffset;
        while (offset < endOffset) {
            const remainder = chunkText.slice(offset, endOffset);
            const part = remainder.slice(0, findUtteranceLength(remainder));
            const text = part.trim();
            const textOffset = startOffset + offset + part.indexOf(text);
            if (SPEAKABLE_PATTERN.test(text)) {
                const start = { chapterIndex, offset: textOffset };
                const end = { chapterIndex, offset: textOffset + text.length };
                sentences.push({ range: { start, end }, text });
            }
            offset += part.length;
        }
    }
    return sentences;
}

/** Returns the sentence that holds `locator`, or else the first one after it. */
export async function findSentenceFrom(
    executor: SqlExecutor,
    contentId: string,
    locator: Locator,
): Promise<Sentence | null> {
    let chunkNo = (await findTextChunk(executor, contentId, locator))?.chunkNo ?? 0;
    for (;;) {
        const chunks = await listTextChunks(executor, contentId, chunkNo, CHUNK_BATCH_SIZE);
        if (chunks.length === 0) return null;
        for (const chunk of chunks) {
            const sentence = splitIntoSentences(chunk).find(
                ({ range }) => compareLocators(range.end, locator) > 0,
            );
            if (sentence) return sentence;
            chunkNo = chunk.chunkNo + 1;
        }
    }
}

/** Returns the last sentence that ends at or before `locator`. */
export async function findSentenceBefore(
    executor: SqlExecutor,
    contentId: string,
    locator: Locator,
): Promise<Sentence | null> {
    const lastChunk = await findTextChunk(executor, contentId, locator);
    for (let chunkNo = lastChunk?.chunkNo ?? -1; chunkNo >= 0; chunkNo -= 1) {
        const sentence = (await listTextChunks(executor, contentId, chunkNo, 1))
            .flatMap(splitIntoSentences)
            .filter(({ range }) => compareLocators(range.end, locator) <= 0)
            .at(-1);
        if (sentence) return sentence;
    }
    return null;
}
