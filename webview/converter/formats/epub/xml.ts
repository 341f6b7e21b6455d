import { cleanLabel, removeUnstorableCharacters } from '../../text/cleanText';

function parseStrictly(source: string): Document {
    return new DOMParser().parseFromString(source, 'application/xml');
}

function replaceHtmlEntity(entity: string): string {
    const text = new DOMParser().parseFromString(entity, 'text/html').body.textContent;
    return Array.from(text, (character) => `&#${character.codePointAt(0)};`).join('');
}

/** Repairs bare ampersands, HTML entities, undeclared prefixes and text before the declaration. */
function repairXml(source: string): string {
    return removeUnstorableCharacters(source)
        .replace(/^[^<]*(<\?xml[^>]*>)?/, '')
        .replace(/&(?!#\d+;|#x[\da-f]+;|\w+;)/gi, '&amp;')
        .replace(/&(?!(amp|lt|gt|quot|apos);)\w+;/g, replaceHtmlEntity)
        .replace(/<(\/?)[\w-]+:(?=\w)/g, '<$1')
        .replace(/\s(?:opf|dc|xsi|epub|calibre):(?=[\w-]+=["'])/g, ' ');
}

export function parseXml(source: string): Document {
    const xml = parseStrictly(source);
    return xml.querySelector('parsererror') ? parseStrictly(repairXml(source)) : xml;
}

/** Reads an attribute with or without a namespace prefix. Returns an empty string if it is absent. */
export function getAttribute(element: Element | null | undefined, name: string): string {
    const value = element?.getAttribute(name) ?? element?.getAttribute(`opf:${name}`);
    return value?.trim() ?? '';
}

export function hasToken(element: Element, attributeName: string, token: string): boolean {
    return getAttribute(element, attributeName).split(/\s+/).includes(token);
}

export function getText(element: Element | null | undefined): string {
    return cleanLabel(element?.textContent);
}
