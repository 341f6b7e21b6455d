import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { Core } from '@/core/core';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { tables: readonly string[] };
    }
}

/** Creates a client whose queries reload after each commit to one of the tables in their `meta`. */
export function createQueryClient(core: Core): QueryClient {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
            mutations: { networkMode: 'always' },
        },
    });

    async function reloadQueries(changedTables: ReadonlySet<string>): Promise<void> {
        const filters: QueryFilters = {
            predicate: (query) =>
                query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
        };
        // Invalidation alone keeps a first load that is in flight, which may predate the commit.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
    }

    for (const database of [core.libraryDatabase, core.contentDatabase]) {
        database.subscribe((changedTables) => void reloadQueries(changedTables));
    }
    return queryClient;
}
