const NUMBER_WIDTH = 12;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
/** Sorts before every character of a key, so that a shorter first field comes first. */
const FIELD_SEPARATOR = '\u0001';
/** Sorts after every letter. */
const LAST_CHARACTER = '\u{10FFFD}';

/** Letters whose code point is out of alphabetical order. U+04FF sorts after each Cyrillic letter. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    ς: 'σ',
    ё: 'е',
    ґ: 'г\u04FF',
    ђ: 'д\u04FF',
    є: 'е\u04FF',
    і: 'и\u04FF',
    ї: 'и\u04FF\u04FF',
    ј: 'й\u04FF',
    љ: 'л\u04FF',
    њ: 'н\u04FF',
    ћ: 'т\u04FF',
    ў: 'у\u04FF',
    џ: 'ч\u04FF',
};

const ACCENTED_LETTER_PATTERN =
    /([\p{Script=Latin}\p{Script=Greek}\p{Script=Hebrew}\p{Script=Arabic}])\p{M}+/gu;

/**
 * Returns a key whose byte order is dictionary order, since SQLite on a phone has no collation for
 * Unicode. Case, accents and punctuation are ignored, and numbers compare by value.
 */
export function createSortKey(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTED_LETTER_PATTERN, '$1')
        .normalize('NFC')
        .replace(/['’]/g, '')
        .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
        .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .replace(/[ァ-ヶ]/g, (kana) =>
            String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
        )
        .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))
        .trim();
}

/** Ignores a leading English article. */
export function createTitleSortKey(title: string): string {
    return createSortKey(title.replace(/^["'“‘\s]*(?:the|an?)\s+/i, ''));
}

/** Orders by the first author's surname, then by title. A book without an author comes last. */
export function createAuthorSortKey(author: string | null, title: string): string {
    const firstAuthor = author
        ?.split(' & ')[0]
        ?.trim()
        .replace(/,? (?:Jr|Sr|II|III)\.?$/, '');
    const surnameFirst = firstAuthor?.replace(/^([^,]+)\s([^\s,]+)$/, '$2 $1');
    const authorKey = surnameFirst ? createSortKey(surnameFirst) : LAST_CHARACTER;
    return authorKey + FIELD_SEPARATOR + createTitleSortKey(title);
}
