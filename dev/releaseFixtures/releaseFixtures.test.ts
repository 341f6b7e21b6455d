import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openCore, type Core } from '@/core/core';
import { readChapterTexts } from '@/database/chapterTextRepository';
import { readBackup } from '@/features/backup/readBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { runSync } from '@/features/sync/engine/runSync';
import { FakeSyncStore } from '../FakeSyncStore';
import { loadSqlite } from '../node/nodeSqlite';
import { createWasmSqlConnection } from '../standIns/wasmSqlConnection';
import { readLibrarySnapshot } from '../testing/syncDevice';
import { listLiveBooks } from '../testing/testBooks';
import { createTestCore } from '../testing/testCore';
import { importDatabase } from './databaseFiles';
import { readSessionTitles } from './fillSampleLibrary';

const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

const EXPECTED_LIBRARY = {
    books: [{ title: 'The Salt Road', author: 'Mara Quill', favorite: 1 }],
    positions: [{ progressPct: 42 }],
    bookSettings: [{ theme: 'dark' }],
    highlights: [{ text: 'tide', note: 'Low water\n“海” 🌊' }],
    bookmarks: [{ label: 'Start' }],
    collections: [{ name: 'Summer' }],
    tags: [{ name: 'Sea' }],
    bookCollections: [{ collectionId: 'collection' }],
    bookTags: [{ nameKey: 'sea' }],
    queueItems: [{ title: 'Lamplight' }],
};

const EXPECTED_SESSIONS = [
    { title: 'The Salt Road', seconds: 600 },
    { title: 'Winter Orchard', seconds: 900 },
];

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', (release) => {
    const readFixture = (name: string) =>
        readFileSync(path.join(RELEASES_DIRECTORY, release, name));

    async function openReleaseCore(): Promise<Core> {
        return openCore({
            ...(await createTestCore()).storageServices,
            openDatabase: async (fileName) =>
                createWasmSqlConnection(
                    await loadSqlite(),
                    await importDatabase(readFixture(`${fileName}.gz`)),
                ),
        });
    }

    test('its library database opens with all its data', async () => {
        const core = await openReleaseCore();

        expect(await readLibrarySnapshot(core)).toMatchObject(EXPECTED_LIBRARY);
        expect(await readSessionTitles(core)).toEqual(EXPECTED_SESSIONS);
    });

    test('its content database opens with the text of its book', async () => {
        const core = await openReleaseCore();
        const contentId = (await listLiveBooks(core))[0]!.contentId!;

        expect(await readChapterTexts(core.contentDatabase, contentId, 0, 1)).toEqual([
            'The tide turned at noon.',
        ]);
    });

    test('its waiting changes sync to a new device', async () => {
        const [store, newDevice] = [new FakeSyncStore(), await createTestCore()];

        await runSync(await openReleaseCore(), store);
        await runSync(newDevice, store);

        expect(await readLibrarySnapshot(newDevice)).toMatchObject(EXPECTED_LIBRARY);
    });

    test('its backup restores', async () => {
        const core = await createTestCore();
        await core.files.write('backup', readFixture('backup.inkleaf'));

        await restoreBackup(core, await readBackup(core, 'backup'));

        expect(await readLibrarySnapshot(core)).toMatchObject(EXPECTED_LIBRARY);
        expect(await readSessionTitles(core)).toEqual(EXPECTED_SESSIONS);
    });
});
