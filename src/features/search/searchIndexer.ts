import type { Core } from '@/core/core';
import type { Services } from '@/platform/services';

export interface SearchIndexer {
    start(): void;
}

export function createSearchIndexer(_core: Core, _services: Services): SearchIndexer {
    return { start: () => undefined };
}
