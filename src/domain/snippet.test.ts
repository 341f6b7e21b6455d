import { createSnippet } from './snippet';

function createSnippetOf(text: string, match: string) {
    return createSnippet(text, text.indexOf(match), text.indexOf(match) + match.length);
}

test('separates a heading from the paragraph after it', () => {
    expect(createSnippetOf('The Ninth Post\nBy the third night.\n', 'third').before).toBe(
        'The Ninth Post · By the ',
    );
});

test('ends a cut after a sentence with the ellipsis alone', () => {
    const text = `The tide ${'rose and '.repeat(6)}fell. Afterwards it was calm.`;

    expect(createSnippetOf(text, 'tide').after).toMatch(/ fell…$/);
});

test('cuts both contexts between words', () => {
    const text = `${'seagull '.repeat(20)}at heron, ${'seagull '.repeat(20)}`;

    expect(createSnippetOf(text, 'heron')).toEqual({
        before: `…${'seagull '.repeat(5)}at `,
        match: 'heron',
        after: `,${' seagull'.repeat(7)}…`,
    });
});

test('cuts text without spaces between surrogate pairs', () => {
    const text = `${'🌊'.repeat(50)}の猫が${'🌊'.repeat(50)}`;

    expect(createSnippetOf(text, '猫')).toEqual({
        before: `…${'🌊'.repeat(23)}の`,
        match: '猫',
        after: `が${'🌊'.repeat(31)}…`,
    });
});

test('shows any run of spacing and images as one space', () => {
    expect(createSnippetOf('A  grey\u00A0old\uFFFCwet \uFFFC\nheron', 'heron').before).toBe(
        'A grey old wet ',
    );
});
