import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { ErrorState, LoadingState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { formatFileSize } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { ThemeColor } from '@/theme/theme';
import { useStorageUsage } from '../hooks/useStorageUsage';
import { clearCache, STORAGE_KINDS, type StorageKind, type StorageUsage } from '../storageUsage';

const KIND_COLORS: Record<StorageKind, ThemeColor> = {
    books: 'accent',
    converted: 'primary',
    library: 'success',
    cache: 'track',
};

export function StorageScreen() {
    const { t } = useTranslation('settings');
    const { core } = useRuntime();
    const { data: usage, error, refetch } = useStorageUsage();
    const clearing = useMutation({
        mutationFn: () => clearCache(core),
        onSuccess: () => showToast(t('storage.cacheCleared')),
        onError: showErrorToast,
        onSettled: () => refetch(),
    });

    function renderUsage() {
        if (error) return <ErrorState error={error} onRetry={refetch} />;
        return usage ? <UsageCard usage={usage} /> : <LoadingState />;
    }

    return (
        <ScrollScreen title={t('storage.title')} hasBackButton>
            {renderUsage()}
            <SettingsGroup title={t('storage.maintenance')} footer={t('storage.footer')}>
                <SettingsRow
                    icon={Eraser}
                    label={t('storage.clearCache')}
                    description={t('storage.clearCacheDescription')}
                    accessory={null}
                    disabled={clearing.isPending}
                    onPress={() => clearing.mutate()}
                />
            </SettingsGroup>
        </ScrollScreen>
    );
}

function UsageCard({ usage }: { readonly usage: StorageUsage }) {
    const { t } = useTranslation('settings');
    return (
        <Card padding="m" gap="m">
            <Box gap="xxs">
                <Text variant="overline">{t('storage.used')}</Text>
                <Text variant="header">{formatFileSize(usage.total)}</Text>
            </Box>
            <Box
                aria-hidden
                flexDirection="row"
                gap="xxs"
                height={12}
                borderRadius="full"
                overflow="hidden"
            >
                {STORAGE_KINDS.filter((kind) => usage[kind] > 0).map((kind) => (
                    <Box
                        key={kind}
                        flexGrow={usage[kind] / usage.total}
                        minWidth={3}
                        backgroundColor={KIND_COLORS[kind]}
                    />
                ))}
            </Box>
            {STORAGE_KINDS.map((kind) => (
                <Box key={kind} accessible flexDirection="row" alignItems="center" gap="ms">
                    <Box
                        width={10}
                        height={10}
                        borderRadius="full"
                        backgroundColor={KIND_COLORS[kind]}
                    />
                    <Text style={{ flex: 1 }}>{t(`storage.${kind}`)}</Text>
                    <Text variant="caption">{formatFileSize(usage[kind])}</Text>
                </Box>
            ))}
        </Card>
    );
}
