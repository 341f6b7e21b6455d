/** Returns the box around those of `rects` that are on screen, or null if none is. */
export function getVisibleBounds(rects: readonly DOMRect[]) {
    const visibleRects = rects.filter(
        (rect) =>
            rect.width > 0 &&
            rect.right > 0 &&
            rect.bottom > 0 &&
            rect.left < window.innerWidth &&
            rect.top < window.innerHeight,
    );
    if (visibleRects.length === 0) return null;
    const x = Math.max(0, Math.min(...visibleRects.map((rect) => rect.left)));
    const y = Math.max(0, Math.min(...visibleRects.map((rect) => rect.top)));
    const right = Math.min(window.innerWidth, Math.max(...visibleRects.map((rect) => rect.right)));
    const bottom = Math.min(
        window.innerHeight,
        Math.max(...visibleRects.map((rect) => rect.bottom)),
    );
    return { x, y, width: right - x, height: bottom - y };
}
