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

test('keeps the text of a DOCX field and the base of ruby', async ({ convertFile }) => {
    const bodyXml = `<w:p><w:fldSimple w:instr="SEQ"><w:r><w:t>1</w:t></w:r></w:fldSimple><w:r><w:ruby>
        <w:rt><w:r><w:t>うみ</w:t></w:r></w:rt><w:rubyBase><w:r><w:t>海</w:t></w:r></w:rubyBase></w:ruby></w:r></w:p>`;

    const { text } = await convertFile(buildDocx({ bodyXml }), 'report.docx');

    expect(text.trim()).toBe('1海');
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

test('continues a long sheet in a second chapter, with one contents entry', async ({
    convertFile,
}) => {
    const values = Array.from({ length: 20_001 }, (_, index) => index);
    const rowsXml = values.map((value) => `<row><c><v>${value}</v></c></row>`).join('');

    const { content, text } = await convertFile(buildXlsx([{ name: 'Log', rowsXml }]), 'log.xlsx');

    expect(content.chapters).toHaveLength(2);
    expect(content.toc.map(({ label }) => label)).toEqual(['Log']);
    expect(text).toBe(`Log\n${values.join('\n')}\n`);
});

test('makes a chapter of each slide, in show order and title first', async ({ convertFile }) => {
    const bytes = buildPptx([
        { title: 'Plan', body: 'Grow' },
        { title: 'Risks', body: 'Rain' },
    ]);

    const { chapterTexts } = await convertFile(bytes, 'talk.pptx');

    expect(chapterTexts.map((text) => text.trim())).toEqual(['Plan\nGrow', 'Risks\nRain']);
});
