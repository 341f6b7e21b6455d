/** Soft hyphens, zero-width characters, combining accents, and Hebrew and Arabic vowel signs. */
const IGNORED_CLASS =
    '[\\u00AD\\u200B-\\u200D\\u2060\\u0300-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C7\\u0640\\u064B-\\u0652]';
const IGNORED_PATTERN = new RegExp(IGNORED_CLASS, 'g');

/** Latin, Greek, Cyrillic and full-width characters, which Unicode decomposes to a base letter. */
const DECOMPOSED_RANGES = [
    [0x00c0, 0x024f],
    [0x0386, 0x03ce],
    [0x0400, 0x040d],
    [0x0450, 0x045d],
    [0x1e00, 0x1ffc],
    [0xff01, 0xff5e],
] as const;

/** Variants that Unicode does not decompose. */
const EXTRA_VARIANTS = {
    "'": '‘’‚‛ʼ′',
    '"': '“”„‟«»″',
    '-': '‐‑‒–—−',
    d: 'đĐ',
    i: 'ı',
    l: 'łŁ',
    o: 'øØ',
    σ: 'ς',
};

const LIGATURES: Readonly<Record<string, string>> = {
    '...': '…',
    ae: 'æÆ',
    oe: 'œŒ',
    ss: 'ß',
    fi: 'ﬁ',
    fl: 'ﬂ',
};

const TOKEN_PATTERN = /\s+|\.\.\.|[ao]e|ss|f[il]|./gu;

interface FoldingTables {
    readonly basesByVariant: Map<string, string>;
    readonly variantsByBase: Map<string, string>;
}

let foldingTables: FoldingTables | undefined;

function createFoldingTables(): FoldingTables {
    const basesByVariant = new Map<string, string>();
    const variantsByBase = new Map<string, string>();
    function addVariant(base: string, variant: string): void {
        basesByVariant.set(variant, base);
        variantsByBase.set(base, (variantsByBase.get(base) ?? '') + variant);
    }
    for (const [firstCode, lastCode] of DECOMPOSED_RANGES) {
        for (let code = firstCode; code <= lastCode; code += 1) {
            const variant = String.fromCharCode(code);
            const base = variant.normalize('NFKD').replace(IGNORED_PATTERN, '').toLowerCase();
            if (base.length === 1 && base !== variant.toLowerCase()) addVariant(base, variant);
        }
    }
    for (const [base, variants] of Object.entries({ ...EXTRA_VARIANTS, ...LIGATURES })) {
        for (const variant of variants) addVariant(base, variant);
    }
    return { basesByVariant, variantsByBase };
}

function createCharacterClass(character: string, { variantsByBase }: FoldingTables): string {
    // Without the `u` flag, which slows Hermes, a surrogate pair cannot be in a class.
    if (character.length > 1) return character;
    const upperCase = character.toUpperCase();
    const members =
        character +
        (upperCase.length === 1 ? upperCase : '') +
        (variantsByBase.get(character) ?? '');
    return `[${members.replace(/[\\\]^-]/g, '\\$&')}]`;
}

function createTokenSource(token: string, tables: FoldingTables): string {
    if (token.trim() === '') return '\\s+';
    const source = [...token]
        .map((character) => createCharacterClass(character, tables))
        .join(`${IGNORED_CLASS}*`);
    return token in LIGATURES ? `(?:${source}|[${LIGATURES[token]}])` : source;
}

/**
 * Returns a global pattern that finds `query` whatever its case, accents, quotes and spacing, or null
 * if `query` has nothing to find. The text is never normalized, so match offsets are exact.
 */
export function createSearchPattern(query: string): RegExp | null {
    const tables = (foldingTables ??= createFoldingTables());
    const foldedQuery = [
        ...query.normalize('NFC').toLowerCase().replace(IGNORED_PATTERN, '').trim(),
    ]
        .map((character) => tables.basesByVariant.get(character) ?? character)
        .join('');
    const tokens = foldedQuery.match(TOKEN_PATTERN);
    if (!tokens) return null;
    const sources = tokens.map((token) => createTokenSource(token, tables));
    return new RegExp(`${sources.join(`${IGNORED_CLASS}*`)}[\\u0300-\\u036F]*`, 'g');
}
