import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer, Voice } from '../speech';

/**
 * How far expo-speech's `rate` moves from 1 for each unit of speed. On iOS a `rate` of 2 is the
 * synthesizer's maximum, far above twice as fast. These are estimates, to tune on a device.
 */
const RATE_SLOPES = Platform.OS === 'ios' ? { slower: 1, faster: 1 / 3 } : { slower: 1, faster: 1 };

/** Android has no flag for a voice that sends the text to a server. Google marks it in the id. */
const NETWORK_VOICE_PATTERN = /network/i;
/** iOS lists its novelty and screen-reader voices among the natural ones. */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function convertSpeedToRate(speed: number): number {
    return 1 + (speed - 1) * (speed < 1 ? RATE_SLOPES.slower : RATE_SLOPES.faster);
}

function toVoice({ identifier, name, language, quality }: Speech.Voice): Voice {
    return {
        id: identifier,
        // Android repeats the id as the name.
        name: name === identifier ? null : name,
        language,
        // expo-speech reports Apple's premium voices as default quality.
        isEnhanced: quality === Speech.VoiceQuality.Enhanced || identifier.includes('.premium.'),
    };
}

function getVoiceRank({ id }: Voice): number {
    return ROBOTIC_VOICE_PATTERN.test(id) ? 1 : 0;
}

export function createDeviceSynthesizer(): SpeechSynthesizer {
    let installedVoiceIds = new Set<string>();

    return {
        async listVoices() {
            const voices = (await Speech.getAvailableVoicesAsync())
                .filter(({ identifier }) => !NETWORK_VOICE_PATTERN.test(identifier))
                .map(toVoice)
                .sort(
                    (first, second) =>
                        getVoiceRank(first) - getVoiceRank(second) ||
                        (first.id < second.id ? -1 : 1),
                );
            installedVoiceIds = new Set(voices.map(({ id }) => id));
            return voices;
        },
        getSystemLanguage: () => getLocales()[0].languageTag,
        enqueue({ text, voiceId, speed, onStart, onDone, onError }) {
            // `speak` discards the native rejection of either, and then no callback ever comes.
            if (text.length > Speech.maxSpeechInputLength || !installedVoiceIds.has(voiceId)) {
                return onError();
            }
            // No `language`: Android misreads a tag with a region, and the voice implies it.
            Speech.speak(text, {
                voice: voiceId,
                rate: convertSpeedToRate(speed),
                onStart,
                onDone,
                onError,
            });
        },
        stop: Speech.stop,
    };
}
