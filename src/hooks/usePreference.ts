import { useCallback, useSyncExternalStore } from 'react';
import { showErrorToast } from '@/components/toast';
import type { Preference } from '@/core/preferences';
import { useRuntime } from '@/runtime/RuntimeContext';

export function usePreference<Value>(
    preference: Preference<Value>,
): [Value, (value: Value) => void] {
    const { preferences } = useRuntime().core;
    const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
    const setValue = useCallback(
        (newValue: Value) => void preferences.set(preference, newValue).catch(showErrorToast),
        [preferences, preference],
    );
    return [value, setValue];
}
