import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/theme';
import { PAGE_BAND_HEIGHT } from '../hooks/useReaderInsets';
import { ReaderBar } from './ReaderBar';

interface TopBarProps {
    readonly title: string;
    readonly hasText: boolean;
    readonly isBookmarked: boolean;
    onSearch(): void;
    onToggleBookmark(): void;
}

export function TopBar({ title, hasText, isBookmarked, onSearch, onToggleBookmark }: TopBarProps) {
    const { t } = useTranslation(['reader', 'common']);
    const navigation = useNavigation();
    // Equal sides keep the title centred.
    const sideWidth = MIN_TOUCH_SIZE * (hasText ? 2 : 1);
    return (
        <ReaderBar edge="top" height={PAGE_BAND_HEIGHT}>
            <Box flex={1} flexDirection="row" alignItems="center" paddingHorizontal="s">
                <Box width={sideWidth}>
                    <IconButton
                        icon={ChevronLeft}
                        iconSize={26}
                        accessibilityLabel={t('common:back')}
                        onPress={() => navigation.goBack()}
                    />
                </Box>
                <Text
                    role="heading"
                    variant="bodyStrong"
                    textAlign="center"
                    numberOfLines={1}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={{ flex: 1 }}
                >
                    {title}
                </Text>
                {hasText && (
                    <IconButton
                        icon={Search}
                        accessibilityLabel={t('search.title')}
                        onPress={onSearch}
                    />
                )}
                <IconButton
                    icon={Bookmark}
                    color={isBookmarked ? 'accent' : 'text'}
                    isFilled={isBookmarked}
                    accessibilityLabel={t(isBookmarked ? 'removeBookmark' : 'addBookmark')}
                    onPress={onToggleBookmark}
                />
            </Box>
        </ReaderBar>
    );
}
