import type {
    MediaCommand,
    MediaSession,
    NowPlaying,
    SpeechServices,
    SpeechSynthesizer,
    Utterance,
    Voice,
} from '@/platform/speech';
import { createEmitter } from '@/utils/emitter';
import { addAction, addDisplay, addSwitch } from '../preview/controls';
import type { PreviewEnvironment } from '../preview/previewEnvironment';

const CHARACTERS_PER_SECOND = 16;

/** In `manual` a sentence lasts until the panel finishes it. `none` is a device without voices. */
const VOICE_MODES = ['timed', 'manual', 'none'] as const;
type VoiceMode = (typeof VOICE_MODES)[number];

const SILENT_VOICES: Voice[] = [
    { id: 'silent-ava', name: 'Ava', language: 'en-US', isEnhanced: true },
    { id: 'silent-daniel', name: 'Daniel', language: 'en-GB', isEnhanced: false },
    { id: 'silent-karen', name: 'Karen', language: 'en-AU', isEnhanced: false },
    { id: 'silent-thomas', name: 'Thomas', language: 'fr-FR', isEnhanced: false },
    { id: 'silent-anna', name: 'Anna', language: 'de-DE', isEnhanced: false },
    { id: 'silent-monica', name: 'Mónica', language: 'es-ES', isEnhanced: false },
    { id: 'silent-kyoko', name: 'Kyoko', language: 'ja-JP', isEnhanced: false },
];

function listBrowserVoices(): SpeechSynthesisVoice[] {
    return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

/** Speaks aloud with a local voice, or else takes the time to. Returns a function that stops. */
function speakInBrowser({ text, voiceId, speed }: Utterance, onEnd: () => void): () => void {
    const voice = listBrowserVoices().find(({ voiceURI }) => voiceURI === voiceId);
    if (!voice) {
        const timer = setTimeout(onEnd, (1000 * text.length) / CHARACTERS_PER_SECOND / speed);
        return () => clearTimeout(timer);
    }
    const utterance = new SpeechSynthesisUtterance(text);
    speechSynthesis.speak(Object.assign(utterance, { voice, rate: speed, onend: onEnd }));
    return () => {
        utterance.onend = null;
        speechSynthesis.cancel();
    };
}

function createPreviewSynthesizer(): SpeechSynthesizer {
    const mode = addSwitch<VoiceMode>('voices', 'Voices', 'timed', VOICE_MODES);
    const display = addDisplay('spokenText', 'Being spoken');
    let queue: Utterance[] = [];
    let stopSpeaking: (() => void) | undefined;

    function speakFirstUtterance(): void {
        const [utterance] = queue;
        display.textContent = utterance?.text ?? 'Nothing';
        if (!utterance) return;
        if (mode.get() !== 'manual') stopSpeaking = speakInBrowser(utterance, finishUtterance);
        queueMicrotask(utterance.onStart);
    }

    function finishUtterance(): void {
        stopSpeaking?.();
        queue.shift()?.onDone();
        speakFirstUtterance();
    }

    addAction('finishSentence', 'Finish the spoken sentence', finishUtterance);
    // The first call makes the browser load its voices.
    listBrowserVoices();
    speakFirstUtterance();

    return {
        async listVoices() {
            if (mode.get() === 'none') return [];
            const voices = listBrowserVoices().map(({ voiceURI, name, lang }) => ({
                id: voiceURI,
                name,
                language: lang,
                isEnhanced: false,
            }));
            return mode.get() === 'timed' && voices.length > 0 ? voices : SILENT_VOICES;
        },
        getSystemLanguage: () => navigator.language,
        enqueue(utterance) {
            if (queue.push(utterance) === 1) speakFirstUtterance();
        },
        async stop() {
            stopSpeaking?.();
            queue = [];
            speakFirstUtterance();
        },
    };
}

function createPreviewMediaSession(): MediaSession {
    const commands = createEmitter<MediaCommand>();
    const display = addDisplay('lockScreen', 'Lock screen');
    let state: { nowPlaying: NowPlaying | null; isPlaying: boolean };
    let isInterrupted = false;

    function updateState(changes: Partial<typeof state>): void {
        state = { ...state, ...changes };
        const { nowPlaying, isPlaying } = state;
        display.textContent = nowPlaying
            ? `${isPlaying ? 'Playing' : 'Paused'}: ${nowPlaying.title}`
            : 'Nothing';
    }

    addAction('lockScreenToggle', 'Play or pause', () =>
        commands.emit(state.isPlaying ? 'pause' : 'play'),
    );
    addSwitch<boolean>('phoneCall', 'Phone call', false).subscribe((isInCall) => {
        if (!isInCall && isInterrupted) commands.emit('play');
        isInterrupted = isInCall && state.isPlaying;
        if (isInterrupted) commands.emit('pause');
    });
    updateState({ nowPlaying: null, isPlaying: false });

    return {
        open: async (nowPlaying) => updateState({ nowPlaying }),
        setNowPlaying: (nowPlaying) => updateState({ nowPlaying }),
        play: () => updateState({ isPlaying: true }),
        pause: () => updateState({ isPlaying: false }),
        close: () => updateState({ nowPlaying: null, isPlaying: false }),
        subscribe: commands.subscribe,
    };
}

export function createPreviewSpeechServices(_environment: PreviewEnvironment): SpeechServices {
    return { synthesizer: createPreviewSynthesizer(), mediaSession: createPreviewMediaSession() };
}
