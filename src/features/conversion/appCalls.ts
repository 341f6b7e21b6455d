import type { ConverterJob } from '@webview/protocol/converterCommands';
import { PART_SIZE } from '@webview/protocol/converterLimits';
import type { AppCall } from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import type { ArchiveServices } from '@/platform/archives';
import type { StoreBatch } from './batchStore';
import { extractZipEntry, listZip } from './nativeZip';

export interface CallContext {
    readonly core: Core;
    readonly services: ArchiveServices;
    readonly job: ConverterJob;
    readonly scratchDirectory: string;
    readonly storeBatch?: StoreBatch;
}

function isFileInDirectory(path: string, directory: string): boolean {
    return path.startsWith(`${directory}/`) && /^\w[\w.-]*$/.test(path.slice(directory.length + 1));
}

function isJobOutput(path: string, job: ConverterJob): boolean {
    switch (job.kind) {
        case 'inspect':
            return false;
        case 'convert':
            return isFileInDirectory(path, job.resourceDirectory);
        case 'extract':
            return job.entries.some((entry) => entry.outputPath === path);
        case 'render':
            return job.pages.some((page) => page.outputPath === path);
    }
}

/** The page parses untrusted files, so it may change only its scratch files and the job's output. */
function assertWritable({ job, scratchDirectory }: CallContext, path: string): void {
    if (!isFileInDirectory(path, scratchDirectory) && !isJobOutput(path, job))
        throw new Error(`path "${path}" is not an output of the ${job.kind} job`);
}

/** Does what the page asked for, and returns the value of the reply. */
export async function performCall(context: CallContext, call: AppCall): Promise<unknown> {
    const { core, services } = context;
    switch (call.name) {
        case 'storeBatch':
            for (const file of call.batch.files) assertWritable(context, file.path);
            return context.storeBatch?.(call.batch);
        case 'writeFile': {
            const { path, base64, append } = call.file;
            assertWritable(context, path);
            return core.files.writeBase64(path, base64, { append });
        }
        case 'removeFile':
            assertWritable(context, call.path);
            return core.files.remove(call.path);
        case 'writePart': {
            assertWritable(context, call.outputPath);
            const bytes = await core.files.readBytes(
                call.path,
                call.partIndex * PART_SIZE,
                PART_SIZE,
            );
            // The 7-Zip worker polls for the part, and must never find it half written.
            await core.files.write(`${call.outputPath}.partial`, bytes);
            return core.files.moveFile(`${call.outputPath}.partial`, call.outputPath);
        }
        case 'listZip':
            return listZip(services, call.path);
        case 'extractZip':
            assertWritable(context, call.outputPath);
            return extractZipEntry(core, services, call);
    }
}
