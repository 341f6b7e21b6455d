import { TITLES_HIDDEN } from '@/core/appSettings';
import type { Core } from '@/core/core';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { watchBook, type BookSnapshot } from '@/features/reader/watchBook';
import { i18n } from '@/i18n/i18n';
import type { NowPlaying, Voice } from '@/platform/speech';
import { createPlayback, type PlaybackControls, type PlaybackServices } from './playback';
import { SPEECH_SPEED, SPEECH_VOICE_IDS } from './speechSettings';
import type { SpeechNotice, SpeechState } from './speechState';
import { getPrimaryLanguage } from './voices';

interface SpeechSessionOptions {
    readonly book: Book;
    readonly content: BookContent;
    readonly language: string;
    readonly startLocator: Locator;
    readonly initialState: SpeechState;
    onStateChange(state: SpeechState): void;
    /** The session cannot go on. The owner then calls `close`. */
    onEnd(notice?: SpeechNotice): void;
    onError(error: unknown): void;
}

export interface SpeechControls extends PlaybackControls {
    setVoice(voice: Voice): void;
}

export interface SpeechSession extends SpeechControls {
    close(): void;
}

export function createNowPlaying({ preferences }: Core, book: Book): NowPlaying {
    return preferences.get(TITLES_HIDDEN)
        ? { title: i18n.t('speech:hiddenTitle'), subtitle: '', coverPath: null }
        : { title: book.title, subtitle: book.author ?? '', coverPath: book.coverPath };
}

/** Connects the playback of one book to the lock screen, the settings and changes to the book. */
export function createSpeechSession(
    core: Core,
    services: PlaybackServices,
    options: SpeechSessionOptions,
): SpeechSession {
    const { synthesizer, mediaSession, appLifecycle } = services;
    const { onEnd, onError } = options;
    let { book, content, initialState: state } = options;
    let isClosed = false;

    function updateState(changes: Partial<SpeechState>): void {
        state = { ...state, ...changes };
        if (!isClosed) options.onStateChange(state);
    }

    const playback = createPlayback(core, services, {
        book,
        startLocator: options.startLocator,
        getContent: () => content,
        getState: () => state,
        updateState,
        onEnd: () => onEnd(book.searchable === false ? 'noText' : 'endOfBook'),
        onError,
    });

    function handleSnapshot(snapshot: BookSnapshot): void {
        if (snapshot.book?.status === 'failed') return onEnd('conversionFailed');
        if (!snapshot.book || snapshot.content?.contentId !== content.contentId) return onEnd();
        book = snapshot.book;
        content = snapshot.content;
        mediaSession.setNowPlaying(createNowPlaying(core, book));
        playback.handleNewText();
    }

    /** The user can add or remove voices in the system's settings. */
    async function reloadVoices(): Promise<void> {
        updateState({ voices: await synthesizer.listVoices() });
    }

    const subscriptions = [
        watchBook(core, book.id, handleSnapshot, onError),
        core.preferences.subscribe((key) => {
            if (key === SPEECH_SPEED.key) playback.restartSentence();
            if (key === TITLES_HIDDEN.key) mediaSession.setNowPlaying(createNowPlaying(core, book));
        }),
        appLifecycle.subscribe((lifecycleState) => {
            if (lifecycleState === 'active') reloadVoices().catch(onError);
            if (lifecycleState === 'background' && state.status === 'waiting') playback.pause();
        }),
    ];

    return {
        ...playback,
        setVoice(voice) {
            updateState({ voice });
            playback.restartSentence();
            const voiceIds = {
                ...core.preferences.get(SPEECH_VOICE_IDS),
                [getPrimaryLanguage(options.language)]: voice.id,
            };
            core.preferences.set(SPEECH_VOICE_IDS, voiceIds).catch(onError);
        },
        close() {
            isClosed = true;
            subscriptions.forEach((unsubscribe) => unsubscribe());
            playback.dispose();
        },
    };
}
