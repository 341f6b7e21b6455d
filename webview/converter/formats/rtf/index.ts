import { parseHtml } from '../../html/parseHtml';
import { fromByteString, toByteString } from '../../text/byteString';
import { MAX_ILLUSTRATED_FILE_SIZE } from '../reflowable/limits';
import { getCollapsedText } from '../reflowable/markup';
import { splitDocument } from '../reflowable/splitDocument';
import { readHeader } from './header';
import { findControlWord, findGroup, joinText, parseGroups } from './parseGroups';
import { renderRtf } from './renderRtf';
import type { OpenBook } from '../../sourceBook';
import type { RtfNode } from './parseGroups';

function decodePicture(picture: RtfNode[] | undefined): Blob | null {
    if (!picture) return null;
    const data = joinText(picture);
    if (findControlWord(picture, 'bin')) return new Blob([fromByteString(data.trimStart())]);
    const hex = data.replace(/\s/g, '');
    const bytes = new Uint8Array(hex.length >> 1);
    return new Blob([
        bytes.map((_byte, index) => parseInt(hex.slice(index * 2, index * 2 + 2), 16)),
    ]);
}

export const openBook: OpenBook = async ({ file }) => {
    const root = parseGroups(toByteString(await file.readAll(MAX_ILLUSTRATED_FILE_SIZE)));
    const header = readHeader(root);
    const pictures = new Map<string, RtfNode[]>();

    function readProperty(name: string): string | undefined {
        const info = findGroup(root, 'info') ?? [];
        // Word writes a value outside the code page twice, with the Unicode form in `\upr{\ud …}`.
        const unicodeInfo = info.flatMap((node) =>
            Array.isArray(node) ? (findGroup(node, 'ud') ?? []) : [],
        );
        const group = findGroup(unicodeInfo, name) ?? findGroup(info, name) ?? [];
        return getCollapsedText(parseHtml(renderRtf(group, header)).body);
    }

    return {
        metadata: { title: readProperty('title'), author: readProperty('author') },
        loadContent: async () => ({
            chapters: splitDocument(parseHtml(renderRtf(root, header, pictures))),
            loadResource: async (path) => decodePicture(pictures.get(path)),
        }),
    };
};
