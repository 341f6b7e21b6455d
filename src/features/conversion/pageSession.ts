import type { ConverterCommand } from '@webview/protocol/converterCommands';
import { converterEventSchema, type ConverterEvent } from '@webview/protocol/converterEvents';
import type { Core } from '@/core/core';
import { AppError } from '@/domain/errors';
import { getTemporaryPath } from '@/domain/storagePaths';
import type { LocalPageHandle } from '@/platform/localPage';

/** How long the page may be silent during a job, counted in the foreground only. */
export const JOB_TIMEOUT_SECONDS = 90;
export const ABORT_TIMEOUT_SECONDS = 2;

/** One mount of the converter page, as its host sees it. */
export interface ConverterPage {
    readonly id: string;
    handleLoad(handle: Pick<LocalPageHandle, 'postMessage'>): void;
    handleMessage(message: string): void;
    handleCrash(): void;
}

export interface PageSession extends ConverterPage {
    readonly scratchDirectory: string;
    /** Commands sent before the page loads are delivered when it does. */
    sendCommand(command: ConverterCommand): void;
    /** Rejects, and closes the session, if the page crashes, times out or breaks the protocol. */
    receiveEvent(signal?: AbortSignal): Promise<ConverterEvent>;
    isClosed(): boolean;
    close(reason: string): void;
}

interface SessionOptions {
    isForeground(): boolean;
    onClose(): void;
}

export function createPageSession(core: Core, options: SessionOptions): PageSession {
    const id = core.createId();
    const unsentMessages: string[] = [];
    const unreadEvents: ConverterEvent[] = [];
    let pageHandle: Pick<LocalPageHandle, 'postMessage'> | null = null;
    let closeReason: string | null = null;
    let notifyReceiver = (): void => undefined;

    function close(reason: string): void {
        if (closeReason !== null) return;
        closeReason = reason;
        options.onClose();
        notifyReceiver();
    }

    // Counts ticks, not elapsed time: a suspended app must not find its timeout expired on resume.
    function startWatchdog(signal?: AbortSignal): () => void {
        let silentSeconds = 0;
        let cancelTick = core.clock.schedule(handleTick, 1000);
        function handleTick(): void {
            if (options.isForeground() || signal?.aborted) silentSeconds += 1;
            if (silentSeconds >= (signal?.aborted ? ABORT_TIMEOUT_SECONDS : JOB_TIMEOUT_SECONDS))
                close(`the converter page was silent for ${silentSeconds} seconds`);
            else cancelTick = core.clock.schedule(handleTick, 1000);
        }
        return () => cancelTick();
    }

    return {
        id,
        scratchDirectory: getTemporaryPath(id),
        handleLoad(handle) {
            if (pageHandle) return close('the converter page reloaded');
            pageHandle = handle;
            for (const message of unsentMessages.splice(0)) handle.postMessage(message);
        },
        handleMessage(message) {
            try {
                unreadEvents.push(converterEventSchema.parse(JSON.parse(message)));
                notifyReceiver();
            } catch (error) {
                close(`the converter page sent an invalid message: ${String(error)}`);
            }
        },
        handleCrash: () => close('the converter page crashed'),
        sendCommand(command) {
            if (closeReason !== null) return;
            if (pageHandle) pageHandle.postMessage(JSON.stringify(command));
            else unsentMessages.push(JSON.stringify(command));
        },
        async receiveEvent(signal) {
            for (;;) {
                if (closeReason !== null) throw new AppError('conversionFailed', closeReason);
                const event = unreadEvents.shift();
                if (event) return event;
                const stopWatchdog = startWatchdog(signal);
                await new Promise<void>((resolve) => (notifyReceiver = resolve));
                stopWatchdog();
            }
        },
        isClosed: () => closeReason !== null,
        close,
    };
}
