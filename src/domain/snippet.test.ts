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
