import type { Core } from '@/core/core';
import { AppError, getErrorCode } from '@/domain/errors';
import { MAX_FILE_SIZE } from '@/domain/formats';
import type { ImportRequest } from './importer';

/** Left free by an import, so that the position and marks can still be saved. */
const RESERVED_SPACE = 16 * 1024 ** 2;

/** A hashed file in the temporary directory. */
export interface StagedFile {
    readonly contentId: string;
    readonly path: string;
    readonly fileName: string;
    readonly fileSize: number;
    readonly fileHash: string;
    readonly sourceUrl: string | null;
    readonly sourceArchivePath: string | null;
}

export async function assertFreeSpace({ files }: Core, requiredSize: number): Promise<void> {
    const freeSpace = await files.getFreeSpace();
    if (freeSpace < requiredSize + RESERVED_SPACE) {
        throw new AppError(
            'storageFull',
            `freeSpace ${freeSpace} is too small for requiredSize ${requiredSize}`,
        );
    }
}

function assertSizeLimit(fileSize: number): void {
    if (fileSize > MAX_FILE_SIZE) {
        throw new AppError('fileTooLarge', `fileSize ${fileSize} exceeds ${MAX_FILE_SIZE}`);
    }
}

async function transferFile(core: Core, { source, size }: ImportRequest, path: string) {
    try {
        if ('path' in source) return await core.files.moveFile(source.path, path);
        await assertFreeSpace(core, size ?? 0);
        await core.files.copyFromUri(source.uri, path);
    } catch (error) {
        throw new AppError(getErrorCode(error, 'fileUnreadable'), `transfer to ${path} failed`, {
            cause: error,
        });
    }
}

/** Brings the requested file to `path`. The caller removes `path`, also after a failure. */
export async function stageFile(
    core: Core,
    request: ImportRequest,
    { contentId, path }: Pick<StagedFile, 'contentId' | 'path'>,
): Promise<StagedFile> {
    // A path is moved first, so that a refused file is removed with the staged one.
    if ('uri' in request.source) assertSizeLimit(request.size ?? 0);
    await transferFile(core, request, path);
    const fileSize = await core.files.getFileSize(path);
    if (!fileSize) throw new AppError('fileEmpty', `file ${path} has no bytes`);
    assertSizeLimit(fileSize);
    return {
        contentId,
        path,
        fileName: request.fileName,
        fileSize,
        fileHash: await core.files.hashFile(path),
        sourceUrl: request.sourceUrl ?? null,
        sourceArchivePath: request.sourceArchivePath ?? null,
    };
}
