import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';
import { useBookRecovery } from '../../hooks/useBookRecovery';
import { BookStateLine } from '../BookStateLine';

/** The cover, the names and the main action. */
export function BookHero({ book }: { readonly book: Book }) {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const recovery = useBookRecovery(book);
    const { series, seriesIndex } = book;
    return (
        <Box gap="m">
            <Box flexDirection="row" alignItems="center" gap="m">
                <BookCover book={book} width={112} />
                <Box flex={1} gap="xs">
                    <Text role="heading" variant="serifTitle" selectable>
                        {book.title}
                    </Text>
                    {book.author ? (
                        <Text color="secondary" selectable>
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
                </Box>
            </Box>
            {recovery && <Button {...recovery} />}
            {book.status === 'ready' && (
                <Button
                    icon={BookOpen}
                    label={t(book.progressPct > 0 ? 'details.continue' : 'details.read')}
                    onPress={() => navigation.navigate('Reader', { bookId: book.id })}
                />
            )}
        </Box>
    );
}
