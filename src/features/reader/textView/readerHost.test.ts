import { createTestCore } from '@dev/testing/testCore';
import type { AppMessage, OpenMessage } from '@webview/protocol/readerCommands';
import { removeConvertedOutput } from '@/core/removeContent';
import { RESOURCE_URL_PREFIX } from '@/domain/content';
import { ReaderDriver, type ReaderOptions } from '../../../../e2e/pages/reader/readerDriver';
import { storeTestBook } from '../../../../e2e/pages/reader/testContent';

const IMAGE_HTML = `<img src="${RESOURCE_URL_PREFIX}0.png">`;
const BOOK = {
    chapters: [[`<p>See ${RESOURCE_URL_PREFIX}0.png</p>${IMAGE_HTML}`], ['<p>Road</p>']],
    css: 'p{}',
};
const LOCATOR = { chapterIndex: 1, offset: 2 };
const RANGE = { start: { chapterIndex: 1, offset: 0 }, end: LOCATOR };
const LOCATION_MESSAGE = JSON.stringify({
    type: 'location',
    location: {
        cause: 'turn',
        locator: LOCATOR,
        visibleRange: RANGE,
        pageNumber: null,
        pageCount: null,
        pagesLeftInChapter: null,
        isAtEnd: false,
    },
});

async function connectHost(options?: ReaderOptions) {
    const core = await createTestCore();
    const content = await storeTestBook(core, BOOK);
    const driver = new ReaderDriver(core, content, options);
    const messages: AppMessage[] = [];
    driver.host.connect((message) => messages.push(JSON.parse(message) as AppMessage));
    driver.host.receiveMessage('{"type":"ready"}');
    await driver.waitUntil(() => messages.length > 0);
    return {
        core,
        contentId: content.contentId,
        driver,
        messages,
        openMessage: messages.shift() as OpenMessage,
    };
}

test("resolves resource URLs in tags and leaves the book's text alone", async () => {
    const { openMessage } = await connectHost();

    expect(openMessage.batch.segments[0]?.html).toMatch(
        /^<p>See inkleaf-resource:0.png<\/p><img src="file:.*\/resources\/[\w-]+\/0.png">$/,
    );
});

test('does not open the book again when the page finishes loading', async () => {
    const { driver, messages } = await connectHost();

    driver.host.handleLoad();
    driver.host.receiveMessage(JSON.stringify({ type: 'segmentRequest', locators: [LOCATOR] }));

    await driver.waitUntil(() => messages.length > 0);
    expect(messages).toMatchObject([{ type: 'segments' }]);
});

test('opens a converting book once its chapter exists, with the segment', async () => {
    const core = await createTestCore();
    const content = await storeTestBook(core, BOOK);
    const driver = new ReaderDriver(core, { ...content, isComplete: false, chapters: [] });
    const messages: AppMessage[] = [];
    driver.host.connect((message) => messages.push(JSON.parse(message) as AppMessage));
    driver.host.handleLoad();

    driver.update({ content });

    await driver.waitUntil(() => messages.length > 0);
    expect(messages).toMatchObject([{ type: 'open', batch: { segments: [{ chapterIndex: 0 }] } }]);
});

test('sends a stylesheet once', async () => {
    const { driver, messages } = await connectHost();

    driver.host.receiveMessage(JSON.stringify({ type: 'segmentRequest', locators: [LOCATOR] }));

    await driver.waitUntil(() => messages.length > 0);
    expect(messages).toMatchObject([
        { batch: { segments: [{ chapterIndex: 1 }], stylesheets: [] } },
    ]);
});

test('sends the highlights of other chapters after the first page', async () => {
    const highlights = [{ id: 'a', range: RANGE, color: 'pink', hasNote: false }] as const;
    const { driver, messages, openMessage } = await connectHost({ highlights });

    driver.host.receiveMessage(LOCATION_MESSAGE);

    expect(openMessage.highlights).toEqual([]);
    expect(messages).toEqual([{ type: 'highlights', highlights }]);
});

test('sends nothing for a change that the page does not show', async () => {
    const { driver, messages } = await connectHost();
    driver.host.receiveMessage(LOCATION_MESSAGE);

    driver.update({ appearance: { brightness: 40 }, highlights: [] });

    expect(messages).toEqual([]);
});

test('keeps the last reported position for reopening after a crash', async () => {
    const { driver } = await connectHost();

    driver.host.receiveMessage(LOCATION_MESSAGE);

    expect(driver.host.getLocator()).toEqual(LOCATOR);
});

test('reports no error for a segment that a restarted conversion has removed', async () => {
    const { core, contentId, driver, messages } = await connectHost();
    await removeConvertedOutput(core, contentId);

    driver.host.receiveMessage(JSON.stringify({ type: 'segmentRequest', locators: [LOCATOR] }));

    await driver.waitUntil(() => messages.length > 0);
    expect(messages).toMatchObject([{ type: 'segments', batch: { segments: [] } }]);
});

test('reports a message that is not in the protocol as an error', async () => {
    const { driver } = await connectHost();

    driver.host.receiveMessage('{"type":"location","location":{}}');

    await expect(driver.waitUntil(() => driver.location)).rejects.toMatchObject({
        name: '$ZodError',
    });
});
