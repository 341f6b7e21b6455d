import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingCard } from '@/components/Card';
import type { ViewRect } from '../bookView';
import { calculateMenuPosition } from './menuPlacement';

export const MENU_ROW_HEIGHT = 56;
const MAX_MENU_WIDTH = 350;
const SCREEN_MARGIN = 12;
/** Below this screen width the seven full-size touch targets leave less of a margin. */
const MIN_SPACIOUS_WIDTH = 360;
const NARROW_SCREEN_MARGIN = 4;

interface FloatingMenuProps {
    readonly rect: ViewRect;
    readonly children: ReactNode;
}

/** A card beside `rect`. It is not an overlay, so that the selection's handles stay draggable. */
export function FloatingMenu({ rect, children }: FloatingMenuProps) {
    const { t } = useTranslation('reader');
    const frame = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const [height, setHeight] = useState(MENU_ROW_HEIGHT + 2);
    const margin = frame.width < MIN_SPACIOUS_WIDTH ? NARROW_SCREEN_MARGIN : SCREEN_MARGIN;
    const bounds = {
        x: insets.left + margin,
        y: insets.top + margin,
        width: frame.width - insets.left - insets.right - 2 * margin,
        height: frame.height - insets.top - insets.bottom - 2 * margin,
    };
    const width = Math.min(MAX_MENU_WIDTH, bounds.width);
    return (
        <FloatingCard
            role="toolbar"
            aria-label={t('selection.title')}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            position="absolute"
            width={width}
            style={calculateMenuPosition(rect, { width, height }, bounds)}
        >
            {children}
        </FloatingCard>
    );
}
