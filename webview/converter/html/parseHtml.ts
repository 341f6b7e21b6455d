const SELF_CLOSING_TAG_PATTERN = /<([a-z][\w:.-]*)(\s[^<>]*["'\s]|\s?)\/>/gi;
const INTERNAL_SUBSET_PATTERN = /<!DOCTYPE[^>[]*\[[^\]]*\]\s*>/i;
const PREFIXED_TAG_PATTERN = /<(\/?)(?:svg|m|mml|html|xhtml):(?=[a-z])/g;

export const VOID_ELEMENTS = new Set(
    'area base br col embed hr img input link meta param source track wbr'.split(' '),
);

function serializeDocument(source: Document): string {
    return source.contentType === 'text/html'
        ? source.documentElement.outerHTML
        : new XMLSerializer().serializeToString(source);
}

/**
 * Parses HTML or XHTML into an inert document. The HTML parser is used for both: it accepts what
 * an XML parser refuses, and it builds the tree that the reader page will build.
 */
export function parseHtml(source: Document | string): Document {
    const html = (typeof source === 'string' ? source : serializeDocument(source))
        .replace(INTERNAL_SUBSET_PATTERN, '')
        .replace(PREFIXED_TAG_PATTERN, '<$1')
        .replace(SELF_CLOSING_TAG_PATTERN, (tag, name: string, attributes: string) =>
            VOID_ELEMENTS.has(name.toLowerCase()) ? tag : `<${name}${attributes}></${name}>`,
        );
    return new DOMParser().parseFromString(`<!doctype html>${html}`, 'text/html');
}
