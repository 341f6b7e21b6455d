import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { ImportSourceServices, IncomingFile } from '../importSources';
import { prepareDestination } from './fileStore';
import { createAndroidShareInbox } from './shareInboxAndroid';
import { createIosShareInbox } from './shareInboxIos';

/** iOS hands over a copy that is the app's to move. Android gives the provider's own URI. */
async function toIncomingFile({ name, size, uri }: DocumentPickerAsset): Promise<IncomingFile> {
    const file = { fileName: name, size: size ?? null };
    if (Platform.OS !== 'ios') return { ...file, source: { uri } };
    const path = getTemporaryPath(randomUUID());
    // If the move fails, the importer tries a copy and reports the error for this file alone.
    return new File(uri).move(prepareDestination(path)).then(
        () => ({ ...file, source: { path } }),
        () => ({ ...file, source: { uri } }),
    );
}

export function createDeviceImportSourceServices(): ImportSourceServices {
    return {
        async pickFiles() {
            // No type filter: neither system knows FB2, MOBI, DjVu or comic archives.
            const { assets } = await getDocumentAsync({
                multiple: true,
                copyToCacheDirectory: false,
            });
            return Promise.all((assets ?? []).map(toIncomingFile));
        },
        shareInbox: Platform.OS === 'ios' ? createIosShareInbox() : createAndroidShareInbox(),
    };
}
