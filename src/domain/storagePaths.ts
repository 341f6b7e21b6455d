import type { BookFormat } from './formats';

/** The top-level directories of the file store. No user-supplied name ever becomes a path. */
export const STORAGE_DIRECTORIES = {
    books: 'books',
    covers: 'covers',
    /** Images and fonts of converted books. */
    resources: 'resources',
    /** Rendered comic and DjVu pages. Safe to delete at any time. */
    pageCache: 'page-cache',
    /** Emptied at each launch. */
    temporary: 'temporary',
} as const;

export function getBookFilePath(contentId: string, format: BookFormat): string {
    return `${STORAGE_DIRECTORIES.books}/${contentId}.${format}`;
}

export function getCoverPath(contentId: string): string {
    return `${STORAGE_DIRECTORIES.covers}/${contentId}.jpg`;
}

export function getResourceDirectory(contentId: string): string {
    return `${STORAGE_DIRECTORIES.resources}/${contentId}`;
}

export function getPageCacheDirectory(contentId: string): string {
    return `${STORAGE_DIRECTORIES.pageCache}/${contentId}`;
}

export function getTemporaryPath(id: string): string {
    return `${STORAGE_DIRECTORIES.temporary}/${id}`;
}
