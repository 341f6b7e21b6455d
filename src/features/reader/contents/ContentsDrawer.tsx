import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookCover } from '@/components/BookCover';
import { Box } from '@/components/Box';
import { Overlay } from '@/components/Overlay';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { ExportMarksButton } from '@/features/annotations/components/ExportMarksButton';
import { useExportMarks } from '@/features/annotations/hooks/useExportMarks';
import { getMarkRange, isHighlight } from '@/features/annotations/marks';
import { useAppTheme } from '@/theme/theme';
import type { ReaderMarks } from '../hooks/useReaderMarks';
import type { JumpSource } from '../jumpHistory';
import { hasText } from '../viewKind';
import { ChapterList } from './ChapterList';
import { MarkList } from './MarkList';

const MAX_DRAWER_WIDTH = 340;
const MIN_BACKDROP_WIDTH = 44;
const TABS = ['chapters', 'bookmarks', 'highlights'] as const;

type ContentsTab = (typeof TABS)[number];

interface ContentsDrawerProps {
    /** Null closes the drawer. */
    readonly tab: ContentsTab | null;
    readonly book: Book;
    readonly content: BookContent;
    readonly locator: Locator;
    readonly marks: ReaderMarks;
    onTabChange(tab: ContentsTab): void;
    onJump(locator: Locator, source: JumpSource): void;
    onClose(): void;
}

function DrawerPanel({
    progress,
    ...props
}: ContentsDrawerProps & { readonly progress: SharedValue<number> }) {
    const { book, content, marks } = props;
    const { t } = useTranslation('reader');
    const { colors, spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const exportMarks = useExportMarks();
    const width = Math.min(
        MAX_DRAWER_WIDTH + insets.left,
        useWindowDimensions().width - MIN_BACKDROP_WIDTH,
    );
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (progress.get() - 1) * width }],
    }));
    // The last tab stays while the drawer slides out.
    const [tab, setTab] = useState(props.tab ?? 'chapters');
    if (props.tab !== null && props.tab !== tab) setTab(props.tab);
    const tabs = TABS.filter(
        (value) => value !== 'highlights' || hasText(book) || marks.highlights.length > 0,
    );

    function jumpTo(locator: Locator, source: JumpSource): void {
        props.onClose();
        props.onJump(locator, source);
    }

    return (
        <Animated.View
            style={[
                {
                    flex: 1,
                    width,
                    paddingLeft: insets.left,
                    paddingTop: insets.top + spacing.m,
                    backgroundColor: colors.background,
                    borderRightWidth: 1,
                    borderColor: colors.track,
                },
                animatedStyle,
            ]}
        >
            <Box gap="m" paddingHorizontal="m" paddingBottom="ms">
                <Box flexDirection="row" alignItems="center" gap="ms">
                    <BookCover book={book} width={40} />
                    <Box flex={1}>
                        <Text
                            role="heading"
                            variant="serifTitle"
                            fontSize={17}
                            lineHeight={22}
                            numberOfLines={2}
                            maxFontSizeMultiplier={1.3}
                        >
                            {book.title}
                        </Text>
                        {book.author ? (
                            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                                {book.author}
                            </Text>
                        ) : null}
                    </Box>
                    {marks.bookmarks.length + marks.highlights.length > 0 && (
                        <ExportMarksButton onPress={() => exportMarks(book)} />
                    )}
                </Box>
                <SegmentedControl
                    accessibilityLabel={t('contents.title')}
                    options={tabs.map((value) => ({ value, label: t(`contents.tabs.${value}`) }))}
                    value={tab}
                    onChange={props.onTabChange}
                />
            </Box>
            {tab === 'chapters' ? (
                <ChapterList
                    source={{ book, content }}
                    locator={props.locator}
                    onSelect={(locator) => jumpTo(locator, 'contents')}
                />
            ) : (
                <MarkList
                    key={tab}
                    kind={tab}
                    book={book}
                    marks={marks[tab]}
                    onSelect={(mark) =>
                        jumpTo(getMarkRange(mark).start, isHighlight(mark) ? 'mark' : 'bookmark')
                    }
                />
            )}
        </Animated.View>
    );
}

export function ContentsDrawer(props: ContentsDrawerProps) {
    const { t } = useTranslation('reader');
    return (
        <Overlay
            isOpen={props.tab !== null}
            accessibilityLabel={t('contents.title')}
            onClose={props.onClose}
        >
            {(progress) => <DrawerPanel {...props} progress={progress} />}
        </Overlay>
    );
}
