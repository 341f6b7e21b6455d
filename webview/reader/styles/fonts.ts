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

/**
 * Loads the faces that `root` is likely to need, so that it is not laid out in a fallback font
 * first. Without `root`, loads the regular Latin face. A face that fails to load is left out.
 */
export async function loadFontFaces(fontFamily: FontFamily, root?: Element): Promise<void> {
    const samples = {
        normal: root?.textContent || 'a',
        italic: root?.querySelector(ITALIC_SELECTOR)?.textContent,
        bold: root?.querySelector(BOLD_SELECTOR)?.textContent,
    };
    const loads = Object.entries(samples).flatMap(([style, text]) => {
        const font = `${style} 1em ${getFontName(fontFamily)}`;
        const characters = [...new Set(text)].join('');
        const isNeeded = characters && !document.fonts.check(font, characters);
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
