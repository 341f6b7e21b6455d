import type { ViewRect } from '../bookView';

/** Clears the handles that the system draws at both ends of a selection. */
const HANDLE_CLEARANCE = 24;

interface Size {
    readonly width: number;
    readonly height: number;
}

/** Positions a menu above `target`, or else below it, or else over its middle, inside `bounds`. */
export function calculateMenuPosition(
    target: ViewRect,
    menu: Size,
    bounds: ViewRect,
): { left: number; top: number } {
    const centredLeft = target.x + (target.width - menu.width) / 2;
    const left = Math.max(bounds.x, Math.min(centredLeft, bounds.x + bounds.width - menu.width));
    const maxTop = bounds.y + bounds.height - menu.height;
    const candidates = [
        target.y - HANDLE_CLEARANCE - menu.height,
        target.y + target.height + HANDLE_CLEARANCE,
    ];
    const top = candidates.find((candidate) => candidate >= bounds.y && candidate <= maxTop);
    return { left, top: top ?? (bounds.y + maxTop) / 2 };
}
