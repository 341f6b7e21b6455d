import fc from 'fast-check';
import { createTextAnchorer, type StoredAnchor } from './reanchor';

function createAnchor(text: string, offset: number, length: number): StoredAnchor {
    const quote = {
        prefix: text.slice(Math.max(0, offset - 32), offset),
        exact: text.slice(offset, offset + length),
        suffix: text.slice(offset + length, offset + length + 32),
    };
    return { locator: { chapterIndex: 0, offset }, quote, chapterLabel: 'One' };
}

function findRange(previousText: string, words: string, text: string) {
    const anchor = createAnchor(previousText, previousText.lastIndexOf(words), words.length);
    return createTextAnchorer([{ label: 'One', text }]).findRange(anchor);
}

test('chooses the occurrence with the stored context', () => {
    const previousText = 'She loved the sea. He feared the sea, and said so.';
    const text = `Nobody had seen any of the sea at all. ${previousText}`;

    expect(findRange(previousText, 'the sea', text)?.start.offset).toBe(
        text.lastIndexOf('the sea'),
    );
});

test('does not move a highlight to the same words in another passage', () => {
    const range = findRange(
        'He feared the sea, and said so.',
        'the sea',
        'A map of the sea hung there.',
    );

    expect(range).toBeNull();
});

test('finds a sentence whose surroundings were rewritten', () => {
    const words = 'The wound is healed before it is made';

    expect(
        findRange(`Cork grows. ${words}. Wind comes.`, words, `So: ${words}!`)?.start.offset,
    ).toBe(4);
});

test('ignores a change from straight to curly quotation marks', () => {
    expect(
        findRange(`"Don't wave," he said.`, `Don't`, '“Don’t wave,” he said.')?.start.offset,
    ).toBe(1);
});

test('ends a range at the end of its chapter, not at the start of the next', () => {
    const chapters = [
        { label: 'One', text: 'The end.' },
        { label: 'Two', text: 'More.' },
    ];

    const range = createTextAnchorer(chapters).findRange(createAnchor('The end.', 4, 4));

    expect(range?.end).toEqual({ chapterIndex: 0, offset: 8 });
});

test('estimates a position whose text is gone from its chapter label', () => {
    const chapters = [
        { label: 'Prologue', text: 'New text.' },
        { label: 'One', text: 'Short.' },
    ];

    const locator = createTextAnchorer(chapters).estimateLocator(
        createAnchor('x'.repeat(50), 40, 5),
    );

    expect(locator).toEqual({ chapterIndex: 1, offset: 5 });
});

test('never returns a range that covers other words, whatever the edit', () => {
    const textArbitrary = fc.string({
        unit: fc.constantFrom('a', 'b', ' '),
        minLength: 20,
        maxLength: 200,
    });
    fc.assert(
        fc.property(
            textArbitrary,
            textArbitrary,
            fc.nat(15),
            fc.nat(60),
            (previousText, insertion, offset, editOffset) => {
                const text =
                    previousText.slice(0, editOffset) +
                    insertion +
                    previousText.slice(editOffset + 3);
                const anchor = createAnchor(previousText, offset, 5);

                const range = createTextAnchorer([{ label: 'One', text }]).findRange(anchor);

                return (
                    !range ||
                    text.slice(range.start.offset, range.end.offset) === anchor.quote?.exact
                );
            },
        ),
        { seed: 1 },
    );
});

test('leaves a position on its own picture among pages that are only pictures', () => {
    const chapters = ['Plates', '', ''].map((label) => ({ label, text: '\uFFFC\n' }));
    const locator = { chapterIndex: 2, offset: 0 };
    const quote = { prefix: '', exact: '\uFFFC\n', suffix: '' };

    expect(
        createTextAnchorer(chapters).findPassage({ locator, quote, chapterLabel: 'Plates' }),
    ).toEqual(locator);
});
