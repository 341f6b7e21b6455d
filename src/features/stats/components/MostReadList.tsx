import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/i18n/format';
import { COMPACT_FONT_SCALE } from '@/theme/theme';
import type { BookTotal } from '../readingSummary';

function MostReadRow({
    total: { book, seconds },
    maxSeconds,
}: {
    readonly total: BookTotal;
    readonly maxSeconds: number;
}) {
    const { t } = useTranslation('stats');
    const navigation = useNavigation();
    const isDeleted = book.deletedAt !== null;
    const duration = formatDuration(seconds);
    return (
        <Touchable
            accessibilityLabel={`${book.title}, ${duration}`}
            disabled={isDeleted}
            {...(isDeleted && { opacity: 1 })}
            onPress={() => navigation.navigate('BookDetails', { bookId: book.id })}
            flexDirection="row"
            alignItems="center"
            gap="ms"
        >
            <BookCover book={book} width={36} />
            <Box flex={1} gap="s">
                <Box flexDirection="row" alignItems="baseline" gap="s">
                    <Text variant="bodyStrong" numberOfLines={2} style={{ flex: 1 }}>
                        {book.title}
                    </Text>
                    <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {isDeleted ? t('deletedBook', { duration }) : duration}
                    </Text>
                </Box>
                <ProgressBar
                    aria-hidden
                    accessibilityLabel={duration}
                    percent={(seconds / maxSeconds) * 100}
                />
            </Box>
        </Touchable>
    );
}

export function MostReadList({ totals }: { readonly totals: readonly BookTotal[] }) {
    const { t } = useTranslation('stats');
    const [firstTotal] = totals;
    if (!firstTotal) return null;
    return (
        <Box gap="ms">
            <Text role="heading" variant="overline">
                {t('mostRead')}
            </Text>
            {totals.map((total) => (
                <MostReadRow key={total.book.id} total={total} maxSeconds={firstTotal.seconds} />
            ))}
        </Box>
    );
}
