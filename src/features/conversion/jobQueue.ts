import { AppError } from '@/domain/errors';
import { createSerialQueue } from '@/utils/serialQueue';

/** Runs one job at a time. A queued job whose `signal` aborts rejects at once and never runs. */
export interface JobQueue {
    /** Runs `job` ahead of queued long jobs, or when the running long job yields. */
    runShortJob<Result>(job: () => Promise<Result>, signal?: AbortSignal): Promise<Result>;
    runLongJob<Result>(
        job: (yieldToShortJobs: () => Promise<void>) => Promise<Result>,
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

    async function runShortJobs(): Promise<void> {
        for (const startJob of shortJobs.splice(0)) await startJob();
    }

    return {
        runShortJob: (job, signal) =>
            deferJob(job, signal, (startJob) => {
                shortJobs.push(startJob);
                void enqueue(runShortJobs);
            }),
        runLongJob: (job, signal) =>
            deferJob(
                () => job(runShortJobs),
                signal,
                (startJob) => void enqueue(() => runShortJobs().then(startJob)),
            ),
    };
}
