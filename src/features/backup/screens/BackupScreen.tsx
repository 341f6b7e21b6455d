import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ScrollScreen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import type { RecordKind } from '@/domain/sync/recordData';
import { formatDate } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { readPickedBackup, shareBackup } from '../backupFiles';
import { LibraryCountTiles } from '../components/LibraryCountTiles';
import type { Backup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';

function describeBackup(t: TFunction<'backup'>, { createdAt, records }: Backup): string {
    const countRecords = (...kinds: RecordKind[]): number =>
        records.filter(({ kind }) => kinds.includes(kind)).length;
    return t('confirm.message', {
        date: formatDate(createdAt),
        books: t('bookCount', { ns: 'common', count: countRecords('book') }),
        marks: t('markCount', { count: countRecords('highlight', 'bookmark') }),
    });
}

export function BackupScreen() {
    const { t } = useTranslation('backup');
    const { core, services } = useRuntime();
    const [isConfirming, setIsConfirming] = useState(false);

    const creation = useMutation({
        mutationFn: () => shareBackup(core, services),
        onError: showErrorToast,
    });
    const selection = useMutation({
        async mutationFn() {
            const [file] = await services.pickFiles();
            return file ? readPickedBackup(core, file) : null;
        },
        onSuccess: (backup) => setIsConfirming(backup !== null),
        onError: showErrorToast,
        gcTime: 0,
    });
    const restoration = useMutation({
        mutationFn: (backup: Backup) => restoreBackup(core, backup),
        onSuccess: () => showToast(t('restored')),
        onError: showErrorToast,
        gcTime: 0,
    });
    const isRestoring = selection.isPending || restoration.isPending;
    const backup = selection.data;

    return (
        <ScrollScreen title={t('title')} hasBackButton>
            <Box gap="s">
                <SummaryCard
                    icon={Archive}
                    iconColor="accent"
                    title={t('heading')}
                    message={t('introduction')}
                >
                    <LibraryCountTiles />
                    <Box gap="s">
                        <Button
                            label={t('create')}
                            icon={Share}
                            isBusy={creation.isPending}
                            disabled={isRestoring}
                            onPress={() => creation.mutate()}
                        />
                        <Button
                            variant="secondary"
                            label={t('restore')}
                            icon={ArchiveRestore}
                            isBusy={isRestoring}
                            disabled={creation.isPending}
                            onPress={() => selection.mutate()}
                        />
                    </Box>
                </SummaryCard>
                <Text variant="small" paddingHorizontal="xs">
                    {t('filesNote')}
                </Text>
            </Box>
            {backup && (
                <ConfirmDialog
                    isOpen={isConfirming}
                    title={t('confirm.title')}
                    message={describeBackup(t, backup)}
                    confirmLabel={t('confirm.action')}
                    onConfirm={() => restoration.mutate(backup)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </ScrollScreen>
    );
}
