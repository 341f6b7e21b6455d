import { useIsFocused } from '@react-navigation/native';
import {
    keepPreviousData,
    useQuery,
    type QueryKey,
    type UseQueryResult,
} from '@tanstack/react-query';
import type { Core } from '@/core/core';
import { useRuntime } from '@/runtime/RuntimeContext';

interface DatabaseQueryOptions<Data> {
    /** Holds every value that `load` depends on. */
    readonly key: QueryKey;
    /** The query reloads after a commit to any of these. */
    readonly tables: readonly string[];
    load(core: Core): Promise<Data>;
    readonly isEnabled?: boolean;
    /** Shows the previous key's data while a new key loads. */
    readonly keepsPreviousData?: boolean;
}

/** Reads from storage and stays current. A screen that is covered reloads only when it shows again. */
export function useDatabaseQuery<Data>({
    key,
    tables,
    load,
    isEnabled = true,
    keepsPreviousData = false,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
    const { core } = useRuntime();
    const isFocused = useIsFocused();
    return useQuery({
        queryKey: key,
        queryFn: () => load(core),
        meta: { tables },
        enabled: isEnabled && isFocused,
        placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
}
