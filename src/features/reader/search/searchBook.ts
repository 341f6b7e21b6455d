import type { Core } from '@/core/core';
import { listChapterLengths, readChapterTexts } from '@/database/chapterTextRepository';
import type { LocatorRange } from '@/domain/locator';
import { createSnippet, type Snippet } from '@/domain/snippet';
import { createMatchFinder } from './searchPattern';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** Characters read and scanned between two chances for the screen to respond. */
const BATCH_LENGTH = 400_000;

export interface BookMatch {
    readonly range: LocatorRange;
    /** Shared by the matches of one chapter. */
    readonly chapterText: string;
}

interface SearchOptions {
    readonly maxMatchCount?: number;
    /** An aborted search resolves with the matches found so far. */
    readonly signal?: AbortSignal;
    /**
     * The text of the book's leading chapters, which the search extends. Reading is most of a search's
     * time, so pass the same array for each query that the user types.
     */
    readonly textCache?: string[];
}

export function isSearchableQuery(query: string): boolean {
    return query.trim().length >= MIN_QUERY_LENGTH;
}

function findBatchEnd(chapterLengths: readonly number[], startIndex: number): number {
    let endIndex = startIndex;
    for (let length = 0; endIndex < chapterLengths.length && length < BATCH_LENGTH; endIndex += 1) {
        length += chapterLengths[endIndex] ?? 0;
    }
    return endIndex;
}

/** Returns the matches of `query` in the converted text of `contentId`, in reading order. */
export async function searchBook(
    { contentDatabase }: Core,
    contentId: string,
    query: string,
    { maxMatchCount = Infinity, signal, textCache = [] }: SearchOptions = {},
): Promise<BookMatch[]> {
    const findMatch = isSearchableQuery(query) ? createMatchFinder(query) : null;
    if (!findMatch) return [];
    const chapterLengths = await listChapterLengths(contentDatabase, contentId);
    const matches: BookMatch[] = [];
    for (let startIndex = 0; startIndex < chapterLengths.length && !signal?.aborted;) {
        const endIndex = findBatchEnd(chapterLengths, startIndex);
        // Also awaited for a cached batch, which reads no rows, to let the screen respond.
        const firstUnreadIndex = Math.min(textCache.length, endIndex);
        const texts = await readChapterTexts(
            contentDatabase,
            contentId,
            firstUnreadIndex,
            endIndex,
        );
        texts.forEach((text, index) => (textCache[firstUnreadIndex + index] = text));
        for (let chapterIndex = startIndex; chapterIndex < endIndex; chapterIndex += 1) {
            const chapterText = textCache[chapterIndex] ?? '';
            for (
                let match = findMatch(chapterText, 0);
                match;
                match = findMatch(chapterText, match.end)
            ) {
                const start = { chapterIndex, offset: match.start };
                const end = { chapterIndex, offset: match.end };
                matches.push({ range: { start, end }, chapterText });
                if (matches.length >= maxMatchCount) return matches;
            }
        }
        startIndex = endIndex;
    }
    return matches;
}

/** Separate from the search, so that only the matches on screen pay for a snippet. */
export function createMatchSnippet({ chapterText, range }: BookMatch): Snippet {
    return createSnippet(chapterText, range.start.offset, range.end.offset);
}
