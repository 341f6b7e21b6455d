import { escapeHtml } from '../../text/escapeHtml';
import { findChildren } from '../reflowable/markup';

const NOTES_BODY_NAMES = ['notes', 'comments', 'footnotes'];

/** The HTML element, with any fixed attributes, for each FB2 element that maps directly. */
const HTML_ELEMENTS = new Map<string, readonly [tag: string, attributes?: string]>([
    ['p', ['p']],
    ['emphasis', ['em']],
    ['strong', ['strong']],
    ['strikethrough', ['s']],
    ['sub', ['sub']],
    ['sup', ['sup']],
    ['code', ['code']],
    ['table', ['table']],
    ['tr', ['tr']],
    ['td', ['td']],
    ['th', ['th']],
    ['cite', ['blockquote']],
    ['annotation', ['blockquote']],
    ['poem', ['blockquote']],
    ['epigraph', ['blockquote', ' role="doc-epigraph" style="font-style:italic"']],
    ['stanza', ['div', ' style="margin:0.75em 0"']],
    ['v', ['div', ' style="text-align:start;text-indent:-1em;padding-left:1em"']],
    ['subtitle', ['p', ' style="text-align:center;text-indent:0;font-weight:bold;margin:1em 0"']],
    ['text-author', ['p', ' style="text-align:end"']],
    ['date', ['p', ' style="text-align:end"']],
]);

interface RenderState {
    /** The number of sections that enclose the element. */
    readonly depth: number;
    readonly isInNotes: boolean;
    readonly noteIds: ReadonlySet<string>;
}

/** Returns the id of the binary that an `image` element refers to. */
export function getImageId(image: Element | null): string {
    return image?.getAttribute('href')?.replace(/^#/, '') ?? '';
}

function copyAttributes(element: Element, names: readonly string[]): string {
    return names
        .filter((name) => element.hasAttribute(name))
        .map((name) => ` ${name}="${escapeHtml(element.getAttribute(name) ?? '')}"`)
        .join('');
}

function renderChildren(parent: Element, state: RenderState): string {
    return Array.from(parent.childNodes, (node) => {
        if (node instanceof Element) return renderElement(node, state);
        return node instanceof Text ? escapeHtml(node.data) : '';
    }).join('');
}

function renderTitle(title: Element, state: RenderState): string {
    const paragraphs = findChildren(title, 'p');
    const html = (paragraphs.length > 0 ? paragraphs : [title])
        .map((line) => renderChildren(line, state))
        .join(' <br>');
    if (!html.trim()) return '';
    const parentName = title.parentElement?.localName;
    // The titles of poems and notes are not headings, so that they stay out of the contents.
    if (parentName !== 'body' && (parentName !== 'section' || state.isInNotes)) {
        return `<p><strong>${html}</strong></p>`;
    }
    const level = Math.min(Math.max(state.depth, 1), 6);
    return `<h${level}>${html}</h${level}>`;
}

function renderElement(element: Element, state: RenderState): string {
    const attributes = copyAttributes(element, ['id', 'colspan', 'rowspan', 'alt', 'href']);
    switch (element.localName) {
        case 'title':
            return renderTitle(element, state);
        case 'empty-line':
            return '<br>';
        case 'section':
            return `<section${attributes}>${renderChildren(element, { ...state, depth: state.depth + 1 })}</section>`;
        case 'image': {
            const image = `<img src="${encodeURIComponent(getImageId(element))}"${copyAttributes(element, ['id', 'alt'])}>`;
            return element.parentElement?.matches('section, body')
                ? `<figure>${image}</figure>`
                : image;
        }
        case 'a': {
            const isNote =
                element.getAttribute('type') === 'note' ||
                state.noteIds.has(element.getAttribute('href')?.slice(1) ?? '');
            const html = renderChildren(element, state);
            if (!isNote) return `<a${attributes}>${html}</a>`;
            const link = `<a role="doc-noteref"${attributes}>${html}</a>`;
            return element.closest('sup') || element.querySelector('sup')
                ? link
                : `<sup>${link}</sup>`;
        }
        default: {
            const [tag, fixedAttributes = ''] = HTML_ELEMENTS.get(element.localName) ?? ['span'];
            return `<${tag}${fixedAttributes}${attributes}>${renderChildren(element, state)}</${tag}>`;
        }
    }
}

/** Renders the text and the notes of a `FictionBook` element as one HTML document. */
export function renderBodies(root: Element): string {
    const bodies = findChildren(root, 'body');
    const notesBodies = bodies.filter((body) =>
        NOTES_BODY_NAMES.includes(body.getAttribute('name') ?? ''),
    );
    const noteIds = new Set(
        notesBodies.flatMap((body) =>
            Array.from(body.querySelectorAll('section[id]'), (note) => note.id),
        ),
    );
    return bodies
        .map((body) =>
            renderChildren(body, { depth: 0, isInNotes: notesBodies.includes(body), noteIds }),
        )
        .join('');
}
