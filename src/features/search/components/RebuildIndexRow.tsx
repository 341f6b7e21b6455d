import { useMutation } from '@tanstack/react-query';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/SettingsRow';
import { showErrorToast, showToast } from '@/components/toast';
import { formatPercent } from '@/i18n/format';
import { describeErrorCode } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useSearchCatalog } from '../hooks/useSearchCatalog';

export function RebuildIndexRow() {
    const { t } = useTranslation('search');
    const { searchIndexer } = useRuntime();
    const { indexed = 0, indexing = 0 } = useSearchCatalog().data?.counts ?? {};
    const rebuild = useMutation({
        mutationFn: () => searchIndexer.rebuildIndex(),
        onSuccess() {
            const errorCode = searchIndexer.failure.getState();
            if (errorCode) showToast(describeErrorCode(errorCode), { tone: 'error' });
            else showToast(t('rebuilt'));
        },
        onError: showErrorToast,
    });
    const totalCount = indexed + indexing;
    return (
        <SettingsRow
            icon={TextSearch}
            label={t('rebuild')}
            description={
                indexing > 0
                    ? t('rebuildProgress', { indexed, totalCount })
                    : t('indexedCount', { count: indexed })
            }
            value={indexing > 0 ? formatPercent((indexed / totalCount) * 100) : undefined}
            accessory={null}
            onPress={() => !rebuild.isPending && rebuild.mutate()}
        />
    );
}
