import { IMAGE_CHARACTER } from '@/domain/content';

/** A node that contributes to the plain text, with the offset where it starts. */
export interface TextUnit {
    readonly node: Text | Element;
    readonly offset: number;
}

export interface TextModel {
    readonly text: string;
    readonly units: readonly TextUnit[];
}

const IMAGE_ELEMENTS = new Set(['img', 'svg']);
const ANNOTATION_ELEMENTS = new Set(['rt', 'rp']);

/**
 * Defines the plain text that locators index, for both the converter and the reader page: every
 * text node outside ruby annotations, and one `IMAGE_CHARACTER` for each image. The converter puts
 * the line feeds between blocks into the HTML as text nodes.
 */
export function buildTextModel(root: Node): TextModel {
    const units: TextUnit[] = [];
    let text = '';

    function visitChildren(parent: Node): void {
        for (let node = parent.firstChild; node; node = node.nextSibling) {
            if (node.nodeType === Node.TEXT_NODE) {
                units.push({ node: node as Text, offset: text.length });
                text += (node as Text).data;
            } else if (IMAGE_ELEMENTS.has((node as Element).localName)) {
                units.push({ node: node as Element, offset: text.length });
                text += IMAGE_CHARACTER;
            } else if (!ANNOTATION_ELEMENTS.has((node as Element).localName)) {
                visitChildren(node);
            }
        }
    }

    visitChildren(root);
    return { text, units };
}
