import { randomUUID } from 'node:crypto';
import type { SqlConnection, StorageServices } from '@/platform/storage';
import { systemClock } from '@/platform/systemClock';
import { createNodeFileStore } from './nodeFileStore';
import { openMemoryConnection } from './nodeSqlite';

/**
 * Storage for tests and command-line tools: files below `rootDirectory` and the rest in memory.
 * Opening a core twice on the same services is a restart of the app.
 */
export function createNodeStorageServices(rootDirectory: string): StorageServices {
    const connections = new Map<string, Promise<SqlConnection>>();
    const storedValues: Record<string, string> = {};

    return {
        openDatabase(fileName) {
            const connection = connections.get(fileName) ?? openMemoryConnection();
            connections.set(fileName, connection);
            return connection;
        },
        keyValueStore: {
            readAll: async () => ({ ...storedValues }),
            async write(key, value) {
                storedValues[key] = value;
            },
        },
        files: createNodeFileStore(rootDirectory),
        clock: systemClock,
        createId: randomUUID,
    };
}
