import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { SettingsGroup } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { useBookReadingTime } from '@/features/stats/hooks/useBookReadingTime';
import { formatDate, formatDuration, formatFileSize } from '@/i18n/format';
import { useRuntime } from '@/runtime/RuntimeContext';

/** A file can declare any source, and another scheme could start an action in another app. */
const WEB_URL_PATTERN = /^https?:\/\//i;

const ROW_PROPS = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'm',
    minHeight: 48,
    paddingHorizontal: 'm',
    paddingVertical: 'ms',
} as const;

export function BookInformation({ book }: { readonly book: Book }) {
    const { t } = useTranslation('library');
    const { links } = useRuntime().services;
    const { secondsRead } = useBookReadingTime(book);
    const { sourceUrl } = book;
    const rows = [
        {
            label: t('details.timeRead'),
            value: secondsRead > 0 ? formatDuration(Math.max(60, secondsRead)) : null,
        },
        { label: t('details.added'), value: formatDate(book.addedAt) },
        {
            label: t('details.finished'),
            value: book.finishedAt === null ? null : formatDate(book.finishedAt),
        },
        { label: t('details.format'), value: book.format.toUpperCase() },
        { label: t('details.size'), value: formatFileSize(book.fileSize) },
        { label: t('details.pages'), value: book.pageCount?.toLocaleString() },
        {
            label: t('details.search'),
            value: book.searchable === false ? t('details.notSearchable') : null,
        },
        { label: t('details.fileName'), value: book.fileName },
        { label: t('details.archivePath'), value: book.sourceArchivePath },
    ];
    return (
        <SettingsGroup title={t('details.information')}>
            {rows.map(({ label, value }) =>
                value ? (
                    <Box key={label} accessible {...ROW_PROPS}>
                        <Text color="secondary">{label}</Text>
                        <Text textAlign="right" style={{ flex: 1, minWidth: 0 }}>
                            {value}
                        </Text>
                    </Box>
                ) : null,
            )}
            {sourceUrl !== null && WEB_URL_PATTERN.test(sourceUrl) && (
                <Touchable
                    {...ROW_PROPS}
                    role="link"
                    accessibilityLabel={`${t('details.source')}, ${sourceUrl}`}
                    onPress={() => links.openExternalUrl(sourceUrl).catch(showErrorToast)}
                >
                    <Text color="secondary">{t('details.source')}</Text>
                    <Text color="accent" textAlign="right" numberOfLines={1} style={{ flex: 1 }}>
                        {sourceUrl.replace(WEB_URL_PATTERN, '')}
                    </Text>
                </Touchable>
            )}
        </SettingsGroup>
    );
}
