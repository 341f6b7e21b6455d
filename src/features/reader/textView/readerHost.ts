import type { AppMessage, SegmentBatch } from '@webview/protocol/readerCommands';
import {
    pageMessageSchema,
    type PageCounts,
    type PageMessage,
} from '@webview/protocol/readerEvents';
import type { Core } from '@/core/core';
import { listChapterLengths } from '@/database/chapterTextRepository';
import { listPageCounts, savePageCounts } from '@/database/pageCountRepository';
import { MAX_SEGMENT_LENGTH } from '@/domain/content';
import { compareLocators, type Locator } from '@/domain/locator';
import { createSerialQueue } from '@/utils/serialQueue';
import type { PaintedHighlight, TextViewHandle } from '../bookView';
import { listUpdateMessages, toOutline, toSettings, type ReaderHostProps } from './hostMessages';
import { createSegmentLoader } from './segmentLoader';

/** The app's side of one load of the reader page. */
export interface ReaderHost extends Omit<TextViewHandle, 'focus'> {
    /** Call this before the page starts. It receives what `postMessage` is given. */
    connect(postMessage: (message: string) => void): void;
    /** Opens the book in the page, unless the page's `ready` message already has. */
    handleLoad(): void;
    receiveMessage(message: string): void;
    /** Sends the page whatever differs from the previous props. */
    setProps(props: ReaderHostProps): void;
    /** The reading position, at which a new host reopens the book after a crash. */
    getLocator(): Locator;
}

function listNearbyHighlights(
    highlights: readonly PaintedHighlight[],
    { chapterIndex, offset }: Locator,
): PaintedHighlight[] {
    const start = { chapterIndex, offset: offset - MAX_SEGMENT_LENGTH };
    const end = { chapterIndex, offset: offset + MAX_SEGMENT_LENGTH };
    return highlights.filter(
        ({ range }) =>
            compareLocators(range.start, end) < 0 && compareLocators(range.end, start) > 0,
    );
}

/** Starts to read the first segment at once, while the page is still loading. */
export function createReaderHost(core: Core, initialProps: ReaderHostProps): ReaderHost {
    const { contentId } = initialProps.content;
    const readSegments = createSegmentLoader(core, contentId);
    // Keeps batches in order, since a batch omits the stylesheets that an earlier one holds.
    const enqueue = createSerialQueue();
    let props = initialProps;
    let locator = props.initialLocator;
    let postToPage: ((message: string) => void) | undefined;
    let isPageReady = false;
    let openingData: Promise<[SegmentBatch, PageCounts[]]> | undefined;
    let opening: Promise<void> | undefined;
    let isOpen = false;
    /** The props that the page has been sent. Null until it shows its first page. */
    let sentProps: ReaderHostProps | null = null;
    let openedProps = props;

    function reportError(error: unknown): void {
        props.onError(error);
    }

    /** Gives no segments if a restarted conversion has removed them. The reader then remounts. */
    async function loadSegments(locators: readonly Locator[]): Promise<SegmentBatch> {
        try {
            return await readSegments(locators);
        } catch (error) {
            const storedLengths = await listChapterLengths(core.contentDatabase, contentId);
            if (storedLengths.length >= props.content.chapters.length) throw error;
            return { segments: [], stylesheets: [] };
        }
    }

    function send(message: AppMessage): void {
        if (isOpen) postToPage?.(JSON.stringify(message));
    }

    function sendUpdates(previousProps: ReaderHostProps): void {
        listUpdateMessages(previousProps, props).forEach(send);
        sentProps = props;
    }

    function open(batch: SegmentBatch, pageCounts: PageCounts[]): void {
        // The other highlights follow the first page, so that their number does not delay it.
        const highlights = listNearbyHighlights(props.highlights, locator);
        openedProps = { ...props, highlights, searchMatch: null, spokenRange: null };
        isOpen = true;
        send({
            type: 'open',
            language: props.book.language,
            presentation: props.content.presentation,
            outline: toOutline(props),
            settings: toSettings(props),
            locator,
            batch,
            highlights,
            pageCounts,
        });
    }

    /** Reads the first segment once its chapter is converted, and sends it once the page is ready. */
    function advanceOpening(): void {
        const { chapters, isComplete } = props.content;
        const chapter = chapters[locator.chapterIndex];
        if (!openingData && (chapter || isComplete)) {
            openingData = Promise.all([
                loadSegments(chapter?.segmentOffsets.length ? [locator] : []),
                listPageCounts(core.contentDatabase, contentId),
            ]);
            // `opening` reports the rejection.
            openingData.catch(() => undefined);
        }
        if (isPageReady) opening ??= openingData?.then((data) => open(...data)).catch(reportError);
    }

    function handlePageReady(): void {
        isPageReady = true;
        advanceOpening();
    }

    async function handleMessage(message: PageMessage): Promise<void> {
        switch (message.type) {
            case 'ready':
                return handlePageReady();
            case 'segmentRequest':
                return enqueue(async () =>
                    send({ type: 'segments', batch: await loadSegments(message.locators) }),
                );
            case 'location':
                locator = message.location.locator;
                props.onLocationChange(message.location);
                if (!sentProps) sendUpdates(openedProps);
                return;
            case 'pageCounts':
                // A full disk must not interrupt reading: the pages are counted again next time.
                return savePageCounts(core.contentDatabase, contentId, message.pageCounts).catch(
                    () => undefined,
                );
            case 'centerTap':
                return props.onCenterTap();
            case 'selection':
                return props.onSelectionChange(message.selection);
            case 'highlightPress':
                return props.onHighlightPress(message.highlightId, message.rect);
            case 'linkPress':
                return props.onLinkPress(message.link);
            case 'imagePress':
                return props.onImagePress(message.image);
            case 'error':
                throw new Error(`reader page failed: ${message.message}`);
        }
    }

    async function parseAndHandleMessage(message: string): Promise<void> {
        await handleMessage(pageMessageSchema.parse(JSON.parse(message)));
    }

    advanceOpening();
    return {
        connect: (postMessage) => void (postToPage = postMessage),
        handleLoad: handlePageReady,
        receiveMessage: (message) => void parseAndHandleMessage(message).catch(reportError),
        setProps(nextProps) {
            props = nextProps;
            if (sentProps) return sendUpdates(sentProps);
            advanceOpening();
            // A jump before the first page may be waiting for its chapter to convert.
            if (isOpen && props.content !== openedProps.content) {
                openedProps = { ...openedProps, content: props.content };
                send({ type: 'outline', outline: toOutline(props) });
            }
        },
        getLocator: () => locator,
        goTo(target) {
            locator = target;
            advanceOpening();
            send({ type: 'goTo', locator });
        },
        turnPage: (direction) => send({ type: 'turnPage', direction }),
        clearSelection: () => send({ type: 'clearSelection' }),
    };
}
