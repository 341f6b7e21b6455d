import type { FontFamily } from '@/domain/appearance';
import { HIDDEN_SELECTOR } from '../book/excerpt';

const ITALIC_SELECTOR = ':is(i, em, cite)';
const BOLD_SELECTOR = ':is(b, strong, th, h1, h2, h3, h4, h5, h6)';

/** The prefix keeps a book's own `@font-face` rules from replacing a bundled font. */
export function getFontName(fontFamily: FontFamily): string {
    return `inkleaf-${fontFamily}`;
}

export function getFontStack(fontFamily: FontFamily): string {
    const isSerif = fontFamily === 'literata' || fontFamily === 'sourceSerif';
    return `${getFontName(fontFamily)}, ${isSerif ? 'serif' : 'sans-serif'}`;
}

/** The rules of each font wait in a template, so that only the fonts in use are parsed. */
function declareFontFaces(fontFamily: FontFamily): void {
    const template = document.head.querySelector<HTMLTemplateElement>(
        `#${getFontName(fontFamily)}`,
    );
    template?.replaceWith(template.content);
}

/** Ignores a face that fails. `samples` gives, by style, the text that the faces must cover. */
async function loadFaces(
    fontFamily: FontFamily,
    samples: Record<string, string | undefined>,
): Promise<void> {
    declareFontFaces(fontFamily);
    const loads = Object.entries(samples).flatMap(([style, text]) => {
        if (!text) return [];
        const font = `${style} 1em ${getFontName(fontFamily)}`;
        // One letter stands for all of ASCII, which a single face covers.
        const characters = ['a', ...new Set(text.replace(/[ -~]+/g, ''))].join('');
        return document.fonts.check(font, characters) ? [] : document.fonts.load(font, characters);
    });
    await Promise.allSettled(loads);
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
