import { compareLocators, type Locator } from '@/domain/locator';
import { countColumns, FLOW_START, type FlowPoint } from './columnLayout';
import type { PageGeometry } from './pageGeometry';

/** Consecutive segments that start on a new page: a chapter, or a spread of fixed-layout pages. */
export interface Flow {
    readonly firstIndex: number;
    readonly lastIndex: number;
}

/** A page at which an excerpt can start. */
export interface PageStart {
    /** From 0 at the start of the flow. */
    readonly pageIndex: number;
    /** The offset of the page's first character in its segment. */
    readonly offset: number;
}

/** Where a page must start, so that a change of layout leaves the same word at the top. */
export interface PageBreak {
    readonly segmentIndex: number;
    readonly offset: number;
}

interface StoredPages {
    readonly starts?: readonly PageStart[];
    readonly breakOffset?: number;
}

type StoredSegment = [column: number, extent: number, margin: number, pages?: StoredPages];

/** Page starts are kept for this many segments on each side of the latest one. */
const RETAINED_NEIGHBOR_COUNT = 4;

/**
 * Where each segment ends in one layout. A segment starts where the previous one of its flow ends,
 * so pages break as if the whole chapter were laid out at once.
 */
export class Pagination {
    /** How many times measurements have been discarded. */
    discardCount = 0;
    private pageBreak: PageBreak | null = null;
    private readonly ends: (FlowPoint | undefined)[] = [];
    private readonly pageStarts = new Map<number, readonly PageStart[]>();

    constructor(
        private readonly segments: { readonly starts: readonly Locator[] },
        private readonly geometry: Pick<PageGeometry, 'isFixed' | 'columnsPerPage'>,
        measurements = '[]',
    ) {
        (JSON.parse(measurements) as (StoredSegment | null)[]).forEach((stored, index) => {
            if (!stored) return;
            const [column, extent, margin, { starts, breakOffset } = {}] = stored;
            this.ends[index] = { column, extent, margin };
            if (starts) this.pageStarts.set(index, starts);
            if (breakOffset) this.pageBreak = { segmentIndex: index, offset: breakOffset };
        });
    }

    serialize(): string {
        const segments = this.ends.map((end, index): StoredSegment | undefined => {
            if (!end) return undefined;
            const pages = {
                starts: this.getPageStarts(index),
                breakOffset: this.getBreakOffset(index),
            };
            const point = [end.column, end.extent, end.margin] as const;
            return pages.starts || pages.breakOffset ? [...point, pages] : [...point];
        });
        return JSON.stringify(segments);
    }

    getFlow(index: number): Flow {
        const key = this.getFlowKey(index);
        let firstIndex = index;
        let lastIndex = index;
        while (this.getFlowKey(firstIndex - 1) === key) firstIndex--;
        while (this.getFlowKey(lastIndex + 1) === key) lastIndex++;
        return { firstIndex, lastIndex };
    }

    /** Returns undefined until the previous segment of the flow is measured. */
    getStart(index: number): FlowPoint | undefined {
        if (this.getFlowKey(index - 1) === this.getFlowKey(index)) return this.ends[index - 1];
        // A cover faces no other page, and lies on the second half of its spread.
        return index === 0 && this.hasSpreads() ? { ...FLOW_START, column: 1 } : FLOW_START;
    }

    getEnd(index: number): FlowPoint | undefined {
        return this.ends[index];
    }

    /** A changed end, as after a browser update, discards the later ends of its flow. */
    setEnd(index: number, end: FlowPoint): void {
        const previous = this.ends[index];
        if (previous && (previous.column !== end.column || previous.extent !== end.extent)) {
            this.discardFrom(index);
        }
        this.ends[index] = end;
    }

    /** Returns undefined unless segment `index` was read recently. */
    getPageStarts(index: number): readonly PageStart[] | undefined {
        return this.pageStarts.get(index);
    }

    setPageStarts(index: number, pageStarts: readonly PageStart[]): void {
        this.pageStarts.set(index, pageStarts);
        for (const other of this.pageStarts.keys()) {
            if (Math.abs(other - index) > RETAINED_NEIGHBOR_COUNT) this.pageStarts.delete(other);
        }
    }

    getBreakOffset(index: number): number | undefined {
        return this.pageBreak?.segmentIndex === index ? this.pageBreak.offset : undefined;
    }

    /** The page at such a break is shown before the pages that precede it are known. */
    hasUnmeasuredBreak(index: number): boolean {
        return this.pageBreak?.segmentIndex === index && !this.ends[index];
    }

    /** Returns NaN if the layout has no page break. */
    compareWithPageBreak(locator: Locator): number {
        if (!this.pageBreak) return NaN;
        const { chapterIndex, offset } = this.segments.starts[this.pageBreak.segmentIndex]!;
        return compareLocators(locator, { chapterIndex, offset: offset + this.pageBreak.offset });
    }

    /** Replaces the one break of the layout, unless a page is known to start at `pageBreak`. */
    setPageBreak(pageBreak: PageBreak | null): void {
        const pageStarts = pageBreak && this.getPageStarts(pageBreak.segmentIndex);
        if (pageStarts?.some(({ offset }) => offset === pageBreak?.offset)) return;
        if (this.pageBreak) this.discardFrom(this.pageBreak.segmentIndex);
        if (pageBreak) this.discardFrom(pageBreak.segmentIndex);
        this.pageBreak = pageBreak;
    }

    /** Returns the first unmeasured segment of the inclusive range, or null. */
    findUnmeasured(firstIndex: number, lastIndex: number): number | null {
        for (let index = firstIndex; index <= lastIndex; index++) {
            if (!this.ends[index]) return index;
        }
        return null;
    }

    /** Returns the number of pages of a flow that ends at `end`. */
    countPages(end: FlowPoint): number {
        return Math.max(1, Math.ceil(countColumns(end) / this.geometry.columnsPerPage));
    }

    /** Returns the pages of the flows before segment `endIndex`, or null if any is unmeasured. */
    countPagesBefore(endIndex: number): number | null {
        let pageCount = 0;
        let flowKey = this.getFlowKey(0);
        for (let index = 0; index < endIndex; index++) {
            const end = this.ends[index];
            if (!end) return null;
            const nextFlowKey = this.getFlowKey(index + 1);
            if (nextFlowKey !== flowKey) pageCount += this.countPages(end);
            flowKey = nextFlowKey;
        }
        return pageCount;
    }

    private discardFrom(index: number): void {
        this.ends.fill(undefined, index, this.getFlow(index).lastIndex + 1);
        this.pageStarts.clear();
        this.discardCount++;
    }

    private hasSpreads(): boolean {
        return this.geometry.isFixed && this.geometry.columnsPerPage === 2;
    }

    private getFlowKey(index: number): number {
        const chapterIndex = this.segments.starts[index]?.chapterIndex ?? NaN;
        return this.hasSpreads() ? Math.ceil(chapterIndex / 2) : chapterIndex;
    }
}
