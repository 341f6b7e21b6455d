import { AppError } from '@/domain/errors';
import { findSignature, readHead } from '../detection/signatures';
import type { StoredFile } from '../files/storedFile';
import { createArchive, type Archive } from './archive';
import { openJszipReader } from './jszipReader';
import { openNativeZipReader } from './nativeZipReader';

export async function openArchive(file: StoredFile): Promise<Archive> {
    const container = findSignature(await readHead(file));
    const reader = await (file.bytes ? openJszipReader(file.bytes) : openNativeZipReader(file));
    if (container !== 'zip' || !reader)
        throw new AppError('fileDamaged', `${file.name} is not a ZIP file`);
    return createArchive(reader, container, file.size);
}
