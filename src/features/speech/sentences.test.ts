import { IMAGE_CHARACTER } from '@/domain/content';
import { MAX_UTTERANCE_LENGTH, splitIntoSentences } from './sentences';

function splitText(text: string, sentenceOffsets = [0]) {
    return splitIntoSentences({
        chunkNo: 0,
        chapterIndex: 2,
        startOffset: 100,
        text,
        sentenceOffsets,
    });
}

test('gives each sentence its range in the chapter, without surrounding space', () => {
    expect(splitText('One.  Two.\n', [0, 5])[1]).toEqual({
        text: 'Two.',
        range: { start: { chapterIndex: 2, offset: 106 }, end: { chapterIndex: 2, offset: 110 } },
    });
});

test('skips images and rows of symbols', () => {
    const sentences = splitText(`${IMAGE_CHARACTER}\n* * *\n${IMAGE_CHARACTER}Hello.`, [0, 2, 8]);

    expect(sentences.map(({ text }) => text)).toEqual(['Hello.']);
});

test('splits an over-long sentence after a clause, and loses no word', () => {
    const text = 'and the road went on past the salt pans, '.repeat(30).trim();

    const parts = splitText(text).map((sentence) => sentence.text);

    expect(parts.join(' ')).toBe(text);
    expect(parts.every((part) => part.endsWith(',') && part.length <= MAX_UTTERANCE_LENGTH)).toBe(
        true,
    );
});

test('splits text without spaces between whole characters', () => {
    const parts = splitText(`字${'𠮷'.repeat(400)}`).map(({ text }) => text);

    expect(parts.map((part) => [...part].length)).toEqual([150, 150, 101]);
});
