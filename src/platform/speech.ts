import type { Unsubscribe } from '@/utils/emitter';

export interface Voice {
    readonly id: string;
    /** Null where the system has no name that a user could read. */
    readonly name: string | null;
    /** BCP 47 tag. */
    readonly language: string;
    readonly isEnhanced: boolean;
}

export interface Utterance {
    readonly text: string;
    readonly voiceId: string;
    /** A multiple of the voice's normal speed. */
    readonly speed: number;
    onStart(): void;
    onDone(): void;
    onError(): void;
}

export interface SpeechSynthesizer {
    /** Returns the voices that speak without the network, the system's preferred ones first. */
    listVoices(): Promise<Voice[]>;
    /** Returns the BCP 47 tag of the device's language. */
    getSystemLanguage(): string;
    /** Speaks `utterance` after those already queued. */
    enqueue(utterance: Utterance): void;
    /** Ends the current utterance and empties the queue. Their callbacks can still arrive. */
    stop(): Promise<void>;
}

export interface NowPlaying {
    readonly title: string;
    readonly subtitle: string;
    /** Relative to the file store. */
    readonly coverPath: string | null;
}

export type MediaCommand = 'play' | 'pause';

/** Keeps the app running while the screen is locked, and shows the lock-screen controls. */
export interface MediaSession {
    /** Opens the session, paused. */
    open(nowPlaying: NowPlaying): Promise<void>;
    setNowPlaying(nowPlaying: NowPlaying): void;
    play(): void;
    pause(): void;
    close(): void;
    /** Reports that the lock screen, a headset or another app's audio paused or resumed the session. */
    subscribe(listener: (command: MediaCommand) => void): Unsubscribe;
}

export interface SpeechServices {
    readonly synthesizer: SpeechSynthesizer;
    readonly mediaSession: MediaSession;
}
