import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { ScrollScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow, SwitchRow } from '@/components/SettingsRow';
import { showErrorToast } from '@/components/toast';
import { APP_SETTINGS, APP_THEME, TITLES_HIDDEN, updateAppSettings } from '@/core/appSettings';
import { RebuildIndexRow } from '@/features/search/components/RebuildIndexRow';
import { SyncSettingsGroup } from '@/features/sync/components/SyncSettingsGroup';
import { usePreference } from '@/hooks/usePreference';
import { formatFileSize } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useStorageUsage } from '../hooks/useStorageUsage';

const THEME_NAMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
    const { t } = useTranslation('settings');
    const { core } = useRuntime();
    const navigation = useNavigation();
    const [settings] = usePreference(APP_SETTINGS);
    const [appTheme, setAppTheme] = usePreference(APP_THEME);
    const [areTitlesHidden, setAreTitlesHidden] = usePreference(TITLES_HIDDEN);
    const { data: usage } = useStorageUsage();
    return (
        <ScrollScreen title={t('title')} hasBackButton>
            <SettingsGroup title={t('appearance')}>
                <Box>
                    <SettingsRow icon={SunMoon} label={t('appTheme')} />
                    <Box paddingHorizontal="m" paddingBottom="ms">
                        <SegmentedControl
                            accessibilityLabel={t('appTheme')}
                            options={THEME_NAMES.map((value) => ({
                                value,
                                label: t(`themes.${value}`),
                            }))}
                            value={appTheme}
                            onChange={setAppTheme}
                        />
                    </Box>
                </Box>
                <SettingsRow
                    icon={Type}
                    label={t('defaultAppearance')}
                    description={t('defaultAppearanceDescription')}
                    onPress={() => navigation.navigate('DefaultAppearance')}
                />
            </SettingsGroup>
            <SettingsGroup title={t('features')}>
                <SwitchRow
                    icon={ChartNoAxesColumn}
                    label={t('statistics')}
                    description={t('statisticsDescription')}
                    isOn={settings.statsEnabled}
                    onChange={(statsEnabled) =>
                        updateAppSettings(core, { statsEnabled }).catch(showErrorToast)
                    }
                />
                <SwitchRow
                    icon={Compass}
                    label={t('discovery')}
                    description={t('discoveryDescription')}
                    isOn={settings.discoveryEnabled}
                    onChange={(discoveryEnabled) =>
                        updateAppSettings(core, { discoveryEnabled }).catch(showErrorToast)
                    }
                />
            </SettingsGroup>
            <SettingsGroup title={t('privacy')}>
                <SwitchRow
                    icon={EyeOff}
                    label={t('hideTitles')}
                    description={t('hideTitlesDescription')}
                    isOn={areTitlesHidden}
                    onChange={setAreTitlesHidden}
                />
            </SettingsGroup>
            <SyncSettingsGroup />
            <SettingsGroup title={t('general')}>
                <SettingsRow
                    icon={HardDrive}
                    label={t('storage.title')}
                    value={usage && formatFileSize(usage.total)}
                    onPress={() => navigation.navigate('Storage')}
                />
                <RebuildIndexRow />
                <SettingsRow
                    icon={Info}
                    label={t('about.title')}
                    onPress={() => navigation.navigate('About')}
                />
            </SettingsGroup>
        </ScrollScreen>
    );
}
