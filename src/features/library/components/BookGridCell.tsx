import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { darkTheme, lightTheme, useAppTheme } from '@/theme/theme';
import { describeBookState, getReadingState } from '../bookState';
import { getBookPressProps, type BookItemProps } from './bookItem';

/** The badge lies on the cover, so it is the same in both themes. */
const STAR_COLOR = '#F2CE5B';

/** A column is as wide as its cover whatever the text size. The list layout has room for more. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function BookGridCell({ width, ...props }: BookItemProps & { readonly width: number }) {
    const { book, isSelected } = props;
    return (
        <Touchable {...getBookPressProps(props)} width={width} alignSelf="center" marginBottom="m">
            <Box marginBottom="s">
                <BookCover book={book} width={width} />
                {book.status !== 'ready' && <StatusOverlay book={book} />}
                {book.favorite && (
                    <Box style={styles.starBadge}>
                        <Star size={12} color={STAR_COLOR} fill={STAR_COLOR} aria-hidden />
                    </Box>
                )}
                {isSelected !== null && (
                    <SelectionMark
                        state={isSelected}
                        style={[styles.selectionMark, !isSelected && styles.unselectedMark]}
                    />
                )}
            </Box>
            <Text variant="label" fontSize={13} lineHeight={17} {...LINE_PROPS}>
                {book.title}
            </Text>
            <Box flexDirection="row" alignItems="center" gap="xs" minHeight={16}>
                <Text variant="small" {...LINE_PROPS} style={styles.author}>
                    {book.author ?? book.format.toUpperCase()}
                </Text>
                {book.status === 'ready' && <ReadingBadge book={book} />}
            </Box>
        </Touchable>
    );
}

function ReadingBadge({ book }: { readonly book: Book }) {
    const state = getReadingState(book);
    if (state === 'unread') return null;
    if (state === 'finished') return <Icon icon={CircleCheck} size={14} color="secondary" />;
    if (state === 'updated')
        return (
            <Text
                variant="small"
                color="accent"
                fontWeight="700"
                {...LINE_PROPS}
            >{`+${book.newChapterCount}`}</Text>
        );
    return (
        <Text variant="small" color={state === 'caughtUp' ? 'accent' : 'secondary'} {...LINE_PROPS}>
            {describeBookState(book)}
        </Text>
    );
}

function StatusOverlay({ book }: { readonly book: Book }) {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const isFailed = book.status === 'failed';
    return (
        <Box
            style={StyleSheet.absoluteFill}
            alignItems="center"
            justifyContent="center"
            gap="xs"
            padding="s"
            borderRadius="s"
            backgroundColor="inset"
            opacity={book.coverPath === null ? 1 : 0.94}
            overflow="hidden"
        >
            {book.status === 'importing' ? (
                <ActivityIndicator color={colors.secondary} />
            ) : (
                <Icon
                    icon={isFailed ? CircleAlert : FileDown}
                    color={isFailed ? 'error' : 'secondary'}
                />
            )}
            <Text variant="small" textAlign="center" numberOfLines={4} maxFontSizeMultiplier={1.2}>
                {describeBookState(book)}
            </Text>
            {isFailed && (
                <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
                    {t('retry')}
                </Text>
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    author: { flex: 1 },
    selectionMark: { position: 'absolute', left: 6, top: 6, borderColor: '#FFFFFF' },
    unselectedMark: { backgroundColor: lightTheme.colors.backdrop },
    starBadge: {
        position: 'absolute',
        right: 6,
        top: 6,
        padding: 5,
        borderRadius: 11,
        backgroundColor: darkTheme.colors.backdrop,
    },
});
