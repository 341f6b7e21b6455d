import { expect, test } from '../converter/converterTest';

const RUSSIAN = 'В конце года, в эпоху нам достопамятную, жил в своем поместье добрый помещик. ';
const CHINESE = '那猴在山中，却会行走跳跃，食草木，饮涧泉，采山花，觅树果。他们都是我的朋友。';
const LONG_PARAGRAPH = 'It rained all day. '.repeat(60);

/** Encodes by inverting the decoder, since Node has no encoder for legacy encodings. */
function encodeText(text: string, encoding: string): Uint8Array {
    const decoder = new TextDecoder(encoding);
    const sequences = new Map<string, number[]>();
    for (let code = 0xffff; code >= 0; code -= 1) {
        const bytes = code > 0xff ? [code >> 8, code & 0xff] : [code];
        sequences.set(decoder.decode(Uint8Array.from(bytes)), bytes);
    }
    return Uint8Array.from([...text].flatMap((character) => sequences.get(character) ?? []));
}

for (const [encoding, sentence] of [
    ['gb18030', CHINESE],
    ['windows-1251', RUSSIAN],
    ['ibm866', RUSSIAN],
] as const) {
    test(`reads a text file in ${encoding}`, async ({ convertFile }) => {
        const { text } = await convertFile(encodeText(sentence.repeat(5), encoding), 'book.txt');

        expect(text).toContain(sentence.repeat(4));
    });
}

test('reads a text file in UTF-16', async ({ convertFile }) => {
    const { text } = await convertFile(Buffer.from(`\ufeff${RUSSIAN}`, 'utf16le'), 'book.txt');

    expect(text.trim()).toBe(RUSSIAN.trim());
});

test('reads UTF-16 without a byte order mark', async ({ convertFile }) => {
    const { text } = await convertFile(Buffer.from(`${LONG_PARAGRAPH}Café`, 'utf16le'), 'book.txt');

    expect(text.trim()).toBe(`${LONG_PARAGRAPH}Café`);
});

test('refuses a text file that is in no known encoding', async ({ convertFile }) => {
    const bytes = Uint8Array.from({ length: 1000 }, (_, index) => (index * 37) % 256);

    await expect(convertFile(bytes, 'book.txt')).rejects.toMatchObject({
        code: 'formatUnsupported',
    });
});

test('loses only one character of a UTF-8 file with a damaged byte', async ({ convertFile }) => {
    const bytes = Buffer.concat([Buffer.from(RUSSIAN), Buffer.of(0xff), Buffer.from(RUSSIAN)]);

    const { text } = await convertFile(bytes, 'book.txt');

    expect(text.trim()).toBe(`${RUSSIAN}\ufffd${RUSSIAN}`.trim());
});

test('reads HTML in the encoding that it declares', async ({ convertFile }) => {
    const html = '<meta charset="koi8-r"><title>Метель</title><p>Да';

    const { inspection } = await convertFile(encodeText(html, 'koi8-r'), 'page.html');

    expect(inspection.metadata.title).toBe('Метель');
});

for (const [declaredEncoding, actualEncoding, bytes] of [
    ['windows-1251', 'UTF-8', Buffer.from(RUSSIAN)],
    ['utf-8', 'windows-1251', encodeText(RUSSIAN, 'windows-1251')],
] as const) {
    test(`reads HTML in ${actualEncoding} that declares ${declaredEncoding}`, async ({
        convertFile,
    }) => {
        const head = Buffer.from(`<meta charset="${declaredEncoding}"><p>`);

        const { text } = await convertFile(Buffer.concat([head, bytes]), 'page.html');

        expect(text.trim()).toBe(RUSSIAN.trim());
    });
}

test('prefers a byte order mark to a stale HTML declaration', async ({ convertFile }) => {
    const bytes = Buffer.from('\ufeff<meta charset="windows-1251"><p>Метель', 'utf16le');

    expect((await convertFile(bytes, 'page.html')).text.trim()).toBe('Метель');
});

test('ignores a declaration of UTF-16 in HTML that is not in it', async ({ convertFile }) => {
    const { text } = await convertFile('<meta charset="unicode"><p>Salt road', 'page.html');

    expect(text.trim()).toBe('Salt road');
});

test('splits HTML at headings inside wrappers', async ({ convertFile }) => {
    const chapters = ['One', 'Two'].map(
        (title) => `<div><h2>${title}</h2><p>${LONG_PARAGRAPH}</p></div>`,
    );

    const { content } = await convertFile(`<main>${chapters.join('')}</main>`, 'page.html');

    expect(content.chapters.map(({ label }) => label)).toEqual(['One', 'Two']);
});

test('links a Markdown reference to a heading in another chapter', async ({ convertFile }) => {
    const markdown = `# One\n\n[Next](#part-two) ${LONG_PARAGRAPH}\n\n# Part Two\n\nEnd`;

    const { html } = await convertFile(markdown, 'notes.md');

    expect(html).toContain('data-target="1#part-two"');
});

test('reads the Unicode title of an RTF file', async ({ convertFile }) => {
    const rtf = '{\\rtf1{\\info{\\upr{\\title ?}{\\*\\ud{\\title \\u1071?}}}}Text}';

    const { inspection } = await convertFile(rtf, 'letter.rtf');

    expect(inspection.metadata.title).toBe('Я');
});
