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

/** Returns a script that evaluates to each run of text under `style`: a colour, `match` or `spoken`. */
export function createHighlightScript(style: string): string {
    return `[...document.querySelectorAll('ink-stage path[data-style="${style}"]')].flatMap((path) => {
        const origin = path.ownerSVGElement.getBoundingClientRect();
        const walker = document.createTreeWalker(path.closest('ink-section'), NodeFilter.SHOW_TEXT);
        const range = new Range();
        let text = '';
        while (walker.nextNode()) {
            if (walker.currentNode.parentElement.closest('rt')) continue;
            for (const match of walker.currentNode.data.matchAll(/./gsu)) {
                range.setStart(walker.currentNode, match.index);
                range.setEnd(walker.currentNode, match.index + match[0].length);
                const { x, y, width, height } = range.getBoundingClientRect();
                const center = new DOMPoint(x + width / 2 - origin.x, y + height / 2 - origin.y);
                if (width > 0) text += path.isPointInFill(center) ? match[0] : '|';
                else if (/\\s/.test(match[0])) text += match[0];
            }
        }
        return text.split('|').map((run) => run.trim()).filter(Boolean);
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

/** Returns a script that selects between two offsets into the plain text of the sections on screen. */
export function createOffsetSelectionScript(startOffset: number, endOffset: number): string {
    return `(() => {
        const walker = document.createTreeWalker(document.querySelector('ink-stage'));
        const characters = [];
        while (walker.nextNode()) {
            const node = walker.currentNode;
            if (node.localName === 'img') characters.push([node.parentNode, [...node.parentNode.childNodes].indexOf(node)]);
            if (!(node instanceof Text) || node.parentElement.closest('rt')) continue;
            for (let offset = 0; offset < node.length; offset++) characters.push([node, offset]);
        }
        const [endNode, lastOffset] = characters[${endOffset - 1}];
        getSelection().setBaseAndExtent(...characters[${startOffset}], endNode, lastOffset + 1);
    })()`;
}

export function removeWhiteSpace(text: string): string {
    return text.replace(/\s/g, '');
}
