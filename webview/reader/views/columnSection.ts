import type { Locator } from '@/domain/locator';
import { canStartPage } from '../book/pageBreaks';
import type { Section } from '../book/section';
import type { BookLayout } from '../layout/bookLayout';
import {
    countColumns,
    getColumn,
    measureEnd,
    placeSection,
    skipColumns,
    type FlowPoint,
} from '../layout/columnLayout';
import { estimatePageLength } from '../layout/pageGeometry';
import type { PageStart } from '../layout/pagination';

const EXCERPT_PAGE_COUNT = 1.3;
// With fewer lines after a page, widow control can move the page's last line to join them.
const MIN_TRAILING_LINE_COUNT = 3;

/** A section of the paged view, laid out in columns from `start`, where the previous one ends. */
export class ColumnSection {
    /** The flow's column in which the section's box begins. */
    readonly firstColumn: number;
    /** Moves on when an excerpt is completed. */
    end: FlowPoint;
    /** The offset at which a page starts, by its index in the flow, for the pages found so far. */
    private readonly pageStartOffsets = new Map<number, number>();

    constructor(
        readonly section: Section,
        readonly start: FlowPoint,
        private readonly layout: BookLayout,
    ) {
        this.firstColumn = placeSection(section, start, layout.geometry);
        this.end = start;
    }

    /**
     * Limits layout to the page of `locator`. The text before it is laid out too, unless a stored
     * page start or, in an estimated section, the page break says where a nearer page starts.
     */
    limitToExcerpt(locator: Locator, isEstimated: boolean): void {
        const { section } = this;
        const { settings, geometry, pagination } = this.layout;
        // Hidden rows would change the width of a table's columns.
        if (section.segment.viewport || section.body.querySelector('table')) return;
        const offset = section.toOffset(locator);
        const pageStarts = pagination.getPageStarts(section.index) ?? [];
        const page = pageStarts.findLast(
            (page) => page.offset <= offset && canStartPage(section.text, page.offset),
        );
        const breakOffset = isEstimated ? pagination.getBreakOffset(section.index) : undefined;
        const length = Math.ceil(EXCERPT_PAGE_COUNT * estimatePageLength(settings, geometry));
        section.showExcerpt({ start: page?.offset ?? breakOffset ?? 0, end: offset + length });
        if (!page) return;
        skipColumns(section, page.pageIndex * geometry.columnsPerPage - this.firstColumn);
        for (const { pageIndex, offset } of pageStarts)
            this.pageStartOffsets.set(pageIndex, offset);
    }

    revealAll(): void {
        this.section.revealAll();
        this.pageStartOffsets.clear();
        placeSection(this.section, this.start, this.layout.geometry);
    }

    measure(): void {
        this.end = measureEnd(this.section, this.firstColumn, this.layout.geometry);
    }

    /** Whether the excerpt, if there is one, holds all of the page of `locator`. */
    hasPageOf(locator: Locator): boolean {
        const { settings, geometry, pagination } = this.layout;
        const { index, excerpt, text } = this.section;
        if (!excerpt) return true;
        const endsFlow = index === pagination.getFlow(index).lastIndex;
        if (endsFlow && excerpt.end >= text.text.length) return true;
        const endColumn = (this.findPageIndex(locator) + 1) * geometry.columnsPerPage;
        const minExtent = MIN_TRAILING_LINE_COUNT * settings.fontSize * settings.lineSpacing;
        const { column, extent } = this.end;
        return column > endColumn || (column === endColumn && extent >= minExtent);
    }

    /** Returns the page of `locator`, or the section's last page if no text follows it. */
    findPageIndex(locator: Locator): number {
        const offset = this.section.toOffset(locator);
        for (const [pageIndex, startOffset] of this.pageStartOffsets) {
            const endOffset = this.pageStartOffsets.get(pageIndex + 1) ?? 0;
            if (startOffset <= offset && offset < endOffset) return pageIndex;
        }
        const rect = this.section.findRect(locator);
        const lastColumn = Math.max(this.firstColumn, countColumns(this.end) - 1);
        const lastPageIndex = this.toPageIndex(lastColumn);
        return rect ? Math.min(this.getPageIndex(rect), lastPageIndex) : lastPageIndex;
    }

    /** Returns the last page that starts before `locator`. */
    findPageIndexBefore(locator: Locator): number {
        const pageIndex = this.findPageIndex(locator);
        const startsPage = this.findPageStartOffset(pageIndex) === this.section.toOffset(locator);
        return startsPage ? pageIndex - 1 : pageIndex;
    }

    /** Returns the length of the section's text if none of it is on or after page `pageIndex`. */
    findPageStartOffset(pageIndex: number): number {
        const { text, excerpt } = this.section;
        const offset =
            this.pageStartOffsets.get(pageIndex) ??
            text.findFirstOffset((rect) => this.getPageIndex(rect) >= pageIndex);
        if (!excerpt) this.pageStartOffsets.set(pageIndex, offset);
        return offset;
    }

    /** Returns the pages that start with a character of the section other than its first. */
    listPageStarts(): PageStart[] {
        const pageStarts: PageStart[] = [];
        const lastPageIndex = this.toPageIndex(this.end.column);
        for (let index = this.toPageIndex(this.firstColumn); index <= lastPageIndex; index++) {
            const offset = this.findPageStartOffset(index);
            const hasText = offset < this.findPageStartOffset(index + 1);
            if (offset > 0 && hasText) pageStarts.push({ pageIndex: index, offset });
        }
        return pageStarts;
    }

    private getPageIndex(rect: DOMRect): number {
        const column = getColumn(this.section, rect, this.layout.geometry);
        return this.toPageIndex(this.firstColumn + column);
    }

    private toPageIndex(column: number): number {
        return Math.floor(column / this.layout.geometry.columnsPerPage);
    }
}
