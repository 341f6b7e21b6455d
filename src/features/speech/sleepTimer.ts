import { findTocEntry } from '@/domain/chapterLabel';
import type { TocEntry } from '@/domain/content';
import type { Locator } from '@/domain/locator';

/** A number of minutes, or the end of the chapter. */
export type SleepDuration = number | 'chapter';

export interface SleepTimer {
    readonly duration: SleepDuration;
    /** Epoch milliseconds. Null for the end of the chapter. */
    readonly endsAt: number | null;
}

export function createSleepTimer(duration: SleepDuration, now: number): SleepTimer {
    return { duration, endsAt: duration === 'chapter' ? null : now + duration * 60_000 };
}

export function hasExpired(timer: SleepTimer | null, now: number): boolean {
    return now >= (timer?.endsAt ?? Infinity);
}

/** The contents decide where a book has them, since a PDF's stored chapters are its pages. */
export function isSameChapter(toc: readonly TocEntry[], first: Locator, second: Locator): boolean {
    return toc.length > 0
        ? findTocEntry(toc, first) === findTocEntry(toc, second)
        : first.chapterIndex === second.chapterIndex;
}
