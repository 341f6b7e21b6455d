import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '@/components/EmptyState';
import type { Appearance } from '@/domain/appearance';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { READER_COLORS } from '@/domain/readerColors';
import { NoteEditor } from '@/features/annotations/components/NoteEditor';
import { RemotePositionPrompt } from '@/features/sync/components/RemotePositionPrompt';
import { AppearanceSheet } from '../appearance/AppearanceSheet';
import type { AnyViewHandle, ReaderLocation } from '../bookView';
import { ContentsDrawer } from '../contents/ContentsDrawer';
import { usePageFocus } from '../hooks/usePageFocus';
import { useReaderInsets } from '../hooks/useReaderInsets';
import { useReaderListening } from '../hooks/useReaderListening';
import { useReaderMarks } from '../hooks/useReaderMarks';
import { useReaderNavigation } from '../hooks/useReaderNavigation';
import { useLaterRequests, useOpeningRequest } from '../hooks/useRouteRequest';
import { PagePopups } from '../links/PagePopups';
import { usePagePopup } from '../links/usePagePopup';
import { SearchPanel } from '../search/SearchPanel';
import { useBookSearch } from '../search/useBookSearch';
import { SelectionMenu, type MenuTarget } from '../selection/SelectionMenu';
import { getViewKind, isRightToLeft } from '../viewKind';
import { BookView } from './BookView';
import { ReaderControls, type ReaderPanel } from './ReaderControls';

interface ReaderProps {
    readonly book: Book;
    readonly content: BookContent;
    readonly appearance: Appearance;
    onAppearanceChange(changes: Partial<Appearance>): void;
    onError(error: unknown): void;
}

export function Reader({ book, content, appearance, onAppearanceChange, onError }: ReaderProps) {
    const { t } = useTranslation('reader');
    const viewRef = useRef<AnyViewHandle>(null);
    const request = useOpeningRequest();
    const [areBarsVisible, setAreBarsVisible] = useState(false);
    const [panel, setPanel] = useState<ReaderPanel | null>(
        request.searchQuery !== undefined && !request.target ? 'search' : null,
    );
    const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
    const viewKind = getViewKind(book, appearance);
    const navigation = useReaderNavigation({
        book,
        content,
        viewKind,
        isScrolling: appearance.layout === 'scroll',
        openingTarget: request.target,
        viewRef,
    });
    const { location, locator, jumpTo } = navigation;
    const marks = useReaderMarks(book.id, content, location);
    const search = useBookSearch(content, request, navigation);
    const listening = useReaderListening(book, navigation);
    const pagePopup = usePagePopup(content, (target) => jumpTo(target, 'link'));
    const insets = useReaderInsets(listening.isActive);
    const controls = [
        areBarsVisible,
        menuTarget,
        navigation.jumpOrigin,
        search.currentMatch,
        listening.isActive,
    ];
    usePageFocus(viewRef, controls.map(Boolean).join());
    const isChapterPending =
        viewKind === 'text' &&
        !content.isComplete &&
        locator.chapterIndex >= content.chapters.length;

    function openPanel(nextPanel: ReaderPanel): void {
        setAreBarsVisible(false);
        setPanel(nextPanel);
    }

    function openSearch(query: string): void {
        search.setQuery(query);
        openPanel('search');
    }

    function closeMenu(): void {
        setMenuTarget(null);
        viewRef.current?.clearSelection?.();
    }

    function handleLocationChange(nextLocation: ReaderLocation): void {
        navigation.handleLocationChange(nextLocation);
        if (nextLocation.cause !== 'layout') listening.stopFollowing();
        if (nextLocation.cause === 'turn') setAreBarsVisible(false);
    }

    useLaterRequests(request, ({ target, searchQuery }) => {
        if (!target) return openSearch(searchQuery ?? '');
        if (target.kind === 'mark') return jumpTo(target.range.start, 'mark');
        search.setQuery(searchQuery ?? '');
        search.showMatch(target.range);
    });

    const closePanel = (): void => setPanel(null);
    return (
        <View style={[styles.screen, { backgroundColor: READER_COLORS[appearance.theme].page }]}>
            <BookView
                key={viewKind}
                kind={viewKind}
                viewRef={viewRef}
                book={book}
                content={content}
                appearance={appearance}
                locator={locator}
                insets={insets}
                highlights={marks.paintedHighlights}
                searchMatch={search.currentMatch}
                spokenRange={listening.spokenRange}
                onLocationChange={handleLocationChange}
                onCenterTap={() => setAreBarsVisible((isVisible) => !isVisible)}
                onSelectionChange={(selection) => {
                    if (selection) setAreBarsVisible(false);
                    setMenuTarget((target) => selection ?? (target?.highlightId ? target : null));
                }}
                onHighlightPress={(highlightId, rect) => {
                    const range = marks.highlights.find(({ id }) => id === highlightId)?.range;
                    if (range) setMenuTarget({ highlightId, range, rect });
                }}
                onLinkPress={pagePopup.openLink}
                onImagePress={pagePopup.openImage}
                onError={onError}
            />
            {isChapterPending && (
                <View pointerEvents="none" style={StyleSheet.absoluteFill}>
                    <LoadingState message={t('preparing')} />
                </View>
            )}
            <ReaderControls
                book={book}
                content={content}
                isRtl={isRightToLeft(book, content, appearance)}
                areBarsVisible={areBarsVisible || isChapterPending}
                isChapterPending={isChapterPending}
                navigation={navigation}
                marks={marks}
                search={search}
                listening={listening}
                onShowBars={() => setAreBarsVisible(true)}
                onHideBars={() => setAreBarsVisible(false)}
                onOpenPanel={openPanel}
                onTurnPage={(direction) => viewRef.current?.turnPage(direction)}
            />
            {menuTarget && (
                <SelectionMenu
                    bookId={book.id}
                    content={content}
                    target={menuTarget}
                    highlight={marks.highlights.find(({ id }) => id === menuTarget.highlightId)}
                    onSearch={openSearch}
                    onListen={listening.start}
                    onClose={closeMenu}
                />
            )}
            <ContentsDrawer
                tab={panel === 'appearance' || panel === 'search' ? null : panel}
                book={book}
                content={content}
                locator={locator}
                marks={marks}
                onTabChange={setPanel}
                onJump={jumpTo}
                onClose={closePanel}
            />
            <AppearanceSheet
                isOpen={panel === 'appearance'}
                book={book}
                content={content}
                appearance={appearance}
                onChange={onAppearanceChange}
                onClose={closePanel}
            />
            <SearchPanel
                isOpen={panel === 'search'}
                content={content}
                search={search}
                onClose={closePanel}
            />
            <PagePopups state={pagePopup} onJump={(target) => jumpTo(target, 'link')} />
            <NoteEditor bookId={book.id} highlights={marks.highlights} />
            <RemotePositionPrompt
                bookId={book.id}
                locator={locator}
                onJump={(target) => jumpTo(target, 'sync')}
            />
        </View>
    );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
