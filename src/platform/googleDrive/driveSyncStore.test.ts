import { createDriveError, startMockDrive, type MockDrive } from '@dev/mockDrive';
import { addTestHighlight, readLibrarySnapshot, readToPercent } from '@dev/testing/syncDevice';
import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { updateHighlight } from '@/database/highlightRepository';
import { runSync } from '@/features/sync/engine/runSync';
import type { SyncRecord, SyncStore } from '../sync';
import { createDriveClient } from './driveClient';
import { createDriveSyncStore, MAX_SEGMENT_RECORD_COUNT } from './driveSyncStore';

let drive: MockDrive;

beforeEach(async () => {
    drive = await startMockDrive();
});
afterEach(() => drive.close());

/** Each invalidation yields the next token, starting from `token-1`. */
function createStore(writerId: string): SyncStore {
    let tokenNumber = 1;
    const client = createDriveClient(drive.baseUrl, {
        getAccessToken: async () => `token-${tokenNumber}`,
        invalidateAccessToken: async () => void (tokenNumber += 1),
    });
    return createDriveSyncStore(client, async () => writerId);
}

function createRecord(id: string, payload = '{"note":"--inkleaf 海"}'): SyncRecord {
    return { id, kind: 'highlight', payload, modifiedAt: 1, syncChangeTag: null };
}

function createFullSegment(prefix: string): SyncRecord[] {
    return Array.from({ length: MAX_SEGMENT_RECORD_COUNT }, (_, index) =>
        createRecord(prefix + index),
    );
}

async function pullAll(store: SyncStore, sinceChangeTag: string | null = null) {
    let page = await store.pull(sinceChangeTag);
    const records = [...page.records];
    while (page.hasMore) {
        page = await store.pull(page.changeTag);
        records.push(...page.records);
    }
    return { records, changeTag: page.changeTag };
}

test('a pushed record reaches another device unchanged', async () => {
    await createStore('phone').push([createRecord('a')]);

    expect((await pullAll(createStore('tablet'))).records).toEqual([createRecord('a')]);
});

test('a pull returns nothing when no file has changed', async () => {
    const store = createStore('phone');
    await store.push([createRecord('a')]);
    const { changeTag } = await pullAll(store);

    expect((await pullAll(store, changeTag)).records).toEqual([]);
});

test('a pull follows the pages of the file list', async () => {
    for (const writerId of ['a', 'b', 'c'])
        await createStore(writerId).push([createRecord(writerId)]);
    drive.maxPageSize = 2;

    expect((await pullAll(createStore('d'))).records).toHaveLength(3);
});

test('repeating a push stores the record once', async () => {
    const store = createStore('phone');

    await Promise.all([store.push([createRecord('a')]), store.push([createRecord('a')])]);

    expect((await pullAll(store)).records).toHaveLength(1);
});

test('an edit does not upload the full segments again', async () => {
    const store = createStore('phone');
    await store.push(createFullSegment('a'));
    await store.push(createFullSegment('b'));
    drive.uploadedByteCount = 0;

    await store.push([createRecord('a0', '{}')]);

    expect(drive.uploadedByteCount).toBeLessThan(500);
});

test('delete removes a record from every segment of the device', async () => {
    const store = createStore('phone');
    for (const records of [createFullSegment('a'), createFullSegment('b'), [createRecord('a0')]]) {
        await store.push(records);
    }

    await store.delete(['a0']);

    expect((await pullAll(store)).records).toHaveLength(2 * MAX_SEGMENT_RECORD_COUNT - 1);
});

test('an unreadable file is skipped and left as it is', async () => {
    const file = { name: 'phone.000000.json', content: '{"version":2}' };
    drive.files.set('unreadable', { ...file });
    const store = createStore('phone');

    await store.push([createRecord('a')]);

    expect((await pullAll(store)).records).toHaveLength(1);
    expect(drive.files.get('unreadable')).toEqual(file);
});

test('a cleared folder is reported as deleted data', async () => {
    const store = createStore('phone');
    await store.push([createRecord('a')]);
    const { changeTag } = await pullAll(store);
    drive.files.clear();

    await expect(store.pull(changeTag)).rejects.toMatchObject({ reason: 'dataDeleted' });
});

test('an expired token is replaced once', async () => {
    drive.validToken = 'token-2';

    await expect(createStore('phone').pull(null)).resolves.toMatchObject({ records: [] });
});

test.each([
    [401, 'authError', 'permissionDenied'],
    [403, 'storageQuotaExceeded', 'quotaExceeded'],
    [403, 'insufficientPermissions', 'permissionDenied'],
    [403, 'userRateLimitExceeded', 'unreachable'],
    [429, 'rateLimitExceeded', 'unreachable'],
    [503, 'backendError', 'unreachable'],
])('status %d with %s is %s', async (status, driveReason, reason) => {
    drive.failure = createDriveError(status, driveReason);

    await expect(createStore('phone').push([createRecord('a')])).rejects.toMatchObject({ reason });
});

test('Retry-After becomes the delay of the retry', async () => {
    drive.failure = {
        ...createDriveError(429, 'rateLimitExceeded'),
        headers: { 'Retry-After': '30' },
    };

    await expect(createStore('phone').pull(null)).rejects.toMatchObject({ retryAfterMs: 30_000 });
});

test('two devices that each hold an outdated version converge and stop writing', async () => {
    const [phone, tablet] = [await createTestCore(), await createTestCore()];
    const [phoneStore, tabletStore] = [createStore('phone'), createStore('tablet')];
    async function syncBoth(): Promise<void> {
        await runSync(phone, phoneStore);
        await runSync(tablet, tabletStore);
        await runSync(phone, phoneStore);
    }
    const book = await addTestBook(phone);
    const highlightId = await addTestHighlight(phone, book.id);
    await syncBoth();
    await updateHighlight(tablet.libraryDatabase, highlightId, { note: 'New' }, tablet.clock.now());
    await readToPercent(phone, book.id, 30);
    await syncBoth();
    drive.uploadedByteCount = 0;

    await syncBoth();

    expect(await readLibrarySnapshot(phone)).toEqual(await readLibrarySnapshot(tablet));
    expect(drive.uploadedByteCount).toBe(0);
});
