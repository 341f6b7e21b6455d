import type { ReadingSession } from '@/domain/readingSession';
import type { SqlExecutor } from './database';
import { upsertRow } from './sql';

export type SessionTotals = Pick<ReadingSession, 'seconds' | 'progressPctRead'>;

export function saveSession(executor: SqlExecutor, session: ReadingSession): Promise<void> {
    return upsertRow(executor, 'reading_sessions', ['id'], { ...session });
}

/** Returns the sessions that overlap the time from `startTime` up to `endTime`. */
export function listSessions(
    executor: SqlExecutor,
    startTime: number,
    endTime: number,
): Promise<ReadingSession[]> {
    return executor.selectAll<ReadingSession>(
        'SELECT * FROM reading_sessions WHERE endedAt > ? AND startedAt < ? ORDER BY endedAt',
        [startTime, endTime],
    );
}

export async function sumBookSessions(
    executor: SqlExecutor,
    bookId: string,
): Promise<SessionTotals> {
    const totals = await executor.selectOne<SessionTotals>(
        'SELECT total(seconds) AS seconds, total(progressPctRead) AS progressPctRead FROM reading_sessions WHERE bookId = ?',
        [bookId],
    );
    return totals ?? { seconds: 0, progressPctRead: 0 };
}

export async function hasSessions(executor: SqlExecutor): Promise<boolean> {
    return (await executor.selectOne('SELECT 1 FROM reading_sessions LIMIT 1')) !== null;
}
