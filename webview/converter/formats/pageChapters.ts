import type { SourceChapter } from '../sourceBook';

export function getPagePath(pageIndex: number): string {
    return `page-${pageIndex + 1}`;
}

/** Returns one chapter per page. Without `loadHtml` the pages have no text. */
export function createPageChapters(
    pageCount: number,
    loadHtml: (pageIndex: number) => Promise<Document | string> = async () => '',
): SourceChapter[] {
    return Array.from({ length: pageCount }, (_, pageIndex) => ({
        path: getPagePath(pageIndex),
        loadHtml: () => loadHtml(pageIndex),
    }));
}
