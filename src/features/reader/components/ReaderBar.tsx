import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BlurBar } from '@/components/BlurBar';
import { Box } from '@/components/Box';

const FADE_DURATION_MS = 150;

interface ReaderBarProps {
    readonly edge: 'top' | 'bottom';
    /** Without the safe area. */
    readonly height: number;
    readonly children: ReactNode;
}

/** A blurred bar that fades in over one edge of the page. */
export function ReaderBar({ edge, height, children }: ReaderBarProps) {
    const insets = useSafeAreaInsets();
    const edgeStyle =
        edge === 'top'
            ? { paddingTop: insets.top, borderBottomWidth: StyleSheet.hairlineWidth }
            : { paddingBottom: insets.bottom, borderTopWidth: StyleSheet.hairlineWidth };
    return (
        <Animated.View
            entering={FadeIn.duration(FADE_DURATION_MS)}
            exiting={FadeOut.duration(FADE_DURATION_MS)}
            style={{ position: 'absolute', left: 0, right: 0, [edge]: 0 }}
        >
            <BlurBar style={edgeStyle}>
                <Box height={height} style={{ marginLeft: insets.left, marginRight: insets.right }}>
                    {children}
                </Box>
            </BlurBar>
        </Animated.View>
    );
}
