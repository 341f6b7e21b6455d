import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import type { BookLink } from '../bookView';
import { resolveLink } from './resolveLink';

const ANCHORS = { note: { offset: 6, endOffset: 25 }, number: { offset: 25, endOffset: 28 } };

async function resolveInTestBook(link: BookLink) {
    const core = await createTestCore();
    const { contentId } = await addTestBookWithText(core, [
        'Notes\n1. By the barrel ↩\n2.\nIn spring.',
    ]);
    await core.contentDatabase.run('UPDATE chapters SET anchors = ?', [JSON.stringify(ANCHORS)]);
    return resolveLink(core, contentId, link);
}

function createNoteLink(anchorId: string): BookLink {
    return { kind: 'internal', chapterIndex: 0, anchorId, isNote: true };
}

test.each([
    ['https://example.org', 'external'],
    ['HTTP://example.org', 'external'],
    ['mailto:mara@example.org', 'external'],
    ['javascript:alert(1)', 'refused'],
    ['file:///books/a.epub', 'refused'],
    ['inkleaf://book/1', 'refused'],
    ['tel:123', 'refused'],
])('the link %s is %s', async (url, expectedKind) => {
    expect((await resolveInTestBook({ kind: 'external', url })).kind).toBe(expectedKind);
});

test('gives the text of a footnote without its return arrow', async () => {
    expect(await resolveInTestBook(createNoteLink('note'))).toMatchObject({
        kind: 'footnote',
        text: '1. By the barrel',
    });
});

test('jumps to a note whose target holds only its number', async () => {
    expect(await resolveInTestBook(createNoteLink('number'))).toEqual({
        kind: 'jump',
        locator: { chapterIndex: 0, offset: 25 },
    });
});

test('jumps to the start of the chapter for an unknown anchor', async () => {
    expect(await resolveInTestBook(createNoteLink('absent'))).toEqual({
        kind: 'jump',
        locator: { chapterIndex: 0, offset: 0 },
    });
});
