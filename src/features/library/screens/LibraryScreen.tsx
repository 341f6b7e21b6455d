import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Settings from 'lucide-react-native/icons/settings';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState, LoadingState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import type { Core } from '@/core/core';
import { countBooks } from '@/database/bookListing';
import { findLastOpenedBook } from '@/database/bookRepository';
import { ALL_BOOKS } from '@/domain/bookListing';
import { listGroups } from '@/features/collections/groups';
import { useAddBooks } from '@/features/import/hooks/useAddBooks';
import { StreakChip } from '@/features/stats/components/StreakChip';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { AddButton } from '../components/AddButton';
import { BookListScreen } from '../components/BookListScreen';
import { ContinueCard } from '../components/ContinueCard';
import { EmptyFilter, EmptyLibrary } from '../components/emptyStates';
import { FilterChips } from '../components/FilterChips';
import { LIBRARY_FILTER } from '../libraryPreferences';

async function loadOverview(core: Core) {
    const [bookCount, lastOpenedBook, groups] = await Promise.all([
        countBooks(core.libraryDatabase, ALL_BOOKS),
        findLastOpenedBook(core.libraryDatabase),
        listGroups(core),
    ]);
    return { bookCount, lastOpenedBook, groups };
}

export function LibraryScreen() {
    const { t } = useTranslation('library');
    const { core, services } = useRuntime();
    // The date can change while the app is in the background.
    const dateText = useSyncExternalStore(services.appLifecycle.subscribe, () =>
        dayjs(core.clock.now()).format('dddd, MMMM D'),
    );
    const navigation = useNavigation();
    const addBooks = useAddBooks();
    const [savedFilter, setFilter] = usePreference(LIBRARY_FILTER);
    const {
        data: overview,
        error,
        refetch,
    } = useDatabaseQuery({
        key: ['libraryOverview'],
        tables: ['books', 'reading_positions', 'collections', 'tags'],
        load: loadOverview,
    });
    const isGroupDeleted =
        'id' in savedFilter && overview?.groups.every(({ id }) => id !== savedFilter.id);
    const filter = isGroupDeleted ? ALL_BOOKS : savedFilter;

    function renderPlaceholder() {
        if (error) return <ErrorState error={error} onRetry={refetch} />;
        if (!overview) return <LoadingState />;
        return overview.bookCount === 0 ? <EmptyLibrary /> : null;
    }

    return (
        <BookListScreen
            title={t('title')}
            subtitle={dateText}
            actions={
                <>
                    <StreakChip />
                    <IconButton
                        icon={Settings}
                        accessibilityLabel={t('settings')}
                        onPress={() => navigation.navigate('Settings')}
                        style={{ marginRight: -10 }}
                    />
                </>
            }
            filter={filter}
            placeholder={renderPlaceholder()}
            listHeader={
                <>
                    {overview?.lastOpenedBook && <ContinueCard book={overview.lastOpenedBook} />}
                    <FilterChips
                        groups={overview?.groups ?? []}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            }
            renderEmptyState={(emptyFilter) => (
                <EmptyFilter kind={emptyFilter.kind}>
                    <Button
                        variant="secondary"
                        label={t('emptyFilter.showAll')}
                        onPress={() => setFilter(ALL_BOOKS)}
                    />
                </EmptyFilter>
            )}
            floatingButton={<AddButton accessibilityLabel={t('addBooks')} onPress={addBooks} />}
        />
    );
}
