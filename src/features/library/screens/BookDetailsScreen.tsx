import BookX from 'lucide-react-native/icons/book-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen, ScrollScreen } from '@/components/Screen';
import { SheetRow } from '@/components/SheetRow';
import { showErrorToast } from '@/components/toast';
import { findBook } from '@/database/bookRepository';
import type { Book } from '@/domain/book';
import { WorkSection } from '@/features/discover/components/WorkSection';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RootScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { BookDescription } from '../components/details/BookDescription';
import { BookHero } from '../components/details/BookHero';
import { BookInformation } from '../components/details/BookInformation';
import { BookOrganizer } from '../components/details/BookOrganizer';
import { setFavorite } from '../editBooks';
import { useBookDialogs } from '../hooks/useBookDialogs';

export function BookDetailsScreen({ route, navigation }: RootScreenProps<'BookDetails'>) {
    const { t } = useTranslation('library');
    const { bookId } = route.params;
    const query = useDatabaseQuery({
        key: ['bookDetails', bookId],
        tables: ['books', 'reading_positions'],
        load: ({ libraryDatabase }) => findBook(libraryDatabase, bookId),
    });
    // A reader of the deleted book may be below this screen.
    if (query.data) return <BookDetails book={query.data} onDelete={() => navigation.popToTop()} />;
    return (
        <Screen title={t('details.title')} hasBackButton>
            {query.isPending && <LoadingState />}
            {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
            {query.isSuccess && (
                <EmptyState
                    icon={BookX}
                    title={t('details.goneTitle')}
                    message={t('details.goneMessage')}
                />
            )}
        </Screen>
    );
}

function BookDetails({ book, onDelete }: { readonly book: Book; onDelete(): void }) {
    const { t } = useTranslation('library');
    const { core } = useRuntime();
    const { openDialog, dialog } = useBookDialogs(onDelete);
    const bookIds = [book.id];
    return (
        <ScrollScreen
            title={t('details.title')}
            hasBackButton
            actions={
                <>
                    <IconButton
                        icon={Star}
                        isFilled={book.favorite}
                        color={book.favorite ? 'accent' : 'text'}
                        accessibilityLabel={t(
                            book.favorite ? 'action.unfavorite' : 'action.favorite',
                        )}
                        onPress={() =>
                            setFavorite(core, bookIds, !book.favorite).catch(showErrorToast)
                        }
                    />
                    <IconButton
                        icon={Pencil}
                        iconSize={20}
                        accessibilityLabel={t('details.edit')}
                        onPress={() => openDialog({ kind: 'rename', book })}
                        style={{ marginRight: -10 }}
                    />
                </>
            }
        >
            <BookHero book={book} />
            <BookDescription book={book} />
            {book.workId !== null && <WorkSection book={book} />}
            <BookOrganizer book={book} onEditGroups={(kind) => openDialog({ kind, bookIds })} />
            <BookInformation book={book} />
            <Card>
                <SheetRow
                    icon={Trash}
                    label={t('details.delete')}
                    isDestructive
                    paddingHorizontal="m"
                    onPress={() => openDialog({ kind: 'delete', bookIds, title: book.title })}
                />
            </Card>
            {dialog}
        </ScrollScreen>
    );
}
