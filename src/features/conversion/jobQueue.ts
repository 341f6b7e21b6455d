import { AppError } from '@/domain/errors';
import { createSerialQueue } from '@/utils/serialQueue';

/** Runs one job at a time. A queued job whose `signal` aborts rejects at once and never runs. */
export interface JobQueue {
    /** Runs `job` ahead of queued long jobs, or when the running long job yields. */
    runShortJob<Result>(job: () => Promise<Result>, signal?: AbortSignal): Promise<Result>;
    /** `yieldToShortJobs` first waits for `pause`, but only until a short job is queued. */
    runLongJob<Result>(
        job: (yieldToShortJobs: (pause?: Promise<void>) => Promise<void>) => Promise<Result>,
        signal?: AbortSignal,
    ): Promise<Result>;
}

export function createCancelledError(): AppError {
    return new AppError('cancelled', 'the signal of the job was aborted');
}

/** Gives `schedule` a function that starts `job` and never rejects. Returns the job's result. */
function deferJob<Result>(
    job: () => Promise<Result>,
    signal: AbortSignal | undefined,
    schedule: (startJob: () => Promise<void>) => void,
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const rejectQueuedJob = (): void => reject(createCancelledError());
        if (signal?.aborted) return rejectQueuedJob();
        signal?.addEventListener('abort', rejectQueuedJob);
        schedule(async () => {
            signal?.removeEventListener('abort', rejectQueuedJob);
            if (!signal?.aborted) await job().then(resolve, reject);
        });
    });
}

export function createJobQueue(): JobQueue {
    const enqueue = createSerialQueue();
    const shortJobs: (() => Promise<void>)[] = [];
    let endPause = (): void => undefined;

    async function runShortJobs(): Promise<void> {
        for (const startJob of shortJobs.splice(0)) await startJob();
    }

    async function yieldToShortJobs(pause?: Promise<void>): Promise<void> {
        if (pause && shortJobs.length === 0)
            await Promise.race([pause, new Promise<void>((resolve) => (endPause = resolve))]);
        await runShortJobs();
    }

    return {
        runShortJob: (job, signal) =>
            deferJob(job, signal, (startJob) => {
                shortJobs.push(startJob);
                endPause();
                void enqueue(runShortJobs);
            }),
        runLongJob: (job, signal) =>
            deferJob(
                () => job(yieldToShortJobs),
                signal,
                (startJob) => void enqueue(() => runShortJobs().then(startJob)),
            ),
    };
}
