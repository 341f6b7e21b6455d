import { AppError } from '@/domain/errors';
import type { Bytes } from '../../files/loadBytes';
import { toByteString } from '../../text/byteString';

const NAME_SIZE = 32;
const SIGNATURE_OFFSET = 60;
const RECORD_LIST_OFFSET = 78;
const RECORD_ENTRY_SIZE = 8;
const ENCRYPTION_TYPE_OFFSET = 12;

export interface PalmDatabase {
    readonly name: Bytes;
    /** PalmDOC, the predecessor of MOBI, has no MOBI header. */
    readonly isPalmDoc: boolean;
    readonly records: readonly Bytes[];
}

/** Throws unless `bytes` is a complete, unencrypted book. foliate-js checks neither. */
export function parsePalmDatabase(bytes: Bytes): PalmDatabase {
    if (bytes.length < RECORD_LIST_OFFSET + RECORD_ENTRY_SIZE) {
        throw new AppError('fileDamaged', `File size ${bytes.length} is less than a Palm header`);
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const signature = toByteString(bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + 8));
    if (signature !== 'BOOKMOBI' && signature !== 'TEXtREAd') {
        throw new AppError('fileDamaged', 'The Palm database signature is missing');
    }
    const recordCount = view.getUint16(RECORD_LIST_OFFSET - 2);
    const getRecordOffset = (index: number): number =>
        index < recordCount
            ? view.getUint32(RECORD_LIST_OFFSET + index * RECORD_ENTRY_SIZE)
            : bytes.length;
    if (
        recordCount === 0 ||
        RECORD_LIST_OFFSET + recordCount * RECORD_ENTRY_SIZE > bytes.length ||
        getRecordOffset(recordCount - 1) > bytes.length
    ) {
        throw new AppError('fileDamaged', `The file ends before its ${recordCount} records do`);
    }
    const encryptionType = view.getUint16(getRecordOffset(0) + ENCRYPTION_TYPE_OFFSET);
    if (encryptionType !== 0) {
        throw new AppError('drmProtected', `The PalmDOC encryption type is ${encryptionType}`);
    }
    return {
        name: bytes.subarray(0, Math.min(bytes.indexOf(0), NAME_SIZE)),
        isPalmDoc: signature === 'TEXtREAd',
        records: Array.from({ length: recordCount }, (_, index) =>
            bytes.subarray(getRecordOffset(index), getRecordOffset(index + 1)),
        ),
    };
}
