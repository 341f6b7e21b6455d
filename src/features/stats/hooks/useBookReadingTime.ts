import type { Book } from '@/domain/book';

export interface BookReadingTime {
    readonly secondsRead: number;
    /** Null until the user has read enough for an estimate. */
    readonly secondsLeft: number | null;
}

export function useBookReadingTime(_book: Book): BookReadingTime {
    return { secondsRead: 0, secondsLeft: null };
}
