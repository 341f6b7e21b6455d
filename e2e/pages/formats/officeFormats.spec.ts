import { buildDocx, buildPptx, buildXlsx } from '@dev/fixtures/officeFiles';
import { expect, test } from '../converter/converterTest';

function buildParagraph(text: string, runXml = ''): string {
    return `<w:p><w:r><w:t>${text}</w:t>${runXml}</w:r></w:p>`;
}

test('reads the title and authors of a DOCX file', async ({ convertFile }) => {
    const bytes = buildDocx({
        title: 'Report',
        author: 'Ann; Bo',
        bodyXml: buildParagraph('Text'),
    });

    const { inspection } = await convertFile(bytes, 'report.docx');

    expect(inspection.metadata).toMatchObject({ title: 'Report', author: 'Ann & Bo' });
});

test('makes a DOCX footnote a footnote link', async ({ convertFile }) => {
    const bytes = buildDocx({
        bodyXml: buildParagraph('Text', '<w:footnoteReference w:id="2"/>'),
        footnotesXml: `<w:footnote w:id="2">${buildParagraph('Note')}</w:footnote>`,
    });

    const { html } = await convertFile(bytes, 'report.docx');

    expect(html).toMatch(/data-target="0#footnote-2" data-note/);
});

test('finds the chapters of a DOCX file that has no heading styles', async ({ convertFile }) => {
    const paragraphs = ['Chapter 1', 'Rain.', 'Chapter 2', 'Sun.'];
    const bytes = buildDocx({ bodyXml: paragraphs.map((text) => buildParagraph(text)).join('') });

    const { content } = await convertFile(bytes, 'story.docx');

    expect(content.toc.map(({ label }) => label)).toEqual(['Chapter 1', 'Chapter 2']);
});

test('refuses a DOCX file with malformed XML as damaged', async ({ convertFile }) => {
    await expect(
        convertFile(buildDocx({ bodyXml: '<w:p><' }), 'report.docx'),
    ).rejects.toMatchObject({ code: 'fileDamaged' });
});

test('makes a chapter of each visible sheet', async ({ convertFile }) => {
    const rowsXml = '<row><c><v>1</v></c></row>';
    const bytes = buildXlsx([
        { name: 'Income', rowsXml },
        { name: 'Lookup', rowsXml, state: 'hidden' },
        { name: 'Costs', rowsXml },
    ]);

    const { content } = await convertFile(bytes, 'budget.xlsx');

    expect(content.chapters.map(({ label }) => label)).toEqual(['Income', 'Costs']);
});

test('makes a chapter of each slide, in show order and title first', async ({ convertFile }) => {
    const bytes = buildPptx([
        { title: 'Plan', body: 'Grow' },
        { title: 'Risks', body: 'Rain' },
    ]);

    const { chapterTexts } = await convertFile(bytes, 'talk.pptx');

    expect(chapterTexts.map((text) => text.trim())).toEqual(['Plan\nGrow', 'Risks\nRain']);
});
