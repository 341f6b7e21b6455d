import { findChapterHeadings } from './chapterHeadings';

const PROSE = Array<string>(5).fill('It rained all day.');

function listHeadings(paragraphs: string[]): (string | undefined)[] {
    return [...findChapterHeadings(paragraphs).keys()].map((index) => paragraphs[index]);
}

test.each([
    'CHAPTER XII. The Trial',
    'Chapter Twenty-One',
    'Chapter 7: the end',
    'Prologue',
    'Глава первая',
    'ЧАСТЬ II',
    '第十二回 灵根育孕源流出',
    '第３話',
    '제1장 시작',
    'Erstes Kapitel',
    '3. Kapitel',
    'Chapitre premier',
    'Capítulo 4',
    'Rozdział 9',
    'الفصل ٣',
])('finds the heading "%s"', (heading) => {
    expect(listHeadings([heading, ...PROSE])).toEqual([heading]);
});

test.each([
    'Chapter 3 was the hardest to write.',
    'Part of me wanted to stay.',
    'Book one, he said.',
    'Глава семьи молчал.',
    '第一回合，他就输了。',
    'introduction.',
    'Act civil.',
])('takes "%s" for prose', (paragraph) => {
    expect(listHeadings([paragraph, ...PROSE])).toEqual([]);
});

test('skips a table of contents that runs into the first chapter', () => {
    const contents = ['Chapter 1', 'Chapter 2', 'Chapter 3', 'Chapter 4'];

    expect([...findChapterHeadings([...contents, 'Chapter 1', ...PROSE]).keys()]).toEqual([4]);
});

test('takes bare numbers for headings where no chapter is named', () => {
    expect(listHeadings(['I', ...PROSE, 'II', ...PROSE])).toEqual(['I', 'II']);
});

test('does not take the speakers of a play for headings', () => {
    expect(listHeadings(['HAMLET', 'Who is there?', 'HORATIO', 'A friend.'])).toEqual([]);
});
