import { createPreviewArchiveServices } from '@dev/standIns/archives';
import { createTestCore } from '@dev/testing/testCore';
import type { ConverterCommand } from '@webview/protocol/converterCommands';
import type { AppCall, ConverterEvent } from '@webview/protocol/converterEvents';
import { LARGE_FILE_SIZE } from '@webview/protocol/converterLimits';
import { findContent } from '@/database/contentRepository';
import { createConverter } from './createConverter';
import { IDLE_UNMOUNT_DELAY_MS } from './pageMount';
import { ABORT_TIMEOUT_SECONDS, JOB_TIMEOUT_SECONDS } from './pageSession';

const input = { path: 'books/a.epub', fileName: 'a.epub' };
const inspectRequest = { ...input, coverPath: 'covers/a.jpg' };
const convertRequest = { ...input, format: 'epub', contentId: 'a' } as const;
const inspection = { kind: 'archive', format: 'zip', entries: [] };
const firstBatchCall: AppCall = {
    name: 'storeBatch',
    batch: {
        header: {
            chapterCount: 2,
            presentation: { layout: 'reflowable', direction: 'ltr', writingMode: 'horizontal' },
        },
        chapters: [{ chapterIndex: 0, label: '', textLength: 0, segmentOffsets: [], anchors: {} }],
        files: [],
        stylesheets: [],
        segments: [],
        chunks: [],
    },
};

/** The test plays the page: it receives the app's commands and sends the page's events. */
async function createTestContext() {
    const core = await createTestCore();
    await core.files.write(input.path, 'book');
    const converter = createConverter(core, createPreviewArchiveServices(core.files));
    const { host } = converter;
    const commands: ConverterCommand[] = [];
    host.subscribe(() =>
        host.getPage()?.handleLoad({
            postMessage: (message) => commands.push(JSON.parse(message) as ConverterCommand),
        }),
    );

    async function receiveCommand(): Promise<ConverterCommand | undefined> {
        while (commands.length === 0) await new Promise(setImmediate);
        return commands.shift();
    }

    function sendEvent(event: ConverterEvent): void {
        host.getPage()?.handleMessage(JSON.stringify(event));
    }

    function callApp(call: AppCall): Promise<ConverterCommand | undefined> {
        sendEvent({ type: 'call', callId: 1, call });
        return receiveCommand();
    }

    async function answerInspection(): Promise<void> {
        await receiveCommand();
        sendEvent({ type: 'success', value: inspection });
    }

    return { core, converter, host, receiveCommand, sendEvent, callApp, answerInspection };
}

test('mounts no page for a file that is missing', async () => {
    const { converter, host } = await createTestContext();

    await expect(
        converter.inspectFile({ ...inspectRequest, path: 'absent' }),
    ).rejects.toMatchObject({ code: 'fileMissing' });
    expect(host.getPage()).toBeNull();
});

test('commits a chapter before the conversion ends', async () => {
    const { core, converter, receiveCommand, callApp } = await createTestContext();
    void converter.convertBook(convertRequest);
    await receiveCommand();

    await callApp(firstBatchCall);

    expect(await findContent(core.contentDatabase, 'a')).toMatchObject({
        isComplete: false,
        chapters: [{ textLength: 0 }],
    });
});

test('a hang fails its own file and the next file succeeds', async () => {
    const { core, converter, receiveCommand, answerInspection } = await createTestContext();
    const results = Promise.allSettled([
        converter.inspectFile(inspectRequest),
        converter.inspectFile(inspectRequest),
    ]);
    await receiveCommand();

    core.clock.advance(JOB_TIMEOUT_SECONDS * 1000);
    await answerInspection();

    expect(await results).toMatchObject([
        { reason: { code: 'conversionFailed' } },
        { value: inspection },
    ]);
});

test('time in the background does not count towards the timeout', async () => {
    const { core, converter, host, receiveCommand, sendEvent } = await createTestContext();
    const result = converter.inspectFile(inspectRequest);
    await receiveCommand();

    host.setForeground(false);
    core.clock.advance(10 * JOB_TIMEOUT_SECONDS * 1000);
    sendEvent({ type: 'success', value: inspection });

    expect(await result).toEqual(inspection);
});

test('an invalid message fails the job', async () => {
    const { converter, host, receiveCommand } = await createTestContext();
    const result = converter.inspectFile(inspectRequest);
    await receiveCommand();

    host.getPage()?.handleMessage('{"type":"progress"}');

    await expect(result).rejects.toMatchObject({ code: 'conversionFailed' });
});

test('an inspection runs between the batches of a conversion', async () => {
    const { converter, receiveCommand, sendEvent, answerInspection } = await createTestContext();
    void converter.convertBook(convertRequest);
    await receiveCommand();
    const result = converter.inspectFile(inspectRequest);

    sendEvent({ type: 'call', callId: 1, call: firstBatchCall });
    await answerInspection();

    expect(await result).toEqual(inspection);
    expect(await receiveCommand()).toMatchObject({ type: 'reply', callId: 1 });
});

test('a paused conversion continues when its pause ends', async () => {
    const { converter, receiveCommand, callApp } = await createTestContext();
    const steps: string[] = [];
    const afterChapters = () => new Promise(setImmediate).then(() => void steps.push('pauseEnd'));
    void converter.convertBook({ ...convertRequest, afterChapters });
    await receiveCommand();

    await callApp(firstBatchCall).then(() => steps.push('reply'));

    expect(steps).toEqual(['pauseEnd', 'reply']);
});

test('an inspection does not wait for a paused conversion', async () => {
    const { converter, receiveCommand, sendEvent, answerInspection } = await createTestContext();
    await new Promise<void>((resolve) => {
        const afterChapters = () => new Promise<void>(() => resolve());
        void converter.convertBook({ ...convertRequest, afterChapters });
        void receiveCommand().then(() =>
            sendEvent({ type: 'call', callId: 1, call: firstBatchCall }),
        );
    });

    const [result] = await Promise.all([converter.inspectFile(inspectRequest), answerInspection()]);

    expect(result).toEqual(inspection);
});

test('a conversion restarts when another file crashes the page', async () => {
    const { converter, host, receiveCommand, callApp } = await createTestContext();
    void converter.convertBook(convertRequest);
    await receiveCommand();
    const result = converter.inspectFile(inspectRequest);
    await callApp(firstBatchCall);

    host.getPage()?.handleCrash();

    await expect(result).rejects.toMatchObject({ code: 'conversionFailed' });
    expect(await receiveCommand()).toMatchObject({ type: 'run', job: { kind: 'convert' } });
});

test('an aborted job stores nothing more', async () => {
    const { core, converter, receiveCommand, callApp } = await createTestContext();
    const controller = new AbortController();
    void converter.convertBook({ ...convertRequest, signal: controller.signal });
    await receiveCommand();

    controller.abort();

    expect(await callApp(firstBatchCall)).toMatchObject({ type: 'rejection', code: 'cancelled' });
    expect(await findContent(core.contentDatabase, 'a')).toBeNull();
});

test('an aborted job ends even if the page is silent', async () => {
    const { core, converter, receiveCommand } = await createTestContext();
    const controller = new AbortController();
    const result = converter.convertBook({ ...convertRequest, signal: controller.signal });
    await receiveCommand();

    controller.abort();
    core.clock.advance(ABORT_TIMEOUT_SECONDS * 1000);

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('a queued job that is aborted does not wait for its turn', async () => {
    const { converter } = await createTestContext();
    const controller = new AbortController();
    void converter.inspectFile(inspectRequest);
    const result = converter.inspectFile({ ...inspectRequest, signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test.each(['books/a.epub', 'resources/a/../../books/a.epub'])(
    'the page cannot write to %s',
    async (path) => {
        const { core, converter, receiveCommand, callApp } = await createTestContext();
        void converter.convertBook(convertRequest);
        await receiveCommand();

        await callApp({ name: 'writeFile', file: { path, base64: 'AA==', append: false } });

        expect(await core.files.readText(input.path)).toBe('book');
    },
);

test('a full disk is reported as such, whatever the parser makes of it', async () => {
    const { core, converter, receiveCommand, sendEvent, callApp } = await createTestContext();
    core.files.writeBase64 = () => Promise.reject(new Error('ENOSPC'));
    const result = converter.convertBook(convertRequest);
    await receiveCommand();

    await callApp({
        name: 'writeFile',
        file: { path: 'resources/a/0.jpg', base64: '', append: false },
    });
    sendEvent({ type: 'failure', code: 'fileDamaged', message: '' });

    await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

test('an inspection fails if its cover does not fit on the disk', async () => {
    const { core, converter, receiveCommand, sendEvent } = await createTestContext();
    core.files.writeBase64 = () => Promise.reject(new Error('ENOSPC'));
    const result = converter.inspectFile(inspectRequest);
    await receiveCommand();

    const cover = { coverBase64: 'AA==', isCoverDamaged: false };
    sendEvent({ type: 'success', value: { kind: 'book', format: 'epub', metadata: {}, ...cover } });

    await expect(result).rejects.toMatchObject({ code: 'storageFull' });
});

test('unmounts the page after a large file', async () => {
    const { core, converter, host, answerInspection } = await createTestContext();
    await core.files.write(input.path, new Uint8Array(LARGE_FILE_SIZE + 1));

    await Promise.all([converter.inspectFile(inspectRequest), answerInspection()]);

    expect(host.getPage()).toBeNull();
});

test('unmounts the page once it has been idle', async () => {
    const { core, converter, host, answerInspection } = await createTestContext();
    await Promise.all([converter.inspectFile(inspectRequest), answerInspection()]);
    expect(host.getPage()).not.toBeNull();

    core.clock.advance(IDLE_UNMOUNT_DELAY_MS);

    expect(host.getPage()).toBeNull();
});
