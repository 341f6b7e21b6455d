import type { Locator, Page } from '@playwright/test';
import { resolveProjectPath } from '@webview/build/paths';
import { expect } from '../../support/app';
import { auditScreen } from './auditScreen';
import { applyVariant, VARIANTS, type Variant, type VariantName } from './variants';
import { waitUntilIdle } from './waitUntilIdle';

/** `SCREENSHOT_VARIANTS=phone-light,phone-dark` limits a run to those variants. */
const ENABLED_VARIANT_NAMES = (Object.keys(VARIANTS) as VariantName[]).filter(
    (name) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true,
);

/** Audits the screen as it is, and writes `screenshots/<variantName>/<name>.png`. */
export async function captureVariant(
    page: Page,
    name: string,
    variantName: VariantName = 'phone-light',
): Promise<void> {
    await waitUntilIdle(page);
    await page.screenshot({ path: resolveProjectPath(`screenshots/${variantName}/${name}.png`) });
    expect.soft(await auditScreen(page), `audit of ${variantName}/${name}`).toEqual([]);
}

interface CaptureOptions {
    /** Limits the variants to one scheme, for an open book, which keeps the theme it opened with. */
    readonly colorScheme?: Variant['colorScheme'];
    /** Runs before each capture, for state that a resize loses. */
    prepare?(): Promise<unknown>;
    /** Scrolled into view before each capture. */
    readonly scrollTarget?: Locator;
}

/** Captures the current state in every variant, then returns to the phone's size. */
export async function captureScreen(
    page: Page,
    name: string,
    { colorScheme, prepare, scrollTarget }: CaptureOptions = {},
): Promise<void> {
    await page.mouse.move(0, 0);
    for (const variantName of ENABLED_VARIANT_NAMES) {
        const variant = VARIANTS[variantName];
        if (colorScheme && colorScheme !== variant.colorScheme) continue;
        await applyVariant(page, variant);
        if (prepare ?? scrollTarget) await waitUntilIdle(page);
        await prepare?.();
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await captureVariant(page, name, variantName);
    }
    await applyVariant(page, VARIANTS[`phone-${colorScheme ?? 'light'}`]);
    await waitUntilIdle(page);
}
