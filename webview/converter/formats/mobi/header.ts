import { AppError } from '@/domain/errors';
import { toByteString } from '../reflowable/byteString';

const SIGNATURE_OFFSET = 60;
const RECORD_LIST_OFFSET = 78;
const ENCRYPTION_TYPE_OFFSET = 12;

/** Throws unless `bytes` is a complete, unencrypted MOBI file. The parser checks neither. */
export function assertReadableMobi(bytes: Uint8Array): void {
    if (bytes.length < RECORD_LIST_OFFSET + 8) {
        throw new AppError('fileDamaged', `File size ${bytes.length} is less than a Palm header`);
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const signature = toByteString(bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + 8));
    if (signature !== 'BOOKMOBI' && signature !== 'TEXtREAd') {
        throw new AppError('fileDamaged', 'The Palm database signature is missing');
    }
    const recordCount = view.getUint16(RECORD_LIST_OFFSET - 2);
    const getRecordOffset = (index: number) => view.getUint32(RECORD_LIST_OFFSET + index * 8);
    if (
        recordCount === 0 ||
        RECORD_LIST_OFFSET + recordCount * 8 > bytes.length ||
        getRecordOffset(recordCount - 1) > bytes.length
    ) {
        throw new AppError('fileDamaged', `The file ends before its ${recordCount} records do`);
    }
    const encryptionType = view.getUint16(getRecordOffset(0) + ENCRYPTION_TYPE_OFFSET);
    if (encryptionType !== 0) {
        throw new AppError('drmProtected', `The PalmDOC encryption type is ${encryptionType}`);
    }
    if (signature !== 'BOOKMOBI')
        throw new AppError('formatUnsupported', 'The file is plain PalmDOC');
}
