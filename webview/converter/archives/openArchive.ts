import { AppError } from '@/domain/errors';
import { findSignature, readHead } from '../detection/signatures';
import type { StoredFile } from '../files/storedFile';
import { createArchive, type Archive, type ArchiveReader, type Container } from './archive';
import { openJszipReader } from './jszipReader';
import { openNativeZipReader } from './nativeZipReader';
import { openSevenZipReader } from './sevenZip/sevenZipReader';

const CONTAINERS: readonly Container[] = ['zip', 'rar', '7z', 'chm'];

function openZipReader(file: StoredFile): Promise<ArchiveReader | null> {
    return file.bytes ? openJszipReader(file.bytes) : openNativeZipReader(file);
}

export async function openArchive(file: StoredFile): Promise<Archive> {
    const signature = findSignature(await readHead(file));
    const container = CONTAINERS.find((candidate) => candidate === signature);
    if (!container) throw new AppError('fileDamaged', `${file.name} is not a container`);

    const reader =
        (container === 'zip' && (await openZipReader(file))) || (await openSevenZipReader(file));
    try {
        return createArchive(reader, container, file.size);
    } catch (error) {
        await reader.close?.();
        throw error;
    }
}
