import { useNavigation } from '@react-navigation/native';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useAddBooks } from '@/features/import/hooks/useAddBooks';
import { MAX_QUERY_LENGTH } from '@/features/reader/search/searchBook';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePreference } from '@/hooks/usePreference';
import type { RootParamList } from '@/navigation/routes';
import { IndexStatus } from '../components/IndexStatus';
import { RecentSearches } from '../components/RecentSearches';
import { SearchResults } from '../components/SearchResults';
import { useSearchCatalog } from '../hooks/useSearchCatalog';
import { parseLibraryQuery } from '../libraryQuery';
import { addToHistory, SEARCH_HISTORY } from '../searchHistory';

const TYPING_DELAY_MS = 120;

export function SearchScreen() {
    const { t } = useTranslation('search');
    const addBooks = useAddBooks();
    const navigation = useNavigation();
    const { paddingHorizontal } = useContentPadding();
    const { data: catalog, error, refetch } = useSearchCatalog();
    const [history, setHistory] = usePreference(SEARCH_HISTORY);
    const [input, setInput] = useState('');
    const debouncedInput = useDebouncedValue(input, TYPING_DELAY_MS);
    const query = useMemo(() => parseLibraryQuery(debouncedInput), [debouncedInput]);

    function saveToHistory(): void {
        if (input.trim() !== '') setHistory(addToHistory(history, input));
    }

    function openBook(params: RootParamList['Reader']): void {
        saveToHistory();
        Keyboard.dismiss();
        navigation.navigate('Reader', params);
    }

    function renderContent() {
        if (!catalog)
            return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
        if (catalog.entries.length === 0) {
            return (
                <EmptyState
                    icon={TextSearch}
                    title={t('noBooksTitle')}
                    message={t('noBooksMessage')}
                >
                    <Button label={t('addBooks')} onPress={addBooks} />
                </EmptyState>
            );
        }
        if (query) return <SearchResults catalog={catalog} query={query} onOpen={openBook} />;
        if (history.length > 0)
            return (
                <RecentSearches
                    history={history}
                    onSelect={setInput}
                    onClear={() => setHistory([])}
                />
            );
        return <EmptyState icon={TextSearch} title={t('introTitle')} message={t('introMessage')} />;
    }

    return (
        <Screen title={t('title')}>
            <Box paddingVertical="xs" style={{ paddingHorizontal }}>
                <SearchField
                    placeholder={t('placeholder')}
                    value={input}
                    onChangeText={setInput}
                    onSubmitEditing={saveToHistory}
                    maxLength={MAX_QUERY_LENGTH}
                />
                {catalog && <IndexStatus counts={catalog.counts} />}
            </Box>
            {renderContent()}
        </Screen>
    );
}
