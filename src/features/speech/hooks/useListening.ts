import { useEffect } from 'react';
import { showErrorToast, showToast } from '@/components/toast';
import type { Book } from '@/domain/book';
import type { Locator, LocatorRange } from '@/domain/locator';
import { i18n } from '@/i18n/i18n';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { SpeechEvent } from '../speechState';
import { useSpeechState } from './useSpeechState';

/** The height that the listen bar takes from the page while it shows. */
export const LISTEN_BAR_HEIGHT = 64;

export interface Listening {
    /** True from `start` until the listen bar is closed, paused or not. */
    readonly isActive: boolean;
    readonly spokenRange: LocatorRange | null;
    /** Speaks from the sentence at `locator`, or tells the user why this book cannot be spoken. */
    start(locator: Locator): void;
}

function showSpeechEvent(event: SpeechEvent): void {
    if ('error' in event) showErrorToast(event.error);
    else showToast(i18n.t(`speech:notices.${event.notice}`), { tone: 'info' });
}

/** Speech for the open book. It saves the position itself, and stops when the reader closes. */
export function useListening({ id: bookId }: Book): Listening {
    const { speechPlayer, services } = useRuntime();
    const state = useSpeechState(bookId);
    // Someone who sets the sleep timer wants the screen to go dark.
    const shouldStayAwake = state?.status === 'playing' && state.sleepTimer === null;

    useEffect(() => speechPlayer.subscribeToEvents(showSpeechEvent), [speechPlayer]);
    useEffect(() => () => speechPlayer.stop(bookId), [speechPlayer, bookId]);
    useEffect(
        () => (shouldStayAwake ? services.keepScreenAwake() : undefined),
        [services, shouldStayAwake],
    );

    return {
        isActive: state !== null,
        spokenRange: state?.range ?? null,
        start: (locator) => void speechPlayer.speakBook(bookId, locator),
    };
}
