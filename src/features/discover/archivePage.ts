import { z } from 'zod';
import { parseJson } from '@/domain/parseJson';
import type { ArchiveSite } from '@/platform/discover';
import { findArchivePath, findEpubWorkId } from './archiveUrls';

const MAX_TEXT_LENGTH = 500;

/** Reports what an archive page shows. It is source text, since Hermes keeps no function's source. */
export const PAGE_SCRIPT = `(() => {
    const readText = (element) => element ? element.textContent.replace(/\\s+/g, ' ').trim().slice(0, ${MAX_TEXT_LENGTH}) : null;
    const byline = document.querySelector('#workskin .preface h3.byline');
    const authors = byline ? [...byline.querySelectorAll('a[rel=author]')].map(readText) : [];
    const epubLink = document.querySelector('li.download a[href*=".epub"]');
    const report = JSON.stringify({
        url: location.href,
        title: readText(document.querySelector('#workskin .preface h2.title')),
        author: authors.join(' & ').slice(0, ${MAX_TEXT_LENGTH}) || readText(byline),
        epubUrl: epubLink ? epubLink.href : null,
        hasAdultNotice: document.querySelector('p.caution') !== null,
    });
    const sendReport = () => window.ReactNativeWebView.postMessage(report);
    sendReport();
    // A page restored by Back or Forward is not injected again.
    window.addEventListener('pageshow', (event) => event.persisted && sendReport());
})();
true;`;

const reportSchema = z.object({
    url: z.string().max(8192),
    title: z.string().max(MAX_TEXT_LENGTH).nullable(),
    author: z.string().max(MAX_TEXT_LENGTH).nullable(),
    epubUrl: z.string().max(2048).nullable(),
    hasAdultNotice: z.boolean(),
});

export interface WorkPage {
    readonly kind: 'work';
    readonly url: string;
    readonly workId: string;
    readonly title: string;
    readonly author: string | null;
    /** Null where the archive offers no download. */
    readonly epubUrl: string | null;
}

export type ArchivePage = WorkPage | { readonly kind: 'adultNotice' | 'login' | 'other' };

/**
 * Returns null unless `message` is a report from one of the archive's pages. Android gives only the
 * origin as `senderUrl`, so the path comes from the report once the origin is trusted.
 */
export function parsePageMessage(
    site: ArchiveSite,
    message: string,
    senderUrl: string,
): ArchivePage | null {
    const report =
        findArchivePath(site, senderUrl) === null ? null : parseJson(message, reportSchema);
    const path = report && findArchivePath(site, report.url);
    if (!report || path === null) return null;

    const epubWorkId = findEpubWorkId(site, report.epubUrl ?? '');
    const workId = epubWorkId ?? /^[^?#]*\/works\/(\d{1,12})(?!\d)/.exec(path)?.[1];
    if (report.title && workId) {
        return {
            kind: 'work',
            url: report.url,
            workId,
            title: report.title,
            author: report.author || null,
            epubUrl: epubWorkId ? report.epubUrl : null,
        };
    }
    if (path.startsWith('/users/login')) return { kind: 'login' };
    return { kind: report.hasAdultNotice ? 'adultNotice' : 'other' };
}
