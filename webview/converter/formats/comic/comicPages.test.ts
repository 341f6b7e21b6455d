import { buildDirectoryToc, listPagePaths } from './comicPages';

describe('listPagePaths', () => {
    test.each([
        ['2.jpg', '10.JPG'],
        ['Ch 60/9.jpg', 'Ch 60 (2)/1.jpg'],
        ['ch2/9.jpg', 'ch2.5/1.jpg'],
        ['ch2.5/9.jpg', 'ch10/1.jpg'],
        ['07.png', '07 (2).jpg'],
        ['page9.jpg', 'Page010.jpg'],
        ['cover.jpg', 'chapter 1/1.jpg'],
    ])('puts %s before %s', (first, second) => {
        expect(listPagePaths([second, first])).toEqual([first, second]);
        expect(listPagePaths([first, second])).toEqual([first, second]);
    });

    test('ignores system files and files that are not images', () => {
        const ignoredPaths = [
            '__MACOSX/a/1.jpg',
            'a/._1.jpg',
            'Thumbs.db',
            'ComicInfo.xml',
            'a.constructor',
        ];

        expect(listPagePaths([...ignoredPaths, './a/1.jpg'])).toEqual(['./a/1.jpg']);
    });
});

describe('buildDirectoryToc', () => {
    test('lists each directory at its first page, without the shared parent', () => {
        const paths = ['Book/cover.jpg', 'Book/One/1.jpg', 'Book/One/2.jpg', 'Book/Two/1.jpg'];

        expect(buildDirectoryToc(paths)).toEqual([
            { label: 'One', href: 'page-2' },
            { label: 'Two', href: 'page-4' },
        ]);
    });

    test('is empty when all pages are in one directory', () => {
        expect(buildDirectoryToc(['Book/1.jpg', 'Book/2.jpg'])).toEqual([]);
    });
});
