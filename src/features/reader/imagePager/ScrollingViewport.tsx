import { useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { findPageAtOffset, stackPages } from './pageLayout';
import type { PageViewportProps } from './pageViewport';
import { ZoomArea } from './ZoomArea';

const MAX_COLUMN_WIDTH = 900;
/** The current page is the one at this fraction of the viewport's height. */
const READING_LINE_FRACTION = 0.25;
/** Native offsets are rounded to device pixels. */
const OFFSET_TOLERANCE = 2;

interface ScrollingViewportProps extends PageViewportProps {
    readonly pageCount: number;
    readonly gap: number;
}

/** Shows the pages in one column. Only those near the current page are mounted. */
export function ScrollingViewport(props: ScrollingViewportProps) {
    const { size, pageIndex, pageCount, aspectRatios, gap, renderPage } = props;
    const width = Math.min(size.width, MAX_COLUMN_WIDTH);
    const tops = useMemo(
        () => stackPages(pageCount, aspectRatios, width, gap),
        [pageCount, aspectRatios, width, gap],
    );
    const contentHeight = tops[pageCount]!;
    const maxOffset = Math.max(0, contentHeight - size.height);
    const scrollRef = useRef<ScrollView>(null);
    /** The last known offset, and its distance from the top of the page that was current. */
    const anchorRef = useRef({ pageIndex, distance: 0, offset: 0 });

    // Follows a jump, and keeps the current page still when a page above it gets its real height.
    const scrollToAnchor = useEffectEvent(() => {
        const anchor = anchorRef.current;
        const distance = anchor.pageIndex === pageIndex ? anchor.distance : 0;
        const offset = Math.min(maxOffset, tops[pageIndex]! + distance);
        anchorRef.current = { pageIndex, distance, offset };
        if (offset !== anchor.offset) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
    useLayoutEffect(() => scrollToAnchor(), [pageIndex, tops]);

    function handleScroll({ contentOffset: { y: offset }, contentSize }: NativeScrollEvent): void {
        const isStale = Math.abs(contentSize.height - contentHeight) > OFFSET_TOLERANCE;
        if (isStale || Math.abs(offset - anchorRef.current.offset) < OFFSET_TOLERANCE) return;
        let index = findPageAtOffset(tops, offset + READING_LINE_FRACTION * size.height);
        if (offset > maxOffset - OFFSET_TOLERANCE) index = pageCount - 1;
        if (offset < OFFSET_TOLERANCE) index = 0;
        anchorRef.current = { pageIndex: index, distance: offset - tops[index]!, offset };
        if (index !== pageIndex) props.onPageChange(index);
    }

    const firstIndex = findPageAtOffset(tops, tops[pageIndex]! - size.height);
    const lastIndex = findPageAtOffset(tops, tops[pageIndex + 1]! + 1.5 * size.height);
    const mountedPages = Array.from(
        { length: lastIndex - firstIndex + 1 },
        (_, i) => firstIndex + i,
    );
    return (
        <ZoomArea size={size} contentSize={size} resetKey={pageIndex} onTap={props.onCenterTap}>
            {(isZoomed) => (
                <ScrollView
                    ref={scrollRef}
                    scrollEnabled={!isZoomed}
                    scrollsToTop={false}
                    showsVerticalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={(event) => handleScroll(event.nativeEvent)}
                    contentContainerStyle={{ height: contentHeight }}
                >
                    {mountedPages.map((index) => (
                        <View
                            key={index}
                            style={{
                                position: 'absolute',
                                top: tops[index],
                                left: (size.width - width) / 2,
                                width,
                                height: tops[index + 1]! - tops[index]! - gap,
                            }}
                        >
                            {renderPage(index, isZoomed)}
                        </View>
                    ))}
                </ScrollView>
            )}
        </ZoomArea>
    );
}
