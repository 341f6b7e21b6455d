import { wrap, type Remote } from 'comlink';
import type { FileStore, KeyValueStore, StorageServices } from '@/platform/storage';
import { systemClock } from '@/platform/systemClock';
import { FILES_URL_PREFIX } from '../workers/opfs';
import type { StorageWorker } from '../workers/storageWorker';

const KEY_PREFIX = 'inkleaf:';

function listStoredKeys(): string[] {
    return Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
}

const keyValueStore: KeyValueStore = {
    readAll: async () =>
        Object.fromEntries(
            listStoredKeys().map((key) => [
                key.slice(KEY_PREFIX.length),
                localStorage.getItem(key) ?? '',
            ]),
        ),
    write: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
};

async function startServiceWorker(): Promise<void> {
    const { serviceWorker } = navigator;
    await serviceWorker.register('/serviceWorker.js');
    const registration = await serviceWorker.ready;
    if (serviceWorker.controller) return;
    await new Promise((resolve) => {
        serviceWorker.addEventListener('controllerchange', resolve, { once: true });
        registration.active?.postMessage('claim');
    });
}

function createFileStore(files: Remote<StorageWorker['files']>): FileStore {
    return {
        getUri: (path) => location.origin + FILES_URL_PREFIX + encodeURI(path),
        getFileSize: (path) => files.getFileSize(path),
        getDirectorySize: (path) => files.getDirectorySize(path),
        listDirectory: (path) => files.listDirectory(path),
        readBytes: (path, offset, length) => files.readBytes(path, offset, length),
        readText: (path) => files.readText(path),
        write: (path, data, options) => files.write(path, data, options),
        writeBase64: (path, base64, options) => files.writeBase64(path, base64, options),
        copyFromUri: (sourceUri, path) => files.copyFromUri(sourceUri, path),
        moveFile: (sourcePath, destinationPath) => files.moveFile(sourcePath, destinationPath),
        remove: (path) => files.remove(path),
        hashFile: (path) => files.hashFile(path),
        getFreeSpace: () => files.getFreeSpace(),
    };
}

/** SQLite and the files live in the origin private file system, behind one worker. */
export function createPreviewStorageServices(isFreshInstall: boolean): StorageServices {
    const worker = wrap<StorageWorker>(new Worker('/generated/storageWorker.js'));
    if (isFreshInstall) listStoredKeys().forEach((key) => localStorage.removeItem(key));
    const startup = Promise.all([worker.start(isFreshInstall), startServiceWorker()]);

    return {
        async openDatabase(fileName) {
            await startup;
            return worker.openDatabase(fileName);
        },
        keyValueStore,
        files: createFileStore(worker.files as unknown as Remote<StorageWorker['files']>),
        clock: systemClock,
        createId: () => crypto.randomUUID(),
    };
}
