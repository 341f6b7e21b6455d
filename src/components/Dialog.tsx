import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
    readonly isOpen: boolean;
    readonly title: string;
    readonly message?: string;
    onClose(): void;
    readonly children: ReactNode;
}

/** A centred card that stays above the keyboard. */
export function Dialog(props: DialogProps) {
    return (
        <Overlay isOpen={props.isOpen} accessibilityLabel={props.title} onClose={props.onClose}>
            {(progress) => <DialogPanel {...props} progress={progress} />}
        </Overlay>
    );
}

/** The row of buttons at the foot of a dialog. Give each button `flexGrow={1}`. */
export function DialogActions({ children }: { readonly children: ReactNode }) {
    return (
        <Box flexDirection="row" flexWrap="wrap" gap="s" marginTop="s">
            {children}
        </Box>
    );
}

function DialogPanel({
    title,
    message,
    children,
    progress,
}: DialogProps & { readonly progress: SharedValue<number> }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 0.96 + 0.04 * progress.get() }],
    }));
    return (
        <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={[styles.container, { paddingTop: insets.top }]}
        >
            <Animated.View
                style={[
                    styles.card,
                    { backgroundColor: colors.surface, borderColor: colors.track },
                    animatedStyle,
                ]}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <Box gap="s">
                        <Text role="heading" variant="title">
                            {title}
                        </Text>
                        {message ? <Text color="secondary">{message}</Text> : null}
                    </Box>
                    {children}
                </ScrollView>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
    card: {
        width: '100%',
        maxWidth: 420,
        flexShrink: 1,
        marginVertical: 16,
        borderWidth: 1,
        borderRadius: 20,
        boxShadow: FLOATING_SHADOW,
    },
    content: { padding: 24, gap: 16 },
});
