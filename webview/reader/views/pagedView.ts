import type { Locator } from '@/domain/locator';
import type { Section } from '../book/section';
import type { BookLayout } from '../layout/bookLayout';
import { countColumns } from '../layout/columnLayout';
import { waitForIdle, waitForPaint } from '../layout/idleScheduler';
import type { ColumnSection } from './columnSection';
import { ColumnSections } from './columnSections';
import { PageSlider } from './pageSlider';
import type { TurnStep, View, ViewEvents, ViewPosition } from './view';

// Showing a segment first measures the earlier ones of its chapter, up to this many.
const MAX_BLOCKING_MEASURE_COUNT = 3;

/** One screen: its index within its flow, and the first and last sections that it shows. */
interface Page {
    readonly pageIndex: number;
    readonly first: ColumnSection;
    readonly last: ColumnSection;
}

export class PagedView implements View {
    readonly element = document.createElement('ink-pages');
    private readonly slider = new PageSlider(this.element);
    private readonly sections: ColumnSections;
    private page!: Page;
    private isNavigating = false;

    constructor(
        private readonly layout: BookLayout,
        events: ViewEvents,
    ) {
        this.sections = new ColumnSections(layout, this.element, events);
    }

    listSections(): Section[] {
        return this.sections.list().map(({ section }) => section);
    }

    async show(locator: Locator): Promise<void> {
        this.isNavigating = true;
        const index = this.layout.segments.findIndex(locator);
        await this.sections.discardEstimates();
        if (!this.canLoadQuickly(index)) this.sections.estimateStart(index);
        const anchor = await this.sections.loadExcerpt(index, locator);
        if (!anchor.section.findRect(locator)) await this.sections.load(index);
        await this.showPage(anchor, anchor.findPageIndex(locator));
    }

    async turn(step: TurnStep): Promise<boolean> {
        const { geometry } = this.layout;
        const hasPage = step === 1 ? await this.showNextPage() : await this.showPreviousPage();
        const pageShift = step * geometry.viewport.width * (geometry.isRtl ? -1 : 1);
        this.slider.release(hasPage ? pageShift : 0);
        return hasPage;
    }

    getPosition(): ViewPosition {
        const { pageIndex, first, last } = this.page;
        return {
            visibleRange: { start: this.findPageStart(0), end: this.findPageStart(1) },
            pageIndex: this.sections.isEstimated(first.section.index) ? null : pageIndex,
            isAtEnd:
                this.endsFlow() && last.section.index === this.layout.segments.starts.length - 1,
        };
    }

    async prefetch(): Promise<void> {
        const { segments } = this.layout;
        const firstIndex = this.page.first.section.index;
        const lastIndex = this.page.last.section.index;
        for (const index of new Set([lastIndex, firstIndex, lastIndex + 1, firstIndex - 1])) {
            await this.layout.guard(waitForPaint());
            segments.request(firstIndex - 1, lastIndex + 1);
            const isStale = this.isNavigating || !this.isAdjacent(index);
            if (
                isStale ||
                this.canRefine() ||
                !segments.starts[index] ||
                !this.canLoadQuickly(index)
            )
                continue;
            await this.sections.load(index);
            if (!this.isNavigating) this.positionSections();
        }
        if (this.isNavigating) return;
        this.sections.removeWhere((index) => !this.isAdjacent(index));
        // Finding a page's edges is most of the work of a turn, so the neighbours' are found now.
        const { pageIndex, first, last } = this.page;
        first.findPageStartOffset(pageIndex - 1);
        for (const pageOffset of [0, 1, 2]) last.findPageStartOffset(pageIndex + pageOffset);
        await this.layout.guard(waitForIdle());
        if (!this.isNavigating) this.sections.recordPageStarts(this.page.first);
    }

    canRefine(): boolean {
        const { index } = this.page.first.section;
        return this.sections.isEstimated(index) && Boolean(this.layout.pagination.getStart(index));
    }

    drag(offsetX: number | null): void {
        if (offsetX === null) this.slider.release();
        else this.slider.hold(offsetX);
    }

    private async showNextPage(): Promise<boolean> {
        const { pageIndex, last } = this.page;
        const nextIndex = last.section.index + 1;
        if (!this.endsFlow()) await this.showPage(last, pageIndex + 1);
        else if (!this.layout.segments.starts[nextIndex]) return false;
        else await this.showPage(await this.sections.load(nextIndex), 0);
        return true;
    }

    private async showPreviousPage(): Promise<boolean> {
        const { pageIndex, first } = this.page;
        const previousIndex = first.section.index - 1;
        if (pageIndex > 0) {
            await this.showPage(first, pageIndex - 1);
        } else if (previousIndex >= 0) {
            const { chapterIndex } = this.layout.segments.starts[previousIndex]!;
            const isEstimated = this.sections.isEstimated(first.section.index);
            // Turning back keeps reading in order, so it waits for the exact pages.
            await this.layout.measureUpTo(previousIndex);
            const offset = isEstimated ? first.section.segment.startOffset - 1 : Infinity;
            await this.show({ chapterIndex, offset });
        }
        return pageIndex > 0 || previousIndex >= 0;
    }

    /** Shows page `pageIndex` of the flow of `anchor`, a section on or next to that page. */
    private async showPage(anchor: ColumnSection, pageIndex: number): Promise<void> {
        this.isNavigating = true;
        const { columnsPerPage } = this.layout.geometry;
        const { firstIndex, lastIndex } = this.layout.pagination.getFlow(anchor.section.index);
        const startColumn = pageIndex * columnsPerPage;
        const endColumn = startColumn + columnsPerPage;
        if (!anchor.hasPage(pageIndex)) await this.sections.load(anchor.section.index);
        const shown = [anchor];
        while (
            shown[0]!.section.index > firstIndex &&
            countColumns(shown[0]!.start) > startColumn
        ) {
            shown.unshift(await this.sections.load(shown[0]!.section.index - 1));
        }
        while (shown.at(-1)!.section.index < lastIndex && shown.at(-1)!.end.column < endColumn) {
            shown.push(await this.sections.load(shown.at(-1)!.section.index + 1));
        }
        this.page = {
            pageIndex,
            first: shown.find(({ end }) => countColumns(end) > startColumn) ?? shown.at(-1)!,
            last: shown.filter(({ firstColumn }) => firstColumn < endColumn).at(-1) ?? shown[0]!,
        };
        this.isNavigating = false;
        this.positionSections();
    }

    /** Moves each section to its distance from the current page, with adjacent flows alongside. */
    private positionSections(): void {
        const { geometry, pagination } = this.layout;
        const { firstIndex, lastIndex } = pagination.getFlow(this.page.first.section.index);
        const rendered = this.sections.list();
        const flowEnd = rendered.find(({ section }) => section.index === lastIndex)?.end;
        for (const { section, firstColumn, end } of rendered) {
            let flowPageOffset = 0;
            if (section.index < firstIndex) flowPageOffset = -pagination.countPages(end);
            if (section.index > lastIndex)
                flowPageOffset = flowEnd ? pagination.countPages(flowEnd) : Infinity;
            const pageOffset = flowPageOffset - this.page.pageIndex;
            const distance =
                (pageOffset * geometry.columnsPerPage + firstColumn) * geometry.columnPitch;
            // Books hide headings far to the left, where a distant section would put them on screen.
            const isNear = distance <= 2 * geometry.columnsPerPage * geometry.columnPitch;
            const isShown = isNear && this.isAdjacent(section.index);
            const x = geometry.isRtl ? -distance : distance;
            const translation = geometry.isVertical ? `0, ${distance}px` : `${x}px, 0`;
            // The stylesheet keeps a section without a transform off screen.
            section.element.style.transform = isShown ? `translate(${translation})` : '';
        }
    }

    /** Whether segment `index` can render without a long wait for the segments before it. */
    private canLoadQuickly(index: number): boolean {
        if (this.sections.isEstimated(index)) return true;
        const { pagination } = this.layout;
        const unmeasuredIndex = pagination.findUnmeasured(
            pagination.getFlow(index).firstIndex,
            index,
        );
        return index - (unmeasuredIndex ?? index) <= MAX_BLOCKING_MEASURE_COUNT;
    }

    private isAdjacent(index: number): boolean {
        return (
            index >= this.page.first.section.index - 1 && index <= this.page.last.section.index + 1
        );
    }

    private endsFlow(): boolean {
        const { pagination } = this.layout;
        const { section, end } = this.page.last;
        const isLastSection = section.index === pagination.getFlow(section.index).lastIndex;
        return isLastSection && this.page.pageIndex >= pagination.countPages(end) - 1;
    }

    /** Returns where the current page starts, or with a `pageOffset` of 1 where it ends. */
    private findPageStart(pageOffset: 0 | 1): Locator {
        const { pageIndex, first, last } = this.page;
        if (pageIndex + pageOffset === 0) return first.section.toLocator(0);
        for (const columnSection of this.sections.list()) {
            const { section } = columnSection;
            if (section.index < first.section.index || section.index > last.section.index) continue;
            const offset = columnSection.findPageStartOffset(pageIndex + pageOffset);
            if (offset < section.text.text.length) return section.toLocator(offset);
        }
        return last.section.toLocator(last.section.text.text.length);
    }
}
