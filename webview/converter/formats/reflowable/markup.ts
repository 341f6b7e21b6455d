import { AppError } from '@/domain/errors';
import { toByteString } from './byteString';

const ENCODING_DECLARATION =
    /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)|<meta[^>]*charset\s*=\s*["']?([\w.:-]+)/i;
const DECLARATION_SEARCH_LENGTH = 4096;
const UTF_8_BYTE_ORDER_MARK = '\xef\xbb\xbf';

/** Returns the encoding that an XML declaration or a meta element names. */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
    const head = toByteString(bytes.subarray(0, DECLARATION_SEARCH_LENGTH));
    // An editor that saves as UTF-8 adds the mark and leaves the old declaration.
    if (head.startsWith(UTF_8_BYTE_ORDER_MARK)) return 'utf-8';
    const match = ENCODING_DECLARATION.exec(head);
    const encoding = match?.[1] ?? match?.[2];
    // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
    return encoding?.toLowerCase().startsWith('utf-16') ? undefined : encoding;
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
