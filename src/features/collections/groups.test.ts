import { addTestBook } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { Core } from '@/core/core';
import { listBookIds } from '@/database/bookListing';
import { ALL_BOOKS } from '@/domain/bookListing';
import {
    createGroup,
    deleteGroup,
    listGroups,
    moveCollection,
    renameGroup,
    setGroupMembership,
} from './groups';

async function listNames(core: Core): Promise<string[]> {
    return (await listGroups(core)).map((group) => group.name);
}

describe.each([
    ['collection', 60, 'book_collections'],
    ['tag', 30, 'book_tags'],
] as const)('a %s', (kind, maxLength, linkTable) => {
    async function createLinkedGroup() {
        const core = await createTestCore();
        const bookIds = [(await addTestBook(core)).id];
        const group = await createGroup(core, kind, 'Sea', bookIds);
        const listLinks = () =>
            core.libraryDatabase.selectAll(`SELECT deletedAt, modifiedAt FROM ${linkTable}`);
        core.clock.advance(1000);
        return { core, bookIds, group, listLinks, now: core.clock.now() };
    }

    test(`accepts a name of ${maxLength} characters`, async () => {
        const core = await createTestCore();
        await createGroup(core, kind, '🌊'.repeat(maxLength));

        expect(await listNames(core)).toEqual(['🌊'.repeat(maxLength)]);
    });

    test.each(['  ', 'x'.repeat(maxLength + 1)])('refuses the name "%s"', async (name) => {
        await expect(createGroup(await createTestCore(), kind, name)).rejects.toMatchObject({
            code: 'nameInvalid',
        });
    });

    test('keeps its books in the library when it is deleted', async () => {
        const { core, bookIds, group } = await createLinkedGroup();

        await deleteGroup(core, group);

        expect(await listNames(core)).toEqual([]);
        expect(await listBookIds(core.libraryDatabase, ALL_BOOKS)).toEqual(bookIds);
    });

    test('leaves a tombstone for a removed book', async () => {
        const { core, bookIds, group, listLinks, now } = await createLinkedGroup();

        await setGroupMembership(core, group, bookIds, false);

        expect(await listLinks()).toEqual([{ deletedAt: now, modifiedAt: now }]);
    });

    test('revives the link of a book that is added again', async () => {
        const { core, bookIds, group, listLinks, now } = await createLinkedGroup();
        await setGroupMembership(core, group, bookIds, false);

        await setGroupMembership(core, group, bookIds, true);

        expect(await listLinks()).toEqual([{ deletedAt: null, modifiedAt: now }]);
    });
});

test.each([
    ['Fluff', '#fLUFF'],
    ['Роман', 'РОМАН'],
    ['Straße', 'STRASSE'],
    ['οδός', 'ΟΔΌΣ'],
    ['İstanbul', 'istanbul'],
    ['café', 'CAFE\u0301'],
    ['ＳＦ', 'sf'],
])('the tag "%s" excludes "%s"', async (name, duplicateName) => {
    const core = await createTestCore();
    await createGroup(core, 'tag', name);

    await expect(createGroup(core, 'tag', duplicateName)).rejects.toMatchObject({
        code: 'tagExists',
    });
});

test('a tag can be renamed to another case of its own name', async () => {
    const core = await createTestCore();

    await renameGroup(core, await createGroup(core, 'tag', 'fluff'), 'Fluff');

    expect(await listNames(core)).toEqual(['Fluff']);
});

test('the name of a deleted tag can be used again', async () => {
    const core = await createTestCore();
    await deleteGroup(core, await createGroup(core, 'tag', 'fluff'));

    await createGroup(core, 'tag', 'Fluff');

    expect(await listNames(core)).toEqual(['Fluff']);
});

test.each([
    [-1, ['Second', 'First']],
    [1, ['First', 'Second']],
] as const)('moves the last collection by %i', async (offset, expectedNames) => {
    const core = await createTestCore();
    await createGroup(core, 'collection', 'First');
    const { id } = await createGroup(core, 'collection', 'Second');

    await moveCollection(core, id, offset);

    expect(await listNames(core)).toEqual(expectedNames);
});
