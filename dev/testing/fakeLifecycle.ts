import type { AppLifecycle, AppLifecycleState } from '@/platform/system';
import { createEmitter } from '@/utils/emitter';

export interface FakeLifecycle extends AppLifecycle {
    setState(state: AppLifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
    const changes = createEmitter<AppLifecycleState>();
    let currentState: AppLifecycleState = 'active';
    return {
        getState: () => currentState,
        subscribe: changes.subscribe,
        setState(state) {
            currentState = state;
            changes.emit(state);
        },
    };
}
