import { formatNumber, parseCellFormats } from './cellFormats';
import { parseSharedStrings, parseSheet } from './parseSheet';
import { renderSheet } from './renderSheet';

function buildRow(rowNumber: number, values: Record<string, string>, attributes = ''): string {
    const cells = Object.entries(values).map(
        ([column, text]) =>
            `<c r="${column}${rowNumber}" t="inlineStr"><is><t>${text}</t></is></c>`,
    );
    return `<row r="${rowNumber}" ${attributes}>${cells.join('')}</row>`;
}

function render(sheetXml: string): string {
    const workbook = { sharedStrings: [], cellFormats: [], isDate1904: false };
    return renderSheet(parseSheet(`<worksheet>${sheetXml}</worksheet>`, workbook), 1).join('');
}

test.each([
    [0.256, '0.0%', '25.6%'],
    [1234.5, '"€"#,##0.00', '€1,234.50'],
    [45351, 'd mmm yyyy', '29 Feb 2024'],
    [0.1 + 0.2, 'General', '0.3'],
])('shows %d in the format %s as %s', (value, pattern, expectedText) => {
    expect(formatNumber(value, pattern, false)).toBe(expectedText);
});

test('counts dates from 1904 in a workbook that says so', () => {
    expect(formatNumber(0, 'yyyy-mm-dd', true)).toBe('1904-01-01');
});

test('reads the built-in and custom format of each cell style', () => {
    const xml =
        '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0&quot;kg&quot;"/></numFmts>' +
        '<cellStyleXfs><xf numFmtId="1"/></cellStyleXfs><cellXfs><xf numFmtId="9"/><xf numFmtId="164"/></cellXfs></styleSheet>';

    expect(parseCellFormats(xml)).toEqual(['0%', '0"kg"']);
});

test('joins the runs of a shared string without its phonetic guide', () => {
    const xml = '<sst><si><r><t>東</t></r><r><t>京</t></r><rPh><t>トウキョウ</t></rPh></si></sst>';

    expect(parseSharedStrings(xml)).toEqual(['東京']);
});

test('keeps cells in their columns and drops empty columns', () => {
    expect(render(buildRow(1, { A: 'a', XFD: 'b' }) + buildRow(900, { XFD: 'c' }))).toBe(
        '<table><tr><td>a</td><td>b</td></tr><tr><td></td><td>c</td></tr></table>',
    );
});

test('leaves out hidden rows and columns', () => {
    const xml =
        '<col min="2" max="2" hidden="1"/>' +
        buildRow(1, { A: 'a', B: 'b' }) +
        buildRow(2, { A: 'c' }, 'hidden="1"');

    expect(render(xml)).toBe('<table><tr><td>a</td></tr></table>');
});

test('spans a merged cell', () => {
    const xml =
        buildRow(1, { A: 'a' }) + buildRow(2, { A: 'b', B: 'c' }) + '<mergeCell ref="A1:B1"/>';

    expect(render(xml)).toContain('<tr><td colspan="2">a</td></tr>');
});

test('shows each row of a wide sheet as labelled fields', () => {
    const header = buildRow(1, { A: 'Name', B: 'b', C: 'c', D: 'd', E: 'e', F: 'City' });

    expect(render(header + buildRow(2, { A: 'Ann', F: 'Oslo' }))).toContain(
        '<p><b>Name:</b> Ann<br><b>City:</b> Oslo</p>',
    );
});

test('rejects malformed XML as damaged', () => {
    expect(() => render('<row><c></row>')).toThrow(
        expect.objectContaining({ code: 'fileDamaged' }),
    );
});
