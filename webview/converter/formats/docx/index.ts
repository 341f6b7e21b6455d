import JSZip from 'jszip';
import mammoth from 'mammoth';
import { parseHtml } from '../../html/parseHtml';
import { assertSizeLimit } from '../reflowable/assertSizeLimit';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { openOfficePackage } from '../reflowable/officePackage';
import { splitDocument } from '../reflowable/splitDocument';
import { rewriteUnreadMarkup } from './unreadMarkup';
import type { Bytes } from '../../files/loadBytes';
import type { OpenBook, SourceContent, SourceFile } from '../../sourceBook';

const STYLE_MAP = [
    "p[style-name='Title'] => h1:fresh",
    "p[style-name='Quote'] => blockquote > p:fresh",
    "p[style-name='Intense Quote'] => blockquote > p:fresh",
    "p[style-name='Block Text'] => blockquote > p:fresh",
    "p[style-name='Source Code'] => pre:separator('\\n')",
    "r[style-name='Emphasis'] => em",
    'u => u',
];

const TEXT_PART_PATTERN = /^word\/(document\d*|footnotes|endnotes)\.xml$/;

/** Returns the file with its text parts rewritten. mammoth accepts only a whole file. */
async function rewriteTextParts(bytes: Bytes): Promise<ArrayBuffer> {
    const zip = await JSZip.loadAsync(bytes);
    let isChanged = false;
    for (const part of zip.file(TEXT_PART_PATTERN)) {
        const xml = new TextDecoder().decode(await part.async('uint8array'));
        const rewrittenXml = rewriteUnreadMarkup(xml);
        if (rewrittenXml === xml) continue;
        zip.file(part.name, new TextEncoder().encode(rewrittenXml), { compression: 'STORE' });
        isChanged = true;
    }
    // The other parts are deflated already, and are copied as they are.
    return isChanged
        ? zip.generateAsync({ type: 'arraybuffer', compression: 'DEFLATE' })
        : bytes.buffer;
}

function markFootnotes(document: Document): Document {
    for (const link of document.querySelectorAll('a[id^="footnote-ref-"], a[id^="endnote-ref-"]')) {
        link.setAttribute('role', 'doc-noteref');
    }
    document.querySelector('ol:has(> li[id*="note-"])')?.before(document.createElement('hr'));
    return document;
}

async function convertDocument(file: SourceFile): Promise<SourceContent> {
    const imageLoaders = new Map<string, () => Promise<Blob>>();
    const convertImage = mammoth.images.imgElement(async (image) => {
        const src = `image-${imageLoaders.size}`;
        imageLoaders.set(
            src,
            async () => new Blob([await image.readAsArrayBuffer()], { type: image.contentType }),
        );
        return { src };
    });
    const arrayBuffer = await rewriteTextParts(await file.readAll(MAX_ILLUSTRATED_FILE_SIZE));
    const { value: html } = await mammoth.convertToHtml(
        { arrayBuffer },
        { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage },
    );
    return {
        chapters: splitDocument(markFootnotes(parseHtml(html))),
        // An image that is linked, not embedded, cannot be read.
        loadResource: async (path) =>
            imageLoaders
                .get(path)?.()
                .catch(() => null) ?? null,
    };
}

export const openBook: OpenBook = async (context) => {
    assertSizeLimit(context.file.name, context.file.size, MAX_ILLUSTRATED_FILE_SIZE);
    const { metadata } = await openOfficePackage(context);
    return { metadata, loadContent: () => convertDocument(context.file) };
};
