import type { Locator, Page } from '@playwright/test';
import type { SqlValue } from '@/platform/storage';

type BookColumns = { readonly title: string } & Readonly<Record<string, SqlValue>>;

/** Inserts rows of `books` without files, for tests that never open them. The first is the newest. */
export function insertBookRows(page: Page, books: readonly BookColumns[]): Promise<void> {
    const rows = books.map((book, index) => ({
        id: `book-${index}`,
        format: 'epub',
        fileName: `${book.title}.epub`,
        fileSize: 480_000,
        fileHash: String(index).padStart(64, '0'),
        status: 'ready',
        addedAt: Date.UTC(2025, 0, 1) - index,
        modifiedAt: 1,
        ...book,
    }));
    return page.evaluate(
        (newRows) =>
            window.inkleafPreview!.runtime.core.libraryDatabase.runTransaction(
                async (transaction) => {
                    for (const row of newRows) {
                        const columns = Object.keys(row);
                        await transaction.run(
                            `INSERT INTO books (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
                            Object.values(row),
                        );
                    }
                },
            ),
        rows,
    );
}

export function queryLibrary<Row>(
    page: Page,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<Row[]> {
    return page.evaluate(
        (query) =>
            window.inkleafPreview!.runtime.core.libraryDatabase.selectAll<Row>(
                query.sql,
                query.parameters,
            ),
        { sql, parameters },
    );
}

export function getButton(page: Page, name: string): Locator {
    return page.getByRole('button', { name, exact: true });
}

/** `title` must have no character that is special in a regular expression. */
export function getBook(page: Page, title: string): Locator {
    return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

/** Opens the action sheet of a book by a long press, and chooses `action`. */
export async function chooseBookAction(page: Page, title: string, action: string): Promise<void> {
    const sheet = page.getByRole('dialog', { name: title, exact: true });
    await getBook(page, title).hover();
    await page.mouse.down();
    await sheet.waitFor();
    await page.mouse.up();
    await sheet.getByRole('button', { name: action, exact: true }).click();
}

/** Fills the open dialog's name field and submits it. */
export async function submitName(page: Page, name: string): Promise<void> {
    const field = page.getByRole('textbox', { name: 'Name' });
    await field.fill(name);
    await field.press('Enter');
}
