import type { Clock } from './storage';

export const systemClock: Clock = {
    now: () => Date.now(),
    schedule(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    },
};
