import type { Database as WasmDatabase, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqlConnection, StorageServices } from '@/platform/storage';
import { loadSqlite } from '../node/nodeSqlite';
import { createNodeStorageServices } from '../node/nodeStorageServices';
import { openFaultyCore, type FaultyCore } from '../testing/syncDevice';

/** Compiling a statement with its triggers costs more than running it, so each is compiled once. */
function createCachingConnection(database: WasmDatabase): SqlConnection {
    const statements = new Map<string, { statement: PreparedStatement; columns: string[] }>();
    return {
        executeScript: async (sql) => void database.exec(sql),
        async execute(sql, parameters) {
            let cached = statements.get(sql);
            if (!cached) {
                const statement = database.prepare(sql);
                const columns = statement.columnCount > 0 ? statement.getColumnNames() : [];
                statements.set(sql, (cached = { statement, columns }));
            }
            const { statement, columns } = cached;
            const rows: unknown[] = [];
            try {
                if (parameters.length > 0) statement.bind(parameters);
                while (statement.step()) {
                    rows.push(
                        Object.fromEntries(
                            columns.map((name, index) => [name, statement.get(index)]),
                        ),
                    );
                }
            } finally {
                statement.reset();
            }
            return rows;
        },
    };
}

/** Each table precedes the tables that it refers to. */
const TABLES = [
    'book_tags',
    'book_collections',
    'queue_items',
    'books',
    'tags',
    'collections',
    'sync_records',
    'sync_outbox',
];

export interface SimulatedDevice {
    /** Empties the device and starts the app on it, with `getTime` as its clock. */
    install(getTime: () => number): Promise<FaultyCore>;
}

/** The databases are reused between runs, since creating the schema would dominate a run. */
export async function createSimulatedDevice(name: string): Promise<SimulatedDevice> {
    const sqlite = await loadSqlite();
    const library = createCachingConnection(new sqlite.oo1.DB(':memory:'));
    const content = createCachingConnection(new sqlite.oo1.DB(':memory:'));
    return {
        async install(getTime) {
            let idCount = 0;
            const nodeServices = createNodeStorageServices(path.join(tmpdir(), 'inkleaf-unused'));
            const services: StorageServices = {
                ...nodeServices,
                openDatabase: async (fileName) => (fileName === 'library.db' ? library : content),
                files: { ...nodeServices.files, remove: async () => undefined },
                clock: { now: getTime, schedule: () => () => undefined },
                createId: () => `${name}-${(idCount += 1)}`,
            };
            const core = await openFaultyCore(services);
            for (const table of TABLES) await library.execute(`DELETE FROM ${table}`, []);
            await library.execute(
                'UPDATE sync_state SET installationId = ?, changeTag = NULL, appSettingsJson = NULL',
                [name],
            );
            return core;
        },
    };
}
