import type { OffsetRange, SectionText } from './sectionText';

const BLOCK_SELECTOR = 'p, li, dd, pre, blockquote, figure, div';
const WRAPPER_NAME = 'ink-text';
const HIDDEN_ATTRIBUTE = 'data-deferred';
const RESUMED_ATTRIBUTE = 'data-resumed';

function hasText(node: Node): boolean {
    return /\S/.test(node.textContent!);
}

/** Returns the node that starts at `offset`, after splitting a text node that spans it. */
function splitAt(text: SectionText, offset: number): Node {
    const { node, offset: nodeOffset } = text.findUnit(offset);
    return node instanceof Text && offset > nodeOffset ? node.splitText(offset - nodeOffset) : node;
}

function hideNode(node: Node): void {
    if (node instanceof Element) {
        node.toggleAttribute(HIDDEN_ATTRIBUTE, true);
    } else if (node instanceof Text && hasText(node)) {
        const wrapper = document.createElement(WRAPPER_NAME);
        node.replaceWith(wrapper);
        wrapper.append(node);
        hideNode(wrapper);
    }
}

function listSiblings(node: Node, direction: 'previousSibling' | 'nextSibling'): Node[] {
    const siblings: Node[] = [];
    for (let next = node[direction]; next; next = next[direction]) siblings.push(next);
    return siblings;
}

/**
 * Whether a page that starts at `offset` looks the same without the content before it: it starts
 * inside a paragraph or directly after another, and depends on no list number or table column.
 */
export function canStartExcerpt(text: SectionText, offset: number): boolean {
    const { node } = text.findUnit(offset);
    const block = node.parentElement!.closest(BLOCK_SELECTOR);
    if (!(node instanceof Text) || !block || node.parentElement!.closest('li, ruby, math'))
        return false;
    const previous = block.previousElementSibling;
    const followsParagraph = previous?.localName === block.localName && hasText(previous);
    return followsParagraph || /\S/.test(text.text.slice(text.getOffset(block, 0), offset));
}

/** Hides the content of `root` outside `range`. The text stays the same, and `text` goes stale. */
export function hideOutside(root: Element, text: SectionText, { start, end }: OffsetRange): void {
    if (end < text.text.length) {
        const firstHidden = splitAt(text, end);
        for (let node = firstHidden; node !== root; node = node.parentNode!)
            listSiblings(node, 'nextSibling').forEach(hideNode);
        hideNode(firstHidden);
    }
    if (start === 0) return;
    let isResumed = false;
    for (let node = splitAt(text, start); node !== root; node = node.parentNode!) {
        const siblings = listSiblings(node, 'previousSibling');
        isResumed ||= siblings.some(hasText);
        node.parentElement!.toggleAttribute(RESUMED_ATTRIBUTE, isResumed);
        siblings.forEach(hideNode);
    }
}

/** Undoes `hideOutside`. */
export function revealAll(root: Element): void {
    for (const wrapper of root.querySelectorAll(WRAPPER_NAME))
        wrapper.replaceWith(wrapper.firstChild!);
    for (const name of [HIDDEN_ATTRIBUTE, RESUMED_ATTRIBUTE]) {
        for (const element of [root, ...root.querySelectorAll(`[${name}]`)])
            element.removeAttribute(name);
    }
    root.normalize();
}
