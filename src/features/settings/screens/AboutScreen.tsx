import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/Screen';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useRuntime } from '@/runtime/RuntimeContext';
import appIcon from '../../../../assets/icon.png';

export function AboutScreen() {
    const { t } = useTranslation('settings');
    const { appVersion } = useRuntime().services;
    const navigation = useNavigation();
    return (
        <ScrollScreen title={t('about.title')} hasBackButton>
            <Box alignItems="center" gap="xs">
                <Card aria-hidden overflow="hidden" marginBottom="s" style={{ borderRadius: 20 }}>
                    <Image source={appIcon} style={{ width: 88, height: 88 }} />
                </Card>
                <Text variant="serifTitle" fontSize={24} lineHeight={30}>
                    {t('about.appName')}
                </Text>
                <Text variant="caption">{t('about.version', { version: appVersion })}</Text>
            </Box>
            <SettingsGroup title={t('about.independence')}>
                <Text padding="m">{t('about.unaffiliated')}</Text>
            </SettingsGroup>
            <SettingsGroup title={t('about.privacy')}>
                <Box padding="m" gap="ms">
                    <Text>{t('about.privacyStatement')}</Text>
                    <Text>{t('about.networkStatement')}</Text>
                </Box>
            </SettingsGroup>
            <SettingsGroup>
                <SettingsRow
                    icon={Scale}
                    label={t('licenses.title')}
                    onPress={() => navigation.navigate('Licenses')}
                />
            </SettingsGroup>
        </ScrollScreen>
    );
}
