/** Soft hyphens, zero-width characters, combining accents, and Hebrew and Arabic vowel signs. */
export const IGNORED_CLASS =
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

export const LIGATURES: Readonly<Record<string, string>> = {
    '...': '…',
    ae: 'æÆ',
    oe: 'œŒ',
    ss: 'ß',
    fi: 'ﬁ',
    fl: 'ﬂ',
};

interface FoldingTables {
    readonly basesByVariant: Map<string, string>;
    readonly variantsByBase: Map<string, string>;
    readonly variantPattern: RegExp;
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
    const variantPattern = new RegExp(`[${[...basesByVariant.keys()].join('')}]`, 'g');
    return { basesByVariant, variantsByBase, variantPattern };
}

/** Returns the characters that fold to `base`, apart from its upper case. */
export function getVariants(base: string): string {
    return (foldingTables ??= createFoldingTables()).variantsByBase.get(base) ?? '';
}

/** Removes what both searches ignore: case, accents, ligatures, and the style of quotes and dashes. */
export function foldText(text: string): string {
    const { basesByVariant, variantPattern } = (foldingTables ??= createFoldingTables());
    return text
        .normalize('NFC')
        .toLowerCase()
        .replace(IGNORED_PATTERN, '')
        .replace(variantPattern, (variant) => basesByVariant.get(variant) ?? variant);
}
