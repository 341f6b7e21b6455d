import type { Book } from '@/domain/book';
import { isPageFormat } from '@/domain/formats';
import type { LocatorRange } from '@/domain/locator';
import type { Bookmark, Highlight } from '@/domain/marks';
import { flattenContext, flattenText } from '@/domain/snippet';
import { i18n } from '@/i18n/i18n';

export type Mark = Bookmark | Highlight;

export function isHighlight(mark: Mark): mark is Highlight {
    return 'range' in mark;
}

/** The range of a bookmark is empty. */
export function getMarkRange(mark: Mark): LocatorRange {
    return isHighlight(mark) ? mark.range : { start: mark.locator, end: mark.locator };
}

/** Returns stored text as the user reads it: one line for each paragraph. */
export function formatQuote(text: string): string {
    return text
        .split('\n')
        .map((paragraph) => flattenText(paragraph).trim())
        .filter(Boolean)
        .join('\n');
}

/** Returns the highlighted text, or the first words at a bookmark. Empty on a page without text. */
export function getMarkText(mark: Mark): string {
    const text = formatQuote(mark.quote?.exact ?? '');
    if (isHighlight(mark) || text === '') return text;
    return `${flattenContext(text).replace(/[,;:.]? \S{0,20}$/, '')}…`;
}

/** Returns the chapter of `mark`, with its page in a format that has fixed pages. */
export function formatMarkLocation(mark: Mark, { format }: Pick<Book, 'format'>): string {
    const pageNumber = getMarkRange(mark).start.chapterIndex + 1;
    const pageLabel = isPageFormat(format)
        ? i18n.t('page', { ns: 'annotations', pageNumber })
        : null;
    return [...new Set([mark.chapterLabel, pageLabel])].filter(Boolean).join(' · ');
}
