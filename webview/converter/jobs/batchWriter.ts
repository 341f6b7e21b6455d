import type { ContentBatch, ContentHeader } from '@webview/protocol/converterEvents';
import type { TocEntry } from '@/domain/content';
import { callApp, sendEvent } from '../appClient';

type RowKind = Exclude<keyof ContentBatch, 'header' | 'toc'>;

export interface BatchWriter {
    /** `size` estimates the row's length in a message. A full batch is sent before this resolves. */
    add<Kind extends RowKind>(
        kind: Kind,
        row: ContentBatch[Kind][number],
        size: number,
    ): Promise<void>;
    /** Sends the batch if it is due. The first chapter is always due. */
    endChapter(): Promise<void>;
    complete(toc: TocEntry[]): Promise<void>;
}

const MAX_BATCH_SIZE = 900_000;
// The reader waits for the opening chapters, so the interval between batches starts short.
const MIN_INTERVAL_MS = 15;
const MAX_INTERVAL_MS = 500;

function createEmptyBatch(): ContentBatch {
    return { files: [], stylesheets: [], segments: [], chunks: [], chapters: [] };
}

/** Stores `header` at once, so that a book of pages opens while its first chapter converts. */
export async function startBatchWriter(header: ContentHeader): Promise<BatchWriter> {
    let batch: ContentBatch = { ...createEmptyBatch(), header };
    let batchSize = 0;
    let convertedChapterCount = 0;
    let intervalMs = MIN_INTERVAL_MS;
    let dueAt = 0;

    async function sendBatch(): Promise<void> {
        const fullBatch = batch;
        batch = createEmptyBatch();
        batchSize = 0;
        await callApp({ name: 'storeBatch', batch: fullBatch });
        sendEvent({ type: 'progress', fraction: convertedChapterCount / header.chapterCount });
    }

    await sendBatch();
    return {
        async add(kind, row, size) {
            (batch[kind] as (typeof row)[]).push(row);
            batchSize += size;
            if (batchSize >= MAX_BATCH_SIZE) await sendBatch();
        },
        async endChapter() {
            convertedChapterCount += 1;
            const isLastChapter = convertedChapterCount === header.chapterCount;
            if (isLastChapter || performance.now() < dueAt) return;
            await sendBatch();
            dueAt = performance.now() + intervalMs;
            intervalMs = Math.min(intervalMs * 2, MAX_INTERVAL_MS);
        },
        complete(toc) {
            batch.toc = toc;
            return sendBatch();
        },
    };
}
