import { openMemoryConnection } from '@dev/node/nodeSqlite';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const INSERT_NOTE = `INSERT INTO notes VALUES ('first')`;

async function openNotesDatabase() {
    const connection = await openMemoryConnection();
    return { connection, database: await openDatabase(connection, [CREATE_NOTES]) };
}

test('rolls back a transaction whose task rejects', async () => {
    const { database } = await openNotesDatabase();

    const result = database.runTransaction(async (transaction) => {
        await transaction.run(INSERT_NOTE);
        throw new Error('task failed');
    });

    await expect(result).rejects.toThrow('task failed');
    expect(await database.selectAll('SELECT * FROM notes')).toEqual([]);
});

test('keeps a concurrent write out of a transaction that rolls back', async () => {
    const { database } = await openNotesDatabase();

    await Promise.allSettled([
        database.runTransaction(() => Promise.reject(new Error('task failed'))),
        database.run(INSERT_NOTE),
    ]);

    expect(await database.selectAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('reports the changed tables once per commit', async () => {
    const { database } = await openNotesDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.runTransaction(async (transaction) => {
        await transaction.run(INSERT_NOTE);
        await transaction.run('DELETE FROM notes');
    });

    expect(listener.mock.calls).toEqual([[new Set(['notes'])]]);
});

test('applies only the migrations that the database lacks', async () => {
    const { connection } = await openNotesDatabase();

    const database = await openDatabase(connection, [CREATE_NOTES, INSERT_NOTE]);

    expect(await database.selectAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('keeps the data when a migration fails', async () => {
    const { connection, database } = await openNotesDatabase();
    await database.run(INSERT_NOTE);

    const result = openDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; INVALID']);

    await expect(result).rejects.toThrow('syntax error');
    expect(await database.selectAll('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('refuses a database from a newer release', async () => {
    const { connection } = await openNotesDatabase();

    await expect(openDatabase(connection, [])).rejects.toMatchObject({ code: 'databaseTooNew' });
});
