import { createWordListBuilder, findCandidateChunkNos } from './wordList';

function buildWordList(firstChunkNo: number, endChunkNo: number): string | null {
    const builder = createWordListBuilder();
    for (let chunkNo = firstChunkNo; chunkNo < endChunkNo; chunkNo += 1)
        builder.addChunk(chunkNo, chunkNo % 50 === 0 ? 'the beloved heron 7' : 'the tide');
    return builder.build();
}

test.each([
    ['part of a rare word', 'Love', new Set([0, 50, 100])],
    ['a phrase with a rare word', 'the heron', new Set([0, 50, 100])],
    ['a number that is only a gap in the list', '50', new Set()],
    ['a common word', 'tide', null],
    ['punctuation alone', '?!', null],
])('gives the candidate chunks of %s', (_case, query, expectedChunkNos) => {
    expect(findCandidateChunkNos(buildWordList(0, 120)!, query)).toEqual(expectedChunkNos);
});

test('builds no list when indexing resumed part of the way through a book', () => {
    expect(buildWordList(16, 200)).toBeNull();
});
