import type { ZipListing } from '@webview/protocol/converterCommands';
import type { Core } from '@/core/core';
import { AppError, getErrorCode } from '@/domain/errors';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { ArchiveServices } from '@/platform/archives';

// 255 bytes, the limit of a file name on both phones, at up to 3 bytes for each UTF-16 unit.
const MAX_NAME_LENGTH = 85;
const MAX_ASCII_NAME_LENGTH = 255;

function isSafeName(name: string): boolean {
    const maxLength = /^[ -~]*$/.test(name) ? MAX_ASCII_NAME_LENGTH : MAX_NAME_LENGTH;
    return !/^\.{0,2}$|[\\\u0000-\u001f\uFFFD]/.test(name) && name.length <= maxLength;
}

/** The native library writes an entry under its own name, so that name must be a harmless path. */
function isSafeEntryPath(entryPath: string): boolean {
    return entryPath.split('/').every(isSafeName);
}

/** Returns null for a file that the native library cannot read safely. The page then uses 7-Zip. */
export async function listZip(services: ArchiveServices, zipPath: string): Promise<ZipListing> {
    const entries = await services.listZipEntries(zipPath).catch(() => null);
    if (!entries?.every((entry) => isSafeEntryPath(entry.path))) return null;
    const distinctPaths = new Set(entries.map((entry) => entry.path.toLowerCase()));
    return distinctPaths.size === entries.length ? entries : null;
}

export async function extractZipEntry(
    core: Core,
    services: ArchiveServices,
    { path, entryPath, outputPath }: { path: string; entryPath: string; outputPath: string },
): Promise<void> {
    if (!isSafeEntryPath(entryPath))
        throw new AppError('fileDamaged', `entryPath "${entryPath}" is not a safe path`);

    const directory = getTemporaryPath(core.createId());
    try {
        await services.extractZipEntries(path, [entryPath], directory);
        await core.files.moveFile(`${directory}/${entryPath}`, outputPath);
    } catch (error) {
        throw new AppError(getErrorCode(error, 'fileDamaged'), String(error), { cause: error });
    } finally {
        await core.files.remove(directory);
    }
}
