import type { HighlightColor } from '@/domain/marks';
import type { Section } from '../book/section';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export interface HighlightShape {
    readonly color: HighlightColor;
    /** One range for each text node, so that no rectangle covers a whole element. */
    readonly textRanges: readonly Range[];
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

/** Returns a drawing of `shapes`, with one path for each colour. */
export function drawShapes(section: Section, shapes: readonly HighlightShape[]): SVGSVGElement {
    const convertRect = createRectConverter(section);
    const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
    for (const color of new Set(shapes.map((shape) => shape.color))) {
        const ranges = shapes
            .filter((shape) => shape.color === color)
            .flatMap((shape) => shape.textRanges);
        const commands = listRects(ranges)
            .map(convertRect)
            .map(({ left, top, right, bottom }) => `M${left} ${top}H${right}V${bottom}H${left}Z`);
        const path = svg.appendChild(document.createElementNS(SVG_NAMESPACE, 'path'));
        path.setAttribute('data-color', color);
        path.setAttribute('d', commands.join(''));
    }
    return svg;
}

/** Returns a badge for the corner at which `textRanges` end, or null if they are not laid out. */
export function createNoteIndicator(
    section: Section,
    textRanges: readonly Range[],
): HTMLElement | null {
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
