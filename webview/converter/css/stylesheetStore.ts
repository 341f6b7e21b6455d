import { toBytes } from '../files/writeFile';
import type { BatchWriter } from '../jobs/batchWriter';
import { resolveReference } from '../paths';
import type { SourceContent } from '../sourceBook';
import { removeUnstorableCharacters } from '../text/cleanText';
import { sanitizeStylesheet, type CssContext, type SanitizedSheet } from './sanitizeCss';

export interface StoredSheet extends Omit<SanitizedSheet, 'css'> {
    readonly stylesheetIndex: number;
}

/** Stores the sheets that a chapter links to, embeds or imports. Returns them in cascade order. */
export type StoreStylesheets = (chapter: Document, chapterPath: string) => Promise<StoredSheet[]>;

const IMPORT_PATTERN = /@import\s*(?:url\(\s*)?["']?([^"');]+)/gi;
const COMMENT_PATTERN = /\/\*.*?(\*\/|$)/gs;
const MAX_STYLESHEET_SIZE = 4 * 1024 ** 2;

function appliesToScreen(element: Element): boolean {
    const isAlternate = /alternate/i.test(element.getAttribute('rel') ?? '');
    return (
        !isAlternate &&
        !/^\s*(print|speech|amzn-mobi)\s*$/i.test(element.getAttribute('media') ?? '')
    );
}

export function createStylesheetStore(
    content: SourceContent,
    writer: BatchWriter,
    createCssContext: (basePath: string) => CssContext,
): StoreStylesheets {
    const sheetsByKey = new Map<string, StoredSheet[]>();
    let stylesheetCount = 0;

    async function storeSheet(css: string, basePath: string): Promise<StoredSheet[]> {
        const sheets = new Set<StoredSheet>();
        for (const [, reference = ''] of css.replace(COMMENT_PATTERN, '').matchAll(IMPORT_PATTERN))
            for (const sheet of await storeLinkedSheet(reference, basePath)) sheets.add(sheet);

        const { css: sanitizedCss, ...selectors } = await sanitizeStylesheet(
            css,
            createCssContext(basePath),
        );
        const stylesheetIndex = stylesheetCount++;
        const stylesheet = { stylesheetIndex, css: removeUnstorableCharacters(sanitizedCss) };
        await writer.add('stylesheets', stylesheet, sanitizedCss.length);
        return [...sheets, { stylesheetIndex, ...selectors }];
    }

    async function storeOnce(
        key: string,
        store: () => Promise<StoredSheet[]>,
    ): Promise<StoredSheet[]> {
        if (!sheetsByKey.has(key)) {
            // The empty entry ends a cycle of imports.
            sheetsByKey.set(key, []);
            sheetsByKey.set(key, await store());
        }
        return sheetsByKey.get(key) ?? [];
    }

    async function storeLinkedSheet(reference: string, basePath: string): Promise<StoredSheet[]> {
        const path = resolveReference(reference, basePath)?.path;
        if (path === undefined) return [];
        return storeOnce(path, async () => {
            const data = await content.loadResource?.(path);
            const bytes = data && (await toBytes(data));
            if (!bytes || bytes.length > MAX_STYLESHEET_SIZE) return [];
            return storeSheet(new TextDecoder().decode(bytes), path);
        });
    }

    function storeEmbeddedSheet(css: string, chapterPath: string): Promise<StoredSheet[]> {
        const directory = chapterPath.slice(0, chapterPath.lastIndexOf('/') + 1);
        return storeOnce(`${directory}\n${css}`, () => storeSheet(css, chapterPath));
    }

    return async (chapter, chapterPath) => {
        const sheets: StoredSheet[] = [];
        for (const element of chapter.querySelectorAll('link[rel~="stylesheet" i], style')) {
            if (!appliesToScreen(element)) continue;
            sheets.push(
                ...(await (element.localName === 'link'
                    ? storeLinkedSheet(element.getAttribute('href') ?? '', chapterPath)
                    : storeEmbeddedSheet(element.textContent, chapterPath))),
            );
        }
        return [...new Set(sheets)];
    };
}
