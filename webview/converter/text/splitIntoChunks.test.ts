import fc from 'fast-check';
import { TARGET_CHUNK_LENGTH } from '@/domain/content';
import { splitIntoChunks } from './splitIntoChunks';

function listSentences(chapterText: string): string[] {
    return splitIntoChunks(chapterText).flatMap(({ text, sentenceOffsets }) =>
        sentenceOffsets.map((offset, index) => text.slice(offset, sentenceOffsets[index + 1])),
    );
}

test('does not end a sentence after a title or an initial', () => {
    expect(listSentences('Mr. Holmes met J. Watson. So did I. It rained.\n')).toEqual([
        'Mr. Holmes met J. Watson. ',
        'So did I. ',
        'It rained.\n',
    ]);
});

test('ends each chunk at the end of a sentence', () => {
    const chunks = splitIntoChunks('The tide came in over the road. '.repeat(500));

    expect(chunks.length).toBeGreaterThan(1);
    expect(chunks.filter((chunk) => !chunk.text.endsWith('road. '))).toEqual([]);
});

test('chunks are bounded, hold whole characters and concatenate to the text', () => {
    const parts = fc.constantFrom('Word. ', '\n', 'a', '😀'.repeat(700), 'long '.repeat(300));
    fc.assert(
        fc.property(fc.array(parts), (textParts) => {
            const texts = splitIntoChunks(textParts.join('')).map((chunk) => chunk.text);

            expect(texts.join('')).toBe(textParts.join(''));
            expect(
                texts.filter((text) => text.length > TARGET_CHUNK_LENGTH || !text.isWellFormed()),
            ).toEqual([]);
        }),
    );
});
