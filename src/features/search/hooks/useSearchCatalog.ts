import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadSearchCatalog, type SearchCatalog } from '../searchCatalog';

export function useSearchCatalog(): UseQueryResult<SearchCatalog> {
    return useDatabaseQuery({ key: ['searchCatalog'], tables: ['books'], load: loadSearchCatalog });
}
