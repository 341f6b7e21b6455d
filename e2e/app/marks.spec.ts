import { expect, launchApp, navigateTo, relaunchApp, test } from '../support/app';
import {
    addAndOpenBook,
    closeOverlay,
    expectPageNumber,
    expectVisibleText,
    pressBarButton,
    readPaintedTexts,
    selectText,
    setSlider,
    turnPages,
} from '../support/reader';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 6: a green highlight with a note is listed and jumps back', async ({ page }) => {
    await addAndOpenBook(page);
    await (
        await selectText(page, 'Mark1x2')
    )
        .getByRole('button', { name: 'Highlight green' })
        .click();
    await expect.poll(() => readPaintedTexts(page, 'green')).toEqual(['Mark1x2']);
    await (await selectText(page, 'Mark1x2')).getByRole('button', { name: 'Note' }).click();
    await page.getByRole('textbox', { name: 'Your note' }).fill('The second milestone');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await turnPages(page, 3);

    await pressBarButton(page, 'Marks');
    await expect(page.getByRole('tab', { name: 'Highlights', selected: true })).toBeVisible();
    await page
        .getByRole('button', { name: /^Green highlight.*Mark1x2, The second milestone/ })
        .click();

    await expectPageNumber(page, 1);
    await expectVisibleText(page, 'Mark1x2 stood');
});

test('a note in progress survives a kill', async ({ page }) => {
    const bookId = await addAndOpenBook(page);
    await (await selectText(page, 'Mark1x2')).getByRole('button', { name: 'Note' }).click();
    await page.getByRole('textbox', { name: 'Your note' }).fill('Half a thou');

    await relaunchApp(page);
    await navigateTo(page, 'Reader', { bookId });

    await expect(page.getByRole('textbox', { name: 'Your note' })).toHaveValue('Half a thou');
});

test('a swipe deletes a highlight, and Undo restores it', async ({ page }) => {
    await addAndOpenBook(page);
    await (
        await selectText(page, 'Mark1x2')
    )
        .getByRole('button', { name: 'Highlight pink' })
        .click();
    await pressBarButton(page, 'Marks');
    const card = page.getByRole('button', { name: /^Pink highlight/ });

    await card.hover({ position: { x: 280, y: 30 } });
    await page.mouse.down();
    await page.mouse.move(60, (await card.boundingBox())!.y + 30, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText('No highlights yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(card).toBeVisible();
});

test('a bookmark shows as set on its page after the text size changes', async ({ page }) => {
    await addAndOpenBook(page);
    await turnPages(page, 2);
    await pressBarButton(page, 'Add bookmark');

    await page.getByRole('button', { name: 'Appearance' }).click();
    await setSlider(page, 'Text size', 0);
    await closeOverlay(page);

    await pressBarButton(page, 'Remove bookmark');
    await expect(page.getByRole('button', { name: 'Add bookmark' })).toBeVisible();
});
