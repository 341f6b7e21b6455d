import type { Presentation } from '@/domain/content';
import type { SegmentBatch } from '../../protocol/readerCommands';
import type { Section } from './section';

// A quoted string, an escape, a parenthesis or a comma.
const SELECTOR_TOKEN_PATTERN = /"(?:\\.|[^"\\])*"|\\.|[(),]/g;

/** Prefixes each selector of a list with `scope`, ignoring the commas in strings and functions. */
function scopeSelectors(selectorList: string, scope: string): string {
    let depth = 0;
    const scopedList = selectorList.replace(SELECTOR_TOKEN_PATTERN, (token) => {
        if (token === '(') depth++;
        if (token === ')') depth--;
        return token === ',' && depth === 0 ? `, ${scope} ` : token;
    });
    return `${scope} ${scopedList.replaceAll(':root', 'html')}`;
}

/** Lets the book's own fonts supply the characters, such as ornaments, that the user's font lacks. */
function addFallbackFonts(sheet: CSSStyleSheet, scope: string): void {
    const families = [...sheet.cssRules]
        .filter((rule) => rule instanceof CSSFontFaceRule)
        .map((rule) => rule.style.getPropertyValue('font-family'))
        .filter(Boolean);
    if (families.length === 0) return;
    const fontStack = ['var(--ink-font)', ...new Set(families)].join();
    sheet.insertRule(
        `${scope}[data-layout="reflowable"] { font-family: ${fontStack} }`,
        sheet.cssRules.length,
    );
}

/**
 * The book's stylesheets. Each applies only inside the `ink-book` elements that list its index, so
 * no rule of a book can reach the page's own frame or another chapter.
 */
export class BookStyles {
    private readonly sources = new Map<number, string>();
    private readonly activeSheets = new Map<string, CSSStyleSheet>();
    private readonly bodyAlignments: string[];

    constructor({ layout, direction }: Presentation) {
        const startAlignments = ['justify', 'start', direction === 'ltr' ? 'left' : 'right'];
        this.bodyAlignments = layout === 'fixed' ? [] : startAlignments;
    }

    addStylesheets(stylesheets: SegmentBatch['stylesheets']): void {
        for (const { stylesheetIndex, css } of stylesheets) this.sources.set(stylesheetIndex, css);
    }

    /** Call this in the task that puts `section` in the document. */
    applyTo({ segment, body }: Section): void {
        this.activate(segment.stylesheetIndexes);
        for (const { style } of body.querySelectorAll<HTMLElement>('[style*=text-align]')) {
            this.overrideAlignment(style);
        }
    }

    /** Activates the cascade of `indexes`, and deactivates those that no section uses. */
    private activate(indexes: readonly number[]): void {
        const scope = `ink-book[data-sheets="${indexes.join(' ')}"]`;
        if (indexes.length === 0 || this.activeSheets.has(scope)) return;
        for (const activeScope of this.activeSheets.keys()) {
            if (!document.querySelector(activeScope)) this.activeSheets.delete(activeScope);
        }
        const sheet = new CSSStyleSheet();
        sheet.replaceSync(indexes.map((index) => this.sources.get(index)).join('\n'));
        this.scopeRules(sheet, `:where(${scope})`);
        addFallbackFonts(sheet, scope);
        this.activeSheets.set(scope, sheet);
        document.adoptedStyleSheets = [...this.activeSheets.values()];
    }

    /** Gives running text the user's alignment, and leaves centred and end-aligned text alone. */
    private overrideAlignment(style: CSSStyleDeclaration): void {
        if (this.bodyAlignments.includes(style.textAlign)) style.textAlign = 'var(--ink-alignment)';
    }

    private scopeRules(group: CSSStyleSheet | CSSGroupingRule, scope: string): void {
        for (const [ruleIndex, rule] of [...[...group.cssRules].entries()].reverse()) {
            if (rule instanceof CSSStyleRule) {
                rule.selectorText = scopeSelectors(rule.selectorText, scope);
                this.overrideAlignment(rule.style);
                // The assignment fails silently, and a nested rule can select outside its parent.
                const isScoped = rule.selectorText.startsWith(scope) && !rule.cssRules?.length;
                if (!isScoped) group.deleteRule(ruleIndex);
            } else if (rule instanceof CSSGroupingRule) {
                this.scopeRules(rule, scope);
            }
        }
    }
}
