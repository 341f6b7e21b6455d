import { useRef, useState, type RefObject } from 'react';
import { createStore, useStore } from 'zustand';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { compareLocators, START_LOCATOR, type Locator } from '@/domain/locator';
import { useReadingSession } from '@/features/stats/hooks/useReadingSession';
import { calculateBookProgressPct } from '../bookProgress';
import type { BookViewHandle, ReaderLocation } from '../bookView';
import {
    countTurn,
    EMPTY_JUMP_HISTORY,
    isLookingUp,
    popJump,
    pushJump,
    type JumpHistory,
    type JumpOrigin,
    type JumpSource,
} from '../jumpHistory';
import { correctPageFigures } from '../pageFigures';
import type { ViewKind } from '../viewKind';
import { usePositionWriter } from './usePositionWriter';
import type { RouteRequest } from './useRouteRequest';

interface ReaderNavigationOptions {
    readonly book: Book;
    readonly content: BookContent;
    readonly viewKind: ViewKind;
    readonly isScrolling: boolean;
    readonly openingTarget: RouteRequest['target'];
    readonly viewRef: RefObject<BookViewHandle | null>;
}

export interface ReaderNavigation {
    /** Null until the view shows its first page. */
    readonly location: ReaderLocation | null;
    readonly locator: Locator;
    readonly jumpOrigin: JumpOrigin | null;
    handleLocationChange(location: ReaderLocation): void;
    jumpTo(locator: Locator, source: JumpSource): void;
    returnFromJump(): void;
    clearJumpHistory(): void;
    /** Keeps the reading session from going idle. */
    recordActivity(): void;
}

function createOpeningHistory({ locator }: Book, target: RouteRequest['target']): JumpHistory {
    if (!target) return EMPTY_JUMP_HISTORY;
    return pushJump(EMPTY_JUMP_HISTORY, {
        source: target.kind === 'searchMatch' ? 'search' : 'mark',
        locator: locator ?? START_LOCATOR,
        pageNumber: null,
        pageCount: null,
    });
}

function isOverlapping(
    { visibleRange: first }: ReaderLocation,
    { visibleRange: second }: ReaderLocation,
): boolean {
    return (
        compareLocators(first.start, second.end) < 0 && compareLocators(second.start, first.end) < 0
    );
}

/** Follows the view's location, and saves the position when the user, not the layout, moved it. */
export function useReaderNavigation(options: ReaderNavigationOptions): ReaderNavigation {
    const { book, content, isScrolling, openingTarget, viewRef } = options;
    const session = useReadingSession(book.id);
    const writePosition = usePositionWriter();
    const [openingLocator] = useState(openingTarget?.range.start ?? book.locator ?? START_LOCATOR);
    const [location, setLocation] = useState<ReaderLocation | null>(null);
    // A store, since a view can report a jump before the render that follows `jumpTo`.
    const [history] = useState(() => createStore(() => createOpeningHistory(book, openingTarget)));
    const jumpOrigin = useStore(history, ({ origins }) => origins.at(-1) ?? null);
    /** The last page that was counted. A scroll counts as a page once it has left this one. */
    const countedPageRef = useRef<ReaderLocation | null>(null);
    const locator = location?.locator ?? openingLocator;

    function getProgressPct(page: ReaderLocation): number {
        return calculateBookProgressPct(options, page.locator, page.isAtEnd);
    }

    function handleTurn(next: ReaderLocation): void {
        const previous = countedPageRef.current ?? next;
        const isForward = compareLocators(next.locator, previous.locator) > 0;
        const canFinish = isForward && !isLookingUp(history.getState());
        writePosition({ book, content, locator: next.locator, isAtEnd: next.isAtEnd, canFinish });
        if (isScrolling && isOverlapping(previous, next)) return session.recordActivity();
        session.recordPageTurn(getProgressPct(next) - getProgressPct(previous));
        history.setState(countTurn);
        countedPageRef.current = next;
    }

    function handleJump({ locator: target, isAtEnd }: ReaderLocation): void {
        session.recordActivity();
        if (isLookingUp(history.getState())) return;
        writePosition({ book, content, locator: target, isAtEnd, canFinish: false });
    }

    function handleLocationChange(next: ReaderLocation): void {
        setLocation(options.viewKind === 'text' ? correctPageFigures(options, next) : next);
        if (next.cause === 'turn') return handleTurn(next);
        if (next.cause === 'jump') handleJump(next);
        const countedPage = countedPageRef.current;
        if (!isScrolling || !countedPage || !isOverlapping(countedPage, next)) {
            countedPageRef.current = next;
        }
    }

    return {
        location,
        locator,
        jumpOrigin,
        handleLocationChange,
        jumpTo(target, source) {
            const { pageNumber = null, pageCount = null } = location ?? {};
            history.setState((state) =>
                pushJump(state, { source, locator, pageNumber, pageCount }),
            );
            viewRef.current?.goTo(target);
        },
        returnFromJump() {
            if (!jumpOrigin) return;
            history.setState(popJump);
            viewRef.current?.goTo(jumpOrigin.locator);
        },
        recordActivity: session.recordActivity,
        clearJumpHistory: () => history.setState(EMPTY_JUMP_HISTORY),
    };
}
