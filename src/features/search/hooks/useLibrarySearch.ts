import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { LibraryQuery } from '../libraryQuery';
import { findNameMatches, type CatalogEntry, type SearchCatalog } from '../searchCatalog';
import { searchLibrary, type ResultPage, type TextMatch } from '../searchLibrary';

export interface TextResult {
    readonly entry: CatalogEntry;
    readonly matches: readonly TextMatch[];
}

export interface LibrarySearch {
    readonly nameMatches: readonly CatalogEntry[];
    readonly textResults: readonly TextResult[];
    /** While true, `textResults` are those of an earlier query. */
    readonly isSearching: boolean;
    readonly hasMore: boolean;
    readonly error: unknown;
    loadMore(): void;
    retry(): void;
}

export function useLibrarySearch(catalog: SearchCatalog, query: LibraryQuery): LibrarySearch {
    const { core } = useRuntime();
    const search = useInfiniteQuery({
        queryKey: [
            'librarySearch',
            query.prefixExpression ?? query.exactExpression,
            catalog.counts,
        ],
        queryFn: ({ pageParam: loadNextPage }) => loadNextPage?.() ?? searchLibrary(core, query),
        initialPageParam: null as ResultPage['loadNextPage'],
        getNextPageParam: (page) => page.loadNextPage,
        placeholderData: keepPreviousData,
    });
    const nameMatches = useMemo(() => findNameMatches(catalog, query), [catalog, query]);
    const textResults = useMemo(
        () =>
            (search.data?.pages ?? [])
                .flatMap((page) => page.results)
                .flatMap(({ contentId, matches }) => {
                    const entry = catalog.entriesByContentId.get(contentId);
                    return entry ? [{ entry, matches }] : [];
                }),
        [catalog, search.data],
    );
    return {
        nameMatches,
        textResults,
        isSearching: search.isPending || search.isPlaceholderData,
        hasMore: search.hasNextPage,
        error: search.error,
        loadMore: () => void (search.hasNextPage && search.fetchNextPage({ cancelRefetch: false })),
        retry: () => void search.refetch(),
    };
}
