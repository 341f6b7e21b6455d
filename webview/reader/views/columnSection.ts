import { IMAGE_CHARACTER } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { canStartPage } from '../book/pageBreaks';
import type { Section } from '../book/section';
import type { OffsetRange } from '../book/sectionText';
import type { BookLayout } from '../layout/bookLayout';
import {
    countColumns,
    getBlockOffset,
    getColumn,
    measureEnd,
    placeSection,
    skipColumns,
    type FlowPoint,
} from '../layout/columnLayout';
import { estimatePageLength } from '../layout/pageGeometry';
import type { PageStart } from '../layout/pagination';
import { listLayoutFontLoads, loadFacesFor } from '../styles/fonts';

const EXCERPT_PAGE_COUNT = 1.3;
// With fewer lines after a page, widow control can move the page's last line to join them.
const MIN_TRAILING_LINE_COUNT = 3;

/** A section of the paged view, laid out in columns from `start`, where the previous one ends. */
export class ColumnSection {
    /** The flow's column in which the section's box begins. */
    readonly firstColumn: number;
    /** The end of the laid-out content, which changes when an excerpt is completed. */
    end: FlowPoint;
    /** The offset at which a page starts, by its index in the flow, for the pages found so far. */
    private readonly pageStartOffsets = new Map<number, number>();
    /** The columns that are left empty before an excerpt that starts at a stored page. */
    private skippedColumnCount: number | null = null;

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
        const page = pageStarts.findLast((page) => page.offset <= offset);
        const breakOffset = isEstimated ? pagination.getBreakOffset(section.index) : undefined;
        const length = Math.ceil(EXCERPT_PAGE_COUNT * estimatePageLength(settings, geometry));
        if (page)
            this.skippedColumnCount = page.pageIndex * geometry.columnsPerPage - this.firstColumn;
        this.showExcerpt({ start: page?.offset ?? breakOffset ?? 0, end: offset + length });
        if (!page) return;
        for (const { pageIndex, offset } of pageStarts)
            this.pageStartOffsets.set(pageIndex, offset);
    }

    /**
     * Lays out all of the section. If that starts a font loading, the excerpt is restored until the
     * font arrives, and `onRestore` is called because its DOM ranges are stale.
     */
    async completeExcerpt(onRestore: () => void): Promise<void> {
        const { section, layout } = this;
        const excerpt = section.excerpt!;
        await layout.guard(loadFacesFor(layout.settings.fontFamily, section.body));
        for (;;) {
            section.revealAll();
            placeSection(section, this.start, layout.geometry);
            const fontLoads = listLayoutFontLoads(section.flow);
            if (fontLoads.length === 0) return this.pageStartOffsets.clear();
            this.showExcerpt(excerpt);
            onRestore();
            await layout.guard(Promise.allSettled(fontLoads));
        }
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

    /** Returns the pages at which an excerpt can start. */
    listPageStarts(): PageStart[] {
        const pageStarts: PageStart[] = [];
        const lastPageIndex = this.toPageIndex(this.end.column);
        for (let index = this.toPageIndex(this.firstColumn); index <= lastPageIndex; index++) {
            const offset = this.findPageStartOffset(index);
            const hasText = offset < this.findPageStartOffset(index + 1);
            if (hasText && this.canStartExcerpt(index, offset))
                pageStarts.push({ pageIndex: index, offset });
        }
        return pageStarts;
    }

    private showExcerpt(excerpt: OffsetRange): void {
        this.section.showExcerpt(excerpt);
        if (this.skippedColumnCount !== null) skipColumns(this.section, this.skippedColumnCount);
    }

    /** False if the page shows earlier content: a blank line, a rule or an image that floats. */
    private canStartExcerpt(pageIndex: number, offset: number): boolean {
        const { section } = this;
        const { settings, geometry } = this.layout;
        if (!canStartPage(section.text, offset)) return false;
        const imageOffset = section.text.text.lastIndexOf(IMAGE_CHARACTER, offset);
        const image = imageOffset < 0 ? null : section.text.findRenderedCharacter(imageOffset);
        if (image && this.getPageIndex(image.rect) >= pageIndex) return false;
        const { rect } = section.text.findRenderedCharacter(offset)!;
        const lineHeight = settings.fontSize * settings.lineSpacing;
        return getBlockOffset(section, rect, geometry) < lineHeight / 2;
    }

    private getPageIndex(rect: DOMRect): number {
        const column = getColumn(this.section, rect, this.layout.geometry);
        return this.toPageIndex(this.firstColumn + column);
    }

    private toPageIndex(column: number): number {
        return Math.floor(column / this.layout.geometry.columnsPerPage);
    }
}
