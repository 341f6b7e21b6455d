import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Divider } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import { useRuntime } from '@/runtime/RuntimeContext';
import { describeBookState } from '../bookState';
import { setFavorite, setFinished } from '../editBooks';
import type { BookDialogRequest } from '../hooks/useBookDialogs';
import { useBookRecovery } from '../hooks/useBookRecovery';
import { listGroupActions } from './groupActions';

interface BookActionSheetProps {
    readonly isOpen: boolean;
    readonly book: Book;
    onOpenDialog(request: BookDialogRequest): void;
    onSelect(): void;
    onClose(): void;
}

export function BookActionSheet({
    isOpen,
    book,
    onOpenDialog,
    onSelect,
    onClose,
}: BookActionSheetProps) {
    const { t } = useTranslation(['library', 'common']);
    const { core } = useRuntime();
    const navigation = useNavigation();
    const recovery = useBookRecovery(book);
    const bookIds = [book.id];
    const isFinished = book.finishedAt !== null;

    const actions = [
        ...(recovery ? [recovery] : []),
        {
            icon: book.favorite ? StarOff : Star,
            label: t(book.favorite ? 'action.unfavorite' : 'action.favorite'),
            onPress: () => setFavorite(core, bookIds, !book.favorite).catch(showErrorToast),
        },
        ...listGroupActions((kind) => onOpenDialog({ kind, bookIds })),
        {
            icon: BookCheck,
            label: t(isFinished ? 'action.markUnfinished' : 'action.markFinished'),
            onPress: () => setFinished(core, book.id, !isFinished).catch(showErrorToast),
        },
        {
            icon: Pencil,
            label: t('action.rename'),
            onPress: () => onOpenDialog({ kind: 'rename', book }),
        },
        {
            icon: Info,
            label: t('action.details'),
            onPress: () => navigation.navigate('BookDetails', { bookId: book.id }),
        },
        { icon: CircleCheck, label: t('action.select'), onPress: onSelect },
        {
            icon: Trash,
            label: t('common:delete'),
            isDestructive: true,
            onPress: () => onOpenDialog({ kind: 'delete', bookIds, title: book.title }),
        },
    ];

    return (
        <Sheet
            isOpen={isOpen}
            title={book.title}
            header={<SheetHeader book={book} />}
            onClose={onClose}
        >
            {actions.map(({ onPress, ...rowProps }) => (
                <SheetRow
                    key={rowProps.label}
                    {...rowProps}
                    onPress={() => {
                        onClose();
                        void onPress();
                    }}
                />
            ))}
        </Sheet>
    );
}

function SheetHeader({ book }: { readonly book: Book }) {
    return (
        <>
            <Box flexDirection="row" alignItems="center" gap="m" paddingVertical="xs">
                <BookCover book={book} width={48} />
                <Box flex={1} gap="xxs">
                    <Text role="heading" variant="serifTitle" numberOfLines={2}>
                        {book.title}
                    </Text>
                    {book.author ? (
                        <Text variant="caption" numberOfLines={1}>
                            {book.author}
                        </Text>
                    ) : null}
                    <Text variant="small" color={book.status === 'failed' ? 'error' : 'secondary'}>
                        {describeBookState(book)}
                    </Text>
                </Box>
            </Box>
            <Divider marginTop="ms" marginBottom="xs" />
        </>
    );
}
