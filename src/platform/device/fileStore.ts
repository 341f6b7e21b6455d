import { Directory, File, FileMode, Paths, type FileWriteOptions } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '../storage';

/** The web views may read below this directory, so the databases are outside it. */
export const STORE_DIRECTORY = new Directory(Paths.document, 'store');

/** Converts a `file://` URI to the plain path that the non-Expo native modules take. */
export function toNativePath(fileUri: string): string {
    return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function resolveFile(path: string): File {
    return new File(STORE_DIRECTORY, path);
}

function resolveDirectory(path: string): Directory {
    return new Directory(STORE_DIRECTORY, path);
}

function prepareDestination(path: string): File {
    const file = resolveFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

async function writeFile(
    path: string,
    data: string | Uint8Array,
    options: FileWriteOptions = {},
): Promise<void> {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    file.write(data, options);
}

export const deviceFileStore: FileStore = {
    getUri: (path) => Paths.join(STORE_DIRECTORY, path),
    async getFileSize(path) {
        const file = resolveFile(path);
        return file.exists ? file.size : null;
    },
    async getDirectorySize(path) {
        const directory = resolveDirectory(path);
        return directory.exists ? (directory.size ?? 0) : 0;
    },
    async listDirectory(path) {
        const directory = resolveDirectory(path);
        return directory.exists ? ReactNativeBlobUtil.fs.ls(toNativePath(directory.uri)) : [];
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
    write: writeFile,
    writeBase64: (path, base64, options) =>
        writeFile(path, base64, { ...options, encoding: 'base64' }),
    copyFromUri: async (sourceUri, path) =>
        new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourcePath, destinationPath) =>
        resolveFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    async remove(path) {
        const uri = Paths.join(STORE_DIRECTORY, path);
        // Unlike expo-file-system's delete, this runs off the JavaScript thread.
        if (Paths.info(uri).exists) await ReactNativeBlobUtil.fs.unlink(toNativePath(uri));
    },
    hashFile: (path) => ReactNativeBlobUtil.fs.hash(toNativePath(resolveFile(path).uri), 'sha256'),
    getFreeSpace: async () => Paths.availableDiskSpace,
};
