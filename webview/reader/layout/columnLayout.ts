import type { Section } from '../book/section';
import type { PageGeometry } from './pageGeometry';

/** A position in the columns of a flow: where one segment ends and the next starts. */
export interface FlowPoint {
    /** From 0 at the start of the flow. */
    readonly column: number;
    /** How much of that column is filled, in pixels along the block axis. */
    readonly extent: number;
    /** The margin that follows, which collapses with the top margin of the next segment. */
    readonly margin: number;
}

export const FLOW_START: FlowPoint = { column: 0, extent: 0, margin: 0 };

// A column that is filled by less than this holds only spacing.
const MIN_CONTENT_EXTENT = 6;

/** Returns the number of columns that hold anything before `point`. */
export function countColumns(point: FlowPoint): number {
    return point.column + (point.extent > 0 ? 1 : 0);
}

/** Returns the column of `rect`, counted from the first column of `section`. */
export function getColumn(section: Section, rect: DOMRect, geometry: PageGeometry): number {
    if (section.segment.viewport) return 0;
    const origin = section.element.getBoundingClientRect();
    const centerX = rect.x + rect.width / 2;
    const horizontalDistance = geometry.isRtl ? origin.right - centerX : centerX - origin.left;
    const distance = geometry.isVertical
        ? rect.y + rect.height / 2 - origin.top
        : horizontalDistance;
    return Math.max(0, Math.floor((distance + geometry.columnGap / 2) / geometry.columnPitch));
}

/** Returns how far `rect` is from the start of its column, along the block axis. */
export function getBlockOffset(section: Section, rect: DOMRect, geometry: PageGeometry): number {
    const origin = section.element.getBoundingClientRect();
    return geometry.isVertical ? origin.right - rect.right : rect.top - origin.top;
}

/** Scales a fixed-layout page to fit its column. In a spread, the two pages meet at the spine. */
export function fitFixedPage(section: Section, column: number, geometry: PageGeometry): void {
    const { width, height } = section.segment.viewport!;
    const scale = Math.min(geometry.columnWidth / width, geometry.columnHeight / height);
    const isLeftPage = (column % 2 === 0) !== geometry.isRtl;
    const spreadAlignment = isLeftPage ? 1 : 0;
    const alignment = geometry.columnsPerPage === 1 ? 0.5 : spreadAlignment;
    const x = (geometry.columnWidth - width * scale) * alignment;
    const y = (geometry.columnHeight - height * scale) / 2;
    section.element.style.setProperty('--ink-fixed-height', `${height * scale}px`);
    section.flow.style.cssText = `width: ${width}px; height: ${height}px; left: ${x}px; --ink-fixed-top: ${y}px; scale: ${scale}`;
}

/** Makes `section` continue from `start`. Returns the flow's column in which its box begins. */
export function placeSection(section: Section, start: FlowPoint, geometry: PageGeometry): number {
    if (section.segment.viewport) {
        fitFixedPage(section, countColumns(start), geometry);
        return countColumns(start);
    }
    section.spacer.style.blockSize = `${start.extent}px`;
    section.spacer.style.marginBlockEnd = `${start.margin}px`;
    return start.column;
}

/** Leaves the first `columnCount` columns of `section` empty, in place of content that is hidden. */
export function skipColumns(section: Section, columnCount: number): void {
    section.spacer.style.blockSize = `${columnCount * 100}%`;
    section.spacer.style.marginBlockEnd = '0';
}

function measureTrailingMargin(body: Element): number {
    let margin = 0;
    for (let child = body.lastElementChild; child; child = child.lastElementChild) {
        const style = getComputedStyle(child);
        if (style.display === 'inline') break;
        margin = Math.max(margin, parseFloat(style.marginBlockEnd) || 0);
    }
    return Math.round(margin);
}

/** Returns where the laid-out `section`, whose box begins in `firstColumn`, ends. */
export function measureEnd(
    section: Section,
    firstColumn: number,
    geometry: PageGeometry,
): FlowPoint {
    if (section.segment.viewport) return { ...FLOW_START, column: firstColumn + 1 };
    const marker = section.endMarker.getBoundingClientRect();
    const column = firstColumn + getColumn(section, marker, geometry);
    const margin = measureTrailingMargin(section.body);
    const extent = Math.round(getBlockOffset(section, marker, geometry) - margin);
    return extent < MIN_CONTENT_EXTENT ? { ...FLOW_START, column } : { column, extent, margin };
}
