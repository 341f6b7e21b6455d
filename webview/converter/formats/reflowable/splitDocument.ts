import { findChapterHeadings } from './chapterHeadings';
import { MAX_CHAPTER_LENGTH } from './limits';
import type { SourceChapter } from '../../sourceBook';

/** In characters. A heading after less text than this stays in the same chapter. */
const MIN_CHAPTER_LENGTH = 1000;
/** Chapters are split at deeper headings until their mean length is below this. */
const TARGET_CHAPTER_LENGTH = 40_000;
const WRAPPER_SELECTOR = 'div, section, article, main, header, hgroup, center, font, span, form';

/** Marks up the headings of a document whose author typed them as ordinary paragraphs. */
function promoteChapterHeadings(body: HTMLElement): void {
    const paragraphs = Array.from(body.querySelectorAll('p:not(table p, li p)')).filter(
        (paragraph) => paragraph.textContent.trim(),
    );
    const levels = findChapterHeadings(paragraphs.map((paragraph) => paragraph.textContent));
    paragraphs.forEach((paragraph, index) => {
        if (!levels.has(index)) return;
        const heading = body.ownerDocument.createElement(`h${levels.get(index)}`);
        if (paragraph.id) heading.id = paragraph.id;
        heading.append(...paragraph.childNodes);
        paragraph.replaceWith(heading);
    });
}

function selectChapterHeadings(body: HTMLElement): Element[] {
    const textLength = body.textContent.length;
    let headings: Element[] = [];
    for (const selector of ['h1', 'h1, h2', 'h1, h2, h3']) {
        headings = Array.from(body.querySelectorAll(selector));
        if (headings.length > 2 && textLength / headings.length < TARGET_CHAPTER_LENGTH) break;
    }
    return headings;
}

/** Moves `heading` up to the body by dissolving its wrappers. One in a table or a list stays. */
function unwrapHeading(heading: Element): void {
    for (
        let parent = heading.parentElement;
        parent?.matches(WRAPPER_SELECTOR);
        parent = heading.parentElement
    ) {
        if (parent.id) {
            const anchor = heading.ownerDocument.createElement('a');
            anchor.id = parent.id;
            (parent.firstElementChild === heading ? heading : parent).prepend(anchor);
        }
        while (parent.firstChild) parent.before(parent.firstChild);
        parent.remove();
    }
}

function isBlank(node: Node): boolean {
    return (
        !node.textContent?.trim() &&
        !(node instanceof Element && node.matches('img, svg, :has(img, svg)'))
    );
}

function hasLinkTarget(node: Node): boolean {
    return node instanceof Element && node.matches('[id], [name], :has([id], [name])');
}

function groupNodes(body: HTMLElement, headings: ReadonlySet<Node>): Node[][] {
    let group: Node[] = [];
    const groups = [group];
    let textLength = 0;
    for (const node of Array.from(body.childNodes)) {
        if (textLength >= (headings.has(node) ? MIN_CHAPTER_LENGTH : MAX_CHAPTER_LENGTH)) {
            // Of the blank nodes before a heading, only link targets are kept, in its chapter.
            const blankNodes = group.splice(
                group.findLastIndex((previous) => !isBlank(previous)) + 1,
            );
            group = blankNodes.filter(hasLinkTarget);
            groups.push(group);
            textLength = 0;
        }
        group.push(node);
        textLength += node.textContent?.length ?? 0;
    }
    return groups;
}

/** Points each `#id` link at the chapter that holds its target. */
function linkChapters(chapters: readonly { path: string; root: ParentNode }[]): void {
    const pathById = new Map<string, string>();
    for (const { path, root } of chapters) {
        for (const target of root.querySelectorAll('[id], a[name]')) {
            for (const id of [target.id, target.getAttribute('name')]) {
                if (id && !pathById.has(id))
                    pathById.set(id, path).set(encodeURIComponent(id), path);
            }
        }
    }
    for (const { root } of chapters) {
        for (const link of root.querySelectorAll('a[href^="#"]')) {
            const href = link.getAttribute('href') ?? '';
            link.setAttribute('href', (pathById.get(href.slice(1)) ?? '') + href);
        }
    }
}

/** Splits `document` into chapters at its headings. Its nodes are moved, not copied. */
export function splitDocument(document: Document): SourceChapter[] {
    const { body } = document;
    const minHeadingCount = 2 + body.textContent.length / MAX_CHAPTER_LENGTH;
    if (body.querySelectorAll('h1, h2, h3').length < minHeadingCount) promoteChapterHeadings(body);
    const headings = selectChapterHeadings(body);
    headings.forEach(unwrapHeading);

    const styles = Array.from(document.querySelectorAll('style'));
    const chapters = groupNodes(body, new Set(headings)).map((nodes, index) => {
        const root = body.cloneNode() as HTMLElement;
        nodes.forEach((node) => root.append(node));
        return { path: `chapter-${index}.html`, root };
    });
    linkChapters(chapters);

    return chapters.map(({ path, root }) => ({
        path,
        async loadHtml() {
            const chapter = document.implementation.createHTMLDocument();
            for (const { name, value } of document.documentElement.attributes) {
                if (name === 'lang' || name === 'dir')
                    chapter.documentElement.setAttribute(name, value);
            }
            chapter.head.append(...styles.map((style) => style.cloneNode(true)));
            chapter.body.replaceWith(chapter.importNode(root, true));
            return chapter;
        },
    }));
}
