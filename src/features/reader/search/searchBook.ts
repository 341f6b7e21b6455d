import type { Core } from '@/core/core';
import { listChapterSummaries } from '@/database/chapterRepository';
import { readChapterTexts } from '@/database/chapterTextRepository';
import type { ChapterSummary } from '@/domain/content';
import type { LocatorRange } from '@/domain/locator';
import { createSnippet, type Snippet } from '@/domain/snippet';
import { createSearchPattern } from './searchPattern';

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
}

export function isSearchableQuery(query: string): boolean {
    return query.trim().length >= MIN_QUERY_LENGTH;
}

function findBatchEnd(chapters: readonly ChapterSummary[], startIndex: number): number {
    let endIndex = startIndex;
    for (let length = 0; endIndex < chapters.length && length < BATCH_LENGTH; endIndex += 1) {
        length += chapters[endIndex]?.textLength ?? 0;
    }
    return endIndex;
}

/** Returns the matches of `query` in the converted text of `contentId`, in reading order. */
export async function searchBook(
    { contentDatabase }: Core,
    contentId: string,
    query: string,
    { maxMatchCount = Infinity, signal }: SearchOptions = {},
): Promise<BookMatch[]> {
    const pattern = isSearchableQuery(query) ? createSearchPattern(query) : null;
    if (!pattern) return [];
    const chapters = await listChapterSummaries(contentDatabase, contentId);
    const matches: BookMatch[] = [];
    let chapterIndex = 0;
    while (chapterIndex < chapters.length && !signal?.aborted) {
        const endIndex = findBatchEnd(chapters, chapterIndex);
        const texts = await readChapterTexts(contentDatabase, contentId, chapterIndex, endIndex);
        for (const chapterText of texts) {
            for (let match; (match = pattern.exec(chapterText));) {
                const start = { chapterIndex, offset: match.index };
                const end = { chapterIndex, offset: pattern.lastIndex };
                matches.push({ range: { start, end }, chapterText });
                if (matches.length >= maxMatchCount) return matches;
            }
            chapterIndex += 1;
        }
    }
    return matches;
}

/** Separate from the search, so that only the matches on screen pay for a snippet. */
export function createMatchSnippet({ chapterText, range }: BookMatch): Snippet {
    return createSnippet(chapterText, range.start.offset, range.end.offset);
}
