import type { Locator } from '@/domain/locator';
import { canStartExcerpt } from '../book/excerpt';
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
    /** The stored page at which the excerpt started. Null if it started with the section. */
    private excerptStart: PageStart | null = null;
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

    /** Limits layout to about the page of `locator`, or up to it if `pageStarts` has none near. */
    limitToExcerpt(locator: Locator, pageStarts: readonly PageStart[]): void {
        const { section } = this;
        const { settings, geometry } = this.layout;
        // Hidden rows would change the width of a table's columns.
        if (section.segment.viewport || section.body.querySelector('table')) return;
        const offset = section.toOffset(locator);
        const page = pageStarts.findLast(
            (page) => page.offset <= offset && canStartExcerpt(section.text, page.offset),
        );
        const length = Math.ceil(EXCERPT_PAGE_COUNT * estimatePageLength(settings, geometry));
        section.showExcerpt({ start: page?.offset ?? 0, end: offset + length });
        if (!page) return;
        this.excerptStart = page;
        for (const { pageIndex, offset } of pageStarts) this.pageStartOffsets.set(pageIndex, offset);
        skipColumns(section, page.pageIndex * geometry.columnsPerPage - this.firstColumn);
    }

    revealAll(): void {
        this.section.revealAll();
        this.pageStartOffsets.clear();
        placeSection(this.section, this.start, this.layout.geometry);
    }

    /** Whether `revealAll` moved the start of the excerpt's first page. */
    hasShifted(): boolean {
        const page = this.excerptStart;
        return page !== null && this.findPageStartOffset(page.pageIndex) !== page.offset;
    }

    measure(): void {
        this.end = measureEnd(this.section, this.firstColumn, this.layout.geometry);
    }

    /** Whether all of the section's part of page `pageIndex` is laid out, as it finally will be. */
    hasPage(pageIndex: number): boolean {
        const { excerpt, text } = this.section;
        if (!excerpt) return true;
        if (pageIndex < (this.excerptStart?.pageIndex ?? 0)) return false;
        const { settings, geometry } = this.layout;
        const endColumn = (pageIndex + 1) * geometry.columnsPerPage;
        const minExtent = MIN_TRAILING_LINE_COUNT * settings.fontSize * settings.lineSpacing;
        return (
            excerpt.end >= text.text.length ||
            this.end.column > endColumn ||
            (this.end.column === endColumn && this.end.extent >= minExtent)
        );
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
