import type { InputFile } from '@webview/protocol/converterCommands';
import type { ContentBatch } from '@webview/protocol/converterEvents';
import { AppError, getErrorCode } from '@/domain/errors';
import { performCall, type CallContext } from './appCalls';
import { createCancelledError } from './jobQueue';
import type { PageSession } from './pageSession';

export interface JobRun extends Omit<CallContext, 'scratchDirectory'> {
    readonly file: InputFile;
    readonly signal?: AbortSignal;
    onProgress?(fraction: number): void;
    /** Awaited after each batch is committed, while the page waits for its acknowledgement. */
    afterBatch?(batch: ContentBatch): Promise<void>;
}

/** The result of a job whose page was lost to another job that ran between its batches. */
export const INTERRUPTED = Symbol('interrupted');

/** Starts a job on the page and answers its calls until it ends. Returns its unvalidated result. */
export async function driveJob(session: PageSession, run: JobRun): Promise<unknown> {
    const { job, file, signal } = run;
    const { scratchDirectory } = session;
    let isStorageFull = false;

    session.sendCommand({
        type: 'run',
        job,
        file,
        scratchDirectory: { path: scratchDirectory, uri: run.core.files.getUri(scratchDirectory) },
    });

    for (;;) {
        const event = await session.receiveEvent(signal);
        if (event.type === 'success') return event.value;
        // A parser may report a failed write as damage to the file.
        if (event.type === 'failure')
            throw new AppError(isStorageFull ? 'storageFull' : event.code, event.message);
        if (event.type === 'progress') {
            run.onProgress?.(event.fraction);
            continue;
        }

        const { callId, call } = event;
        try {
            if (signal?.aborted) throw createCancelledError();
            const value = await performCall({ ...run, scratchDirectory }, call);
            if (call.name === 'storeBatch' && !session.isClosed()) {
                await run.afterBatch?.(call.batch);
                if (session.isClosed()) return INTERRUPTED;
            }
            session.sendCommand({ type: 'reply', callId, value });
        } catch (error) {
            const code = getErrorCode(error, 'conversionFailed');
            isStorageFull ||= code === 'storageFull';
            session.sendCommand({ type: 'rejection', callId, code, message: String(error) });
        }
    }
}
