import type { Book } from '@/domain/book';
import { FINISHED_PROGRESS_PCT } from '@/domain/progress';
import { isWorkUnfinished } from '@/domain/work';
import { formatPercent } from '@/i18n/format';
import { describeErrorCode, i18n } from '@/i18n/i18n';

export type ReadingState = 'unread' | 'reading' | 'finished' | 'caughtUp' | 'updated';

export function getReadingState(book: Book): ReadingState {
    if (book.newChapterCount > 0) return 'updated';
    const isAtEnd = book.progressPct >= FINISHED_PROGRESS_PCT;
    if (isAtEnd && book.work && isWorkUnfinished(book.work)) return 'caughtUp';
    if (book.finishedAt !== null) return 'finished';
    return book.progressPct > 0 ? 'reading' : 'unread';
}

/** Returns why the book cannot be opened or, for a ready book, how far it is read. */
export function describeBookState(book: Book): string {
    if (book.status === 'importing') return i18n.t('library:state.importing');
    if (book.status === 'failed') return describeErrorCode(book.errorCode ?? 'conversionFailed');
    if (book.status === 'missing') return describeErrorCode('fileMissing');
    const state = getReadingState(book);
    if (state === 'reading') return formatPercent(book.progressPct);
    if (state === 'updated')
        return i18n.t('library:state.updated', { count: book.newChapterCount });
    return i18n.t(`library:state.${state}`);
}

/** Returns the accessibility label, which starts with the title. */
export function describeBook(book: Book): string {
    const favoriteLabel = book.favorite && i18n.t('library:state.favorite');
    return [book.title, book.author, describeBookState(book), favoriteLabel]
        .filter(Boolean)
        .join(', ');
}
