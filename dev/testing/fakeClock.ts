import type { Clock } from '@/platform/storage';

export interface FakeClock extends Clock {
    /** Moves time forward and runs each callback that falls due, at its own time. */
    advance(durationMs: number): void;
}

export function createFakeClock(startTime = Date.UTC(2027, 0, 10, 12)): FakeClock {
    let currentTime = startTime;
    const timers = new Set<{ dueAt: number; callback: () => void }>();

    return {
        now: () => currentTime,
        schedule(callback, delayMs) {
            const timer = { dueAt: currentTime + delayMs, callback };
            timers.add(timer);
            return () => void timers.delete(timer);
        },
        advance(durationMs) {
            const endTime = currentTime + durationMs;
            for (;;) {
                const [timer] = [...timers].sort((first, second) => first.dueAt - second.dueAt);
                if (!timer || timer.dueAt > endTime) break;
                timers.delete(timer);
                currentTime = timer.dueAt;
                timer.callback();
            }
            currentTime = endTime;
        },
    };
}
