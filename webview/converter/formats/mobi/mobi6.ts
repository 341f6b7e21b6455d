import { convertToc, getSectionPath } from './sections';
import type { SourceContent } from '../../sourceBook';
import type { MOBI, MobiBook } from 'foliate-js/mobi.js';

/** In bytes. Only a section this small is checked for having no content. */
const MAX_BLANK_SECTION_SIZE = 512;

/** Page breaks at either end of the text, and doubled ones, leave blank sections. */
async function listContentSections(book: MobiBook): Promise<number[]> {
    const indexes: number[] = [];
    for (const [index, { size, createDocument }] of book.sections.entries()) {
        const body = size <= MAX_BLANK_SECTION_SIZE ? (await createDocument()).body : undefined;
        if (!body || body.textContent.trim() || body.querySelector('img')) indexes.push(index);
    }
    return indexes;
}

/** In MOBI 6 a block's `width` is its first-line indent, and its `height` is its top margin. */
function convertSpacing(block: HTMLElement): void {
    const indent = block.getAttribute('width') ?? '';
    // A hanging indent relies on a left margin that the file does not state.
    block.style.textIndent = indent.startsWith('-') ? '0' : indent;
    block.style.marginTop = block.getAttribute('height') ?? '';
    block.removeAttribute('width');
    block.removeAttribute('height');
}

/** Makes each image's record number, which starts at 1, its resource path. */
export function rewriteImageRecords(document: Document): void {
    for (const image of document.querySelectorAll('img[recindex]')) {
        image.setAttribute('src', String(Number(image.getAttribute('recindex'))));
    }
}

/** MOBI 6 is one HTML text, whose links are byte offsets and whose images are record numbers. */
export async function openMobi6(mobi: MOBI, book: MobiBook): Promise<SourceContent> {
    const sectionIndexes = await listContentSections(book);

    function convertHref(href: string): string {
        const [targetIndex, elementId] = book.splitTOCHref(href);
        const sectionIndex = sectionIndexes.find((index) => index >= targetIndex) ?? targetIndex;
        return `${getSectionPath(sectionIndex)}#${elementId}`;
    }

    async function loadSection(index: number): Promise<Document | string> {
        const document = await book.sections[index]?.createDocument();
        if (!document) return '';
        for (const link of document.querySelectorAll('a[filepos]')) {
            link.setAttribute('href', convertHref(`filepos:${link.getAttribute('filepos')}`));
        }
        rewriteImageRecords(document);
        document.querySelectorAll<HTMLElement>('p, div, blockquote').forEach(convertSpacing);
        return document;
    }

    return {
        loadToc: async () => convertToc(book.toc, convertHref),
        chapters: sectionIndexes.map((index) => ({
            path: getSectionPath(index),
            loadHtml: () => loadSection(index),
        })),
        loadResource: async (path) => new Blob([await mobi.loadResource(Number(path) - 1)]),
    };
}
