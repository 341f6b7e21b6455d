import type { Core } from '@/core/core';
import type { Services } from '@/platform/services';

export interface SyncController {
    start(): void;
}

export function createSyncController(_core: Core, _services: Services): SyncController {
    return { start: () => undefined };
}
