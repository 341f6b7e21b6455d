import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Core } from '@/core/core';
import { removeConvertedOutput } from '@/core/removeContent';
import { findBook } from '@/database/bookRepository';
import type { Database } from '@/database/database';
import { createSearchIndexer } from './searchIndexer';

const LONG_BOOK = Array<string>(60).fill('The tide turned again.');

async function countRows({ contentDatabase }: Core, source: string) {
    return (
        await contentDatabase.selectOne<{ rowCount: number }>(
            `SELECT count(*) AS rowCount FROM ${source}`,
        )
    )?.rowCount;
}

function fillDiskAfterFirstTransaction(core: Core): Core {
    let transactionCount = 0;
    const runTransaction: Database['runTransaction'] = (task) =>
        transactionCount++ === 0
            ? core.contentDatabase.runTransaction(task)
            : Promise.reject(new Error('database or disk is full'));
    return { ...core, contentDatabase: { ...core.contentDatabase, runTransaction } };
}

test('marks a book as indexed', async () => {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, ['Some text.']);

    await createSearchIndexer(core).indexPendingBooks();

    expect(await findBook(core.libraryDatabase, book.id)).toMatchObject({ isIndexed: true });
});

test('reports why indexing stopped', async () => {
    const core = await createTestCore();
    await addTestBookWithText(core, LONG_BOOK);
    const indexer = createSearchIndexer(fillDiskAfterFirstTransaction(core));

    await indexer.indexPendingBooks();

    expect(indexer.failure.getState()).toBe('storageFull');
});

test('resumes an interrupted book and indexes each chunk once', async () => {
    const core = await createTestCore();
    await addTestBookWithText(core, LONG_BOOK);
    await createSearchIndexer(fillDiskAfterFirstTransaction(core)).indexPendingBooks();

    await createSearchIndexer(core).indexPendingBooks();

    expect(await countRows(core, `search_index('tide')`)).toBe(
        await countRows(core, 'text_chunks'),
    );
});

test('removes the entries of one book with its converted output', async () => {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, LONG_BOOK);
    await addTestBookWithText(core, ['Another tide.']);
    await createSearchIndexer(core).indexPendingBooks();

    await removeConvertedOutput(core, book.contentId);

    expect(await countRows(core, `search_index('tide')`)).toBe(1);
});

test('rebuilds an index that lost its entries', async () => {
    const core = await createTestCore();
    await addTestBookWithText(core, ['The tide.']);
    const indexer = createSearchIndexer(core);
    await indexer.indexPendingBooks();
    await core.contentDatabase.run('DELETE FROM search_index');

    await indexer.rebuildIndex();

    expect(await countRows(core, `search_index('tide')`)).toBe(1);
});
