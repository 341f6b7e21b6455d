import { createTestVoice } from '@dev/testing/fakeSpeech';
import { chooseVoice } from './voices';

const VOICES = [
    createTestVoice('french', 'fr-FR'),
    createTestVoice('american', 'en-US'),
    createTestVoice('americanEnhanced', 'en-US', true),
    createTestVoice('british', 'en-GB'),
];

test.each([
    ['the language of the book', 'fr', 'en-US', {}, 'french'],
    ['the region of the device', 'en-US', 'en-GB', {}, 'british'],
    ['an enhanced voice', 'en', 'en-US', {}, 'americanEnhanced'],
    ['the language of the device if the book has no voice', 'ja', 'fr-CA', {}, 'french'],
    ['the saved voice', 'EN-us', 'en-US', { en: 'british' }, 'british'],
    ['the default if the saved voice was removed', 'fr', 'en-US', { fr: 'removed' }, 'french'],
])('chooses %s', (_title, bookLanguage, systemLanguage, savedVoiceIds, expectedId) => {
    expect(chooseVoice(VOICES, { bookLanguage, systemLanguage, savedVoiceIds })?.id).toBe(
        expectedId,
    );
});
