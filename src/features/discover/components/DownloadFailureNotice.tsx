import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeErrorCode } from '@/i18n/i18n';
import type { DownloadFailure } from '../workDownloader';

interface DownloadFailureNoticeProps {
    readonly failure: DownloadFailure;
    /** Offers the work's page, where the user can answer whatever the archive asks. */
    readonly workUrl?: string;
}

export function DownloadFailureNotice({ failure, workUrl }: DownloadFailureNoticeProps) {
    const { t } = useTranslation('discover');
    const navigation = useNavigation();
    const isDeviceFailure = failure === 'offline' || failure === 'storageFull';
    return (
        <Box flexDirection="row" gap="s">
            <Icon icon={CircleAlert} size={18} color="error" />
            <Box flex={1} alignItems="flex-start">
                <Text role="alert" variant="caption" color="error">
                    {describeErrorCode(isDeviceFailure ? failure : 'downloadFailed')}
                </Text>
                {!isDeviceFailure && failure !== 'failed' && (
                    <Text variant="caption">{t(`failures.${failure}`)}</Text>
                )}
                {!isDeviceFailure && workUrl ? (
                    <Button
                        variant="text"
                        label={t('openInBrowser')}
                        onPress={() => navigation.navigate('Browser', { url: workUrl })}
                        paddingHorizontal="none"
                    />
                ) : null}
            </Box>
        </Box>
    );
}
