import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '@/platform/storage';

/**
 * Adapts SQLite in WebAssembly, the same version as the phone's, for Node and the browser. It binds
 * every number as a REAL, as expo-sqlite does on iOS.
 */
export function createWasmSqlConnection(
    { capi }: Sqlite3Static,
    database: Database,
): SqlConnection {
    return {
        async executeScript(sql) {
            database.exec(sql);
        },
        async execute(sql, parameters) {
            const statement = database.prepare(sql);
            try {
                parameters.forEach((value, index) => {
                    if (typeof value !== 'number') statement.bind(index + 1, value);
                    else capi.sqlite3_bind_double(statement.pointer!, index + 1, value);
                });
                const rows: unknown[] = [];
                while (statement.step()) rows.push(statement.get({}));
                return rows;
            } finally {
                statement.finalize();
            }
        },
    };
}
