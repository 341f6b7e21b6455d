import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '@/platform/storage';
import { createWasmSqlConnection } from '../standIns/wasmSqlConnection';

type InitializeSqlite = (options: object) => Promise<Sqlite3Static>;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** The package is ESM only, which Jest's `require` cannot load and Node's own can. */
export function loadSqlite(): Promise<Sqlite3Static> {
    if (!sqlitePromise) {
        const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
        const { default: initializeSqlite } = nodeRequire('@sqlite.org/sqlite-wasm') as {
            default: InitializeSqlite;
        };
        sqlitePromise = initializeSqlite({
            print: () => undefined,
            printErr: () => undefined,
        }).then((sqlite) => {
            // The library logs each failed statement in full, as well as throwing its error.
            Object.assign(sqlite.config, { warn: () => undefined });
            return sqlite;
        });
    }
    return sqlitePromise;
}

export async function openMemoryConnection(): Promise<SqlConnection> {
    const sqlite = await loadSqlite();
    return createWasmSqlConnection(sqlite, new sqlite.oo1.DB(':memory:'));
}
