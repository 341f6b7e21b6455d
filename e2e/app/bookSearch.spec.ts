import { expect, launchApp, navigateTo, test } from '../support/app';
import {
    addAndOpenBook,
    buildNovel,
    closeBook,
    expectPageNumber,
    expectVisibleText,
    pressBarButton,
    readPaintedTexts,
    readStoredPosition,
    turnPages,
} from '../support/reader';

test.beforeEach(({ page }) => launchApp(page));

test('plain typing finds curly quotes and accents, and lands on the exact words', async ({
    page,
}) => {
    const chapters = [
        { title: 'Morning', body: '<p>Nothing stirred.</p>' },
        { title: 'Noon', body: '<p>🌊 She didn’t like the <em>café</em> at all.</p>' },
        { title: 'Night', body: '<p>He DIDN’T LIKE THE CAFÉ either.</p>' },
    ];
    await addAndOpenBook(page, buildNovel({ chapters }));

    await pressBarButton(page, 'Search in book');
    await page.getByRole('searchbox').fill("didn't like the cafe");
    await page.getByRole('button', { name: /^Noon: / }).click();
    await expectVisibleText(page, 'She didn’t like');
    await expect.poll(() => readPaintedTexts(page, 'match')).toEqual(['didn’t like the café']);

    await page.getByRole('button', { name: 'Next match' }).click();
    await expectVisibleText(page, 'either');
    await expect.poll(() => readPaintedTexts(page, 'match')).toEqual(['DIDN’T LIKE THE CAFÉ']);
});

test('opening at a search hit keeps the reading position and offers the way back', async ({
    page,
}) => {
    const bookId = await addAndOpenBook(page);
    await turnPages(page, 1);
    const expectedPosition = await readStoredPosition(page, bookId);
    await closeBook(page);

    const range = { start: { chapterIndex: 2, offset: 0 }, end: { chapterIndex: 2, offset: 7 } };
    await navigateTo(page, 'Reader', { bookId, target: { kind: 'searchMatch', range } });
    await expectVisibleText(page, 'Mark3x1 stood');
    expect(await readStoredPosition(page, bookId)).toEqual(expectedPosition);

    await page.getByRole('button', { name: 'End search' }).click();
    await page.getByRole('button', { name: 'Back to where you were' }).click();
    await expectPageNumber(page, 2);
});
