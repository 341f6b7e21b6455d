import { listContents, unzip } from 'react-native-zip-archive';
import type { ArchiveServices } from '../archives';
import { getNativePath } from './fileStore';

export function createDeviceArchiveServices(): ArchiveServices {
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
