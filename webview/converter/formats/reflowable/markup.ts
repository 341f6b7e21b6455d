import { AppError } from '@/domain/errors';
import { isMostlyValidUtf8 } from '../../text/isMostlyValidUtf8';
import { toByteString } from '../../text/byteString';

const XML_DECLARATION = /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/i;
const META_DECLARATION = /<meta[^>]*charset\s*=\s*["']?([\w.:-]+)/i;
const DECLARATION_SEARCH_LENGTH = 4096;

function matchEncoding(bytes: Uint8Array, declaration: RegExp): string | undefined {
    const head = toByteString(bytes.subarray(0, DECLARATION_SEARCH_LENGTH));
    const encoding = declaration.exec(head)?.[1];
    // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
    return /^(utf-16|unicode|ucs-2)/i.test(encoding ?? '') ? undefined : encoding;
}

export function findXmlEncoding(bytes: Uint8Array): string | undefined {
    return matchEncoding(bytes, XML_DECLARATION);
}

/**
 * Returns the encoding that an XML declaration or a meta element names. Editors leave the
 * declaration when they convert a file to or from UTF-8, so the bytes decide that case.
 */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
    if (isMostlyValidUtf8(bytes)) return 'utf-8';
    const encoding = findXmlEncoding(bytes) ?? matchEncoding(bytes, META_DECLARATION);
    return encoding?.toLowerCase() === 'utf-8' ? undefined : encoding;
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
