import { escapeHtml } from '../../text/escapeHtml';
import { findChildren } from '../reflowable/markup';
import { getRelationshipId } from '../reflowable/officePackage';
import type { Relationship } from '../reflowable/officePackage';

const MAX_LIST_LEVEL = 8;

const RUN_FORMATS = [
    ['strong', '[b="1"], [b="true"]'],
    ['em', '[i="1"], [i="true"]'],
    ['u', '[u]:not([u="none"])'],
    ['s', '[strike]:not([strike="noStrike"])'],
    ['sub', '[baseline^="-"]'],
    ['sup', '[baseline]:not([baseline^="-"], [baseline^="0"])'],
] as const;

function renderRun(run: Element, relationships: readonly Relationship[]): string {
    if (run.localName === 'br') return ' <br>';
    const [properties] = findChildren(run, 'rPr');
    let html = escapeHtml(
        Array.from(run.querySelectorAll('t'), (text) => text.textContent).join(''),
    );
    if (!html) return '';
    for (const [tag, selector] of RUN_FORMATS) {
        if (properties?.matches(selector)) html = `<${tag}>${html}</${tag}>`;
    }
    const linkId = getRelationshipId(run.querySelector('hlinkClick'), 'id');
    const link = relationships.find(({ id, type }) => id === linkId && type === 'hyperlink');
    return link ? `<a href="${escapeHtml(link.target)}">${html}</a>` : html;
}

export function renderRuns(paragraph: Element, relationships: readonly Relationship[]): string {
    return Array.from(paragraph.children, (run) => renderRun(run, relationships)).join('');
}

export function listParagraphs(shape: Element): Element[] {
    return Array.from(shape.querySelectorAll('p')).filter((paragraph) =>
        paragraph.textContent.trim(),
    );
}

function getListTag(paragraph: Element, isBulletedByDefault: boolean): 'ul' | 'ol' | null {
    if (paragraph.querySelector('buNone')) return null;
    if (paragraph.querySelector('buAutoNum')) return 'ol';
    return isBulletedByDefault || paragraph.querySelector('buChar, buBlip') ? 'ul' : null;
}

/** Renders the text of a shape or a table cell as paragraphs and nested lists. */
export function renderParagraphs(
    shape: Element,
    relationships: readonly Relationship[],
    isBulletedByDefault = false,
): string {
    const openLists: string[] = [];
    let html = '';

    function closeLists(depth: number): void {
        while (openLists.length > depth) html += `</${openLists.pop()}>`;
    }

    for (const paragraph of listParagraphs(shape)) {
        const content = renderRuns(paragraph, relationships);
        const listTag = getListTag(paragraph, isBulletedByDefault);
        if (!listTag) {
            closeLists(0);
            html += `<p>${content}</p>`;
            continue;
        }
        const level = Math.min(
            Math.abs(Number(paragraph.querySelector('pPr')?.getAttribute('lvl'))) || 0,
            MAX_LIST_LEVEL,
        );
        closeLists(openLists[level] === listTag ? level + 1 : level);
        while (openLists.length <= level) {
            openLists.push(listTag);
            html += `<${listTag}>`;
        }
        // The item is left open, so that a deeper list nests inside it.
        html += `<li>${content}`;
    }
    closeLists(0);
    return html;
}
