import type { BookFormat } from '@/domain/formats';
import type { SqlExecutor } from './database';
import { updateRowById } from './sql';

/** The book's tombstone covers these rows, so they need none of their own. */
const DEPENDENT_TABLES = [
    'reading_positions',
    'book_settings',
    'bookmarks',
    'highlights',
    'book_collections',
    'book_tags',
];

const ERASED_DETAILS = {
    description: null,
    subjects: '[]',
    series: null,
    fileName: '',
    sourceUrl: null,
    sourceArchivePath: null,
    work: null,
};

export interface ReleasedContent {
    readonly contentId: string;
    readonly format: BookFormat;
}

/**
 * Marks a book as deleted and deletes its position, marks, settings and links. Its title, author,
 * `finishedAt` and reading sessions stay for the statistics. Returns the content to pass to
 * `removeContent` after `transaction` commits, or null if the book has no file.
 */
export async function tombstoneBook(
    transaction: SqlExecutor,
    bookId: string,
    deletedAt: number,
): Promise<ReleasedContent | null> {
    const content = await transaction.selectOne<ReleasedContent>(
        'SELECT contentId, format FROM books WHERE id = ? AND contentId IS NOT NULL',
        [bookId],
    );
    await updateRowById(transaction, 'books', bookId, {
        ...ERASED_DETAILS,
        deletedAt,
        modifiedAt: deletedAt,
        status: 'missing',
        errorCode: null,
        contentId: null,
        filePath: null,
        coverPath: null,
        isIndexed: false,
        lastOpenedAt: null,
        newChapterCount: 0,
    });
    for (const table of DEPENDENT_TABLES)
        await transaction.run(`DELETE FROM ${table} WHERE bookId = ?`, [bookId]);
    return content;
}
