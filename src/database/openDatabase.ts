import { AppError } from '@/domain/errors';
import type { SqlConnection } from '@/platform/storage';
import { createDatabase, runInTransaction, type Database } from './database';

/**
 * Configures `connection` and applies the migrations that it lacks, each in its own transaction.
 * `migrations[n]` takes the schema from version n to n + 1. A failure changes nothing.
 */
export async function openDatabase(
    connection: SqlConnection,
    migrations: readonly string[],
): Promise<Database> {
    // auto_vacuum takes effect only in a new file, and only before WAL mode is set.
    await connection.executeScript(
        'PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON',
    );
    const [row] = await connection.execute('PRAGMA user_version', []);
    const version = (row as { user_version: number }).user_version;
    if (version > migrations.length) {
        throw new AppError(
            'databaseTooNew',
            `schema version ${version} exceeds supported version ${migrations.length}`,
        );
    }
    for (const [index, migration] of migrations.entries()) {
        if (index < version) continue;
        await runInTransaction(connection, () =>
            connection.executeScript(`${migration}; PRAGMA user_version = ${index + 1}`),
        );
    }
    return createDatabase(connection);
}
