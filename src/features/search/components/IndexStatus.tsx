import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { describeErrorCode } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { SearchCatalog } from '../searchCatalog';

/** Says that results are incomplete while books wait to be indexed, and why if indexing stopped. */
export function IndexStatus({ counts: { indexed, indexing } }: Pick<SearchCatalog, 'counts'>) {
    const { t } = useTranslation(['search', 'common']);
    const { searchIndexer } = useRuntime();
    const errorCode = useStore(searchIndexer.failure);
    if (indexing === 0) return null;
    return (
        <Box gap="s" padding="ms" marginTop="ms" borderRadius="l" backgroundColor="inset">
            <Text variant="caption">
                {errorCode
                    ? t('indexingStopped', { reason: describeErrorCode(errorCode) })
                    : t('indexing', { count: indexing })}
            </Text>
            {errorCode ? (
                <Button
                    variant="text"
                    label={t('common:retry')}
                    onPress={() => void searchIndexer.indexPendingBooks()}
                    alignSelf="flex-start"
                />
            ) : (
                <ProgressBar
                    accessibilityLabel={t('indexProgress')}
                    percent={(indexed / (indexed + indexing)) * 100}
                />
            )}
        </Box>
    );
}
