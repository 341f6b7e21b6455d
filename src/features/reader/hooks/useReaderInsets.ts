import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LISTEN_BAR_HEIGHT } from '@/features/speech/hooks/useListening';
import type { ViewInsets } from '../bookView';

/** The height of the running header and of the footer, each of which can hold a pill. */
export const PAGE_BAND_HEIGHT = 52;

export function useReaderInsets(isListening: boolean): ViewInsets {
    const { top, right, bottom, left } = useSafeAreaInsets();
    return useMemo(
        () => ({
            top: top + PAGE_BAND_HEIGHT,
            right,
            bottom: bottom + PAGE_BAND_HEIGHT + (isListening ? LISTEN_BAR_HEIGHT : 0),
            left,
        }),
        [top, right, bottom, left, isListening],
    );
}
