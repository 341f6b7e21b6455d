import Power from 'lucide-react-native/icons/power';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SettingsGroup } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import { AddressCard } from '../components/AddressCard';
import { DevicePair } from '../components/DevicePair';
import { UploadRow } from '../components/UploadRow';
import { useTransferServer } from '../hooks/useTransferServer';

const MAX_WIDTH = 560;

export function WifiTransferScreen() {
    const { t } = useTranslation('transfer');
    const { status, uploads, start, stop } = useTransferServer();
    const padding = useContentPadding(MAX_WIDTH);
    return (
        <Screen title={t('title')} hasBackButton maxWidth={MAX_WIDTH}>
            <ScrollView
                contentContainerStyle={{
                    flexGrow: 1,
                    gap: 20,
                    paddingVertical: 12,
                    paddingHorizontal: padding.paddingHorizontal,
                }}
            >
                {status.kind === 'starting' && <LoadingState />}
                {status.kind === 'noWifi' && (
                    <EmptyState
                        icon={WifiOff}
                        title={t('noWifiTitle')}
                        message={t('noWifiMessage')}
                    >
                        <Button label={t('checkAgain')} onPress={start} />
                    </EmptyState>
                )}
                {status.kind === 'stopped' && (
                    <EmptyState
                        icon={Power}
                        title={t('stoppedTitle')}
                        message={t(`stopReasons.${status.reason}`)}
                    >
                        <Button label={t('startAgain')} onPress={start} />
                    </EmptyState>
                )}
                {status.kind === 'running' && (
                    <>
                        <DevicePair />
                        <Text color="secondary" textAlign="center">
                            {t('instructions')}
                        </Text>
                        <AddressCard url={status.url} pin={status.pin} />
                    </>
                )}
                {(status.kind === 'running' || uploads.length > 0) && (
                    <SettingsGroup title={t('receivedFiles')}>
                        {uploads.map((upload) => (
                            <UploadRow key={upload.id} upload={upload} />
                        ))}
                        {uploads.length === 0 && (
                            <Text variant="caption" padding="m">
                                {t('nothingReceived')}
                            </Text>
                        )}
                    </SettingsGroup>
                )}
            </ScrollView>
            <Box paddingTop="s" style={padding}>
                {status.kind === 'running' && (
                    <Button icon={Power} label={t('stop')} onPress={stop} />
                )}
            </Box>
        </Screen>
    );
}
