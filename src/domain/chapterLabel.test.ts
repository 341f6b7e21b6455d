import { findChapterLabel } from './chapterLabel';

const LABELS_AND_DEPTHS = [
    ['Book One', 0],
    ['Part I', 1],
    ['I', 2],
    ['Book Two', 0],
    ['Part I', 1],
    ['I', 2],
    ['The Duel', 2],
] as const;

const toc = LABELS_AND_DEPTHS.map(([label, depth], chapterIndex) => ({
    label,
    depth,
    locator: { chapterIndex, offset: 0 },
}));

function findLabel(chapterIndex: number): string | null {
    return findChapterLabel({ toc, chapters: [] }, { chapterIndex, offset: 10 });
}

test('prefixes a repeated label with its parents', () => {
    expect(findLabel(5)).toBe('Book Two · Part I · I');
});

test('leaves a unique label as it is', () => {
    expect(findLabel(6)).toBe('The Duel');
});
