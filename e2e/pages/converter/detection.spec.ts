import { buildRar } from '@dev/fixtures/archiveFiles';
import { buildComic, buildComicPage } from '@dev/fixtures/comicFile';
import { buildEpub, buildZip } from '@dev/fixtures/epubBuilder';
import { expect, test } from './converterTest';

const epub = buildEpub({ chapters: [{ body: 'Text' }] });
const oleHeader = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const DETECTIONS = [
    ['an EPUB named .zip', epub, 'a.zip', 'epub'],
    [
        'a ZIP of images and system files',
        buildComic(2, { '__MACOSX/._1.bmp': 'x', 'ComicInfo.xml': '<a/>' }),
        'a.zip',
        'cbz',
    ],
    ['a RAR of images', buildRar({ '1.bmp': buildComicPage(0) }), 'a.rar', 'cbr'],
    ['a ZIP of an image and a book', buildComic(1, { 'a.epub': epub }), 'a.zip', 'zip'],
    ['RTF named .doc', '{\\rtf1 Text}', 'a.doc', 'rtf'],
] as const;

for (const [description, data, fileName, format] of DETECTIONS) {
    test(`detects ${description} as ${format}`, async ({ inspectFile }) => {
        expect((await inspectFile(data, fileName)).inspection.format).toBe(format);
    });
}

const REFUSALS = [
    ['an empty file', '', 'a.epub', 'fileEmpty'],
    ['a truncated EPUB', epub.subarray(0, 500), 'a.epub', 'fileDamaged'],
    ['a login page named .epub', '<!doctype html><p>Log in', 'a.epub', 'fileDamaged'],
    ['a Word 97 file', oleHeader, 'a.doc', 'formatUnsupported'],
    [
        'an OpenDocument file',
        buildZip({ 'META-INF/manifest.xml': '' }),
        'a.odt',
        'formatUnsupported',
    ],
    [
        'an encrypted DOCX',
        Buffer.concat([oleHeader, Buffer.from('EncryptedPackage', 'utf16le')]),
        'a.docx',
        'passwordProtected',
    ],
] as const;

for (const [description, data, fileName, code] of REFUSALS) {
    test(`refuses ${description} with ${code}`, async ({ inspectFile }) => {
        await expect(inspectFile(data, fileName)).rejects.toMatchObject({ code });
    });
}

const RUSSIAN = 'Однажды играли в карты у конногвардейца Нарумова.';
const windows1251 = Uint8Array.from(
    RUSSIAN,
    (letter) => letter.charCodeAt(0) - (letter > 'z' ? 0x350 : 0),
);

const TEXTS = [
    ['windows-1251', windows1251, RUSSIAN],
    [
        'GB18030',
        Buffer.from('ced2c3c7d4dad5e2c0efb6c1d2bbb1beb9d8d3dad6d0b9fab5c4cae9a1a3', 'hex'),
        '我们在这里读一本关于中国的书。',
    ],
    ['UTF-16LE', Buffer.from(`\uFEFF${RUSSIAN}`, 'utf16le'), RUSSIAN],
    ['UTF-16BE', Buffer.from(`\uFEFF${RUSSIAN}`, 'utf16le').swap16(), RUSSIAN],
    [
        'UTF-8 with one accent',
        Buffer.from('She went to the café and he was in the garden.'),
        'café',
    ],
    [
        'UTF-8 with one damaged byte',
        Buffer.concat([Buffer.from(RUSSIAN), Buffer.of(0xff, 0x2e)]),
        RUSSIAN,
    ],
    [
        'English UTF-8 with one damaged byte',
        Buffer.concat([
            Buffer.from('“It’s the end of the road,” she said to him.'),
            Buffer.of(0xff, 0x2e),
        ]),
        '“It’s',
    ],
    [
        'windows-1252',
        Buffer.from('\x93She went to the caf\xe9,\x94 he said of the day.', 'latin1'),
        '“She went to the café,”',
    ],
] as const;

for (const [encoding, bytes, expectedText] of TEXTS) {
    test(`reads a short text in ${encoding}`, async ({ convertFile }) => {
        expect((await convertFile(bytes, 'a.txt')).text).toContain(expectedText);
    });
}

test('converts the next file after the page has crashed', async ({
    convertFile,
    nodeConverter,
}) => {
    await convertFile(epub, 'a.epub');
    await nodeConverter.browserContext.pages()[0]?.close();

    expect((await convertFile(epub, 'a.epub')).text).toBe('Text\n');
});
