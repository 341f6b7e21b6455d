import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { SyncSwitchRow } from './SyncSwitchRow';

export function SyncSettingsGroup() {
    const { t } = useTranslation('sync');
    const navigation = useNavigation();
    const { label } = useSyncSummary();
    return (
        <SettingsGroup title={t('groupTitle')}>
            <SyncSwitchRow />
            <SettingsRow
                icon={RefreshCw}
                label={t('statusRow')}
                value={label}
                onPress={() => navigation.navigate('Sync')}
            />
            <SettingsRow
                icon={ArchiveRestore}
                label={t('backupRow')}
                onPress={() => navigation.navigate('Backup')}
            />
        </SettingsGroup>
    );
}
