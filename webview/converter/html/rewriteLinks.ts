import { resolveReference } from '../paths';

export interface LinkContext {
    readonly chapterPath: string;
    findChapterIndex(path: string): number | undefined;
}

const EXTERNAL_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
const NOTE_NUMBER_PATTERN = /^[[({]?(\d{1,4}|[a-z]|[ivx]{1,5})[\])}]?$/i;
const NOTE_MARK_PATTERN = /^([[({]\s*(\d{1,4}|[a-z]|\*+)\s*[\])}]|[*†‡§]{1,3})$/i;

/** A note's own number, which links back to the text, is the first thing in its paragraph. */
function isFirstInParagraph(link: Element): boolean {
    const marker = link.closest('sup') ?? link;
    return !marker.previousSibling?.textContent?.trim() && !marker.previousSibling?.previousSibling;
}

function isNoteReference(link: Element): boolean {
    const semantics = `${link.getAttribute('epub:type')} ${link.getAttribute('role')}`;
    if (/noteref/.test(semantics)) return true;
    if (/backlink|referrer/.test(semantics) || /back/i.test(link.className)) return false;
    if (isFirstInParagraph(link)) return false;

    const label = link.textContent.trim();
    if (NOTE_MARK_PATTERN.test(label)) return true;
    const isStyledAsNote =
        /note|fn/i.test(link.className) ||
        Boolean(link.closest('sup') ?? link.querySelector('sup'));
    return isStyledAsNote && NOTE_NUMBER_PATTERN.test(label);
}

/** Adds `data-url` or `data-target` to each link that leads somewhere. `href` is never serialized. */
export function rewriteLinks(body: Element, { chapterPath, findChapterIndex }: LinkContext): void {
    for (const link of body.querySelectorAll('a[href]')) {
        const href = link.getAttribute('href')?.trim() ?? '';
        if (EXTERNAL_URL_PATTERN.test(href)) {
            link.setAttribute('data-url', href);
            continue;
        }
        const target = resolveReference(href, chapterPath);
        const chapterIndex = target ? findChapterIndex(target.path) : undefined;
        if (!target || chapterIndex === undefined) continue;
        link.setAttribute('data-target', `${chapterIndex}#${target.fragment}`);
        if (target.fragment && isNoteReference(link)) link.setAttribute('data-note', '');
    }
}
