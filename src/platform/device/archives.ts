import { listContents, unzip } from 'react-native-zip-archive';
import type { ArchiveServices } from '../archives';
import type { FileStore } from '../storage';

export function createDeviceArchiveServices(files: FileStore): ArchiveServices {
    // The library strips the scheme from a URI but does not decode it.
    const getNativePath = (path: string): string =>
        decodeURIComponent(files.getUri(path).replace(/^file:\/\//, ''));

    return {
        async listZipEntries(zipPath) {
            const entries = await listContents(getNativePath(zipPath));
            return entries
                .filter((entry) => !entry.isDirectory)
                .map(({ path, size, isEncrypted }) => ({ path, size, isEncrypted }));
        },
        async extractZipEntries(zipPath, entryPaths, outputDirectory) {
            await unzip(getNativePath(zipPath), getNativePath(outputDirectory), {
                entries: [...entryPaths],
            });
        },
    };
}
