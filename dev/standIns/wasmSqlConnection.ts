import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '@/platform/storage';

/** Adapts SQLite in WebAssembly, the same version as the phone's, for Node and the browser. */
export function createWasmSqlConnection(database: Database): SqlConnection {
    return {
        async executeScript(sql) {
            database.exec(sql);
        },
        async execute(sql, parameters) {
            const rows = database.selectObjects(
                sql,
                parameters.length > 0 ? parameters : undefined,
            );
            return rows.map((row) => ({ ...row }));
        },
    };
}
