import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { buildRar, buildWithSevenZip } from '@dev/fixtures/archiveFiles';
import { buildComicPage } from '@dev/fixtures/comicFile';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { CONVERTER_PAGE_URL } from '@dev/node/converterHost';
import { readConvertedOutput } from '@dev/node/converterOutput';
import { createNodeStorageServices } from '@dev/node/nodeStorageServices';
import { createTemporaryDirectory, removeDirectory } from '@dev/node/temporaryDirectory';
import { createPreviewArchiveServices } from '@dev/standIns/archives';
import { LARGE_FILE_SIZE } from '@webview/protocol/converterLimits';
import { openCore, type Core } from '@/core/core';
import { getCoverPath, getTemporaryPath } from '@/domain/storagePaths';
import { createConverter, type HostedConverter } from '@/features/conversion/createConverter';
import type { ConverterPage } from '@/features/conversion/pageSession';
import { exchangeMessages } from './exchangeMessages';
import { startWebKit, type WebKitSession } from './webDriver';

const directory = createTemporaryDirectory();
let core: Core;
let converter: HostedConverter;
let session: WebKitSession;
let lastConnection = Promise.resolve();

/** Passes messages until the converter unmounts `page`. */
async function connectPage(page: ConverterPage): Promise<void> {
    await session.post('/url', { url: CONVERTER_PAGE_URL });
    const pendingMessages: string[] = [];
    page.handleLoad({ postMessage: (message) => pendingMessages.push(message) });
    while (converter.host.getPage() === page)
        (await exchangeMessages(session, pendingMessages.splice(0))).forEach(page.handleMessage);
}

before(async () => {
    core = await openCore(createNodeStorageServices(directory));
    // The counterpart of the web view's allowFileAccessFromFileURLs.
    session = await startWebKit(['--allow-file-access-from-file-urls=true']);
    converter = createConverter(core, createPreviewArchiveServices(core.files));
    converter.host.subscribe(() => {
        const page = converter.host.getPage();
        if (page)
            lastConnection = lastConnection.then(() => connectPage(page)).catch(page.handleCrash);
    });
});

after(async () => {
    converter.host.unmountPage();
    await lastConnection;
    await session.close();
    removeDirectory(directory);
});

async function convertFile(bytes: Uint8Array, fileName: string) {
    const contentId = core.createId();
    const input = { path: getTemporaryPath(contentId), fileName };
    await core.files.write(input.path, bytes);
    const inspection = await converter.inspectFile({
        ...input,
        coverPath: getCoverPath(contentId),
    });
    assert.equal(inspection.kind, 'book');
    await converter.convertBook({ ...input, format: inspection.format, contentId });
    return { ...inspection, ...(await readConvertedOutput(core, contentId)) };
}

async function extractEntry(bytes: Uint8Array, fileName: string, entryPath: string) {
    const path = getTemporaryPath(core.createId());
    const outputPath = getTemporaryPath(core.createId());
    await core.files.write(path, bytes);
    await converter.extractArchiveEntries({ path, fileName, entries: [{ entryPath, outputPath }] });
    return core.files.readText(outputPath);
}

test('converts the text, styles and images of an EPUB', async () => {
    const epub = buildEpub({
        chapters: [{ body: '<p>Salt road</p><img src="a.png"/>' }],
        css: 'p { text-indent: 1em }',
        resources: { 'a.png': buildComicPage(0, 40, 60) },
    });

    const { text, css, html } = await convertFile(epub, 'a.epub');

    assert.match(text, /^Salt road\n/);
    assert.match(css, /text-indent/);
    assert.match(html, /<img [^>]*width="40"/);
});

test('extracts the text of a PDF and draws its cover', async () => {
    const { text, hasCover } = await convertFile(
        buildPdf({ pages: [{ lines: ['Salt road'] }] }),
        'a.pdf',
    );

    assert.deepEqual({ text, hasCover }, { text: 'Salt road\n', hasCover: true });
});

test('extracts an entry of a 7z', async () => {
    const archive = await buildWithSevenZip({ 'a.txt': 'Salt', 'b.txt': 'road' });

    assert.equal(await extractEntry(archive, 'a.7z', 'b.txt'), 'road');
});

test('extracts an entry of a RAR that is read in parts', async () => {
    const archive = buildRar({ 'a.pdf': randomBytes(LARGE_FILE_SIZE), 'b.txt': 'road' });

    assert.equal(await extractEntry(archive, 'a.rar', 'b.txt'), 'road');
});
