import type { UseQueryResult } from '@tanstack/react-query';
import { CATALOG_TABLES } from '@/database/indexStateRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadSearchCatalog, type SearchCatalog } from '../searchCatalog';

export function useSearchCatalog(): UseQueryResult<SearchCatalog> {
    return useDatabaseQuery({
        key: ['searchCatalog'],
        tables: CATALOG_TABLES,
        load: loadSearchCatalog,
    });
}
