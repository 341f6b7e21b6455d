import type { Core } from '@/core/core';
import type { Book } from '@/domain/book';
import type { BookContent } from '@/domain/content';
import { compareLocators, type Locator } from '@/domain/locator';
import { saveReadingPosition } from '@/features/reader/savePosition';
import type { SpeechServices } from '@/platform/speech';
import type { SystemServices } from '@/platform/system';
import { createSerialQueue } from '@/utils/serialQueue';
import { startNarration, type Narration } from './narration';
import { findSentenceBefore, findSentenceFrom, type Sentence } from './sentences';
import { createSleepTimer, hasExpired, isSameChapter, type SleepDuration } from './sleepTimer';
import { SPEECH_SPEED } from './speechSettings';
import type { SpeechState } from './speechState';

export type PlaybackServices = SpeechServices & Pick<SystemServices, 'appLifecycle'>;

interface PlaybackOptions {
    readonly book: Pick<Book, 'id' | 'format'>;
    readonly startLocator: Locator;
    getContent(): BookContent;
    getState(): SpeechState;
    updateState(changes: Partial<SpeechState>): void;
    onEnd(): void;
    onError(error: unknown): void;
}

export interface PlaybackControls {
    play(): void;
    pause(): void;
    skipSentence(direction: 'previous' | 'next'): void;
    setSleepTimer(duration: SleepDuration | null): void;
}

export interface Playback extends PlaybackControls {
    /** Speaks the current sentence again with the current voice and speed, unless paused. */
    restartSentence(): void;
    handleNewText(): void;
    dispose(): void;
}

/** The position in one book, and whether it is being spoken. It starts paused. */
export function createPlayback(
    core: Core,
    { synthesizer, mediaSession, appLifecycle }: PlaybackServices,
    options: PlaybackOptions,
): Playback {
    const { book, getContent, getState, updateState, onError } = options;
    const { contentDatabase, clock } = core;
    const { contentId } = getContent();
    const runSkipSerially = createSerialQueue();
    let locator = options.startLocator;
    let narration: Narration | null = null;
    let isDisposed = false;

    function savePosition(isAtEnd: boolean, canFinish: boolean): void {
        const update = { book, content: getContent(), locator, isAtEnd, canFinish };
        saveReadingPosition(core, update).catch(onError);
    }

    function handleSentenceStart({ range }: Sentence, previous: Sentence | null): void {
        // A first sentence that began on the page before must not move the position back.
        if (compareLocators(range.start, locator) > 0) locator = range.start;
        updateState({ range, status: 'playing' });
        savePosition(false, previous !== null);

        const { sleepTimer } = getState();
        const hasChapterEnded =
            sleepTimer?.duration === 'chapter' &&
            previous !== null &&
            !isSameChapter(getContent().toc, previous.range.start, range.start);
        if (hasChapterEnded || hasExpired(sleepTimer, clock.now())) {
            updateState({ sleepTimer: null });
            pause();
        }
    }

    function narrate(): void {
        narration?.cancel();
        narration = startNarration({
            synthesizer,
            startLocator: locator,
            voiceId: getState().voice.id,
            speed: core.preferences.get(SPEECH_SPEED),
            findSentence: (from) => findSentenceFrom(contentDatabase, contentId, from),
            isTextComplete: () => getContent().isComplete,
            onSentenceStart: handleSentenceStart,
            onUnderrun() {
                // Conversion does not run in the background, so waiting there would never end.
                if (appLifecycle.getState() === 'background') pause();
                else updateState({ status: 'waiting' });
            },
            onEnd() {
                if (getState().range) savePosition(true, true);
                options.onEnd();
            },
            onError(error) {
                pause();
                onError(error);
            },
        });
    }

    function cancelNarration(): void {
        narration?.cancel();
        narration = null;
    }

    function play(): void {
        if (narration) return;
        if (hasExpired(getState().sleepTimer, clock.now())) updateState({ sleepTimer: null });
        mediaSession.play();
        updateState({ status: 'playing' });
        narrate();
    }

    function pause(): void {
        if (!narration) return;
        cancelNarration();
        mediaSession.pause();
        updateState({ status: 'paused' });
    }

    function restartSentence(): void {
        if (narration) narrate();
    }

    async function skipSentence(direction: 'previous' | 'next'): Promise<void> {
        const { start, end } = getState().range ?? { start: locator, end: locator };
        const sentence = await (direction === 'next'
            ? findSentenceFrom(contentDatabase, contentId, end)
            : findSentenceBefore(contentDatabase, contentId, start));
        if (!sentence || isDisposed) return;
        locator = sentence.range.start;
        updateState({ range: sentence.range });
        savePosition(false, false);
        restartSentence();
    }

    return {
        play,
        pause,
        restartSentence,
        skipSentence: (direction) =>
            void runSkipSerially(() => skipSentence(direction)).catch(onError),
        setSleepTimer: (duration) =>
            updateState({
                sleepTimer: duration === null ? null : createSleepTimer(duration, clock.now()),
            }),
        handleNewText: () => narration?.fillQueue(),
        dispose() {
            isDisposed = true;
            cancelNarration();
        },
    };
}
