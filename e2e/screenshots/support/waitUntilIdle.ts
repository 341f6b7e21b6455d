import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 200;
/** Bounds the wait on a screen whose animation never ends. */
const IDLE_TIMEOUT_MS = 2_500;

/** Resolves when the DOM has stopped changing. */
export function waitUntilIdle(page: Page): Promise<void> {
    return page.evaluate(
        async ({ idleDurationMs, timeoutMs }) => {
            const startedAt = performance.now();
            let changedAt = startedAt;
            const observer = new MutationObserver(() => (changedAt = performance.now()));
            observer.observe(document.body, { subtree: true, childList: true, attributes: true });
            while (performance.now() < Math.min(changedAt + idleDurationMs, startedAt + timeoutMs))
                await new Promise(requestAnimationFrame);
            observer.disconnect();
        },
        { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
    );
}
