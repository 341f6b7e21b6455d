import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '@/runtime/RuntimeContext';

/** While `isEnabled`, Android's back button calls `onPress` in place of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
    const { services } = useRuntime();
    const handlePress = useEffectEvent(onPress);
    useEffect(
        () => (isEnabled ? services.subscribeToBackButton(() => handlePress()) : undefined),
        [isEnabled, services],
    );
}
