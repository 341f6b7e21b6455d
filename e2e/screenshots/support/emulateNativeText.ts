import type { Page } from '@playwright/test';

/** React's record of the component that rendered a DOM element. */
interface Fiber {
    readonly return: Fiber | null;
    readonly memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** `Text` and `TextInput`, which react-native-web alone gives a `dir`, and nested `Text`. */
const TEXT_SELECTOR = '#root [dir=auto], #root [dir=auto] span';

// Yoga does not shrink a text in a row unless its style says so, and limits it to the row's width.
const STYLES = `
    :where(#root [dir=auto]) { flex-shrink: 0; max-width: 100% }
    [data-font-size] { font-size: attr(data-font-size px) !important }
    [data-line-height] { line-height: attr(data-line-height px) !important }`;

/** Runs in the page. Keeps each text at the scale in the root element's `data-font-scale`. */
function observeTexts(textSelector: string): void {
    function getMaxFontScale(element: Element): number {
        const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
        for (let fiber = (fiberEntry?.[1] ?? null) as Fiber | null; fiber; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
        }
        return Infinity;
    }

    function scaleTexts(): void {
        for (const { dataset } of document.querySelectorAll<HTMLElement>('[data-font-size]')) {
            delete dataset.fontSize;
            delete dataset.lineHeight;
        }
        const fontScale = Number(document.documentElement.dataset.fontScale);
        if (fontScale === 1) return;
        // A nested text inherits its size, so every size is read before any is written.
        const texts = [...document.querySelectorAll<HTMLElement>(textSelector)].map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontSize, lineHeight };
        });
        for (const { element, fontSize, lineHeight } of texts) {
            const scale = Math.min(fontScale, getMaxFontScale(element));
            element.dataset.fontSize = String(parseFloat(fontSize) * scale);
            if (lineHeight !== 'normal')
                element.dataset.lineHeight = String(parseFloat(lineHeight) * scale);
        }
    }

    new MutationObserver(scaleTexts).observe(document.documentElement, {
        subtree: true,
        childList: true,
        attributeFilter: ['data-font-scale'],
    });
}

/**
 * Lays text out as React Native does at the system's `fontScale`, which react-native-web ignores:
 * font size and line height grow, up to each text's `maxFontSizeMultiplier`.
 */
export async function emulateNativeText(page: Page, fontScale: number): Promise<void> {
    if ((await page.locator('html').getAttribute('data-font-scale')) === null) {
        await page.addStyleTag({ content: STYLES });
        await page.evaluate(observeTexts, TEXT_SELECTOR);
    }
    await page.evaluate((scale) => {
        document.documentElement.dataset.fontScale = String(scale);
    }, fontScale);
}
