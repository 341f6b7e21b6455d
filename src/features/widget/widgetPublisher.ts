import type { Core } from '@/core/core';
import type { Services } from '@/platform/services';

export interface WidgetPublisher {
    start(): void;
}

export function createWidgetPublisher(_core: Core, _services: Services): WidgetPublisher {
    return { start: () => undefined };
}
