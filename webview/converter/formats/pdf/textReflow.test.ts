import { createRunningLineFilter } from './runningLines';
import { buildTextBlocks } from './textBlocks';
import { buildTextLines, type TextRun } from './textLines';

const LINE_HEIGHT = 12;
const FULL_LINE = 'The river ran past the mill and on to the';

/** Every character is half as wide as the font size. */
function createRun(text: string, row: number, left = 0, fontSize = 10): TextRun {
    const right = left + (text.length * fontSize) / 2;
    return { text, left, right, baseline: row * LINE_HEIGHT, fontSize, isRightToLeft: false };
}

function createLines(...texts: string[]): TextRun[] {
    return texts.map((text, row) => createRun(text, row));
}

function reflowRuns(runs: readonly TextRun[]): string[] {
    return buildTextBlocks(buildTextLines(runs)).map((block) => block.text);
}

describe('lines', () => {
    test('puts a space only between runs that have a gap', () => {
        const runs = [createRun('ker', 0), createRun('ned', 0, 15), createRun('word', 0, 33)];

        expect(reflowRuns(runs)).toEqual(['kerned word']);
    });

    test('orders right-to-left runs from the right', () => {
        const runs = [createRun('עולם', 0), createRun('שלום', 0, 23)];

        expect(reflowRuns(runs.map((run) => ({ ...run, isRightToLeft: true })))).toEqual([
            'שלום עולם',
        ]);
    });

    test('reads two columns that are drawn row by row one after the other', () => {
        const rows = [0, 1, 2, 3];
        const left = rows.map((row) => createRun(`left column, line number ${row}`, row));
        const right = rows.map((row) => createRun(`right column, line number ${row}`, row, 200));

        const lines = buildTextLines(rows.flatMap((row) => [left[row]!, right[row]!]));

        expect(lines).toEqual([...left, ...right]);
    });

    test('keeps the short cells of a table row together', () => {
        const runs = [0, 1, 2, 3].flatMap((row) => [
            createRun('Oak', row),
            createRun('12', row, 200),
        ]);

        expect(buildTextLines(runs).map((line) => line.text)).toEqual(Array(4).fill('Oak 12'));
    });
});

describe('blocks', () => {
    test.each([
        ['with a space', FULL_LINE, 'North Sea.', `${FULL_LINE} North Sea.`],
        ['without the hyphen of a split word', 'A remark-', 'able day.', 'A remarkable day.'],
        ['with the hyphen before a capital', 'The Anglo-', 'Saxon era.', 'The Anglo-Saxon era.'],
        [
            'without a space in Chinese',
            '河水流过磨坊然后',
            '流入大海。',
            '河水流过磨坊然后流入大海。',
        ],
    ])('joins a wrapped line %s', (_name, first, second, expected) => {
        expect(reflowRuns(createLines(first, second))).toEqual([expected]);
    });

    test('starts a paragraph after a short line that ends a sentence', () => {
        expect(reflowRuns(createLines(FULL_LINE, 'sea.', FULL_LINE))).toEqual([
            `${FULL_LINE} sea.`,
            FULL_LINE,
        ]);
    });

    test('starts a paragraph at an indent', () => {
        expect(
            reflowRuns([createRun(`${FULL_LINE}.`, 0), createRun(FULL_LINE, 1, 15)]),
        ).toHaveLength(2);
    });

    test('starts a paragraph after a blank line', () => {
        expect(reflowRuns([0, 1, 2, 4].map((row) => createRun(FULL_LINE, row)))).toHaveLength(2);
    });

    test('continues a sentence at the head of the next column', () => {
        expect(reflowRuns([createRun(FULL_LINE, 40), createRun('sea.', 0, 250)])).toEqual([
            `${FULL_LINE} sea.`,
        ]);
    });

    test('keeps the line breaks of verse', () => {
        const runs = createLines(FULL_LINE, `${FULL_LINE}.`, 'Up the hill,', 'Down the dale');

        expect(reflowRuns(runs).at(-1)).toContain('Up the hill,\nDown the dale');
    });

    test('keeps each entry of a contents list on its line', () => {
        const runs = createLines('Rivers . . . . . . 3', 'mills . . . . . . 12');

        expect(reflowRuns(runs)).toEqual(['Rivers … 3\nmills … 12']);
    });

    test('makes headings of larger text', () => {
        const runs = [
            createRun('Rivers', 0, 0, 20),
            createRun('Mills', 2, 0, 13),
            createRun(FULL_LINE, 4),
        ];

        expect(buildTextBlocks(runs).map((block) => block.tagName)).toEqual(['h1', 'h2', 'p']);
    });
});

describe('running lines', () => {
    const body = [createRun(FULL_LINE, 5), createRun(FULL_LINE, 6)];

    test('removes a page number', () => {
        expect(createRunningLineFilter()([...body, createRun('17', 60)])).toEqual(body);
    });

    test('removes a header once it repeats', () => {
        const removeRunningLines = createRunningLineFilter();
        const firstPage = [createRun('Rivers 17', 0), ...body];

        expect(removeRunningLines(firstPage)).toEqual(firstPage);
        expect(removeRunningLines([createRun('Rivers 18', 0), ...body])).toEqual(body);
    });
});
