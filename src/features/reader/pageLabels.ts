import { formatPercent } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { calculateBookProgressPct, isProgressExact, type BookWithContent } from './bookProgress';
import type { ReaderLocation } from './bookView';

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
