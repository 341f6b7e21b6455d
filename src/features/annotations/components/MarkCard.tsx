import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { CARD_PROPS } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { formatDate } from '@/i18n/format';
import { COMPACT_FONT_SCALE } from '@/theme/theme';
import { useDeleteMark } from '../hooks/useDeleteMark';
import { formatMarkLocation, getMarkText, isHighlight, type Mark } from '../marks';
import { MarkQuote } from './MarkQuote';
import { SwipeToDelete } from './SwipeToDelete';

interface MarkCardProps {
    readonly mark: Mark;
    readonly book: Book;
    /** Shows the cover and the title, in a list of several books. */
    readonly isBookShown?: boolean;
    /** Not called for a detached mark, which has no position to open. */
    onPress(): void;
}

/** A bookmark or a highlight. A swipe or a screen reader's action deletes it. */
export function MarkCard({ mark, book, isBookShown = false, onPress }: MarkCardProps) {
    const { t } = useTranslation(['annotations', 'common']);
    const deleteMark = useDeleteMark();
    const swipedMarkIdRef = useRef<string>(null);
    const note = isHighlight(mark) ? mark.note : null;
    const location = formatMarkLocation(mark, book);
    const labelParts = [
        t(isHighlight(mark) ? `colors.${mark.color}` : 'bookmark'),
        isBookShown && book.title,
        location,
        getMarkText(mark),
        note,
        mark.isDetached && t('notFound'),
    ];

    function handlePress(): void {
        // A pointer that swiped the card is still over it when released.
        if (swipedMarkIdRef.current === mark.id) return;
        if (mark.isDetached) showToast(t('notFoundMessage'), { tone: 'info' });
        else onPress();
    }

    return (
        <Box paddingBottom="s">
            <SwipeToDelete
                key={mark.id}
                onDelete={() => deleteMark(mark)}
                onSwipeStart={() => (swipedMarkIdRef.current = mark.id)}
                onSwipeCancel={() => (swipedMarkIdRef.current = null)}
            >
                <Touchable
                    {...CARD_PROPS}
                    accessibilityLabel={labelParts.filter(Boolean).join(', ')}
                    accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        nativeEvent.actionName === 'delete' && deleteMark(mark)
                    }
                    onPress={handlePress}
                    gap="ms"
                    padding="ms"
                >
                    <Box flexDirection="row" alignItems="center" gap="ms">
                        {isBookShown && <BookCover book={book} width={28} />}
                        <Box flex={1}>
                            {isBookShown && (
                                <Text variant="label" numberOfLines={1}>
                                    {book.title}
                                </Text>
                            )}
                            <Box flexDirection="row">
                                <Text
                                    variant="small"
                                    numberOfLines={1}
                                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                                    style={{ flexShrink: 1 }}
                                >
                                    {location}
                                </Text>
                                <Text variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                                    {(location ? '\u00A0· ' : '') + formatDate(mark.createdAt)}
                                </Text>
                            </Box>
                        </Box>
                        {!isHighlight(mark) && (
                            <Icon icon={Bookmark} size={16} color="accent" isFilled />
                        )}
                    </Box>
                    <MarkQuote mark={mark} lineCount={isHighlight(mark) ? 6 : 2} />
                    {note ? (
                        // A detached note cannot be opened in the book, so it is shown in full here.
                        <Text
                            variant="caption"
                            color="text"
                            numberOfLines={mark.isDetached ? undefined : 6}
                        >
                            {note}
                        </Text>
                    ) : null}
                    {mark.isDetached && (
                        <Box flexDirection="row" alignItems="center" gap="xs">
                            <Icon icon={SearchX} size={14} color="error" />
                            <Text variant="small" color="error">
                                {t('notFound')}
                            </Text>
                        </Box>
                    )}
                </Touchable>
            </SwipeToDelete>
        </Box>
    );
}
