import type { SqlConnection, SqlValue } from '@/platform/storage';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';

export type SqlParameter = SqlValue | boolean;

/** A database or an open transaction. Repositories take one as their first argument. */
export interface SqlExecutor {
    selectAll<Row>(sql: string, parameters?: readonly SqlParameter[]): Promise<Row[]>;
    selectOne<Row>(sql: string, parameters?: readonly SqlParameter[]): Promise<Row | null>;
    run(sql: string, parameters?: readonly SqlParameter[]): Promise<void>;
}

export interface Database extends SqlExecutor {
    /**
     * Commits if `task` resolves and rolls back if it rejects. `task` must use only the executor it
     * is given: a call on the database itself waits for the transaction and so never returns.
     */
    runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
    /** Reports, after each commit, the tables that its statements named as their write target. */
    subscribe(listener: (changedTables: ReadonlySet<string>) => void): Unsubscribe;
}

const WRITE_TARGET_PATTERN =
    /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/i;

function toSqlValue(parameter: SqlParameter): SqlValue {
    return typeof parameter === 'boolean' ? Number(parameter) : parameter;
}

function createExecutor(
    execute: (sql: string, values: SqlValue[]) => Promise<unknown[]>,
): SqlExecutor {
    async function selectAll<Row>(
        sql: string,
        parameters: readonly SqlParameter[] = [],
    ): Promise<Row[]> {
        return (await execute(sql, parameters.map(toSqlValue))) as Row[];
    }
    return {
        selectAll,
        async selectOne<Row>(sql: string, parameters?: readonly SqlParameter[]) {
            return (await selectAll<Row>(sql, parameters))[0] ?? null;
        },
        async run(sql, parameters) {
            await selectAll(sql, parameters);
        },
    };
}

export function createDatabase(connection: SqlConnection): Database {
    const enqueue = createSerialQueue();
    const changes = createEmitter<ReadonlySet<string>>();

    /** Gives `task` exclusive use of the connection, then reports the tables that it wrote. */
    function runExclusively<Result>(
        task: (execute: SqlConnection['execute']) => Promise<Result>,
    ): Promise<Result> {
        return enqueue(async () => {
            const changedTables = new Set<string>();
            const result = await task((sql, values) => {
                const table = WRITE_TARGET_PATTERN.exec(sql)?.[1];
                if (table) changedTables.add(table);
                return connection.execute(sql, values);
            });
            if (changedTables.size > 0) changes.emit(changedTables);
            return result;
        });
    }

    return {
        ...createExecutor((sql, values) => runExclusively((execute) => execute(sql, values))),
        runTransaction: (task) =>
            runExclusively((execute) =>
                runInTransaction(connection, () => task(createExecutor(execute))),
            ),
        subscribe: changes.subscribe,
    };
}

export async function runInTransaction<Result>(
    connection: SqlConnection,
    task: () => Promise<Result>,
): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
        const result = await task();
        await connection.executeScript('COMMIT');
        return result;
    } catch (error) {
        // SQLite rolls back by itself on a full disk, and then ROLLBACK fails and would hide `error`.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
