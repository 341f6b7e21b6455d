import { ThemeProvider } from '@shopify/restyle';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { describeError } from '@/i18n/i18n';
import { useAppTheme, type Theme } from '@/theme/theme';
import { Box } from './Box';
import { Button } from './Button';
import { FloatingCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
    success: { icon: Check, color: 'success' },
    info: { icon: Info, color: 'secondary' },
    error: { icon: CircleAlert, color: 'error' },
} as const;

interface ToastOptions {
    readonly tone?: keyof typeof TONES;
    /** A second line that names the book or file. */
    readonly subject?: string;
    /** For example Undo. A toast with an action stays longer. */
    readonly action?: { readonly label: string; onPress(): void };
}

export function showToast(title: string, options: ToastOptions = {}): void {
    Toast.show({ text1: title, props: options, visibilityTime: options.action ? 6000 : 3500 });
    AccessibilityInfo.announceForAccessibility([options.subject, title].filter(Boolean).join(': '));
}

/** Shows a failed action to the user. Suits `promise.catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
    showToast(describeError(error), { tone: 'error' });
}

function ToastCard({
    text1,
    isVisible,
    hide,
    props: { tone = 'success', subject, action },
}: ToastConfigParams<ToastOptions>) {
    return (
        <FloatingCard
            aria-hidden={!isVisible}
            pointerEvents={isVisible ? 'auto' : 'none'}
            flexDirection="row"
            alignItems="center"
            gap="ms"
            width="92%"
            maxWidth={480}
            minHeight={60}
            paddingHorizontal="ms"
            paddingVertical="s"
        >
            <Box
                width={36}
                height={36}
                borderRadius="full"
                backgroundColor="background"
                alignItems="center"
                justifyContent="center"
            >
                <Icon {...TONES[tone]} size={19} strokeWidth={2.2} />
            </Box>
            <Box flex={1}>
                <Text variant="label">{text1}</Text>
                {subject ? (
                    <Text variant="small" numberOfLines={1}>
                        {subject}
                    </Text>
                ) : null}
            </Box>
            {action && (
                <Button
                    variant="text"
                    label={action.label}
                    onPress={() => {
                        hide();
                        action.onPress();
                    }}
                />
            )}
        </FloatingCard>
    );
}

const TOAST_CONFIG: ToastConfig = { success: (params) => <ToastCard {...params} /> };

/** Clears the tab bar and the add button above it. */
const BOTTOM_OFFSET = 148;
/** Clears the reader's bottom bar. A short window is wide enough to have the add button beside it. */
const SHORT_WINDOW_BOTTOM_OFFSET = 84;

const useThemeOverride = create<{ theme: Theme | null }>(() => ({ theme: null }));

/** Draws toasts in `theme`, for a screen with a theme of its own, until the returned function is called. */
export function overrideToastTheme(theme: Theme): () => void {
    useThemeOverride.setState({ theme });
    return () => useThemeOverride.setState({ theme: null });
}

export function ToastHost() {
    const appTheme = useAppTheme();
    const theme = useThemeOverride().theme ?? appTheme;
    const insets = useSafeAreaInsets();
    const bottomOffset = useIsShortWindow() ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET;
    return (
        <ThemeProvider theme={theme}>
            <Toast
                config={TOAST_CONFIG}
                position="bottom"
                bottomOffset={insets.bottom + bottomOffset}
            />
        </ThemeProvider>
    );
}
