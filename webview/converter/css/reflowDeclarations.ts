const BASE_FONT_SIZE_PX = 16;
const PIXELS_PER_UNIT: Record<string, number> = {
    px: 1,
    pt: 96 / 72,
    pc: 16,
    in: 96,
    cm: 96 / 2.54,
    mm: 96 / 25.4,
    rem: BASE_FONT_SIZE_PX,
};
const KEYWORD_SIZES_PX: Record<string, number> = {
    'xx-small': 9,
    'x-small': 10,
    small: 13,
    medium: 16,
    large: 18,
    'x-large': 24,
    'xx-large': 32,
    'xxx-large': 48,
};
const THEME_PROPERTY_PATTERN = /(^|-)color$|^(background-image|text-shadow|color-scheme)$/;
// Columns of the book's own would fight the columns that are the reader's pages.
const COLUMN_PROPERTY_PATTERN = /^column-(count|width)$/;

export interface ReflowOptions {
    /** The rule styles the html or body element, whose font size is the reader's. */
    readonly isRoot: boolean;
    /** The size of the book's `rem` relative to the default. */
    readonly remScale: number;
}

/** Returns a font size relative to the default, or null if `value` is not a plain size. */
export function parseFontScale(value: string): number | null {
    const [, amount, unit = ''] = /^([\d.]+)([a-z%]+)$/.exec(value) ?? [];
    if (unit === '%') return Number(amount) / 100;
    if (unit === 'em') return Number(amount);
    const pixels = KEYWORD_SIZES_PX[value] ?? Number(amount) * (PIXELS_PER_UNIT[unit] ?? NaN);
    return Number.isNaN(pixels) ? null : pixels / BASE_FONT_SIZE_PX;
}

function adaptFontSize(value: string, remScale: number): string | null {
    if (/^([\d.]+(em|ex|ch|%)|smaller|larger|inherit)$/.test(value)) return value;
    const scale = parseFontScale(value);
    if (scale === null) return null;
    return `${Number((value.endsWith('rem') ? scale * remScale : scale).toFixed(3))}rem`;
}

/**
 * Returns the value of a longhand property that lets the reader's size and theme win in reflowable
 * text, or null to remove the declaration.
 */
export function adaptDeclaration(
    property: string,
    value: string,
    { isRoot, remScale }: ReflowOptions,
): string | null {
    if (THEME_PROPERTY_PATTERN.test(property) || COLUMN_PROPERTY_PATTERN.test(property))
        return null;
    if (property === 'font-size') return isRoot ? null : adaptFontSize(value, remScale);
    if (property === 'line-height') return /\d(px|pt|pc|in|cm|mm)/.test(value) ? null : value;
    return property === 'position' && value === 'fixed' ? null : value;
}
