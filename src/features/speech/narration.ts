import { AppError } from '@/domain/errors';
import type { Locator } from '@/domain/locator';
import type { SpeechSynthesizer } from '@/platform/speech';
import { createSerialQueue } from '@/utils/serialQueue';
import type { Sentence } from './sentences';

/** The synthesizer holds the next sentences, so that no gap is heard while JavaScript is busy. */
const QUEUE_LENGTH = 3;

interface NarrationOptions {
    readonly synthesizer: SpeechSynthesizer;
    readonly startLocator: Locator;
    readonly voiceId: string;
    readonly speed: number;
    findSentence(locator: Locator): Promise<Sentence | null>;
    isTextComplete(): boolean;
    /** `previous` is null for the first sentence. */
    onSentenceStart(sentence: Sentence, previous: Sentence | null): void;
    /** Every converted sentence has been spoken. Call `fillQueue` when there are more. */
    onUnderrun(): void;
    onEnd(): void;
    onError(error: unknown): void;
}

export interface Narration {
    fillQueue(): void;
    /** Silences the synthesizer. No callback follows. */
    cancel(): void;
}

/** Speaks from `startLocator` on. Only the synthesizer's events advance it: it uses no timer. */
export function startNarration(options: NarrationOptions): Narration {
    const { synthesizer, voiceId, speed } = options;
    const runSerially = createSerialQueue();
    let lastQueued: Sentence | null = null;
    let queuedCount = 0;
    let isCancelled = false;

    function reportError(error: unknown): void {
        if (!isCancelled) options.onError(error);
    }

    function enqueue(sentence: Sentence): void {
        const previous = lastQueued;
        lastQueued = sentence;
        queuedCount += 1;
        synthesizer.enqueue({
            text: sentence.text,
            voiceId,
            speed,
            onStart() {
                if (!isCancelled) options.onSentenceStart(sentence, previous);
            },
            onDone() {
                queuedCount -= 1;
                fillQueue();
            },
            onError: () => reportError(new AppError('speechFailed', `voiceId ${voiceId} failed`)),
        });
    }

    async function enqueueSentences(): Promise<void> {
        while (!isCancelled && queuedCount < QUEUE_LENGTH) {
            // Read first: a conversion that ends during the query can add text that it missed.
            const isTextComplete = options.isTextComplete();
            const locator = lastQueued?.range.end ?? options.startLocator;
            const sentence = await options.findSentence(locator);
            if (isCancelled) return;
            if (!sentence) {
                if (queuedCount > 0) return;
                return isTextComplete ? options.onEnd() : options.onUnderrun();
            }
            enqueue(sentence);
        }
    }

    function fillQueue(): void {
        runSerially(enqueueSentences).catch(reportError);
    }

    // Waits until the synthesizer has dropped the previous narration.
    runSerially(synthesizer.stop).catch(reportError);
    fillQueue();
    return {
        fillQueue,
        cancel() {
            isCancelled = true;
            synthesizer.stop().catch(options.onError);
        },
    };
}
