import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '@/components/toast';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { WorkPage } from '../archivePage';
import type { DownloadFailure } from '../workDownloader';

export interface WorkDownload {
    readonly isDownloading: boolean;
    /** Another work is downloading. */
    readonly isBlocked: boolean;
    readonly failure: DownloadFailure | undefined;
    start(shownPage?: WorkPage): void;
}

/** Imports or updates one work, and announces a success. The caller shows `failure`. */
export function useWorkDownload(workId: string): WorkDownload {
    const { t } = useTranslation('discover');
    const navigation = useNavigation();
    const { workDownloader } = useRuntime();
    const { activeWorkId, failures } = useStore(workDownloader.state);

    async function download(shownPage?: WorkPage): Promise<void> {
        const result = await workDownloader.importWork(workId, shownPage);
        if (!('bookId' in result)) return;
        const hasNewChapters = result.kind === 'updated' && result.newChapterCount > 0;
        showToast(
            hasNewChapters
                ? t('newChapters', { count: result.newChapterCount })
                : t(`outcomes.${result.kind}`),
            {
                action: {
                    label: t('read'),
                    onPress: () => navigation.navigate('Reader', { bookId: result.bookId }),
                },
            },
        );
    }

    return {
        isDownloading: activeWorkId === workId,
        isBlocked: activeWorkId !== null && activeWorkId !== workId,
        failure: failures[workId],
        start: (shownPage) => void download(shownPage),
    };
}
