import { expect, type Page } from '@playwright/test';
import { expectFirstFrameToBeFinal, holdFrames, LOCATOR, releaseFrames } from './excerptSupport';
import { test } from './readerFixture';
import { createParagraphs } from './testContent';

const PARAGRAPHS = createParagraphs('c', 40);

/** Returns a live list of the font files that the page requests, such as `latin-400-normal`. */
function recordFontRequests(page: Page): string[] {
    const faceNames: string[] = [];
    page.on('request', (request) =>
        faceNames.push(...(/(?<=literata-).+(?=\.woff2)/.exec(request.url()) ?? [])),
    );
    return faceNames;
}

for (const [name, html] of [
    ['Cyrillic text', PARAGRAPHS.replaceAll('tide', 'прилив')],
    ['Greek italics', PARAGRAPHS.replaceAll('tide', '<i>θάλασσα</i>')],
    ['Polish letters', PARAGRAPHS.replaceAll('tide', 'żółć')],
    ['a dagger', PARAGRAPHS.replaceAll('tide', 'tide†')],
    ['bold words', PARAGRAPHS.replaceAll('tide', '<b>tide</b>')],
] as const) {
    test(`the first frame shows ${name} in its final font`, async ({ page, openReader }) => {
        await holdFrames(page);

        await openReader({ chapters: [[html]] }, { initialLocator: LOCATOR });

        await expectFirstFrameToBeFinal(page);
    });
}

test('a face that only later pages need loads after the first page', async ({
    page,
    openReader,
}) => {
    const faceNames = recordFontRequests(page);
    await holdFrames(page);

    await openReader({ chapters: [[`${PARAGRAPHS}<p>прилив</p>`]] });
    const firstFaceNames = [...faceNames];
    await releaseFrames(page);

    expect(firstFaceNames).toEqual(['latin-400-normal', 'latin-400-italic']);
    expect(faceNames).toEqual([...firstFaceNames, 'cyrillic-400-normal']);
});
