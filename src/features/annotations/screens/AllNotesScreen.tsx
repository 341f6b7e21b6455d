import { FlashList } from '@shopify/flash-list';
import Highlighter from 'lucide-react-native/icons/highlighter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RootScreenProps } from '@/navigation/routes';
import { BookPickerSheet } from '../components/BookPickerSheet';
import { ExportMarksButton } from '../components/ExportMarksButton';
import { MarkCard } from '../components/MarkCard';
import { MarkFilters } from '../components/MarkFilters';
import { useExportMarks } from '../hooks/useExportMarks';
import { filterMarks, listLibraryMarks, type LibraryMark, type MarkFilter } from '../markLibrary';
import { getMarkRange } from '../marks';

const EMPTY_FILTER: MarkFilter = { query: '', kind: 'all', color: null, bookId: null };

export function AllNotesScreen({ navigation, route }: RootScreenProps<'AllNotes'>) {
    const { t } = useTranslation(['annotations', 'common']);
    const padding = useContentPadding();
    const exportMarks = useExportMarks();
    const [filter, setFilter] = useState({ ...EMPTY_FILTER, bookId: route.params?.bookId ?? null });
    const [isExportOpen, setIsExportOpen] = useState(false);
    const {
        data: items,
        error,
        refetch,
    } = useDatabaseQuery({
        key: ['libraryMarks'],
        tables: ['highlights', 'bookmarks', 'books'],
        load: listLibraryMarks,
    });
    const books = useMemo(
        () => [...new Map(items?.map(({ book }) => [book.id, book])).values()],
        [items],
    );
    const shownItems = useMemo(() => filterMarks(items ?? [], filter), [items, filter]);

    function startExport(): void {
        const book = books.length === 1 ? books[0] : books.find(({ id }) => id === filter.bookId);
        if (book) exportMarks(book);
        else setIsExportOpen(true);
    }

    function openMark({ book, mark }: LibraryMark): void {
        navigation.navigate('Reader', {
            bookId: book.id,
            target: { kind: 'mark', range: getMarkRange(mark) },
        });
    }

    function renderResults() {
        if (shownItems.length === 0) {
            return (
                <EmptyState
                    icon={SearchX}
                    title={t('noMatches.title')}
                    message={t('noMatches.message')}
                >
                    <Button
                        variant="secondary"
                        label={t('noMatches.clear')}
                        onPress={() => setFilter(EMPTY_FILTER)}
                    />
                </EmptyState>
            );
        }
        return (
            <FlashList
                data={shownItems}
                keyExtractor={({ mark }) => mark.id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <MarkCard {...item} isBookShown onPress={() => openMark(item)} />
                )}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={padding}
            />
        );
    }

    function renderContent() {
        if (error) return <ErrorState error={error} onRetry={refetch} />;
        if (!items) return <LoadingState />;
        if (items.length === 0)
            return (
                <EmptyState
                    icon={Highlighter}
                    title={t('empty.title')}
                    message={t('empty.message')}
                >
                    <Button
                        label={t('common:goToLibrary')}
                        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
                    />
                </EmptyState>
            );
        return (
            <>
                <MarkFilters
                    filter={filter}
                    books={books}
                    onChange={(changes) => setFilter({ ...filter, ...changes })}
                />
                {renderResults()}
            </>
        );
    }

    return (
        <Screen
            title={t('title')}
            subtitle={books.length > 0 ? t('markCount', { count: shownItems.length }) : undefined}
            hasBackButton
            actions={books.length > 0 && <ExportMarksButton onPress={startExport} />}
        >
            {renderContent()}
            <BookPickerSheet
                isOpen={isExportOpen}
                title={t('export')}
                books={books}
                onSelect={(book) => book && exportMarks(book)}
                onClose={() => setIsExportOpen(false)}
            />
        </Screen>
    );
}
