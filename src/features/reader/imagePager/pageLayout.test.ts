import { buildSpreads, findPageAtOffset, fitSpread, fitsTwoPages, stackPages } from './pageLayout';
import { findTapTurn } from './tapZones';

test('pairs the pages after the cover', () => {
    expect(buildSpreads(6, true, {})).toEqual([[0], [1, 2], [3, 4], [5]]);
});

test('shows a double-width page alone', () => {
    expect(buildSpreads(6, true, { 3: 1.4 })).toEqual([[0], [1, 2], [3], [4, 5]]);
});

test('fits two pages on a tablet only in landscape', () => {
    expect(fitsTwoPages({ width: 1180, height: 820 })).toBe(true);
    expect(fitsTwoPages({ width: 820, height: 1180 })).toBe(false);
});

test('fits a spread to the side of the viewport that limits it', () => {
    const aspectRatios = { 1: 0.5, 2: 1 };

    expect(fitSpread([1, 2], aspectRatios, { width: 300, height: 900 })).toEqual({
        width: 300,
        height: 200,
    });
    expect(fitSpread([1, 2], aspectRatios, { width: 900, height: 100 })).toEqual({
        width: 150,
        height: 100,
    });
});

test('finds the page at an offset in a column of unequal pages', () => {
    const tops = stackPages(3, { 0: 1, 1: 0.25, 2: 1 }, 100, 0);

    expect([-5, 99, 100, 499, 500, 9000].map((y) => findPageAtOffset(tops, y))).toEqual([
        0, 0, 1, 1, 2, 2,
    ]);
});

test('mirrors the edge tap zones for right-to-left pages', () => {
    const fractions = [0.1, 0.5, 0.9];

    expect(fractions.map((x) => findTapTurn(x, false))).toEqual(['previous', null, 'next']);
    expect(fractions.map((x) => findTapTurn(x, true))).toEqual(['next', null, 'previous']);
});
