import type { Core } from '@/core/core';
import { bookCollectionRepository } from '@/database/bookCollectionRepository';
import { listBookIds } from '@/database/bookListing';
import { bookTagRepository } from '@/database/bookTagRepository';
import {
    insertCollection,
    listCollections,
    tombstoneCollection,
    updateCollection,
} from '@/database/collectionRepository';
import type { SqlExecutor } from '@/database/database';
import {
    findTagByName,
    insertTag,
    listTags,
    tombstoneTag,
    updateTag,
} from '@/database/tagRepository';
import type { BookGroup, GroupKind, GroupReference } from '@/domain/bookListing';
import { parseCollectionName } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { parseTagName, type Tag } from '@/domain/tag';

export const GROUP_TABLES = ['collections', 'tags', 'book_collections', 'book_tags'];

const LINK_REPOSITORIES = { collection: bookCollectionRepository, tag: bookTagRepository };

/** Returns the collections in the user's order, then the tags in alphabetical order. */
export async function listGroups({ libraryDatabase }: Core): Promise<BookGroup[]> {
    const [collections, tags] = await Promise.all([
        listCollections(libraryDatabase),
        listTags(libraryDatabase),
    ]);
    return [
        ...collections.map(({ id, name }): BookGroup => ({ kind: 'collection', id, name })),
        ...tags.map(({ id, name }): BookGroup => ({ kind: 'tag', id, name })),
    ];
}

/** Returns each group that has any of `bookIds`, by id, with how many of them it has. */
export async function countGroupLinks(
    { libraryDatabase }: Core,
    bookIds: readonly string[],
): Promise<Record<string, number>> {
    return {
        ...(await bookCollectionRepository.countLinks(libraryDatabase, bookIds)),
        ...(await bookTagRepository.countLinks(libraryDatabase, bookIds)),
    };
}

async function assertTagNameIsUnique(transaction: SqlExecutor, tag: Tag): Promise<void> {
    const existingTag = await findTagByName(transaction, tag.name);
    if (existingTag && existingTag.id !== tag.id)
        throw new AppError('tagExists', `tag ${existingTag.id} has the same nameKey`);
}

/** Creates a group that has `bookIds`. Throws `nameInvalid` or `tagExists`. */
export function createGroup(
    core: Core,
    kind: GroupKind,
    name: string,
    bookIds: readonly string[] = [],
): Promise<GroupReference> {
    const id = core.createId();
    const now = core.clock.now();
    return core.libraryDatabase.runTransaction(async (transaction) => {
        if (kind === 'collection') {
            await insertCollection(transaction, { id, name: parseCollectionName(name) }, now);
        } else {
            const tag = { id, name: parseTagName(name) };
            await assertTagNameIsUnique(transaction, tag);
            await insertTag(transaction, tag, now);
        }
        await LINK_REPOSITORIES[kind].addLinks(transaction, id, bookIds, now);
        return { kind, id };
    });
}

/** Throws `nameInvalid` or `tagExists`. */
export function renameGroup(core: Core, { kind, id }: GroupReference, name: string): Promise<void> {
    const now = core.clock.now();
    return core.libraryDatabase.runTransaction(async (transaction) => {
        if (kind === 'collection') {
            await updateCollection(transaction, id, { name: parseCollectionName(name) }, now);
        } else {
            const tag = { id, name: parseTagName(name) };
            await assertTagNameIsUnique(transaction, tag);
            await updateTag(transaction, tag, now);
        }
    });
}

/** Deletes the group and its links, and never a book. */
export function deleteGroup(core: Core, group: GroupReference): Promise<void> {
    const now = core.clock.now();
    const tombstoneGroup = group.kind === 'collection' ? tombstoneCollection : tombstoneTag;
    return core.libraryDatabase.runTransaction(async (transaction) => {
        const bookIds = await listBookIds(transaction, group);
        await LINK_REPOSITORIES[group.kind].removeLinks(transaction, group.id, bookIds, now);
        await tombstoneGroup(transaction, group.id, now);
    });
}

export function setGroupMembership(
    { libraryDatabase, clock }: Core,
    { kind, id }: GroupReference,
    bookIds: readonly string[],
    isMember: boolean,
): Promise<void> {
    const { addLinks, removeLinks } = LINK_REPOSITORIES[kind];
    return (isMember ? addLinks : removeLinks)(libraryDatabase, id, bookIds, clock.now());
}

/** Swaps a collection with the one before it (-1) or after it (1). Does nothing at either end. */
export function moveCollection(core: Core, collectionId: string, offset: -1 | 1): Promise<void> {
    const now = core.clock.now();
    return core.libraryDatabase.runTransaction(async (transaction) => {
        const collections = await listCollections(transaction);
        const index = collections.findIndex(({ id }) => id === collectionId);
        if (index === -1 || !collections[index + offset]) return;
        collections.splice(index + offset, 0, ...collections.splice(index, 1));
        // Two devices can give the same sortOrder, so renumber and do not just exchange values.
        for (const [sortOrder, collection] of collections.entries()) {
            if (collection.sortOrder !== sortOrder)
                await updateCollection(transaction, collection.id, { sortOrder }, now);
        }
    });
}
