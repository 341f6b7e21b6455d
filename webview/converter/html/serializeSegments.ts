import { escapeText, type OpenToken, type Token } from './tokens';

export interface SegmentHtml {
    readonly startOffset: number;
    readonly html: string;
}

interface OpenElement {
    readonly token: OpenToken;
    /** In an ordered list, the number of the last item that has started. */
    itemNumber: number;
}

function serializeStartTag(name: string, attributes: string): string {
    // The parser drops one line feed after <pre>, which must not be one of the text's.
    return `<${name}${attributes}>${name === 'pre' ? '\n' : ''}`;
}

function readNumberAttribute({ attributes }: OpenToken, name: string): number | null {
    const match = new RegExp(` ${name}="(-?\\d+)"`).exec(attributes);
    return match && Number(match[1]);
}

function reopenElement({ token, itemNumber }: OpenElement, openChild?: OpenElement): string {
    if (token.name !== 'ol')
        return serializeStartTag(token.name, `${token.attributes} data-continued`);
    const start = openChild?.token.name === 'li' ? itemNumber : itemNumber + 1;
    const attributes = token.attributes.replace(/ start="[^"]*"/, '');
    return serializeStartTag('ol', `${attributes} start="${start}" data-continued`);
}

/** Serializes `tokens`, closing the open elements at each of `breaks` and reopening them after it. */
export function serializeSegments(
    tokens: readonly Token[],
    breaks: readonly number[],
): SegmentHtml[] {
    const segments: SegmentHtml[] = [];
    const openElements: OpenElement[] = [];
    let html = '';
    let startOffset = 0;
    let offset = 0;

    for (const [index, token] of tokens.entries()) {
        if (index === breaks[segments.length]) {
            const endTags = openElements.map((element) => `</${element.token.name}>`).reverse();
            segments.push({ startOffset, html: html + endTags.join('') });
            startOffset = offset;
            html = openElements
                .map((element, depth) => reopenElement(element, openElements[depth + 1]))
                .join('');
        }

        if (token.kind === 'open') {
            const parent = openElements.at(-1);
            if (parent && token.name === 'li')
                parent.itemNumber = readNumberAttribute(token, 'value') ?? parent.itemNumber + 1;
            const start = token.name === 'ol' ? readNumberAttribute(token, 'start') : null;
            openElements.push({ token, itemNumber: (start ?? 1) - 1 });
            html += serializeStartTag(token.name, token.attributes);
        } else if (token.kind === 'close') {
            html += `</${openElements.pop()?.token.name}>`;
        } else if (token.kind === 'text') {
            html += escapeText(token.text);
            offset += token.text.length;
        } else {
            html += token.html;
            if (token.kind === 'image') offset += 1;
        }
    }
    return [...segments, { startOffset, html }];
}
