import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { deleteContent } from './contentRepository';
import { listPageCounts, savePageCounts } from './pageCountRepository';

async function createTestContext() {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, ['Salt.']);
    const database = core.contentDatabase;
    const save = (layoutKey: string) =>
        savePageCounts(database, contentId, { layoutKey, measurements: '[]' });
    const listKeys = async () =>
        (await listPageCounts(database, contentId)).map((row) => row.layoutKey);
    return { database, contentId, save, listKeys };
}

test('keeps the four layouts that were saved last', async () => {
    const { save, listKeys } = await createTestContext();

    for (const layoutKey of ['a', 'b', 'c', 'd', 'a', 'e']) await save(layoutKey);

    expect(await listKeys()).toEqual(['c', 'd', 'a', 'e']);
});

test('stores nothing for deleted content', async () => {
    const { database, contentId, save } = await createTestContext();
    await save('a');
    await deleteContent(database, contentId);

    await save('b');

    expect(await database.selectAll('SELECT * FROM page_counts')).toEqual([]);
});
