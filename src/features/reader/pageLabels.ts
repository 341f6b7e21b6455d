import type { Book } from '@/domain/book';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { formatPercent } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { calculateBookProgressPct, isProgressExact, type BookWithContent } from './bookProgress';
import type { ReaderLocation } from './bookView';

const NUMERAL_PATTERN = /^(\d+|[IVXLC]+|[一二三四五六七八九十百]+)\.?$/;

/** Returns the chapter's label, with the book's title before one that is only a numeral. */
export function formatRunningHeader(book: Book, content: BookContent, locator: Locator): string {
    const label = findChapterLabel(content, locator);
    if (label === null) return book.title;
    return NUMERAL_PATTERN.test(label) ? `${book.title} · ${label}` : label;
}

/** Returns "Page 40 of 412 · 9%", without whichever figure is not known yet. */
export function formatPosition(
    source: BookWithContent,
    {
        locator,
        isAtEnd,
        pageNumber,
        pageCount,
    }: Pick<ReaderLocation, 'locator' | 'isAtEnd' | 'pageNumber' | 'pageCount'>,
): string {
    if (!isProgressExact(source)) return i18n.t('preparingRest', { ns: 'reader' });
    const percent = formatPercent(calculateBookProgressPct(source, locator, isAtEnd));
    return pageNumber === null || pageCount === null
        ? percent
        : i18n.t('position', { ns: 'reader', pageNumber, pageCount, percent });
}
