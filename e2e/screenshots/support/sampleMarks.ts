import type { Page } from '@playwright/test';
import { expect } from '../../support/app';
import { getButton } from '../../support/library';
import { openBook, readPaintedTexts, selectText } from '../../support/reader';
import { findBookId } from './sampleLibrary';

const HIGHLIGHTS = [
    ['yellow', 'the town was still', 'mention it.'],
    ['green', 'once a year', 'post across.'],
] as const;

/** Opens "The Salt Road" at its first page, and highlights two passages there. */
export async function openHighlightedBook(page: Page): Promise<void> {
    await openBook(page, await findBookId(page, 'The Salt Road'));
    for (const [color, firstWords, lastWords] of HIGHLIGHTS) {
        await selectText(page, firstWords, lastWords);
        await getButton(page, `Highlight ${color}`).click();
        await expect.poll(() => readPaintedTexts(page, color)).toHaveLength(1);
    }
}
