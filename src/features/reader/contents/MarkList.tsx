import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import type { Book } from '@/domain/book';
import { MarkCard } from '@/features/annotations/components/MarkCard';
import type { Mark } from '@/features/annotations/marks';
import { useAppTheme } from '@/theme/theme';

interface MarkListProps {
    readonly kind: 'bookmarks' | 'highlights';
    readonly book: Book;
    readonly marks: readonly Mark[];
    onSelect(mark: Mark): void;
}

export function MarkList({ kind, book, marks, onSelect }: MarkListProps) {
    const { t } = useTranslation('reader');
    const { spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    if (marks.length === 0) {
        return (
            <EmptyState
                icon={kind === 'bookmarks' ? Bookmark : Highlighter}
                title={t(`contents.empty.${kind}.title`)}
                message={t(`contents.empty.${kind}.message`)}
            />
        );
    }
    return (
        <FlashList
            data={marks}
            keyExtractor={(mark) => mark.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
                <MarkCard mark={item} book={book} onPress={() => onSelect(item)} />
            )}
            contentContainerStyle={{
                paddingHorizontal: spacing.m,
                paddingBottom: insets.bottom + spacing.m,
            }}
        />
    );
}
