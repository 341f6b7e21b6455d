import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createWasmSqlConnection } from '../standIns/wasmSqlConnection';
import { opfsFileStore } from './opfsFileStore';

declare function importScripts(url: string): void;
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

type DatabasePool = Awaited<ReturnType<Sqlite3Static['installOpfsSAHPoolVfs']>>;

let sqlite: Sqlite3Static;
let databasePool: DatabasePool;

/** Resolves once no other tab's worker holds the databases, and holds them from then on. */
function acquireStorageLock(): Promise<void> {
    return new Promise((resolve) => {
        void navigator.locks.request('inkleaf-storage', () => new Promise<never>(() => resolve()));
    });
}

async function eraseStorage(): Promise<void> {
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys()))
        await root.removeEntry(name, { recursive: true });
}

const storageWorker = {
    files: opfsFileStore,
    async start(isFreshInstall: boolean): Promise<void> {
        importScripts('sqlite3.js');
        [sqlite] = await Promise.all([sqlite3InitModule(), acquireStorageLock()]);
        if (isFreshInstall) await eraseStorage();
        databasePool = await sqlite.installOpfsSAHPoolVfs({ initialCapacity: 8 });
    },
    openDatabase(fileName: string) {
        const database = new databasePool.OpfsSAHPoolDb(`/${fileName}`);
        // This file system has no shared memory, so WAL mode needs an exclusive lock.
        database.exec('PRAGMA locking_mode = EXCLUSIVE');
        return proxy(createWasmSqlConnection(sqlite, database));
    },
};

export type StorageWorker = typeof storageWorker;

expose(storageWorker);
