import { buildComic, buildComicPage } from '@dev/fixtures/comicFile';
import { DJVU_BOOK_PAGES, readDjvuFixture } from '@dev/fixtures/djvu/djvuFiles';
import type { NodeConverter } from '@dev/node/converterHost';
import { getTemporaryPath } from '@/domain/storagePaths';
import { expect, test, type ConvertedFile } from '../converter/converterTest';

function buildComicInfo(elements: string) {
    return { 'ComicInfo.xml': `<?xml version="1.0"?><ComicInfo>${elements}</ComicInfo>` };
}

async function renderPage(
    { core, converter }: NodeConverter,
    file: ConvertedFile,
    pageIndex: number,
) {
    const outputPath = getTemporaryPath(core.createId());
    const pages = [{ pageIndex, outputPath }];
    await converter.renderPages({ ...file.input, format: file.inspection.format, pages });
    return Buffer.from(await core.files.readBytes(outputPath, 0, 2 ** 20));
}

test('reads the metadata of a comic from ComicInfo.xml', async ({ convertFile }) => {
    const comicInfo = buildComicInfo(
        '<Series>Moth &amp; Lamp</Series><Number>7</Number><Writer>Ada Quill, Bo Reed</Writer><Summary>A moth flies.</Summary>',
    );

    const { inspection } = await convertFile(buildComic(2, comicInfo), 'moth.cbz');

    expect(inspection.metadata).toEqual({
        title: 'Moth & Lamp #7',
        author: 'Ada Quill & Bo Reed',
        description: 'A moth flies.',
        series: 'Moth & Lamp',
        seriesIndex: 7,
        pageCount: 2,
    });
});

test('takes the direction of a manga from ComicInfo.xml', async ({ convertFile }) => {
    const comicInfo = buildComicInfo('<Manga>YesAndRightToLeft</Manga>');

    const { content } = await convertFile(buildComic(2, comicInfo), 'manga.cbz');

    expect(content.presentation.direction).toBe('rtl');
});

test('imports a comic whose ComicInfo.xml is malformed', async ({ convertFile }) => {
    const { inspection } = await convertFile(buildComic(2, { 'ComicInfo.xml': '<<' }), 'moth.cbz');

    expect(inspection.metadata).toEqual({ pageCount: 2 });
});

test('renders 10.bmp as the tenth page, byte for byte', async ({ convertFile, nodeConverter }) => {
    const comic = await convertFile(buildComic(11), 'moth.cbz');

    expect(await renderPage(nodeConverter, comic, 9)).toEqual(buildComicPage(9));
});

test('renders a comic that the import has moved without reading it again', async ({
    inspectFile,
    nodeConverter: { core, converter },
}) => {
    const comic = buildComic(2);
    const { input, contentId } = await inspectFile(comic, 'moth.cbz');
    const movedInput = {
        path: `${input.path}-moved`,
        fileName: 'moth.cbz',
        format: 'cbz',
    } as const;
    // The file at the new path is unreadable, so only the open book can give the page.
    await core.files.write(movedInput.path, new Uint8Array(comic.length));
    await converter.convertBook({ ...movedInput, contentId });
    const outputPath = getTemporaryPath(core.createId());

    await converter.renderPages({ ...movedInput, pages: [{ pageIndex: 1, outputPath }] });

    expect(await core.files.getFileSize(outputPath)).toBe(buildComicPage(1).length);
});

test('rejects a comic without pages as damaged', async ({ inspectFile, nodeConverter }) => {
    const { input, contentId } = await inspectFile(buildComic(0, buildComicInfo('')), 'empty.cbz');

    const conversion = nodeConverter.converter.convertBook({ ...input, contentId, format: 'cbz' });

    await expect(conversion).rejects.toMatchObject({ code: 'fileDamaged' });
});

test('imports a DjVu file with its cover and outline', async ({ convertFile }) => {
    const { inspection, content } = await convertFile(readDjvuFixture('book.djvu'), 'book.djvu');

    expect(inspection).toMatchObject({ hasCover: true, metadata: { pageCount: 7 } });
    expect(content.toc.map((entry) => entry.label)).toEqual(['Text', 'Pictures', 'Photo']);
});

test('renders DjVu text as PNG and a photo as JPEG', async ({ convertFile, nodeConverter }) => {
    const book = await convertFile(readDjvuFixture('book.djvu'), 'book.djvu');

    expect((await renderPage(nodeConverter, book, DJVU_BOOK_PAGES.text)).indexOf('PNG')).toBe(1);
    expect((await renderPage(nodeConverter, book, DJVU_BOOK_PAGES.photo)).indexOf('JFIF')).toBe(6);
});
