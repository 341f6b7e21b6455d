import type { Core } from '@/core/core';
import type { LocatorRange } from '@/domain/locator';
import { createSnippet, type Snippet } from '@/domain/snippet';
import { readCandidatePassages, readChapterBatches, type Passage } from './bookPassages';
import { createMatchFinder } from './searchPattern';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export interface BookMatch {
    readonly range: LocatorRange;
    /** Holds the match and its context. Neighbouring matches share it. */
    readonly passage: Passage;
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

/** Returns the matches of `query` in the converted text of `contentId`, in reading order. */
export async function searchBook(
    { contentDatabase }: Core,
    contentId: string,
    query: string,
    { maxMatchCount = Infinity, signal, textCache = [] }: SearchOptions = {},
): Promise<BookMatch[]> {
    const findMatch = isSearchableQuery(query) ? createMatchFinder(query) : null;
    if (!findMatch) return [];
    const candidates = await readCandidatePassages(contentDatabase, contentId, query);
    const batches = candidates
        ? [candidates]
        : readChapterBatches(contentDatabase, contentId, textCache);
    const matches: BookMatch[] = [];
    for await (const passages of batches) {
        if (signal?.aborted) break;
        for (const passage of passages) {
            const { chapterIndex, startOffset, text } = passage;
            for (let match = findMatch(text, 0); match; match = findMatch(text, match.end)) {
                const start = { chapterIndex, offset: startOffset + match.start };
                const end = { chapterIndex, offset: startOffset + match.end };
                matches.push({ range: { start, end }, passage });
                if (matches.length >= maxMatchCount) return matches;
            }
        }
    }
    return matches;
}

/** Separate from the search, so that only the matches on screen pay for a snippet. */
export function createMatchSnippet({ passage: { text, startOffset }, range }: BookMatch): Snippet {
    return createSnippet(text, range.start.offset - startOffset, range.end.offset - startOffset);
}
