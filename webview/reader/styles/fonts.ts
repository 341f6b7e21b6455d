import type { FontFamily } from '@/domain/appearance';

const ITALIC_SELECTOR = 'i, em, cite';
const BOLD_SELECTOR = 'b, strong, th, h1, h2, h3, h4, h5, h6';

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

/**
 * Loads the faces that `root` is likely to need, so that it is not laid out in a fallback font
 * first. Without `root`, loads the Latin faces that most chapters use. Ignores a face that fails.
 */
export async function loadFontFaces(fontFamily: FontFamily, root?: Element): Promise<void> {
    declareFontFaces(fontFamily);
    const samples = {
        normal: root ? root.textContent : 'a',
        italic: root ? root.querySelector(ITALIC_SELECTOR)?.textContent : 'a',
        bold: root ? root.querySelector(BOLD_SELECTOR)?.textContent : 'a',
    };
    const loads = Object.entries(samples).flatMap(([style, text]) => {
        const font = `${style} 1em ${getFontName(fontFamily)}`;
        // One letter stands for all of ASCII, which a single face covers.
        const characters = `a${[...new Set(text?.replace(/[ -~]+/g, ''))].join('')}`;
        const isNeeded = text && !document.fonts.check(font, characters);
        return isNeeded ? [document.fonts.load(font, characters)] : [];
    });
    await Promise.allSettled(loads);
}

/** Lays out `element`, and waits for any face that only the layout showed to be needed. */
export async function waitForLayoutFonts(element: Element): Promise<void> {
    element.getBoundingClientRect();
    const loadingFaces = [...document.fonts].filter((face) => face.status === 'loading');
    await Promise.allSettled(loadingFaces.map((face) => face.loaded));
}
