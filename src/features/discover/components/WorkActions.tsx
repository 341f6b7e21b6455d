import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { addQueueItem, findWorkStatus } from '@/database/queueRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { WorkPage } from '../archivePage';
import { buildWorkUrl } from '../archiveUrls';
import { useWorkDownload } from '../hooks/useWorkDownload';
import { DownloadFailureNotice } from './DownloadFailureNotice';

/** The buttons that the browser shows on a work's page. */
export function WorkActions({ page }: { readonly page: WorkPage }) {
    const { t } = useTranslation('discover');
    const navigation = useNavigation();
    const { core, services } = useRuntime();
    const { workId, title, author } = page;
    const download = useWorkDownload(workId);
    const { data: status } = useDatabaseQuery({
        key: ['workStatus', workId],
        tables: ['queue_items', 'books'],
        load: () => findWorkStatus(core.libraryDatabase, workId),
    });
    if (!status) return null;
    const { isQueued, bookId } = status;
    const downloadProps = {
        isBusy: download.isDownloading,
        disabled: download.isBlocked || page.epubUrl === null,
        onPress: () => download.start(page),
        flexGrow: 1,
    };

    function addToQueue(): void {
        const item = {
            id: core.createId(),
            workId,
            workUrl: buildWorkUrl(services.archiveSite, workId),
            title,
            author,
            addedAt: core.clock.now(),
        };
        addQueueItem(core.libraryDatabase, item).catch(showErrorToast);
    }

    return (
        <Box gap="s">
            {download.failure && <DownloadFailureNotice failure={download.failure} />}
            {page.epubUrl === null && <Text variant="caption">{t('failures.noDownload')}</Text>}
            <Box flexDirection="row" flexWrap="wrap" gap="s">
                {bookId ? (
                    <>
                        <Button variant="secondary" label={t('getLatest')} {...downloadProps} />
                        <Button
                            icon={BookOpen}
                            label={t('inLibrary')}
                            onPress={() => navigation.navigate('Reader', { bookId })}
                            flexGrow={1}
                        />
                    </>
                ) : (
                    <>
                        <Button
                            variant="secondary"
                            icon={isQueued ? Check : ListPlus}
                            label={t(isQueued ? 'inQueue' : 'addToQueue')}
                            disabled={isQueued}
                            {...(isQueued && { opacity: 1 })}
                            onPress={addToQueue}
                            flexGrow={1}
                        />
                        <Button icon={Download} label={t('importEpub')} {...downloadProps} />
                    </>
                )}
            </Box>
        </Box>
    );
}
