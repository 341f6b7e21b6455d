import { convertPdfInfo } from './pdfMetadata';

test.each(['', ' ', 'Untitled', 'Microsoft Word - draft3', 'thesis.dvi'])(
    'ignores the placeholder title "%s"',
    (title) => expect(convertPdfInfo({ Title: title }).title).toBeUndefined(),
);

test('splits keywords into subjects', () => {
    expect(convertPdfInfo({ Keywords: 'maps; rivers, mills' }).subjects).toEqual([
        'maps',
        'rivers',
        'mills',
    ]);
});
