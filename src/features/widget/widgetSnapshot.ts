import type { Book } from '@/domain/book';
import { formatPercent } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { WidgetSnapshot } from '@/platform/widget';
import { chooseClothColor } from '@/theme/clothColor';
import { createBookLink, LIBRARY_LINK } from './bookLinks';

/** A printer's leaf ornament stands in for the initial. */
const BLANK_COVER = { color: chooseClothColor(''), initial: '❦' };

export function createWidgetSnapshot(book: Book | null, isTitleHidden: boolean): WidgetSnapshot {
    const emptySnapshot: WidgetSnapshot = {
        url: LIBRARY_LINK,
        title: i18n.t('widget:emptyTitle'),
        subtitle: i18n.t('widget:emptySubtitle'),
        progress: null,
        coverPath: null,
        plainCover: BLANK_COVER,
    };
    if (!book) return emptySnapshot;

    const percent = Math.floor(book.progressPct);
    const anonymousSnapshot: WidgetSnapshot = {
        ...emptySnapshot,
        url: createBookLink(book.id),
        title: i18n.t('widget:hiddenTitle'),
        subtitle: '',
        progress: { percent, text: i18n.t('widget:progress', { percent: formatPercent(percent) }) },
    };
    if (isTitleHidden) return anonymousSnapshot;

    return {
        ...anonymousSnapshot,
        title: book.title,
        subtitle: book.author ?? '',
        coverPath: book.coverPath,
        plainCover: {
            color: chooseClothColor(book.title),
            initial: /[\p{L}\p{N}]/u.exec(book.title)?.[0].toUpperCase() ?? BLANK_COVER.initial,
        },
    };
}
