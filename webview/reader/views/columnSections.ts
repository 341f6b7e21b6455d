import type { Locator } from '@/domain/locator';
import type { Section } from '../book/section';
import type { BookLayout } from '../layout/bookLayout';
import { FLOW_START, measureEnd, placeSection, type FlowPoint } from '../layout/columnLayout';
import { estimatePageLength } from '../layout/pageGeometry';
import { waitForLayoutFonts } from '../styles/fonts';
import type { ViewEvents } from './view';

export interface ColumnSection {
    readonly section: Section;
    /** The flow's column in which the section's box begins. */
    readonly firstColumn: number;
    readonly start: FlowPoint;
    /** Moves on when a partial section is completed. */
    end: FlowPoint;
    /** The offset at which a page starts, by its index in the flow, for the pages found so far. */
    readonly pageStartOffsets: Map<number, number>;
}

/** The sections of the paged view, each laid out in columns from where the previous one ends. */
export class ColumnSections {
    private readonly rendered = new Map<number, ColumnSection>();
    private readonly pending = new Map<number, Promise<ColumnSection>>();
    /** Starts that assume a page break before the first of them, while the real ones are unknown. */
    private readonly estimatedStarts = new Map<number, FlowPoint>();

    constructor(
        private readonly layout: BookLayout,
        private readonly container: HTMLElement,
        private readonly onChange: ViewEvents['onSectionsChange'],
    ) {}

    list(): ColumnSection[] {
        return [...this.rendered.values()].sort((a, b) => a.section.index - b.section.index);
    }

    isEstimated(index: number): boolean {
        return this.estimatedStarts.has(index);
    }

    /** Lets segment `index` render without the segments before it being measured. */
    estimateStart(index: number): void {
        this.estimatedStarts.set(index, FLOW_START);
    }

    async discardEstimates(): Promise<void> {
        if (this.estimatedStarts.size === 0) return;
        await Promise.all(this.pending.values());
        this.removeWhere((index) => this.isEstimated(index));
        this.estimatedStarts.clear();
    }

    /** Returns the section laid out to its end. */
    async load(index: number): Promise<ColumnSection> {
        if (!this.pending.has(index)) this.pending.set(index, this.render(index));
        const columnSection = await this.pending.get(index)!;
        if (columnSection.section.isPartial) this.pending.set(index, this.complete(columnSection));
        return this.pending.get(index) ?? columnSection;
    }

    /** Like `load`, but a new section is laid out only to about a page after `locator`. */
    loadThrough(index: number, locator: Locator): Promise<ColumnSection> {
        if (this.pending.has(index)) return this.load(index);
        this.pending.set(index, this.render(index, locator));
        return this.pending.get(index)!;
    }

    removeWhere(predicate: (index: number) => boolean): void {
        const indexes = [...this.rendered.keys()].filter(predicate);
        for (const index of indexes) {
            this.rendered.get(index)!.section.element.remove();
            this.rendered.delete(index);
            this.pending.delete(index);
        }
        if (indexes.length > 0) this.onChange();
    }

    private async render(index: number, throughLocator?: Locator): Promise<ColumnSection> {
        const { pagination, geometry, settings } = this.layout;
        if (!this.isEstimated(index)) await this.layout.measureUpTo(index);
        const start = this.estimatedStarts.get(index) ?? pagination.getStart(index)!;
        let firstColumn = 0;
        const section = await this.layout.renderSection(index, (newSection) => {
            firstColumn = placeSection(newSection, start, geometry);
            if (throughLocator && !newSection.segment.viewport) {
                newSection.deferAfter(
                    newSection.toOffset(throughLocator) + estimatePageLength(settings, geometry),
                );
            }
            // Document order is reading order, which selection and screen readers follow.
            const next = this.list().find((other) => other.section.index > index);
            this.container.insertBefore(newSection.element, next?.section.element ?? null);
        });
        const columnSection = {
            section,
            firstColumn,
            start,
            end: start,
            pageStartOffsets: new Map(),
        };
        this.rendered.set(index, columnSection);
        return this.measure(columnSection);
    }

    private async complete(columnSection: ColumnSection): Promise<ColumnSection> {
        columnSection.section.revealDeferred();
        await this.layout.guard(waitForLayoutFonts(columnSection.section.flow));
        return this.measure(columnSection);
    }

    private measure(columnSection: ColumnSection): ColumnSection {
        const { pagination, geometry } = this.layout;
        const { section, firstColumn } = columnSection;
        const { index, isPartial } = section;
        const end = (columnSection.end = measureEnd(section, firstColumn, geometry));
        if (!isPartial && !this.isEstimated(index)) pagination.setEnd(index, end);
        if (!isPartial && this.isEstimated(index) && index < pagination.getFlow(index).lastIndex) {
            this.estimatedStarts.set(index + 1, end);
        }
        this.onChange(section);
        return columnSection;
    }
}
