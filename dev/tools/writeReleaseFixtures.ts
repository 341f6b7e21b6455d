// Writes the databases and a backup of this release, which every later release must open.
// Usage: tsx dev/tools/writeReleaseFixtures.ts
import path from 'node:path';
import { openCore } from '@/core/core';
import { writeBackup } from '@/features/backup/writeBackup';
import { version } from '../../package.json';
import { loadSqlite } from '../node/nodeSqlite';
import { createNodeStorageServices } from '../node/nodeStorageServices';
import { DATABASE_FILE_NAMES, exportDatabase } from '../releaseFixtures/databaseFiles';
import { fillSampleLibrary } from '../releaseFixtures/fillSampleLibrary';
import { createWasmSqlConnection } from '../standIns/wasmSqlConnection';
import { createFakeClock } from '../testing/fakeClock';

async function writeReleaseFixtures(outputDirectory: string): Promise<void> {
    const sqlite = await loadSqlite();
    const databases = new Map(
        DATABASE_FILE_NAMES.map((name) => [name, new sqlite.oo1.DB(':memory:')]),
    );
    const core = await openCore({
        ...createNodeStorageServices(outputDirectory),
        openDatabase: async (fileName) => createWasmSqlConnection(sqlite, databases.get(fileName)!),
        clock: createFakeClock(),
    });
    await fillSampleLibrary(core);
    await writeBackup(core, 'backup.inkleaf');
    for (const [fileName, database] of databases) {
        await core.files.write(`${fileName}.gz`, await exportDatabase(database));
    }
    console.log(`Wrote ${outputDirectory}`);
}

void writeReleaseFixtures(path.join(__dirname, '../releaseFixtures/releases', version));
