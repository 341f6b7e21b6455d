import { AppError } from '@/domain/errors';

const ENCODING_DECLARATION =
    /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)|<meta[^>]*charset\s*=\s*["']?([\w.:-]+)/i;
const DECLARATION_SEARCH_LENGTH = 4096;
const SELF_CLOSED_ELEMENT =
    /<(a|b|i|em|strong|span|div|p|title|script|style|textarea|iframe)(\s[^<>]*)?\/>/gi;

/** Returns the encoding that an XML declaration or a meta element names. */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
    const head = new TextDecoder('ascii').decode(bytes.subarray(0, DECLARATION_SEARCH_LENGTH));
    const match = ENCODING_DECLARATION.exec(head);
    const encoding = match?.[1] ?? match?.[2];
    // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
    return encoding?.toLowerCase().startsWith('utf-16') ? undefined : encoding;
}

/** Parses HTML or XHTML into an inert document: nothing in it loads or runs. */
export function parseHtml(source: string): Document {
    // An HTML parser leaves XHTML's `<title/>` open, which would swallow the rest of the text.
    const html = source.replace(SELF_CLOSED_ELEMENT, '<$1$2></$1>');
    return new DOMParser().parseFromString(html, 'text/html');
}

/** Returns the root element. Throws `fileDamaged` if `source` is not well-formed. */
export function parseXml(source: string): Element {
    const document = new DOMParser().parseFromString(source, 'application/xml');
    const error = document.querySelector('parsererror');
    if (error) throw new AppError('fileDamaged', `XML is not well-formed: ${error.textContent}`);
    return document.documentElement;
}

/** Returns the node's text with white space collapsed, or undefined if it has none. */
export function getCollapsedText(node: Node | null | undefined): string | undefined {
    return node?.textContent?.replace(/\s+/g, ' ').trim() || undefined;
}

export function findChildren(parent: Element | null | undefined, localName: string): Element[] {
    return Array.from(parent?.children ?? []).filter((child) => child.localName === localName);
}
