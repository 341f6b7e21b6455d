import type { BookLayout } from './bookLayout';
import { waitForIdle } from './idleScheduler';

export interface PageCounterOptions {
    /** The segment at the reading position, whose flow is counted first. */
    getCurrentIndex(): number;
    /** Called when the flow at the reading position is counted, and again when the book is. */
    onProgress(): void;
}

/** Measures every converted segment that has no measurement, one per idle task. */
export async function countPagesInIdleTime(
    layout: BookLayout,
    { getCurrentIndex, onProgress }: PageCounterOptions,
): Promise<void> {
    const { pagination, segments } = layout;
    if (pagination.findUnmeasured(0, segments.starts.length - 1) === null) return;
    let reportedFlowEnd = pagination.getEnd(pagination.getFlow(getCurrentIndex()).lastIndex);
    for (;;) {
        await layout.guard(waitForIdle());
        const { firstIndex, lastIndex } = pagination.getFlow(getCurrentIndex());
        if (await layout.measureNext(firstIndex, lastIndex)) continue;
        if (!(await layout.measureNext(0, segments.starts.length - 1))) return onProgress();
        if (pagination.getEnd(lastIndex) !== reportedFlowEnd) {
            reportedFlowEnd = pagination.getEnd(lastIndex);
            onProgress();
        }
    }
}
