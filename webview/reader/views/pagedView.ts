import type { Locator } from '@/domain/locator';
import type { Section } from '../book/section';
import type { BookLayout } from '../layout/bookLayout';
import { waitForIdle, waitForPaint } from '../layout/idleScheduler';
import type { ColumnSection } from './columnSection';
import { ColumnSections } from './columnSections';
import { loadPage, type Page } from './page';
import { PageSlider } from './pageSlider';
import type { TurnStep, View, ViewEvents, ViewPosition } from './view';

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
        if (this.layout.pagination.compareWithPageBreak(locator) < 0)
            await this.sections.removePageBreak();
        await this.sections.discardEstimates();
        if (
            !this.sections.canLoadQuickly(index) ||
            this.layout.pagination.hasUnmeasuredBreak(index)
        )
            this.sections.estimateStart(index);
        const anchor = await this.sections.loadExcerpt(index, locator);
        if (!anchor.hasPageOf(locator)) await this.sections.load(index);
        await this.showPage(anchor, anchor.findPageIndex(locator));
    }

    showsExcerpt(): boolean {
        return this.findExcerpt() !== undefined;
    }

    async completeExcerpt(): Promise<void> {
        const anchor = this.findExcerpt();
        if (!anchor) return;
        const pageStart = this.page.findStart();
        await this.sections.load(anchor.section.index);
        await this.showPage(anchor, anchor.findPageIndex(pageStart));
    }

    async turn(step: TurnStep): Promise<boolean> {
        await this.completeExcerpt();
        const { geometry } = this.layout;
        const hasPage = step === 1 ? await this.showNextPage() : await this.showPreviousPage();
        const pageShift = step * geometry.viewport.width * (geometry.isRtl ? -1 : 1);
        this.slider.release(hasPage ? pageShift : 0);
        return hasPage;
    }

    getPosition(): ViewPosition {
        const { pageIndex, first, last } = this.page;
        return {
            visibleRange: { start: this.page.findStart(), end: this.page.findEnd() },
            pageIndex: this.sections.isEstimated(first.section.index) ? null : pageIndex,
            isAtEnd:
                this.page.endsFlow() &&
                last.section.index === this.layout.segments.starts.length - 1,
        };
    }

    async prefetch(): Promise<void> {
        const { segments } = this.layout;
        const firstIndex = this.page.first.section.index;
        const lastIndex = this.page.last.section.index;
        for (const index of new Set([lastIndex, firstIndex, lastIndex + 1, firstIndex - 1])) {
            await this.layout.guard(waitForPaint());
            segments.request(firstIndex - 1, lastIndex + 1);
            const isStale =
                this.isNavigating || this.showsExcerpt() || !this.page.isAdjacent(index);
            if (
                isStale ||
                this.canRefine() ||
                !segments.starts[index] ||
                !this.sections.canLoadQuickly(index)
            )
                continue;
            await this.sections.load(index);
            if (!this.isNavigating) this.page.positionSections();
        }
        if (this.isNavigating) return;
        this.sections.removeWhere((index) => !this.page.isAdjacent(index));
        // Finding a page's edges is most of the work of a turn, so the neighbours' are found now.
        const { pageIndex, first, last } = this.page;
        first.findPageStartOffset(pageIndex - 1);
        for (const pageOffset of [0, 1, 2]) last.findPageStartOffset(pageIndex + pageOffset);
        await this.layout.guard(waitForIdle());
        if (!this.isNavigating) this.sections.recordPageStarts(this.page.first);
    }

    canRefine(): boolean {
        const { index } = this.page.first.section;
        const hasStart = Boolean(this.layout.pagination.getStart(index));
        return (
            this.sections.isEstimated(index) &&
            hasStart &&
            !this.layout.pagination.hasUnmeasuredBreak(index)
        );
    }

    drag(offsetX: number | null): void {
        if (offsetX === null) this.slider.release();
        else this.slider.hold(offsetX);
    }

    private async showNextPage(): Promise<boolean> {
        const { pageIndex, last } = this.page;
        const nextIndex = last.section.index + 1;
        if (!this.page.endsFlow()) await this.showPage(last, pageIndex + 1);
        else if (!this.layout.segments.starts[nextIndex]) return false;
        else await this.showPage(await this.sections.load(nextIndex), 0);
        return true;
    }

    private async showPreviousPage(): Promise<boolean> {
        const { pageIndex, first } = this.page;
        const previousIndex = first.section.index - 1;
        if (this.layout.pagination.compareWithPageBreak(this.page.findStart()) === 0) {
            await this.showPageBeforeBreak();
            return true;
        }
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

    /** The page before a break is short, so the chapter is paginated without the break. */
    private async showPageBeforeBreak(): Promise<void> {
        const { index } = this.page.first.section;
        const breakLocator = this.page.findStart();
        this.isNavigating = true;
        await this.layout.measureUpTo(index);
        await this.sections.removePageBreak();
        const anchor = await this.sections.load(index);
        await this.showPage(anchor, anchor.findPageIndexBefore(breakLocator));
    }

    private async showPage(anchor: ColumnSection, pageIndex: number): Promise<void> {
        this.isNavigating = true;
        this.page = await loadPage(this.layout, this.sections, anchor, pageIndex);
        this.isNavigating = false;
        this.page.positionSections();
    }

    private findExcerpt(): ColumnSection | undefined {
        return [this.page.first, this.page.last].find(({ section }) => section.excerpt);
    }
}
