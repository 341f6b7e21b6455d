import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { BookContent } from '@/domain/content';
import { compareLocators, type LocatorRange } from '@/domain/locator';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { ReaderNavigation } from '../hooks/useReaderNavigation';
import type { RouteRequest } from '../hooks/useRouteRequest';
import { isSearchableQuery, MAX_QUERY_LENGTH, searchBook, type BookMatch } from './searchBook';

export const MAX_MATCH_COUNT = 10_000;

export interface BookSearch {
    readonly query: string;
    /** Null until a search has ended. The previous query's stay while the next one runs. */
    readonly matches: readonly BookMatch[] | null;
    readonly error: Error | null;
    /** The match that is painted on the page. */
    readonly currentMatch: LocatorRange | null;
    /** The index of `currentMatch` in `matches`, or -1. */
    readonly currentIndex: number;
    setQuery(query: string): void;
    retry(): void;
    showMatch(range: LocatorRange): void;
    /** Shows the match after or before the current one, and wraps around the book's ends. */
    stepMatch(step: 1 | -1): void;
    clearMatch(): void;
}

export function useBookSearch(
    { contentId, isComplete }: BookContent,
    { searchQuery = '', target }: RouteRequest,
    { jumpOrigin, jumpTo }: ReaderNavigation,
): BookSearch {
    const { core } = useRuntime();
    const [query, setQuery] = useState(searchQuery);
    const [shownMatch, setShownMatch] = useState(
        target?.kind === 'searchMatch' ? target.range : null,
    );
    // Going back, jumping elsewhere or reading on leaves the search.
    const currentMatch = jumpOrigin?.source === 'search' ? shownMatch : null;
    // The reader remounts for another `contentId`, and a converted chapter never changes.
    const [textCache] = useState<string[]>([]);
    const isEnabled = isSearchableQuery(query);
    const { data, error, refetch } = useQuery({
        queryKey: ['bookSearch', contentId, isComplete, query.trim()],
        queryFn: ({ signal }) =>
            searchBook(core, contentId, query, {
                maxMatchCount: MAX_MATCH_COUNT,
                signal,
                textCache,
            }),
        enabled: isEnabled,
        placeholderData: keepPreviousData,
        structuralSharing: false,
    });
    const matches = isEnabled ? (data ?? null) : null;
    const currentIndex =
        currentMatch && matches
            ? matches.findIndex(
                  ({ range }) => compareLocators(range.start, currentMatch.start) === 0,
              )
            : -1;

    function showMatch(range: LocatorRange): void {
        setShownMatch(range);
        jumpTo(range.start, 'search');
    }

    return {
        query,
        matches,
        error,
        currentMatch,
        currentIndex,
        setQuery: (nextQuery) => setQuery(nextQuery.slice(0, MAX_QUERY_LENGTH)),
        retry: () => void refetch(),
        showMatch,
        stepMatch(step) {
            const match = matches?.at((currentIndex + step) % matches.length);
            if (match) showMatch(match.range);
        },
        clearMatch: () => setShownMatch(null),
    };
}
