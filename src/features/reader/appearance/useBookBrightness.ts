import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { showErrorToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Sets the screen to `level` while the calling screen is in front. Null follows the system. */
export function useBookBrightness(level: number | null): void {
    const { brightness, appLifecycle } = useRuntime().services;
    const isFocused = useIsFocused();
    const lifecycleState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
    const appliedLevel = isFocused && lifecycleState === 'active' ? level : null;
    const isOverridden = appliedLevel !== null;

    useEffect(() => {
        if (appliedLevel !== null) brightness.setLevel(appliedLevel).catch(showErrorToast);
    }, [brightness, appliedLevel]);

    // Apart from the effect above, so that moving the slider does not flash the system's level.
    useEffect(() => {
        if (isOverridden) return () => void brightness.restoreLevel().catch(showErrorToast);
    }, [brightness, isOverridden]);
}
