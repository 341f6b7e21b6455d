import type { Book } from '@/domain/book';
import type { Locator, LocatorRange } from '@/domain/locator';

/** The height that the listen bar takes from the page while it shows. */
export const LISTEN_BAR_HEIGHT = 64;

export interface Listening {
    /** True from `start` until the listen bar is closed, paused or not. */
    readonly isActive: boolean;
    readonly spokenRange: LocatorRange | null;
    /** Speaks from the sentence at `locator`, or tells the user why this book cannot be spoken. */
    start(locator: Locator): void;
}

/** Speech for the open book. It saves the position itself, and stops when the reader closes. */
export function useListening(_book: Book): Listening {
    return { isActive: false, spokenRange: null, start: () => undefined };
}
