import { expect } from '@playwright/test';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { launchConverterBrowser, openNodeConverter } from '@dev/node/converterHost';
import { findContent } from '@/database/contentRepository';
import { connectReader } from './connectReader';
import { ReaderDriver } from './readerDriver';
import { test } from './readerFixture';
import { createProseBook, TEST_IMAGE } from './testContent';

test("the user's font, spacing and alignment beat the book's CSS", async ({ page, openReader }) => {
    const css = 'body p { font-family: Papyrus !important; line-height: 3; text-align: justify }';

    await openReader(
        { ...createProseBook([1]), css },
        { appearance: { fontFamily: 'inter', fontSize: 20 } },
    );

    const paragraph = page.locator('p').first();
    await expect(paragraph).toHaveCSS('font-family', /^inkleaf-inter/);
    await expect(paragraph).toHaveCSS('line-height', '30px');
    await expect(paragraph).toHaveCSS('text-align', 'start');
});

test("an embedded font follows the user's as a fallback", async ({ page, openReader }) => {
    const css = '@font-face { font-family: Fleurons; src: url(0.otf) } p { font-family: Fleurons }';

    await openReader({ ...createProseBook([1]), css });

    await expect(page.locator('p').first()).toHaveCSS(
        'font-family',
        'inkleaf-literata, serif, Fleurons',
    );
});

test("the book's italics, centring and code survive", async ({ page, openReader }) => {
    const chapters = [['<p class="verse">Salt</p><pre><code>let road</code></pre>']];

    await openReader({ chapters, css: '.verse { font-style: italic; text-align: center }' });

    await expect(page.getByText('Salt')).toHaveCSS('font-style', 'italic');
    await expect(page.getByText('Salt')).toHaveCSS('text-align', 'center');
    await expect(page.getByText('let road')).toHaveCSS('font-family', /monospace/);
});

test('loads only the font subsets that the text needs', async ({ page, openReader }) => {
    const fontFiles: string[] = [];
    page.on('request', (request) =>
        fontFiles.push(...(request.url().match(/[\w-]+(?=\.woff2)/) ?? [])),
    );

    await openReader({ chapters: [['<p>Salt <i>свет</i></p>']] });

    expect(fontFiles.filter((name) => !/^literata-latin-\d/.test(name)).sort()).toEqual([
        'literata-cyrillic-400-italic',
        'literata-cyrillic-400-normal',
    ]);
});

test('text that the book sets in black at a fixed size follows the dark theme and the size', async ({
    page,
}) => {
    const converterBrowser = await launchConverterBrowser();
    const nodeConverter = await openNodeConverter(converterBrowser);
    const { core, converter } = nodeConverter;
    const body =
        '<p class="fixed">Salt <span style="color: #000 !important; font-size: 12pt">road</span></p>';
    const css = '.fixed { color: black; background: white; font-size: 16px }';
    await core.files.write('book.epub', buildEpub({ chapters: [{ body }], css }));
    await converter.convertBook({
        path: 'book.epub',
        fileName: 'book.epub',
        format: 'epub',
        contentId: 'book',
    });
    const content = await findContent(core.contentDatabase, 'book');

    await connectReader(
        page,
        new ReaderDriver(core, content!, { appearance: { theme: 'dark', fontSize: 26 } }),
    );

    for (const element of [page.locator('p'), page.locator('span')]) {
        await expect(element).toHaveCSS('color', 'rgb(221, 214, 203)');
        await expect(element).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
        await expect(element).toHaveCSS('font-size', '26px');
    }
    await nodeConverter.close();
    await converterBrowser.close();
});

test("a book's CSS cannot reach the page's frame", async ({ openReader, readVisibleText }) => {
    const css = `:root, body, ink-stage, ink-flow, [title="a,b"], ink-section { margin-left: 900px !important; height: 1px }
        @media screen { p, ink-pages { display: block } ink-stage { display: none } }`;

    await openReader({ chapters: [['<p>Salt road</p>']], css });

    expect(await readVisibleText()).toBe('Saltroad');
});

test('the page runs no book script and loads no remote file', async ({ page, openReader }) => {
    const routedUrls: string[] = [];
    await page.route(/^https?:/, (route) => {
        routedUrls.push(route.request().url());
        return route.abort();
    });
    const html = `<img src="https://books.invalid/a.png" width="9" height="9" onerror="document.title = 'ran'">`;

    await openReader({
        chapters: [[html]],
        css: 'img { background: url(https://books.invalid/b.png) }',
    });

    await expect(page.locator('img')).toHaveJSProperty('complete', true);
    expect(await page.title()).toBe('');
    expect(routedUrls).toEqual([]);
});

test('a tall image fits the page', async ({ page, openReader }) => {
    await openReader({ chapters: [[TEST_IMAGE.html]], resources: TEST_IMAGE.resources });

    await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 900);
    await expect(page.locator('img')).toBeInViewport({ ratio: 1 });
});

test('transparent line art gets a light ground on a dark theme', async ({ page, openReader }) => {
    const book = { chapters: [[TEST_IMAGE.html]], resources: TEST_IMAGE.resources };

    await openReader(book, { appearance: { theme: 'black' } });

    await expect(page.locator('img')).toHaveCSS('background-color', 'rgb(250, 246, 238)');
});
