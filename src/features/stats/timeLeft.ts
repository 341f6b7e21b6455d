import type { SessionTotals } from '@/database/sessionRepository';

const MIN_SAMPLE_SECONDS = 120;

/** Extrapolates the user's speed in this book. Returns null until there is enough to go by. */
export function estimateSecondsLeft(
    { seconds, progressPctRead }: SessionTotals,
    progressPct: number,
): number | null {
    if (seconds < MIN_SAMPLE_SECONDS || progressPctRead <= 0 || progressPct >= 100) return null;
    return Math.max(60, Math.round((seconds / progressPctRead) * (100 - progressPct)));
}
