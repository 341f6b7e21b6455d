import type { Presentation } from '@/domain/content';
import type { PageSettings } from '../../protocol/readerCommands';

const MARGINS = { narrow: 14, normal: 24, wide: 40 };
const TABLET_MARGINS = { narrow: 28, normal: 48, wide: 72 };
const MIN_TABLET_SIZE = 600;
const MAX_LINE_LENGTHS_EM = { narrow: 42, normal: 36, wide: 30 };
const MIN_TWO_COLUMN_WIDTH_EM = 40;
const AVERAGE_CHARACTER_WIDTH_EM = 0.45;
const MIN_COLUMN_SIZE = 40;

export interface Size {
    readonly width: number;
    readonly height: number;
}

/** All lengths are CSS pixels. A page is one screen, of one or two columns. */
export interface PageGeometry {
    readonly viewport: Size;
    readonly isFixed: boolean;
    readonly isVertical: boolean;
    /** Whether the next page lies to the left. */
    readonly isRtl: boolean;
    readonly columnsPerPage: 1 | 2;
    readonly top: number;
    readonly sideMargin: number;
    readonly columnWidth: number;
    readonly columnHeight: number;
    readonly columnGap: number;
    /** The distance between the starts of two columns. Vertical text stacks its columns downward. */
    readonly columnPitch: number;
}

export function calculateGeometry(
    viewport: Size,
    { insets, margin, fontSize, layout }: PageSettings,
    presentation: Presentation,
): PageGeometry {
    const isFixed = presentation.layout === 'fixed';
    const isVertical = presentation.writingMode === 'vertical' && !isFixed;
    const isLandscape = viewport.width > viewport.height;
    const fitsTwoColumns = isFixed || viewport.width >= MIN_TWO_COLUMN_WIDTH_EM * fontSize;
    const columnsPerPage =
        layout === 'paged' && !isVertical && isLandscape && fitsTwoColumns ? 2 : 1;

    const slotWidth = Math.floor(viewport.width / columnsPerPage);
    const isTablet = Math.min(viewport.width, viewport.height) >= MIN_TABLET_SIZE;
    const minimumMargin = Math.max(
        (isTablet ? TABLET_MARGINS : MARGINS)[margin],
        insets.left,
        insets.right,
    );
    const maximumWidth = isVertical ? Infinity : MAX_LINE_LENGTHS_EM[margin] * fontSize;
    const textMargin = Math.ceil(Math.max(minimumMargin, (slotWidth - maximumWidth) / 2));
    const sideMargin = isFixed ? 0 : textMargin;
    const columnWidth = Math.max(MIN_COLUMN_SIZE, slotWidth - 2 * sideMargin);
    const columnHeight = Math.max(
        MIN_COLUMN_SIZE,
        Math.floor(viewport.height - insets.top - insets.bottom),
    );
    const columnGap = isVertical ? viewport.height : 2 * sideMargin;

    return {
        viewport,
        isFixed,
        isVertical,
        isRtl: presentation.direction === 'rtl' || isVertical,
        columnsPerPage,
        top: insets.top,
        sideMargin,
        columnWidth,
        columnHeight,
        columnGap,
        columnPitch: (isVertical ? columnHeight : columnWidth) + columnGap,
    };
}

/** Returns a key that is equal for two layouts only if they break pages at the same characters. */
export function createLayoutKey(settings: PageSettings, geometry: PageGeometry): string {
    const { fontFamily, fontSize, lineSpacing, alignment } = settings;
    const { columnsPerPage, columnWidth, columnHeight } = geometry;
    return [
        fontFamily,
        fontSize,
        lineSpacing,
        alignment,
        columnsPerPage,
        columnWidth,
        columnHeight,
    ].join();
}

/** Returns about how many characters of body text fill a page. */
export function estimatePageLength(
    { fontSize, lineSpacing }: PageSettings,
    geometry: PageGeometry,
): number {
    const characterArea = AVERAGE_CHARACTER_WIDTH_EM * fontSize * (fontSize * lineSpacing);
    return Math.ceil(
        (geometry.columnsPerPage * geometry.columnWidth * geometry.columnHeight) / characterArea,
    );
}
