import { Asset } from 'expo-asset';
import { unzip } from 'react-native-zip-archive';
import pagesArchive from '../../../assets/generated/pages.zip';
import { deviceFileStore as files, getNativePath, toNativePath } from './fileStore';

const PAGES_DIRECTORY = 'pages';
/** Written last, and holds the hash of the archive that was unpacked. */
const VERSION_PATH = `${PAGES_DIRECTORY}/version.txt`;

async function unpackPages(): Promise<string> {
    const asset = Asset.fromModule(pagesArchive);
    const isInstalled =
        (await files.getFileSize(VERSION_PATH)) !== null &&
        (await files.readText(VERSION_PATH)) === asset.hash;
    if (isInstalled) return PAGES_DIRECTORY;

    const { localUri } = await asset.downloadAsync();
    if (localUri === null) throw new Error('asset pages.zip has no localUri');
    await files.remove(PAGES_DIRECTORY);
    await files.write(VERSION_PATH, '');
    await unzip(toNativePath(localUri), getNativePath(PAGES_DIRECTORY));
    await files.write(VERSION_PATH, asset.hash ?? '');
    return PAGES_DIRECTORY;
}

let installation: Promise<string> | undefined;

/** Unpacks the bundled web view pages once per app version. Returns their path in the file store. */
export function installPages(): Promise<string> {
    installation ??= unpackPages().catch((error: unknown) => {
        installation = undefined;
        throw error;
    });
    return installation;
}
