import { Buffer } from 'buffer';
import { createSHA256 } from 'hash-wasm';
import type { FileStore, WriteOptions } from '@/platform/storage';
import { FILES_URL_PREFIX, getDirectory, getFile, getFileHandle, splitPath } from './opfs';

interface SyncAccessHandle {
    getSize(): number;
    truncate(size: number): void;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
}

/** Methods that a worker has and TypeScript's DOM library lacks. */
interface WorkerFileHandle extends FileSystemFileHandle {
    createSyncAccessHandle(): Promise<SyncAccessHandle>;
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function writeChunks(
    path: string,
    chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
    options?: WriteOptions,
): Promise<void> {
    const fileHandle = (await getFileHandle(path, true)) as WorkerFileHandle;
    const handle = await fileHandle.createSyncAccessHandle();
    try {
        if (!options?.append) handle.truncate(0);
        for await (const chunk of chunks) handle.write(chunk, { at: handle.getSize() });
    } finally {
        handle.close();
    }
}

async function measureDirectory(directory: FileSystemDirectoryHandle): Promise<number> {
    let totalSize = 0;
    for await (const child of directory.values()) {
        totalSize +=
            child instanceof FileSystemDirectoryHandle
                ? await measureDirectory(child)
                : (await (child as FileSystemFileHandle).getFile()).size;
    }
    return totalSize;
}

async function openUri(uri: string): Promise<Blob> {
    const filesUrl = location.origin + FILES_URL_PREFIX;
    return uri.startsWith(filesUrl)
        ? getFile(decodeURIComponent(uri.slice(filesUrl.length)))
        : (await fetch(uri)).blob();
}

/** Resolves to `fallback` if the operation fails because its path does not exist. */
function catchNotFound<Result>(operation: Promise<Result>, fallback: Result): Promise<Result> {
    return operation.catch((error: DOMException) => {
        if (error.name === 'NotFoundError' || error.name === 'TypeMismatchError') return fallback;
        throw error;
    });
}

export const opfsFileStore: Omit<FileStore, 'getUri'> = {
    getFileSize: (path) =>
        catchNotFound<number | null>(
            getFile(path).then((file) => file.size),
            null,
        ),
    getDirectorySize: (path) => catchNotFound(getDirectory(path).then(measureDirectory), 0),
    listDirectory: (path) =>
        catchNotFound(
            getDirectory(path).then((directory) => Array.fromAsync(directory.keys())),
            [],
        ),
    readBytes: async (path, offset, length) =>
        new Uint8Array(await (await getFile(path)).slice(offset, offset + length).arrayBuffer()),
    readText: async (path) => (await getFile(path)).text(),
    write: (path, data, options) =>
        writeChunks(
            path,
            [typeof data === 'string' ? new TextEncoder().encode(data) : data],
            options,
        ),
    writeBase64: (path, base64, options) =>
        writeChunks(path, [Buffer.from(base64, 'base64')], options),
    copyFromUri: async (sourceUri, path) => writeChunks(path, (await openUri(sourceUri)).stream()),
    async moveFile(sourcePath, destinationPath) {
        const { parentPath, name } = splitPath(destinationPath);
        const fileHandle = (await getFileHandle(sourcePath)) as WorkerFileHandle;
        await fileHandle.move(await getDirectory(parentPath, true), name);
    },
    remove(path) {
        const { parentPath, name } = splitPath(path);
        return catchNotFound(
            getDirectory(parentPath).then((directory) =>
                directory.removeEntry(name, { recursive: true }),
            ),
            undefined,
        );
    },
    async hashFile(path) {
        const hash = await createSHA256();
        for await (const chunk of (await getFile(path)).stream()) hash.update(chunk);
        return hash.digest();
    },
    async getFreeSpace() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
