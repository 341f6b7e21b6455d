import mammoth from 'mammoth';
import { parseHtml } from '../../html/parseHtml';
import { assertSizeLimit } from '../reflowable/assertSizeLimit';
import { createDocumentBook } from '../reflowable/createDocumentBook';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { openOfficePackage } from '../reflowable/officePackage';
import type { OpenBook } from '../../sourceBook';

const STYLE_MAP = [
    "p[style-name='Title'] => h1:fresh",
    "p[style-name='Quote'] => blockquote > p:fresh",
    "p[style-name='Intense Quote'] => blockquote > p:fresh",
    "p[style-name='Block Text'] => blockquote > p:fresh",
    "p[style-name='Source Code'] => pre:separator('\\n')",
    "r[style-name='Emphasis'] => em",
    'u => u',
];

function markFootnotes(document: Document): Document {
    for (const link of document.querySelectorAll('a[id^="footnote-ref-"], a[id^="endnote-ref-"]')) {
        link.setAttribute('role', 'doc-noteref');
    }
    document.querySelector('ol:has(> li[id*="note-"])')?.before(document.createElement('hr'));
    return document;
}

export const openBook: OpenBook = async (context) => {
    assertSizeLimit(context.file.name, context.file.size, MAX_ILLUSTRATED_FILE_SIZE);
    const { metadata } = await openOfficePackage(context);

    const imageLoaders = new Map<string, () => Promise<Blob>>();
    const convertImage = mammoth.images.imgElement(async (image) => {
        const src = `image-${imageLoaders.size}`;
        imageLoaders.set(
            src,
            async () => new Blob([await image.readAsArrayBuffer()], { type: image.contentType }),
        );
        return { src };
    });
    const { buffer } = await context.file.readAll(MAX_ILLUSTRATED_FILE_SIZE);
    const { value: html } = await mammoth.convertToHtml(
        { arrayBuffer: buffer },
        { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage },
    );
    return createDocumentBook(metadata, markFootnotes(parseHtml(html)), {
        // An image that is linked, not embedded, cannot be read.
        loadResource: async (path) =>
            imageLoaders
                .get(path)?.()
                .catch(() => null) ?? null,
    });
};
