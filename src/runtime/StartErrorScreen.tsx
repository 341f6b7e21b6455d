import { ThemeProvider } from '@shopify/restyle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { describeError } from '@/i18n/i18n';
import { darkTheme, lightTheme } from '@/theme/theme';

interface StartErrorScreenProps {
    readonly error: unknown;
    onRetry(): void;
}

/** Shown when storage fails to open. Nothing is reset or deleted. */
export function StartErrorScreen({ error, onRetry }: StartErrorScreenProps) {
    const { t } = useTranslation();
    return (
        <ThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
            <Box flex={1} backgroundColor="background">
                <EmptyState
                    icon={CircleAlert}
                    title={t('startFailed')}
                    message={describeError(error, 'databaseUnavailable')}
                >
                    <Button label={t('retry')} onPress={onRetry} />
                </EmptyState>
            </Box>
        </ThemeProvider>
    );
}
