import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/SettingsRow';
import { showErrorToast } from '@/components/toast';
import { SYNC_ENABLED } from '@/core/appSettings';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Without a cloud account, sync cannot be switched on but can still be switched off. */
export function SyncSwitchRow() {
    const { t } = useTranslation('sync');
    const { syncController, services } = useRuntime();
    const { isAccountAvailable, provider } = useSyncStatus();
    const [isEnabled] = usePreference(SYNC_ENABLED);
    return (
        <SwitchRow
            icon={isAccountAvailable ? Cloud : CloudOff}
            label={t('toggle')}
            description={
                isAccountAvailable
                    ? t('toggleDescription', { provider })
                    : t(`noAccountDescription.${services.cloudAccount.provider}`)
            }
            isOn={isEnabled}
            disabled={!isAccountAvailable && !isEnabled}
            onChange={(isOn) => void syncController.setEnabled(isOn).catch(showErrorToast)}
        />
    );
}
