import type { ConversionResult } from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import { removeConvertedOutput } from '@/core/removeContent';
import { isContentReferenced } from '@/database/importRepository';
import type { BookFormat } from '@/domain/formats';
import type { ImportContext } from './importContext';
import type { StagedFile } from './stageFile';

/** Converts a file before any book refers to it. Call `removeUnusedOutput` when its import ends. */
export function convertStagedFile(
    { converter, conversionQueue, reportProgress }: ImportContext,
    { path, fileName, contentId }: StagedFile,
    format: BookFormat,
): Promise<ConversionResult> {
    const onProgress = (fraction: number) => reportProgress('converting', fraction);
    return conversionQueue.runBeforeJobs(() =>
        converter.convertBook({ path, fileName, format, contentId, onProgress }),
    );
}

export async function removeUnusedOutput(core: Core, contentId: string): Promise<void> {
    if (await isContentReferenced(core.libraryDatabase, contentId)) return;
    await removeConvertedOutput(core, contentId);
}
