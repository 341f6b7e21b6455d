import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { resolveProjectPath } from '@webview/build/paths';
import { MAX_SEGMENT_LENGTH, type Segment } from '@/domain/content';
import { expect, test } from './converterTest';

declare const textModel: typeof import('@webview/shared/textModel');

const SENTENCE = 'The tide came in over the salt road. ';
const TAG_NAMES = 'p div i a pre h2 ol li table tr td ruby rt button blockquote math svg x-y'.split(
    ' ',
);
const CONTENTS = [
    ...[
        'word',
        ' ',
        '\n',
        '\r\n\t',
        '&#13;',
        '&amp;&lt;',
        '😀',
        '\u00a0',
        '\u0001',
        '\uFFFC',
        '漢\n字',
    ],
    ...[
        '<br/>',
        '<hr/>',
        '<!-- a -->',
        'inkleaf-resource:',
        SENTENCE.repeat(200),
        '😀'.repeat(4000),
    ],
];

/** Tags in any order, so most of the markup is ill-formed. */
const markupArbitrary = fc
    .array(
        fc.constantFrom(...CONTENTS, ...TAG_NAMES.flatMap((name) => [`<${name}>`, `</${name}>`])),
        { minLength: 30, maxLength: 120, size: 'max' },
    )
    .map((parts) => parts.join(''));

/** Returns the text of each segment as the reader page reads it. */
async function readSegmentTexts(page: Page, segments: readonly Segment[]): Promise<string[]> {
    const { outputFiles } = buildSync({
        entryPoints: [resolveProjectPath('webview/shared/textModel.ts')],
        bundle: true,
        write: false,
        globalName: 'textModel',
    });
    await page.setContent('<!doctype html>');
    await page.addScriptTag({ content: outputFiles[0]?.text });
    return page.evaluate(
        (sources) =>
            sources.map((html) => {
                const container = document.createElement('div');
                container.innerHTML = html;
                return textModel.buildTextModel(container).text;
            }),
        segments.map((segment) => segment.html),
    );
}

test('the text of the segments equals the stored text, for any markup', async ({
    convertFile,
    page,
}) => {
    const property = fc.asyncProperty(
        fc.array(markupArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
        async (bodies) => {
            const epub = buildEpub({ chapters: bodies.map((body) => ({ body })) });
            const { segments, chapterTexts } = await convertFile(epub, 'a.epub');

            const texts = await readSegmentTexts(page, segments);

            const renderedTexts = bodies.map(() => '');
            for (const [index, { chapterIndex, startOffset }] of segments.entries()) {
                expect(startOffset).toBe(renderedTexts[chapterIndex]?.length);
                renderedTexts[chapterIndex] += texts[index] ?? '';
            }
            expect(renderedTexts).toEqual(chapterTexts);
        },
    );
    await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

const LONG_CHAPTERS = {
    'one paragraph': `<p>${SENTENCE.repeat(2000)}</p>`,
    'one <pre>': `<pre>${`${SENTENCE}\n\n`.repeat(2000)}</pre>`,
    'lines that end with <br>': `${SENTENCE}<br/>`.repeat(2000),
    'one table': `<table>${`<tr><td>1</td><td>${SENTENCE}</td></tr>`.repeat(2000)}</table>`,
};

for (const [name, body] of Object.entries(LONG_CHAPTERS)) {
    test(`splits a chapter of ${name} between sentences`, async ({ convertFile, page }) => {
        const { segments } = await convertFile(buildEpub({ chapters: [{ body }] }), 'a.epub');

        const texts = await readSegmentTexts(page, segments);

        expect(Math.max(...texts.map((text) => text.length))).toBeLessThanOrEqual(
            MAX_SEGMENT_LENGTH,
        );
        expect(texts.filter((text) => !/road\.\s+$/.test(text))).toEqual([]);
    });
}

test('continues the numbering of a list in the next segment', async ({ convertFile }) => {
    const body = `<ol start="5">${`<li>${SENTENCE}</li>`.repeat(800)}</ol>`;

    const { segments } = await convertFile(buildEpub({ chapters: [{ body }] }), 'a.epub');

    const firstItemCount = segments[0]?.html.match(/<li>/g)?.length ?? 0;
    expect(segments[1]?.html).toMatch(
        new RegExp(`^<ol start="${5 + firstItemCount}" data-continued><li>`),
    );
});
