import { parseFrontMatter } from './frontMatter';

test('reads the title and a list of authors from front matter with Windows line ends', () => {
    const { metadata, body } = parseFrontMatter(
        '---\r\ntitle: 1984\r\nauthor: [Ann, {name: Bo}]\r\n---\r\nText',
    );

    expect({ metadata, body }).toEqual({
        metadata: { title: '1984', author: 'Ann & Bo' },
        body: 'Text',
    });
});

test('keeps prose between two rules in the body', () => {
    const source = '---\nOnce upon a time.\n---\nText';

    expect(parseFrontMatter(source)).toEqual({ metadata: {}, body: source });
});
