import type { Segment } from '@/domain/content';
import type { Locator } from '@/domain/locator';
import { hideOutside, revealAll } from './excerpt';
import { insertColumnBreak } from './pageBreaks';
import { SectionText, type OffsetRange } from './sectionText';

function createElement(
    name: string,
    attributes: Readonly<Record<string, string>>,
    ...children: Node[]
): HTMLElement {
    const element = document.createElement(name);
    for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
    element.append(...children);
    return element;
}

/** Makes an image's box independent of its file, so that pages are the same before it loads. */
function reserveImageSize(image: HTMLImageElement, loading: ImageLoading): void {
    const width = Number(image.getAttribute('width'));
    const height = Number(image.getAttribute('height'));
    image.loading = loading;
    image.draggable = false;
    if (!width || !height) return;
    image.style.contain = 'size';
    image.style.containIntrinsicSize = `${width}px ${height}px`;
    image.style.aspectRatio = `${width} / ${height}`;
}

export type ImageLoading = HTMLImageElement['loading'];

/**
 * The DOM of one segment. The frame uses custom element names, which no book's markup or classes
 * share, and holds real `html` and `body` elements, which the book's selectors expect.
 */
export class Section {
    readonly element: HTMLElement;
    readonly flow: HTMLElement;
    readonly body: HTMLElement;
    /** Takes the space that earlier segments fill on this segment's first page. */
    readonly spacer = createElement('ink-spacer', {});
    readonly endMarker = createElement('ink-end', {});
    readonly markLayer = createElement('ink-marks', {});
    /** The only part of the text that is laid out. Null if all of it is. */
    excerpt: OffsetRange | null = null;
    private cachedText: SectionText | null = null;

    constructor(
        readonly index: number,
        readonly segment: Segment,
        imageLoading: ImageLoading,
    ) {
        // A template's content is inert, so no image loads before its `loading` is set.
        const template = document.createElement('template');
        template.innerHTML = segment.html;
        const { content } = template;
        content.querySelectorAll('img').forEach((image) => reserveImageSize(image, imageLoading));
        for (const link of content.querySelectorAll('[data-target], [data-url]')) {
            link.setAttribute('role', 'link');
        }
        this.body = createElement('body', segment.bodyAttributes, content);

        const book = createElement(
            'ink-book',
            {
                'data-sheets': segment.stylesheetIndexes.join(' '),
                'data-layout': segment.viewport ? 'fixed' : 'reflowable',
            },
            createElement('html', segment.htmlAttributes, this.body),
        );
        this.flow = createElement('ink-flow', {}, this.spacer, book, this.endMarker);
        this.element = createElement('ink-section', {}, this.flow, this.markLayer);
        this.element.toggleAttribute('data-fixed', segment.viewport !== null);
        this.element.toggleAttribute('data-chapter-start', segment.startOffset === 0);
    }

    get text(): SectionText {
        return (this.cachedText ??= new SectionText(this.body, this.excerpt));
    }

    insertColumnBreak(offset: number): void {
        insertColumnBreak(this.text, offset);
        this.cachedText = null;
    }

    /** Hides the content outside `excerpt`, so that a first page is laid out sooner. */
    showExcerpt(excerpt: OffsetRange): void {
        if (excerpt.start === 0 && excerpt.end >= this.text.text.length) return;
        hideOutside(this.body, this.text, excerpt);
        this.excerpt = excerpt;
        this.cachedText = null;
    }

    revealAll(): void {
        revealAll(this.body);
        this.excerpt = null;
        this.cachedText = null;
    }

    /** `offset` is relative to this segment. */
    toLocator(offset: number): Locator {
        return {
            chapterIndex: this.segment.chapterIndex,
            offset: this.segment.startOffset + offset,
        };
    }

    /** Returns the offset of `locator` in this segment, clamped to its text. */
    toOffset({ chapterIndex, offset }: Locator): number {
        const { length } = this.text.text;
        if (chapterIndex < this.segment.chapterIndex) return 0;
        if (chapterIndex > this.segment.chapterIndex) return length;
        return Math.min(length, Math.max(0, offset - this.segment.startOffset));
    }

    /** Returns the rectangle of the first character from `locator` on that takes up space. */
    findRect(locator: Locator): DOMRect | null {
        return this.text.findRenderedCharacter(this.toOffset(locator))?.rect ?? null;
    }
}

/** Returns where the text of `sections`, in reading order, first satisfies `predicate`. */
export function findFirstLocator(
    sections: readonly Section[],
    predicate: (rect: DOMRect, section: Section) => boolean,
): Locator {
    for (const section of sections) {
        const offset = section.text.findFirstOffset((rect) => predicate(rect, section));
        if (offset < section.text.text.length) return section.toLocator(offset);
    }
    const lastSection = sections.at(-1)!;
    return lastSection.toLocator(lastSection.text.text.length);
}
