import type { Core } from '@/core/core';
import type { Services } from '@/platform/services';

export interface SpeechPlayer {
    start(): void;
}

export function createSpeechPlayer(_core: Core, _services: Services): SpeechPlayer {
    return { start: () => undefined };
}
