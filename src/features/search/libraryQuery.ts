import { createSearchPattern } from '@/features/reader/search/searchPattern';
import { toIndexText, UNSPACED_CLASS } from './indexText';

const MIN_PREFIX_LENGTH = 3;

const UNSPACED = `(?:${UNSPACED_CLASS}|[\\u{20000}-\\u{323AF}])`;
const UNSPACED_PATTERN = new RegExp(`^${UNSPACED}$`, 'u');
// U+02BC is an apostrophe that Unicode classes as a letter.
const WORD_CHARACTER = `(?:(?!${UNSPACED}|\\u02BC)[\\p{L}\\p{N}])`;
const SEPARATOR = '(?:[^\\p{L}\\p{N}]|\\u02BC)';

/** What the user typed, as a phrase. Punctuation only separates words, so no input is a syntax error. */
export interface LibraryQuery {
    readonly words: readonly string[];
    /** The FTS5 expression for the whole words. */
    readonly exactExpression: string;
    /** The same with the last word unfinished. Null after a space or a closing quote. */
    readonly prefixExpression: string | null;
    /** Finds the phrase in text that has not been folded. */
    readonly pattern: RegExp;
}

function splitIntoWords(text: string): string[] {
    return toIndexText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

function createPhrasePattern(words: readonly string[], isPrefix: boolean): RegExp {
    const sources = words.map((word, index) => {
        const source = createSearchPattern(word)?.source ?? '';
        if (UNSPACED_PATTERN.test(word)) return source;
        const isUnfinished = isPrefix && index === words.length - 1;
        return `(?<!${WORD_CHARACTER})${source}${isUnfinished ? `${WORD_CHARACTER}*` : `(?!${WORD_CHARACTER})`}`;
    });
    return new RegExp(sources.join(`${SEPARATOR}*`), 'gu');
}

/** Returns null if `input` has no letter or digit. */
export function parseLibraryQuery(input: string): LibraryQuery | null {
    const words = splitIntoWords(input);
    const lastWord = words.at(-1);
    if (lastWord === undefined) return null;
    const isPrefix = lastWord.length >= MIN_PREFIX_LENGTH && !/[\s"”»]$/.test(input);
    const exactExpression = `"${words.join(' ')}"`;
    return {
        words,
        exactExpression,
        prefixExpression: isPrefix ? `${exactExpression} *` : null,
        pattern: createPhrasePattern(words, isPrefix),
    };
}
