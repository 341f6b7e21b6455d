import { addTestHighlight, readLibrarySnapshot } from '@dev/testing/syncDevice';
import { createDevicePair, createPairWithBook } from '@dev/testing/syncPair';
import { APP_SETTINGS, updateAppSettings } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { bookTagRepository } from '@/database/bookTagRepository';
import { deleteHighlight, listHighlights, updateHighlight } from '@/database/highlightRepository';
import { insertTag, updateTag } from '@/database/tagRepository';
import { runMergeTransaction } from './mergeTransaction';
import { runSync } from './runSync';

async function addTag(core: Core, bookId: string, name: string): Promise<string> {
    const id = core.createId();
    await insertTag(core.libraryDatabase, { id, name }, core.clock.now());
    await bookTagRepository.addLinks(core.libraryDatabase, id, [bookId], core.clock.now());
    return id;
}

async function createPairWithHighlight() {
    const pair = await createPairWithBook();
    const highlightId = await addTestHighlight(pair.phone, pair.phoneBookId);
    await pair.syncBoth();
    const writeNote = (core: Core, note: string) =>
        updateHighlight(core.libraryDatabase, highlightId, { note }, core.clock.now());
    return { ...pair, highlightId, writeNote };
}

test('marks made offline on two devices all survive', async () => {
    const { phone, tablet, phoneBookId, tabletBookId, syncBoth } = await createPairWithBook();
    await addTestHighlight(phone, phoneBookId);
    await addTestHighlight(tablet, tabletBookId);

    await syncBoth();

    expect(await listHighlights(phone.libraryDatabase)).toHaveLength(2);
    expect(await listHighlights(tablet.libraryDatabase)).toHaveLength(2);
});

test('a deleted highlight stays deleted after sync', async () => {
    const { phone, tablet, highlightId, syncBoth } = await createPairWithHighlight();
    await deleteHighlight(tablet.libraryDatabase, highlightId, tablet.clock.now());

    await syncBoth();
    await syncBoth();

    expect(await listHighlights(phone.libraryDatabase)).toEqual([]);
    expect(await listHighlights(tablet.libraryDatabase)).toEqual([]);
});

test('the later of two concurrent edits wins', async () => {
    const { phone, tablet, writeNote, advanceClocks, syncBoth } = await createPairWithHighlight();
    advanceClocks(1000);
    await writeNote(tablet, 'Earlier');
    advanceClocks(1000);
    await writeNote(phone, 'Later');

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([{ note: 'Later' }]);
});

test('an edit on a slow clock beats the version that it replaced', async () => {
    const { phone, tablet, writeNote, syncBoth } = await createPairWithHighlight();
    phone.clock.advance(86_400_000);
    await writeNote(phone, 'Replaced');
    await syncBoth();
    await writeNote(tablet, 'Current');

    await syncBoth();

    expect(await listHighlights(phone.libraryDatabase)).toMatchObject([{ note: 'Current' }]);
});

test('an edit made while its record is being pushed is pushed too', async () => {
    const { phone, tablet, store, writeNote } = await createPairWithHighlight();
    await writeNote(phone, 'In flight');
    const push = store.push.bind(store);
    store.push = async (records) => {
        store.push = push;
        await writeNote(phone, 'Current');
        await runMergeTransaction(phone);
        return push(records);
    };

    await runSync(phone, store);
    await runSync(tablet, store);

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([{ note: 'Current' }]);
});

test('tags of the same name merge', async () => {
    const { phone, tablet, phoneBookId, tabletBookId, syncBoth } = await createPairWithBook();
    await addTag(phone, phoneBookId, 'Sea');
    await addTag(tablet, tabletBookId, 'sea');

    await syncBoth();

    expect(await readLibrarySnapshot(phone)).toMatchObject({
        tags: [{ nameKey: 'sea' }],
        bookTags: [{ nameKey: 'sea' }],
    });
});

test('a renamed tag keeps its books', async () => {
    const { phone, tablet, phoneBookId, syncBoth } = await createPairWithBook();
    const id = await addTag(phone, phoneBookId, 'Sea');
    await syncBoth();
    await updateTag(phone.libraryDatabase, { id, name: 'Ocean' }, phone.clock.now());

    await syncBoth();

    expect(await readLibrarySnapshot(tablet)).toMatchObject({
        tags: [{ name: 'Ocean' }],
        bookTags: [{ nameKey: 'ocean' }],
    });
});

test('long tags in any script get distinct ids that CloudKit accepts', async () => {
    const { phone, store, phoneBookId, syncBoth } = await createPairWithBook();
    for (const ending of ['山', '川']) await addTag(phone, phoneBookId, '海'.repeat(29) + ending);

    await syncBoth();

    const ids = store.listRecords().map(({ id }) => id);
    expect(ids.filter((id) => /^[ -~]{1,255}$/.test(id))).toHaveLength(5);
});

test('app settings reach the other device', async () => {
    const { phone, tablet, syncBoth } = await createDevicePair();
    await updateAppSettings(phone, { discoveryEnabled: true });

    await syncBoth();

    expect(tablet.preferences.get(APP_SETTINGS).discoveryEnabled).toBe(true);
});

describe.each([
    ['malformed', (payload: string) => payload.slice(0, 40)],
    ['from a newer version', (payload: string) => payload.replace('"version":1', '"version":2')],
    ['outside a column’s limits', (payload: string) => payload.replace('"yellow"', '"violet"')],
])('a record that is %s', (_description, changePayload) => {
    async function createPairWithUnreadableRecord() {
        const pair = await createPairWithHighlight();
        const record = pair.store.listRecords().find(({ kind }) => kind === 'highlight')!;
        const unreadable = pair.store.writeRecord({
            ...record,
            payload: changePayload(record.payload),
        });
        return { ...pair, unreadable };
    }

    test('blocks no other record', async () => {
        const { phone, tablet, phoneBookId, syncBoth } = await createPairWithUnreadableRecord();
        await addTestHighlight(phone, phoneBookId);

        await syncBoth();

        expect(await listHighlights(tablet.libraryDatabase)).toHaveLength(2);
    });

    test('is not overwritten by a local edit', async () => {
        const { phone, store, unreadable, writeNote, syncBoth } =
            await createPairWithUnreadableRecord();
        await syncBoth();
        await writeNote(phone, 'Local');

        await syncBoth();

        expect(store.listRecords()).toContainEqual(unreadable);
    });
});
