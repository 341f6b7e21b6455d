import type { Page } from '@playwright/test';
import { SAMPLE_FILE_NAMES } from '@dev/samples/sampleFileNames';
import { expect, launchApp } from '../../support/app';
import { queryLibrary } from '../../support/library';
import { applyVariant, VARIANTS, type Variant } from './variants';

const NOW = `(unixepoch() * 1000)`;
const DAY_MS = 86_400_000;

const READING_HISTORY = [
    `WITH history (title, progressPct, chapterLabel, ageMs) AS (VALUES
        ('The Salt Road', 52, 'The Ninth Post', 0),
        ('Night Ferry', 31, NULL, 1),
        ('The Long Way to Winter', 100, NULL, 2),
        ('The Keeper of Small Weather', 100, NULL, 3))
     INSERT INTO reading_positions (bookId, locator, progressPct, chapterLabel, modifiedAt)
     SELECT id, '0:0', progressPct, chapterLabel, ${NOW} - ageMs FROM history JOIN books USING (title)`,
    `UPDATE books SET lastOpenedAt = reading_positions.modifiedAt FROM reading_positions WHERE bookId = id`,
    `UPDATE books SET finishedAt = ${NOW} - ${DAY_MS} WHERE title = 'The Keeper of Small Weather'`,
    `UPDATE books SET favorite = 1 WHERE title IN ('Night Ferry', 'The Keeper of Small Weather')`,
    `INSERT INTO reading_sessions (id, bookId, startedAt, endedAt, pagesTurned, seconds, progressPctRead)
     SELECT 'session-' || key, bookId, ${NOW} - key * ${DAY_MS} - value * 60000,
        ${NOW} - key * ${DAY_MS}, value, value * 60, 17
     FROM json_each('[34, 52, 18, 41, 66, 27, 45, 22, 58, 31, 12, 39]')
     JOIN reading_positions ON reading_positions.rowid = key % 4 + 1`,
    `INSERT INTO collections (id, name, sortOrder, createdAt, modifiedAt)
     VALUES ('journeys', 'Journeys', 0, 1, 1), ('bedtime', 'Bedtime', 1, 1, 1), ('to-lend', 'To lend', 2, 1, 1)`,
    `INSERT INTO book_collections (bookId, collectionId, modifiedAt)
     SELECT id, iif(title IN ('The Salt Road', 'Night Ferry', 'The Long Way to Winter'), 'journeys', 'bedtime'), 1
     FROM books WHERE format = 'epub'`,
    `INSERT INTO tags (id, name, nameKey, modifiedAt) VALUES ('cozy', 'cozy', 'cozy', 1), ('sea', 'sea', 'sea', 1)`,
    `INSERT INTO book_tags (bookId, tagId, modifiedAt)
     SELECT id, iif(favorite, 'cozy', 'sea'), 1 FROM books WHERE favorite OR title = 'The Salt Road'`,
];

export async function launchEmptyLibrary(
    page: Page,
    colorScheme: Variant['colorScheme'] = 'light',
): Promise<void> {
    await applyVariant(page, VARIANTS[`phone-${colorScheme}`]);
    await launchApp(page);
}

/** Starts the preview with its sample books, and adds progress, sessions, collections and tags. */
export async function launchSampleLibrary(
    page: Page,
    colorScheme: Variant['colorScheme'] = 'light',
): Promise<void> {
    await applyVariant(page, VARIANTS[`phone-${colorScheme}`]);
    await page.goto('/?frame=none');
    await page.waitForFunction(() => window.inkleafPreview !== undefined);
    await expect
        .poll(() => queryLibrary(page, `SELECT id FROM books WHERE status = 'ready'`), {
            timeout: 60_000,
        })
        .toHaveLength(SAMPLE_FILE_NAMES.length);
    await page.evaluate(() => window.inkleafPreview!.runtime.importer.waitUntilIdle());
    await executeStatements(page, READING_HISTORY);
}

export function executeStatements(page: Page, statements: readonly string[]): Promise<void> {
    return page.evaluate(
        (sqlStatements) =>
            window.inkleafPreview!.runtime.core.libraryDatabase.runTransaction(
                async (transaction) => {
                    for (const sql of sqlStatements) await transaction.run(sql);
                },
            ),
        statements,
    );
}

export async function findBookId(page: Page, title: string): Promise<string> {
    const sql = 'SELECT id FROM books WHERE title = ?';
    const [book] = await queryLibrary<{ id: string }>(page, sql, [title]);
    if (!book) throw new Error(`no book has the title "${title}"`);
    return book.id;
}
