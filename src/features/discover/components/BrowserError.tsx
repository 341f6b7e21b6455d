import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeErrorCode } from '@/i18n/i18n';

interface BrowserErrorProps {
    /** Null if nothing loaded. */
    readonly status: number | null;
    onRetry(): void;
}

export function BrowserError({ status, onRetry }: BrowserErrorProps) {
    const { t } = useTranslation(['discover', 'common']);
    const content = useIsOnline()
        ? {
              icon: CloudOff,
              title: t('pageFailedTitle'),
              message: t(status === 429 ? 'failures.rateLimited' : 'pageFailedMessage'),
          }
        : { icon: WifiOff, title: describeErrorCode('offline'), message: t('offlineMessage') };
    return (
        <Box backgroundColor="background" style={StyleSheet.absoluteFill}>
            <EmptyState {...content}>
                <Button label={t('common:retry')} onPress={onRetry} />
            </EmptyState>
        </Box>
    );
}
