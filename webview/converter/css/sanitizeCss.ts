import { adaptDeclaration, parseFontScale, type ReflowOptions } from './reflowDeclarations';

export interface CssContext {
    readonly isFixedLayout: boolean;
    /** Returns the URL of the stored resource, or null if there is none. */
    resolveUrl(reference: string): Promise<string | null>;
}

export interface SanitizedSheet {
    readonly css: string;
    /** Selectors whose elements are displayed as blocks, and with their whitespace kept. */
    readonly blockSelectors: string[];
    readonly preformattedSelectors: string[];
}

// The engine serializes each URL that it has parsed in this one form.
const URL_PATTERN = /url\("((?:[^"\\]|\\.)*)"\)/g;
const UNPARSED_URL_PATTERN = /(url|src|image-set|image)\(|\\[^"]*\(/i;
const ROOT_SELECTOR_PATTERN = /^(html|body|:root)([.#[][^\s>+~]*)?$/;

/** Rewrites the prefixed properties and namespaced selectors of EPUB for an HTML document. */
function translateEpubSyntax(css: string): string {
    return css
        .replace(
            /-epub-text-combine(-horizontal)?\s*:\s*(horizontal|all)/g,
            'text-combine-upright:all',
        )
        .replace(/-epub-(?=[a-z-]+\s*:)/g, '')
        .replace(/\[\s*(epub\||\*\||epub\\:)type/g, '[data-epub-type')
        .replace(/\[\s*xml(\||\\:)lang/g, '[lang')
        .replace(/@namespace[^;]*;|<!\[CDATA\[|\]\]>/g, '');
}

/** Returns `value` with its URLs pointing at stored resources, or null if it has none that does. */
async function rewriteUrls(value: string, context: CssContext): Promise<string | null> {
    if (UNPARSED_URL_PATTERN.test(value.replace(URL_PATTERN, ''))) return null;
    const urls = new Map<string, string | null>();
    for (const [, reference = ''] of value.matchAll(URL_PATTERN))
        urls.set(
            reference,
            reference.startsWith('#') ? reference : await context.resolveUrl(reference),
        );
    if (urls.size > 0 && ![...urls.values()].some(Boolean)) return null;
    return value.replace(
        URL_PATTERN,
        (_, reference: string) => `url("${urls.get(reference) ?? 'data:,'}")`,
    );
}

/** Returns the declarations that are safe and, for reflowable text, adapted. */
async function sanitizeDeclarations(
    style: CSSStyleDeclaration | CSSFontFaceRule['style'],
    context: CssContext,
    reflowOptions: ReflowOptions | null,
): Promise<string> {
    const declarations: string[] = [];
    for (const property of Array.from(style)) {
        let value: string | null = style.getPropertyValue(property);
        if (reflowOptions && value) value = adaptDeclaration(property, value, reflowOptions);
        if (value?.includes('(')) value = await rewriteUrls(value, context);
        const keepsPriority = !reflowOptions || !/^(font|line-height)/.test(property);
        const priority = keepsPriority && style.getPropertyPriority(property) ? '!important' : '';
        if (value) declarations.push(`${CSS.escape(property)}:${value}${priority}`);
    }
    return declarations.join(';');
}

function parseRules(css: string): CSSRule[] {
    // A constructed sheet belongs to no document, so it loads nothing and ignores @import.
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(translateEpubSyntax(css));
    return Array.from(sheet.cssRules);
}

function findRemScale(rules: readonly CSSRule[]): number {
    for (const rule of rules)
        if (
            rule instanceof CSSStyleRule &&
            /^(html|:root)$/.test(rule.selectorText) &&
            rule.style.fontSize
        )
            return parseFontScale(rule.style.fontSize) ?? 1;
    return 1;
}

function isPreformattedStyle(style: CSSStyleDeclaration): boolean {
    return /^(pre|break-spaces)/.test(style.whiteSpace);
}

/** Keeps style, font-face, media and supports rules, and drops every other kind. */
export async function sanitizeStylesheet(
    css: string,
    context: CssContext,
): Promise<SanitizedSheet> {
    const rules = parseRules(css);
    const remScale = findRemScale(rules);
    const blockSelectors: string[] = [];
    const preformattedSelectors: string[] = [];

    async function sanitizeRule(rule: CSSRule): Promise<string> {
        if (rule instanceof CSSStyleRule) {
            const { selectorText, style } = rule;
            if (style.display === 'block' && style.cssFloat !== 'left')
                blockSelectors.push(selectorText);
            if (isPreformattedStyle(style)) preformattedSelectors.push(selectorText);
            const isRoot = selectorText
                .split(', ')
                .every((part) => ROOT_SELECTOR_PATTERN.test(part));
            const reflowOptions = context.isFixedLayout ? null : { isRoot, remScale };
            return `${selectorText}{${await sanitizeDeclarations(style, context, reflowOptions)}}`;
        }
        if (rule instanceof CSSFontFaceRule) {
            const declarations = await sanitizeDeclarations(rule.style, context, null);
            return /(^|;)src:/.test(declarations) ? `@font-face{${declarations}}` : '';
        }
        if (!(rule instanceof CSSMediaRule || rule instanceof CSSSupportsRule)) return '';
        // The reader's theme does not follow the system's colour scheme.
        if (/prefers-color-scheme|url\(/.test(rule.conditionText)) return '';
        const keyword = rule instanceof CSSMediaRule ? '@media' : '@supports';
        return `${keyword} ${rule.conditionText}{${await sanitizeRules(Array.from(rule.cssRules))}}`;
    }

    async function sanitizeRules(sourceRules: readonly CSSRule[]): Promise<string> {
        let output = '';
        for (const rule of sourceRules) output += await sanitizeRule(rule);
        return output;
    }

    // A string in the CSS must not be able to close the <style> element that holds it.
    const sanitizedCss = (await sanitizeRules(rules)).replaceAll('</', '<\\/');
    return { css: sanitizedCss, blockSelectors, preformattedSelectors };
}

export interface SanitizedInlineStyle {
    readonly css: string;
    readonly isPreformatted: boolean;
}

export async function sanitizeInlineStyle(
    css: string,
    context: CssContext,
): Promise<SanitizedInlineStyle> {
    const [rule] = parseRules(`*{${css}}`);
    if (!(rule instanceof CSSStyleRule)) return { css: '', isPreformatted: false };
    const reflowOptions = context.isFixedLayout ? null : { isRoot: false, remScale: 1 };
    return {
        css: await sanitizeDeclarations(rule.style, context, reflowOptions),
        isPreformatted: isPreformattedStyle(rule.style),
    };
}
