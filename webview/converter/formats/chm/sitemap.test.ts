import fc from 'fast-check';
import { listTopicPaths, parseSitemap } from './sitemap';

const TOPIC_PATHS = new Set(['a.htm', 'text/b c.htm']);

function buildItem(name: string, local = ''): string {
    return `<LI><OBJECT type="text/sitemap"><param name="Name" value="${name}"><param name="Local" value="${local}"></OBJECT>`;
}

test('nests entries and gives a folder its first topic', () => {
    const source = `<UL>${buildItem('Q &amp; A')}<UL>${buildItem('One', 'a.htm')}</UL>${buildItem('Two', 'a.htm#Two')}</UL>`;

    expect(parseSitemap(source, TOPIC_PATHS)).toEqual([
        {
            label: 'Q & A',
            href: 'a.htm',
            children: [{ label: 'One', href: 'a.htm', children: [] }],
        },
        { label: 'Two', href: 'a.htm#Two', children: [] },
    ]);
});

test.each(['Text\\B%20c.HTM', 'ms-its:help.chm::/text/b c.htm', './text/b c.htm'])(
    'resolves the reference %s',
    (local) => {
        expect(listTopicPaths(parseSitemap(buildItem('B', local), TOPIC_PATHS))).toEqual([
            'text/b c.htm',
        ]);
    },
);

test('returns only existing topics for any sequence of tags', () => {
    const fragment = fc.oneof(
        fc.constantFrom(
            '<ul>',
            '</ul>',
            '<object>',
            '</object>',
            '<param name="',
            '"',
            buildItem('A', 'a.htm'),
            buildItem('X', 'absent.htm'),
        ),
        fc.string(),
    );
    fc.assert(
        fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) =>
            listTopicPaths(parseSitemap(fragments.join(''), TOPIC_PATHS)).every((path) =>
                TOPIC_PATHS.has(path),
            ),
        ),
        { seed: 1, numRuns: 500 },
    );
});
