import { runSync } from '@/features/sync/engine/runSync';
import type { BookRecord } from '@/domain/book';
import { FakeSyncStore } from '../FakeSyncStore';
import { SHARED_FILE_HASH } from './syncDevice';
import { addTestBook } from './testBooks';
import { createTestCore } from './testCore';

/** Two empty devices on one cloud account. For Jest only. */
export async function createDevicePair() {
    const [phone, tablet] = [await createTestCore(), await createTestCore()];
    const store = new FakeSyncStore();
    return {
        phone,
        tablet,
        store,
        advanceClocks(durationMs: number): void {
            phone.clock.advance(durationMs);
            tablet.clock.advance(durationMs);
        },
        async syncBoth(): Promise<void> {
            for (const core of [phone, tablet, phone]) await runSync(core, store);
        },
    };
}

/** Two devices in sync that have both imported the same file. */
export async function createPairWithBook(overrides: Partial<BookRecord> = {}) {
    const pair = await createDevicePair();
    const details = { fileHash: SHARED_FILE_HASH, ...overrides };
    const phoneBookId = (await addTestBook(pair.phone, details)).id;
    const tabletBookId = (await addTestBook(pair.tablet, details)).id;
    await pair.syncBoth();
    return { ...pair, phoneBookId, tabletBookId };
}
