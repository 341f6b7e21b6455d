import { setImmediate } from 'node:timers/promises';
import { createFakeLifecycle } from '@dev/testing/fakeLifecycle';
import { createFakeSpeech, createTestVoice } from '@dev/testing/fakeSpeech';
import { addTestBookWithText } from '@dev/testing/testBooks';
import { createTestCore } from '@dev/testing/testCore';
import { TITLES_HIDDEN } from '@/core/appSettings';
import { findBook } from '@/database/bookRepository';
import { insertChapters } from '@/database/chapterRepository';
import { insertTextChunks } from '@/database/textChunkRepository';
import type { BookRecord } from '@/domain/book';
import { IMAGE_CHARACTER } from '@/domain/content';
import { START_LOCATOR } from '@/domain/locator';
import { deleteBooks } from '@/features/library/deleteBooks';
import { createSpeechPlayer } from './speechPlayer';
import { SPEECH_SPEED } from './speechSettings';
import type { SpeechEvent } from './speechState';

const CHAPTERS = ['One. Two.\n', '', 'Three. Four.\n'];
const BRITISH_VOICE = createTestVoice('british', 'en-GB');
const VOICES = [createTestVoice('american', 'en-US'), BRITISH_VOICE];

/** The test database answers in microtasks, so one turn of the event loop ends all pending work. */
async function flushTasks(): Promise<void> {
    await setImmediate();
}

async function createContext(
    chapters = CHAPTERS,
    overrides: Partial<BookRecord> = {},
    voices = VOICES,
) {
    const core = await createTestCore();
    const book = await addTestBookWithText(core, chapters, overrides);
    const { device, services } = createFakeSpeech(voices);
    const appLifecycle = createFakeLifecycle();
    const player = createSpeechPlayer(core, { ...services, appLifecycle });
    const events: SpeechEvent[] = [];
    player.start();
    player.subscribeToEvents((event) => events.push(event));

    async function getUtterance() {
        await flushTasks();
        return device.queue[0];
    }

    return {
        core,
        book,
        device,
        appLifecycle,
        player,
        events,
        getUtterance,
        getSpokenText: async () => (await getUtterance())?.text,
        getStoredBook: () => findBook(core.libraryDatabase, book.id),
        async speak(locator = START_LOCATOR) {
            await player.speakBook(book.id, locator);
            await flushTasks();
        },
        /** Returns the text of each finished sentence. */
        async finishSentences(count: number) {
            const texts = [];
            for (let index = 0; index < count; index += 1) {
                texts.push((await getUtterance())?.text);
                device.finishUtterance();
            }
            await flushTasks();
            return texts;
        },
    };
}

describe('speaking', () => {
    test('crosses three chapters, one of them empty, with no web view and no timer', async () => {
        const { core, appLifecycle, speak, finishSentences } = await createContext();
        const timerSpies = [
            jest.spyOn(core.clock, 'schedule'),
            jest.spyOn(globalThis, 'setTimeout'),
        ];
        await speak();
        appLifecycle.setState('background');

        expect(await finishSentences(4)).toEqual(['One.', 'Two.', 'Three.', 'Four.']);
        for (const spy of timerSpies) expect(spy).not.toHaveBeenCalled();
    });

    test('passes a long run of chapters that hold only an image', async () => {
        const plates = Array.from({ length: 20 }, () => `${IMAGE_CHARACTER}\n`);
        const { speak, finishSentences } = await createContext(['One.', ...plates, 'Two.']);
        await speak();

        expect(await finishSentences(2)).toEqual(['One.', 'Two.']);
    });

    test('starts at the sentence that holds the locator', async () => {
        const { speak, getSpokenText } = await createContext();
        await speak({ chapterIndex: 2, offset: 9 });

        expect(await getSpokenText()).toBe('Four.');
    });

    test('saves the position of the spoken sentence', async () => {
        const { speak, finishSentences, getStoredBook } = await createContext();
        await speak();
        await finishSentences(3);

        expect((await getStoredBook())?.locator).toEqual({ chapterIndex: 2, offset: 7 });
    });

    test('finishes the book and closes the media session at the end', async () => {
        const { core, device, events, speak, finishSentences, getStoredBook } =
            await createContext();
        await speak();
        await finishSentences(4);

        expect(await getStoredBook()).toMatchObject({
            progressPct: 100,
            finishedAt: core.clock.now(),
        });
        expect([device.nowPlaying, events]).toEqual([null, [{ notice: 'endOfBook' }]]);
    });

    test('pauses and reports the error when the voice fails', async () => {
        const { player, events, speak, getUtterance } = await createContext();
        await speak();
        (await getUtterance())?.onError();

        expect(player.getState()?.status).toBe('paused');
        expect(events).toMatchObject([{ error: { code: 'speechFailed' } }]);
    });

    test('stays silent when stopped while it is still starting', async () => {
        const { book, device, player, speak } = await createContext();
        const speaking = speak();
        player.stop(book.id);
        await speaking;

        expect([player.getState(), device.nowPlaying, device.queue]).toEqual([null, null, []]);
    });

    test('stops without a message when the book is deleted', async () => {
        const { core, book, device, player, events, speak, getSpokenText } = await createContext();
        await speak();
        await deleteBooks(core, [book.id]);

        expect(await getSpokenText()).toBeUndefined();
        expect([player.getState(), device.nowPlaying, events]).toEqual([null, null, []]);
    });
});

describe('controls', () => {
    test('a pause from the lock screen silences the voice', async () => {
        const { device, speak, getSpokenText } = await createContext();
        await speak();
        device.sendCommand('pause');

        expect(await getSpokenText()).toBeUndefined();
    });

    test('repeats the interrupted sentence after an interruption', async () => {
        const { device, speak, finishSentences, getSpokenText } = await createContext();
        await speak();
        await finishSentences(1);
        device.sendCommand('pause');
        device.sendCommand('play');

        expect(await getSpokenText()).toBe('Two.');
    });

    test('ignores the late events of a cancelled utterance', async () => {
        const { device, player, speak, getSpokenText } = await createContext();
        await speak();
        const [firstUtterance, secondUtterance] = device.queue;
        player.pause();
        firstUtterance?.onDone();
        secondUtterance?.onStart();

        expect(await getSpokenText()).toBeUndefined();
        expect(player.getState()).toMatchObject({
            status: 'paused',
            range: { start: START_LOCATOR },
        });
    });

    test('two quick skips move two sentences', async () => {
        const { player, speak, getSpokenText } = await createContext();
        await speak();
        player.skipSentence('next');
        player.skipSentence('next');

        expect(await getSpokenText()).toBe('Three.');
    });

    test('skips back over an empty chapter', async () => {
        const { player, speak, getSpokenText } = await createContext();
        await speak({ chapterIndex: 2, offset: 0 });
        player.skipSentence('previous');

        expect(await getSpokenText()).toBe('Two.');
    });

    test('applies a new speed to the current sentence', async () => {
        const { core, speak, getUtterance } = await createContext();
        await speak();
        await core.preferences.set(SPEECH_SPEED, 1.5);

        expect(await getUtterance()).toMatchObject({ text: 'One.', speed: 1.5 });
    });

    test('remembers the voice for the language', async () => {
        const { book, player, speak, getUtterance } = await createContext();
        await speak();
        player.setVoice(BRITISH_VOICE);
        player.stop(book.id);
        await speak();

        expect((await getUtterance())?.voiceId).toBe(BRITISH_VOICE.id);
    });

    test('keeps the title, author and cover off the lock screen when titles are hidden', async () => {
        const { core, device, speak } = await createContext(CHAPTERS, {
            author: 'Mara Voss',
            coverPath: 'covers/1.jpg',
        });
        await core.preferences.set(TITLES_HIDDEN, true);
        await speak();

        expect(device.nowPlaying).toEqual({ title: 'Inkleaf', subtitle: '', coverPath: null });
    });
});

describe('sleep timer', () => {
    test('pauses at the first sentence after its time', async () => {
        const { core, player, speak, finishSentences } = await createContext();
        await speak();
        player.setSleepTimer(15);
        await finishSentences(1);
        core.clock.advance(15 * 60_000);

        expect(await finishSentences(2)).toEqual(['Two.', undefined]);
    });

    test('pauses at the end of the chapter, ready for the next', async () => {
        const { player, speak, finishSentences } = await createContext();
        await speak();
        player.setSleepTimer('chapter');
        await finishSentences(2);

        expect(player.getState()).toMatchObject({
            status: 'paused',
            sleepTimer: null,
            range: { start: { chapterIndex: 2, offset: 0 } },
        });
    });

    test('does not pause again if it ran out during a pause', async () => {
        const { core, player, speak, getSpokenText } = await createContext();
        await speak();
        player.setSleepTimer(5);
        player.pause();
        core.clock.advance(10 * 60_000);
        player.play();

        expect(await getSpokenText()).toBe('One.');
    });
});

describe('a book that is still converting', () => {
    async function createConvertingContext() {
        const context = await createContext(['One.']);
        await context.core.contentDatabase.run(
            'UPDATE contents SET isComplete = 0, chapterCount = 2',
        );
        await context.speak();
        return context;
    }

    test('goes on when the next chapter arrives', async () => {
        const { core, player, finishSentences, getSpokenText } = await createConvertingContext();
        await finishSentences(1);
        expect(player.getState()?.status).toBe('waiting');

        await insertTextChunks(core.contentDatabase, 1, [
            { chunkNo: 1, chapterIndex: 1, startOffset: 0, text: 'Two.', sentenceOffsets: [0] },
        ]);
        await insertChapters(core.contentDatabase, 1, [
            { chapterIndex: 1, label: '', textLength: 4, segmentOffsets: [0], anchors: {} },
        ]);

        expect(await getSpokenText()).toBe('Two.');
    });

    test('pauses rather than play silence in the background', async () => {
        const { device, appLifecycle, finishSentences } = await createConvertingContext();
        appLifecycle.setState('background');
        await finishSentences(1);

        expect(device.isSessionPlaying).toBe(false);
    });
});

test.each<[string, string, Partial<BookRecord>, typeof VOICES]>([
    ['imageFormat', 'a comic', { format: 'cbz' }, VOICES],
    ['noText', 'an image-only PDF', { format: 'pdf', searchable: false }, VOICES],
    ['noVoice', 'a device without voices', {}, []],
    ['noVoiceForLanguage', 'a language without a voice', { language: 'ja' }, VOICES],
])('gives the notice %s for %s', async (notice, _title, overrides, voices) => {
    const { events, speak } = await createContext(CHAPTERS, overrides, voices);
    await speak();

    expect(events).toEqual([{ notice }]);
});
