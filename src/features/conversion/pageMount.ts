import type { Core } from '@/core/core';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createPageSession, type ConverterPage, type PageSession } from './pageSession';

export const IDLE_UNMOUNT_DELAY_MS = 120_000;

/** What the component or tool that shows the converter page needs. */
export interface ConverterHostPort {
    /** Returns the page to mount, or null while none is needed. */
    getPage(): ConverterPage | null;
    subscribe(listener: () => void): Unsubscribe;
    /** The system may suspend the page in the background, so the watchdog pauses there. */
    setForeground(isForeground: boolean): void;
    /** Unmounts the page now, which fails a running job. The next job mounts a new page. */
    unmountPage(): void;
}

export interface PageMount extends ConverterHostPort {
    /** Runs `task` on the mounted page. `remountsAfter` releases the memory of a large job. */
    runOnPage<Result>(
        task: (session: PageSession) => Promise<Result>,
        remountsAfter: boolean,
    ): Promise<Result>;
}

export function createPageMount(core: Core): PageMount {
    const changes = createEmitter();
    let session: PageSession | null = null;
    let isForeground = true;
    let taskCount = 0;
    let needsRemount = false;
    let cancelIdleUnmount = (): void => undefined;

    // Whatever remains after a failure is removed with the temporary directory at the next launch.
    function removeScratchFiles({ scratchDirectory }: PageSession): Promise<void> {
        return core.files.remove(scratchDirectory).catch(() => undefined);
    }

    function mountPage(): PageSession {
        const newSession = createPageSession(core, {
            isForeground: () => isForeground,
            onClose() {
                session = null;
                needsRemount = false;
                cancelIdleUnmount();
                changes.emit();
                void removeScratchFiles(newSession);
            },
        });
        session = newSession;
        changes.emit();
        return newSession;
    }

    function unmountPage(): void {
        session?.close('the converter page was unmounted');
    }

    return {
        getPage: () => session,
        subscribe: changes.subscribe,
        setForeground: (value) => void (isForeground = value),
        unmountPage,
        async runOnPage(task, remountsAfter) {
            cancelIdleUnmount();
            const taskSession = session ?? mountPage();
            needsRemount ||= remountsAfter;
            taskCount += 1;
            try {
                return await task(taskSession);
            } finally {
                taskCount -= 1;
                if (taskCount === 0 && needsRemount) unmountPage();
                else if (taskCount === 0 && session)
                    cancelIdleUnmount = core.clock.schedule(unmountPage, IDLE_UNMOUNT_DELAY_MS);
                if (taskSession.isClosed()) await removeScratchFiles(taskSession);
            }
        },
    };
}
