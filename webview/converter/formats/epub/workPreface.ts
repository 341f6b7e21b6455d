import type { BookMetadata } from '@/domain/metadata';
import { parseHtml } from '../../html/parseHtml';
import { getText } from './xml';

const WORK_URL_PATTERN =
    /^https?:\/\/(?:\w+\.)?(?:archiveofourown\.(?:org|com|net)|ao3\.org)\/works\/(\d+)/;
const TAG_FIELD_PATTERN = /^(Archive Warning|Categor|Relationship|Character|Additional Tag)/;

function parseCount(digits: string | undefined): number | null {
    return digits && digits !== '?' ? Number(digits.replaceAll(',', '')) : null;
}

/** Reads the preface of an Archive of Our Own download. Returns no fields for any other page. */
export function readWorkPreface(html: string): Pick<BookMetadata, 'workId' | 'work'> {
    if (!html.includes('/works/')) return {};
    const preface = parseHtml(html);
    const workId = Array.from(preface.querySelectorAll('p.message a'))
        .map((link) => WORK_URL_PATTERN.exec(link.getAttribute('href') ?? '')?.[1])
        .find(Boolean);
    if (!workId) return {};

    const terms = Array.from(preface.querySelectorAll('dl.tags dt'));
    const listValues = (namePattern: RegExp): Element[] =>
        terms.flatMap((term) => (namePattern.test(getText(term)) && term.nextElementSibling) || []);
    const listTags = (namePattern: RegExp): string[] =>
        listValues(namePattern).flatMap((value) =>
            Array.from(value.querySelectorAll('a'), getText),
        );

    const statistics = getText(listValues(/^Stats/)[0]);
    const chapterCounts = /Chapters: ([\d,]+)\/([\d,]+|\?)/.exec(statistics);
    return {
        workId,
        work: {
            fandoms: listTags(/^Fandom/),
            rating: listTags(/^Rating/)[0] ?? null,
            tags: listTags(TAG_FIELD_PATTERN),
            wordCount: parseCount(/Words: ([\d,]+)/.exec(statistics)?.[1]),
            chapterCount: parseCount(chapterCounts?.[1]),
            plannedChapterCount: parseCount(chapterCounts?.[2]),
        },
    };
}
