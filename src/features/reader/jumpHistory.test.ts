import {
    countTurn,
    EMPTY_JUMP_HISTORY,
    isLookingUp,
    MAX_TURNS_AFTER_JUMP,
    popJump,
    pushJump,
    type JumpHistory,
    type JumpSource,
} from './jumpHistory';

/** The nth jump leaves chapter n. */
function createHistory(...sources: JumpSource[]): JumpHistory {
    return sources.reduce(
        (history, source, chapterIndex) =>
            pushJump(history, {
                source,
                locator: { chapterIndex, offset: 0 },
                pageNumber: null,
                pageCount: null,
            }),
        EMPTY_JUMP_HISTORY,
    );
}

function listOriginChapters({ origins }: JumpHistory): number[] {
    return origins.map(({ locator }) => locator.chapterIndex);
}

test('returns through followed links one at a time', () => {
    expect(listOriginChapters(popJump(createHistory('link', 'link', 'link')))).toEqual([0, 1]);
});

test('keeps one origin while the user steps through search matches', () => {
    expect(listOriginChapters(createHistory('search', 'search', 'search'))).toEqual([0]);
});

test.each([
    ['search', true],
    ['mark', true],
    ['link', true],
    ['contents', false],
    ['scrubber', false],
] as const)('a jump from %s is a lookup: %s', (source, expected) => {
    expect(isLookingUp(createHistory(source))).toBe(expected);
});

test.each([
    [MAX_TURNS_AFTER_JUMP - 1, [0]],
    [MAX_TURNS_AFTER_JUMP, []],
])('after %i turns the origins are %j', (turnCount, expectedChapters) => {
    const history = Array.from({ length: turnCount }).reduce<JumpHistory>(
        countTurn,
        createHistory('link'),
    );

    expect(listOriginChapters(history)).toEqual(expectedChapters);
});
