import { FlashList } from '@shopify/flash-list';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { listQueueItems } from '@/database/queueRepository';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { QueueCard } from '../components/QueueCard';
import { WorkSearchForm } from '../components/WorkSearchForm';

function EmptyQueue() {
    const { t } = useTranslation('discover');
    return (
        <Card flexDirection="row" alignItems="center" gap="ms" padding="m" marginBottom="s">
            <IconTile icon={ListPlus} size={48} color="secondary" />
            <Box flex={1}>
                <Text variant="bodyStrong">{t('emptyQueueTitle')}</Text>
                <Text variant="caption">{t('emptyQueueMessage')}</Text>
            </Box>
        </Card>
    );
}

export function DiscoverScreen() {
    const { t } = useTranslation('discover');
    const padding = useContentPadding();
    const {
        data: items,
        error,
        refetch,
    } = useDatabaseQuery({
        key: ['queue'],
        tables: ['queue_items', 'books'],
        load: (core) => listQueueItems(core.libraryDatabase),
    });
    return (
        <Screen title={t('title')} subtitle={t('subtitle')}>
            <FlashList
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => <QueueCard item={item} />}
                ListHeaderComponent={
                    <>
                        <WorkSearchForm />
                        <Text role="heading" variant="title" marginTop="l" marginBottom="ms">
                            {t('queue')}
                        </Text>
                        {error && <ErrorState error={error} onRetry={refetch} />}
                    </>
                }
                ListEmptyComponent={items && <EmptyQueue />}
                ListFooterComponent={
                    <Text variant="small" textAlign="center" padding="s">
                        {t('attribution')}
                    </Text>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={padding}
            />
        </Screen>
    );
}
