import { calculatePageProgressPct, calculateProgressPct, findLocatorAtProgress } from './progress';

test('counts the characters before the locator', () => {
    expect(calculateProgressPct({ chapterIndex: 1, offset: 100 }, [100, 300])).toBe(50);
});

test('reports 0 for a book without text', () => {
    expect(calculateProgressPct({ chapterIndex: 0, offset: 0 }, [0])).toBe(0);
});

test('reports 100 on the last page of a book of pages', () => {
    expect(calculatePageProgressPct(11, 12)).toBe(100);
});

test('skips empty chapters when finding a locator', () => {
    expect(findLocatorAtProgress(25, [100, 0, 300])).toEqual({ chapterIndex: 2, offset: 0 });
});

test('finds the last character at 100 percent', () => {
    expect(findLocatorAtProgress(100, [100, 300])).toEqual({ chapterIndex: 1, offset: 299 });
});
