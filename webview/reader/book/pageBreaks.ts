import type { SectionText } from './sectionText';

export const BLOCK_SELECTOR = 'p, h1, h2, h3, h4, h5, h6, dd, pre, blockquote, figure, div';
// List numbers and table columns depend on earlier content, and the rest cannot break across pages.
const UNSPLITTABLE_SELECTOR = 'li, table, ruby, math';
const BREAK_ATTRIBUTE = 'data-column-start';

export function hasText(node: Node): boolean {
    return /\S/.test(node.textContent!);
}

/** Returns `offset`, or the start of the indentation between it and the previous line feed. */
function findIndentStart({ text }: SectionText, offset: number): number {
    const lineStart = text.lastIndexOf('\n', offset - 1) + 1;
    return /\S/.test(text.slice(lineStart, offset)) ? offset : lineStart;
}

/** Returns the node that starts at `offset`, after splitting a text node that spans it. */
export function splitAt(text: SectionText, offset: number): Node {
    const { node, offset: nodeOffset } = text.findUnit(offset);
    return node instanceof Text && offset > nodeOffset ? node.splitText(offset - nodeOffset) : node;
}

/** Like `splitAt`, for the first character of a page, which keeps its indentation. */
export function splitAtPageStart(text: SectionText, offset: number): Node {
    return splitAt(text, findIndentStart(text, offset));
}

function findBlock(text: SectionText, offset: number): Element | null {
    const { node } = text.findUnit(offset);
    if (!(node instanceof Text) || node.parentElement!.closest(UNSPLITTABLE_SELECTOR)) return null;
    return node.parentElement!.closest(BLOCK_SELECTOR);
}

function isInsideBlock(text: SectionText, offset: number, block: Element): boolean {
    return /\S/.test(text.text.slice(text.getOffset(block, 0), offset));
}

/** False inside a float, a flex or grid container, or another box that its siblings position. */
function isInNormalFlow(element: Element): boolean {
    if (element.localName === 'body') return true;
    const { display, float } = getComputedStyle(element);
    const isNormal = ['block', 'inline'].includes(display) && float === 'none';
    return isNormal && isInNormalFlow(element.parentElement!);
}

/** Whether `insertColumnBreak` can break at `offset`. The text must be in the document. */
export function canInsertBreak(text: SectionText, offset: number): boolean {
    const isInBlock = offset > 0 && offset < text.text.length && findBlock(text, offset) !== null;
    return isInBlock && isInNormalFlow(text.findUnit(offset).node.parentElement!);
}

/**
 * Whether a page that starts at `offset` without a forced break looks the same without the content
 * before it, because it starts inside a paragraph or directly after another.
 */
export function canStartPage(text: SectionText, offset: number): boolean {
    if (!canInsertBreak(text, offset)) return false;
    const block = findBlock(text, offset)!;
    const previous = block.previousElementSibling;
    const followsParagraph = previous?.localName === block.localName && hasText(previous);
    return followsParagraph || isInsideBlock(text, offset, block);
}

/** Returns the outermost element that starts with `block`, whose text starts at `offset`. */
function findOutermostStart(text: SectionText, offset: number, block: Element): Element {
    const parent = block.parentElement!;
    const startsParent = !block.previousElementSibling && !isInsideBlock(text, offset, parent);
    return startsParent && parent.localName !== 'body'
        ? findOutermostStart(text, offset, parent)
        : block;
}

/** Makes a column start at `offset`, for which `canInsertBreak` holds. `text` goes stale. */
export function insertColumnBreak(text: SectionText, offset: number): void {
    const block = findBlock(text, offset)!;
    if (!isInsideBlock(text, offset, block))
        return findOutermostStart(text, offset, block).setAttribute(BREAK_ATTRIBUTE, '');
    const columnBreak = document.createElement('ink-break');
    columnBreak.setAttribute(BREAK_ATTRIBUTE, '');
    (splitAtPageStart(text, offset) as Text).before(columnBreak);
}
