import type { Core } from '@/core/core';
import type { Converter } from '@/features/conversion/converter';
import type { KeyedQueue } from '@/utils/keyedQueue';
import type { ConversionQueue } from './conversionQueue';
import type { ImportAnswer, ImportTask, QuestionDetails } from './importer';

/** What the steps of one file's import share. */
export interface ImportContext {
    readonly core: Core;
    readonly converter: Converter;
    readonly conversionQueue: ConversionQueue;
    /** Serialises the imports of one file hash, and those of one work. */
    readonly runExclusively: KeyedQueue;
    reportProgress(step: ImportTask['step'], fraction?: number): void;
    askUser(question: QuestionDetails): Promise<ImportAnswer>;
}
