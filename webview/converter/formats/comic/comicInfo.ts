import type { BookMetadata } from '@/domain/metadata';

export interface ComicInfo {
    readonly metadata: BookMetadata;
    readonly isRightToLeft: boolean;
    readonly coverPageIndex: number;
}

/** Parses ComicInfo.xml. Empty or malformed XML gives the defaults. */
export function parseComicInfo(xml: string): ComicInfo {
    const root = new DOMParser().parseFromString(xml, 'application/xml');
    const readText = (name: string) =>
        root.querySelector(`ComicInfo > ${name}`)?.textContent.trim() || undefined;
    const readList = (name: string) =>
        readText(name)
            ?.split(/\s*,\s*/)
            .filter(Boolean);

    const series = readText('Series');
    const issueNumber = readText('Number');
    const seriesIndex = Number.parseFloat(issueNumber ?? '');
    const coverPage = root.querySelector('Page[Type="FrontCover"]');
    return {
        metadata: {
            title: readText('Title') ?? (series && issueNumber && `${series} #${issueNumber}`),
            author: (readList('Writer') ?? readList('Penciller'))?.join(' & '),
            description: readText('Summary'),
            subjects: readList('Genre'),
            series,
            seriesIndex: Number.isFinite(seriesIndex) ? seriesIndex : undefined,
            language: readText('LanguageISO'),
        },
        isRightToLeft: readText('Manga') === 'YesAndRightToLeft',
        coverPageIndex: Number(coverPage?.getAttribute('Image') ?? 0),
    };
}
