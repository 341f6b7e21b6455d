import { createTextChapters } from './textChapters';

const WRAPPED_LINES = [
    'The lighthouse keeper climbed the stairs every evening at dusk and',
    'lit the great lamp, although no ship had passed the island since',
    'March, when the ferry company closed the route and sold its boats',
    'for scrap.',
];

async function renderChapters(text: string): Promise<string[]> {
    const chapters = await Promise.all(
        createTextChapters(text).map((chapter) => chapter.loadHtml()),
    );
    return chapters.map((html) => String(html).replaceAll(' dir="auto"', ''));
}

/** Returns the HTML that `text` becomes after enough hard-wrapped prose to set the line width. */
async function renderAfterWrappedProse(text: string): Promise<string | undefined> {
    const [html] = await renderChapters(`${WRAPPED_LINES.join('\n')}\n\n`.repeat(5) + text);
    return html?.split('for scrap.</p>').at(-1);
}

test.each([
    ['LF', '\n'],
    ['CRLF', '\r\n'],
    ['CR', '\r'],
])('joins hard-wrapped lines that end in %s', async (_name, lineEnd) => {
    expect(await renderChapters(WRAPPED_LINES.join(lineEnd))).toEqual([
        `<p>${WRAPPED_LINES.join(' ')}</p>`,
    ]);
});

test('starts a paragraph at an indent in hard-wrapped text without blank lines', async () => {
    const [html] = await renderChapters(`   ${WRAPPED_LINES.slice(0, 3).join('\n')}\n`.repeat(3));

    expect(html?.match(/<p>/g)).toHaveLength(3);
});

test('joins hard-wrapped lines although one is overlong', async () => {
    const lines = [`And so, for the fortieth year: ${WRAPPED_LINES[0]}`, ...WRAPPED_LINES.slice(1)];

    expect(await renderChapters(lines.join('\n'))).toEqual([`<p>${lines.join(' ')}</p>`]);
});

test('keeps the lines of verse in hard-wrapped text', async () => {
    expect(await renderAfterWrappedProse('  The sea is grey,\n  the gulls are gone')).toBe(
        '<p>The sea is grey,<br>the gulls are gone</p>',
    );
});

test('keeps the items of a list in hard-wrapped text', async () => {
    const items = WRAPPED_LINES.slice(0, 2).map((line) => `- ${line}`);

    expect(await renderAfterWrappedProse(items.join('\n'))).toBe(`<p>${items.join('<br>')}</p>`);
});

test('joins hard-wrapped Chinese without spaces', async () => {
    const line = '山'.repeat(35);

    expect(await renderChapters(`${line}\n${line}\n${line}\n水。`)).toEqual([
        `<p>${line.repeat(3)}水。</p>`,
    ]);
});

test('starts a chapter at each heading, with its part heading above it', async () => {
    expect(
        await renderChapters('Part One\n\nChapter 1\n\nRain.\n\nChapter 2\nThe Thaw\n\nSun.'),
    ).toEqual([
        '<h1>Part One</h1><h2>Chapter 1</h2><p>Rain.</p>',
        '<h2>Chapter 2 The Thaw</h2><p>Sun.</p>',
    ]);
});

test('splits long text that has no headings', () => {
    expect(createTextChapters(`${'word '.repeat(200)}\n`.repeat(500))).toHaveLength(3);
});

test('keeps markup characters as text', async () => {
    expect(await renderChapters('<b>&amp;')).toEqual(['<p>&lt;b&gt;&amp;amp;</p>']);
});

test('converts Aozora ruby and headings', async () => {
    expect(
        await renderChapters(
            '［＃３字下げ］一［＃「一」は中見出し］\n\n赤い｜林檎《りんご》と云《い》う。',
        ),
    ).toEqual([
        '<h2>一</h2><p>赤い<ruby>林檎<rt>りんご</rt></ruby>と<ruby>云<rt>い</rt></ruby>う。</p>',
    ]);
});

test('keeps a Chinese book title in double angle brackets', async () => {
    expect(await renderChapters('他读《西游记》。')).toEqual(['<p>他读《西游记》。</p>']);
});
