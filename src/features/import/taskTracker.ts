import type { Core } from '@/core/core';
import { findBook } from '@/database/bookRepository';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { ConversionEvent } from './conversionQueue';
import type { ImportOutcome, ImportTask } from './importer';
import type { ImportStore } from './importStore';
import { isTransientError } from './runConversionJob';

/** A second attempt at the same source can succeed after one of these. */
const RETRYABLE_CODES: readonly ErrorCode[] = [
    'unknown',
    'storageFull',
    'fileUnreadable',
    'conversionFailed',
    'passwordRequired',
    'passwordIncorrect',
];

type ImportAttempt = (taskId: string) => Promise<ImportOutcome>;

/** Keeps the store's task list in step with the imports and their conversions. */
export interface TaskTracker {
    /** Lists a queued task and returns its id. */
    addTask(fileName: string): string;
    /** Never rejects. `taskId` need not be listed. */
    runTask(taskId: string, attempt: ImportAttempt, isRepeatable: boolean): Promise<ImportOutcome>;
    retryTask(taskId: string): void;
    clearFinishedTasks(): void;
    handleConversionEvent(event: ConversionEvent): void;
}

const QUEUED_STATE = {
    step: 'queued',
    progress: null,
    outcome: null,
    canRetry: false,
} satisfies Partial<ImportTask>;

export function createTaskTracker(
    core: Core,
    store: ImportStore,
    retryBook: (bookId: string, taskId: string) => Promise<ImportOutcome>,
): TaskTracker {
    const repeatableAttempts = new Map<string, ImportAttempt>();
    const taskIdsByBookId = new Map<string, string>();

    function recordOutcome(taskId: string, outcome: ImportOutcome): void {
        const canRetry =
            outcome.kind === 'failed' &&
            (outcome.failedBookId !== undefined ||
                (repeatableAttempts.has(taskId) && RETRYABLE_CODES.includes(outcome.errorCode)));
        if (!canRetry) repeatableAttempts.delete(taskId);
        store.tasks.update(taskId, { outcome, canRetry, progress: null });
    }

    async function runTask(taskId: string, attempt: ImportAttempt, isRepeatable: boolean) {
        if (isRepeatable) repeatableAttempts.set(taskId, attempt);
        const outcome = await attempt(taskId).catch((error: unknown): ImportOutcome => ({
            kind: 'failed',
            errorCode: getErrorCode(error),
        }));
        recordOutcome(taskId, outcome);
        if ('bookId' in outcome && store.tasks.get(taskId)) {
            if (outcome.kind !== 'duplicate') taskIdsByBookId.set(outcome.bookId, taskId);
            const book = await findBook(core.libraryDatabase, outcome.bookId).catch(() => null);
            store.tasks.update(taskId, { title: book?.title ?? null });
        }
        return outcome;
    }

    return {
        runTask,
        addTask(fileName) {
            const id = core.createId();
            store.tasks.set(id, { id, fileName, title: null, ...QUEUED_STATE });
            return id;
        },
        retryTask(taskId) {
            const outcome = store.tasks.get(taskId)?.outcome;
            if (outcome?.kind !== 'failed') return;
            const { failedBookId } = outcome;
            const attempt = failedBookId
                ? () => retryBook(failedBookId, taskId)
                : repeatableAttempts.get(taskId);
            if (!attempt) return;
            store.tasks.update(taskId, QUEUED_STATE);
            void runTask(taskId, attempt, false);
        },
        clearFinishedTasks() {
            for (const { id, outcome } of store.getState().tasks) {
                if (outcome === null || store.archives.get(id)) continue;
                store.tasks.delete(id);
                repeatableAttempts.delete(id);
            }
        },
        handleConversionEvent(event) {
            const taskId = taskIdsByBookId.get(event.bookId);
            if (taskId === undefined) return;
            if (event.kind === 'progress') {
                store.tasks.update(taskId, { step: 'converting', progress: event.fraction });
            } else if (event.errorCode === null || isTransientError(event.errorCode)) {
                store.tasks.update(taskId, { progress: null });
            } else {
                const { errorCode, bookId } = event;
                recordOutcome(taskId, { kind: 'failed', errorCode, failedBookId: bookId });
            }
        },
    };
}
