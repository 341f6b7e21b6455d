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

/** Shrinks the file by its `freeSize`. */
export function releaseFreePages(executor: SqlExecutor): Promise<void> {
    return executor.run('PRAGMA incremental_vacuum');
}
