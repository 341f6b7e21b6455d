import type { ConverterJob } from '@webview/protocol/converterCommands';
import { LARGE_FILE_SIZE } from '@webview/protocol/converterLimits';
import {
    conversionResultSchema,
    inspectionSchema,
    type ContentBatch,
} from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import { AppError, getErrorCode } from '@/domain/errors';
import { getResourceDirectory } from '@/domain/storagePaths';
import type { ArchiveServices } from '@/platform/archives';
import { createBatchStore } from './batchStore';
import type { Converter, ConverterInput } from './converter';
import { driveJob, INTERRUPTED, type JobRun } from './driveJob';
import { createCancelledError, createJobQueue } from './jobQueue';
import { createPageMount, type ConverterHostPort } from './pageMount';

export interface HostedConverter extends Converter {
    readonly host: ConverterHostPort;
}

type JobHooks = Pick<JobRun, 'onProgress' | 'storeBatch' | 'afterBatch'>;

function toAppError(error: unknown): AppError {
    if (error instanceof AppError) return error;
    return new AppError(getErrorCode(error, 'conversionFailed'), String(error));
}

export function createConverter(core: Core, services: ArchiveServices): HostedConverter {
    const mount = createPageMount(core);
    const queue = createJobQueue();

    async function runJob(
        { path, fileName, contentId, password, signal }: ConverterInput,
        job: ConverterJob,
        hooks: JobHooks = {},
    ): Promise<unknown> {
        try {
            const size = await core.files.getFileSize(path);
            if (size === null) throw new AppError('fileMissing', `no file exists at ${path}`);
            if (size === 0) throw new AppError('fileEmpty', `${fileName} has a size of 0`);
            const uri = core.files.getUri(path);
            const file = { path, uri, name: fileName, size, contentId, password };
            const result = await mount.runOnPage(
                (session) => driveJob(session, { ...hooks, core, services, job, file, signal }),
                size > LARGE_FILE_SIZE && job.kind !== 'render',
            );
            if (signal?.aborted) throw createCancelledError();
            return result;
        } catch (error) {
            if (signal?.aborted) throw createCancelledError();
            throw toAppError(error);
        }
    }

    function writeCover(path: string, base64: string): Promise<void> {
        return core.files.writeBase64(path, base64).catch((error: unknown) => {
            throw toAppError(error);
        });
    }

    function runShortJob(
        input: ConverterInput,
        job: ConverterJob,
        hooks?: JobHooks,
    ): Promise<unknown> {
        return queue.runShortJob(() => runJob(input, job, hooks), input.signal);
    }

    return {
        host: mount,
        async inspectFile(request) {
            const { coverPath } = request;
            const inspection = inspectionSchema.parse(
                await runShortJob(request, {
                    kind: 'inspect',
                    readsCover: coverPath !== undefined,
                }),
            );
            if (inspection.kind === 'archive') return inspection;
            const { coverBase64, ...details } = inspection;
            if (coverPath && coverBase64) await writeCover(coverPath, coverBase64);
            return { ...details, hasCover: Boolean(coverBase64) };
        },
        convertBook(request) {
            const { format, contentId, onProgress, afterChapters, signal } = request;
            const resourceDirectory = getResourceDirectory(contentId);
            const job = { kind: 'convert', format, resourceDirectory } as const;
            return queue.runLongJob(async (yieldToShortJobs) => {
                function afterBatch({ chapters, toc }: ContentBatch): Promise<void> {
                    return yieldToShortJobs(
                        chapters.length > 0 && !toc ? afterChapters?.() : undefined,
                    );
                }

                for (;;) {
                    const storeBatch = createBatchStore(core, contentId);
                    const result = await runJob(request, job, {
                        storeBatch,
                        afterBatch,
                        onProgress,
                    });
                    if (result !== INTERRUPTED) return conversionResultSchema.parse(result);
                }
            }, signal);
        },
        async extractArchiveEntries(request) {
            const { entries, onProgress } = request;
            await runShortJob(request, { kind: 'extract', entries: [...entries] }, { onProgress });
        },
        async renderPages(request) {
            const { format, pages } = request;
            await runShortJob(request, { kind: 'render', format, pages: [...pages] });
        },
    };
}
