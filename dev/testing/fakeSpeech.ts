import type { MediaCommand, NowPlaying, SpeechServices, Utterance, Voice } from '@/platform/speech';
import { createEmitter } from '@/utils/emitter';

export function createTestVoice(id: string, language: string, isEnhanced = false): Voice {
    return { id, name: id, language, isEnhanced };
}

/** A synthesizer and media session that move only when the test tells them to. */
export function createFakeSpeech(voices: readonly Voice[]) {
    const commands = createEmitter<MediaCommand>();
    const device = {
        /** The first utterance is being spoken. */
        queue: [] as Utterance[],
        nowPlaying: null as NowPlaying | null,
        isSessionPlaying: false,
        sendCommand: commands.emit,
        finishUtterance(): void {
            device.queue.shift()?.onDone();
            device.queue[0]?.onStart();
        },
    };
    const services: SpeechServices = {
        synthesizer: {
            listVoices: async () => [...voices],
            getSystemLanguage: () => 'en-US',
            enqueue(utterance) {
                if (device.queue.push(utterance) === 1) queueMicrotask(utterance.onStart);
            },
            stop: async () => void (device.queue = []),
        },
        mediaSession: {
            open: async (nowPlaying) => void (device.nowPlaying = nowPlaying),
            setNowPlaying: (nowPlaying) => void (device.nowPlaying = nowPlaying),
            play: () => void (device.isSessionPlaying = true),
            pause: () => void (device.isSessionPlaying = false),
            close: () => void Object.assign(device, { nowPlaying: null, isSessionPlaying: false }),
            subscribe: commands.subscribe,
        },
    };
    return { device, services };
}
