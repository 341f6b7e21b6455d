import { createTestCore } from '@dev/testing/testCore';
import {
    createRequest,
    importBook,
    startImporter,
    waitForQuestion,
} from '@dev/testing/testImporter';
import type { Core } from '@/core/core';
import { sweepStorage } from '@/features/import/sweepStorage';
import { pdfPasswords } from '@/features/reader/pdfView/pdfPasswords';
import { parseLibraryQuery } from './libraryQuery';
import { loadSearchCatalog } from './searchCatalog';
import { createSearchIndexer } from './searchIndexer';
import { searchLibrary } from './searchLibrary';

async function createTestContext() {
    const core = await createTestCore();
    const importer = await startImporter(core);
    const indexer = createSearchIndexer(core);
    indexer.start();
    async function waitUntilIndexed(): Promise<void> {
        await importer.waitUntilIdle();
        await indexer.indexPendingBooks();
    }
    return { core, importer, waitUntilIndexed };
}

async function listTextStates(core: Core): Promise<string[]> {
    return (await loadSearchCatalog(core)).entries.map((entry) => entry.textState);
}

async function countResults(core: Core, input: string): Promise<number> {
    return (await searchLibrary(core, parseLibraryQuery(input)!)).results.length;
}

test('indexes only the new text of a work that is updated in place', async () => {
    const { core, importer, waitUntilIndexed } = await createTestContext();
    const metadata = { workId: '7' };
    await importBook(core, importer, { metadata, chapters: ['A heron.'] });
    await waitUntilIndexed();

    await importBook(core, importer, { metadata, chapters: ['A cormorant.'] });
    await waitUntilIndexed();

    expect(await listTextStates(core)).toEqual(['indexed']);
    expect([await countResults(core, 'heron'), await countResults(core, 'cormorant')]).toEqual([
        0, 1,
    ]);
});

test('counts a book as indexing while its lost output waits to be rebuilt', async () => {
    const { core, importer, waitUntilIndexed } = await createTestContext();
    await importBook(core, importer, {});
    await waitUntilIndexed();
    await core.contentDatabase.run('DELETE FROM contents');

    await sweepStorage(core, { temporaryNames: [], newContentIds: new Set() });

    expect(await listTextStates(core)).toEqual(['indexing']);
});

test('counts a PDF that waits for its password as not searchable', async () => {
    const { core, importer, waitUntilIndexed } = await createTestContext();
    const outcome = importer.importFile(await createRequest(core, { password: 'salt' }));
    (await waitForQuestion(importer)).answer({ isAccepted: true, password: 'salt' });
    await outcome;
    await waitUntilIndexed();
    await core.contentDatabase.run('DELETE FROM contents');
    pdfPasswords.clear();

    await (await startImporter(core)).waitUntilIdle();

    expect(await listTextStates(core)).toEqual(['notSearchable']);
});
