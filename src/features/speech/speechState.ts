import type { LocatorRange } from '@/domain/locator';
import type { Voice } from '@/platform/speech';
import type { SleepTimer } from './sleepTimer';

export interface SpeechState {
    readonly bookId: string;
    /** `waiting` is playing, while the next chapter converts. */
    readonly status: 'playing' | 'waiting' | 'paused';
    /** The current sentence. Null until the first one is known. */
    readonly range: LocatorRange | null;
    readonly voices: readonly Voice[];
    readonly voice: Voice;
    readonly sleepTimer: SleepTimer | null;
}

/** Why speech did not start, ended by itself, or differs from what the user expects. */
export type SpeechNotice =
    | 'imageFormat'
    | 'noText'
    | 'noVoice'
    | 'noVoiceForLanguage'
    | 'voicesUnavailable'
    | 'conversionFailed'
    | 'endOfBook';

export type SpeechEvent = { readonly notice: SpeechNotice } | { readonly error: unknown };
