import { Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import { STORE_DIRECTORY } from './fileStore';

const { resources, pageCache, temporary } = STORAGE_DIRECTORIES;

function listDerivedUris(): string[] {
    return [
        ...[resources, pageCache, temporary, 'pages'].map((name) =>
            Paths.join(STORE_DIRECTORY, name),
        ),
        ...['', '-wal', '-shm'].map((suffix) =>
            Paths.join(Paths.document, 'SQLite', `content.db${suffix}`),
        ),
    ];
}

/**
 * Keeps what the app can rebuild out of iOS backups. A flag is lost when its file is recreated, so
 * it is set whenever the app leaves the screen. Android has plugins/withBackupRules.ts.
 */
export function excludeDerivedDataFromBackup(): void {
    if (Platform.OS !== 'ios') return;
    AppState.addEventListener('change', (state) => {
        if (state !== 'background') return;
        // The library prefixes "file://" and parses the result, so the path stays percent-encoded.
        // It rejects for a path that does not exist yet.
        void Promise.allSettled(
            listDerivedUris().map((uri) =>
                ReactNativeBlobUtil.ios.excludeFromBackupKey(uri.replace('file://', '')),
            ),
        );
    });
}
