import { deriveTitleFromFileName, findFormatByFileName } from './formats';

test.each([
    ['Book.EPUB', 'epub'],
    ['story.fb2.zip', 'fb2'],
    ['novel.azw3', 'mobi'],
    ['bundle.zip', 'zip'],
    ['setup.exe', null],
])('finds the format of %s', (fileName, expectedFormat) => {
    expect(findFormatByFileName(fileName)).toBe(expectedFormat);
});

test.each([
    ['Dr. No.epub', 'Dr. No'],
    ['story.fb2.zip', 'story'],
    ['Vol. 2', 'Vol. 2'],
    ['.txt', '.txt'],
])('derives a title from %s', (fileName, expectedTitle) => {
    expect(deriveTitleFromFileName(fileName)).toBe(expectedTitle);
});
