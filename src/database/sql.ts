import type { SqlExecutor, SqlParameter } from './database';

type Columns = Readonly<Record<string, SqlParameter>>;

// Below SQLite's limit of 32,766 parameters in one statement.
const MAX_PARAMETER_COUNT = 30_000;

/** Tests membership in one parameter, which is a JSON array of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Inserts `rows`, which all have the same keys, in as few statements as SQLite allows. */
export async function insertRows(
    executor: SqlExecutor,
    table: string,
    rows: readonly Columns[],
    conflictClause = '',
): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    for (let start = 0; start < rows.length; start += batchSize) {
        const batch = rows.slice(start, start + batchSize);
        await executor.run(
            `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
            batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
        );
    }
}

/** Inserts `row`, or overwrites the given columns of the row with the same `keyColumns`. */
export function upsertRow(
    executor: SqlExecutor,
    table: string,
    keyColumns: readonly string[],
    row: Columns,
): Promise<void> {
    const assignments = Object.keys(row)
        .filter((column) => !keyColumns.includes(column))
        .map((column) => `${column} = excluded.${column}`);
    return insertRows(
        executor,
        table,
        [row],
        `ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
    );
}

export function updateRowById(
    executor: SqlExecutor,
    table: string,
    id: string,
    changes: Columns,
): Promise<void> {
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    return executor.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
        ...Object.values(changes),
        id,
    ]);
}

export function serializeJsonColumn(value: unknown): string | null {
    return value === null ? null : JSON.stringify(value);
}

export function parseJsonColumn<Value>(json: string | null): Value | null {
    return json === null ? null : (JSON.parse(json) as Value);
}

/** Resolves after one round trip to the database, during which queued events run. */
export function pingDatabase(executor: SqlExecutor): Promise<void> {
    return executor.run('SELECT 1');
}
