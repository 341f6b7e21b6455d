import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { SheetRow } from '@/components/SheetRow';
import type { Book } from '@/domain/book';

interface BookPickerSheetProps {
    readonly isOpen: boolean;
    readonly title: string;
    readonly books: readonly Book[];
    /** Given for a filter, which also offers all books. Null is that choice. */
    readonly selectedBookId?: string | null;
    onSelect(book: Book | null): void;
    onClose(): void;
}

export function BookPickerSheet({
    books,
    selectedBookId,
    onSelect,
    ...sheetProps
}: BookPickerSheetProps) {
    const { t } = useTranslation('annotations');
    const isFilter = selectedBookId !== undefined;

    function select(book: Book | null): void {
        sheetProps.onClose();
        onSelect(book);
    }

    return (
        <Sheet {...sheetProps}>
            {isFilter && (
                <SheetRow
                    label={t('allBooks')}
                    isSelected={selectedBookId === null}
                    onPress={() => select(null)}
                />
            )}
            {books.map((book) => (
                <SheetRow
                    key={book.id}
                    label={book.title}
                    description={book.author ?? undefined}
                    isSelected={isFilter ? book.id === selectedBookId : undefined}
                    onPress={() => select(book)}
                />
            ))}
        </Sheet>
    );
}
