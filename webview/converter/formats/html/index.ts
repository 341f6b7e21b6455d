import { parseHtml } from '../../html/parseHtml';
import { MAX_TEXT_FILE_SIZE } from '../reflowable/limits';
import { findDeclaredEncoding, getCollapsedText } from '../reflowable/markup';
import { splitDocument } from '../reflowable/splitDocument';
import type { OpenBook } from '../../sourceBook';
import type { BookMetadata } from '@/domain/metadata';

function readMetadata(document: Document): BookMetadata {
    function getMetaValues(...names: string[]): string[] {
        const elements = document.querySelectorAll(
            names.map((name) => `meta[name="${name}" i]`).join(),
        );
        const values = Array.from(
            elements,
            (element) => element.getAttribute('content')?.trim() ?? '',
        );
        return [...new Set(values.filter(Boolean))];
    }
    return {
        title: getCollapsedText(document.querySelector('title:not(svg title)')),
        author: getMetaValues('author', 'dc.creator').join(' & ') || undefined,
        description: getMetaValues('description', 'dc.description')[0],
        language: document.documentElement.lang || undefined,
    };
}

export const openBook: OpenBook = async ({ file, decodeText }) => {
    const bytes = await file.readAll(MAX_TEXT_FILE_SIZE);
    const document = parseHtml(await decodeText(bytes, findDeclaredEncoding(bytes)));
    return {
        metadata: readMetadata(document),
        loadContent: async () => ({ chapters: splitDocument(document) }),
    };
};
