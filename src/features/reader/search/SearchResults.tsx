import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { SnippetText } from '@/components/SnippetText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findChapterLabel } from '@/domain/chapterLabel';
import type { BookContent } from '@/domain/content';
import { useContentPadding } from '@/hooks/useContentPadding';
import {
    createMatchSnippet,
    isSearchableQuery,
    MIN_QUERY_LENGTH,
    type BookMatch,
} from './searchBook';
import { MAX_MATCH_COUNT, type BookSearch } from './useBookSearch';

interface MatchRowProps {
    readonly content: BookContent;
    readonly match: BookMatch;
    onSelect(match: BookMatch): void;
}

function MatchRow({ content, match, onSelect }: MatchRowProps) {
    const snippet = createMatchSnippet(match);
    const chapterLabel = findChapterLabel(content, match.range.start);
    const snippetText = snippet.before + snippet.match + snippet.after;
    return (
        <Touchable
            accessibilityLabel={chapterLabel ? `${chapterLabel}: ${snippetText}` : snippetText}
            onPress={() => onSelect(match)}
            gap="xs"
            paddingVertical="ms"
            borderTopWidth={1}
            borderColor="border"
        >
            {chapterLabel ? (
                <Text variant="small" fontWeight="600" numberOfLines={1}>
                    {chapterLabel}
                </Text>
            ) : null}
            <SnippetText snippet={snippet} />
        </Touchable>
    );
}

interface SearchResultsProps extends Omit<MatchRowProps, 'match'> {
    readonly search: BookSearch;
}

export function SearchResults({ content, search, onSelect }: SearchResultsProps) {
    const { t } = useTranslation('reader');
    const padding = useContentPadding();
    const { query, matches, error, currentIndex } = search;

    if (!isSearchableQuery(query)) {
        const message = t('search.promptMessage', { length: MIN_QUERY_LENGTH });
        return <EmptyState icon={Search} title={t('search.promptTitle')} message={message} />;
    }
    if (error) return <ErrorState error={error} onRetry={search.retry} />;
    if (!matches || (matches.length === 0 && !content.isComplete))
        return <LoadingState message={t('search.searching')} />;
    if (matches.length === 0) {
        const message = t('search.noMatchesMessage', { query: query.trim() });
        return <EmptyState icon={SearchX} title={t('search.noMatches')} message={message} />;
    }

    const isPartial = matches.length === MAX_MATCH_COUNT || !content.isComplete;
    return (
        <>
            <Text
                aria-live="polite"
                variant="overline"
                marginBottom="s"
                style={{ paddingHorizontal: padding.paddingHorizontal }}
            >
                {t(isPartial ? 'search.firstMatches' : 'search.matchCount', {
                    count: matches.length,
                })}
            </Text>
            <FlashList
                // Each query's results start at the top.
                key={query}
                data={matches}
                initialScrollIndex={currentIndex > 0 ? currentIndex : undefined}
                renderItem={({ item }) => (
                    <MatchRow content={content} match={item} onSelect={onSelect} />
                )}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={padding}
            />
        </>
    );
}
