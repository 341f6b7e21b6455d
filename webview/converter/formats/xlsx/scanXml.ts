import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import { AppError } from '@/domain/errors';

interface XmlListener {
    /** Attribute values are not entity-decoded. */
    onOpen(localName: string, getAttributes: () => Partial<Record<string, string>>): void;
    /** `text` is the text since the last opening tag: the content of a leaf element. */
    onClose(localName: string, text: string): void;
}

/** Reports each element without building a DOM, which a large sheet would not fit in. */
export function scanXml(xml: string, listener: XmlListener): void {
    const getLocalName = (name: string) => name.slice(name.indexOf(':') + 1);
    const parser = new Parser();
    let text = '';
    parser.on('openTag', (name, getAttributes) => {
        text = '';
        listener.onOpen(getLocalName(name), getAttributes);
    });
    parser.on(
        'text',
        (encodedText) => (text += encodedText.includes('&') ? decodeXML(encodedText) : encodedText),
    );
    parser.on('cdata', (cdata) => (text += cdata));
    parser.on('closeTag', (name) => listener.onClose(getLocalName(name), text));
    parser.on('error', (cause) => {
        throw new AppError('fileDamaged', `XML is not well-formed: ${cause.message}`, { cause });
    });
    parser.parse(xml);
}
