import { FlashList } from '@shopify/flash-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { RootParamList } from '@/navigation/routes';
import { useLibrarySearch, type TextResult } from '../hooks/useLibrarySearch';
import type { LibraryQuery } from '../libraryQuery';
import type { CatalogEntry, SearchCatalog } from '../searchCatalog';
import { BookResultRow } from './BookResultRow';
import { TextResultCard } from './TextResultCard';

const COLLAPSED_NAME_MATCH_COUNT = 3;

type Row =
    | { readonly kind: 'caption'; readonly text: string }
    | { readonly kind: 'nameMatch'; readonly entry: CatalogEntry }
    | { readonly kind: 'showAll' }
    | { readonly kind: 'textResult'; readonly result: TextResult };

interface SearchResultsProps {
    readonly catalog: SearchCatalog;
    readonly query: LibraryQuery;
    onOpen(params: RootParamList['Reader']): void;
}

export function SearchResults({ catalog, query, onOpen }: SearchResultsProps) {
    const { t } = useTranslation('search');
    const padding = useContentPadding();
    const { nameMatches, textResults, isSearching, hasMore, error, loadMore, retry } =
        useLibrarySearch(catalog, query);
    const [expandedQuery, setExpandedQuery] = useState<LibraryQuery | null>(null);
    const { indexing, notSearchable } = catalog.counts;
    const skippedNotice =
        notSearchable > 0 ? t('notSearchableCount', { count: notSearchable }) : '';

    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (nameMatches.length === 0 && textResults.length === 0) {
        if (isSearching) return <LoadingState />;
        if (indexing > 0)
            return (
                <EmptyState
                    icon={Hourglass}
                    title={t('nothingYetTitle')}
                    message={t('nothingYetMessage')}
                />
            );
        return (
            <EmptyState
                icon={SearchX}
                title={t('noMatchesTitle')}
                message={`${t('noMatchesMessage', { count: query.words.length })} ${skippedNotice}`.trim()}
            />
        );
    }

    const rows: Row[] = [];
    if (nameMatches.length > 0) {
        const shownMatches =
            expandedQuery === query
                ? nameMatches
                : nameMatches.slice(0, COLLAPSED_NAME_MATCH_COUNT);
        rows.push(
            { kind: 'caption', text: t('nameMatches') },
            ...shownMatches.map((entry) => ({ kind: 'nameMatch' as const, entry })),
        );
        if (shownMatches.length < nameMatches.length) rows.push({ kind: 'showAll' });
    }
    if (textResults.length > 0) {
        rows.push({
            kind: 'caption',
            text: t(hasMore ? 'foundInAtLeast' : 'foundIn', { count: textResults.length }),
        });
        rows.push(...textResults.map((result) => ({ kind: 'textResult' as const, result })));
    }
    if (!hasMore && skippedNotice) rows.push({ kind: 'caption', text: skippedNotice });

    function renderRow(row: Row) {
        switch (row.kind) {
            case 'caption':
                return (
                    <Text variant="caption" paddingVertical="ms">
                        {row.text}
                    </Text>
                );
            case 'nameMatch':
                return (
                    <Card paddingHorizontal="m" marginBottom="s">
                        <BookResultRow
                            entry={row.entry}
                            onPress={() => onOpen({ bookId: row.entry.id })}
                        />
                    </Card>
                );
            case 'showAll':
                return (
                    <Button
                        variant="text"
                        label={t('showAll', { count: nameMatches.length })}
                        onPress={() => setExpandedQuery(query)}
                    />
                );
            case 'textResult':
                return <TextResultCard result={row.result} onOpen={onOpen} />;
        }
    }

    return (
        <FlashList
            key={query.exactExpression}
            data={rows}
            renderItem={({ item }) => renderRow(item)}
            getItemType={(row) => row.kind}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={padding}
        />
    );
}
