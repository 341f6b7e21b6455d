import { Directory, File, FileMode, Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '../storage';
import { getIncomingFilesModule } from './incomingFilesModule';

/** The web views may read below this directory, so the databases are outside it. */
export const STORE_DIRECTORY = new Directory(Paths.document, 'store');
/** Ends with a slash. */
const STORE_URI = STORE_DIRECTORY.uri;

/** Converts a `file://` URI to the plain path that the non-Expo native modules take. */
export function toNativePath(fileUri: string): string {
    return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/**
 * `Paths.join` leaves characters such as `[` and `|` unescaped, and Android refuses such a URI. It
 * also parses a URL in JavaScript, which is slow for a list of covers.
 */
function getUri(path: string): string {
    return STORE_URI + path.split('/').map(encodeURIComponent).join('/');
}

export function getNativePath(path: string): string {
    return toNativePath(getUri(path));
}

function resolveFile(path: string): File {
    return new File(getUri(path));
}

function resolveDirectory(path: string): Directory {
    return new Directory(getUri(path));
}

/** Returns the file at `path`, once its parent directory exists. */
export function prepareDestination(path: string): File {
    const parentPath = path.slice(0, path.lastIndexOf('/') + 1);
    resolveDirectory(parentPath).create({ intermediates: true, idempotent: true });
    return resolveFile(path);
}

// On a full disk, an appending `File.write` raises an Objective-C exception, which ends the app on
// iOS. These two functions report an error.

function appendBytes(path: string, bytes: Uint8Array): void {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
        handle.writeBytes(bytes);
    } finally {
        handle.close();
    }
}

async function appendString(path: string, data: string, encoding: 'utf8' | 'base64') {
    prepareDestination(path);
    await ReactNativeBlobUtil.fs.appendFile(getNativePath(path), data, encoding);
}

export const deviceFileStore: FileStore = {
    getUri,
    async getFileSize(path) {
        const file = resolveFile(path);
        return file.exists ? file.size : null;
    },
    async getDirectorySize(path) {
        const directory = resolveDirectory(path);
        return directory.exists ? (directory.size ?? 0) : 0;
    },
    async listDirectory(path) {
        return resolveDirectory(path).exists ? ReactNativeBlobUtil.fs.ls(getNativePath(path)) : [];
    },
    async readBytes(path, offset, length) {
        const handle = resolveFile(path).open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(length);
        } finally {
            handle.close();
        }
    },
    readText: (path) => resolveFile(path).text(),
    async write(path, data, options) {
        if (!options?.append) return prepareDestination(path).write(data);
        return typeof data === 'string'
            ? appendString(path, data, 'utf8')
            : appendBytes(path, data);
    },
    async writeBase64(path, base64, options) {
        if (options?.append) return appendString(path, base64, 'base64');
        prepareDestination(path).write(base64, { encoding: 'base64' });
    },
    async copyFromUri(sourceUri, path) {
        const destination = prepareDestination(path);
        // expo-file-system copies no bytes from an Android provider that serves a pipe.
        await (sourceUri.startsWith('content:')
            ? getIncomingFilesModule().copyContent(sourceUri, getNativePath(path))
            : new File(sourceUri).copy(destination, { overwrite: true }));
    },
    moveFile: async (sourcePath, destinationPath) =>
        resolveFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    async remove(path) {
        // Unlike expo-file-system's delete, this runs off the JavaScript thread.
        if (Paths.info(getUri(path)).exists)
            await ReactNativeBlobUtil.fs.unlink(getNativePath(path));
    },
    hashFile: (path) => ReactNativeBlobUtil.fs.hash(getNativePath(path), 'sha256'),
    getFreeSpace: async () => Paths.availableDiskSpace,
};
