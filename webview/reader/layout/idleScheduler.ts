import { hasSelection } from '../input/hasSelection';

// Longer than a page turn's animation, so that background layout never drops one of its frames.
const QUIET_PERIOD_MS = 300;
const FRAME_DURATION_MS = 16;

let busyUntil = 0;

/** Postpones background work, because the user is touching the page or it is moving. */
export function markBusy(): void {
    busyUntil = performance.now() + QUIET_PERIOD_MS;
}

function waitForTimeout(delayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Resolves in a later task, once the page has been still for `QUIET_PERIOD_MS` and no text is
 * selected. Counting pages can replace the sections on screen, which would end a selection.
 */
export async function waitForIdle(): Promise<void> {
    do {
        await waitForTimeout(Math.max(0, busyUntil - performance.now()));
        if (hasSelection()) markBusy();
    } while (performance.now() < busyUntil);
}

/** Resolves once the next frame has had time to reach the screen. */
export async function waitForPaint(): Promise<void> {
    await new Promise(requestAnimationFrame);
    await waitForTimeout(FRAME_DURATION_MS);
}
