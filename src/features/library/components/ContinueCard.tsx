import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { CARD_PROPS } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/book';
import { useBookReadingTime } from '@/features/stats/hooks/useBookReadingTime';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatDuration, formatPercent } from '@/i18n/format';
import { COMPACT_FONT_SCALE, useAppTheme } from '@/theme/theme';

const MIN_SECONDS_LEFT_SHOWN = 60;

export function ContinueCard({ book }: { readonly book: Book }) {
    const { t } = useTranslation('library');
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const isCompact = useIsShortWindow();
    const { secondsLeft } = useBookReadingTime(book);
    const timeLeft =
        secondsLeft !== null &&
        secondsLeft >= MIN_SECONDS_LEFT_SHOWN &&
        t('timeLeft', { duration: formatDuration(secondsLeft) });
    const subtitle = [book.author, book.chapterLabel].filter(Boolean).join(' · ');
    const progress = [formatPercent(book.progressPct), timeLeft].filter(Boolean).join(' · ');
    return (
        <Touchable
            {...CARD_PROPS}
            accessibilityLabel={[`${t('continue')} ${book.title}`, book.chapterLabel, progress]
                .filter(Boolean)
                .join(', ')}
            onPress={() => navigation.navigate('Reader', { bookId: book.id })}
            flexDirection="row"
            alignItems="center"
            gap="m"
            padding={isCompact ? 's' : 'ms'}
            paddingRight="m"
            marginTop="xs"
            marginBottom={isCompact ? 'xs' : 'ms'}
            borderRadius="xl"
            overflow="hidden"
        >
            <LinearGradient
                colors={[colors.surface, colors.inset]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={StyleSheet.absoluteFill}
            />
            <BookCover book={book} width={isCompact ? 32 : 72} />
            <Box flex={1} gap={isCompact ? 'm' : 'ms'} flexDirection={isCompact ? 'row' : 'column'}>
                <Box flex={isCompact ? 1 : undefined} gap="xxs">
                    <Text
                        variant="overline"
                        color="accent"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                        {t('continue')}
                    </Text>
                    <Text variant="serifTitle" numberOfLines={isCompact ? 1 : 2}>
                        {book.title}
                    </Text>
                    {subtitle && !isCompact ? (
                        <Text
                            variant="caption"
                            numberOfLines={1}
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                        >
                            {subtitle}
                        </Text>
                    ) : null}
                </Box>
                <Box
                    flexDirection="row"
                    flexWrap="wrap"
                    alignItems="center"
                    alignContent="center"
                    columnGap="ms"
                    rowGap="xs"
                    flex={isCompact ? 1 : undefined}
                >
                    <ProgressBar
                        flexGrow={1}
                        flexBasis={56}
                        percent={book.progressPct}
                        accessibilityLabel={progress}
                    />
                    <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {progress}
                    </Text>
                </Box>
            </Box>
        </Touchable>
    );
}
