import { MAX_TEXT_FILE_SIZE } from '../reflowable/limits';
import { createTextChapters } from './textChapters';
import type { OpenBook } from '../../sourceBook';

/** Control characters other than white space, such as the end-of-file mark of DOS editors. */
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f\ufeff]/g;

export const openBook: OpenBook = async ({ file, decodeText }) => {
    const text = await decodeText(await file.readAll(MAX_TEXT_FILE_SIZE));
    return {
        metadata: {},
        toc: [],
        chapters: createTextChapters(text.replace(CONTROL_CHARACTERS, '')),
    };
};
