import { createHash } from 'node:crypto';
import { buildComicPage } from '@dev/fixtures/comicFile';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { readConvertedOutput } from '@dev/node/converterOutput';
import { findContent } from '@/database/contentRepository';
import type { BookContent } from '@/domain/content';
import { getCoverPath, getResourceDirectory } from '@/domain/storagePaths';
import { expect, test } from './converterTest';

const chapters = [
    { title: 'One', body: '<p>First.</p>' },
    { title: 'Two', body: '<p>Second.</p><h2 id="part">Part</h2>' },
];

function buildEncryptionXml(algorithm: string, path: string): string {
    return `<encryption><EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#"><EncryptionMethod Algorithm="${algorithm}"/><CipherData><CipherReference URI="${path}"/></CipherData></EncryptedData></encryption>`;
}

test('reads the authors, the description and the series', async ({ convertFile }) => {
    const metadata = `<dc:creator>Bo Lind</dc:creator><dc:creator opf:role="ill">Cy Ink</dc:creator>
        <dc:description>&lt;p&gt;A road.&lt;/p&gt;&lt;p&gt;A sea.&lt;/p&gt;</dc:description>
        <meta property="belongs-to-collection" id="c">Tides</meta><meta refines="#c" property="group-position">2</meta>`;

    const { inspection } = await convertFile(
        buildEpub({ title: 'Salt', author: 'Ada Vane', metadata, chapters }),
        'a.epub',
    );

    expect(inspection.metadata).toMatchObject({
        title: 'Salt',
        author: 'Ada Vane & Bo Lind',
        description: 'A road.\nA sea.',
        series: 'Tides',
        seriesIndex: 2,
    });
});

for (const version of [2, 3] as const) {
    test(`writes a JPEG thumbnail of an EPUB ${version} cover`, async ({
        convertFile,
        nodeConverter,
    }) => {
        const cover = { fileName: 'front.png', data: buildComicPage(0, 600, 900) };

        const { contentId } = await convertFile(buildEpub({ version, cover, chapters }), 'a.epub');

        const head = await nodeConverter.core.files.readBytes(getCoverPath(contentId), 0, 2);
        expect([...head]).toEqual([0xff, 0xd8]);
    });
}

test('scales the whole of a JPEG cover into its thumbnail', async ({
    page,
    inspectFile,
    nodeConverter,
}) => {
    const base64 = await page.evaluate(() => {
        const canvas = Object.assign(document.createElement('canvas'), {
            width: 1400,
            height: 2100,
        });
        const context = canvas.getContext('2d')!;
        context.fillStyle = 'red';
        context.fillRect(1300, 2000, 100, 100);
        return canvas.toDataURL('image/jpeg').split(',')[1]!;
    });
    const cover = { fileName: 'front.jpg', data: Buffer.from(base64, 'base64') };

    const { contentId } = await inspectFile(buildEpub({ cover, chapters }), 'a.epub');

    const bytes = await nodeConverter.core.files.readBytes(getCoverPath(contentId), 0, 100_000);
    const thumbnail = await page.evaluate(
        async (values) => {
            const bitmap = await createImageBitmap(new Blob([Uint8Array.from(values)]));
            const { width, height } = bitmap;
            const context = new OffscreenCanvas(width, height).getContext('2d')!;
            context.drawImage(bitmap, 0, 0);
            const [red = 0, green = 0] = context.getImageData(width - 10, height - 10, 1, 1).data;
            return { width, height, isCornerRed: red - green > 200 };
        },
        [...bytes],
    );
    expect(thumbnail).toEqual({ width: 480, height: 720, isCornerRed: true });
});

test('stores the chapter count before the first chapter', async ({
    inspectFile,
    nodeConverter: { core, converter },
}) => {
    const { input, contentId } = await inspectFile(buildEpub({ chapters }), 'a.epub');
    const snapshots: Promise<BookContent | null>[] = [];
    const onProgress = () => void snapshots.push(findContent(core.contentDatabase, contentId));

    await converter.convertBook({ ...input, format: 'epub', contentId, onProgress });

    expect(await snapshots[0]).toMatchObject({ chapterCount: 2, chapters: [] });
});

test('resolves nested contents to locators', async ({ convertFile }) => {
    const nav = `<nav epub:type="toc"><ol><li><span>Book</span><ol><li><a href="chapter2.xhtml#part">Part</a></li></ol></li></ol></nav>`;

    const { content } = await convertFile(
        buildEpub({ chapters, overrides: { 'OEBPS/nav.xhtml': nav } }),
        'a.epub',
    );

    const locator = { chapterIndex: 1, offset: 'Second.\n'.length };
    expect(content.toc).toEqual([
        { label: 'Book', depth: 0, locator },
        { label: 'Part', depth: 1, locator },
    ]);
});

test('opens a chapter with an undeclared &nbsp;', async ({ convertFile }) => {
    const { text } = await convertFile(
        buildEpub({ chapters: [{ body: '<p>a&nbsp;b</p>' }] }),
        'a.epub',
    );

    expect(text).toBe('a\u00a0b\n');
});

test('opens HTML that is labelled XHTML', async ({ convertFile }) => {
    const overrides = {
        'OEBPS/chapter1.xhtml': '<html><title/><p class=a>One<br>two<p>Three & four',
    };

    const { chapterTexts } = await convertFile(buildEpub({ chapters, overrides }), 'a.epub');

    expect(chapterTexts[0]).toBe('One\ntwo\nThree & four\n');
});

test('reads an NCX with a bare ampersand and an HTML entity', async ({ convertFile }) => {
    const ncx = `<ncx><navMap><navPoint><navLabel><text>War & Peace&mdash;I</text></navLabel><content src="chapter2.xhtml"/></navPoint></navMap></ncx>`;

    const { content } = await convertFile(
        buildEpub({ version: 2, chapters, overrides: { 'OEBPS/toc.ncx': ncx } }),
        'a.epub',
    );

    expect(content.toc.map((entry) => entry.label)).toEqual(['War & Peace—I']);
});

test('finds entries with spaces, %20 or another case in their names', async ({ convertFile }) => {
    const epub = buildEpub({
        chapters: [
            { title: 'One', fileName: 'part one.xhtml', body: '<a href="part%20two.xhtml">a</a>' },
            { title: 'Two', fileName: 'part%20two.xhtml', body: '<img src="My%20Map.PNG"/>' },
        ],
        resources: { 'my map.png': buildComicPage(0) },
    });

    const { content, html } = await convertFile(epub, 'a.epub');

    expect(content.toc.map((entry) => entry.locator.chapterIndex)).toEqual([0, 1]);
    expect(html).toMatch(/data-target="1#".*<img src="inkleaf-resource:0.bmp"/s);
});

test('restores an obfuscated font', async ({ convertFile, nodeConverter }) => {
    const font = Buffer.from(`OTTO${'glyph'.repeat(400)}`);
    const key = createHash('sha1').update('book-1').digest();
    const epub = buildEpub({
        identifier: 'book-1',
        chapters,
        css: '@font-face { font-family: A; src: url(a.otf) }',
        resources: {
            'a.otf': font.map((byte, index) => (index < 1040 ? byte ^ key[index % 20]! : byte)),
        },
        overrides: {
            'META-INF/encryption.xml': buildEncryptionXml(
                'http://www.idpf.org/2008/embedding',
                'OEBPS/a.otf',
            ),
        },
    });

    const { contentId } = await convertFile(epub, 'a.epub');

    const storedFont = await nodeConverter.core.files.readText(
        `${getResourceDirectory(contentId)}/0.otf`,
    );
    expect(storedFont).toBe(font.toString());
});

test('refuses a book whose chapters are encrypted', async ({ inspectFile }) => {
    const encryption = buildEncryptionXml(
        'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
        'OEBPS/chapter2.xhtml',
    );
    const epub = buildEpub({ chapters, overrides: { 'META-INF/encryption.xml': encryption } });

    await expect(inspectFile(epub, 'a.epub')).rejects.toMatchObject({ code: 'drmProtected' });
});

test('presents right-to-left Japanese as vertical text', async ({ convertFile }) => {
    const epub = buildEpub({
        language: 'ja',
        spineAttributes: 'page-progression-direction="rtl"',
        css: 'html { -epub-writing-mode: vertical-rl }',
        chapters,
    });

    const { content, css } = await convertFile(epub, 'a.epub');

    expect(content.presentation).toMatchObject({ direction: 'rtl', writingMode: 'vertical' });
    expect(css).toBe('html{writing-mode:vertical-rl}');
});

test('keeps the viewport, sizes and colours of a fixed layout', async ({ convertFile }) => {
    const epub = buildEpub({
        metadata: '<meta property="rendition:layout">pre-paginated</meta>',
        css: 'p { font-size: 40px; color: red }',
        chapters: [
            { head: '<meta name="viewport" content="width=600, height=800"/>', body: '<p>a</p>' },
        ],
    });

    const { segments, css } = await convertFile(epub, 'a.epub');

    expect(segments[0]?.viewport).toEqual({ width: 600, height: 800 });
    expect(css).toBe('p{font-size:40px;color:red}');
});

test('reads the work details from a fan-fiction preface', async ({ convertFile }) => {
    const body = `<p class="message">Posted at <a href="https://archiveofourown.org/works/42">here</a>.</p>
        <dl class="tags"><dt>Rating:</dt><dd><a>Mature</a></dd><dt>Fandoms:</dt><dd><a>Tides</a>, <a>Salt</a></dd>
        <dt>Additional Tags:</dt><dd><a>Slow Burn</a></dd><dt>Stats:</dt><dd>Words: 12,345 Chapters: 12/?</dd></dl>`;

    const { inspection } = await convertFile(
        buildEpub({ version: 2, chapters: [{ body }] }),
        'a.epub',
    );

    expect(inspection.metadata).toMatchObject({
        workId: '42',
        work: {
            fandoms: ['Tides', 'Salt'],
            rating: 'Mature',
            tags: ['Slow Burn'],
            wordCount: 12345,
            chapterCount: 12,
            plannedChapterCount: null,
        },
    });
});

test('converts the right book when two files share a name and a size', async ({
    inspectFile,
    nodeConverter,
}) => {
    const { core, converter } = nodeConverter;
    const { input } = await inspectFile('<p>aaa</p>', 'a.html');
    const contentId = core.createId();
    await core.files.write(`${input.path}-other`, '<p>bbb</p>');

    await converter.convertBook({
        ...input,
        path: `${input.path}-other`,
        format: 'html',
        contentId,
    });

    expect((await readConvertedOutput(core, contentId)).text).toBe('bbb\n');
});
