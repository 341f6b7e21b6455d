import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState, LoadingState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Book } from '@/domain/book';
import type { BookFilter } from '@/domain/bookListing';
import { usePreference } from '@/hooks/usePreference';
import { useRuntime } from '@/runtime/RuntimeContext';
import { useBookDialogs } from '../hooks/useBookDialogs';
import { useBookList } from '../hooks/useBookList';
import { useBookSelection } from '../hooks/useBookSelection';
import { LIBRARY_SORT } from '../libraryPreferences';
import { BookActionSheet } from './BookActionSheet';
import { BookList, MAX_LIBRARY_WIDTH } from './BookList';
import { ListToolbar } from './ListToolbar';
import { SelectionBar } from './SelectionBar';

interface BookListScreenProps extends Omit<ComponentProps<typeof Screen>, 'children' | 'maxWidth'> {
    readonly filter: BookFilter;
    /** Scrolls with the books, above them. */
    readonly listHeader?: ReactNode;
    /** Shown in place of the list and its header. */
    readonly placeholder?: ReactNode;
    /** Hidden in selection mode. */
    readonly floatingButton?: ReactNode;
    renderEmptyState(filter: BookFilter): ReactElement;
}

/** A screen of books with sorting, selection and the action sheet. */
export function BookListScreen({
    filter,
    listHeader,
    placeholder,
    floatingButton,
    renderEmptyState,
    ...screenProps
}: BookListScreenProps) {
    const { t } = useTranslation(['library', 'common']);
    const { services } = useRuntime();
    const navigation = useNavigation();
    const [sort] = usePreference(LIBRARY_SORT);
    const { query, loadMore } = useBookList(filter, sort);
    const { selectedIds, toggleBook, selectAll, endSelection } = useBookSelection(filter);
    const { openDialog, dialog } = useBookDialogs(endSelection);
    const [menu, setMenu] = useState<{ book: Book; isOpen: boolean } | null>(null);

    function openMenu(book: Book): void {
        services.playHaptic();
        setMenu({ book, isOpen: true });
    }

    function handleBookPress(book: Book): void {
        if (selectedIds) toggleBook(book.id);
        else if (book.status === 'ready') navigation.navigate('Reader', { bookId: book.id });
        else openMenu(book);
    }

    function renderContent(): ReactNode {
        if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
        if (placeholder) return placeholder;
        if (!query.data) return <LoadingState />;
        const { books, bookCount } = query.data;
        const emptyState = renderEmptyState(query.data.filter);
        // Outside the list, the empty state has the screen's height to centre itself in.
        if (bookCount === 0 && !listHeader) return emptyState;
        return (
            <BookList
                books={books}
                selectedIds={selectedIds}
                header={
                    <>
                        {listHeader}
                        {bookCount > 0 && <ListToolbar bookCount={bookCount} />}
                    </>
                }
                emptyState={emptyState}
                onEndReached={loadMore}
                onPress={handleBookPress}
                onOpenMenu={openMenu}
            />
        );
    }

    const selectionHeaderProps = selectedIds && {
        subtitle: t('selection.count', { count: selectedIds.size }),
        actions: (
            <>
                <Button variant="text" label={t('selection.all')} onPress={selectAll} />
                <Button
                    variant="text"
                    label={t('common:done')}
                    onPress={endSelection}
                    marginLeft="s"
                />
            </>
        ),
    };

    return (
        <Screen maxWidth={MAX_LIBRARY_WIDTH} {...screenProps} {...selectionHeaderProps}>
            {renderContent()}
            {selectedIds ? (
                <SelectionBar bookIds={[...selectedIds]} onOpenDialog={openDialog} />
            ) : (
                floatingButton
            )}
            {menu && (
                <BookActionSheet
                    {...menu}
                    onOpenDialog={openDialog}
                    onSelect={() => toggleBook(menu.book.id)}
                    onClose={() => setMenu({ ...menu, isOpen: false })}
                />
            )}
            {dialog}
        </Screen>
    );
}
