import { BlurView } from 'expo-blur';
import { Platform, StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { Box, type BoxProps } from './Box';

/** Android's blur redraws the view behind it on every frame, so there the bar is opaque. */
const IS_BLURRED = Platform.OS !== 'android';

/** A nearly opaque bar over blurred content. */
export function BlurBar({ children, ...props }: BoxProps) {
    const { isDark } = useAppTheme();
    return (
        <Box borderColor="border" {...props}>
            {IS_BLURRED && (
                <BlurView
                    intensity={60}
                    tint={isDark ? 'dark' : 'light'}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <Box
                backgroundColor="background"
                opacity={IS_BLURRED ? 0.92 : 1}
                style={StyleSheet.absoluteFill}
            />
            {children}
        </Box>
    );
}
