import { TITLES_HIDDEN } from '@/core/appSettings';
import type { Core } from '@/core/core';
import { findLastOpenedBook } from '@/database/bookRepository';
import type { SystemServices } from '@/platform/system';
import type { WidgetServices } from '@/platform/widget';
import { createSerialQueue } from '@/utils/serialQueue';
import { createWidgetSnapshot } from './widgetSnapshot';

/** Longer than a page takes to read, since the system rations a widget's updates. */
export const READING_IDLE_DELAY_MS = 120_000;

export interface WidgetPublisher {
    start(): void;
    /** Resolves once every update that has been requested so far has ended. */
    waitUntilIdle(): Promise<void>;
}

/** Keeps the widget on the last opened book. An update that would change nothing is not sent. */
export function createWidgetPublisher(
    core: Core,
    { updateWidget, appLifecycle }: WidgetServices & Pick<SystemServices, 'appLifecycle'>,
): WidgetPublisher {
    const runSerially = createSerialQueue();
    let publishedJson: string | null = null;
    let isUpdateQueued = false;
    let cancelDelayedUpdate: (() => void) | undefined;

    async function publishSnapshot(): Promise<void> {
        isUpdateQueued = false;
        const book = await findLastOpenedBook(core.libraryDatabase);
        const snapshot = createWidgetSnapshot(book, core.preferences.get(TITLES_HIDDEN));
        const json = JSON.stringify(snapshot);
        if (json === publishedJson) return;
        await updateWidget(snapshot);
        publishedJson = json;
    }

    function requestUpdate(): void {
        cancelDelayedUpdate?.();
        if (isUpdateQueued) return;
        isUpdateQueued = true;
        // The user can do nothing about a failure, and the next request tries again.
        runSerially(publishSnapshot).catch(() => (publishedJson = null));
    }

    function handlePositionChange(): void {
        // Speech moves the position in the background, where timers do not run.
        if (appLifecycle.getState() !== 'active') return requestUpdate();
        cancelDelayedUpdate?.();
        cancelDelayedUpdate = core.clock.schedule(requestUpdate, READING_IDLE_DELAY_MS);
    }

    return {
        start() {
            core.libraryDatabase.subscribe((tables) => {
                if (tables.has('books')) requestUpdate();
                else if (tables.has('reading_positions')) handlePositionChange();
            });
            core.preferences.subscribe((key) => key === TITLES_HIDDEN.key && requestUpdate());
            appLifecycle.subscribe((state) => state !== 'active' && requestUpdate());
            requestUpdate();
        },
        waitUntilIdle: () => runSerially(async () => undefined),
    };
}
