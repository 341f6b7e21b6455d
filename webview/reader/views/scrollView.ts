import type { Locator } from '@/domain/locator';
import { createSerialQueue } from '@/utils/serialQueue';
import { findFirstLocator, type Section } from '../book/section';
import { runTask } from '../tasks';
import type { BookLayout } from '../layout/bookLayout';
import { fitFixedPage } from '../layout/columnLayout';
import { markBusy } from '../layout/idleScheduler';
import type { TurnStep, View, ViewEvents, ViewPosition } from './view';

const SETTLE_DELAY_MS = 150;
const BUFFER_SCREEN_COUNT = 6;

/**
 * Scrolls through a window of consecutive sections. WebKit has no scroll anchoring, and setting the
 * scroll position stops a fling, so the start of the window changes only while the view is still.
 */
export class ScrollView implements View {
    readonly element = document.createElement('ink-scroller');
    private readonly enqueue = createSerialQueue();
    private sections: Section[] = [];
    private settleTimer: number | null = null;
    private isTouching = false;
    /** The scroll position that the view itself set last. Any other comes from the user. */
    private ownScrollPosition = 0;

    constructor(
        private readonly layout: BookLayout,
        private readonly events: ViewEvents,
    ) {
        this.element.addEventListener('scroll', () => this.handleScroll(), { passive: true });
        for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
            const trackTouches = ({ touches }: TouchEvent) =>
                (this.isTouching = touches.length > 0);
            this.element.addEventListener(type, trackTouches, { passive: true });
        }
    }

    listSections(): Section[] {
        return this.sections;
    }

    show(locator: Locator): Promise<void> {
        return this.enqueue(async () => {
            const index = this.layout.segments.findIndex(locator);
            let section = this.sections.find((candidate) => candidate.index === index);
            if (!section) {
                await this.layout.guard(this.layout.segments.load(index));
                for (const { element } of this.sections.splice(0)) element.remove();
                this.ownScrollPosition = this.getScrollPosition();
                section = await this.addSection(index, 'end');
            }
            const isChapterStart = locator.offset === 0;
            // The body of a fixed-layout page can start below the page's top edge.
            const startElement = section.segment.viewport ? section.element : section.body;
            const target = isChapterStart
                ? startElement.getBoundingClientRect()
                : section.findRect(locator);
            const distance = this.getDistances(
                target ?? section.endMarker.getBoundingClientRect(),
            ).start;
            await this.extendEnd(distance + this.getScreenSize());
            this.scrollBy(distance);
        });
    }

    async turn(step: TurnStep): Promise<boolean> {
        await this.prefetch();
        const { fontSize, lineSpacing } = this.layout.settings;
        const previousPosition = this.getScrollPosition();
        this.scrollBy(step * (this.getScreenSize() - fontSize * lineSpacing));
        return this.getScrollPosition() !== previousPosition;
    }

    getPosition(): ViewPosition {
        const screenSize = this.getScreenSize();
        const start = this.findLocatorAt(0);
        const last = this.sections.at(-1)!;
        const isLastSegment = last.index === this.layout.segments.starts.length - 1;
        return {
            visibleRange: { start, end: this.findLocatorAt(screenSize) },
            pageIndex: this.estimatePageIndex(start),
            isAtEnd: isLastSegment && this.getSectionDistances(last).end <= screenSize + 1,
        };
    }

    prefetch(): Promise<void> {
        return this.enqueue(async () => {
            const bufferSize = BUFFER_SCREEN_COUNT * this.getScreenSize();
            await this.extendEnd(bufferSize);
            while (this.isStill() && this.sections[0]!.index > 0) {
                if (this.getSectionDistances(this.sections[0]!).start < -bufferSize) break;
                await this.addSection(this.sections[0]!.index - 1, 'start');
            }
            if (this.isStill()) this.removeDistantSections(bufferSize);
        });
    }

    showsExcerpt(): boolean {
        return false;
    }

    async completeExcerpt(): Promise<void> {}

    canRefine(): boolean {
        return false;
    }

    drag(): void {}

    private handleScroll(): void {
        if (this.settleTimer === null && this.getScrollPosition() === this.ownScrollPosition)
            return;
        markBusy();
        this.restartSettleTimer();
        runTask(this.prefetch());
    }

    private restartSettleTimer(): void {
        window.clearTimeout(this.settleTimer ?? undefined);
        this.settleTimer = window.setTimeout(() => {
            if (this.isTouching) return this.restartSettleTimer();
            this.settleTimer = null;
            this.ownScrollPosition = this.getScrollPosition();
            if (this.element.isConnected) this.events.onScroll();
        }, SETTLE_DELAY_MS);
    }

    private isStill(): boolean {
        return this.settleTimer === null && !this.isTouching;
    }

    /** Appends sections until they reach `distance` past the start of the screen. */
    private async extendEnd(distance: number): Promise<void> {
        for (let last = this.sections.at(-1)!; this.getSectionDistances(last).end < distance;) {
            if (!this.layout.segments.starts[last.index + 1]) return;
            last = await this.addSection(last.index + 1, 'end');
        }
    }

    private async addSection(index: number, side: 'start' | 'end'): Promise<Section> {
        // Out of the flow until its size is final, so that the text on screen never moves.
        const section = await this.layout.renderSection(index, (newSection) => {
            if (newSection.segment.viewport) fitFixedPage(newSection, 0, this.layout.geometry);
            newSection.element.toggleAttribute('data-pending', true);
            this.element[side === 'start' ? 'prepend' : 'append'](newSection.element);
        });
        this.keepTextStill(this.sections[0], () => section.element.removeAttribute('data-pending'));
        this.sections =
            side === 'start' ? [section, ...this.sections] : [...this.sections, section];
        this.events.onSectionsChange();
        return section;
    }

    private removeDistantSections(bufferSize: number): void {
        const retained = this.sections.filter((section) => {
            const { start, end } = this.getSectionDistances(section);
            return end >= -2 * bufferSize && start <= 2 * bufferSize;
        });
        const removed = this.sections.filter((section) => !retained.includes(section));
        if (removed.length === 0) return;
        this.keepTextStill(retained[0], () => removed.forEach(({ element }) => element.remove()));
        this.sections = retained;
        this.events.onSectionsChange();
    }

    private keepTextStill(anchor: Section | undefined, changeSections: () => void): void {
        const previousDistance = anchor && this.getSectionDistances(anchor).start;
        changeSections();
        const shift = anchor ? this.getSectionDistances(anchor).start - previousDistance! : 0;
        if (Math.abs(shift) >= 1) this.scrollBy(shift);
    }

    /** Returns the first character whose middle is at least `distance` past the start of the screen. */
    private findLocatorAt(distance: number): Locator {
        const candidates = this.sections.filter(
            (section) =>
                this.getSectionDistances(section).end > distance ||
                section === this.sections.at(-1),
        );
        return findFirstLocator(candidates, (rect) => {
            const { start, end } = this.getDistances(rect);
            return (start + end) / 2 >= distance;
        });
    }

    /** Interpolates between the pages on which the segment of `locator` starts and ends. */
    private estimatePageIndex(locator: Locator): number | null {
        const { pagination, segments } = this.layout;
        const index = segments.findIndex(locator);
        const section = this.sections.find((candidate) => candidate.index === index);
        const start = pagination.getStart(index);
        const end = pagination.getEnd(index);
        if (!section || !start || !end) return null;
        const fraction = section.toOffset(locator) / (section.text.text.length + 1);
        return Math.floor(start.column + fraction * (pagination.countPages(end) - start.column));
    }

    private getScreenSize(): number {
        return this.layout.geometry.isVertical
            ? this.element.clientWidth
            : this.element.clientHeight;
    }

    private getScrollPosition(): number {
        return this.layout.geometry.isVertical ? -this.element.scrollLeft : this.element.scrollTop;
    }

    private scrollBy(distance: number): void {
        if (this.layout.geometry.isVertical) this.element.scrollLeft -= distance;
        else this.element.scrollTop += distance;
        this.ownScrollPosition = this.getScrollPosition();
    }

    private getSectionDistances(section: Section): { start: number; end: number } {
        return this.getDistances(section.element.getBoundingClientRect());
    }

    /** Returns how far the edges of `rect` are past the start of the screen, in reading direction. */
    private getDistances(rect: DOMRect): { start: number; end: number } {
        const screen = this.element.getBoundingClientRect();
        return this.layout.geometry.isVertical
            ? { start: screen.right - rect.right, end: screen.right - rect.left }
            : { start: rect.top - screen.top, end: rect.bottom - screen.top };
    }
}
