import type { Locator } from '@/domain/locator';
import type { BookLayout } from '../layout/bookLayout';
import { FLOW_START, type FlowPoint } from '../layout/columnLayout';
import { ColumnSection } from './columnSection';
import type { ViewEvents } from './view';

// Showing a segment first measures the earlier ones of its chapter, up to this many.
const MAX_BLOCKING_MEASURE_COUNT = 3;

/** The sections of the paged view, each laid out in columns from where the previous one ends. */
export class ColumnSections {
    private readonly rendered = new Map<number, ColumnSection>();
    private readonly pending = new Map<number, Promise<ColumnSection>>();
    /** Starts that assume a page break before the first of them, while the real ones are unknown. */
    private readonly estimatedStarts = new Map<number, FlowPoint>();

    constructor(
        private readonly layout: BookLayout,
        private readonly container: HTMLElement,
        private readonly events: ViewEvents,
    ) {}

    list(): ColumnSection[] {
        return [...this.rendered.values()].sort((a, b) => a.section.index - b.section.index);
    }

    isEstimated(index: number): boolean {
        return this.estimatedStarts.has(index);
    }

    /** Whether segment `index` can render without a long wait for the segments before it. */
    canLoadQuickly(index: number): boolean {
        if (this.isEstimated(index)) return true;
        const { pagination } = this.layout;
        const unmeasuredIndex = pagination.findUnmeasured(
            pagination.getFlow(index).firstIndex,
            index,
        );
        return index - (unmeasuredIndex ?? index) <= MAX_BLOCKING_MEASURE_COUNT;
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

    /** Paginates the chapter of the layout's page break afresh, without it. */
    async removePageBreak(): Promise<void> {
        await Promise.all(this.pending.values());
        this.removeWhere(() => true);
        this.estimatedStarts.clear();
        this.layout.pagination.setPageBreak(null);
    }

    /** Returns the section laid out to its end. */
    load(index: number): Promise<ColumnSection> {
        const rendering = this.pending.get(index) ?? this.render(index);
        const loading = rendering.then((loaded) =>
            loaded.section.excerpt ? this.complete(loaded) : loaded,
        );
        this.pending.set(index, loading);
        return loading;
    }

    /** Like `load`, but a new section is laid out only around the page of `locator`. */
    loadExcerpt(index: number, locator: Locator): Promise<ColumnSection> {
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
        if (indexes.length > 0) this.events.onSectionsChange();
    }

    /** Stores where the pages of a section start, so that the next opening can lay out only one. */
    recordPageStarts(columnSection: ColumnSection): void {
        const { pagination } = this.layout;
        const { index, excerpt, segment } = columnSection.section;
        const isExact = !excerpt && !this.isEstimated(index);
        if (!isExact || segment.viewport || pagination.getPageStarts(index)) return;
        pagination.setPageStarts(index, columnSection.listPageStarts());
        this.events.onMeasure();
    }

    private async render(index: number, excerptLocator?: Locator): Promise<ColumnSection> {
        const { pagination } = this.layout;
        if (!this.isEstimated(index)) await this.layout.measureUpTo(index);
        const start = this.estimatedStarts.get(index) ?? pagination.getStart(index)!;
        let columnSection!: ColumnSection;
        await this.layout.renderColumns(index, (section) => {
            columnSection = new ColumnSection(section, start, this.layout);
            if (excerptLocator)
                columnSection.limitToExcerpt(excerptLocator, this.isEstimated(index));
            // Document order is reading order, which selection and screen readers follow.
            const next = this.list().find((other) => other.section.index > index);
            this.container.insertBefore(section.element, next?.section.element ?? null);
        });
        this.rendered.set(index, columnSection);
        return this.measure(columnSection);
    }

    private async complete(columnSection: ColumnSection): Promise<ColumnSection> {
        await columnSection.completeExcerpt(() =>
            this.events.onSectionsChange(columnSection.section),
        );
        return this.measure(columnSection);
    }

    private measure(columnSection: ColumnSection): ColumnSection {
        const { pagination } = this.layout;
        columnSection.measure();
        const { section, end } = columnSection;
        const { index, excerpt } = section;
        if (!excerpt && !this.isEstimated(index)) pagination.setEnd(index, end);
        if (!excerpt && this.isEstimated(index) && index < pagination.getFlow(index).lastIndex) {
            this.estimatedStarts.set(index + 1, end);
        }
        this.events.onSectionsChange(section);
        return columnSection;
    }
}
