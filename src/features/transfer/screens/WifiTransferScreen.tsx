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
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { AddressCard } from '../components/AddressCard';
import { DevicePair } from '../components/DevicePair';
import { UploadRow } from '../components/UploadRow';
import { useTransferServer } from '../hooks/useTransferServer';

const MAX_WIDTH = 560;

export function WifiTransferScreen() {
    const { t } = useTranslation('transfer');
    const { status, uploads, start, stop } = useTransferServer();
    const padding = useContentPadding(MAX_WIDTH);
    const isShortWindow = useIsShortWindow();
    const isRunning = status.kind === 'running';
    const hasFooter = isRunning && !isShortWindow;
    return (
        <Screen
            title={t('title')}
            hasBackButton
            maxWidth={MAX_WIDTH}
            actions={
                isRunning &&
                isShortWindow && (
                    <Button variant="text" icon={Power} label={t('stop')} onPress={stop} />
                )
            }
        >
            <ScrollView
                contentContainerStyle={{
                    flexGrow: 1,
                    gap: 20,
                    paddingTop: 12,
                    paddingBottom: hasFooter ? 12 : padding.paddingBottom,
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
                        {!isShortWindow && <DevicePair />}
                        <Text color="secondary" textAlign="center">
                            {t('instructions')}
                        </Text>
                        <AddressCard url={status.url} pin={status.pin} />
                    </>
                )}
                {(isRunning || uploads.length > 0) && (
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
            {hasFooter && (
                <Box paddingTop="s" style={padding}>
                    <Button icon={Power} label={t('stop')} onPress={stop} />
                </Box>
            )}
        </Screen>
    );
}
