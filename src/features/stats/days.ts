import dayjs from 'dayjs';
import type { ReadingSession } from '@/domain/readingSession';

export interface TimeSpan {
    readonly startTime: number;
    readonly endTime: number;
}

/** Returns `dayCount` local days in order, the last of which contains `time`. A day has 23 to 25 hours. */
export function listDaysUntil(time: number, dayCount: number): TimeSpan[] {
    const getDayStart = (dayOffset: number): number =>
        dayjs(time).add(dayOffset, 'day').startOf('day').valueOf();
    return Array.from({ length: dayCount }, (_, index) => ({
        startTime: getDayStart(index - dayCount + 1),
        endTime: getDayStart(index - dayCount + 2),
    }));
}

/** Returns the part of `session` that lies in `span`, from 0 to 1. */
export function calculateOverlapFraction(session: ReadingSession, span: TimeSpan): number {
    const overlapMs =
        Math.min(session.endedAt, span.endTime) - Math.max(session.startedAt, span.startTime);
    return overlapMs > 0 ? overlapMs / (session.endedAt - session.startedAt) : 0;
}

export function joinSpans(spans: readonly TimeSpan[]): TimeSpan {
    return {
        startTime: Math.min(...spans.map((span) => span.startTime)),
        endTime: Math.max(...spans.map((span) => span.endTime)),
    };
}
