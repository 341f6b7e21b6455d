import type { Locator } from '@/domain/locator';
import { countColumns, FLOW_START, type FlowPoint } from './columnLayout';
import type { PageGeometry } from './pageGeometry';

/** Consecutive segments that start on a new page: a chapter, or a spread of fixed-layout pages. */
export interface Flow {
    readonly firstIndex: number;
    readonly lastIndex: number;
}

type StoredPoint = [column: number, extent: number, margin: number];

/**
 * Where each segment ends in one layout. A segment starts where the previous one of its flow ends,
 * so pages break as if the whole chapter were laid out at once.
 */
export class Pagination {
    private ends: (FlowPoint | undefined)[] = [];

    constructor(
        private readonly segments: { readonly starts: readonly Locator[] },
        private readonly geometry: Pick<PageGeometry, 'isFixed' | 'columnsPerPage'>,
        measurements = '[]',
    ) {
        this.ends = (JSON.parse(measurements) as (StoredPoint | null)[]).map((point) =>
            point ? { column: point[0], extent: point[1], margin: point[2] } : undefined,
        );
    }

    serialize(): string {
        return JSON.stringify(this.ends.map((end) => end && [end.column, end.extent, end.margin]));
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
        }
        this.ends[index] = end;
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
