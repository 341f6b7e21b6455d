import { calculateMenuPosition } from './menuPlacement';

const MENU = { width: 300, height: 60 };
const BOUNDS = { x: 0, y: 0, width: 400, height: 800 };

test.each([
    ['above the selection', { x: 150, y: 400, width: 100, height: 20 }, { left: 50, top: 316 }],
    [
        'below a selection at the top',
        { x: 150, y: 50, width: 100, height: 20 },
        { left: 50, top: 94 },
    ],
    [
        'over a selection that fills the page',
        { x: 0, y: 50, width: 400, height: 700 },
        { left: 50, top: 370 },
    ],
    ['inside the right edge', { x: 370, y: 400, width: 20, height: 20 }, { left: 100, top: 316 }],
])('puts the menu %s', (_title, target, expectedPosition) => {
    expect(calculateMenuPosition(target, MENU, BOUNDS)).toEqual(expectedPosition);
});
