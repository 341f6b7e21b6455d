import { foldText, getVariants, IGNORED_CLASS, LIGATURES } from '@/domain/textFolding';

const TOKEN_PATTERN = /\s+|\.\.\.|[ao]e|ss|f[il]|./gu;

/** The rarest in English first. The order affects only the speed of a search. */
const CHARACTERS_BY_RARITY = 'zqjxkvbpgyfwcmuldrhsnioate ';

/** Marks that can make another letter: the breve of й, kana voicing, and Hangul final consonants. */
const LETTER_FORMING_MARKS = ['\u0306', '\u3099\u309A', '\u11A8-\u11C2'];

/** Returns the first match in `text` that starts at or after `minOffset`. */
type MatchFinder = (text: string, minOffset: number) => { start: number; end: number } | null;

function createCharacterClass(character: string): string {
    // The pattern has no `u` flag, so a surrogate pair cannot be in a class.
    if (character.length > 1) return character;
    const upperCase = character.toUpperCase();
    const members = character + (upperCase.length === 1 ? upperCase : '') + getVariants(character);
    return `[${members.replace(/[\\\]^-]/g, '\\$&')}]`;
}

/** Matches `character` whether the text stores it composed or decomposed. */
function createCharacterSource(character: string): string {
    const parts = [...character.normalize('NFD')];
    const composed = createCharacterClass(character);
    const source =
        parts.length > 1 ? `(?:${composed}|${parts.map(createCharacterClass).join('')})` : composed;
    const letterMarks = LETTER_FORMING_MARKS.filter((marks) => {
        const folded = foldText(character + marks.charAt(0));
        return folded.length === 1 && folded !== character;
    });
    return letterMarks.length > 0 ? `${source}(?![${letterMarks.join('')}])` : source;
}

function createTokenSource(token: string): string {
    if (token.trim() === '') return '\\s+';
    const source = [...token].map(createCharacterSource).join(`${IGNORED_CLASS}*`);
    return token in LIGATURES ? `(?:${source}|[${LIGATURES[token]}])` : source;
}

function splitIntoTokens(query: string): string[] {
    return foldText(query).trim().match(TOKEN_PATTERN) ?? [];
}

function createSource(tokens: readonly string[]): string {
    return `${tokens.map(createTokenSource).join(`${IGNORED_CLASS}*`)}[\\u0300-\\u036F]*`;
}

/**
 * Returns a global pattern that finds `query` whatever its case, accents, quotes and spacing, or null
 * if `query` has nothing to find. The text is never normalized, so match offsets are exact.
 */
export function createSearchPattern(query: string): RegExp | null {
    const tokens = splitIntoTokens(query);
    return tokens.length > 0 ? new RegExp(createSource(tokens), 'g') : null;
}

/** A token that starts with an unlisted character, such as a digit, counts as the rarest. */
function findRarestTokenIndex(tokens: readonly string[]): number {
    const ranks = tokens.map((token) => CHARACTERS_BY_RARITY.indexOf(token.charAt(0)));
    return ranks.indexOf(Math.min(...ranks));
}

/**
 * Returns a function that finds the same matches as `createSearchPattern(query)`, in less time. A scan
 * stops wherever its first character occurs, so this one scans for the part of `query` from its
 * rarest character, and then looks behind for the whole.
 */
export function createMatchFinder(query: string): MatchFinder | null {
    const tokens = splitIntoTokens(query);
    if (tokens.length === 0) return null;
    const suffixSource = createSource(tokens.slice(findRarestTokenIndex(tokens)));
    const pattern = new RegExp(`${suffixSource}(?<=(${createSource(tokens)}))`, 'g');

    return (text, minOffset) => {
        pattern.lastIndex = minOffset;
        for (let match; (match = pattern.exec(text)); pattern.lastIndex = match.index + 1) {
            const start = pattern.lastIndex - match[1]!.length;
            if (start >= minOffset) return { start, end: pattern.lastIndex };
        }
        return null;
    };
}
