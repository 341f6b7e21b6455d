import type { Voice } from '@/platform/speech';

/** Returns "en" for "en-GB" and for "EN_gb". */
export function getPrimaryLanguage(languageTag: string): string {
    return languageTag.toLowerCase().replace(/[-_].*/, '');
}

export function filterVoicesByLanguage(voices: readonly Voice[], languageTag: string): Voice[] {
    const language = getPrimaryLanguage(languageTag);
    return voices.filter((voice) => getPrimaryLanguage(voice.language) === language);
}

interface VoiceCriteria {
    readonly bookLanguage: string;
    readonly systemLanguage: string;
    readonly savedVoiceIds: Readonly<Record<string, string>>;
}

/**
 * Returns the saved voice if it is still installed. Otherwise prefers, in order, the book's
 * language, the device's language, the device's region, the book's region and an enhanced voice.
 */
export function chooseVoice(voices: readonly Voice[], criteria: VoiceCriteria): Voice | null {
    const { bookLanguage, systemLanguage, savedVoiceIds } = criteria;
    const savedVoiceId = savedVoiceIds[getPrimaryLanguage(bookLanguage)];
    const conditions: ((voice: Voice) => boolean)[] = [
        ({ id }) => id === savedVoiceId,
        ({ language }) => getPrimaryLanguage(language) === getPrimaryLanguage(bookLanguage),
        ({ language }) => getPrimaryLanguage(language) === getPrimaryLanguage(systemLanguage),
        ({ language }) => language.toLowerCase() === systemLanguage.toLowerCase(),
        ({ language }) => language.toLowerCase() === bookLanguage.toLowerCase(),
        ({ isEnhanced }) => isEnhanced,
    ];
    let candidates = voices;
    for (const condition of conditions) {
        if (candidates.some(condition)) candidates = candidates.filter(condition);
    }
    return candidates[0] ?? null;
}
