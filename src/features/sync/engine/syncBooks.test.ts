import {
    addTestHighlight,
    readLibrarySnapshot,
    readToPercent,
    SHARED_FILE_HASH,
} from '@dev/testing/syncDevice';
import { createDevicePair, createPairWithBook } from '@dev/testing/syncPair';
import { addTestBook, listLiveBooks } from '@dev/testing/testBooks';
import type { Core } from '@/core/core';
import { updateBookDetails, updateBookDeviceState } from '@/database/bookRepository';
import { listHighlights } from '@/database/highlightRepository';
import { countPendingChanges } from '@/database/sync/stateRepository';
import { tombstoneBooks } from '@/database/tombstoneBooks';
import { createGroup } from '@/features/collections/groups';
import { runSync } from './runSync';

function deleteBook(core: Core, bookId: string) {
    return tombstoneBooks(core.libraryDatabase, [bookId], core.clock.now());
}

test('a book arrives without its file, with its position', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await readToPercent(phone, (await addTestBook(phone)).id, 40);

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([
        { title: 'The Salt Road', status: 'missing', filePath: null, progressPct: 40 },
    ]);
});

test('the same file imported on two devices is one book', async () => {
    const { tablet, tabletBookId } = await createPairWithBook();

    expect(await listLiveBooks(tablet)).toMatchObject([{ id: tabletBookId, status: 'ready' }]);
});

test('a kept copy is a separate book on the other device', async () => {
    const { phone, tablet, syncBoth } = await createPairWithBook();
    await addTestBook(phone, { fileHash: SHARED_FILE_HASH, isCopy: true });

    await syncBoth();

    expect(await listLiveBooks(tablet)).toHaveLength(2);
});

test('favorite and finishedAt reach the other device', async () => {
    const { phone, tablet, phoneBookId, syncBoth } = await createPairWithBook();
    const changes = { favorite: true, finishedAt: phone.clock.now() };
    await updateBookDetails(phone.libraryDatabase, phoneBookId, changes, phone.clock.now());

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([changes]);
});

test('a later import does not overwrite the details edited on another device', async () => {
    const { phone, tablet, syncBoth, advanceClocks } = await createDevicePair();
    const { id } = await addTestBook(phone, { fileHash: SHARED_FILE_HASH });
    await updateBookDetails(phone.libraryDatabase, id, { favorite: true }, phone.clock.now());
    advanceClocks(600_000);
    await addTestBook(tablet, { fileHash: SHARED_FILE_HASH });

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([{ favorite: true }]);
});

test.each(['importing', 'failed'] as const)('a book that is %s does not sync', async (status) => {
    const { phone, store, syncBoth } = await createDevicePair();
    await addTestBook(phone, { status });

    await syncBoth();

    expect(store.listRecords()).toEqual([]);
});

test('a tag given to a failed book syncs once the book is ready', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    const { id } = await addTestBook(phone, { status: 'failed' });
    await createGroup(phone, 'tag', 'sea', [id]);
    await syncBoth();
    await updateBookDeviceState(phone.libraryDatabase, id, { status: 'ready' });

    await syncBoth();

    expect((await readLibrarySnapshot(tablet)).bookTags).toMatchObject([{ nameKey: 'sea' }]);
});

test('a change of device state queues nothing', async () => {
    const { phone, phoneBookId } = await createPairWithBook();

    await updateBookDeviceState(phone.libraryDatabase, phoneBookId, {
        lastOpenedAt: 1,
        status: 'missing',
    });

    expect(await countPendingChanges(phone.libraryDatabase)).toBe(0);
});

test('deleting a book deletes it and its file on the other device', async () => {
    const { phone, tablet, phoneBookId, syncBoth } = await createPairWithBook();
    const filePath = (await listLiveBooks(tablet))[0]!.filePath!;
    await tablet.files.write(filePath, 'book');
    await deleteBook(phone, phoneBookId);

    await syncBoth();

    expect(await listLiveBooks(tablet)).toEqual([]);
    expect(await tablet.files.getFileSize(filePath)).toBeNull();
});

test('deleting a book removes its marks and position from the cloud', async () => {
    const { phone, store, phoneBookId, syncBoth } = await createPairWithBook();
    await addTestHighlight(phone, phoneBookId);
    await readToPercent(phone, phoneBookId, 10);
    await syncBoth();
    await deleteBook(phone, phoneBookId);

    await syncBoth();

    expect(store.listRecords().map(({ kind }) => kind)).toEqual(['book']);
});

test('a later edit on an offline device does not revive a deleted book', async () => {
    const { phone, tablet, phoneBookId, tabletBookId, syncBoth } = await createPairWithBook();
    await deleteBook(phone, phoneBookId);
    await updateBookDetails(
        tablet.libraryDatabase,
        tabletBookId,
        { favorite: true },
        tablet.clock.now() + 1000,
    );

    await syncBoth();

    expect(await listLiveBooks(phone)).toEqual([]);
});

test('a book imported again after deletion stays, without its old marks', async () => {
    const { phone, tablet, phoneBookId, syncBoth } = await createPairWithBook();
    await addTestHighlight(phone, phoneBookId);
    await syncBoth();
    await deleteBook(phone, phoneBookId);
    const { id } = await addTestBook(phone, { fileHash: SHARED_FILE_HASH });
    const newHighlightId = await addTestHighlight(phone, id);

    await syncBoth();

    expect(await readLibrarySnapshot(tablet)).toMatchObject({
        books: [{ book: SHARED_FILE_HASH }],
        highlights: [{ id: newHighlightId }],
    });
});

test('a deletion does not reach an import that the deleting device never received', async () => {
    const { phone, tablet, store, syncBoth } = await createDevicePair();
    const tabletBook = await addTestBook(tablet, { fileHash: SHARED_FILE_HASH });
    const highlightId = await addTestHighlight(tablet, tabletBook.id);
    const phoneBook = await addTestBook(phone, { fileHash: SHARED_FILE_HASH });
    await runSync(phone, store);
    await deleteBook(phone, phoneBook.id);

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([{ id: highlightId }]);
});
