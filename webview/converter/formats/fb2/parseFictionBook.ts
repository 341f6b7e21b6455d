import { decodeHTMLStrict } from 'entities';
import { AppError } from '@/domain/errors';
import { escapeHtml } from '../../text/escapeHtml';
import { parseXml } from '../reflowable/markup';

const INVALID_XML_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
const CDATA_OR_AMPERSAND =
    /<!\[CDATA\[([^]*?)\]\]>|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-f]+);)(?:\w+;)?/gi;
const COMMENT_OR_TAG = /<!--[^]*?-->|<(\/?)([\w:.-]+)(?:"[^"<]*"|[^<>"])*>/g;
const BINARY_ELEMENT = /<binary\s[^<>]*?\bid=["']([^"'<>]+)[^<>]*>[^<]*<\/binary>/g;

/** Corrects what FB2 editors commonly get wrong: HTML entities, a bare & or <, unbound prefixes. */
function repairXml(source: string): string {
    return source
        .replace(/^[^<]+/, '')
        .replace(/(?<=<\/FictionBook>)[^]*/, '')
        .replace(INVALID_XML_CHARACTERS, '')
        .replace(CDATA_OR_AMPERSAND, (match, cdata?: string) =>
            escapeHtml(cdata ?? decodeHTMLStrict(match)),
        )
        .replace(/<(?![a-z/!?])/gi, '&lt;')
        .replace(/(<(?:a|image)\s[^<>]*?)\b\w+:href=/g, '$1href=');
}

/** Closes an open element with its parent, and drops an end tag that closes nothing. */
function balanceTags(xml: string): string {
    const openNames: string[] = [];
    return xml.replace(COMMENT_OR_TAG, (tag, slash?: string, name?: string) => {
        if (!name || tag.endsWith('/>')) return tag;
        if (!slash) {
            openNames.push(name);
            return tag;
        }
        const index = openNames.lastIndexOf(name);
        const closedNames = index < 0 ? [] : openNames.splice(index).reverse();
        return closedNames.map((closedName) => `</${closedName}>`).join('');
    });
}

/** Returns the `FictionBook` element. Throws `fileDamaged` if the XML is beyond repair. */
export function parseFictionBook(source: string): Element {
    const root = parseXml(balanceTags(repairXml(source)));
    if (root.localName !== 'FictionBook' || !root.querySelector('body')) {
        throw new AppError(
            'fileDamaged',
            `Root ${root.localName} is not a FictionBook with a body`,
        );
    }
    return root;
}

/**
 * Returns a `FictionBook` element with only the description and the pictures that it names, such as
 * the cover. Returns null for an irregular or truncated file, which must be parsed whole.
 */
export function parseDescription(source: string): Element | null {
    const endOffset = source.indexOf('</description>');
    const isComplete = source.includes('<body') && source.lastIndexOf('</FictionBook>') > endOffset;
    if (endOffset < 0 || !isComplete) return null;

    const head = source.slice(0, endOffset);
    const binaries = Array.from(source.matchAll(BINARY_ELEMENT)).flatMap(([binary, id = '']) =>
        head.includes(id) ? binary : [],
    );
    try {
        return parseFictionBook(`${head}</description><body/>${binaries.join('')}</FictionBook>`);
    } catch {
        return null;
    }
}
