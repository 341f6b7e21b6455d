import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import {
    buildRar,
    buildWithSevenZip,
    buildZipWithFalseSize,
    buildZipWithRawName,
} from '@dev/fixtures/archiveFiles';
import { buildComic } from '@dev/fixtures/comicFile';
import { buildZip, type FixtureFiles } from '@dev/fixtures/epubBuilder';
import { LARGE_FILE_SIZE } from '@webview/protocol/converterLimits';
import { expect, test as converterTest } from './converterTest';

interface OpenedArchive {
    /** Whether each entry is supported, by path. */
    readonly listing: Record<string, boolean>;
    extractEntry(entryPath: string): Promise<Buffer>;
}

const test = converterTest.extend<{ openArchive(data: Uint8Array): Promise<OpenedArchive> }>({
    openArchive: ({ inspectFile, nodeConverter: { core, converter } }, provide) =>
        provide(async (data) => {
            const { inspection, input } = await inspectFile(data, 'download');
            const entries = inspection.kind === 'archive' ? inspection.entries : [];
            return {
                listing: Object.fromEntries(entries.map((entry) => [entry.path, entry.supported])),
                async extractEntry(entryPath) {
                    const outputPath = `${input.path}-entry`;
                    await converter.extractArchiveEntries({
                        ...input,
                        entries: [{ entryPath, outputPath }],
                    });
                    const size = (await core.files.getFileSize(outputPath)) ?? 0;
                    return Buffer.from(await core.files.readBytes(outputPath, 0, size));
                },
            };
        }),
});

const BUILDERS: Record<string, (files: FixtureFiles) => Uint8Array | Promise<Uint8Array>> = {
    ZIP: buildZip,
    'Deflate64 ZIP': (files) => buildWithSevenZip(files, ['-tzip', '-mm=Deflate64']),
    RAR: buildRar,
    'solid 7z': buildWithSevenZip,
};

for (const [name, buildArchive] of Object.entries(BUILDERS)) {
    test(`lists a ${name} and extracts one entry`, async ({ openArchive }) => {
        const files = {
            'a.txt': 'a'.repeat(900),
            'b [1].md': 'b'.repeat(900),
            'setup.exe': 'MZ',
            '.DS_Store': '',
        };

        const archive = await openArchive(await buildArchive(files));

        expect(archive.listing).toEqual({ 'a.txt': true, 'b [1].md': true, 'setup.exe': false });
        expect(String(await archive.extractEntry('b [1].md'))).toBe(files['b [1].md']);
    });
}

test('expands a second level of archives but not a third', async ({ openArchive }) => {
    const inner = buildRar({ 'a.txt': 'inner text', 'third.zip': buildZip({ 'b.txt': 'b' }) });

    const archive = await openArchive(buildZip({ 'inner.rar': inner }));

    expect(archive.listing).toEqual({ 'inner.rar/a.txt': true, 'inner.rar/third.zip': false });
    expect(String(await archive.extractEntry('inner.rar/a.txt'))).toBe('inner text');
});

test('lists an inner comic as one entry and a damaged inner archive as unsupported', async ({
    openArchive,
}) => {
    const { listing } = await openArchive(buildZip({ 'comic.zip': buildComic(2), 'bad.7z': 'x' }));

    expect(listing).toEqual({ 'comic.zip': true, 'bad.7z': false });
});

for (const [encoding, hexName, expectedName] of [
    ['code page 866', '8fe3e8aaa8ad', 'Пушкин'],
    ['code page 437', '4d6973827261626c6573', 'Misérables'],
    ['GBK', 'cef7d3cebcc7b5dad2bbbbd8b5c4b9cacac2bacdc8cbceef', '西游记第一回的故事和人物'],
    ['Shift_JIS', '8be289cd935393b982cc96e982c682bb82cc82d982a9', '銀河鉄道の夜とそのほか'],
] as const) {
    test(`decodes an entry name in ${encoding}`, async ({ openArchive }) => {
        const nameBytes = Buffer.concat([Buffer.from(hexName, 'hex'), Buffer.from('.txt')]);

        const { listing } = await openArchive(buildZipWithRawName(nameBytes, 'text'));

        expect(Object.keys(listing)).toEqual([`${expectedName}.txt`]);
    });
}

for (const switches of [['-tzip', '-psecret'], ['-psecret'], ['-psecret', '-mhe']]) {
    test(`refuses an archive made with ${switches.join(' ')}`, async ({ openArchive }) => {
        const data = await buildWithSevenZip({ 'a.txt': 'text' }, switches);

        await expect(openArchive(data)).rejects.toMatchObject({ code: 'archiveProtected' });
    });
}

test('reports a truncated 7z as damaged', async ({ openArchive }) => {
    const data = await buildWithSevenZip({ 'a.txt': randomBytes(2000) });

    await expect(openArchive(data.subarray(0, 1000))).rejects.toMatchObject({
        code: 'fileDamaged',
    });
});

test('refuses an archive that declares a size far beyond its own', async ({ openArchive }) => {
    const bomb = buildZipWithFalseSize('a.txt', new Uint8Array(1000), 1024 ** 3);

    await expect(openArchive(bomb)).rejects.toMatchObject({ code: 'archiveLimitExceeded' });
});

test('stops inflating an entry that understates its size', async ({ openArchive }) => {
    const archive = await openArchive(
        buildZipWithFalseSize('a.txt', new Uint8Array(5_000_000), 10),
    );

    await expect(archive.extractEntry('a.txt')).rejects.toMatchObject({ code: 'fileDamaged' });
});

test.describe('an archive too large to load whole', () => {
    const book = randomBytes(LARGE_FILE_SIZE + 1);

    test('is extracted natively if it is a ZIP', async ({ openArchive }) => {
        const archive = await openArchive(zipSync({ 'books/a.pdf': book }, { level: 0 }));

        expect(book.equals(await archive.extractEntry('books/a.pdf'))).toBe(true);
    });

    test('is streamed in parts if it is a RAR', async ({ openArchive }) => {
        const archive = await openArchive(buildRar({ 'a.txt': 'a', 'b.pdf': book }));

        expect(book.equals(await archive.extractEntry('b.pdf'))).toBe(true);
    });

    test('writes a ../ entry only to the requested path', async ({
        openArchive,
        nodeConverter,
    }) => {
        const archive = await openArchive(
            zipSync({ 'a.pdf': book, '../../b.txt': Buffer.from('b') }, { level: 0 }),
        );

        expect(String(await archive.extractEntry('../../b.txt'))).toBe('b');
        expect(await nodeConverter.core.files.listDirectory('')).not.toContain('b.txt');
    });

    test('extracts an entry whose name is in a legacy encoding', async ({ openArchive }) => {
        const zip = Buffer.from(
            zipSync({ 'a.pdf': book, '######.txt': Buffer.from('b') }, { level: 0 }),
        );
        for (const offset of [zip.indexOf('######'), zip.lastIndexOf('######')])
            zip.write('8fe3e8aaa8ad', offset, 'hex');

        const archive = await openArchive(zip);

        expect(String(await archive.extractEntry('Пушкин.txt'))).toBe('b');
    });
});
