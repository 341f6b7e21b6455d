import { estimateSecondsLeft } from './timeLeft';

test('extrapolates the speed so far to the rest of the book', () => {
    expect(estimateSecondsLeft({ seconds: 600, progressPctRead: 10 }, 50)).toBe(3000);
});

test('gives no estimate after less than 2 minutes of reading', () => {
    expect(estimateSecondsLeft({ seconds: 119, progressPctRead: 10 }, 50)).toBeNull();
});
