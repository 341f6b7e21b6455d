import { buildPdf } from '@dev/fixtures/pdfFile';
import { buildWorkEpub } from '@dev/fixtures/workEpub';
import {
    addBook,
    expect,
    launchApp,
    operateControl,
    readDisplay,
    relaunchApp,
    test,
} from '../support/app';
import {
    addAndOpenBook,
    buildNovel,
    closeOverlay,
    expectPageNumber,
    expectVisibleText,
    getFooter,
    getReaderFrame,
    pressBarButton,
    readPageNumber,
    readStoredPosition,
    setSlider,
    turnPages,
} from '../support/reader';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 4: the Continue card reopens page 40 after a relaunch', async ({ page }) => {
    const bookId = await addAndOpenBook(page, buildNovel({ chapterCount: 4, paragraphCount: 60 }));
    await turnPages(page, 39);
    await readStoredPosition(page, bookId);

    await relaunchApp(page);
    await page.getByRole('button', { name: /^Continue.*The Salt Road/ }).click();

    await expectPageNumber(page, 40);
});

test('ten rotations and font changes leave the stored position identical', async ({ page }) => {
    const bookId = await addAndOpenBook(page);
    await turnPages(page, 2);
    const expectedPosition = await readStoredPosition(page, bookId);

    await pressBarButton(page, 'Appearance');
    for (let index = 0; index < 10; index += 1) {
        await page.getByRole('radio', { name: index % 2 === 0 ? 'Inter' : 'Literata' }).click();
    }
    await closeOverlay(page);
    for (let index = 0; index < 10; index += 1) {
        const size = index % 2 === 0 ? { width: 844, height: 390 } : { width: 390, height: 844 };
        await page.setViewportSize(size);
        await (
            await getReaderFrame(page)
        ).waitForFunction((width) => innerWidth === width, size.width);
    }

    await expectPageNumber(page, 3);
    expect(await readStoredPosition(page, bookId)).toEqual(expectedPosition);
});

test('locking and unlocking on the first page of a chapter shows that same page', async ({
    page,
}) => {
    await addAndOpenBook(page);
    await pressBarButton(page, 'Contents');
    await page.getByRole('button', { name: 'Chapter 2' }).click();
    await expectVisibleText(page, 'Mark2x1 stood');
    const expectedPageNumber = await readPageNumber(page);

    await operateControl(page, 'locked', true);
    await operateControl(page, 'locked', false);

    await expectVisibleText(page, 'Mark2x1 stood');
    await expectPageNumber(page, expectedPageNumber);
});

test('returns to the same page after the system kills the web view', async ({ page }) => {
    await addAndOpenBook(page);
    await pressBarButton(page, 'Contents');
    await page.getByRole('button', { name: 'Chapter 3' }).click();
    await expectVisibleText(page, 'Mark3x1 stood');
    const killedFrame = await getReaderFrame(page);

    await operateControl(page, 'crashWebViews');

    await expect.poll(() => killedFrame.isDetached()).toBe(true);
    await expectVisibleText(page, 'Mark3x1 stood');
});

test('a jump to the last page does not finish the book, and one tap returns', async ({ page }) => {
    const bookId = await addAndOpenBook(page);
    await turnPages(page, 1);

    await page.mouse.click(195, 400);
    await setSlider(page, 'Position in book', 1);

    await expect
        .poll(() => readStoredPosition(page, bookId))
        .toMatchObject({ progressPct: 100, finishedAt: null });
    await page.getByRole('button', { name: 'Back to page 2' }).click();
    await expect(page.getByText(/^Page 2 of/)).toBeVisible();
});

test('turning to the last page finishes the book', async ({ page }) => {
    await addAndOpenBook(page, buildNovel({ chapterCount: 2, paragraphCount: 2 }));

    await turnPages(page, 1);

    await expect(getFooter(page)).toContainText('100%');
    await expect(page.getByRole('button', { name: /^Finished/ })).toBeVisible();
});

test('opens a footnote over the page, and asks before an external link', async ({ page }) => {
    const chapters = [
        {
            body: '<p>Salt<a epub:type="noteref" href="chapter2.xhtml#n1">[1]</a> and <a href="https://example.org/salt">a map</a>.</p>',
        },
        { body: '<aside epub:type="footnote" id="n1"><p>Taxed by the barrel.</p></aside>' },
    ];
    await addAndOpenBook(page, buildNovel({ chapters }));
    const frame = await getReaderFrame(page);

    await frame.getByText('[1]').first().click();
    await expect(page.getByRole('dialog', { name: 'Footnote' })).toContainText(
        'Taxed by the barrel.',
    );
    await closeOverlay(page);

    await frame.getByText('a map').first().click();
    await expect(page.getByRole('dialog')).toContainText('https://example.org/salt');
    expect(await readDisplay(page, 'systemOutput')).toBe('Nothing yet');
    await page.getByRole('button', { name: 'Open', exact: true }).click();
    expect(await readDisplay(page, 'systemOutput')).toBe('https://example.org/salt');
});

test('arrow keys turn the page after a sheet has closed', async ({ page }) => {
    await addAndOpenBook(page);
    await pressBarButton(page, 'Appearance');
    await closeOverlay(page);

    await page.keyboard.press('ArrowRight');

    await expectPageNumber(page, 2);
});

test('a PDF keeps its page when it changes to the Text view', async ({ page }) => {
    const pages = ['first', 'second', 'third'].map((word) => ({
        lines: [`The ${word} ledger of the harbour master.`],
    }));
    await addAndOpenBook(page, { name: 'ledger.pdf', bytes: buildPdf({ pages }) });
    await expect(page.locator('canvas').first()).toBeVisible();
    await turnPages(page, 1);

    await pressBarButton(page, 'Appearance');
    await page.getByRole('tab', { name: 'Text' }).click();
    await closeOverlay(page);

    await expectVisibleText(page, 'The second ledger');
    await expectPageNumber(page, 2);
});

test('shows the new version of a work that is updated while open', async ({ page }) => {
    const buildVersion = (chapterCount: number) => ({
        name: 'tides.epub',
        bytes: buildWorkEpub({
            workId: '41',
            title: 'Tides',
            author: 'heron',
            chapters: Array.from({ length: chapterCount }, (_, index) => ({
                title: `Part ${index + 1}`,
                paragraphs: [`The tide turned on day ${index + 1}.`],
            })),
        }),
    });
    await addAndOpenBook(page, buildVersion(2));
    await turnPages(page, 2);
    await expectVisibleText(page, 'on day 2');

    await addBook(page, buildVersion(3));

    await expect(getFooter(page)).toContainText('Page 3 of 5');
    await expectVisibleText(page, 'on day 2');
});
