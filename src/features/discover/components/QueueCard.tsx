import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { setQueueItemRemoved, type QueueItem } from '@/database/queueRepository';
import { formatDate } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';
import { buildWorkUrl } from '../archiveUrls';
import { useWorkDownload } from '../hooks/useWorkDownload';
import { DownloadFailureNotice } from './DownloadFailureNotice';

export function QueueCard({
    item: { id, workId, title, author, addedAt, bookId },
}: {
    readonly item: QueueItem;
}) {
    const { t } = useTranslation(['discover', 'common']);
    const navigation = useNavigation();
    const { core, services } = useRuntime();
    const download = useWorkDownload(workId);
    const workUrl = buildWorkUrl(services.archiveSite, workId);
    const openPage = (): void => navigation.navigate('Browser', { url: workUrl });
    const openItem = (): void => (bookId ? navigation.navigate('Reader', { bookId }) : openPage());
    const setRemoved = (isRemoved: boolean): Promise<void> =>
        setQueueItemRemoved(core.libraryDatabase, id, isRemoved, core.clock.now());

    async function removeItem(): Promise<void> {
        await setRemoved(true);
        showToast(t('removed'), {
            action: {
                label: t('common:undo'),
                onPress: () => void setRemoved(false).catch(showErrorToast),
            },
        });
    }

    return (
        <Card role="group" aria-label={title} paddingHorizontal="ms" marginBottom="s">
            <Touchable
                accessibilityLabel={[title, author].filter(Boolean).join(', ')}
                onPress={openItem}
                flexDirection="row"
                alignItems="center"
                gap="ms"
                paddingVertical="ms"
            >
                <BookCover book={{ title, author, format: 'epub', coverPath: null }} width={44} />
                <Box flex={1} gap="xxs">
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {title}
                    </Text>
                    {author ? (
                        <Text variant="caption" numberOfLines={1}>
                            {author}
                        </Text>
                    ) : null}
                    <Text variant="small">
                        {t(bookId ? 'addedAndImported' : 'added', { date: formatDate(addedAt) })}
                    </Text>
                </Box>
            </Touchable>
            {download.failure && !bookId && (
                <Box paddingBottom="s">
                    <DownloadFailureNotice failure={download.failure} workUrl={workUrl} />
                </Box>
            )}
            <Divider />
            <Box flexDirection="row" alignItems="center">
                <Box flex={1} alignItems="flex-start">
                    {bookId ? (
                        <Button
                            variant="text"
                            icon={BookOpen}
                            label={t('read')}
                            onPress={openItem}
                        />
                    ) : (
                        <Button
                            variant="text"
                            icon={Download}
                            label={t('import')}
                            isBusy={download.isDownloading}
                            disabled={download.isBlocked}
                            onPress={() => download.start()}
                        />
                    )}
                </Box>
                <IconButton
                    icon={Globe}
                    iconSize={19}
                    color="secondary"
                    accessibilityLabel={t('openWorkPage')}
                    onPress={openPage}
                />
                <IconButton
                    icon={Trash}
                    iconSize={19}
                    color="secondary"
                    accessibilityLabel={t('remove')}
                    onPress={() => void removeItem().catch(showErrorToast)}
                />
            </Box>
        </Card>
    );
}
