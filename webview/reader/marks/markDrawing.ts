// Marks are shapes over the text. With the CSS Custom Highlight API, Chromium repaints every range on
// each frame of a drag, and WebKit paints none on text whose parent also holds blocks.
import type { HighlightColor } from '@/domain/marks';
import type { Section } from '../book/section';
import { findWideTable } from '../book/wideTables';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export type MarkStyle = HighlightColor | 'spoken' | 'match';

export interface Mark {
    readonly style: MarkStyle;
    /** One range for each text node, so that no rectangle covers a whole element. */
    readonly textRanges: readonly Range[];
    readonly hasNoteIndicator: boolean;
}

/** A shape would stay behind when a table pans, so text in such a table does use that API. */
function getHighlightLayer(style: MarkStyle): Highlight {
    const layer = CSS.highlights.get(style) ?? new Highlight();
    layer.priority = style === 'match' || style === 'spoken' ? 1 : 0;
    CSS.highlights.set(style, layer);
    return layer;
}

function isInWideTable(range: Range): boolean {
    return findWideTable(range.startContainer.parentElement) !== null;
}

export function listRects(ranges: readonly Range[]): DOMRect[] {
    return ranges.flatMap((range) => [...range.getClientRects()]).filter((rect) => rect.width > 0);
}

/** Returns a function that converts a rectangle on screen to the coordinates of `section`. */
function createRectConverter(section: Section): (rect: DOMRect) => DOMRect {
    const origin = section.element.getBoundingClientRect();
    // Rectangles include the zoom of a fixed-layout page.
    const scale = origin.width / section.element.offsetWidth || 1;
    return ({ x, y, width, height }) =>
        new DOMRect((x - origin.x) / scale, (y - origin.y) / scale, width / scale, height / scale);
}

/** Returns a drawing with one path for each style. */
function createShapes(section: Section, marks: readonly Mark[]): SVGSVGElement {
    const convertRect = createRectConverter(section);
    const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
    for (const style of new Set(marks.map((mark) => mark.style))) {
        const ranges = marks
            .filter((mark) => mark.style === style)
            .flatMap((mark) => mark.textRanges)
            .filter((range) => !isInWideTable(range));
        const commands = listRects(ranges)
            .map(convertRect)
            .map(({ left, top, right, bottom }) => `M${left} ${top}H${right}V${bottom}H${left}Z`);
        const path = svg.appendChild(document.createElementNS(SVG_NAMESPACE, 'path'));
        path.setAttribute('data-style', style);
        path.setAttribute('d', commands.join(''));
    }
    return svg;
}

/** Returns a badge for the corner at which `textRanges` end, or null if they are not laid out. */
function createNoteIndicator(section: Section, textRanges: readonly Range[]): HTMLElement | null {
    const screenRect = listRects(textRanges).at(-1);
    if (!screenRect) return null;
    const rect = createRectConverter(section)(screenRect);
    const { direction, writingMode } = getComputedStyle(
        textRanges.at(-1)!.endContainer.parentElement!,
    );
    const x = direction === 'rtl' ? rect.left : rect.right;
    const y = writingMode === 'horizontal-tb' ? rect.top : rect.bottom;
    const indicator = document.createElement('ink-note');
    indicator.style.cssText = `left: ${x}px; top: ${y}px`;
    return indicator;
}

/** Draws `marks` over the laid-out `section`. Returns a function that erases them. */
export function drawMarks(section: Section, marks: readonly Mark[]): () => void {
    if (marks.length === 0) return () => undefined;
    const indicators = marks
        .filter((mark) => mark.hasNoteIndicator)
        .flatMap((mark) => createNoteIndicator(section, mark.textRanges) ?? []);
    const elements = [createShapes(section, marks), ...indicators];
    section.markLayer.append(...elements);
    const tableRanges = marks.flatMap(({ style, textRanges }) =>
        textRanges
            .filter(isInWideTable)
            .map((range) => ({ layer: getHighlightLayer(style), range })),
    );
    for (const { layer, range } of tableRanges) layer.add(range);

    return () => {
        for (const element of elements) element.remove();
        for (const { layer, range } of tableRanges) layer.delete(range);
    };
}
