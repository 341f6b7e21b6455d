import { reportError } from './appConnection';
import { LayoutDisposedError } from './layout/bookLayout';

/** Reports a failure of `task` to the app, unless it ended only because its layout was replaced. */
export function runTask(task: Promise<unknown>): void {
    task.catch((error: unknown) => {
        if (!(error instanceof LayoutDisposedError)) reportError(error);
    });
}
