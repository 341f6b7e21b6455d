import type { Page } from '@playwright/test';
import { buildPdf } from '@dev/fixtures/pdfFile';
import { expect, launchApp, navigateTo, operateControl, test } from '../support/app';
import { getBook, getButton } from '../support/library';

/** Returns the upload page, open in a second tab, and the PIN that the app shows. */
async function openUploadPage(page: Page) {
    const url = await page.getByText(/^http:\/\//).innerText();
    const pin = await page.getByText(/^\d{3} \d{3}$/).innerText();
    const computer = await page.context().newPage();
    await computer.goto(url);
    async function submitPin(value: string) {
        await computer.getByLabel('PIN').fill(value);
        await getButton(computer, 'Connect').click();
    }
    return {
        computer,
        pin,
        submitPin,
        wrongPin: pin.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0')),
    };
}

async function openTransferScreen(page: Page) {
    await launchApp(page);
    await navigateTo(page, 'WifiTransfer');
    return openUploadPage(page);
}

test('acceptance 8: a PDF uploaded with the correct PIN appears in the library', async ({
    page,
}) => {
    await launchApp(page);
    await getButton(page, 'Add books').click();
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Wi-Fi transfer/ })
        .click();
    const { computer, pin, submitPin } = await openUploadPage(page);
    const pdfOfSeveralChunks = buildPdf({
        pages: [{ lines: ['High water at noon.'], imageSide: 1600 }],
    });

    await submitPin(pin);
    await expect(computer.getByText('Drop files here')).toBeVisible();
    await computer.locator('input[type=file]').setInputFiles({
        name: 'Приливы 潮.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from(pdfOfSeveralChunks),
    });

    await expect(computer.getByRole('status')).toHaveText('Added to your library');
    await getButton(page, 'Back').click();
    await expect(getBook(page, 'Приливы 潮')).toBeVisible();
});

test('acceptance 8: a wrong PIN is refused', async ({ page }) => {
    const { computer, wrongPin, submitPin } = await openTransferScreen(page);

    await submitPin(wrongPin);

    await expect(computer.getByRole('alert')).toContainText('That PIN is wrong');
    await expect(computer.getByText('Drop files here')).toBeHidden();
});

test('a file that the phone rejects shows why, and no Retry', async ({ page }) => {
    const { computer, pin, submitPin } = await openTransferScreen(page);
    await submitPin(pin);
    await expect(computer.getByText('Drop files here')).toBeVisible();

    await computer.locator('input[type=file]').setInputFiles({
        name: 'setup.exe',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from('MZ\0\0\0\0'),
    });

    await expect(computer.getByRole('status')).toContainText('Format not supported');
    await expect(getButton(computer, 'Retry')).toBeHidden();
});

test('closes the server when the screen is left', async ({ page }) => {
    const { computer } = await openTransferScreen(page);
    const url = computer.url();

    await getButton(page, 'Back').click();

    await expect(() => expect(computer.request.get(url)).rejects.toThrow('ECONNREFUSED')).toPass();
});

test('stops when the app goes to the background', async ({ page }) => {
    await openTransferScreen(page);

    await operateControl(page, 'locked', true);

    await expect(page.getByText('Transfer stops when you leave Inkleaf.')).toBeVisible();
});

test('asks for Wi-Fi while offline', async ({ page }) => {
    await launchApp(page, { offline: true });

    await navigateTo(page, 'WifiTransfer');

    await expect(page.getByRole('heading', { name: 'Connect to Wi-Fi' })).toBeVisible();
});
