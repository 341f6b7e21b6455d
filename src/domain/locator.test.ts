import fc from 'fast-check';
import { compareLocators, isLocatorInRange, parseLocator, serializeLocator } from './locator';

test('parses every serialized locator back to itself', () => {
    const locators = fc.record({ chapterIndex: fc.nat(1_000_000), offset: fc.nat() });

    fc.assert(
        fc.property(locators, (locator) => {
            expect(parseLocator(serializeLocator(locator))).toEqual(locator);
        }),
        { seed: 1 },
    );
});

test.each(['', '3', '-1:0', '1:2:3', '1.5:0', 'a:b', '1:2\n'])(
    'rejects the locator %j',
    (value) => {
        expect(() => parseLocator(value)).toThrow(RangeError);
    },
);

test('orders by chapter before offset', () => {
    expect(
        compareLocators({ chapterIndex: 1, offset: 900 }, { chapterIndex: 2, offset: 0 }),
    ).toBeLessThan(0);
});

test('excludes the end of a range', () => {
    const range = { start: { chapterIndex: 0, offset: 0 }, end: { chapterIndex: 0, offset: 9 } };

    expect(isLocatorInRange(range.end, range)).toBe(false);
});
