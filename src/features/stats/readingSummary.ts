import type { Core } from '@/core/core';
import { countFinishedBooks, listBooksByIds } from '@/database/bookRepository';
import { hasSessions, listSessions } from '@/database/sessionRepository';
import type { Book } from '@/domain/book';
import type { ReadingSession } from '@/domain/readingSession';
import { calculateOverlapFraction, joinSpans, listDaysUntil, type TimeSpan } from './days';

const MIN_CHART_DAY_COUNT = 7;
const MOST_READ_COUNT = 5;

export interface DayTotal {
    readonly startTime: number;
    readonly seconds: number;
}

export interface BookTotal {
    /** Can be a deleted book. */
    readonly book: Book;
    readonly seconds: number;
}

export interface ReadingSummary {
    /** Whether anything was ever recorded, in this period or before it. */
    readonly hasHistory: boolean;
    readonly seconds: number;
    readonly pagesTurned: number;
    readonly finishedCount: number;
    /** At least a week, so that today has its context. */
    readonly chartDays: readonly DayTotal[];
    readonly mostRead: readonly BookTotal[];
}

/** A session that crosses an edge of `span` counts in proportion to its time inside. */
function sumSessions(
    sessions: readonly ReadingSession[],
    span: TimeSpan,
    field: 'seconds' | 'pagesTurned',
): number {
    return Math.round(
        sessions.reduce(
            (total, session) => total + session[field] * calculateOverlapFraction(session, span),
            0,
        ),
    );
}

async function listMostRead(
    { libraryDatabase }: Core,
    sessions: readonly ReadingSession[],
    span: TimeSpan,
): Promise<BookTotal[]> {
    const secondsByBookId = new Map<string, number>();
    for (const session of sessions) {
        const seconds = session.seconds * calculateOverlapFraction(session, span);
        if (seconds > 0)
            secondsByBookId.set(
                session.bookId,
                (secondsByBookId.get(session.bookId) ?? 0) + seconds,
            );
    }
    const books = await listBooksByIds(libraryDatabase, [...secondsByBookId.keys()]);
    return books
        .map((book) => ({ book, seconds: secondsByBookId.get(book.id) ?? 0 }))
        .sort((first, second) => second.seconds - first.seconds)
        .slice(0, MOST_READ_COUNT);
}

/** Totals the last `dayCount` local days, today included. */
export async function loadReadingSummary(core: Core, dayCount: number): Promise<ReadingSummary> {
    const days = listDaysUntil(core.clock.now(), Math.max(dayCount, MIN_CHART_DAY_COUNT));
    const span = joinSpans(days.slice(-dayCount));
    const sessions = await listSessions(
        core.libraryDatabase,
        joinSpans(days).startTime,
        span.endTime,
    );
    const finishedCount = await countFinishedBooks(
        core.libraryDatabase,
        span.startTime,
        span.endTime,
    );
    return {
        hasHistory: finishedCount > 0 || (await hasSessions(core.libraryDatabase)),
        seconds: sumSessions(sessions, span, 'seconds'),
        pagesTurned: sumSessions(sessions, span, 'pagesTurned'),
        finishedCount,
        chartDays: days.map((day) => ({
            startTime: day.startTime,
            seconds: sumSessions(sessions, day, 'seconds'),
        })),
        mostRead: await listMostRead(core, sessions, span),
    };
}
