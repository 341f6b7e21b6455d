import type { Core } from '@/core/core';
import { listSessions } from '@/database/sessionRepository';
import { calculateOverlapFraction, joinSpans, listDaysUntil } from './days';

const DAYS_PER_QUERY = 30;

/** Counts the consecutive local days with reading that end today, or yesterday if today has none yet. */
export async function countStreakDays({ libraryDatabase, clock }: Core): Promise<number> {
    const now = clock.now();
    let streakDayCount = 0;
    for (let time = now; ;) {
        const days = listDaysUntil(time, DAYS_PER_QUERY);
        const { startTime, endTime } = joinSpans(days);
        const sessions = await listSessions(libraryDatabase, startTime, endTime);
        for (const day of days.reverse()) {
            if (sessions.some((session) => calculateOverlapFraction(session, day) > 0))
                streakDayCount += 1;
            else if (day.endTime <= now) return streakDayCount;
        }
        time = startTime - 1;
    }
}
