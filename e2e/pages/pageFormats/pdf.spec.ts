import { buildPdf } from '@dev/fixtures/pdfFile';
import { expect, test } from '../converter/converterTest';

const PAGES = [
    {
        heading: 'Rivers',
        lines: [
            'The river ran past the mill, a remark-',
            'able sight in any <b>season</b> at all.',
        ],
    },
    { lines: ['The second page.'] },
    { heading: 'Mills', lines: ['The wheel turned all day.'] },
];
const PDF = buildPdf({ title: 'Field Notes', pages: PAGES });
const LOCKED_PDF = buildPdf({ pages: PAGES, password: 'open sesame' });

test('reads the title, page count and cover', async ({ inspectFile }) => {
    const { inspection } = await inspectFile(PDF, 'notes.pdf');

    expect(inspection).toMatchObject({
        format: 'pdf',
        hasCover: true,
        metadata: { title: 'Field Notes', pageCount: 3 },
    });
});

test('reflows the text of each page into one chapter', async ({ convertFile }) => {
    const { chapterTexts } = await convertFile(PDF, 'notes.pdf');

    expect(chapterTexts).toEqual([
        'Rivers\nThe river ran past the mill, a remarkable sight in any <b>season</b> at all.\n',
        'The second page.\n',
        'Mills\nThe wheel turned all day.\n',
    ]);
});

test('resolves the outline to pages', async ({ convertFile }) => {
    const { content } = await convertFile(PDF, 'notes.pdf');

    expect(content.toc.map(({ label, locator }) => [label, locator.chapterIndex])).toEqual([
        ['Rivers', 0],
        ['Mills', 2],
    ]);
});

test('marks a PDF of images as not searchable', async ({ convertFile }) => {
    const { searchable } = await convertFile(buildPdf({ pages: [{ imageSide: 8 }] }), 'scan.pdf');

    expect(searchable).toBe(false);
});

test('converts every page of a PDF that is large enough to be reopened', async ({
    convertFile,
}) => {
    const pages = Array.from({ length: 42 }, (_, index) => ({
        lines: [`Plate ${index}`],
        imageSide: 1024,
    }));

    const { chapterTexts } = await convertFile(buildPdf({ pages }), 'atlas.pdf');

    expect(chapterTexts).toEqual(pages.map(({ lines }) => `${lines[0]}\n`));
});

test('asks for the password of a locked PDF', async ({ inspectFile }) => {
    await expect(inspectFile(LOCKED_PDF, 'locked.pdf')).rejects.toMatchObject({
        code: 'passwordRequired',
    });
});

test('rejects a wrong password', async ({ inspectFile }) => {
    await expect(inspectFile(LOCKED_PDF, 'locked.pdf', 'guess')).rejects.toMatchObject({
        code: 'passwordIncorrect',
    });
});

test('converts a locked PDF with its password', async ({ convertFile }) => {
    const { text } = await convertFile(LOCKED_PDF, 'locked.pdf', 'open sesame');

    expect(text).toContain('The wheel turned all day.');
});

test('rejects a PDF that ends after its header as damaged', async ({ inspectFile }) => {
    await expect(inspectFile(PDF.subarray(0, 40), 'cut.pdf')).rejects.toMatchObject({
        code: 'fileDamaged',
    });
});
