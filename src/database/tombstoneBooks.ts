import type { BookFormat } from '@/domain/formats';
import type { SqlExecutor } from './database';
import { IN_JSON_ARRAY } from './sql';

/** The book's tombstone covers these rows, so they need none of their own. */
const DEPENDENT_TABLES = [
    'reading_positions',
    'book_settings',
    'bookmarks',
    'highlights',
    'book_collections',
    'book_tags',
];

interface ReleasedContent {
    readonly contentId: string;
    readonly format: BookFormat;
}

/**
 * Marks books as deleted and deletes their positions, marks, settings and links. The title, author,
 * `finishedAt` and reading sessions stay for the statistics. Returns the contents to pass to
 * `removeContent` after `transaction` commits.
 */
export async function tombstoneBooks(
    transaction: SqlExecutor,
    bookIds: readonly string[],
    deletedAt: number,
): Promise<ReleasedContent[]> {
    const idsJson = JSON.stringify(bookIds);
    const contents = await transaction.selectAll<ReleasedContent>(
        `SELECT contentId, format FROM books WHERE id ${IN_JSON_ARRAY} AND contentId IS NOT NULL`,
        [idsJson],
    );
    await transaction.run(
        `UPDATE books SET deletedAt = ?, modifiedAt = ?,
             description = NULL, subjects = '[]', series = NULL, work = NULL,
             fileName = '', sourceUrl = NULL, sourceArchivePath = NULL,
             status = 'missing', errorCode = NULL, contentId = NULL, filePath = NULL, coverPath = NULL,
             isIndexed = 0, lastOpenedAt = NULL, newChapterCount = 0
         WHERE id ${IN_JSON_ARRAY}`,
        [deletedAt, deletedAt, idsJson],
    );
    for (const table of DEPENDENT_TABLES) {
        await transaction.run(`DELETE FROM ${table} WHERE bookId ${IN_JSON_ARRAY}`, [idsJson]);
    }
    return contents;
}
