const OFFSET_TABLE_FIELD_OFFSET = 20;
const ENTRY_COUNT_FIELD_OFFSET = 24;
const OFFSET_TABLE_SIGNATURE_SIZE = 4;
const CONTROL_BYTE_COUNT = 1;
const VARIABLE_LENGTH_ZERO = 0x80;

/**
 * Removes from an entry record of a KF8 skeleton index the sections that have no fragment, and so
 * no content. foliate-js 1.0.1 refuses a book that has one.
 */
export function removeEmptySkeletons(record: ArrayBuffer): ArrayBuffer {
    const bytes = new Uint8Array(record.slice());
    const view = new DataView(bytes.buffer);
    const tableOffset = view.getUint32(OFFSET_TABLE_FIELD_OFFSET) + OFFSET_TABLE_SIGNATURE_SIZE;
    const entryCount = view.getUint32(ENTRY_COUNT_FIELD_OFFSET);

    let keptCount = 0;
    for (let index = 0; index < entryCount; index++) {
        // An entry is the length of its name, the name, a control byte and the fragment count.
        const entryOffset = view.getUint16(tableOffset + 2 * index);
        const fragmentCountOffset =
            entryOffset + 1 + view.getUint8(entryOffset) + CONTROL_BYTE_COUNT;
        if (bytes[fragmentCountOffset] !== VARIABLE_LENGTH_ZERO)
            view.setUint16(tableOffset + 2 * keptCount++, entryOffset);
    }
    view.setUint32(ENTRY_COUNT_FIELD_OFFSET, keptCount);
    return bytes.buffer;
}
