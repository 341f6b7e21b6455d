import { AppError } from '@/domain/errors';
import { MAX_TEXT_FILE_SIZE } from '../reflowable/limits';
import { createTextChapters } from './textChapters';
import type { FormatContext, OpenBook } from '../../sourceBook';

/** Control characters other than white space, such as the end-of-file mark of DOS editors. */
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f\ufeff]/g;
const SAMPLE_LENGTH = 100_000;
const MAX_UNDECODABLE_FRACTION = 0.05;

/** Refuses binary data, and text in an encoding that was not detected. */
function assertDecoded(text: string): void {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const undecodableCount = sample.split('\uFFFD').length - 1;
    if (undecodableCount > Math.max(1, sample.length * MAX_UNDECODABLE_FRACTION))
        throw new AppError(
            'formatUnsupported',
            `${undecodableCount} of ${sample.length} characters are in no known encoding`,
        );
}

async function readText({ file, decodeText }: FormatContext): Promise<string> {
    const text = await decodeText(await file.readAll(MAX_TEXT_FILE_SIZE));
    assertDecoded(text);
    return text.replace(CONTROL_CHARACTERS, '');
}

export const openBook: OpenBook = async (context) => {
    const text = await readText(context);
    return { metadata: {}, loadContent: async () => ({ chapters: createTextChapters(text) }) };
};
