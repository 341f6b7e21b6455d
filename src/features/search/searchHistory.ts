import { z } from 'zod';
import { definePreference } from '@/core/preferences';

const MAX_HISTORY_LENGTH = 10;

export const SEARCH_HISTORY = definePreference('searchHistory', z.array(z.string()), []);

/** Puts `query` first, dropping an earlier entry that differs only in case. */
export function addToHistory(history: readonly string[], query: string): string[] {
    const entry = query.trim();
    return [entry, ...history.filter((other) => other.toLowerCase() !== entry.toLowerCase())].slice(
        0,
        MAX_HISTORY_LENGTH,
    );
}
