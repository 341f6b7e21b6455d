import type { Segment } from '@/domain/content';
import { compareLocators, serializeLocator, type Locator } from '@/domain/locator';
import type { BookOutline, SegmentBatch } from '../../protocol/readerCommands';
import { sendToApp } from '../appConnection';
import { findFirstIndex } from '../binarySearch';

const RETAINED_NEIGHBOR_COUNT = 4;

/** The segments of the book, indexed from 0 in reading order and fetched from the app on demand. */
export class SegmentStore {
    /** Where each converted segment starts. */
    starts: Locator[] = [];
    isComplete = false;
    private chapterCount = 0;
    private focusIndex = 0;
    private readonly segments = new Map<number, Promise<Segment>>();
    private readonly resolvers = new Map<string, (segment: Segment) => void>();

    setOutline({ isComplete, segmentOffsets }: BookOutline): void {
        this.isComplete = isComplete;
        this.chapterCount = segmentOffsets.length;
        this.starts = segmentOffsets.flatMap((offsets, chapterIndex) =>
            offsets.map((offset) => ({ chapterIndex, offset })),
        );
    }

    /** False while the chapter of `locator` has yet to convert. */
    canShow(locator: Locator): boolean {
        const isConverted = this.isComplete || locator.chapterIndex < this.chapterCount;
        return isConverted && this.starts.length > 0;
    }

    /** Returns the index of the segment that contains `locator`, or of the nearest one. */
    findIndex(locator: Locator): number {
        const nextIndex = findFirstIndex(
            this.starts.length,
            (index) => compareLocators(this.starts[index]!, locator) > 0,
        );
        return Math.max(0, nextIndex - 1);
    }

    addSegments(segments: SegmentBatch['segments']): void {
        for (const segment of segments) {
            const start = { chapterIndex: segment.chapterIndex, offset: segment.startOffset };
            const key = serializeLocator(start);
            const resolve = this.resolvers.get(key);
            if (resolve) resolve(segment);
            else this.segments.set(this.findIndex(start), Promise.resolve(segment));
            this.resolvers.delete(key);
        }
    }

    /** Asks the app, in one message, for the segments in the inclusive range that are not here. */
    request(firstIndex: number, lastIndex: number): void {
        const locators: Locator[] = [];
        for (let index = firstIndex; index <= lastIndex; index++) {
            const start = this.starts[index];
            if (!start || this.segments.has(index)) continue;
            locators.push(start);
            const key = serializeLocator(start);
            this.segments.set(index, new Promise((resolve) => this.resolvers.set(key, resolve)));
        }
        if (locators.length > 0) sendToApp({ type: 'segmentRequest', locators });
    }

    /** Returns a segment, and keeps it in memory only if it is near the reading position. */
    async load(index: number): Promise<Segment> {
        this.request(index, index);
        const segment = await this.segments.get(index)!;
        this.evictIfDistant(index);
        return segment;
    }

    setFocus(focusIndex: number): void {
        if (focusIndex === this.focusIndex) return;
        this.focusIndex = focusIndex;
        for (const index of this.segments.keys()) this.evictIfDistant(index);
    }

    private evictIfDistant(index: number): void {
        const isPending = this.resolvers.has(serializeLocator(this.starts[index]!));
        const isDistant = Math.abs(index - this.focusIndex) > RETAINED_NEIGHBOR_COUNT;
        if (isDistant && !isPending) this.segments.delete(index);
    }
}
