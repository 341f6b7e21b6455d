import { IMAGE_CHARACTER } from './content';

export interface Snippet {
    readonly before: string;
    readonly match: string;
    readonly after: string;
}

const CONTEXT_BEFORE_LENGTH = 48;
const CONTEXT_AFTER_LENGTH = 64;
/** A cut inside a longer word stays where it is, as in a script without spaces. */
const MAX_DROPPED_WORD_LENGTH = 20;

/** Most contexts have none of this, and one test is quicker than the replacements. */
const FLATTENABLE_PATTERN = new RegExp(`[^\\S ]|[\\u00AD${IMAGE_CHARACTER}]| {2}`);
/** Any spacing but a single space, which is most of it and needs no replacement. */
const SPACING_PATTERN = new RegExp(`[\\s${IMAGE_CHARACTER}]{2,}|[^\\S ]|${IMAGE_CHARACTER}`, 'g');
const UNPUNCTUATED_LINE_END_PATTERN = /\n(?<=[^\s.,:;!?…'"’”»)—。」\uFFFC]\n)\n*(?=.)/g;

/** Returns stored text as one line, without its line feeds, image characters and soft hyphens. */
export function flattenText(text: string): string {
    return text.replaceAll('\u00AD', '').replace(SPACING_PATTERN, ' ');
}

/** Like `flattenText`, with a separator after a line that has no closing punctuation, such as a heading. */
export function flattenContext(text: string): string {
    if (!FLATTENABLE_PATTERN.test(text)) return text;
    return flattenText(text.replace(UNPUNCTUATED_LINE_END_PATTERN, ' · '));
}

function dropFirstWord(line: string): string {
    const spaceIndex = line.indexOf(' ');
    if (spaceIndex < 0 || spaceIndex > MAX_DROPPED_WORD_LENGTH)
        return line.replace(/^[\uDC00-\uDFFF]/, '');
    return line.slice(spaceIndex + 1);
}

/** Also drops the punctuation that an ellipsis replaces. */
function dropLastWord(line: string): string {
    const spaceIndex = line.lastIndexOf(' ');
    if (spaceIndex < 0 || line.length - spaceIndex - 1 > MAX_DROPPED_WORD_LENGTH)
        return line.replace(/[\uD800-\uDBFF]$/, '');
    const isPunctuated = spaceIndex > 0 && '.,:;'.includes(line.charAt(spaceIndex - 1));
    return line.slice(0, isPunctuated ? spaceIndex - 1 : spaceIndex);
}

/** Cuts the context of the match from `start` to `end` at word boundaries, and marks each cut. */
export function createSnippet(text: string, start: number, end: number): Snippet {
    const contextStart = Math.max(0, start - CONTEXT_BEFORE_LENGTH);
    const contextEnd = end + CONTEXT_AFTER_LENGTH;
    const before = flattenContext(text.slice(contextStart, start));
    const after = flattenContext(text.slice(end, contextEnd));
    return {
        before: contextStart > 0 ? `…${dropFirstWord(before)}` : before.trimStart(),
        match: flattenText(text.slice(start, end)),
        after: contextEnd < text.length ? `${dropLastWord(after)}…` : after.trimEnd(),
    };
}
