import type { BookFormat } from '@/domain/formats';
import { getBookFilePath, getPageCacheDirectory, STORAGE_DIRECTORIES } from '@/domain/storagePaths';
import type { Converter } from '@/features/conversion/converter';
import type { FileStore } from '@/platform/storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type PageState =
    | { readonly status: 'ready'; readonly uri: string }
    | { readonly status: 'failed'; readonly error: unknown };

/** A page without an entry is not rendered yet. */
export type PageStates = Readonly<Partial<Record<number, PageState>>>;

export interface PageSource {
    readonly contentId: string;
    readonly format: BookFormat;
    readonly fileName: string;
    readonly pageCount: number;
}

export interface PageCache {
    readonly store: StoreApi<PageStates>;
    /** Renders the page and then its neighbours. Resolves when nothing is left to render. */
    loadAround(pageIndex: number): Promise<void>;
    /** For a page whose file turns out not to be an image. */
    markFailed(pageIndex: number, error: unknown): void;
    retryPage(pageIndex: number): Promise<void>;
    /** Starts no more renders until the next `loadAround`. */
    pause(): void;
}

export const MAX_CACHED_PAGE_COUNT = 40;
/** Above this total, opening a book removes the pages of all other books. */
export const MAX_TOTAL_CACHE_SIZE = 200 * 1024 ** 2;

/** The pages that are kept ready, relative to the current page, most urgent first. */
const PRELOAD_OFFSETS = [0, 1, -1, 2, 3, -2, 4, 5, 6];
/** A solid archive decodes from its start for each request, so a CBR renders many pages at once. */
const SOLID_BATCH_OFFSETS = [...PRELOAD_OFFSETS, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16];
const URGENT_SOLID_BATCH_SIZE = 4;
const PARTIAL_FILE_SUFFIX = '.partial';

/** Keeps the rendered pages around the reading position as files. */
export function createPageCache(
    files: FileStore,
    converter: Pick<Converter, 'renderPages'>,
    { contentId, format, fileName, pageCount }: PageSource,
): PageCache {
    const directory = getPageCacheDirectory(contentId);
    const store = createStore<PageStates>(() => ({}));
    let currentPageIndex: number | null = null;
    let pendingWork: Promise<void> | undefined;

    const getPagePath = (pageIndex: number) => `${directory}/${pageIndex}`;

    function markReady(pageIndex: number): void {
        store.setState({
            [pageIndex]: { status: 'ready', uri: files.getUri(getPagePath(pageIndex)) },
        });
    }

    function markFailed(pageIndex: number, error: unknown): void {
        store.setState({ [pageIndex]: { status: 'failed', error } });
    }

    async function restoreCachedPages(): Promise<void> {
        for (const name of await files.listDirectory(directory)) {
            if (name.endsWith(PARTIAL_FILE_SUFFIX)) await files.remove(`${directory}/${name}`);
            else markReady(Number(name));
        }
        const root = STORAGE_DIRECTORIES.pageCache;
        if ((await files.getDirectorySize(root)) <= MAX_TOTAL_CACHE_SIZE) return;
        for (const name of await files.listDirectory(root)) {
            if (name !== contentId) await files.remove(`${root}/${name}`);
        }
    }

    function listMissingPages(pageIndex: number, offsets: readonly number[]): number[] {
        return offsets
            .map((offset) => pageIndex + offset)
            .filter((index) => index >= 0 && index < pageCount && !store.getState()[index]);
    }

    function chooseBatch(pageIndex: number): number[] {
        const missingPages = listMissingPages(pageIndex, PRELOAD_OFFSETS);
        if (format !== 'cbr' || missingPages.length === 0) return missingPages.slice(0, 1);
        return missingPages[0] === pageIndex
            ? missingPages.slice(0, URGENT_SOLID_BATCH_SIZE)
            : listMissingPages(pageIndex, SOLID_BATCH_OFFSETS);
    }

    /** A page gets its final name only when it is complete, so a kill leaves no truncated page. */
    async function renderBatch(pageIndexes: readonly number[]): Promise<void> {
        const pages = pageIndexes.map((pageIndex) => ({
            pageIndex,
            outputPath: getPagePath(pageIndex) + PARTIAL_FILE_SUFFIX,
        }));
        try {
            const path = getBookFilePath(contentId, format);
            await converter.renderPages({ path, fileName, format, pages });
            for (const { pageIndex, outputPath } of pages) {
                await files.moveFile(outputPath, getPagePath(pageIndex));
                markReady(pageIndex);
            }
        } catch (error) {
            // Rendering one page alone shows whether it is the one that failed.
            if (pages.length === 1) markFailed(pageIndexes[0]!, error);
            else await renderBatch(pageIndexes.slice(0, 1));
        }
    }

    async function evictDistantPages(pageIndex: number): Promise<void> {
        const distantPages = Object.entries(store.getState())
            .flatMap(([index, state]) => (state ? Number(index) : []))
            .sort((a, b) => Math.abs(a - pageIndex) - Math.abs(b - pageIndex))
            .slice(MAX_CACHED_PAGE_COUNT);
        for (const index of distantPages) {
            store.setState({ [index]: undefined });
            await files.remove(getPagePath(index));
        }
    }

    async function renderMissingPages(): Promise<void> {
        while (currentPageIndex !== null) {
            const batch = chooseBatch(currentPageIndex);
            if (batch.length === 0) return;
            await renderBatch(batch);
            if (currentPageIndex !== null) await evictDistantPages(currentPageIndex);
        }
    }

    function scheduleRendering(): Promise<void> {
        const previousWork = pendingWork ?? restoreCachedPages();
        const work = previousWork.then(renderMissingPages);
        pendingWork = work.catch(() => {});
        return work;
    }

    return {
        store,
        markFailed,
        loadAround(pageIndex) {
            currentPageIndex = pageIndex;
            return scheduleRendering();
        },
        retryPage(pageIndex) {
            store.setState({ [pageIndex]: undefined });
            return scheduleRendering();
        },
        pause() {
            currentPageIndex = null;
        },
    };
}
