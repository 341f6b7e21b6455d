import fc from 'fast-check';
import { getErrorCode } from '@/domain/errors';
import { readHeader } from './header';
import { parseGroups } from './parseGroups';
import { renderRtf } from './renderRtf';

function render(content: string): string {
    const root = parseGroups(`{\\rtf1\\ansi\\ansicpg1252 ${content}}`);
    return renderRtf(root, readHeader(root));
}

test.each([
    [
        'ends formatting with its group',
        String.raw`a{\b b{\i c}}d`,
        '<p>a<strong>b</strong><strong><em>c</em></strong>d</p>',
    ],
    [
        'decodes text by the character set of its font',
        String.raw`{\fonttbl{\f1\fcharset204 Arial;}}\'e9\f1\'e9`,
        '<p>éй</p>',
    ],
    [
        'decodes a double-byte character with a literal second byte',
        String.raw`{\fonttbl\f1\fcharset128 Mincho;}\f1\'83A`,
        '<p>ア</p>',
    ],
    [
        'skips the fallback of a Unicode character',
        String.raw`\u1078?a\uc2\u26085\'93\'fab`,
        '<p>жa日b</p>',
    ],
    ['joins a surrogate pair', String.raw`\u-10179?\u-8704?`, '<p>😀</p>'],
    [
        'makes a heading of a heading style',
        String.raw`{\stylesheet{\s2 heading 1;}}\s2 A\par\pard B`,
        '<h1>A</h1><p>B</p>',
    ],
    [
        'builds a table',
        String.raw`\trowd\intbl A\cell B\cell\row\pard C`,
        '<table><tr><td>A</td><td>B</td></tr></table><p>C</p>',
    ],
    [
        'drops page headers, hidden text and unknown destinations',
        String.raw`{\header A}{\v B}{\*\new C}D`,
        '<p>D</p>',
    ],
    ['keeps markup characters as text', String.raw`<b>\{\\`, '<p>&lt;b&gt;{\\</p>'],
    [
        'links a hyperlink field',
        String.raw`{\field{\*\fldinst{HYPERLINK "https://example.org"}}{\fldrslt A}}`,
        '<p><a href="https://example.org">A</a></p>',
    ],
])('%s', (_title, content, expectedHtml) => {
    expect(render(content)).toBe(expectedHtml);
});

test('moves a footnote to the end and links to it', () => {
    expect(render(String.raw`A{\footnote Note}B`)).toBe(
        '<p>A<sup><a role="doc-noteref" href="#note-1">1</a></sup>B</p><hr><ol><li id="note-1"><p>Note</p></li></ol>',
    );
});

test('rejects a truncated document as damaged', () => {
    expect(() => parseGroups(String.raw`{\rtf1 {\b Once upon`)).toThrow(
        expect.objectContaining({ code: 'fileDamaged' }),
    );
});

test('renders any sequence of tokens or rejects it as damaged', () => {
    const token = fc.constantFrom(
        '{',
        '}',
        '\\',
        '\\*',
        "\\'f",
        '\\bin9',
        '\\u-1',
        '\\cell',
        '\\row',
        '\\footnote',
        '\\pict',
        '\\field',
        '\\par',
        'x',
    );
    fc.assert(
        fc.property(fc.array(token, { maxLength: 40 }), (tokens) => {
            try {
                return typeof render(tokens.join('')) === 'string';
            } catch (error) {
                return getErrorCode(error) === 'fileDamaged';
            }
        }),
        { seed: 1, numRuns: 1000 },
    );
});
