import { compareLocators, type Locator, type LocatorRange } from '@/domain/locator';
import { createSerialQueue } from '@/utils/serialQueue';
import type { PageLocation } from '../protocol/readerEvents';
import { sendToApp } from './appConnection';
import { canInsertBreak } from './book/pageBreaks';
import type { BookLayout } from './layout/bookLayout';
import { markBusy, waitForPaint } from './layout/idleScheduler';
import { countPagesInIdleTime } from './layout/pageCounter';
import type { PageBreak } from './layout/pagination';
import { runTask } from './tasks';
import { PagedView } from './views/pagedView';
import { ScrollView } from './views/scrollView';
import type { TurnStep, View, ViewEvents, ViewPosition } from './views/view';

export interface NavigatorEvents extends Pick<ViewEvents, 'onSectionsChange' | 'onMeasure'> {
    onMove(cause: PageLocation['cause']): void;
}

/** Moves through one layout of the book, one move at a time, and reports each to the app. */
export class Navigator {
    readonly view: View;
    /** Null until the first page is shown. */
    position: ViewPosition | null = null;
    /** A move that waits for its chapter to convert or for its page to render. */
    pendingCause: PageLocation['cause'] | null = null;
    private readonly enqueue = createSerialQueue();
    private isCounting = false;

    constructor(
        readonly layout: BookLayout,
        /** The reading position. Only a turn, a scroll, a jump or speech changes it. */
        public locator: Locator,
        private readonly events: NavigatorEvents,
    ) {
        const ViewClass = layout.settings.layout === 'paged' ? PagedView : ScrollView;
        this.view = new ViewClass(layout, {
            onSectionsChange: events.onSectionsChange,
            onMeasure: events.onMeasure,
            onScroll: () => this.schedule(async () => this.finishTurn()),
        });
    }

    show(locator: Locator, cause: PageLocation['cause']): void {
        this.locator = locator;
        this.pendingCause = cause;
        this.schedule(async () => {
            const { segments } = this.layout;
            const isSuperseded = this.locator !== locator || this.pendingCause === null;
            if (isSuperseded || !segments.canShow(locator)) return;
            segments.setFocus(segments.findIndex(locator));
            await this.layout.guard(this.view.show(locator));
            if (this.locator !== locator) return;
            this.pendingCause = null;
            this.finishMove(cause, this.view.getPosition());
        });
    }

    turn(step: TurnStep): void {
        this.schedule(async () => {
            if (this.position && (await this.layout.guard(this.view.turn(step)))) this.finishTurn();
        });
    }

    /** Brings `range` on screen, unless the page shows part of it or the scroll view all of it. */
    follow({ start, end }: LocatorRange): void {
        const visible = this.position?.visibleRange;
        const [latest, earliest] = this.view instanceof PagedView ? [start, end] : [end, start];
        const isVisible =
            visible &&
            compareLocators(latest, visible.end) < 0 &&
            compareLocators(earliest, visible.start) > 0;
        if (!isVisible) this.show(start, 'layout');
    }

    /** Takes in newly converted chapters or newly counted pages. */
    refresh(): void {
        if (this.pendingCause) return this.show(this.locator, this.pendingCause);
        this.schedule(async () => {
            if (this.view.canRefine()) await this.layout.guard(this.view.show(this.locator));
            if (!this.pendingCause) this.report('layout', this.view.getPosition());
        });
    }

    /** Returns the break at which another layout can start a page as the one on screen starts. */
    findPageBreak(): PageBreak | null {
        if (!this.position || this.pendingCause || !(this.view instanceof PagedView)) return null;
        const { start } = this.position.visibleRange;
        const segmentIndex = this.layout.segments.findIndex(start);
        const section = this.view.listSections().find(({ index }) => index === segmentIndex);
        if (!section || section.segment.viewport) return null;
        const offset = section.toOffset(start);
        return canInsertBreak(section.text, offset) ? { segmentIndex, offset } : null;
    }

    private schedule(move: () => Promise<void>): void {
        runTask(this.enqueue(() => this.layout.guard(Promise.resolve()).then(move)));
    }

    private finishTurn(): void {
        // A jump that was asked for during the turn decides the position.
        if (this.pendingCause) return;
        const position = this.view.getPosition();
        this.locator = position.visibleRange.start;
        this.layout.segments.setFocus(this.layout.segments.findIndex(this.locator));
        this.finishMove('turn', position);
    }

    private finishMove(cause: PageLocation['cause'], position: ViewPosition): void {
        markBusy();
        this.report(cause, position);
    }

    private report(cause: PageLocation['cause'], position: ViewPosition): void {
        this.position = position;
        const { visibleRange } = position;
        const isAtEnd = position.isAtEnd && this.layout.segments.isComplete;
        const pageNumbers = this.getPageNumbers(position);
        sendToApp({
            type: 'location',
            location: { cause, locator: this.locator, visibleRange, isAtEnd, ...pageNumbers },
        });
        this.events.onMove(cause);
        runTask(this.view.showsExcerpt() ? this.completeExcerpt() : this.view.prefetch());
        runTask(this.countPages());
    }

    private async completeExcerpt(): Promise<void> {
        await waitForPaint();
        this.schedule(async () => {
            await this.layout.guard(this.view.completeExcerpt());
            const position = this.view.getPosition();
            // The page moves only if the stored page starts were outdated, as by a browser update.
            const hasMoved = JSON.stringify(position) !== JSON.stringify(this.position);
            if (hasMoved && !this.pendingCause) this.report('layout', position);
            else runTask(this.view.prefetch());
        });
    }

    private getPageNumbers({ visibleRange, pageIndex }: ViewPosition) {
        const { pagination, segments } = this.layout;
        const flow = pagination.getFlow(segments.findIndex(visibleRange.start));
        const flowEnd = pagination.getEnd(flow.lastIndex);
        const pageCount = segments.isComplete
            ? pagination.countPagesBefore(segments.starts.length)
            : null;
        if (pageIndex === null || !flowEnd) {
            return { pageNumber: null, pageCount: null, pagesLeftInChapter: null };
        }
        return {
            pageNumber: pageCount && pagination.countPagesBefore(flow.firstIndex)! + pageIndex + 1,
            pageCount,
            pagesLeftInChapter: pagination.countPages(flowEnd) - pageIndex - 1,
        };
    }

    private async countPages(): Promise<void> {
        if (this.isCounting) return;
        this.isCounting = true;
        await countPagesInIdleTime(this.layout, {
            getCurrentIndex: () => this.layout.segments.findIndex(this.locator),
            onProgress: () => {
                this.events.onMeasure();
                this.refresh();
            },
        });
        this.isCounting = false;
    }
}
