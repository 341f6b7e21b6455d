import { sumBookSessions } from '@/database/sessionRepository';
import type { Book } from '@/domain/book';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { estimateSecondsLeft } from '../timeLeft';

export interface BookReadingTime {
    readonly secondsRead: number;
    /** Null until the user has read enough for an estimate. */
    readonly secondsLeft: number | null;
}

export function useBookReadingTime(book: Book): BookReadingTime {
    const { data: totals } = useDatabaseQuery({
        key: ['bookReadingTime', book.id],
        tables: ['reading_sessions'],
        load: (core) => sumBookSessions(core.libraryDatabase, book.id),
    });
    return {
        secondsRead: totals?.seconds ?? 0,
        secondsLeft: totals ? estimateSecondsLeft(totals, book.progressPct) : null,
    };
}
