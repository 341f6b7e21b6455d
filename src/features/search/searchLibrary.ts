import type { Core } from '@/core/core';
import { findContent } from '@/database/contentRepository';
import {
    listHitChunks,
    scanBookHits,
    seekBookHits,
    type BookHits,
    type HitChunk,
} from '@/database/searchIndexRepository';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { LocatorRange } from '@/domain/locator';
import { createSnippet, type Snippet } from '@/domain/snippet';
import type { LibraryQuery } from './libraryQuery';

const MAX_SNIPPET_COUNT = 3;
const BOOKS_PER_PAGE = 6;
/** A hit in the overlap is in two chunks, so this many chunks hold enough distinct hits. */
const CHUNK_LIMIT = MAX_SNIPPET_COUNT * 2;

export interface TextMatch {
    readonly range: LocatorRange;
    readonly snippet: Snippet;
    readonly chapterLabel: string | null;
}

export interface BookResult {
    readonly contentId: string;
    readonly matches: readonly TextMatch[];
}

export interface ResultPage {
    readonly results: readonly BookResult[];
    /** Null on the last page. */
    readonly loadNextPage: (() => Promise<ResultPage>) | null;
}

function findChunkMatches(
    chunk: HitChunk,
    pattern: RegExp,
    limit: number,
): Omit<TextMatch, 'chapterLabel'>[] {
    const text = chunk.text + chunk.followingText;
    const toLocator = (index: number) => ({
        chapterIndex: chunk.chapterIndex,
        offset: chunk.startOffset + index,
    });
    const matches = [];
    pattern.lastIndex = 0;
    while (matches.length < limit) {
        const match = pattern.exec(text);
        if (!match || match.index >= chunk.text.length) break;
        matches.push({
            range: { start: toLocator(match.index), end: toLocator(pattern.lastIndex) },
            snippet: createSnippet(text, match.index, pattern.lastIndex),
        });
    }
    return matches;
}

async function loadBookResult(
    { contentDatabase }: Core,
    hits: BookHits,
    pattern: RegExp,
): Promise<BookResult | null> {
    const chunks = await listHitChunks(contentDatabase, hits.chunkIds);
    const content = chunks[0] && (await findContent(contentDatabase, chunks[0].contentId));
    if (!content) return null;
    const matches: TextMatch[] = [];
    for (const chunk of chunks) {
        for (const match of findChunkMatches(chunk, pattern, MAX_SNIPPET_COUNT - matches.length)) {
            matches.push({ ...match, chapterLabel: findChapterLabel(content, match.range.start) });
        }
    }
    return matches.length > 0 ? { contentId: content.contentId, matches } : null;
}

/** Yields the books with the whole words, then those where the last word only starts a word. */
async function* iterateBookHits(
    { contentDatabase }: Core,
    query: LibraryQuery,
): AsyncGenerator<BookHits> {
    const yieldedBookNumbers = new Set<number>();
    for await (const hits of seekBookHits(contentDatabase, query.exactExpression, CHUNK_LIMIT)) {
        yield hits;
        yieldedBookNumbers.add(hits.bookNumber);
    }
    if (query.prefixExpression === null) return;
    const prefixHits = await scanBookHits(contentDatabase, query.prefixExpression, CHUNK_LIMIT);
    yield* prefixHits.filter((hits) => !yieldedBookNumbers.has(hits.bookNumber));
}

/** Returns the first page of books that contain `query`, in the order of their import. */
export function searchLibrary(core: Core, query: LibraryQuery): Promise<ResultPage> {
    const bookHits = iterateBookHits(core, query);

    async function loadNextPage(): Promise<ResultPage> {
        const results: BookResult[] = [];
        while (results.length < BOOKS_PER_PAGE) {
            const { value: hits, done } = await bookHits.next();
            if (done) return { results, loadNextPage: null };
            const result = await loadBookResult(core, hits, query.pattern);
            if (result) results.push(result);
        }
        return { results, loadNextPage };
    }

    return loadNextPage();
}
