import type { Core } from '@/core/core';
import {
    findConversionJob,
    findNextConversionJob,
    type ConversionJob,
} from '@/database/conversionJobRepository';
import { isContentReferenced } from '@/database/importRepository';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Converter } from '@/features/conversion/converter';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { COVER_DELAY_MS, createCoverWriter } from './deferredCover';
import { runConversionJob } from './runConversionJob';

/** How long a running job may continue once other work waits for the converter. */
export const PREEMPTION_DELAY_MS = 250;

/** How long a job pauses once its book is opened, so that the reader page starts on an idle CPU. */
export const READER_START_PAUSE_MS = 200;

export type ConversionEvent = { readonly bookId: string } & (
    | { readonly kind: 'progress'; readonly fraction: number }
    | { readonly kind: 'ended'; readonly errorCode: ErrorCode | null }
);

/** Runs one conversion at a time: requested jobs, then updates, then the stored jobs in order. */
export interface ConversionQueue {
    /** Runs the stored jobs. Call it after adding one. */
    resume(): void;
    /** Runs the stored job of `contentId` before all others. Resolves at once if there is none. */
    runJobFirst(contentId: string): Promise<void>;
    /** Runs `task`, which converts a file, before the jobs that nobody has requested. */
    runBeforeJobs<Result>(task: () => Promise<Result>): Promise<Result>;
    /** Writes a deferred cover shortly. If that fails, the book's conversion job writes it. */
    scheduleCover(contentId: string): void;
    subscribe(listener: (event: ConversionEvent) => void): Unsubscribe;
    waitUntilIdle(): Promise<void>;
}

interface Waiter {
    resolve(): void;
    reject(error: unknown): void;
}

export function createConversionQueue(core: Core, converter: Converter): ConversionQueue {
    const { libraryDatabase, clock } = core;
    const writeCover = createCoverWriter(core, converter);
    const events = createEmitter<ConversionEvent>();
    /** By `contentId`. The last key is the newest request, which is the book on screen. */
    const waiters = new Map<string, Waiter[]>();
    const tasks: (() => Promise<void>)[] = [];
    /** Jobs that failed in this run and stay stored, such as one that ran out of space. */
    const deferredContentIds = new Set<string>();
    let runningJob: { contentId: string; controller: AbortController } | null = null;
    let worker: Promise<void> | null = null;
    let hasNewWork = false;

    const getRequestedContentId = (): string | undefined => [...waiters.keys()].at(-1);

    function takeWaiters(contentId: string): Waiter[] {
        const contentWaiters = waiters.get(contentId) ?? [];
        waiters.delete(contentId);
        return contentWaiters;
    }

    function isBlockingOtherWork(contentId: string): boolean {
        const requestedContentId = getRequestedContentId();
        return requestedContentId ? requestedContentId !== contentId : tasks.length > 0;
    }

    function schedulePreemption(): void {
        const job = runningJob;
        if (!job || !isBlockingOtherWork(job.contentId)) return;
        clock.schedule(() => {
            if (runningJob === job && isBlockingOtherWork(job.contentId)) job.controller.abort();
        }, PREEMPTION_DELAY_MS);
    }

    /** Returns a function that pauses once: on its first call after `contentId` is requested. */
    function createReaderStartPause(contentId: string): () => Promise<void> {
        let hasPaused = false;
        return async () => {
            if (hasPaused || !waiters.has(contentId)) return;
            hasPaused = true;
            await new Promise<void>((resolve) => clock.schedule(resolve, READER_START_PAUSE_MS));
        };
    }

    async function runJob(job: ConversionJob): Promise<void> {
        const { contentId, bookId } = job;
        const controller = new AbortController();
        runningJob = { contentId, controller };
        schedulePreemption();
        const unsubscribe = libraryDatabase.subscribe((changedTables) => {
            if (!changedTables.has('books')) return;
            isContentReferenced(libraryDatabase, contentId).then(
                (isReferenced) => isReferenced || controller.abort(),
                () => controller.abort(),
            );
        });
        let errorCode: ErrorCode | null = null;
        try {
            await runConversionJob(core, converter, job, {
                signal: controller.signal,
                onProgress: (fraction) => events.emit({ kind: 'progress', bookId, fraction }),
                afterChapters: createReaderStartPause(contentId),
                writeCover,
            });
            takeWaiters(contentId).forEach((waiter) => waiter.resolve());
        } catch (error) {
            errorCode = controller.signal.aborted ? 'cancelled' : getErrorCode(error);
            if (!controller.signal.aborted) {
                deferredContentIds.add(contentId);
                takeWaiters(contentId).forEach((waiter) => waiter.reject(error));
            }
        }
        unsubscribe();
        runningJob = null;
        events.emit({ kind: 'ended', bookId, errorCode });
    }

    async function runRequestedJob(contentId: string): Promise<void> {
        try {
            const job = await findConversionJob(libraryDatabase, contentId);
            if (job) await runJob(job);
            else takeWaiters(contentId).forEach((waiter) => waiter.resolve());
        } catch (error) {
            takeWaiters(contentId).forEach((waiter) => waiter.reject(error));
        }
    }

    /** Returns false if there was nothing to run. */
    async function runNextItem(): Promise<boolean> {
        hasNewWork = false;
        const requestedContentId = getRequestedContentId();
        if (requestedContentId) {
            await runRequestedJob(requestedContentId);
        } else if (tasks.length > 0) {
            await tasks.shift()?.();
        } else {
            const job = await findNextConversionJob(libraryDatabase, [...deferredContentIds]).catch(
                () => null,
            );
            if (!job) return false;
            if (!hasNewWork) await runJob(job);
        }
        return true;
    }

    async function runItems(): Promise<void> {
        let shouldContinue = true;
        while (shouldContinue) shouldContinue = (await runNextItem()) || hasNewWork;
        worker = null;
    }

    function resume(): void {
        hasNewWork = true;
        schedulePreemption();
        worker ??= Promise.resolve().then(runItems);
    }

    // Output that changes while no job runs was deleted with its book, which frees space.
    core.contentDatabase.subscribe((changedTables) => {
        if (!changedTables.has('contents') || worker || deferredContentIds.size === 0) return;
        deferredContentIds.clear();
        resume();
    });

    return {
        resume,
        runJobFirst: (contentId) =>
            new Promise((resolve, reject) => {
                waiters.set(contentId, [...takeWaiters(contentId), { resolve, reject }]);
                resume();
            }),
        runBeforeJobs: (task) =>
            new Promise((resolve, reject) => {
                tasks.push(() => Promise.resolve().then(task).then(resolve, reject));
                resume();
            }),
        scheduleCover: (contentId) =>
            void clock.schedule(
                () => void writeCover(contentId).catch(console.warn),
                COVER_DELAY_MS,
            ),
        subscribe: events.subscribe,
        waitUntilIdle: async () => void (await worker),
    };
}
