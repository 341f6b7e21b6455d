import type { Core } from '@/core/core';
import { findBook } from '@/database/bookRepository';
import { findContent } from '@/database/contentRepository';
import { isImageFormat } from '@/domain/formats';
import type { Locator } from '@/domain/locator';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createSerialQueue } from '@/utils/serialQueue';
import type { PlaybackServices } from './playback';
import {
    createNowPlaying,
    createSpeechSession,
    type SpeechControls,
    type SpeechSession,
} from './speechSession';
import { SPEECH_VOICE_IDS } from './speechSettings';
import type { SpeechEvent, SpeechNotice, SpeechState } from './speechState';
import { chooseVoice, getPrimaryLanguage } from './voices';

export interface SpeechPlayer extends SpeechControls {
    /** Starts to obey the lock screen, headsets and interruptions. */
    start(): void;
    /** Speaks from the sentence at `locator`. A refusal or failure is an event, not a rejection. */
    speakBook(bookId: string, locator: Locator): Promise<void>;
    /** Ends speech, unless it is that of another book than `bookId`. */
    stop(bookId: string): void;
    /** Returns null while no book is being listened to. */
    getState(): SpeechState | null;
    subscribe(listener: () => void): Unsubscribe;
    subscribeToEvents(listener: (event: SpeechEvent) => void): Unsubscribe;
}

/** Speaks one book at a time. It needs no screen, web view or timer. */
export function createSpeechPlayer(core: Core, services: PlaybackServices): SpeechPlayer {
    const { synthesizer, mediaSession } = services;
    const stateChanges = createEmitter();
    const events = createEmitter<SpeechEvent>();
    const runSerially = createSerialQueue();
    let state: SpeechState | null = null;
    let session: SpeechSession | null = null;
    /** Null once stopped, which also cancels a session that is still opening. */
    let requestedBookId: string | null = null;

    function setState(nextState: SpeechState | null): void {
        state = nextState;
        stateChanges.emit();
    }

    function endSpeech(notice?: SpeechNotice): void {
        requestedBookId = null;
        session?.close();
        session = null;
        mediaSession.close();
        setState(null);
        if (notice) events.emit({ notice });
    }

    async function openSession(bookId: string, startLocator: Locator): Promise<void> {
        const book = await findBook(core.libraryDatabase, bookId);
        if (!book?.contentId) return endSpeech();
        if (isImageFormat(book.format)) return endSpeech('imageFormat');
        if (book.searchable === false) return endSpeech('noText');
        const content = await findContent(core.contentDatabase, book.contentId);
        if (!content) return endSpeech('conversionFailed');

        const voices = await synthesizer.listVoices().catch(() => null);
        if (!voices) return endSpeech('voicesUnavailable');
        const systemLanguage = synthesizer.getSystemLanguage();
        const language = book.language ?? systemLanguage;
        const savedVoiceIds = core.preferences.get(SPEECH_VOICE_IDS);
        const voice = chooseVoice(voices, {
            bookLanguage: language,
            systemLanguage,
            savedVoiceIds,
        });
        if (!voice) return endSpeech('noVoice');

        await mediaSession.open(createNowPlaying(core, book));
        if (requestedBookId === null) return endSpeech();
        if (requestedBookId !== bookId) return;
        const sleepTimer = state?.bookId === bookId ? state.sleepTimer : null;
        session?.close();
        session = createSpeechSession(core, services, {
            book,
            content,
            language,
            startLocator,
            initialState: { bookId, status: 'paused', range: null, voices, voice, sleepTimer },
            onStateChange: setState,
            onEnd: endSpeech,
            onError: (error) => events.emit({ error }),
        });
        session.play();

        const primaryLanguage = getPrimaryLanguage(language);
        const isSubstitute =
            getPrimaryLanguage(voice.language) !== primaryLanguage &&
            voice.id !== savedVoiceIds[primaryLanguage];
        if (isSubstitute) events.emit({ notice: 'noVoiceForLanguage' });
    }

    return {
        start: () => void mediaSession.subscribe((command) => session?.[command]()),
        speakBook(bookId, locator) {
            requestedBookId = bookId;
            return runSerially(() => openSession(bookId, locator)).catch((error: unknown) => {
                endSpeech();
                events.emit({ error });
            });
        },
        stop(bookId) {
            if (requestedBookId === bookId) endSpeech();
        },
        play: () => session?.play(),
        pause: () => session?.pause(),
        skipSentence: (direction) => session?.skipSentence(direction),
        setSleepTimer: (duration) => session?.setSleepTimer(duration),
        setVoice: (voice) => session?.setVoice(voice),
        getState: () => state,
        subscribe: stateChanges.subscribe,
        subscribeToEvents: events.subscribe,
    };
}
