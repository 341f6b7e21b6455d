import type { Locator } from '@/domain/locator';
import { countColumns, FLOW_START, type FlowPoint } from './columnLayout';
import type { PageGeometry } from './pageGeometry';

/** Consecutive segments that start on a new page: a chapter, or a spread of fixed-layout pages. */
export interface Flow {
    readonly firstIndex: number;
    readonly lastIndex: number;
}

export interface PageStart {
    /** From 0 at the start of the flow. */
    readonly pageIndex: number;
    /** The offset of the page's first character in its segment. */
    readonly offset: number;
}

type StoredSegment = [column: number, extent: number, margin: number, pageStarts?: PageStart[]];

/** Page starts are kept for this many segments on each side of the latest one. */
const RETAINED_NEIGHBOR_COUNT = 4;

/**
 * Where each segment ends in one layout. A segment starts where the previous one of its flow ends,
 * so pages break as if the whole chapter were laid out at once.
 */
export class Pagination {
    private readonly ends: (FlowPoint | undefined)[] = [];
    private readonly pageStarts = new Map<number, readonly PageStart[]>();

    constructor(
        private readonly segments: { readonly starts: readonly Locator[] },
        private readonly geometry: Pick<PageGeometry, 'isFixed' | 'columnsPerPage'>,
        measurements = '[]',
    ) {
        (JSON.parse(measurements) as (StoredSegment | null)[]).forEach((stored, index) => {
            if (!stored) return;
            const [column, extent, margin, pageStarts] = stored;
            this.ends[index] = { column, extent, margin };
            if (pageStarts) this.pageStarts.set(index, pageStarts);
        });
    }

    serialize(): string {
        const segments = this.ends.map((end, index) => {
            const pageStarts = this.pageStarts.get(index);
            return end && [end.column, end.extent, end.margin, ...(pageStarts ? [pageStarts] : [])];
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
            this.ends.fill(undefined, index, this.getFlow(index).lastIndex + 1);
            this.pageStarts.clear();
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

    discardPageStarts(): void {
        this.pageStarts.clear();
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
        for (let index = 0; index < endIndex; index++) {
            const end = this.ends[index];
            if (!end) return null;
            const endsFlow = this.getFlowKey(index + 1) !== this.getFlowKey(index);
            if (endsFlow) pageCount += this.countPages(end);
        }
        return pageCount;
    }

    private hasSpreads(): boolean {
        return this.geometry.isFixed && this.geometry.columnsPerPage === 2;
    }

    private getFlowKey(index: number): number {
        const chapterIndex = this.segments.starts[index]?.chapterIndex ?? NaN;
        return this.hasSpreads() ? Math.ceil(chapterIndex / 2) : chapterIndex;
    }
}
