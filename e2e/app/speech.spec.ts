import type { Page } from '@playwright/test';
import { buildComic } from '@dev/fixtures/comicFile';
import { buildEpub } from '@dev/fixtures/epubBuilder';
import { expect, launchApp, operateControl, readDisplay, test } from '../support/app';
import {
    addAndOpenBook,
    closeOverlay,
    expectVisibleText,
    pressBarButton,
    readPaintedTexts,
} from '../support/reader';

const BOOK = {
    name: 'salt.epub',
    bytes: buildEpub({
        title: 'The Salt Road',
        chapters: [
            { title: 'Leaving', body: '<p>They left at dawn. The road was white.</p>' },
            { title: 'Arriving', body: '<p>The sea came at last. Nobody spoke.</p>' },
        ],
    }),
};

async function pressListen(page: Page, voices = 'manual'): Promise<void> {
    await launchApp(page, { voices });
    await addAndOpenBook(page, BOOK);
    await pressBarButton(page, 'Listen');
}

function expectDisplay(page: Page, id: 'spokenText' | 'lockScreen', text: string): Promise<void> {
    return expect.poll(() => readDisplay(page, id)).toBe(text);
}

test('acceptance 7: speech goes on while locked, and the lock screen pauses it', async ({
    page,
}) => {
    await pressListen(page);
    await expectDisplay(page, 'spokenText', 'They left at dawn.');

    await operateControl(page, 'locked', true);
    for (const sentence of ['The road was white.', 'The sea came at last.']) {
        await operateControl(page, 'finishSentence');
        await expectDisplay(page, 'spokenText', sentence);
    }
    await expectDisplay(page, 'lockScreen', 'Playing: The Salt Road');
    await operateControl(page, 'lockScreenToggle');

    await expectDisplay(page, 'spokenText', 'Nothing');
    await operateControl(page, 'locked', false);
    await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
    await expectVisibleText(page, 'The sea came at last.');
    await expect.poll(() => readPaintedTexts(page, 'spoken')).toEqual(['The sea came at last.']);
});

test('the sheets set the speed, the voice and the sleep timer', async ({ page }) => {
    await pressListen(page);

    // A dispatched click does not depend on where the sliding sheet is.
    await page.getByRole('button', { name: 'Speed, 1.0×' }).click();
    await page.getByRole('tab', { name: '1.5×' }).dispatchEvent('click');
    await closeOverlay(page);
    await page.getByRole('button', { name: 'Voice' }).click();
    await page.getByRole('radio', { name: 'Daniel' }).dispatchEvent('click');
    await expect(page.getByRole('radio', { name: 'Daniel' })).toBeChecked();
    await closeOverlay(page);
    await page.getByRole('button', { name: 'Sleep timer' }).click();
    await page.getByRole('radio', { name: 'End of chapter' }).dispatchEvent('click');

    await expect(page.getByRole('button', { name: 'Sleep timer, on' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Speed, 1.5×' })).toBeVisible();
});

test('leaving the reader ends speech', async ({ page }) => {
    await pressListen(page);
    await expectDisplay(page, 'lockScreen', 'Playing: The Salt Road');

    await pressBarButton(page, 'Back');

    await expectDisplay(page, 'lockScreen', 'Nothing');
});

test('a device without voices says so', async ({ page }) => {
    await pressListen(page, 'none');

    await expect(page.getByText(/^No voice is installed\./)).toBeVisible();
});

test('a comic says why it cannot be read aloud', async ({ page }) => {
    await launchApp(page);
    await addAndOpenBook(page, { name: 'Tides.cbz', bytes: buildComic(3) });

    await pressBarButton(page, 'Listen');

    await expect(page.getByText('This book is made of pictures')).toBeVisible();
});
