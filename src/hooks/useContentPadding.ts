import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, useAppTheme } from '@/theme/theme';

export interface ContentPadding {
    readonly paddingHorizontal: number;
    readonly paddingBottom: number;
}

/** Padding for scrolling content: centred within `maxWidth`, and clear of the tab bar and home bar. */
export function useContentPadding(maxWidth = MAX_CONTENT_WIDTH): ContentPadding {
    const { spacing } = useAppTheme();
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const tabBarHeight = use(BottomTabBarHeightContext);
    return {
        paddingHorizontal: Math.max(
            spacing.m + Math.max(insets.left, insets.right),
            (width - maxWidth) / 2,
        ),
        paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.l,
    };
}
