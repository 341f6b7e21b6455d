import { removeEmptySkeletons } from './skeletonIndex';

const HEADER_SIZE = 28;
const ENTRY_SIZE = 4;

function buildRecord(fragmentCounts: readonly number[]): ArrayBuffer {
    const entries = fragmentCounts.flatMap((count) => [1, 0x53, 0x0a, 0x80 | count]);
    const offsets = fragmentCounts.flatMap((_count, index) => [
        0,
        HEADER_SIZE + index * ENTRY_SIZE,
    ]);
    const header = Buffer.alloc(HEADER_SIZE);
    header.writeUInt32BE(HEADER_SIZE + entries.length, 20);
    header.writeUInt32BE(fragmentCounts.length, 24);
    return Uint8Array.of(...header, ...entries, ...Buffer.from('IDXT'), ...offsets).buffer;
}

function listFragmentCounts(record: ArrayBuffer): number[] {
    const view = new DataView(record);
    return Array.from({ length: view.getUint32(24) }, (_, index) => {
        const entryOffset = view.getUint16(view.getUint32(20) + 4 + 2 * index);
        return view.getUint8(entryOffset + 3) & 0x7f;
    });
}

test('keeps only the sections that have fragments', () => {
    expect(listFragmentCounts(removeEmptySkeletons(buildRecord([2, 0, 5, 0])))).toEqual([2, 5]);
});
