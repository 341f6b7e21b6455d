import { decodeHTMLStrict } from 'entities';
import { AppError } from '@/domain/errors';
import { escapeHtml } from '../reflowable/escapeHtml';
import { parseXml } from '../reflowable/markup';

const INVALID_XML_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
const CDATA_OR_AMPERSAND =
    /<!\[CDATA\[([^]*?)\]\]>|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-f]+);)(?:\w+;)?/gi;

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

/** Returns the `FictionBook` element. Throws `fileDamaged` if the XML is beyond repair. */
export function parseFictionBook(source: string): Element {
    const root = parseXml(repairXml(source));
    if (root.localName !== 'FictionBook' || !root.querySelector('body')) {
        throw new AppError(
            'fileDamaged',
            `Root ${root.localName} is not a FictionBook with a body`,
        );
    }
    return root;
}
