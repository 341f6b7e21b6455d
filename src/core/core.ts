import type { Database } from '@/database/database';
import { CONTENT_MIGRATIONS, LIBRARY_MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import type { Clock, FileStore, StorageServices } from '@/platform/storage';
import { loadPreferences, type Preferences } from './preferences';

/** The app's open storage. Feature logic takes it as an argument and needs no React. */
export interface Core {
    /** Everything that the user made: books, positions, marks, collections and statistics. */
    readonly libraryDatabase: Database;
    /** Converted output and the search index. Its writes never delay a write to the library. */
    readonly contentDatabase: Database;
    readonly files: FileStore;
    readonly preferences: Preferences;
    readonly clock: Clock;
    createId(): string;
}

export async function openCore(services: StorageServices): Promise<Core> {
    const open = async (fileName: string, migrations: readonly string[]): Promise<Database> =>
        openDatabase(await services.openDatabase(fileName), migrations);
    const [libraryDatabase, contentDatabase, preferences] = await Promise.all([
        open('library.db', LIBRARY_MIGRATIONS),
        open('content.db', CONTENT_MIGRATIONS),
        loadPreferences(services.keyValueStore),
    ]);
    const { files, clock, createId } = services;
    return { libraryDatabase, contentDatabase, preferences, files, clock, createId };
}
