const EDGE_ZONE_FRACTION = 0.25;

/** Returns the turn that a tap at `xFraction` of the view's width asks for, or null in the centre. */
export function findTapTurn(xFraction: number, isRightToLeft: boolean): 'next' | 'previous' | null {
    const fraction = isRightToLeft ? 1 - xFraction : xFraction;
    if (fraction < EDGE_ZONE_FRACTION) return 'previous';
    return fraction > 1 - EDGE_ZONE_FRACTION ? 'next' : null;
}
