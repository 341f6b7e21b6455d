import { foldText, getVariants, IGNORED_CLASS, LIGATURES } from '@/domain/textFolding';

const TOKEN_PATTERN = /\s+|\.\.\.|[ao]e|ss|f[il]|./gu;

function createCharacterClass(character: string): string {
    // The pattern has no `u` flag, so a surrogate pair cannot be in a class.
    if (character.length > 1) return character;
    const upperCase = character.toUpperCase();
    const members = character + (upperCase.length === 1 ? upperCase : '') + getVariants(character);
    return `[${members.replace(/[\\\]^-]/g, '\\$&')}]`;
}

function createTokenSource(token: string): string {
    if (token.trim() === '') return '\\s+';
    const source = [...token].map(createCharacterClass).join(`${IGNORED_CLASS}*`);
    return token in LIGATURES ? `(?:${source}|[${LIGATURES[token]}])` : source;
}

/**
 * Returns a global pattern that finds `query` whatever its case, accents, quotes and spacing, or null
 * if `query` has nothing to find. The text is never normalized, so match offsets are exact.
 */
export function createSearchPattern(query: string): RegExp | null {
    const sources = foldText(query).trim().match(TOKEN_PATTERN)?.map(createTokenSource);
    if (!sources) return null;
    return new RegExp(`${sources.join(`${IGNORED_CLASS}*`)}[\\u0300-\\u036F]*`, 'g');
}
