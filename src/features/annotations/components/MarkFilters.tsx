import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box } from '@/components/Box';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import type { Book } from '@/domain/book';
import { HIGHLIGHT_COLORS } from '@/domain/marks';
import { MAX_QUERY_LENGTH } from '@/features/reader/search/searchBook';
import { useContentPadding } from '@/hooks/useContentPadding';
import { MARK_KINDS, type MarkFilter } from '../markLibrary';
import { BookPickerSheet } from './BookPickerSheet';
import { ColorSwatch } from './ColorSwatch';

interface MarkFiltersProps {
    readonly filter: MarkFilter;
    readonly books: readonly Book[];
    onChange(changes: Partial<MarkFilter>): void;
}

export function MarkFilters({ filter, books, onChange }: MarkFiltersProps) {
    const { t } = useTranslation('annotations');
    const { paddingHorizontal } = useContentPadding();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const selectedBook = books.find(({ id }) => id === filter.bookId);
    return (
        <Box paddingBottom="s">
            <Box marginBottom="s" style={{ paddingHorizontal }}>
                <SearchField
                    placeholder={t('searchPlaceholder')}
                    value={filter.query}
                    maxLength={MAX_QUERY_LENGTH}
                    onChangeText={(query) => onChange({ query })}
                />
            </Box>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal, gap: 8 }}
            >
                {MARK_KINDS.map((kind) => (
                    <Chip
                        key={kind}
                        label={t(`kinds.${kind}`)}
                        isSelected={kind === filter.kind}
                        onPress={() =>
                            onChange(kind === 'bookmarks' ? { kind, color: null } : { kind })
                        }
                    />
                ))}
            </ScrollView>
            <Box flexDirection="row" alignItems="center" style={{ paddingHorizontal }}>
                <Box flex={1} alignItems="flex-start">
                    <Chip
                        icon={BookOpen}
                        label={
                            selectedBook?.title ??
                            t(filter.bookId === null ? 'allBooks' : 'thisBook')
                        }
                        accessibilityHint={t('filterByBook')}
                        maxWidth="100%"
                        onPress={() => setIsPickerOpen(true)}
                    />
                </Box>
                {filter.kind !== 'bookmarks' &&
                    HIGHLIGHT_COLORS.map((color) => (
                        <ColorSwatch
                            key={color}
                            color={color}
                            accessibilityLabel={t(`colorFilters.${color}`)}
                            isSelected={color === filter.color}
                            onPress={() =>
                                onChange({ color: color === filter.color ? null : color })
                            }
                        />
                    ))}
            </Box>
            <BookPickerSheet
                isOpen={isPickerOpen}
                title={t('filterByBook')}
                books={books}
                selectedBookId={filter.bookId}
                onSelect={(book) => onChange({ bookId: book?.id ?? null })}
                onClose={() => setIsPickerOpen(false)}
            />
        </Box>
    );
}
