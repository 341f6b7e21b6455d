import dayjs from 'dayjs';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns the start of the local day, read again at each render and each return to the app. */
export function useToday(): number {
    const { core, services } = useRuntime();
    const getDayStart = useCallback(() => dayjs(core.clock.now()).startOf('day').valueOf(), [core]);
    return useSyncExternalStore(services.appLifecycle.subscribe, getDayStart);
}
