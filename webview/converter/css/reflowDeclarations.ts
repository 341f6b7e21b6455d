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
const TEXT_COLOR_PATTERN =
    /^(color|-webkit-text-fill-color|(border-[a-z-]+|text-decoration|text-emphasis)-color)$/;
const REMOVED_PROPERTY_PATTERN =
    /^(background-image|text-shadow|color-scheme|column-(count|width))$/;
const ROOT_PROPERTY_PATTERN = /^(font-size|line-height|color|background-.*)$/;
/** Below this spread between its channels, a colour is black, white or grey. */
const MIN_CHROMA = 48;

export interface ReflowOptions {
    /** The rule styles the html or body element, whose size and colours are the reader's. */
    readonly isRoot: boolean;
    /** The size of the book's `rem` relative to the default. */
    readonly remScale: number;
}

const colorContext = document.createElement('canvas').getContext('2d');

/** Returns red, green and blue from 0 to 255 and alpha from 0 to 1. A keyword gives black. */
function parseColor(value: string): number[] {
    if (!colorContext) return [0, 0, 0];
    colorContext.fillStyle = 'black';
    colorContext.fillStyle = value;
    const color = colorContext.fillStyle;
    return color.startsWith('#')
        ? (color.match(/\w\w/g) ?? []).map((channel) => parseInt(channel, 16))
        : (color.match(/[\d.]+/g) ?? []).map(Number);
}

/** Grey follows the theme. A hue is blended with the theme's text colour, so it stays legible. */
function adaptTextColor(value: string): string {
    const [red = 0, green = 0, blue = 0, alpha = 1] = parseColor(value);
    if (alpha === 0) return value;
    const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
    return chroma < MIN_CHROMA ? 'currentcolor' : `color-mix(in srgb, ${value} 45%, currentcolor)`;
}

/** White disappears. Any other background becomes a tint, over which the theme's text is legible. */
function adaptBackgroundColor(value: string): string | null {
    if (/^(initial|inherit|unset|revert)/.test(value)) return value;
    const [red = 0, green = 0, blue = 0, alpha = 1] = parseColor(value);
    if (alpha === 0 || Math.min(red, green, blue) > 250) return 'transparent';
    const isGrey = Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA;
    return isGrey ? 'rgba(128, 128, 128, 0.14)' : `rgba(${red}, ${green}, ${blue}, 0.2)`;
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
    if (REMOVED_PROPERTY_PATTERN.test(property)) return null;
    if (isRoot && ROOT_PROPERTY_PATTERN.test(property)) return null;
    if (property === 'font-size') return adaptFontSize(value, remScale);
    if (property === 'line-height') return /\d(px|pt|pc|in|cm|mm)/.test(value) ? null : value;
    if (property === 'position') return value === 'fixed' ? null : value;
    if (property === 'background-color') return adaptBackgroundColor(value);
    return TEXT_COLOR_PATTERN.test(property) ? adaptTextColor(value) : value;
}
