import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { LabelList } from '@/components/LabelList';
import { SettingsGroup } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { APP_SETTINGS } from '@/core/appSettings';
import type { Book } from '@/domain/book';
import type { WorkDetails } from '@/domain/work';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { buildWorkUrl } from '../archiveUrls';
import { useWorkDownload } from '../hooks/useWorkDownload';
import { DownloadFailureNotice } from './DownloadFailureNotice';

function WorkFact({
    label,
    value,
}: {
    readonly label: string;
    readonly value: string | null | undefined;
}) {
    if (!value) return null;
    return (
        <Box flexGrow={1} flexShrink={1} gap="xxs">
            <Text variant="small">{label}</Text>
            <Text>{value}</Text>
        </Box>
    );
}

function WorkFacts({ work }: { readonly work: WorkDetails }) {
    const { t } = useTranslation('discover');
    const chapters =
        work.chapterCount === null
            ? null
            : `${work.chapterCount}/${work.plannedChapterCount ?? '?'}`;
    return (
        <>
            <WorkFact label={t('fandom')} value={work.fandoms.join(', ')} />
            <Box flexDirection="row" flexWrap="wrap" gap="m">
                <WorkFact label={t('rating')} value={work.rating} />
                <WorkFact label={t('words')} value={work.wordCount?.toLocaleString()} />
                <WorkFact label={t('chapters')} value={chapters} />
            </Box>
            {work.tags.length > 0 && (
                <Box gap="xs">
                    <Text variant="small">{t('tags')}</Text>
                    <LabelList labels={work.tags} />
                </Box>
            )}
        </>
    );
}

function UpdateButton({ workId }: { readonly workId: string }) {
    const { t } = useTranslation('discover');
    const { archiveSite } = useRuntime().services;
    const download = useWorkDownload(workId);
    return (
        <>
            <Button
                variant="secondary"
                icon={RefreshCw}
                label={t('getLatest')}
                isBusy={download.isDownloading}
                disabled={download.isBlocked}
                onPress={() => download.start()}
            />
            {download.failure && (
                <DownloadFailureNotice
                    failure={download.failure}
                    workUrl={buildWorkUrl(archiveSite, workId)}
                />
            )}
        </>
    );
}

/** What a work's preface says, and its update. A kept copy is never updated. */
export function WorkSection({ book: { work, workId, isCopy } }: { readonly book: Book }) {
    const { t } = useTranslation('discover');
    const [{ discoveryEnabled }] = usePreference(APP_SETTINGS);
    if (!work || !workId) return null;
    return (
        <SettingsGroup title={t('workSection')}>
            <Box padding="m" gap="m">
                <WorkFacts work={work} />
                {discoveryEnabled && !isCopy && <UpdateButton workId={workId} />}
            </Box>
        </SettingsGroup>
    );
}
