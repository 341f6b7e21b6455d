import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import type { BookViewProps, ReaderLocation } from '../bookView';
import type { Spread } from './pageLayout';

type Position = Pick<ReaderLocation, 'cause' | 'locator'>;

function clampLocator(locator: Locator, pageCount: number): Locator {
    return locator.chapterIndex < pageCount ? locator : { chapterIndex: pageCount - 1, offset: 0 };
}

function describeLocation(
    position: Position,
    spread: Spread,
    content: BookContent,
): ReaderLocation {
    const firstIndex = spread[0]!;
    const endIndex = firstIndex + spread.length;
    const nextChapterStart = content.toc
        .map((entry) => entry.locator.chapterIndex)
        .filter((pageIndex) => pageIndex >= endIndex)
        .reduce((a, b) => Math.min(a, b), content.chapterCount);
    return {
        ...position,
        visibleRange: {
            start: { chapterIndex: firstIndex, offset: 0 },
            end: { chapterIndex: endIndex, offset: 0 },
        },
        pageNumber: position.locator.chapterIndex + 1,
        pageCount: content.chapterCount,
        pagesLeftInChapter: content.toc.length > 0 ? nextChapterStart - endIndex : null,
        isAtEnd: endIndex === content.chapterCount,
    };
}

/** Holds the current page of a page format, serves the view's handle and reports each change. */
export function usePagePosition(
    { ref, content, initialLocator, onLocationChange }: BookViewProps,
    findSpread: (pageIndex: number) => Spread = (pageIndex) => [pageIndex],
) {
    const pageCount = content.chapterCount;
    const [position, setPosition] = useState<Position>({
        cause: 'layout',
        locator: clampLocator(initialLocator, pageCount),
    });
    const pageIndex = position.locator.chapterIndex;
    const spread = findSpread(pageIndex);

    function turnToPage(targetIndex: number): void {
        if (targetIndex < 0 || targetIndex >= pageCount || spread.includes(targetIndex)) return;
        const chapterIndex = findSpread(targetIndex)[0]!;
        setPosition({ cause: 'turn', locator: { chapterIndex, offset: 0 } });
    }

    function turnPage(direction: 'next' | 'previous'): void {
        turnToPage(spread[0]! + (direction === 'next' ? spread.length : -1));
    }

    useImperativeHandle(ref, () => ({
        goTo: (locator) =>
            setPosition({ cause: 'jump', locator: clampLocator(locator, pageCount) }),
        turnPage,
    }));

    const reportedPositionRef = useRef<Position>(null);
    const reportLocation = useEffectEvent(() => {
        const cause = reportedPositionRef.current === position ? 'layout' : position.cause;
        reportedPositionRef.current = position;
        onLocationChange(describeLocation({ ...position, cause }, spread, content));
    });
    const spreadKey = spread.join();
    useEffect(() => reportLocation(), [position, spreadKey, content.isComplete]);

    return { pageIndex, turnToPage, turnPage };
}
