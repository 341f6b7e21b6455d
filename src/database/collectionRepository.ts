import type { Collection } from '@/domain/collection';
import type { SqlExecutor } from './database';
import { updateRowById } from './sql';

export function listCollections(executor: SqlExecutor): Promise<Collection[]> {
    return executor.selectAll(
        `SELECT id, name, sortOrder, createdAt FROM collections WHERE deletedAt IS NULL
         ORDER BY sortOrder, createdAt, id`,
    );
}

/** Inserts the collection after all others. */
export function insertCollection(
    executor: SqlExecutor,
    { id, name }: Pick<Collection, 'id' | 'name'>,
    createdAt: number,
): Promise<void> {
    return executor.run(
        `INSERT INTO collections (id, name, sortOrder, createdAt, modifiedAt)
         SELECT ?, ?, coalesce(max(sortOrder) + 1, 0), ?, ? FROM collections`,
        [id, name, createdAt, createdAt],
    );
}

export function updateCollection(
    executor: SqlExecutor,
    collectionId: string,
    changes: Partial<Pick<Collection, 'name' | 'sortOrder'>>,
    modifiedAt: number,
): Promise<void> {
    return updateRowById(executor, 'collections', collectionId, { ...changes, modifiedAt });
}

export function tombstoneCollection(
    executor: SqlExecutor,
    collectionId: string,
    deletedAt: number,
): Promise<void> {
    return updateRowById(executor, 'collections', collectionId, {
        deletedAt,
        modifiedAt: deletedAt,
    });
}
