import { Portal, PortalProvider } from '@gorhom/portal';
import { ThemeProvider } from '@shopify/restyle';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { create } from 'zustand';
import { useBackButton } from '@/hooks/useBackButton';
import { MOTION_DURATION_MS, useAppTheme } from '@/theme/theme';

const useOpenOverlayCount = create<number>(() => 0);

export function useIsOverlayOpen(): boolean {
    return useOpenOverlayCount((count) => count > 0);
}

/** Draws overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { readonly children: ReactNode }) {
    const isCovered = useIsOverlayOpen();
    return (
        <PortalProvider>
            {/* If it could be flattened, `aria-hidden` would detach and reattach every native view. */}
            <View collapsable={false} style={styles.fill} aria-hidden={isCovered}>
                {children}
            </View>
        </PortalProvider>
    );
}

interface OverlayProps {
    readonly isOpen: boolean;
    readonly accessibilityLabel: string;
    /** False leaves the screen behind undimmed, so that a change to it can be seen. */
    readonly isDimmed?: boolean;
    /** Called by a tap on the backdrop, the back button and the screen reader's escape gesture. */
    onClose(): void;
    /**
     * `progress` animates from 0 (closed) to 1 (open). The content renders in `OverlayHost`: it keeps
     * the theme but not the screen's other contexts, and must hold the state of its own text inputs.
     */
    children(progress: SharedValue<number>): ReactNode;
}

/** The base of sheets, dialogs and drawers. It stays mounted until it has animated out. */
export function Overlay({
    isOpen,
    accessibilityLabel,
    isDimmed = true,
    onClose,
    children,
}: OverlayProps) {
    const { t } = useTranslation();
    const theme = useAppTheme();
    // The portal host renders an unkeyed list, which would remount this when another overlay closes.
    const portalKey = useId();
    const progress = useSharedValue(0);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) setIsMounted(true);

    useBackButton(isOpen, onClose);

    useEffect(() => {
        if (!isMounted) return;
        progress.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }));
        if (!isOpen) {
            const timer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
            return () => clearTimeout(timer);
        }
        useOpenOverlayCount.setState((count) => count + 1);
        return () => useOpenOverlayCount.setState((count) => count - 1);
    }, [isOpen, isMounted, progress]);

    if (!isMounted) return null;
    return (
        <Portal>
            <ThemeProvider key={portalKey} theme={theme}>
                <View
                    role="dialog"
                    aria-modal={isOpen}
                    aria-hidden={!isOpen}
                    aria-label={accessibilityLabel}
                    onAccessibilityEscape={onClose}
                    pointerEvents={isOpen ? 'auto' : 'none'}
                    style={styles.layer}
                >
                    {isDimmed && (
                        <Animated.View
                            style={[
                                styles.layer,
                                { backgroundColor: theme.colors.backdrop },
                                backdropStyle,
                            ]}
                        />
                    )}
                    <Pressable
                        role="button"
                        accessibilityLabel={t('close')}
                        onPress={onClose}
                        style={styles.layer}
                    />
                    {children(progress)}
                </View>
            </ThemeProvider>
        </Portal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
