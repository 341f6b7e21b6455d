import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';
import { useBookRecovery } from '../../hooks/useBookRecovery';
import { BookStateLine } from '../BookStateLine';

/** From this window width, the main action fits beside a larger cover. */
const MIN_WIDE_WIDTH = 600;
const LONG_TITLE_LENGTH = 48;
const LONG_TITLE_PROPS = { fontSize: 16, lineHeight: 21 };

/** The cover, the names and the main action. */
export function BookHero({ book }: { readonly book: Book }) {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const recovery = useBookRecovery(book);
    const { series, seriesIndex } = book;
    const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
    const action = (
        <>
            {recovery && <Button {...recovery} />}
            {book.status === 'ready' && (
                <Button
                    icon={BookOpen}
                    label={t(book.progressPct > 0 ? 'details.continue' : 'details.read')}
                    onPress={() => navigation.navigate('Reader', { bookId: book.id })}
                />
            )}
        </>
    );
    return (
        <Box gap="m">
            <Box flexDirection="row" alignItems="center" gap={isWide ? 'l' : 'm'}>
                <BookCover book={book} width={isWide ? 160 : 112} />
                <Box flex={1} gap="xs">
                    <Text
                        role="heading"
                        variant="serifTitle"
                        selectable
                        {...(book.title.length > LONG_TITLE_LENGTH && !isWide && LONG_TITLE_PROPS)}
                    >
                        {book.title}
                    </Text>
                    {book.author ? (
                        <Text color="secondary" numberOfLines={3} selectable>
                            {book.author}
                        </Text>
                    ) : null}
                    {series ? (
                        <Text variant="caption" color="accent">
                            {seriesIndex === null
                                ? series
                                : t('details.seriesPart', { series, index: seriesIndex })}
                        </Text>
                    ) : null}
                    <BookStateLine book={book} />
                    {isWide && (
                        <Box maxWidth={280} marginTop="m">
                            {action}
                        </Box>
                    )}
                </Box>
            </Box>
            {!isWide && action}
        </Box>
    );
}
