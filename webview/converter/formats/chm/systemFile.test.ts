import fc from 'fast-check';
import { buildChmSystemFile } from '@dev/fixtures/chmSystemFile';
import { parseSystemFile } from './systemFile';

const TITLE = Buffer.from('Manual');

test('reads the title without its terminator', () => {
    expect(parseSystemFile(buildChmSystemFile(TITLE, 0x409)).title).toEqual(TITLE);
});

test.each([
    [0x419, 'windows-1251'],
    [0x804, 'gbk'],
    [0x404, 'big5'],
    [0x409, undefined],
])('maps locale %d to the encoding %s', (localeId, expectedEncoding) => {
    expect(parseSystemFile(buildChmSystemFile(TITLE, localeId)).encoding).toBe(expectedEncoding);
});

test('stays within any truncated or altered entry', () => {
    const original = buildChmSystemFile(TITLE, 0x419);
    const position = fc.nat(original.length);
    fc.assert(
        fc.property(position, position, fc.nat(255), (length, index, byte) => {
            const bytes = Uint8Array.from(original)
                .fill(byte, index, index + 1)
                .slice(0, length);
            return parseSystemFile(bytes).title.length <= length;
        }),
        { seed: 1, numRuns: 2000 },
    );
});
