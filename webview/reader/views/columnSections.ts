import type { Section } from '../book/section';
import type { BookLayout } from '../layout/bookLayout';
import { FLOW_START, measureEnd, placeSection, type FlowPoint } from '../layout/columnLayout';

export interface ColumnSection {
    readonly section: Section;
    /** The flow's column in which the section's box begins. */
    readonly firstColumn: number;
    readonly start: FlowPoint;
    readonly end: FlowPoint;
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
        private readonly onChange: () => void,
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

    load(index: number): Promise<ColumnSection> {
        const promise = this.pending.get(index) ?? this.render(index);
        this.pending.set(index, promise);
        return promise;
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

    private async render(index: number): Promise<ColumnSection> {
        const { pagination, geometry } = this.layout;
        if (!this.isEstimated(index)) await this.layout.measureUpTo(index);
        const start = this.estimatedStarts.get(index) ?? pagination.getStart(index)!;
        let firstColumn = 0;
        const section = await this.layout.renderSection(index, (newSection) => {
            firstColumn = placeSection(newSection, start, geometry);
            // Document order is reading order, which selection and screen readers follow.
            const next = this.list().find((other) => other.section.index > index);
            this.container.insertBefore(newSection.element, next?.section.element ?? null);
        });

        const end = measureEnd(section, firstColumn, geometry);
        if (!this.isEstimated(index)) pagination.setEnd(index, end);
        else if (index < pagination.getFlow(index).lastIndex)
            this.estimatedStarts.set(index + 1, end);

        const columnSection = { section, firstColumn, start, end };
        this.rendered.set(index, columnSection);
        this.onChange();
        return columnSection;
    }
}
