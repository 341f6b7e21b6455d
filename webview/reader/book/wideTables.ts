const WRAPPER_NAME = 'ink-wide-table';

/** Makes each table that is wider than the text column pannable. `body` must be laid out. */
export function wrapWideTables(body: HTMLElement): void {
    const tables = [...body.querySelectorAll<HTMLTableElement>('table:not(table table)')];
    const wideTables = tables.filter((table) => measureOverflow(table, body) > 1);
    for (const table of wideTables) {
        const wrapper = document.createElement(WRAPPER_NAME);
        table.replaceWith(wrapper);
        wrapper.append(table);
    }
}

// `offsetWidth` would span every column that the element is fragmented across.
function measureOverflow(table: Element, container: Element): number {
    return (
        parseFloat(getComputedStyle(table).width) - parseFloat(getComputedStyle(container).width)
    );
}

export function findWideTable(target: Element | null): HTMLElement | null {
    return target?.closest<HTMLElement>(`${WRAPPER_NAME} > table`) ?? null;
}

function getPanOffset(table: HTMLElement): number {
    return parseFloat(table.style.left) || 0;
}

/**
 * Moves `table` sideways, and returns false if it is already at that edge. A scroll container
 * cannot do this in the paged layout, because it does not break across columns.
 */
export function panWideTable(table: HTMLElement, deltaX: number): boolean {
    const overflow = Math.max(0, measureOverflow(table, table.parentElement!));
    const isRtl = getComputedStyle(table.parentElement!).direction === 'rtl';
    const [minimum, maximum] = isRtl ? [0, overflow] : [-overflow, 0];
    const previousOffset = getPanOffset(table);
    const offset = Math.min(maximum, Math.max(minimum, previousOffset + deltaX));
    table.style.left = `${offset}px`;
    return Math.abs(offset - previousOffset) > 0.01;
}

/** Returns the leading edge of the row of `node`, whose own position may be in another column. */
export function findWideTableRowRect(node: Node): DOMRect | null {
    const table = findWideTable(node.parentElement);
    const row = table && node.parentElement?.closest('tr')?.getClientRects()[0];
    if (!table || !row) return null;
    const isRtl = getComputedStyle(table).direction === 'rtl';
    return new DOMRect(
        (isRtl ? row.right - 1 : row.left) - getPanOffset(table),
        row.y,
        1,
        row.height,
    );
}
