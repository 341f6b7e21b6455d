import type { SqlExecutor } from './database';

/** In bytes. `freeSize` is the part of the file that deleted rows left unused. */
export interface DatabaseSize {
    readonly usedSize: number;
    readonly freeSize: number;
}

export async function measureDatabase(executor: SqlExecutor): Promise<DatabaseSize> {
    const size = await executor.selectOne<DatabaseSize>(
        `SELECT (page_count - freelist_count) * page_size AS usedSize, freelist_count * page_size AS freeSize
         FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    );
    if (!size) throw new Error('the page count pragmas returned no row');
    return size;
}

/**
 * Shrinks the file by its `freeSize`. The commit that sets FULL mode releases every free page, while
 * `PRAGMA incremental_vacuum` releases one for each step and a driver may step it only once.
 */
export async function releaseFreePages(executor: SqlExecutor): Promise<void> {
    await executor.run('PRAGMA auto_vacuum = FULL');
    await executor.run('PRAGMA auto_vacuum = INCREMENTAL');
}
