import { gunzipSync, gzipSync } from 'node:zlib';
import type { Database } from '@sqlite.org/sqlite-wasm';
import { loadSqlite } from '../node/nodeSqlite';

export const DATABASE_FILE_NAMES = ['library.db', 'content.db'];

/** Returns the database's file, compressed with gzip. */
export async function exportDatabase(database: Database): Promise<Uint8Array> {
    return gzipSync((await loadSqlite()).capi.sqlite3_js_db_export(database));
}

/** Opens the result of `exportDatabase` in memory. */
export async function importDatabase(compressedBytes: Uint8Array): Promise<Database> {
    const { oo1, capi, wasm } = await loadSqlite();
    const bytes = gunzipSync(compressedBytes);
    const database = new oo1.DB(':memory:');
    const pointer = wasm.alloc(bytes.length);
    wasm.heap8u().set(bytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
        capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
    );
    return database;
}
