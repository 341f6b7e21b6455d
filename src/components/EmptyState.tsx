import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { describeError } from '@/i18n/i18n';
import { useAppTheme } from '@/theme/theme';
import { Box } from './Box';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    readonly icon: LucideIcon;
    readonly title: string;
    readonly message: string;
    /** The buttons that resolve the state. */
    readonly children?: ReactNode;
}

/** Centres itself in the space that it is given, and scrolls where that is too short. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Box
                width={100}
                height={100}
                borderRadius="full"
                backgroundColor="inset"
                alignItems="center"
                justifyContent="center"
            >
                <Icon icon={icon} size={40} color="secondary" strokeWidth={1.5} />
            </Box>
            <Text role="heading" variant="title" textAlign="center" marginTop="l">
                {title}
            </Text>
            <Text color="secondary" textAlign="center" marginTop="s" style={styles.message}>
                {message}
            </Text>
            {children ? (
                <Box width="100%" maxWidth={280} gap="s" marginTop="l">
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
    // The larger bottom padding clears the tab bar and sets the content at the optical centre.
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 24,
        paddingBottom: 104,
    },
    message: { maxWidth: 320 },
});
