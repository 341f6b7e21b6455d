// A word list has one line for each word of a book: the gaps between the numbers of the chunks that
// hold it, a space, and the word. A common word has no gaps. FTS5 cannot find text inside a word,
// and this list is small enough to scan for it.
import { toIndexText } from './indexText';

/** A shorter book is read whole in about the same time, and a longer one's list is too large to build. */
const MIN_CHUNK_COUNT = 100;
const MAX_CHUNK_COUNT = 5000;
/** More chunks than this take about as long to read one by one as the whole book does. */
const MAX_CHUNK_FRACTION = 1 / 4;
/** Short enough to lie within one chunk and its overlap with the next. */
const MAX_PROBE_LENGTH = 20;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

export interface WordListBuilder {
    addChunk(chunkNo: number, indexText: string): void;
    /** Returns null if the book is too short or too long, or the chunks were not all added in order. */
    build(): string | null;
}

export function createWordListBuilder(): WordListBuilder {
    const chunkNosByWord = new Map<string, number[]>();
    let chunkCount = 0;
    let isUsable = true;

    function formatLine([word, chunkNos]: [string, number[]]): string {
        if (chunkNos.length > chunkCount * MAX_CHUNK_FRACTION) return ` ${word}\n`;
        const gaps = chunkNos.map((chunkNo, index) => chunkNo - (chunkNos[index - 1] ?? 0));
        return `${gaps.join()} ${word}\n`;
    }

    return {
        addChunk(chunkNo, indexText) {
            isUsable &&= chunkNo === chunkCount && chunkNo < MAX_CHUNK_COUNT;
            if (!isUsable) return;
            chunkCount += 1;
            for (const word of new Set(indexText.match(WORD_PATTERN))) {
                const chunkNos = chunkNosByWord.get(word);
                if (chunkNos) chunkNos.push(chunkNo);
                else chunkNosByWord.set(word, [chunkNo]);
            }
        },
        build() {
            if (!isUsable || chunkCount < MIN_CHUNK_COUNT) return null;
            return [...chunkNosByWord].map(formatLine).join('');
        },
    };
}

/** Returns the start of the longest word of `query`, which every match has inside one of its words. */
function findProbe(query: string): string | undefined {
    const words = toIndexText(query).match(WORD_PATTERN) ?? [];
    const [longestWord] = [...words].sort((first, second) => second.length - first.length);
    return longestWord?.slice(0, MAX_PROBE_LENGTH);
}

/** Returns the chunks in which a match of `query` can lie, or null if it can lie in any. */
export function findCandidateChunkNos(wordList: string, query: string): Set<number> | null {
    const probe = findProbe(query);
    if (!probe) return null;
    const chunkNos = new Set<number>();
    for (let offset = wordList.indexOf(probe); offset >= 0;) {
        const lineEnd = wordList.indexOf('\n', offset);
        const line = wordList.slice(wordList.lastIndexOf('\n', offset) + 1, lineEnd);
        const [gaps = '', word = ''] = line.split(' ');
        if (word.includes(probe)) {
            if (gaps === '') return null;
            let chunkNo = 0;
            for (const gap of gaps.split(',')) chunkNos.add((chunkNo += Number(gap)));
        }
        offset = wordList.indexOf(probe, lineEnd);
    }
    return chunkNos;
}
