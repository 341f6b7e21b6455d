import type { SectionText } from './sectionText';

const BLOCK_SELECTOR = 'p, dd, pre, blockquote, figure, div';
// List numbers and table columns depend on earlier content, and the rest cannot break across pages.
const UNSPLITTABLE_SELECTOR = 'li, table, ruby, math';

export function hasText(node: Node): boolean {
    return /\S/.test(node.textContent!);
}

/** Returns the node that starts at `offset`, after splitting a text node that spans it. */
export function splitAt(text: SectionText, offset: number): Node {
    const { node, offset: nodeOffset } = text.findUnit(offset);
    return node instanceof Text && offset > nodeOffset ? node.splitText(offset - nodeOffset) : node;
}

function findBlock(text: SectionText, offset: number): Element | null {
    const { node } = text.findUnit(offset);
    if (!(node instanceof Text) || node.parentElement!.closest(UNSPLITTABLE_SELECTOR)) return null;
    return node.parentElement!.closest(BLOCK_SELECTOR);
}

function isInsideBlock(text: SectionText, offset: number, block: Element): boolean {
    return /\S/.test(text.text.slice(text.getOffset(block, 0), offset));
}

/**
 * Whether a page that starts at `offset` looks the same without the content before it, because it
 * starts inside a paragraph or directly after another.
 */
export function canStartPage(text: SectionText, offset: number): boolean {
    const block = offset > 0 && offset < text.text.length && findBlock(text, offset);
    if (!block) return false;
    const previous = block.previousElementSibling;
    const followsParagraph = previous?.localName === block.localName && hasText(previous);
    return followsParagraph || isInsideBlock(text, offset, block);
}

/** Makes a column start at `offset`, for which `canStartPage` holds. `text` goes stale. */
export function insertColumnBreak(text: SectionText, offset: number): void {
    let element = findBlock(text, offset)!;
    if (isInsideBlock(text, offset, element)) {
        element = document.createElement('ink-break');
        (splitAt(text, offset) as Text).before(element);
    }
    element.toggleAttribute('data-column-start', true);
}
