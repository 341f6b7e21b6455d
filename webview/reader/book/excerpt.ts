import { BLOCK_SELECTOR, hasText, splitAt, splitAtPageStart } from './pageBreaks';
import type { OffsetRange, SectionText } from './sectionText';

const WRAPPER_NAME = 'ink-text';
const HIDDEN_ATTRIBUTE = 'data-deferred';
const RESUMED_ATTRIBUTE = 'data-resumed';

export const HIDDEN_SELECTOR = `[${HIDDEN_ATTRIBUTE}], [${HIDDEN_ATTRIBUTE}] *`;

/** Such white space takes no room, and a wrapper around it would break selectors like `p + p`. */
function isSpaceAfterBlock(node: Text): boolean {
    const previous = node.previousSibling;
    return previous instanceof Element && previous.matches(BLOCK_SELECTOR) && !hasText(node);
}

function hideNode(node: Node): void {
    if (node instanceof Element) {
        node.toggleAttribute(HIDDEN_ATTRIBUTE, true);
    } else if (node instanceof Text && !isSpaceAfterBlock(node)) {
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
    for (let node = splitAtPageStart(text, start); node !== root; node = node.parentNode!) {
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
