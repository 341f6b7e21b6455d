import type { Page } from '@playwright/test';
import { emulateNativeText } from './emulateNativeText';
import { waitUntilIdle } from './waitUntilIdle';

export interface Variant {
    readonly viewport: { readonly width: number; readonly height: number };
    readonly insets: Readonly<Record<'top' | 'right' | 'bottom' | 'left', number>>;
    readonly colorScheme: 'light' | 'dark';
    readonly hasLongTitles?: boolean;
    /** The system's text size, where 1 is the default. */
    readonly fontScale?: number;
}

const PHONE = {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const TABLET = {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** In capture order, which keeps the number of resizes low. */
export const VARIANTS = {
    'phone-light': { ...PHONE, colorScheme: 'light' },
    'phone-large-text': { ...PHONE, colorScheme: 'light', fontScale: 2 },
    'phone-dark': { ...PHONE, colorScheme: 'dark' },
    'tablet-dark': { ...TABLET, colorScheme: 'dark' },
    'tablet-light': { ...TABLET, colorScheme: 'light' },
    'phone-landscape': {
        viewport: { width: 844, height: 390 },
        insets: { top: 0, right: 47, bottom: 21, left: 47 },
        colorScheme: 'light',
    },
    'narrow-long-titles': {
        viewport: { width: 320, height: 568 },
        insets: { top: 20, right: 0, bottom: 0, left: 0 },
        colorScheme: 'light',
        hasLongTitles: true,
    },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** Each column, with the suffix that makes its values long. */
const LONG_TEXT_COLUMNS = [
    ['books', 'title', ', or, The Remarkable and Mostly True History of a Very Long Subtitle'],
    ['books', 'author', ' and Wilhelmina Featherstonehaugh-Cholmondeley'],
    ['queue_items', 'title', ' (Five Times They Missed the Last Tram and One Time They Did Not)'],
    ['collections', 'name', ' to read on a long and rainy weekend'],
] as const;

function updateTitles(page: Page, { hasLongTitles }: Variant): Promise<void> {
    const statements = LONG_TEXT_COLUMNS.map(([table, column, suffix]) =>
        hasLongTitles
            ? `UPDATE ${table} SET ${column} = ${column} || '${suffix}'`
            : `UPDATE ${table} SET ${column} = replace(${column}, '${suffix}', '') WHERE instr(${column}, '${suffix}')`,
    );
    return page.evaluate(async (sqlStatements) => {
        // The start-up error screen has no runtime.
        await window.inkleafPreview?.runtime.core.libraryDatabase.runTransaction(
            async (transaction) => {
                for (const sql of sqlStatements) await transaction.run(sql);
            },
        );
    }, statements);
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
    const session = await page.context().newCDPSession(page);
    await emulateNativeText(page, variant.fontScale ?? 1);
    // On the web the safe-area frame is measured only when the insets change, and `onLayout` misses
    // a change of padding alone. So the window is resized both before and after the insets.
    await page.setViewportSize({ ...variant.viewport, width: variant.viewport.width - 1 });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await waitUntilIdle(page);
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await updateTitles(page, variant);
}
