import type { Locator } from '@/domain/locator';
import type { BookLayout } from '../layout/bookLayout';
import { countColumns } from '../layout/columnLayout';
import type { ColumnSection } from './columnSection';
import type { ColumnSections } from './columnSections';

/** One screen of the paged view. */
export class Page {
    constructor(
        private readonly layout: BookLayout,
        private readonly sections: ColumnSections,
        /** From 0 at the start of its flow. */
        readonly pageIndex: number,
        /** The first and last sections that the page shows. */
        readonly first: ColumnSection,
        readonly last: ColumnSection,
    ) {}

    /** Whether segment `index` is on the page or next to one that is. */
    isAdjacent(index: number): boolean {
        return index >= this.first.section.index - 1 && index <= this.last.section.index + 1;
    }

    endsFlow(): boolean {
        const { pagination } = this.layout;
        const { section, end } = this.last;
        const isLastSection = section.index === pagination.getFlow(section.index).lastIndex;
        return isLastSection && this.pageIndex >= pagination.countPages(end) - 1;
    }

    findStart(): Locator {
        const { section } = this.first;
        return this.pageIndex === 0
            ? section.toLocator(section.excerpt?.start ?? 0)
            : this.findStartOf(this.pageIndex);
    }

    findEnd(): Locator {
        return this.findStartOf(this.pageIndex + 1);
    }

    /** Moves each section to its distance from this page, with adjacent flows alongside. */
    positionSections(): void {
        const { geometry, pagination } = this.layout;
        const { firstIndex, lastIndex } = pagination.getFlow(this.first.section.index);
        const isEstimated = this.sections.isEstimated(this.first.section.index);
        const rendered = this.sections.list();
        const flowEnd = rendered.find(({ section }) => section.index === lastIndex)?.end;
        for (const { section, firstColumn, end } of rendered) {
            let flowPageOffset = 0;
            if (section.index < firstIndex) flowPageOffset = -pagination.countPages(end);
            if (section.index > lastIndex)
                flowPageOffset = flowEnd ? pagination.countPages(flowEnd) : Infinity;
            const pageOffset = flowPageOffset - this.pageIndex;
            const distance =
                (pageOffset * geometry.columnsPerPage + firstColumn) * geometry.columnPitch;
            // Books hide headings far to the left, where a distant section would put them on screen.
            const isNear = distance <= 2 * geometry.columnsPerPage * geometry.columnPitch;
            // Estimated and measured sections count their columns from different starts.
            const isAligned =
                section.index > lastIndex ||
                this.sections.isEstimated(section.index) === isEstimated;
            const isShown = isNear && isAligned && this.isAdjacent(section.index);
            const x = geometry.isRtl ? -distance : distance;
            const translation = geometry.isVertical ? `0, ${distance}px` : `${x}px, 0`;
            // The stylesheet keeps a section without a transform off screen.
            section.element.style.transform = isShown ? `translate(${translation})` : '';
        }
    }

    private findStartOf(pageIndex: number): Locator {
        const { first, last } = this;
        for (const columnSection of this.sections.list()) {
            const { section } = columnSection;
            if (section.index < first.section.index || section.index > last.section.index) continue;
            const offset = columnSection.findPageStartOffset(pageIndex);
            if (offset < section.text.text.length) return section.toLocator(offset);
        }
        return last.section.toLocator(last.section.text.text.length);
    }
}

/** Loads the sections of page `pageIndex` of the flow of `anchor`, which is on or next to it. */
export async function loadPage(
    layout: BookLayout,
    sections: ColumnSections,
    anchor: ColumnSection,
    pageIndex: number,
): Promise<Page> {
    const { columnsPerPage } = layout.geometry;
    const { firstIndex, lastIndex } = layout.pagination.getFlow(anchor.section.index);
    const startColumn = pageIndex * columnsPerPage;
    const endColumn = startColumn + columnsPerPage;
    const shown = [anchor];
    while (shown[0]!.section.index > firstIndex && countColumns(shown[0]!.start) > startColumn) {
        shown.unshift(await sections.load(shown[0]!.section.index - 1));
    }
    while (shown.at(-1)!.section.index < lastIndex && shown.at(-1)!.end.column < endColumn) {
        shown.push(await sections.load(shown.at(-1)!.section.index + 1));
    }
    const first = shown.find(({ end }) => countColumns(end) > startColumn) ?? shown.at(-1)!;
    const last = shown.findLast(({ firstColumn }) => firstColumn < endColumn) ?? shown[0]!;
    return new Page(layout, sections, pageIndex, first, last);
}
