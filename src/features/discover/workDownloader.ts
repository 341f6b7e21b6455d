import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/core/core';
import { setImportedBook } from '@/database/queueRepository';
import { getErrorCode } from '@/domain/errors';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { Importer, ImportOutcome } from '@/features/import/importer';
import type { DiscoverServices } from '@/platform/discover';
import type { SystemServices } from '@/platform/system';
import type { ArchivePage, WorkPage } from './archivePage';
import { buildWorkUrl } from './archiveUrls';

export const PAGE_TIMEOUT_MS = 30_000;
export const DOWNLOAD_TIMEOUT_MS = 120_000;

/** An EPUB is a ZIP whose first entry is the uncompressed file `mimetype`. */
const EPUB_SIGNATURE_PATTERN = /^PK\x03\x04[^]{26}mimetype[^]*application\/epub\+zip/;
const SIGNATURE_LENGTH = 160;

export type DownloadFailure =
    | 'offline'
    | 'adultNotice'
    | 'login'
    | 'noDownload'
    | 'notFound'
    | 'rateLimited'
    | 'storageFull'
    | 'failed';

export type DownloadResult =
    | Extract<ImportOutcome, { bookId: string }>
    | { readonly kind: 'cancelled' }
    | { readonly kind: 'failed'; readonly failure: DownloadFailure };

export interface DownloadState {
    /** The one work being downloaded. */
    readonly activeWorkId: string | null;
    /** A work page for the hidden browser to load, in the user's own session with the archive. */
    readonly pageRequest: {
        readonly url: string;
        resolve(page: ArchivePage | DownloadFailure): void;
    } | null;
    /** By work id, until the next attempt. */
    readonly failures: Readonly<Record<string, DownloadFailure | undefined>>;
}

export interface WorkDownloader {
    readonly state: StoreApi<DownloadState>;
    /**
     * Downloads the EPUB link of `shownPage`, or of the work's page loaded afresh, and imports it.
     * Never rejects and never retries. It is cancelled if another download is running.
     */
    importWork(workId: string, shownPage?: WorkPage): Promise<DownloadResult>;
}

type DownloadServices = Pick<DiscoverServices, 'archiveSite' | 'downloadFile'> &
    Pick<SystemServices, 'network'>;

export function classifyHttpStatus(status: number | null): DownloadFailure {
    if (status === 429) return 'rateLimited';
    return status === 404 ? 'notFound' : 'failed';
}

function classifyError(error: unknown): DownloadFailure {
    if (getErrorCode(error) === 'storageFull') return 'storageFull';
    return /\b429\b/.test(String(error)) ? 'rateLimited' : 'failed';
}

function toDownloadResult(outcome: ImportOutcome): DownloadResult {
    if ('bookId' in outcome) return outcome;
    const errorCode = outcome.kind === 'failed' ? outcome.errorCode : null;
    if (errorCode === 'cancelled') return { kind: 'cancelled' };
    return { kind: 'failed', failure: errorCode === 'storageFull' ? errorCode : 'failed' };
}

export function createWorkDownloader(
    core: Core,
    importer: Pick<Importer, 'importFile'>,
    services: DownloadServices,
): WorkDownloader {
    const state = createStore<DownloadState>(() => ({
        activeWorkId: null,
        pageRequest: null,
        failures: {},
    }));

    async function loadPage(url: string): Promise<ArchivePage | DownloadFailure> {
        let cancelTimeout = (): void => undefined;
        const page = await new Promise<ArchivePage | DownloadFailure>((resolve) => {
            cancelTimeout = core.clock.schedule(() => resolve('failed'), PAGE_TIMEOUT_MS);
            state.setState({ pageRequest: { url, resolve } });
        });
        cancelTimeout();
        state.setState({ pageRequest: null });
        return page;
    }

    async function downloadEpub(epubUrl: string, path: string): Promise<void> {
        const controller = new AbortController();
        const cancelTimeout = core.clock.schedule(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
        await services.downloadFile(epubUrl, path, controller.signal).finally(cancelTimeout);
        // The archive answers a failed download with the work's HTML page and status 200.
        const signature = String.fromCharCode(
            ...(await core.files.readBytes(path, 0, SIGNATURE_LENGTH)),
        );
        if (!EPUB_SIGNATURE_PATTERN.test(signature))
            throw new Error('the downloaded file is not an EPUB');
    }

    async function downloadAndImport(
        workId: string,
        shownPage: WorkPage | undefined,
        path: string,
    ): Promise<DownloadResult> {
        const createFailure = (failure: DownloadFailure): DownloadResult => ({
            kind: 'failed',
            failure,
        });
        if (!(await services.network.isOnline())) return createFailure('offline');
        const sourceUrl = buildWorkUrl(services.archiveSite, workId);
        const page = shownPage ?? (await loadPage(sourceUrl));
        if (typeof page === 'string') return createFailure(page);
        if (page.kind !== 'work')
            return createFailure(page.kind === 'other' ? 'failed' : page.kind);
        if (page.epubUrl === null || page.workId !== workId) return createFailure('noDownload');

        await downloadEpub(page.epubUrl, path);
        const outcome = await importer.importFile({
            fileName: `${page.title}.epub`,
            size: null,
            source: { path },
            sourceUrl,
        });
        if ('bookId' in outcome)
            await setImportedBook(core.libraryDatabase, workId, outcome.bookId);
        return toDownloadResult(outcome);
    }

    return {
        state,
        async importWork(workId, shownPage) {
            if (state.getState().activeWorkId !== null) return { kind: 'cancelled' };
            const setActiveWork = (activeWorkId: string | null, failure?: DownloadFailure): void =>
                state.setState(({ failures }) => ({
                    activeWorkId,
                    failures: { ...failures, [workId]: failure },
                }));
            setActiveWork(workId);
            const path = getTemporaryPath(core.createId());
            const result = await downloadAndImport(workId, shownPage, path).catch(
                (error: unknown): DownloadResult => ({
                    kind: 'failed',
                    failure: classifyError(error),
                }),
            );
            // The launch empties the temporary directory if this fails.
            await core.files.remove(path).catch(() => undefined);
            setActiveWork(null, result.kind === 'failed' ? result.failure : undefined);
            return result;
        },
    };
}
