import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LibraryBig from 'lucide-react-native/icons/library-big';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/Screen';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SummaryCard } from '@/components/SummaryCard';
import { showErrorToast } from '@/components/toast';
import { formatDate } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { ThemeColor } from '@/theme/theme';
import { SyncSwitchRow } from '../components/SyncSwitchRow';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { isOffPhase, isPausedPhase, type PausedPhase, type SyncPhase } from '../syncStatus';

interface PhaseIcon {
    readonly icon: LucideIcon;
    readonly iconColor: ThemeColor;
}

const PHASE_ICONS: Record<Exclude<SyncPhase, PausedPhase> | 'paused', PhaseIcon> = {
    off: { icon: CloudOff, iconColor: 'secondary' },
    dataDeleted: { icon: CloudOff, iconColor: 'secondary' },
    syncing: { icon: RefreshCw, iconColor: 'accent' },
    idle: { icon: CloudCheck, iconColor: 'success' },
    offline: { icon: WifiOff, iconColor: 'secondary' },
    retrying: { icon: CloudAlert, iconColor: 'accent' },
    paused: { icon: CloudAlert, iconColor: 'error' },
};
const WAITING_ICON: PhaseIcon = { icon: CloudUpload, iconColor: 'secondary' };

function formatSyncTime(t: TFunction<'sync'>, syncedAt: number | null, now: number): string {
    if (syncedAt === null) return t('never');
    const time = dayjs(syncedAt).format('h:mm A');
    return dayjs(syncedAt).isSame(now, 'day')
        ? t('today', { time })
        : t('dateAndTime', { date: formatDate(syncedAt), time });
}

export function SyncScreen() {
    const { t } = useTranslation('sync');
    const { core, syncController } = useRuntime();
    const { phase, hasWaitingChanges, counters, label, explanation } = useSyncSummary();
    const isOff = isOffPhase(phase);
    return (
        <ScrollScreen title={t('title')} hasBackButton>
            <SummaryCard
                {...(hasWaitingChanges
                    ? WAITING_ICON
                    : PHASE_ICONS[isPausedPhase(phase) ? 'paused' : phase])}
                title={isOff ? t('offTitle') : label}
                message={explanation}
            >
                {phase === 'accountChanged' && (
                    <Button
                        label={t('accountChange.confirm')}
                        onPress={() =>
                            void syncController.acceptAccountChange().catch(showErrorToast)
                        }
                    />
                )}
                {!isOff && phase !== 'accountChanged' && (
                    <Button
                        label={t('syncNow')}
                        icon={RefreshCw}
                        isBusy={phase === 'syncing'}
                        disabled={phase === 'offline'}
                        onPress={() => void syncController.syncNow()}
                    />
                )}
            </SummaryCard>
            <SettingsGroup>
                <SyncSwitchRow />
                {!isOff && counters && (
                    <SettingsRow
                        icon={Clock}
                        label={t('lastSynced')}
                        value={formatSyncTime(t, counters.lastSyncedAt, core.clock.now())}
                    />
                )}
                {!isOff && counters && (
                    <SettingsRow
                        icon={CloudUpload}
                        label={t('changesWaiting')}
                        value={
                            counters.pendingCount > 0
                                ? t('changeCount', { count: counters.pendingCount })
                                : t('none')
                        }
                    />
                )}
            </SettingsGroup>
            <SettingsGroup title={t('scope.title')} footer={t('scope.footer')}>
                <SettingsRow icon={BookOpen} label={t('scope.progress')} />
                <SettingsRow icon={Highlighter} label={t('scope.marks')} />
                <SettingsRow icon={LibraryBig} label={t('scope.library')} />
                <SettingsRow icon={ALargeSmall} label={t('scope.settings')} />
            </SettingsGroup>
        </ScrollScreen>
    );
}
