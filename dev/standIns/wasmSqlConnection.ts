import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '@/platform/storage';

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/**
 * Adapts SQLite in WebAssembly, the same version as the phone's, for Node and the browser. It binds
 * every number as a REAL, as expo-sqlite does on iOS.
 */
export function createWasmSqlConnection(
    { capi, wasm }: Sqlite3Static,
    database: Database,
): SqlConnection {
    /** Takes a text's length from SQLite. `statement.get` would count its bytes in JavaScript. */
    function readColumn(statement: PreparedStatement, columnIndex: number): unknown {
        const pointer = statement.pointer!;
        if (capi.sqlite3_column_type(pointer, columnIndex) !== capi.SQLITE_TEXT)
            return statement.get(columnIndex);
        const address = capi.sqlite3_column_blob(pointer, columnIndex);
        const byteCount = capi.sqlite3_column_bytes(pointer, columnIndex);
        return textDecoder.decode(wasm.heap8u().subarray(address, address + byteCount));
    }

    function readRows(statement: PreparedStatement): unknown[] {
        const rows = [];
        let columnNames: string[] | undefined;
        while (statement.step()) {
            columnNames ??= statement.getColumnNames();
            const row: Record<string, unknown> = {};
            columnNames.forEach((name, index) => (row[name] = readColumn(statement, index)));
            rows.push(row);
        }
        return rows;
    }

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
                return readRows(statement);
            } finally {
                statement.finalize();
            }
        },
    };
}
