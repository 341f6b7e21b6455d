import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import type { Book } from '@/domain/book';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { usePreference } from '@/hooks/usePreference';
import { useAppTheme } from '@/theme/theme';
import { LIBRARY_LAYOUT } from '../libraryPreferences';
import { BookGridCell } from './BookGridCell';
import type { BookItemProps } from './bookItem';
import { BookListRow } from './BookListRow';

export const MAX_LIBRARY_WIDTH = 1200;
const MIN_GRID_COLUMN_WIDTH = 150;
const MIN_SHORT_WINDOW_COLUMN_WIDTH = 116;
const MIN_LIST_COLUMN_WIDTH = 360;
/** Lets the last row scroll clear of the add button and the selection bar. */
const FLOATING_CONTROL_HEIGHT = 56;

interface BookListProps extends Pick<BookItemProps, 'onPress' | 'onOpenMenu'> {
    readonly books: readonly Book[];
    readonly selectedIds: ReadonlySet<string> | null;
    readonly header: ReactNode;
    readonly emptyState: ReactElement;
    onEndReached(): void;
}

export function BookList({
    books,
    selectedIds,
    header,
    emptyState,
    onEndReached,
    ...handlers
}: BookListProps) {
    const { spacing } = useAppTheme();
    const [layout] = usePreference(LIBRARY_LAYOUT);
    const padding = useContentPadding(MAX_LIBRARY_WIDTH);
    const minGridColumnWidth = useIsShortWindow()
        ? MIN_SHORT_WINDOW_COLUMN_WIDTH
        : MIN_GRID_COLUMN_WIDTH;
    const listRef = useRef<FlashListRef<Book>>(null);
    useScrollToTop(listRef);

    // Each column has half of the gap on either side, so the list extends into the screen's padding.
    const paddingHorizontal = padding.paddingHorizontal - spacing.s;
    const listWidth = useWindowDimensions().width - 2 * paddingHorizontal;
    const columnCount =
        layout === 'grid'
            ? Math.max(3, Math.floor(listWidth / minGridColumnWidth))
            : Math.max(1, Math.floor(listWidth / MIN_LIST_COLUMN_WIDTH));
    const coverWidth = Math.floor(listWidth / columnCount - spacing.m);

    function renderBook({ item: book }: { item: Book }): ReactElement {
        const itemProps = { book, isSelected: selectedIds?.has(book.id) ?? null, ...handlers };
        return layout === 'grid' ? (
            <BookGridCell width={coverWidth} {...itemProps} />
        ) : (
            <BookListRow {...itemProps} />
        );
    }

    return (
        <FlashList
            // FlashList keeps the row heights of a grid when it changes to one column.
            key={layout === 'grid' ? layout : columnCount}
            ref={listRef}
            data={books}
            renderItem={renderBook}
            keyExtractor={(book) => book.id}
            numColumns={columnCount}
            ListHeaderComponent={<Box paddingHorizontal="s">{header}</Box>}
            ListEmptyComponent={<Box paddingTop="l">{emptyState}</Box>}
            // The default would follow a book to its new row when the order changes.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={onEndReached}
            onEndReachedThreshold={1.5}
            contentContainerStyle={{
                paddingHorizontal,
                paddingBottom: padding.paddingBottom + FLOATING_CONTROL_HEIGHT,
            }}
        />
    );
}
