import { FlashList } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findTocEntry } from '@/domain/chapterLabel';
import type { BookContent, TocEntry } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { formatPercent } from '@/i18n/format';
import { useAppTheme } from '@/theme/theme';
import { calculateBookProgressPct, hasFixedPages, type BookWithContent } from '../bookProgress';

const MAX_INDENT_DEPTH = 4;
/** Rows that stay visible above the current chapter when the list opens. */
const LEADING_ROW_COUNT = 4;

interface ChapterListProps {
    readonly source: BookWithContent;
    readonly locator: Locator;
    onSelect(locator: Locator): void;
}

/** A book without a table of contents lists the chapters that have a name. */
function listEntries({ toc, chapters }: BookContent): readonly TocEntry[] {
    if (toc.length > 0) return toc;
    return chapters
        .map(({ label }, chapterIndex) => ({
            label,
            depth: 0,
            locator: { chapterIndex, offset: 0 },
        }))
        .filter(({ label }) => label !== '');
}

export function ChapterList({ source, locator, onSelect }: ChapterListProps) {
    const { t } = useTranslation('reader');
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { content } = source;
    const entries = useMemo(() => listEntries(content), [content]);
    const currentEntry = findTocEntry(entries, locator);
    const firstVisibleIndex = currentEntry ? entries.indexOf(currentEntry) - LEADING_ROW_COUNT : 0;

    if (!content.isComplete) return <LoadingState message={t('preparing')} />;
    if (entries.length === 0) {
        return (
            <EmptyState
                icon={List}
                title={t('contents.noChapters')}
                message={t('contents.noChaptersMessage')}
            />
        );
    }

    function renderEntry(entry: TocEntry) {
        const isCurrent = entry === currentEntry;
        return (
            <Touchable
                accessibilityLabel={entry.label}
                aria-selected={isCurrent}
                onPress={() => onSelect(entry.locator)}
                flexDirection="row"
                alignItems="center"
                gap="ms"
                minHeight={48}
                paddingVertical="s"
                paddingRight="m"
                backgroundColor={isCurrent ? 'inset' : 'transparent'}
                style={{ paddingLeft: spacing.m * (1 + Math.min(entry.depth, MAX_INDENT_DEPTH)) }}
            >
                {isCurrent && (
                    <Box
                        position="absolute"
                        left={0}
                        top={0}
                        bottom={0}
                        width={4}
                        backgroundColor="accent"
                    />
                )}
                <Text
                    variant={isCurrent ? 'bodyStrong' : 'body'}
                    numberOfLines={3}
                    style={{ flex: 1 }}
                >
                    {entry.label}
                </Text>
                <Text variant="small">
                    {hasFixedPages(source)
                        ? entry.locator.chapterIndex + 1
                        : formatPercent(calculateBookProgressPct(source, entry.locator))}
                </Text>
            </Touchable>
        );
    }

    return (
        <FlashList
            data={entries}
            initialScrollIndex={firstVisibleIndex > 0 ? firstVisibleIndex : undefined}
            renderItem={({ item }) => renderEntry(item)}
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.m }}
        />
    );
}
