import type { ArchiveSite } from '@/platform/discover';

/** The archive's ids of its ratings. */
export const RATING_IDS = { general: 10, teen: 11, mature: 12, explicit: 13, notRated: 9 } as const;
export type Rating = keyof typeof RATING_IDS;

export interface WorkSearch {
    readonly query: string;
    readonly fandom: string;
    readonly rating: Rating | null;
    readonly isCompleteOnly: boolean;
}

export function buildSearchUrl(
    site: ArchiveSite,
    { query, fandom, rating, isCompleteOnly }: WorkSearch,
): string {
    const fields = {
        query: query.trim(),
        ...(fandom.trim() !== '' && { fandom_names: fandom.trim() }),
        ...(rating !== null && { rating_ids: RATING_IDS[rating] }),
        ...(isCompleteOnly && { complete: 'T' }),
    };
    const parameters = new URLSearchParams(
        Object.entries(fields).map(([name, value]) => [`work_search[${name}]`, String(value)]),
    );
    return `${site.origin}/works/search?${parameters.toString()}`;
}

export function buildWorkUrl(site: ArchiveSite, workId: string): string {
    return `${site.origin}/works/${workId}`;
}

/** Returns the path and query of `url`, or null unless its origin is exactly one of the archive's. */
export function findArchivePath(site: ArchiveSite, url: string): string | null {
    const origin = site.origins.find(
        (candidate) => url === candidate || url.startsWith(`${candidate}/`),
    );
    return origin === undefined ? null : url.slice(origin.length);
}

/** Returns the id of the work that `url` downloads, or null unless it is the archive's EPUB link. */
export function findEpubWorkId(site: ArchiveSite, url: string): string | null {
    return (
        /^\/downloads\/(\d{1,12})\/[^/?#\\]+\.epub(\?[^#]*)?$/.exec(
            findArchivePath(site, url) ?? '',
        )?.[1] ?? null
    );
}

export function classifyUrl(
    site: ArchiveSite,
    url: string,
): 'page' | 'download' | 'external' | 'blocked' {
    const path = findArchivePath(site, url);
    if (path !== null) return path.startsWith('/downloads/') ? 'download' : 'page';
    return /^(https?:\/\/|mailto:)/i.test(url) ? 'external' : 'blocked';
}
