import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { KeyValueStore, SqlConnection, StorageServices } from '../storage';
import { systemClock } from '../systemClock';
import { deviceFileStore } from './fileStore';

async function openDatabase(fileName: string): Promise<SqlConnection> {
    // The default finalizes FTS5's own statements on close, which FTS5 then finalizes again.
    const database = await openDatabaseAsync(fileName, {
        finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
        executeScript: (sql) => database.execAsync(sql),
        execute: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
    };
}

const keyValueStore: KeyValueStore = {
    async readAll() {
        const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
        return Object.fromEntries(
            entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])),
        );
    },
    write: (key, value) => AsyncStorage.setItem(key, value),
};

export function createDeviceStorageServices(): StorageServices {
    return {
        openDatabase,
        keyValueStore,
        files: deviceFileStore,
        clock: systemClock,
        createId: randomUUID,
    };
}
