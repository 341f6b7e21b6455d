import { strToU8, zipSync } from 'fflate';
import { buildComicPage } from '@dev/fixtures/comicFile';
import { buildFb2 } from '@dev/fixtures/fb2File';
import { buildMobi, buildPalmDoc } from '@dev/fixtures/mobiFile';
import { expect, test } from '../converter/converterTest';

const FB2_BODY = '<body><section><p>Text</p></section></body>';

test('reads the metadata of a zipped FB2 file', async ({ convertFile }) => {
    const { inspection } = await convertFile(
        zipSync({ 'book.fb2': strToU8(buildFb2(FB2_BODY)) }),
        'book.fb2.zip',
    );

    expect(inspection.metadata).toMatchObject({
        title: 'Метель',
        author: 'Александр Пушкин',
        series: 'Повести Белкина',
        seriesIndex: 2,
    });
});

const COVER_BASE64 = buildComicPage(0).toString('base64');

for (const [form, data] of Object.entries({
    text: COVER_BASE64,
    CDATA: `<![CDATA[${COVER_BASE64}]]>`,
})) {
    test(`finds an FB2 cover that is stored as ${form}`, async ({ inspectFile }) => {
        const xml = buildFb2(`${FB2_BODY}<binary id="front.bmp">${data}</binary>`).replace(
            '</title-info>',
            '<coverpage><image l:href="#front.bmp"/></coverpage>$&',
        );

        expect((await inspectFile(xml, 'book.fb2')).inspection).toMatchObject({ hasCover: true });
    });
}

test('makes an FB2 note a footnote link', async ({ convertFile }) => {
    const xml = buildFb2(
        '<body><section><p>Text<a l:href="#n1">see</a></p></section></body>' +
            '<body name="notes"><section id="n1"><p>Note</p></section></body>',
    );

    const { html } = await convertFile(xml, 'book.fb2');

    expect(html).toMatch(/data-target="0#n1" data-note/);
});

test('reads an FB2 file with HTML entities and a bare ampersand', async ({ convertFile }) => {
    const { text } = await convertFile(
        buildFb2('<body><p>Q & A &mdash; 1 < 2</p></body>'),
        'book.fb2',
    );

    expect(text.trim()).toBe('Q & A — 1 < 2');
});

test('reads an FB2 file with overlapping and unclosed elements', async ({ convertFile }) => {
    const body = '<body><p><emphasis>One</p><p>Two</emphasis><br> three</p></body>';

    expect((await convertFile(buildFb2(body), 'book.fb2')).text).toBe('One\nTwo three\n');
});

test('refuses a truncated FB2 file as damaged', async ({ inspectFile }) => {
    await expect(inspectFile(buildFb2(FB2_BODY).slice(0, -30), 'book.fb2')).rejects.toMatchObject({
        code: 'fileDamaged',
    });
});

test('splits a MOBI file at page breaks, without blank chapters', async ({ convertFile }) => {
    const html = '<html><body><p>Один</p><mbp:pagebreak/><p>Два</p><mbp:pagebreak/></body></html>';

    const { chapterTexts } = await convertFile(buildMobi({ title: 'Book', html }), 'book.mobi');

    expect(chapterTexts.map((text) => text.trim())).toEqual(['Один', 'Два']);
});

test('reads a PalmDOC file of plain text', async ({ convertFile }) => {
    const { inspection, text } = await convertFile(buildPalmDoc('Tides', '1 < 2'), 'book.prc');

    expect([inspection.metadata.title, text.trim()]).toEqual(['Tides', '1 < 2']);
});

test('refuses a MOBI file with DRM', async ({ convertFile }) => {
    const bytes = buildMobi({ title: 'Book', html: '<p>Text</p>', encryptionType: 2 });

    await expect(convertFile(bytes, 'book.mobi')).rejects.toMatchObject({ code: 'drmProtected' });
});

test('refuses a truncated MOBI file as damaged', async ({ convertFile }) => {
    const bytes = buildMobi({ title: 'Book', html: '<p>Text</p>' }).subarray(0, 200);

    await expect(convertFile(bytes, 'book.mobi')).rejects.toMatchObject({ code: 'fileDamaged' });
});
