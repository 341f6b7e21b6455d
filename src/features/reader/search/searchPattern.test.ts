import fc from 'fast-check';
import { createMatchFinder, createSearchPattern } from './searchPattern';

/** Few enough characters that matches are frequent, adjacent and overlapping. */
const characterArbitrary = fc.constantFrom(
    ..."aAáæeEsSßfiﬁvV. …\n’'猫🌊ий\u0306\u00AD\u2060\u0301\u05B8",
);

function findWithPattern(text: string, query: string): number[][] {
    const pattern = createSearchPattern(query);
    if (!pattern) return [];
    return [...text.matchAll(pattern)].map((match) => [match.index, match.index + match[0].length]);
}

function findWithFinder(text: string, query: string): number[][] {
    const findMatch = createMatchFinder(query);
    if (!findMatch) return [];
    const ranges = [];
    for (let match = findMatch(text, 0); match; match = findMatch(text, match.end))
        ranges.push([match.start, match.end]);
    return ranges;
}

test('the match finder finds exactly the matches of the search pattern', () => {
    const charactersArbitrary = fc.array(characterArbitrary, { maxLength: 12 });
    fc.assert(
        fc.property(
            charactersArbitrary,
            charactersArbitrary,
            fc.nat(8),
            fc.integer({ min: 2, max: 6 }),
            (repeated, rest, queryStart, queryLength) => {
                const characters = [...repeated, ...repeated, ...repeated, ...rest];
                const text = characters.join('');
                const query = characters.slice(queryStart, queryStart + queryLength).join('');

                expect(findWithFinder(text, query)).toEqual(findWithPattern(text, query));
            },
        ),
        { seed: 1, numRuns: 3000 },
    );
});

test('the match finder skips a match that overlaps the previous one', () => {
    expect(findWithFinder('avavava', 'ava')).toEqual([
        [0, 3],
        [4, 7],
    ]);
});
