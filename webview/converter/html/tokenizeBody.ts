import type { Anchor } from '@/domain/content';
import { escapeHtml } from '../text/escapeHtml';
import { cleanLabel, removeUnstorableCharacters } from '../text/cleanText';
import { VOID_ELEMENTS } from './parseHtml';
import { escapeText, type Token } from './tokens';
import { TokenWriter } from './tokenWriter';

export interface Heading {
    /** From 1 to 6. */
    readonly level: number;
    readonly label: string;
    readonly offset: number;
}

export interface TokenizedBody {
    readonly tokens: readonly Token[];
    readonly text: string;
    readonly anchors: ReadonlyMap<string, Anchor>;
    readonly headings: readonly Heading[];
}

/** The elements that the book's CSS makes blocks or preformatted. */
export interface StyledElements {
    readonly blocks: ReadonlySet<Element>;
    readonly preformatted: ReadonlySet<Element>;
}

const BLOCK_ELEMENTS = new Set(
    `address article aside blockquote caption center dd details dir div dl dt fieldset figcaption
    figure footer h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section
    summary table tbody td tfoot th thead tr ul`.split(/\s+/),
);
// Text between the rows of a table is not displayed, and the parser would move it.
const TABLE_STRUCTURE_ELEMENTS = new Set(['table', 'tbody', 'tfoot', 'thead', 'tr', 'colgroup']);
const RENAMED_ATTRIBUTES = new Map([
    ['epub:type', 'data-epub-type'],
    ['xml:lang', 'lang'],
]);
const OMITTED_ATTRIBUTES = new Set(['name', 'href', 'xlink:href', 'xmlns']);
const MAX_HEADING_LENGTH = 200;

function serializeAttributes(element: Element): string {
    if (!element.hasAttributes()) return '';
    const attributes = new Map<string, string>();
    for (const name of element.getAttributeNames()) {
        if (OMITTED_ATTRIBUTES.has(name) || (name === 'src' && element.localName !== 'img'))
            continue;
        attributes.set(RENAMED_ATTRIBUTES.get(name) ?? name, element.getAttribute(name) ?? '');
    }
    let html = '';
    for (const [name, value] of attributes) html += ` ${name}="${escapeHtml(value)}"`;
    return removeUnstorableCharacters(html);
}

/** Flattens a sanitized body. The tokens' text is what `buildTextModel` reads from their HTML. */
export function tokenizeBody(body: Element, styled: StyledElements): TokenizedBody {
    const writer = new TokenWriter();
    const anchors = new Map<string, { offset: number; endOffset: number }>();
    const headings: Heading[] = [];
    // Anchors of inline and empty elements, which extend to the end of the next text's block.
    let openAnchors: { offset: number; endOffset: number }[] = [];

    function endBlock(): void {
        writer.endLine();
        if ((openAnchors[0]?.offset ?? Infinity) >= writer.offset) return;
        for (const anchor of openAnchors) anchor.endOffset = writer.offset;
        openAnchors = openAnchors.filter((anchor) => anchor.offset === writer.offset);
    }

    function visitChildren(parent: Element, isPreformatted: boolean): void {
        for (let node = parent.firstChild; node; node = node.nextSibling) {
            if (node.nodeType === Node.ELEMENT_NODE) visitElement(node as Element, isPreformatted);
            else if (node.nodeType !== Node.TEXT_NODE) continue;
            else if (TABLE_STRUCTURE_ELEMENTS.has(parent.localName)) continue;
            else if (isPreformatted) writer.writePreformattedText((node as Text).data);
            else writer.writeText((node as Text).data);
        }
    }

    function writeElement(element: Element, isBlock: boolean, isPreformatted: boolean): void {
        const name = element.localName;
        const attributes = serializeAttributes(element);
        if (name === 'img') {
            writer.writeImage(`<img${attributes}>`);
        } else if (name === 'svg') {
            writer.writeImage(removeUnstorableCharacters(element.outerHTML));
        } else if (name === 'rt' || name === 'rp') {
            const text = escapeText(cleanLabel(element.textContent));
            writer.tokens.push({ kind: 'markup', html: `<${name}${attributes}>${text}</${name}>` });
        } else if (name === 'br' && isPreformatted) {
            writer.writePreformattedText('\n');
        } else if (VOID_ELEMENTS.has(name)) {
            if (name === 'br') writer.endLine();
            writer.tokens.push({ kind: 'markup', html: `<${name}${attributes}>` });
        } else {
            writer.tokens.push({ kind: 'open', name, attributes, isBlock });
            visitChildren(
                element,
                isPreformatted || name === 'pre' || styled.preformatted.has(element),
            );
            if (isBlock) endBlock();
            writer.tokens.push({ kind: 'close' });
        }
    }

    function visitElement(element: Element, isPreformatted: boolean): void {
        const name = element.localName;
        const isBlock = BLOCK_ELEMENTS.has(name) || styled.blocks.has(element);
        if (isBlock) endBlock();

        const { offset } = writer;
        const firstTokenIndex = writer.tokens.length;
        const anchor = { offset, endOffset: offset };
        const ids = [element.id, name === 'a' && element.getAttribute('name')];
        for (const id of ids) if (id && !anchors.has(id)) anchors.set(id, anchor);
        const hasId = ids.some(Boolean);
        if (hasId && !isBlock) openAnchors.push(anchor);

        writeElement(element, isBlock, isPreformatted);

        if (hasId && isBlock) {
            anchor.endOffset = writer.offset;
            if (writer.offset === offset) openAnchors.push(anchor);
        }
        if (isBlock && /^h[1-6]$/.test(name)) {
            const label = cleanLabel(writer.getText(firstTokenIndex).slice(0, MAX_HEADING_LENGTH));
            if (label) headings.push({ level: Number(name[1]), label, offset });
        }
    }

    visitChildren(body, styled.preformatted.has(body));
    endBlock();
    if (body.id) anchors.set(body.id, { offset: 0, endOffset: writer.offset });
    return { tokens: writer.tokens, text: writer.getText(), anchors, headings };
}
