import { addTestHighlight } from '@dev/testing/syncDevice';
import { createDevicePair } from '@dev/testing/syncPair';
import { addTestBookWithText, listLiveBooks } from '@dev/testing/testBooks';
import type { Core } from '@/core/core';
import { updateBookDetails } from '@/database/bookRepository';
import { deleteHighlight, listHighlights, updateHighlight } from '@/database/highlightRepository';
import { savePosition } from '@/database/positionRepository';

const OLD_TEXT = ['The tide turned at noon.'];
const NEW_TEXT = ['A note first. The tide turned at noon.', 'The harbour lamps were lit.'];
const TIDE_IN_NEW_TEXT = {
    start: { chapterIndex: 0, offset: 18 },
    end: { chapterIndex: 0, offset: 22 },
};

/** The phone has the updated download of a work and the tablet the older one. */
async function createPairWithVersions() {
    const pair = await createDevicePair();
    const phoneBook = await addTestBookWithText(pair.phone, NEW_TEXT, { workId: '7' });
    const tabletBook = await addTestBookWithText(pair.tablet, OLD_TEXT, { workId: '7' });
    await pair.syncBoth();
    return { ...pair, phoneBook, tabletBook };
}

function readAt(core: Core, bookId: string, chapterIndex: number, offset: number, exact: string) {
    return savePosition(core.libraryDatabase, {
        bookId,
        locator: { chapterIndex, offset },
        quote: { prefix: '', exact, suffix: '' },
        progressPct: 50,
        chapterLabel: null,
        modifiedAt: core.clock.now(),
    });
}

test('two downloads of a work are one book, and each device keeps its own file', async () => {
    const { phone, tablet, phoneBook, tabletBook, syncBoth } = await createPairWithVersions();
    await updateBookDetails(
        phone.libraryDatabase,
        phoneBook.id,
        { fileHash: 'b'.repeat(64), title: 'New' },
        phone.clock.now(),
    );

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([
        { title: 'New', status: 'ready', fileHash: tabletBook.fileHash },
    ]);
});

test('a highlight from another download is painted over its own words', async () => {
    const { phone, tablet, phoneBook, syncBoth } = await createPairWithVersions();
    await addTestHighlight(phone, phoneBook.id, { range: TIDE_IN_NEW_TEXT });

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([
        { isDetached: false, range: { start: { offset: 4 }, end: { offset: 8 } } },
    ]);
});

test('a highlight whose words this download lacks is detached', async () => {
    const { phone, tablet, phoneBook, syncBoth } = await createPairWithVersions();
    await addTestHighlight(phone, phoneBook.id, {
        quote: { prefix: 'The ', exact: 'harbour lamps', suffix: ' were' },
    });

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([{ isDetached: true }]);
});

test('a note written in the older download leaves the newer one’s anchor', async () => {
    const { phone, tablet, phoneBook, syncBoth } = await createPairWithVersions();
    const id = await addTestHighlight(phone, phoneBook.id, { range: TIDE_IN_NEW_TEXT });
    await syncBoth();
    await updateHighlight(tablet.libraryDatabase, id, { note: 'Low water' }, tablet.clock.now());

    await syncBoth();

    expect(await listHighlights(phone.libraryDatabase)).toMatchObject([
        { note: 'Low water', isDetached: false, range: TIDE_IN_NEW_TEXT },
    ]);
});

test('a highlight that a later edit in the other download revives has its words', async () => {
    const { phone, tablet, phoneBook, advanceClocks, syncBoth } = await createPairWithVersions();
    const id = await addTestHighlight(phone, phoneBook.id, { range: TIDE_IN_NEW_TEXT });
    await syncBoth();
    await deleteHighlight(tablet.libraryDatabase, id, tablet.clock.now());
    advanceClocks(1000);
    await updateHighlight(phone.libraryDatabase, id, { note: 'Low water' }, phone.clock.now());

    await syncBoth();

    expect(await listHighlights(tablet.libraryDatabase)).toMatchObject([
        { quote: { exact: 'tide' }, range: { start: { offset: 4 } } },
    ]);
});

test('a position from another download moves to the same words', async () => {
    const { phone, tablet, phoneBook, syncBoth } = await createPairWithVersions();
    await readAt(phone, phoneBook.id, 0, 18, 'tide turned at noon');

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([
        { locator: { chapterIndex: 0, offset: 4 } },
    ]);
});

test('a position in a chapter that this download lacks is not applied', async () => {
    const { phone, tablet, phoneBook, syncBoth } = await createPairWithVersions();
    await readAt(phone, phoneBook.id, 1, 4, 'harbour lamps were lit');

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([{ locator: null }]);
});

test('updating the older download does not set back the device that has read on', async () => {
    const { phone, tablet, phoneBook, tabletBook, advanceClocks, syncBoth } =
        await createPairWithVersions();
    await readAt(phone, phoneBook.id, 1, 4, 'harbour lamps were lit');
    await syncBoth();
    advanceClocks(600_000);
    await updateBookDetails(
        tablet.libraryDatabase,
        tabletBook.id,
        { fileHash: phoneBook.fileHash },
        tablet.clock.now(),
    );
    await readAt(tablet, tabletBook.id, 1, 0, 'The harbour');

    await syncBoth();

    expect(await listLiveBooks(tablet)).toMatchObject([
        { locator: { chapterIndex: 1, offset: 4 } },
    ]);
});
