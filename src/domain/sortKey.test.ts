import { createAuthorSortKey, createTitleSortKey } from './sortKey';

/** Sorts a reversed copy by UTF-8 bytes, as SQLite compares text. */
function sortByKey<Item>(items: readonly Item[], createKey: (item: Item) => string): Item[] {
    const encodeKey = (item: Item): Buffer => Buffer.from(createKey(item));
    return [...items]
        .reverse()
        .sort((first, second) => encodeKey(first).compare(encodeKey(second)));
}

test.each([
    ['case and accents', ['eagle', 'Éclair', 'Eden', 'Łódź', 'Lyon', 'Œuvre', 'Zoo']],
    ['numbers', ['Volume 2', 'Volume 10', 'Volume 100']],
    ['articles and quotation marks', ['Anchor', 'The Bay', '“Cliffs”', 'A Dune', 'Theory']],
    ['Russian letters', ['азбука', 'Ёлка', 'Ель', 'Ирис', 'Йод', 'Якорь']],
    ['Ukrainian letters', ['Гора', 'Ґанок', 'Енеїда', 'Єва', 'Іней', 'Їжак', 'Кобзар']],
    ['Greek letters', ['Άλφα', 'βήτα', 'Έψιλον', 'Ωμέγα']],
    ['both kana scripts', ['あさ', 'イヌ', 'うみ', 'エキ']],
])('orders titles with %s', (_name, expectedTitles) => {
    expect(sortByKey(expectedTitles, createTitleSortKey)).toEqual(expectedTitles);
});

test('orders authors by surname, with no author last', () => {
    const expectedAuthors = [
        'Zoe Abbot & Al Zane',
        'Brook, Yan',
        'Tom Cole Jr.',
        'paperlantern',
        '夏目漱石',
        null,
    ];

    expect(sortByKey(expectedAuthors, (author) => createAuthorSortKey(author, 'Title'))).toEqual(
        expectedAuthors,
    );
});
