import type { Frame, Locator, Page } from '@playwright/test';
import { buildEpub, type EpubOptions } from '@dev/fixtures/epubBuilder';
import {
    createHighlightScript,
    createSelectionScript,
    READ_VISIBLE_TEXT,
    removeWhiteSpace,
} from '../pages/reader/pageScripts';
import { addBook, expect, navigateTo, type TestFile } from './app';

interface NovelOptions extends Partial<EpubOptions> {
    readonly chapterCount?: number;
    readonly paragraphCount?: number;
}

/** Each paragraph starts with a word of its own, such as `Mark2x15` for the 15th of chapter 2. */
export function buildNovel({
    chapterCount = 3,
    paragraphCount = 20,
    title = 'The Salt Road',
    ...options
}: NovelOptions = {}): TestFile {
    const chapters = Array.from({ length: chapterCount }, (_, chapterIndex) => {
        const chapterNumber = chapterIndex + 1;
        const paragraphs = Array.from(
            { length: paragraphCount },
            (_, index) =>
                `<p>Mark${chapterNumber}x${index + 1} stood where the road met the marsh, and the carts went by it all morning with their loads of grey salt, bound for the towns beyond the hills.</p>`,
        );
        return { title: `Chapter ${chapterNumber}`, body: paragraphs.join('') };
    });
    return {
        name: `${title}.epub`,
        bytes: buildEpub({ title, author: 'Mara Quill', chapters, ...options }),
    };
}

/** The line below the page. It shows while the bars are hidden. */
export function getFooter(page: Page): Locator {
    return page.getByRole('button', { name: /^Show reading controls/ });
}

export async function expectPageNumber(page: Page, pageNumber: number): Promise<void> {
    await expect(getFooter(page)).toContainText(`Page ${pageNumber} of`);
}

/** Opens the reader and waits until the book's pages are counted. */
export async function openBook(page: Page, bookId: string): Promise<void> {
    await navigateTo(page, 'Reader', { bookId });
    await expect(getFooter(page)).toContainText(/Page \d+ of/);
}

export async function addAndOpenBook(page: Page, file = buildNovel()): Promise<string> {
    const bookId = await addBook(page, file);
    await openBook(page, bookId);
    return bookId;
}

export async function readPageNumber(page: Page): Promise<number> {
    await expect(getFooter(page)).toContainText(/Page \d+ of/);
    return Number(/Page (\d+) of/.exec(await getFooter(page).innerText())?.[1]);
}

/** Taps the right edge until the book is `pageCount` pages further. */
export async function turnPages(page: Page, pageCount: number): Promise<void> {
    const firstPageNumber = await readPageNumber(page);
    const { width, height } = page.viewportSize()!;
    for (let turnCount = 1; turnCount <= pageCount; turnCount += 1) {
        await page.mouse.click(width - 10, height / 2);
        await expectPageNumber(page, firstPageNumber + turnCount);
    }
}

/** Shows the bars and presses one of their buttons. */
export async function pressBarButton(page: Page, name: string): Promise<void> {
    const button = page.getByRole('button', { name, exact: true });
    // Bars that are still sliding away have the same button.
    await expect(button).toHaveCount(0);
    await getFooter(page).click();
    await button.click();
}

export async function closeBook(page: Page): Promise<void> {
    await pressBarButton(page, 'Back');
    await expect(page.locator('iframe[name=reader]')).toHaveCount(0);
}

/** Closes the topmost sheet or drawer, as Android's back button does. */
export async function closeOverlay(page: Page): Promise<void> {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function getReaderFrame(page: Page): Promise<Frame> {
    const element = await page.locator('iframe[name=reader]').elementHandle();
    return (await element!.contentFrame())!;
}

export async function expectVisibleText(page: Page, text: string): Promise<void> {
    await expect(async () => {
        const visibleText = await (await getReaderFrame(page)).evaluate(READ_VISIBLE_TEXT);
        expect(visibleText).toContain(removeWhiteSpace(text));
    }).toPass({ intervals: [100], timeout: 20_000 });
}

/** Returns the text that is painted in `layer`: a highlight colour, `match` or `spoken`. */
export async function readPaintedTexts(page: Page, layer: string): Promise<string[]> {
    return (await getReaderFrame(page)).evaluate<string[]>(createHighlightScript(layer));
}

/** Selects from `firstWord` to `lastWord`, and returns the menu that opens. */
export async function selectText(
    page: Page,
    firstWord: string,
    lastWord = firstWord,
): Promise<Locator> {
    await (await getReaderFrame(page)).evaluate(createSelectionScript(firstWord, lastWord));
    const menu = page.getByRole('toolbar', { name: 'Selected text' });
    await expect(menu).toBeVisible();
    return menu;
}

/** Clicks the slider `name` at `fraction` of its range. */
export async function setSlider(page: Page, name: string, fraction: number): Promise<void> {
    const thumbSize = 20;
    const slider = page.getByRole('slider', { name, exact: true });
    await slider.hover();
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({
        position: { x: thumbSize / 2 + fraction * (width - thumbSize), y: height / 2 },
    });
}

interface StoredPosition {
    readonly locator: string;
    readonly progressPct: number;
    readonly modifiedAt: number;
    readonly finishedAt: number | null;
}

/** Waits for the writes that have begun, each of which first reads its quote. */
export function readStoredPosition(page: Page, bookId: string): Promise<StoredPosition | null> {
    return page.evaluate(async (id) => {
        const { contentDatabase, libraryDatabase } = window.inkleafPreview!.runtime.core;
        await contentDatabase.run('SELECT 1');
        return libraryDatabase.selectOne<StoredPosition>(
            `SELECT locator, progressPct, reading_positions.modifiedAt, finishedAt
             FROM reading_positions JOIN books ON books.id = bookId WHERE bookId = ?`,
            [id],
        );
    }, bookId);
}
