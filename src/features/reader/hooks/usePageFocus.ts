import { useIsFocused } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import { useIsOverlayOpen } from '@/components/Overlay';
import type { AnyViewHandle } from '../bookView';

/**
 * Returns the keyboard's focus to the page when an overlay closes, and whenever `controlsKey`
 * changes, since the control that had the focus is then gone.
 */
export function usePageFocus(viewRef: RefObject<AnyViewHandle | null>, controlsKey: string): void {
    const isScreenFocused = useIsFocused();
    const isOverlayOpen = useIsOverlayOpen();
    useEffect(() => {
        if (isScreenFocused && !isOverlayOpen) viewRef.current?.focus?.();
    }, [viewRef, isScreenFocused, isOverlayOpen, controlsKey]);
}
