import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { isLocatorInRange } from '@/domain/locator';
import { ListenBar } from '@/features/speech/components/ListenBar';
import type { BookViewHandle } from '../bookView';
import type { ReaderMarks } from '../hooks/useReaderMarks';
import { PAGE_BAND_HEIGHT } from '../hooks/useReaderInsets';
import type { ReaderListening } from '../hooks/useReaderListening';
import type { ReaderNavigation } from '../hooks/useReaderNavigation';
import { formatPosition, formatRunningHeader } from '../pageLabels';
import { MatchButtons } from '../search/MatchButtons';
import type { BookSearch } from '../search/useBookSearch';
import { hasText } from '../viewKind';
import { BottomBar, useBottomBarLayout } from './BottomBar';
import { EndOfBookButton } from './EndOfBookButton';
import { PageFooter, PageHeader } from './PageMargins';
import { Pill, PillButton } from './Pill';
import { ReturnButtons } from './ReturnButtons';
import { Scrubber } from './Scrubber';
import { TopBar } from './TopBar';

export type ReaderPanel = 'chapters' | 'bookmarks' | 'highlights' | 'appearance' | 'search';

interface ReaderControlsProps {
    readonly book: Book;
    readonly content: BookContent;
    readonly isRtl: boolean;
    readonly areBarsVisible: boolean;
    /** The chapter at the reading position has yet to convert. */
    readonly isChapterPending: boolean;
    readonly navigation: ReaderNavigation;
    readonly marks: ReaderMarks;
    readonly search: BookSearch;
    readonly listening: ReaderListening;
    onShowBars(): void;
    onHideBars(): void;
    onOpenPanel(panel: ReaderPanel): void;
    onTurnPage: BookViewHandle['turnPage'];
}

/** Everything that is drawn around the page: its margins, the bars and the pills. */
export function ReaderControls(props: ReaderControlsProps) {
    const { book, content, areBarsVisible, navigation, marks, search, listening, onOpenPanel } =
        props;
    const { t } = useTranslation('reader');
    const insets = useSafeAreaInsets();
    const bottomBarHeight = useBottomBarLayout().height;
    const { location, locator, jumpOrigin } = navigation;
    const isBookmarked = marks.pageBookmarks.length > 0;
    const hasOnlyBookmarks =
        marks.highlights.length === 0 && (marks.bookmarks.length > 0 || !hasText(book));
    const topOffset = { top: insets.top + (areBarsVisible ? PAGE_BAND_HEIGHT + 4 : 0) };
    const bottomOffset = { bottom: insets.bottom };
    const canReturn =
        jumpOrigin !== null &&
        location !== null &&
        !isLocatorInRange(jumpOrigin.locator, location.visibleRange);
    const hasTopPill = !listening.isFollowing || canReturn || location?.isAtEnd === true;

    function renderFooter() {
        if (search.currentMatch) {
            return (
                <Pill offset={bottomOffset}>
                    <MatchButtons search={search} onShowResults={() => onOpenPanel('search')} />
                </Pill>
            );
        }
        return (
            <PageFooter
                pagesLeftInChapter={location?.pagesLeftInChapter ?? null}
                positionText={location ? formatPosition(props, location) : ''}
                onPress={props.onShowBars}
                onTurnPage={props.onTurnPage}
            />
        );
    }

    function renderTopPill() {
        if (!listening.isFollowing) {
            return (
                <PillButton
                    icon={Headphones}
                    label={t('backToListening')}
                    onPress={listening.follow}
                />
            );
        }
        return canReturn ? (
            <ReturnButtons navigation={navigation} />
        ) : (
            <EndOfBookButton book={book} />
        );
    }

    return (
        <>
            {areBarsVisible ? (
                <TopBar
                    title={book.title}
                    hasText={hasText(book)}
                    isBookmarked={isBookmarked}
                    onSearch={() => onOpenPanel('search')}
                    onToggleBookmark={marks.toggleBookmark}
                />
            ) : (
                <PageHeader
                    label={hasTopPill ? '' : formatRunningHeader(book, content, locator)}
                    isBookmarked={isBookmarked}
                />
            )}
            {hasTopPill && <Pill offset={topOffset}>{renderTopPill()}</Pill>}
            <ListenBar
                book={book}
                bottomOffset={
                    insets.bottom + (areBarsVisible ? bottomBarHeight + 8 : PAGE_BAND_HEIGHT)
                }
            />
            {areBarsVisible ? (
                <BottomBar
                    scrubber={
                        location && (
                            <Scrubber
                                source={{ book, content }}
                                location={location}
                                isRtl={props.isRtl}
                                onJump={(target) => navigation.jumpTo(target, 'scrubber')}
                            />
                        )
                    }
                    isListening={listening.isActive}
                    canListen={!props.isChapterPending}
                    onOpenContents={() => onOpenPanel('chapters')}
                    onOpenMarks={() => onOpenPanel(hasOnlyBookmarks ? 'bookmarks' : 'highlights')}
                    onOpenAppearance={() => onOpenPanel('appearance')}
                    onListen={() => {
                        props.onHideBars();
                        listening.start(locator);
                    }}
                />
            ) : (
                renderFooter()
            )}
        </>
    );
}
