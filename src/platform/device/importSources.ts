import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getTemporaryPath, STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import type { ImportSourceServices, IncomingFile } from '../importSources';
import type { FileStore } from '../storage';
import { STORE_DIRECTORY } from './fileStore';
import { createDeviceShareInbox } from './shareInbox';

export function createDeviceImportSourceServices(files: FileStore): ImportSourceServices {
    /** iOS hands over a copy that is the app's to move. Android gives the provider's own URI. */
    async function toIncomingFile({ name, size, uri }: DocumentPickerAsset): Promise<IncomingFile> {
        const file = { fileName: name, size: size ?? null };
        if (Platform.OS !== 'ios') return { ...file, source: { uri } };
        const path = getTemporaryPath(randomUUID());
        new Directory(STORE_DIRECTORY, STORAGE_DIRECTORIES.temporary).create({
            intermediates: true,
            idempotent: true,
        });
        // If the move fails, the importer tries a copy and reports the error for this file alone.
        return new File(uri).move(new File(files.getUri(path))).then(
            () => ({ ...file, source: { path } }),
            () => ({ ...file, source: { uri } }),
        );
    }

    return {
        async pickFiles() {
            // No type filter: neither system knows FB2, MOBI, DjVu or comic archives.
            const { assets } = await getDocumentAsync({
                multiple: true,
                copyToCacheDirectory: false,
            });
            return Promise.all((assets ?? []).map(toIncomingFile));
        },
        shareInbox: createDeviceShareInbox(),
    };
}
