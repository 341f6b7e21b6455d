import { expect } from '@playwright/test';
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

test("the book's italics, centring and code survive", async ({ page, openReader }) => {
    const chapters = [['<p class="verse">Salt</p><pre><code>let road</code></pre>']];

    await openReader({ chapters, css: '.verse { font-style: italic; text-align: center }' });

    await expect(page.getByText('Salt')).toHaveCSS('font-style', 'italic');
    await expect(page.getByText('Salt')).toHaveCSS('text-align', 'center');
    await expect(page.getByText('let road')).toHaveCSS('font-family', /monospace/);
});

test('loads only the font faces that the text needs', async ({ page, openReader }) => {
    const fontFiles: string[] = [];
    page.on('request', (request) =>
        fontFiles.push(...(request.url().match(/[\w-]+(?=\.woff2)/) ?? [])),
    );

    await openReader({ chapters: [['<p>Salt <i>свет</i></p>']] });

    expect(fontFiles.sort()).toEqual([
        'literata-cyrillic-400-italic',
        'literata-cyrillic-400-normal',
        'literata-latin-400-normal',
    ]);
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
