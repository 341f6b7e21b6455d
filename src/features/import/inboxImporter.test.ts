import type { FakeFile } from '@dev/testing/fakeConverter';
import { listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { createRequest, startImporter } from '@dev/testing/testImporter';
import { createInboxImporter } from './inboxImporter';

async function createTestContext(file: FakeFile) {
    const core = await createTestCore();
    const importer = await startImporter(core);
    const remove = jest.fn(async () => undefined);
    const item = { id: 'item', files: [await createRequest(core, file)], remove };
    const inboxImporter = createInboxImporter(importer, {
        collectItems: async () => ({ items: [item], errors: [] }),
        subscribe: () => () => undefined,
    });
    return { core, importer, inboxImporter, remove };
}

test('imports an item once when launch and foreground both report it', async () => {
    const { core, inboxImporter, remove } = await createTestContext({});

    await Promise.all([inboxImporter.importNewItems(), inboxImporter.importNewItems()]);

    expect(await listLiveBooks(core)).toHaveLength(1);
    expect(remove).toHaveBeenCalledTimes(1);
});

test('keeps an item that failed for lack of space', async () => {
    const { inboxImporter, remove } = await createTestContext({ inspectionError: 'storageFull' });

    await inboxImporter.importNewItems();

    expect(remove).not.toHaveBeenCalled();
});

test('keeps an archive until the chosen entries are imported', async () => {
    const { importer, inboxImporter, remove } = await createTestContext({
        entries: { 'a.epub': {} },
    });
    const outcomes = inboxImporter.importNewItems();
    await new Promise<void>((resolve) =>
        importer.subscribe(() => importer.getState().tasks[0]?.outcome && resolve()),
    );
    expect(remove).not.toHaveBeenCalled();

    await importer.importArchiveEntries(importer.getState().archives[0]!.importId, ['a.epub']);

    expect(await outcomes).toMatchObject([{ kind: 'imported' }]);
    expect(remove).toHaveBeenCalled();
});

test('offers no retry for a file that has left the inbox', async () => {
    const { importer, inboxImporter } = await createTestContext({ inspectionError: 'unknown' });

    await inboxImporter.importNewItems();

    expect(importer.getState().tasks).toMatchObject([{ canRetry: false }]);
});
