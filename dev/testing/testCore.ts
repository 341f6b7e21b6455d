import { openCore, type Core } from '@/core/core';
import type { StorageServices } from '@/platform/storage';
import { createNodeStorageServices } from '../node/nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from '../node/temporaryDirectory';
import { createFakeClock, type FakeClock } from './fakeClock';

export interface TestCore extends Core {
    readonly clock: FakeClock;
    /** Pass these to `openCore` to restart the app on the same storage. */
    readonly storageServices: StorageServices;
}

const rootDirectories: string[] = [];

afterAll(() => rootDirectories.forEach(removeDirectory));

/** Opens empty storage with the real schema and a clock that the test controls. For Jest only. */
export async function createTestCore(): Promise<TestCore> {
    const rootDirectory = createTemporaryDirectory();
    rootDirectories.push(rootDirectory);
    const clock = createFakeClock();
    const storageServices = { ...createNodeStorageServices(rootDirectory), clock };
    return { ...(await openCore(storageServices)), clock, storageServices };
}
