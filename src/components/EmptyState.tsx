import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { describeError } from '@/i18n/i18n';
import { useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Below this window height the icon would push a stack of buttons under the tab bar. */
const MIN_BUTTON_STACK_HEIGHT = 640;
const ADD_BUTTON_CLEARANCE = 56;

const BUTTON_STACK_PROPS = { minWidth: 272, maxWidth: '100%', marginTop: 'l' } as const;
const BUTTON_ROW_PROPS = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 'm',
} as const;

interface EmptyStateProps {
    readonly icon: LucideIcon;
    readonly title: string;
    readonly message: string;
    /** The buttons that resolve the state. */
    readonly children?: ReactNode;
}

/** Centres itself in the space that it is given, and scrolls where that is too short. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    const isShortWindow = useIsShortWindow();
    const { height, fontScale } = useWindowDimensions();
    const { paddingBottom } = useContentPadding();
    const hasSeveralButtons = Children.count(children) > 1;
    const hasButtonRow = hasSeveralButtons && isShortWindow;
    const hasButtonStack = hasSeveralButtons && !isShortWindow;
    const hasIcon = hasButtonStack ? height >= MIN_BUTTON_STACK_HEIGHT * fontScale : !isShortWindow;
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                styles.content,
                { paddingBottom: paddingBottom + (hasButtonStack ? ADD_BUTTON_CLEARANCE : 0) },
                !hasIcon && { paddingTop: 0 },
            ]}
        >
            {hasIcon && (
                <Box
                    width={100}
                    height={100}
                    marginBottom="l"
                    borderRadius="full"
                    backgroundColor="inset"
                    alignItems="center"
                    justifyContent="center"
                >
                    <Icon icon={icon} size={40} color="secondary" strokeWidth={1.5} />
                </Box>
            )}
            <Text role="heading" variant="title" textAlign="center">
                {title}
            </Text>
            <Text
                color="secondary"
                textAlign="center"
                marginTop="s"
                style={{ maxWidth: isShortWindow ? 560 : 320 }}
            >
                {message}
            </Text>
            {children ? (
                <Box gap="s" {...(hasButtonRow ? BUTTON_ROW_PROPS : BUTTON_STACK_PROPS)}>
                    {children}
                </Box>
            ) : null}
        </ScrollView>
    );
}

interface ErrorStateProps {
    readonly error: unknown;
    readonly title?: string;
    onRetry(): void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={CircleAlert}
            title={title ?? t('loadFailed')}
            message={describeError(error)}
        >
            <Button label={t('retry')} onPress={() => onRetry()} />
        </EmptyState>
    );
}

export function LoadingState({ message }: { readonly message?: string }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m" padding="xl">
            <ActivityIndicator
                color={colors.secondary}
                accessibilityLabel={message ?? t('loading')}
            />
            {message ? (
                <Text variant="caption" textAlign="center">
                    {message}
                </Text>
            ) : null}
        </Box>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
});
