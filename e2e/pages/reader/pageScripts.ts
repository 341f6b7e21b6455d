// Scripts that both Chromium and WebKit run in the page. They know nothing of the paginator.

/** Returns the characters whose middle is inside the text area of the screen, without white space. */
export const READ_VISIBLE_TEXT = `(() => {
    const area = (document.querySelector('ink-scroller') ?? document.body).getBoundingClientRect();
    const isInside = (x, y) => x > area.left && x < area.right && y >= area.top && y < area.bottom;
    for (const animation of document.getAnimations()) animation.finish();
    const walker = document.createTreeWalker(document.querySelector('ink-stage'), NodeFilter.SHOW_TEXT);
    const range = new Range();
    let text = '';
    while (walker.nextNode()) {
        const node = walker.currentNode;
        if (node.parentElement.closest('rt')) continue;
        range.selectNodeContents(node);
        const bounds = range.getBoundingClientRect();
        if (bounds.right < area.left || bounds.left > area.right) continue;
        if (bounds.bottom < area.top || bounds.top > area.bottom) continue;
        for (const match of node.data.matchAll(/\\S/gu)) {
            range.setStart(node, match.index);
            range.setEnd(node, match.index + match[0].length);
            const rect = [...range.getClientRects()].filter((rect) => rect.width > 0).at(-1);
            if (rect && isInside(rect.x + rect.width / 2, rect.y + rect.height / 2)) text += match[0];
        }
    }
    return text;
})()`;

/** Returns a script that evaluates to the text of each range of the highlight layer `name`. */
export function createHighlightScript(name: string): string {
    return `[...CSS.highlights.get('${name}')].map((range) => {
        const fragment = range.cloneContents();
        fragment.querySelectorAll('rt').forEach((annotation) => annotation.remove());
        fragment.querySelectorAll('img').forEach((image) => image.replaceWith('\\uFFFC'));
        return fragment.textContent;
    })`;
}

/** Returns a script that selects from the start of `firstWord` to the end of `lastWord`. */
export function createSelectionScript(firstWord: string, lastWord: string): string {
    return `(() => {
        const findWord = (word) => {
            const walker = document.createTreeWalker(document.querySelector('ink-stage'), NodeFilter.SHOW_TEXT);
            while (walker.nextNode() && !walker.currentNode.data.includes(word));
            return [walker.currentNode, walker.currentNode.data.indexOf(word)];
        };
        const [endNode, endOffset] = findWord('${lastWord}');
        getSelection().setBaseAndExtent(...findWord('${firstWord}'), endNode, endOffset + ${lastWord.length});
    })()`;
}

export function removeWhiteSpace(text: string): string {
    return text.replace(/\s/g, '');
}
