import { decompressPalmDoc } from './decompressPalmDoc';

test.each([
    ['a literal', [0x61], 'a'],
    ['a run of literals', [2, 0xc3, 0xa9], 'é'],
    ['a space and a character', [0xe1], ' a'],
    ['a reference that overlaps its output', [0x61, 0x62, 0x80, (2 << 3) | 1], 'ababab'],
])('decodes %s', (_name, record, expected) => {
    expect(Buffer.from(decompressPalmDoc(Uint8Array.from(record))).toString()).toBe(expected);
});
