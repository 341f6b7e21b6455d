import type { FontFamily } from '@/domain/appearance';
import { HIDDEN_SELECTOR } from '../book/excerpt';

const ITALIC_SELECTOR = ':is(i, em, cite)';
const BOLD_SELECTOR = ':is(b, strong, th, h1, h2, h3, h4, h5, h6)';

/** What the other faces cover: extended Latin, Greek, Cyrillic, the dagger and currency signs. */
const OTHER_SUBSET_PATTERN =
    /[\u0100-\u052F\u1C80-\u1FFF\u2020\u20A0-\u2116\u2C60-\u2DFF\uA640-\uA7FF]/;

/** The faces of a font that cover Western European text, or all the rest. */
export type FontSubset = 'latin' | 'other';

/** The prefix keeps a book's own `@font-face` rules from replacing a bundled font. */
export function getFontName(fontFamily: FontFamily): string {
    return `inkleaf-${fontFamily}`;
}

export function getFontStack(fontFamily: FontFamily): string {
    const isSerif = fontFamily === 'literata' || fontFamily === 'sourceSerif';
    return `${getFontName(fontFamily)}, ${isSerif ? 'serif' : 'sans-serif'}`;
}

export function getTemplateId(fontFamily: FontFamily, subset: FontSubset): string {
    return `${getFontName(fontFamily)}-${subset}`;
}

/** The rules wait in templates, since each declared face delays the first page, even if unused. */
function declareFaces(fontFamily: FontFamily, subset: FontSubset): void {
    const template = document.head.querySelector<HTMLTemplateElement>(
        `#${getTemplateId(fontFamily, subset)}`,
    );
    template?.replaceWith(template.content);
}

/** Ignores a face that fails. `samples` gives, by style, the text that the faces must cover. */
async function loadFaces(
    fontFamily: FontFamily,
    samples: Record<string, string | undefined>,
): Promise<void> {
    declareFaces(fontFamily, 'latin');
    const loads = Object.entries(samples).flatMap(([style, text]) => {
        if (!text) return [];
        const font = `${style} 1em ${getFontName(fontFamily)}`;
        // One letter stands for all of ASCII, which a single face covers.
        const characters = ['a', ...new Set(text.replace(/[ -~]+/g, ''))].join('');
        return document.fonts.check(font, characters) ? [] : document.fonts.load(font, characters);
    });
    await Promise.allSettled(loads);
}

/** Loads the Latin faces of running text. */
export function loadTextFaces(fontFamily: FontFamily): Promise<void> {
    return loadFaces(fontFamily, { normal: 'a', italic: 'a' });
}

/** Loads the Latin faces that most pages use. */
export function loadCommonFaces(fontFamily: FontFamily): Promise<void> {
    return loadFaces(fontFamily, { normal: 'a', italic: 'a', bold: 'a' });
}

/**
 * Loads the faces that `root` is likely to need, so that it is not laid out in a fallback font
 * first. With `excerptText`, loads only those of the part that is not hidden.
 */
export function loadFacesFor(
    fontFamily: FontFamily,
    root: Element,
    excerptText?: string,
): Promise<void> {
    if (excerptText === undefined || OTHER_SUBSET_PATTERN.test(excerptText))
        declareFaces(fontFamily, 'other');
    const filter = excerptText === undefined ? '' : `:not(${HIDDEN_SELECTOR})`;
    return loadFaces(fontFamily, {
        normal: excerptText ?? root.textContent,
        italic: root.querySelector(ITALIC_SELECTOR + filter)?.textContent,
        bold: root.querySelector(BOLD_SELECTOR + filter)?.textContent,
    });
}

/** Lays out `element`, and returns the loads of any faces that only the layout showed to be needed. */
export function listLayoutFontLoads(element: Element): Promise<FontFace>[] {
    element.getBoundingClientRect();
    return [...document.fonts]
        .filter((face) => face.status === 'loading')
        .map((face) => face.loaded);
}
