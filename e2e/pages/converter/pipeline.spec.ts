import { buildComicPage } from '@dev/fixtures/comicFile';
import { buildEpub, type EpubOptions } from '@dev/fixtures/epubBuilder';
import { findAnchor } from '@/database/chapterRepository';
import { expect, test } from './converterTest';

function buildChapter(body: string, options: Partial<EpubOptions> = {}): Uint8Array {
    return buildEpub({
        chapters: [{ body }],
        resources: { 'a.png': buildComicPage(0, 40, 60) },
        ...options,
    });
}

test('collapses whitespace and ends each block with one line feed', async ({ convertFile }) => {
    const body =
        '<h1> A\n title </h1>\n<div><p>One <i> two </i></p><p></p>three<br/>four</div><table><tr><td>a</td><td>b</td></tr></table>';

    expect((await convertFile(buildChapter(body), 'a.epub')).text).toBe(
        'A title\nOne two\nthree\nfour\na\nb\n',
    );
});

test('keeps the text inside a tag that has the name of an SVG element', async ({ convertFile }) => {
    const epub = buildChapter('<text><p><line>Salt road</line></p></text>');

    expect((await convertFile(epub, 'a.epub')).text).toBe('Salt road\n');
});

test('keeps whitespace that the CSS preserves', async ({ convertFile }) => {
    const epub = buildChapter('<p class="poem">one\n   two</p>', {
        css: '.poem { white-space: pre-wrap }',
    });

    expect((await convertFile(epub, 'a.epub')).text).toBe('one\n   two\n');
});

test('marks a note reference and bounds its note', async ({ convertFile, nodeConverter }) => {
    const body =
        '<p>Text<sup><a href="#n">1</a></sup></p><p><a id="n" href="#top">1</a> Note.</p><p>More.</p>';

    const { html, text, contentId } = await convertFile(buildChapter(body), 'a.epub');

    const anchor = await findAnchor(nodeConverter.core.contentDatabase, contentId, 0, 'n');
    expect(html.match(/data-target="[^"]*" data-note/g)).toEqual(['data-target="0#n" data-note']);
    expect(text.slice(anchor?.offset, anchor?.endOffset)).toBe('1 Note.\n');
});

test('turns an SVG-wrapped picture into an image with its size', async ({ convertFile }) => {
    const body = '<svg height="100%" viewBox="0 0 4 6"><image xlink:href="a.png"/></svg>';

    const { html } = await convertFile(buildChapter(body), 'a.epub');

    expect(html).toBe('<img src="inkleaf-resource:0.bmp" width="40" height="60">\n');
});

test('shows the alt text of a missing image', async ({ convertFile }) => {
    const { text } = await convertFile(
        buildChapter('<img src="absent.png" alt="A map"/>'),
        'a.epub',
    );

    expect(text).toBe('A map\n');
});

test('frees black text at a fixed size to follow the theme and the size slider', async ({
    convertFile,
}) => {
    const css =
        'body { font-size: 11pt } p { color: #000 !important; font-size: 12pt; font-style: italic }';
    const body =
        '<p style="color: black; font-size: 24px">a</p><font color="black" size="3">b</font>';

    const output = await convertFile(buildChapter(body, { css }), 'a.epub');

    expect(output.css).toBe('body{}p{font-size:1rem;font-style:italic}');
    expect(output.html).toBe(
        '<p style="font-size:1.5rem">a\n</p><font style="font-size:1rem">b</font>\n',
    );
});

test('follows a cycle of imports once, in cascade order', async ({ convertFile }) => {
    const resources = { 'base.css': '@import "style.css"; i { font-weight: bold }' };
    const epub = buildChapter('a', {
        css: '@import url(base.css); b { font-style: italic }',
        resources,
    });

    expect((await convertFile(epub, 'a.epub')).css).toBe(
        'i{font-weight:bold}\nb{font-style:italic}',
    );
});

test('builds the contents from headings when the book has none', async ({ convertFile }) => {
    const { content } = await convertFile(buildChapter('<h2>A</h2><h4>B</h4><h2>C</h2>'), 'a.epub');

    expect(content.toc.map(({ label, depth, locator }) => [label, depth, locator.offset])).toEqual([
        ['A', 0, 0],
        ['B', 1, 2],
        ['C', 0, 4],
    ]);
});
