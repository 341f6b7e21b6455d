import { reportError } from './appConnection';
import { LayoutDisposedError } from './layout/bookLayout';

/** Reports a failure of `task` to the app, unless it ended only because its layout was replaced. */
export function runTask(task: Promise<unknown>): void {
    task.catch((error: unknown) => {
        if (!(error instanceof LayoutDisposedError)) reportError(error);
    });
}

/** Runs tasks one at a time. A failure reaches that task's caller and does not block the next. */
export class TaskQueue {
    private lastTask: Promise<unknown> = Promise.resolve();

    add(task: () => Promise<void>): Promise<void> {
        const result = this.lastTask.then(task, task);
        this.lastTask = result;
        return result;
    }
}
