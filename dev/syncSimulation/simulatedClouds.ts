import type { DriveClient } from '@/platform/googleDrive/driveClient';
import { createDriveSyncStore } from '@/platform/googleDrive/driveSyncStore';
import { SyncError, type SyncStore } from '@/platform/sync';
import { FakeSyncStore, type FakeSyncMode } from '../FakeSyncStore';

export interface SimulatedCloud {
    getStore(deviceIndex: number): SyncStore;
    setMode(mode: FakeSyncMode): void;
    /** Returns a string that every write changes. */
    describeContents(): string;
}

function createCloudKit(pageSize: number): SimulatedCloud {
    const store = new FakeSyncStore();
    store.pageSize = pageSize;
    return {
        getStore: () => store,
        setMode: (mode) => void (store.mode = mode),
        describeContents: () => JSON.stringify(store.listEntries()),
    };
}

/** The shipped Drive store on a folder in memory. A file's name is also its id. */
function createDrive(): SimulatedCloud {
    const files = new Map<string, { json: string; writeNumber: number }>();
    let writeCount = 0;
    let currentMode: FakeSyncMode = 'online';

    async function writeFile(name: string, json: string): Promise<void> {
        if (currentMode === 'quotaExceeded') throw new SyncError(currentMode, 'folder is full');
        files.set(name, { json, writeNumber: (writeCount += 1) });
        if (currentMode === 'responseLost') throw new SyncError('unreachable', 'response was lost');
    }

    const client: DriveClient = {
        async listFiles() {
            if (currentMode === 'unreachable') throw new SyncError(currentMode, 'no connection');
            return [...files].map(([name, { writeNumber }]) => ({
                id: name,
                name,
                md5Checksum: String(writeNumber),
            }));
        },
        downloadFile: async (fileId) => files.get(fileId)?.json ?? '',
        createFile: writeFile,
        updateFile: writeFile,
    };
    return {
        getStore: (deviceIndex) => createDriveSyncStore(client, async () => String(deviceIndex)),
        setMode: (mode) => void (currentMode = mode),
        describeContents: () => String(writeCount),
    };
}

export const SIMULATED_CLOUDS = { cloudKit: createCloudKit, drive: createDrive };

export type CloudName = keyof typeof SIMULATED_CLOUDS;
