import type { ContentBatch } from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import { removeConvertedOutput } from '@/core/removeContent';
import { insertChapters } from '@/database/chapterRepository';
import { completeContent, insertContent } from '@/database/contentRepository';
import { insertSegments } from '@/database/segmentRepository';
import { insertStylesheets } from '@/database/stylesheetRepository';
import { insertTextChunks } from '@/database/textChunkRepository';
import { CONVERTER_VERSION } from './converterVersion';

export type StoreBatch = (batch: ContentBatch) => Promise<void>;

/** Returns a function that commits each batch. A batch with a header replaces earlier output. */
export function createBatchStore(core: Core, contentId: string): StoreBatch {
    let bookNumber: number | null = null;

    return async ({ header, files, stylesheets, segments, chunks, chapters, toc }) => {
        if (header) await removeConvertedOutput(core, contentId);
        for (const { path, base64, append } of files)
            await core.files.writeBase64(path, base64, { append });

        await core.contentDatabase.runTransaction(async (transaction) => {
            if (header) {
                const content = { ...header, contentId, converterVersion: CONVERTER_VERSION };
                bookNumber = await insertContent(transaction, content);
            }
            if (bookNumber === null)
                throw new Error(`the first batch of contentId ${contentId} has no header`);
            await insertStylesheets(transaction, bookNumber, stylesheets);
            await insertSegments(transaction, bookNumber, segments);
            await insertTextChunks(transaction, bookNumber, chunks);
            await insertChapters(transaction, bookNumber, chapters);
            if (toc) await completeContent(transaction, contentId, toc);
        });
    };
}
