import { TARGET_CHUNK_LENGTH } from '@/domain/content';
import { findCutOffset } from './cleanText';

export interface ChapterChunk {
    readonly startOffset: number;
    readonly text: string;
    readonly sentenceOffsets: number[];
}

// The Unicode rules end a sentence after a title or an initial when a capital follows.
const ABBREVIATION_PATTERN =
    /(?:^|[^\p{L}\d'’])(?:Mrs?|Ms|Messrs|Mme|Mlle|Dr|Prof|Rev|Hon|St|Mt|Sra?|Capt|Col|Gen|Lt|Sgt|vs|(?!I)\p{Lu})\.[ \u00a0]$/u;
const MAX_ABBREVIATION_LENGTH = 10;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

function findSentenceOffsets(text: string): number[] {
    const offsets: number[] = [];
    for (const { index } of sentenceSegmenter.segment(text)) {
        const precedingText = text.slice(Math.max(0, index - MAX_ABBREVIATION_LENGTH), index);
        const isContinuation = text[index] === '\n' || ABBREVIATION_PATTERN.test(precedingText);
        if (index === 0 || !isContinuation) offsets.push(index);
    }
    return offsets;
}

/** Splits at sentence ends. Only a sentence longer than `TARGET_CHUNK_LENGTH` is cut. */
export function splitIntoChunks(chapterText: string): ChapterChunk[] {
    const chunks: ChapterChunk[] = [];
    let startOffset = 0;
    while (startOffset < chapterText.length) {
        const candidate = chapterText.slice(startOffset, startOffset + TARGET_CHUNK_LENGTH + 1);
        const sentenceOffsets = findSentenceOffsets(candidate);
        let length = candidate.length;
        if (length > TARGET_CHUNK_LENGTH) {
            const lastSentenceOffset = sentenceOffsets.length > 1 ? sentenceOffsets.pop() : null;
            length = lastSentenceOffset ?? findCutOffset(candidate, 0, TARGET_CHUNK_LENGTH);
        }
        chunks.push({ startOffset, text: candidate.slice(0, length), sentenceOffsets });
        startOffset += length;
    }
    return chunks;
}
