import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { FakeSyncStore } from '@dev/FakeSyncStore';
import { fillSampleLibrary, readSessionTitles } from '@dev/releaseFixtures/fillSampleLibrary';
import {
    addTestHighlight,
    openFaultyCore,
    readLibrarySnapshot,
    SHARED_FILE_HASH,
} from '@dev/testing/syncDevice';
import { addTestBook, listLiveBooks } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Core } from '@/core/core';
import { deleteHighlight, listHighlights, updateHighlight } from '@/database/highlightRepository';
import { saveSession } from '@/database/sessionRepository';
import { getErrorCode } from '@/domain/errors';
import { runSync } from '@/features/sync/engine/runSync';
import { BACKUP_BATCH_SIZE, joinLines } from './backupFormat';
import { checkBackupSize, readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

async function createBackupText(core: Core): Promise<string> {
    await writeBackup(core, 'backup');
    return core.files.readText('backup');
}

async function createSource() {
    const source = await createTestCore();
    await fillSampleLibrary(source);
    return { source, text: await createBackupText(source) };
}

async function restoreFile(core: Core, contents: string | Uint8Array): Promise<void> {
    await core.files.write('picked', contents);
    await restoreBackup(core, await readBackup(core, 'picked'));
}

/** Resolves to the error code, or to `restored`. */
function attemptRestore(core: Core, contents: string | Uint8Array): Promise<string> {
    return restoreFile(core, contents).then(() => 'restored', getErrorCode);
}

async function readAllData(core: Core) {
    return { ...(await readLibrarySnapshot(core)), sessions: await readSessionTitles(core) };
}

test('a restore on a new device gives the same library and statistics', async () => {
    const { source, text } = await createSource();
    const target = await createTestCore();

    await restoreFile(target, text);

    expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('a restore on the device that made the backup changes nothing', async () => {
    const { source, text } = await createSource();
    const expected = await readAllData(source);

    await restoreFile(source, text);

    expect(await readAllData(source)).toEqual(expected);
});

test('a restore joins a book that the library has, and keeps its file and marks', async () => {
    const { text } = await createSource();
    const target = await createTestCore();
    const book = await addTestBook(target, { fileHash: SHARED_FILE_HASH });
    await addTestHighlight(target, book.id);

    await restoreFile(target, text);

    expect(await listLiveBooks(target)).toMatchObject([{ id: book.id, status: 'ready' }]);
    expect(await listHighlights(target.libraryDatabase, book.id)).toHaveLength(2);
});

test('an edit made after the backup is kept', async () => {
    const { source, text } = await createSource();
    await updateHighlight(
        source.libraryDatabase,
        'highlight',
        { note: 'Newer' },
        source.clock.now(),
    );

    await restoreFile(source, text);

    expect(await listHighlights(source.libraryDatabase)).toMatchObject([{ note: 'Newer' }]);
});

test('a restore deletes nothing that was deleted on the other device', async () => {
    const { source, text } = await createSource();
    const target = await createTestCore();
    await restoreFile(target, text);
    await deleteHighlight(source.libraryDatabase, 'highlight', source.clock.now());

    await restoreFile(target, await createBackupText(source));

    expect(await listHighlights(target.libraryDatabase)).toHaveLength(1);
});

test('the library answers queries while a large backup is being restored', async () => {
    const source = await createTestCore();
    const { id } = await addTestBook(source);
    for (let count = 0; count < BACKUP_BATCH_SIZE; count += 1) await addTestHighlight(source, id);
    await writeBackup(source, 'backup');
    const target = await createTestCore();

    const restoration = restoreBackup(target, await readBackup(source, 'backup'));
    const highlights = await listHighlights(target.libraryDatabase);
    await restoration;

    expect(highlights.length).toBeLessThan(BACKUP_BATCH_SIZE);
});

test('a backup restores although sessions were saved while it was being written', async () => {
    const { source } = await createSource();
    let remainingSessionCount = 6;
    async function readNewBook(): Promise<void> {
        const { id: bookId } = await addTestBook(source);
        const totals = { seconds: 60, pagesTurned: 1, progressPctRead: 1 };
        const session = { id: source.createId(), bookId, startedAt: 0, endedAt: 60_000, ...totals };
        await saveSession(source.libraryDatabase, session);
    }
    const write: Core['files']['write'] = async (...parameters) => {
        if (remainingSessionCount-- > 0) await readNewBook();
        await source.files.write(...parameters);
    };

    const text = await createBackupText({ ...source, files: { ...source.files, write } });

    expect(await attemptRestore(await createTestCore(), text)).toBe('restored');
});

test('restored data syncs', async () => {
    const { source, text } = await createSource();
    const [target, otherDevice] = [await createTestCore(), await createTestCore()];
    const store = new FakeSyncStore();
    await restoreFile(target, text);

    await runSync(target, store);
    await runSync(otherDevice, store);

    expect(await readLibrarySnapshot(otherDevice)).toEqual(await readLibrarySnapshot(source));
});

test('a backup saved with a byte order mark and CRLF line endings restores', async () => {
    const { text } = await createSource();

    expect(
        await attemptRestore(await createTestCore(), `\uFEFF${text.replaceAll('\n', '\r\n')}`),
    ).toBe('restored');
});

test.each([
    ['empty', () => '', 'backupDamaged'],
    ['another kind of file', () => 'PK\u0003\u0004', 'backupDamaged'],
    ['cut short', (text: string) => text.slice(0, text.lastIndexOf('{"sha256"')), 'backupDamaged'],
    [
        'changed inside a note',
        (text: string) => text.replace('Low water', 'Low wafer'),
        'backupDamaged',
    ],
    [
        'from a newer version',
        (text: string) => text.replace('"version":1', '"version":2'),
        'backupTooNew',
    ],
])(
    'a backup that is %s is refused and changes nothing',
    async (_description, changeText, errorCode) => {
        const { text } = await createSource();
        const target = await createTestCore();
        const expected = await readAllData(target);

        expect(await attemptRestore(target, changeText(text))).toBe(errorCode);
        expect(await readAllData(target)).toEqual(expected);
    },
);

test('no backup is made of data that a restore would refuse', async () => {
    const { source } = await createSource();
    await source.libraryDatabase.run(`UPDATE highlights SET startLocator = 'invalid'`);

    await expect(createBackupText(source)).rejects.toThrow('does not satisfy its schema');
});

test('a file over the size limit is refused', () => {
    expect(() => checkBackupSize(2 ** 30)).toThrow(
        expect.objectContaining({ code: 'formatLimitExceeded' }),
    );
});

test('a backup with any byte changed is refused', async () => {
    const bytes = Buffer.from((await createSource()).text.trimEnd());
    const target = await createTestCore();
    const property = fc.asyncProperty(
        fc.nat(bytes.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
            const damaged = bytes.map((byte, byteIndex) =>
                byteIndex === index ? byte ^ mask : byte,
            );
            expect(await attemptRestore(target, damaged)).toMatch(/^backup(Damaged|TooNew)$/);
        },
    );

    await fc.assert(property, { numRuns: 200, seed: 1 });
});

test('a backup with a valid checksum and any value replaced restores or is refused as damaged', async () => {
    const lines = (await createSource()).text.trim().split('\n').slice(0, -1);
    const target = await createTestCore();
    const values = fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom('', '\0', '\ud800', 'x'.repeat(3000), -1, 1e300, 0.5),
    );
    const property = fc.asyncProperty(
        fc.integer({ min: 1, max: lines.length - 1 }),
        fc.nat(),
        values,
        async (lineIndex, fieldNumber, value) => {
            const line = JSON.parse(lines[lineIndex]!) as Record<string, Record<string, unknown>>;
            const fields = [line, line.data ?? line.session ?? line.statisticsBook ?? {}].flatMap(
                (owner) =>
                    Object.keys(owner).map((name) => ({
                        owner: owner as Record<string, unknown>,
                        name,
                    })),
            );
            // A record that loses to the one restored in an earlier run would never reach its table.
            if ('modifiedAt' in line)
                Object.assign(line, { modifiedAt: target.clock.now() + 1000 });
            target.clock.advance(1000);
            const { owner, name } = fields[fieldNumber % fields.length]!;
            owner[name] = value;
            const body = joinLines(lines.with(lineIndex, JSON.stringify(line)));
            const sha256 = createHash('sha256').update(body).digest('hex');

            expect(await attemptRestore(target, body + JSON.stringify({ sha256 }))).toMatch(
                /^(restored|backupDamaged)$/,
            );
            await listLiveBooks(target);
            await listHighlights(target.libraryDatabase);
        },
    );

    await fc.assert(property, { numRuns: 300, seed: 1 });
});

test('a restore that is killed at any statement is completed by the next one', async () => {
    const { source, text } = await createSource();
    const target = await openFaultyCore((await createTestCore()).storageServices);

    let outcome = '';
    for (let statementCount = 0; outcome !== 'restored'; statementCount += 1) {
        target.failAfter(statementCount, new Error('the app was killed'));
        outcome = await attemptRestore(target, text);
        target.stopFailing();
    }

    expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('a disk that fills during a restore is reported, and its batch is rolled back', async () => {
    const { source } = await createSource();
    const bookId = (await listLiveBooks(source))[0]!.id;
    for (let count = 0; count < 100; count += 1)
        await addTestHighlight(source, bookId, { note: 'x'.repeat(2000) });
    const target = await createTestCore();
    const expected = await readAllData(target);
    const size = await target.libraryDatabase.selectOne<{ page_count: number }>(
        'PRAGMA page_count',
    );
    await target.libraryDatabase.run(`PRAGMA max_page_count = ${size!.page_count + 10}`);

    expect(await attemptRestore(target, await createBackupText(source))).toBe('storageFull');
    expect(await readAllData(target)).toEqual(expected);
});
