import { createSortKey } from '@/domain/sortKey';
import { createTagNameKey, type Tag } from '@/domain/tag';
import type { SqlExecutor } from './database';
import { insertRows, updateRowById } from './sql';

/** Returns the tags in alphabetical order. */
export async function listTags(executor: SqlExecutor): Promise<Tag[]> {
    const tags = await executor.selectAll<Tag>('SELECT id, name FROM tags WHERE deletedAt IS NULL');
    return tags
        .map((tag) => ({ tag, sortKey: createSortKey(tag.name) }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ tag }) => tag);
}

/** Ignores case, in any script. */
export function findTagByName(executor: SqlExecutor, name: string): Promise<Tag | null> {
    return executor.selectOne('SELECT id, name FROM tags WHERE nameKey = ? AND deletedAt IS NULL', [
        createTagNameKey(name),
    ]);
}

export function insertTag(
    executor: SqlExecutor,
    { id, name }: Tag,
    modifiedAt: number,
): Promise<void> {
    return insertRows(executor, 'tags', [
        { id, name, nameKey: createTagNameKey(name), modifiedAt },
    ]);
}

export function updateTag(
    executor: SqlExecutor,
    { id, name }: Tag,
    modifiedAt: number,
): Promise<void> {
    return updateRowById(executor, 'tags', id, {
        name,
        nameKey: createTagNameKey(name),
        modifiedAt,
    });
}

export function tombstoneTag(
    executor: SqlExecutor,
    tagId: string,
    deletedAt: number,
): Promise<void> {
    return updateRowById(executor, 'tags', tagId, { deletedAt, modifiedAt: deletedAt });
}
