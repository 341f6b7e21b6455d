import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildWorkEpub } from '../fixtures/workEpub';
import { LOOPBACK_ADDRESS } from '../node/nodeTcp';
import { renderAdultNotice, renderPage, renderResults, renderWork } from './mockPages';
import {
    MOCK_ARCHIVE_PORT_OFFSET,
    REVISION_COOKIE,
    REVISIONS,
    type Revision,
} from './mockProtocol';
import { listMockWorks, type MockWork } from './mockWorks';

interface MockResponse {
    readonly status?: number;
    readonly headers?: Record<string, string>;
    readonly body?: string | Uint8Array;
}

function createRedirect(location: string): MockResponse {
    return { status: 302, headers: { location } };
}

function searchWorks(works: readonly MockWork[], parameters: URLSearchParams): MockWork[] {
    const readField = (name: string): string =>
        parameters.get(`work_search[${name}]`)?.toLowerCase() ?? '';
    return works.filter(
        (work) =>
            `${work.title} ${work.summary} ${work.tags?.join(' ')}`
                .toLowerCase()
                .includes(readField('query')) &&
            work.fandom?.toLowerCase().includes(readField('fandom_names')) &&
            ['', String(work.ratingId)].includes(readField('rating_ids')) &&
            (readField('complete') === '' || work.chapters.length === work.plannedChapterCount),
    );
}

function respondWithDownload(work: MockWork): MockResponse {
    if (work.behavior === 'rateLimited')
        return { status: 429, headers: { 'retry-after': '300' }, body: 'Retry later' };
    if (work.behavior === 'htmlDownload') return createRedirect(`/works/${work.workId}`);
    return {
        headers: { 'content-type': 'application/epub+zip' },
        body: buildWorkEpub({ ...work, downloadId: String(Date.now()) }),
    };
}

function respondWithWork(
    work: MockWork,
    url: URL,
    cookies: string,
    revision: Revision,
): MockResponse {
    if (work.behavior === 'restricted') return createRedirect('/users/login?restricted=true');
    if (url.searchParams.has('view_adult'))
        return {
            headers: { 'set-cookie': 'view_adult=true; Path=/' },
            body: renderWork(work, revision),
        };
    if (work.behavior === 'adultNotice' && !cookies.includes('view_adult=true'))
        return { body: renderAdultNotice(work) };
    if (work.chapters.length > 1 && !url.pathname.includes('/chapters/'))
        return createRedirect(`/works/${work.workId}/chapters/1`);
    return { body: renderWork(work, revision) };
}

function respond(url: URL, cookies: string): MockResponse {
    const revision =
        REVISIONS.find(
            (name) =>
                url.searchParams.get('updated_at') === name ||
                cookies.includes(`${REVISION_COOKIE}=${name}`),
        ) ?? 'first';
    const works = listMockWorks(revision);
    if (url.pathname === '/works/search')
        return { body: renderResults(searchWorks(works, url.searchParams)) };
    if (url.pathname === '/users/login')
        return {
            body: renderPage('<h3>Log in</h3><p>This work is only for registered users.</p>'),
        };
    const [, route, workId] = /\/(works|downloads)\/(\d+)/.exec(url.pathname) ?? [];
    const work = works.find((candidate) => candidate.workId === workId);
    if (!work) return { status: 404, body: renderPage('<h3>Error 404</h3>') };
    return route === 'downloads'
        ? respondWithDownload(work)
        : respondWithWork(work, url, cookies, revision);
}

/** Serves a small site with the fan-fiction archive's structure and our own text. */
export async function startMockArchive(previewPort: number): Promise<void> {
    const server = createServer((request, response) => {
        const {
            status = 200,
            headers,
            body,
        } = respond(new URL(request.url ?? '/', 'http://localhost'), request.headers.cookie ?? '');
        response
            .writeHead(status, {
                'content-type': 'text/html',
                'cache-control': 'no-store',
                'access-control-allow-origin': '*',
                ...headers,
            })
            .end(body);
    });
    await once(
        server.listen(previewPort + MOCK_ARCHIVE_PORT_OFFSET, LOOPBACK_ADDRESS),
        'listening',
    );
}
