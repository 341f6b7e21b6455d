import type { StyledElements } from '../html/tokenizeBody';
import { sanitizeInlineStyle, type CssContext, type SanitizedInlineStyle } from './sanitizeCss';
import type { StoredSheet } from './stylesheetStore';

/** The sizes 1 to 7 of the <font> element. */
const LEGACY_FONT_SIZES = [
    'x-small',
    'small',
    'medium',
    'large',
    'x-large',
    'xx-large',
    'xxx-large',
];

function selectElements(chapter: Document, selectors: readonly string[]): Set<Element> {
    // :is() skips a selector that the engine accepts in a sheet but not in a query.
    return new Set(
        selectors.length > 0 ? chapter.querySelectorAll(`:is(${selectors.join()})`) : [],
    );
}

function convertLegacyFontSizes(body: Element): void {
    for (const font of body.querySelectorAll('font[size]')) {
        const value = font.getAttribute('size')?.trim() ?? '';
        const size = parseInt(value, 10) + (/^[+-]/.test(value) ? 3 : 0);
        const keyword = LEGACY_FONT_SIZES[Math.min(Math.max(size, 1), 7) - 1] ?? 'medium';
        font.removeAttribute('size');
        font.setAttribute('style', `font-size:${keyword};${font.getAttribute('style') ?? ''}`);
    }
}

/** Sanitizes each `style` attribute, and finds the elements whose CSS affects the plain text. */
export async function applyStyles(
    chapter: Document,
    sheets: readonly StoredSheet[],
    context: CssContext,
): Promise<StyledElements> {
    const blocks = selectElements(
        chapter,
        sheets.flatMap((sheet) => sheet.blockSelectors),
    );
    const preformatted = selectElements(
        chapter,
        sheets.flatMap((sheet) => sheet.preformattedSelectors),
    );
    convertLegacyFontSizes(chapter.body);

    // Generated books repeat a few values on thousands of elements.
    const sanitizedStyles = new Map<string, SanitizedInlineStyle>();
    for (const element of chapter.body.querySelectorAll('[style]')) {
        const source = element.getAttribute('style') ?? '';
        const style = sanitizedStyles.get(source) ?? (await sanitizeInlineStyle(source, context));
        sanitizedStyles.set(source, style);
        if (style.css) element.setAttribute('style', style.css);
        else element.removeAttribute('style');
        if (style.isPreformatted) preformatted.add(element);
    }
    return { blocks, preformatted };
}
