import { IMAGE_CHARACTER } from './content';

export interface Snippet {
    readonly before: string;
    readonly match: string;
    readonly after: string;
}

const CONTEXT_BEFORE_LENGTH = 48;
const CONTEXT_AFTER_LENGTH = 64;

const SPACING_PATTERN = new RegExp(`[\\s${IMAGE_CHARACTER}]+`, 'g');

/** Returns stored text as one line, without its line feeds, image characters and soft hyphens. */
export function flattenText(text: string): string {
    return text.replaceAll('\u00AD', '').replace(SPACING_PATTERN, ' ');
}

/** Like `flattenText`, with a separator after a line that has no closing punctuation, such as a heading. */
export function flattenContext(text: string): string {
    return flattenText(text.replace(/([^\s.,:;!?…'"’”»)—。」\uFFFC])\n+(?=.)/g, '$1 · '));
}

/** Cuts the context of the match from `start` to `end` at word boundaries, and marks each cut. */
export function createSnippet(text: string, start: number, end: number): Snippet {
    const contextStart = Math.max(0, start - CONTEXT_BEFORE_LENGTH);
    const contextEnd = end + CONTEXT_AFTER_LENGTH;
    const before = flattenContext(text.slice(contextStart, start));
    const after = flattenContext(text.slice(end, contextEnd));
    return {
        before:
            contextStart > 0
                ? `…${before.replace(/^\S{0,20} |^[\uDC00-\uDFFF]/, '')}`
                : before.trimStart(),
        match: flattenText(text.slice(start, end)),
        after:
            contextEnd < text.length
                ? `${after.replace(/[.,:;]? \S{0,20}$|[\uD800-\uDBFF]$/, '')}…`
                : after.trimEnd(),
    };
}
